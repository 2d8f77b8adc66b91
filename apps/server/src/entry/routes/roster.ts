import { rosterCalls, type FillOptions, type Page } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import {
  assignShift,
  clearAssignments,
  copyWeek,
  lendPeople,
} from '../../features/roster/assignments';
import type { Rostering } from '../../features/roster/fill';
import {
  rosterGrid,
  rosterHeadcount,
  rosterPeople,
} from '../../features/roster/grid';
import {
  changeRotation,
  forgetRotation,
  listRotations,
  rotateCrews,
} from '../../features/roster/rotations';
import { readSchedule } from '../../features/roster/schedule';
import { exportRoster } from '../../features/roster/sheet/export';
import { importRoster } from '../../features/roster/sheet/import';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import { companyScope, type Caller } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { XLSX_MIME } from '../../platform/spreadsheets/write';
import { requiredFile } from '../../platform/uploads';
import { download, route } from '../http/route';
import { shiftAndHolidayRoutes } from './shifts';

const whole = <Item>(items: Item[]): Page<Item> => ({ items, next: null });

export function rosterRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  async function rostering(
    { caller: user, now }: { caller: Caller; now: Instant },
    options?: FillOptions,
  ): Promise<Rostering> {
    return {
      db,
      user,
      now,
      company: await loadCompany(db.read, user.companyId),
      ...options,
    };
  }

  shiftAndHolidayRoutes(app);

  route(app, rosterCalls.schedule, async ({ caller, query, now }) =>
    whole(await readSchedule(db.read, caller, query, now)),
  );

  route(app, rosterCalls.grid, async call =>
    rosterGrid(await rostering(call), call.query),
  );

  route(app, rosterCalls.people, async call =>
    rosterPeople(await rostering(call), call.query),
  );

  route(app, rosterCalls.headcount, async call =>
    whole(await rosterHeadcount(await rostering(call), call.query)),
  );

  route(app, rosterCalls.branches, async ({ caller }) => {
    const { branches } = await loadCompany(db.read, caller.companyId);
    return whole(
      [...branches.values()].flatMap(({ id, name, active }) =>
        active ? { id, name } : [],
      ),
    );
  });

  route(app, rosterCalls.assign, async call => {
    if (call.query.preview) void call.reply.code(200);
    return assignShift(await rostering(call, call.query), call.body);
  });

  route(app, rosterCalls.clear, async call =>
    clearAssignments(await rostering(call, call.query), call.body),
  );

  route(app, rosterCalls.copyWeek, async call =>
    copyWeek(await rostering(call, call.query), call.body),
  );

  route(app, rosterCalls.lend, async call => {
    const { caller, query, body, now } = call;
    const outcome = await lendPeople(await rostering(call, query), body);
    // They may have scanned at the other branch already, where nobody knew their PIN.
    if (!query.preview && outcome.assigned > 0)
      await db.write(companyScope(caller), async tx =>
        reconsiderHeldScans(tx, await loadCompany(tx, caller.companyId), now),
      );
    return outcome;
  });

  route(app, rosterCalls.rotate, async call =>
    rotateCrews(await rostering(call, call.query), call.body),
  );

  route(app, rosterCalls.rotations, async call =>
    whole(await listRotations(await rostering(call))),
  );

  route(app, rosterCalls.updateRotation, async call =>
    changeRotation(
      await rostering(call, call.query),
      call.params.id,
      call.body,
    ),
  );

  route(app, rosterCalls.deleteRotation, async call =>
    forgetRotation(await rostering(call), call.params.id),
  );

  route(app, rosterCalls.import, async call =>
    importRoster(
      await rostering(call, call.query),
      requiredFile(call.files.file).bytes,
      call.body,
      call.language,
    ),
  );

  route(app, rosterCalls.export, async call => {
    const { query, language, reply } = call;
    const content = await exportRoster(await rostering(call), query, language);
    return download(reply, {
      name: `roster-${query.from}.xlsx`,
      mime: XLSX_MIME,
      content,
    });
  });
}
