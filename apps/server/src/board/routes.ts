import { boardCalls, setupCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { loadCompany } from '../company/company';
import { mapPage, slicePage } from '../database/paging';
import { route } from '../http/route';
import { setupProgress } from './setup';
import { standingsFor } from './standings';
import { matching, toBoard, toTeamMember } from './views';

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
