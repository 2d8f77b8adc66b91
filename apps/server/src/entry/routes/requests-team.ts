import { teamRequestCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { assertReasoned, decide } from '../../features/requests/decisions';
import { changeEach } from '../../features/requests/in-bulk';
import { revoke } from '../../features/requests/revoking';
import {
  enterForTeam,
  openEntry,
  previewEntry,
} from '../../features/requests/team-entry';
import {
  teamMemberPage,
  teamMembersWithIds,
} from '../../features/requests/team-queries';
import { viewAll } from '../../features/requests/views';
import { limitedTo } from '../../organisation/permissions/permissions';
import { route } from '../http/route';

export function teamRequestRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, teamRequestCalls.people, ({ caller, query }) =>
    teamMemberPage(
      db.read,
      caller.companyId,
      limitedTo(caller, 'request.enter'),
      query,
    ),
  );

  route(app, teamRequestCalls.preview, ({ caller, body, now, language }) =>
    previewEntry(db.read, caller, body, now, language),
  );

  route(app, teamRequestCalls.enter, async ({ caller, body, now, reply }) => {
    const { rows, created } = await enterForTeam(db, caller, body, now);
    if (!created) void reply.code(200);
    return { items: await viewAll(db.read, caller, rows, now), next: null };
  });

  route(app, teamRequestCalls.entry, async ({ caller, params, now }) => {
    const { rows, chains } = await openEntry(db.read, caller, params.id, now);
    const items = await viewAll(db.read, caller, rows, now);
    const ids = rows.map(row => row.employeeId);
    return {
      companyName: chains.company.settings.name,
      items: items.sort((a, b) => a.employeeName.localeCompare(b.employeeName)),
      people: await teamMembersWithIds(db.read, caller.companyId, ids),
    };
  });

  route(
    app,
    teamRequestCalls.decideEntry,
    async ({ caller, params, body, now, language }) => {
      const { rows, chains } = await openEntry(db.read, caller, params.id, now);
      assertReasoned(body);
      const decisions = rows.flatMap(row => {
        const [{ level, deciderIds }] = chains.stepsAhead(row);
        return row.status === 'pending' && deciderIds.includes(caller.id)
          ? { ...body, id: row.id, revision: row.revision, level }
          : [];
      });
      const { changed, refused } = await changeEach(
        db,
        caller,
        decisions,
        language,
        (step, { id, ...fields }) => decide(step, caller, id, fields, now),
      );
      return { decided: changed, refused };
    },
  );

  route(
    app,
    teamRequestCalls.revokeEntry,
    async ({ caller, params, body, now, language }) => {
      const { rows } = await openEntry(db.read, caller, params.id, now);
      const { changed, refused } = await changeEach(
        db,
        caller,
        rows.filter(row => row.status === 'approved'),
        language,
        (step, { id }) => revoke(step, caller, id, body.reason, now),
      );
      return { revoked: changed, refused };
    },
  );
}
