import {
  supportCalls,
  type NewMessage,
  type SupportMessage,
} from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { mapPage } from '../../platform/database/paging';
import { route, type Call } from '../http/route';
import type { PersonRef } from '../../organisation/people/queries';
import { recordOwner } from '../../workflows/records/owner';
import {
  countUnread,
  countUnreadThreads,
  messagePage,
  threadPage,
  type Side,
} from '../../features/support/queries';
import {
  markRead,
  sendMessage,
  toMessage,
  toThread,
} from '../../features/support/service';
import { mayForEveryone } from '../../organisation/permissions/permissions';

type Sending = Pick<
  Call<typeof supportCalls.send>,
  'caller' | 'now' | 'reply'
> & { body: NewMessage };

export function supportRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  async function send(
    owner: PersonRef,
    side: Side,
    { caller, body, now, reply }: Sending,
  ): Promise<SupportMessage> {
    const { message, created } = await db.write(ownScope(owner), tx =>
      sendMessage(tx, owner, { id: caller.id, side }, body, now),
    );
    if (!created) void reply.code(200);
    return message;
  }

  route(app, supportCalls.messages, async ({ caller, query }) =>
    mapPage(await messagePage(db.read, caller, query), toMessage),
  );

  route(app, supportCalls.send, call => send(call.caller, 'user', call));

  route(app, supportCalls.markRead, ({ caller, body }) =>
    db.write(ownScope(caller), tx => markRead(tx, caller, 'user', body.upTo)),
  );

  route(app, supportCalls.unread, async ({ caller }) => ({
    replies: await countUnread(db.read, caller, 'agent'),
    threads: mayForEveryone(caller, 'record.handle')
      ? await countUnreadThreads(db.read, caller.companyId)
      : 0,
  }));

  route(app, supportCalls.inbox, async ({ caller, query }) =>
    mapPage(await threadPage(db.read, caller.companyId, query), toThread),
  );

  route(app, supportCalls.thread, async ({ caller, params, query }) => {
    const owner = await recordOwner(db.read, caller, params.id);
    return mapPage(await messagePage(db.read, owner, query), toMessage);
  });

  route(app, supportCalls.reply, async call =>
    send(
      await recordOwner(db.read, call.caller, call.params.id),
      'agent',
      call,
    ),
  );

  route(app, supportCalls.markThreadRead, async ({ caller, params, body }) => {
    const owner = await recordOwner(db.read, caller, params.id);
    await db.write(ownScope(owner), tx =>
      markRead(tx, owner, 'agent', body.upTo),
    );
  });
}
