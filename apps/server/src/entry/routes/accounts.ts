import {
  accountCalls,
  type Employee,
  type PhoneSession,
} from '@attendance/contract';
import { SECOND } from '@attendance/rules';
import { serialize } from 'cookie';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { route } from '../http/route';
import {
  SESSION_COOKIE,
  SESSION_IDLE,
  ownScope,
} from '../../organisation/accounts/callers';
import {
  changePassword,
  signIn,
  type Credentials,
} from '../../organisation/accounts/service';
import { endSessions } from '../../organisation/accounts/sessions';
import { applyDueChanges } from '../../workflows/people/standing';

function setSessionCookie(reply: FastifyReply, token: string): void {
  const cookie = serialize(SESSION_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https',
    maxAge: token ? SESSION_IDLE.office / SECOND : 0,
  });
  void reply.header('set-cookie', cookie);
}

export function accountRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  async function enter(
    body: Credentials,
    address: string,
  ): Promise<PhoneSession> {
    await applyDueChanges(db);
    return signIn(db, body, address);
  }

  async function enterOffice(
    body: Credentials,
    reply: FastifyReply,
  ): Promise<{ employee: Employee }> {
    const { token, employee } = await enter(body, reply.request.ip);
    setSessionCookie(reply, token);
    return { employee };
  }

  route(app, accountCalls.activate, ({ body, request }) =>
    enter(body, request.ip),
  );
  route(app, accountCalls.signIn, ({ body, request }) =>
    enter(body, request.ip),
  );
  route(app, accountCalls.activateOffice, ({ body, reply }) =>
    enterOffice(body, reply),
  );
  route(app, accountCalls.signInOffice, ({ body, reply }) =>
    enterOffice(body, reply),
  );

  route(app, accountCalls.signOut, async ({ caller, reply }) => {
    await db.write(ownScope(caller), tx =>
      endSessions(
        tx,
        caller,
        'signed_out',
        session => session.tokenHash === caller.tokenHash,
      ),
    );
    if (caller.kind === 'office') setSessionCookie(reply, '');
  });

  route(app, accountCalls.changePassword, ({ caller, body, request }) =>
    changePassword(db, caller, body, request.ip),
  );
}
