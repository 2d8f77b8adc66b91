import { commonRefusals, noticeCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { authorise, ownScope } from '../../organisation/accounts/callers';
import { mapPage } from '../../platform/database/paging';
import { Refusal } from '../../platform/refusal';
import { route } from '../http/route';
import { Hub } from '../../organisation/events/hub';
import { EVERYONE, HR, toNotice } from '../../organisation/events/publish';
import {
  countUnread,
  markNoticesRead,
  noticesOf,
} from '../../organisation/events/queries';
import { applyDueChanges } from '../../workflows/people/standing';

const MAX_STREAMS = 50_000;
const MAX_STREAMS_PER_SESSION = 20;

export function eventRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const hub = new Hub(app.services, () => applyDueChanges(db));
  app.addHook('preClose', async () => hub.close());

  route(app, noticeCalls.events, async ({ caller, request, reply }) => {
    const { companyId, tokenHash } = caller;
    if (
      hub.size >= MAX_STREAMS ||
      hub.count(companyId, tokenHash) >= MAX_STREAMS_PER_SESSION
    ) {
      throw new Refusal(commonRefusals.too_many_attempts, { minutes: 1 });
    }
    const out = reply.hijack().raw;
    if (out.destroyed || request.socket.destroyed) return;
    out.writeHead(200, {
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
    });
    const audiences = [
      caller.id,
      tokenHash,
      EVERYONE,
      ...(caller.role === 'hr' ? [HR] : []),
    ];
    const lastId = Number.parseInt(String(request.headers['last-event-id']));
    try {
      await hub.add(
        { companyId, audiences, out },
        Number.isNaN(lastId) ? undefined : lastId,
      );
      // The session may have ended just before the hub began to listen for it.
      await authorise(db, request, 'employee', applyDueChanges);
    } catch {
      out.end();
    }
  });

  route(app, noticeCalls.list, async ({ caller, query }) => ({
    ...mapPage(await noticesOf(db.read, caller.id, query), toNotice),
    unread: await countUnread(db.read, caller.id),
  }));

  route(app, noticeCalls.markRead, ({ caller, body }) =>
    db.write(ownScope(caller), tx => markNoticesRead(tx, caller.id, body.ids)),
  );
}
