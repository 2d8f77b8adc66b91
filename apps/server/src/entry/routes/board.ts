import { boardCalls, setupCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { loadCompany } from '../../organisation/company/company';
import { mapPage, slicePage } from '../../platform/database/paging';
import { route } from '../http/route';
import { setupProgress } from '../../workflows/board/setup';
import { standingsFor } from '../../workflows/board/standings';
import { matching, toBoard, toTeamMember } from '../../workflows/board/views';

export function boardRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, boardCalls.board, async ({ caller, now }) => {
    const company = await loadCompany(db.read, caller.companyId);
    return toBoard(company, await standingsFor(db, company, caller, now), now);
  });

  route(app, boardCalls.team, async ({ caller, query, now }) => {
    const company = await loadCompany(db.read, caller.companyId);
    const people = await standingsFor(db, company, caller, now);
    return mapPage(slicePage(people.filter(matching(query)), query), person =>
      toTeamMember(company, person),
    );
  });

  route(app, setupCalls.progress, ({ caller }) =>
    setupProgress(db.read, caller.companyId),
  );
}
