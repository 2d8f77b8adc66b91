import { terminalCalls } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { companyScope, type Caller } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { mapPage } from '../../platform/database/paging';
import { orNotFound } from '../../platform/refusal';
import { route } from '../http/route';
import { pageOfCommands } from '../../features/terminals/command-queries';
import { queueCommand } from '../../features/terminals/commands';
import { pageOfHeldScans } from '../../features/terminals/held-queries';
import {
  decideAddress,
  decideHeld,
  toHeldScan,
} from '../../features/terminals/holds';
import { pageOfImports } from '../../features/terminals/import-queries';
import { importScans, toPastImport } from '../../features/terminals/importing';
import { pageOfLog } from '../../features/terminals/log-queries';
import { mapPins } from '../../features/terminals/map-pins';
import { listPins } from '../../features/terminals/pins';
import { toCommand } from '../../features/terminals/polls';
import {
  findTerminal,
  pageOfTerminals,
  type TerminalRow,
} from '../../features/terminals/queries';
import {
  changeTerminal,
  clearClockWarning,
  registerTerminal,
  renewSecret,
} from '../../features/terminals/service';
import { loadSite, type Site } from '../../features/terminals/site';
import { undoImport } from '../../features/terminals/undo-import';
import {
  listCallers,
  toDetail,
  toTerminals,
} from '../../features/terminals/views';
import { requiredFile } from '../../platform/uploads';

interface Aimed {
  caller: Caller;
  params: { id: string };
  now: Instant;
}

async function terminalOf(
  db: Db,
  { caller, params }: Aimed,
): Promise<TerminalRow> {
  return orNotFound(
    await findTerminal(db, { companyId: caller.companyId, id: params.id }),
  );
}

export function terminalRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const siteOf = ({
    caller: { companyId },
    params: { id },
    now,
  }: Aimed): Promise<Site> => loadSite(db.read, { companyId, id }, now);
  const change = <Result>(
    call: Aimed,
    work: (tx: Db, terminal: TerminalRow) => Promise<Result>,
  ): Promise<Result> =>
    db.write(companyScope(call.caller), async tx =>
      work(tx, await terminalOf(tx, call)),
    );

  route(
    app,
    terminalCalls.list,
    async ({ caller: { companyId }, query, now }) => {
      const { items, next } = await pageOfTerminals(db.read, companyId, query);
      return { items: await toTerminals(db.read, companyId, items, now), next };
    },
  );

  route(app, terminalCalls.unregistered, async ({ request, now }) => ({
    items: await listCallers(db.read, request.ip, now),
    next: null,
  }));

  route(
    app,
    terminalCalls.create,
    async ({ caller, body, request, reply, now }) => {
      const terminal = await db.write(companyScope(caller), async tx => {
        const stored =
          body.id &&
          (await findTerminal(tx, {
            companyId: caller.companyId,
            id: body.id,
          }));
        if (stored) void reply.code(200);
        return stored || registerTerminal(tx, caller, body, now);
      });
      return toDetail(db.read, terminal, request, now);
    },
  );

  route(app, terminalCalls.read, async call =>
    toDetail(db.read, await terminalOf(db.read, call), call.request, call.now),
  );

  route(app, terminalCalls.update, async call => {
    const { caller, body, request, now } = call;
    const terminal = await change(call, (tx, before) =>
      changeTerminal(tx, caller, before, body, now),
    );
    return toDetail(db.read, terminal, request, now);
  });

  route(app, terminalCalls.renewSecret, async call => {
    const terminal = await change(call, (tx, before) =>
      renewSecret(tx, call.caller, before, call.now),
    );
    return toDetail(db.read, terminal, call.request, call.now);
  });

  route(app, terminalCalls.clearClockWarning, call =>
    change(call, (tx, terminal) =>
      clearClockWarning(tx, call.caller, terminal),
    ),
  );

  route(app, terminalCalls.decideAddress, async call =>
    decideAddress(db, call.caller, await siteOf(call), call.body),
  );

  route(app, terminalCalls.decideHeld, async call =>
    decideHeld(db, call.caller, await siteOf(call), call.body),
  );

  route(app, terminalCalls.command, async call =>
    queueCommand(db, call.caller, await siteOf(call), call.body),
  );

  route(app, terminalCalls.commands, async call =>
    mapPage(
      await pageOfCommands(
        db.read,
        await terminalOf(db.read, call),
        call.query,
      ),
      toCommand,
    ),
  );

  route(app, terminalCalls.log, async call => {
    const page = await pageOfLog(
      db.read,
      await terminalOf(db.read, call),
      call.query,
    );
    return mapPage(page, ({ id, code, text, receivedAt }) => ({
      id,
      code,
      text,
      receivedAt: toIso(receivedAt),
    }));
  });

  route(app, terminalCalls.import, async call =>
    importScans(
      db,
      call.caller,
      await siteOf(call),
      requiredFile(call.files.file),
      call.query,
    ),
  );

  route(app, terminalCalls.imports, async ({ caller, query }) =>
    mapPage(
      await pageOfImports(db.read, caller.companyId, query),
      toPastImport,
    ),
  );

  route(app, terminalCalls.undoImport, ({ caller, params, now }) =>
    undoImport(db, caller, params.importId, now),
  );

  route(app, terminalCalls.pins, async ({ caller, query, now }) =>
    listPins(db.read, await loadCompany(db.read, caller.companyId), query, now),
  );

  route(app, terminalCalls.mapPins, ({ caller, body, now }) =>
    mapPins(db, caller, body.items, now),
  );

  route(app, terminalCalls.heldScans, async ({ caller, query }) =>
    mapPage(
      await pageOfHeldScans(db.read, caller.companyId, query),
      toHeldScan,
    ),
  );
}
