import { accountRefusals, type Access } from '@attendance/contract';
import { DAY, HOUR } from '@attendance/rules';
import { parse as parseCookies } from 'cookie';
import type { FastifyRequest } from 'fastify';
import type { Database, WriteScope } from '../../platform/database/database';
import { Refusal, forbidden } from '../../platform/refusal';
import type { PersonRef } from '../people/queries';
import { liveApiKey, sessionByToken, touchSession } from './queries';
import { digest } from './secrets';
import type { SessionKind } from '../../platform/schema/accounts';
import type { User } from '../permissions/permissions';

export const SESSION_COOKIE = 'office_session';
export const API_KEY_PREFIX = 'key.';
export const SESSION_IDLE: Record<SessionKind, number> = {
  phone: 90 * DAY,
  browser: 90 * DAY,
  office: 14 * DAY,
};
/** A session's last use is written at most this often, to keep writes off every call. */
const TOUCH_EVERY = 24 * HOUR;

/** The signed-in employee behind a call. */
export interface Caller extends User {
  kind: SessionKind;
  deviceId: string;
  tokenHash: string;
  secret: string;
}

/** HR, or an API key: then `id` is null. */
export interface PayrollCaller {
  id: string | null;
  companyId: string;
  apiKeyId?: string;
}

/** For a change that concerns the caller alone. */
export function ownScope(person: PersonRef): WriteScope {
  return { companyId: person.companyId, employeeIds: [person.id] };
}

/** For a change that touches several people, or the company's own settings. */
export function companyScope({ companyId }: { companyId: string }): WriteScope {
  return { companyId };
}

const ALLOWED: Record<
  Exclude<Access, 'public'>,
  (caller: Caller) => boolean
> = {
  employee: () => true,
  phone: ({ kind }) => kind === 'phone',
  approver: ({ role }) => role !== 'employee',
  hr: ({ role }) => role === 'hr',
  payroll: ({ role }) => role === 'hr',
};

function tokenOf({
  headers,
  method,
  host,
}: FastifyRequest): string | undefined {
  if (headers.authorization)
    return /^Bearer (.+)$/i.exec(headers.authorization)?.[1];
  const token = parseCookies(headers.cookie ?? '')[SESSION_COOKIE];
  // SameSite still lets a sibling subdomain's page send the cookie.
  const site = headers['sec-fetch-site'];
  const foreign = site
    ? site !== 'same-origin'
    : headers.origin && !headers.origin.endsWith(`//${host}`);
  if (token && foreign && method !== 'GET') throw forbidden();
  return token;
}

/** Lets the dates that have come take effect, for everyone or only one person. */
type CatchUp = (db: Database, only?: PersonRef) => Promise<void>;

/** The caller, or a 401 or 403. */
export async function authorise(
  db: Database,
  request: FastifyRequest,
  access: Access,
  catchUp: CatchUp,
): Promise<Caller | PayrollCaller | undefined> {
  if (access === 'public') return undefined;
  const token = tokenOf(request) ?? '';
  const tokenHash = digest(token);

  if (token.startsWith(API_KEY_PREFIX)) {
    await catchUp(db);
    const key = await liveApiKey(db.read, tokenHash);
    if (!key) throw new Refusal(accountRefusals.signed_out);
    if (access !== 'payroll') throw forbidden();
    return { id: null, companyId: key.companyId, apiKeyId: key.id };
  }

  const now = Date.now();
  let session = await sessionByToken(db.read, tokenHash);
  // Clocking concerns the caller alone, so it waits for nobody else's dates.
  const alone = access === 'phone';
  if (
    session &&
    ((alone ? session.changesAt : session.anyChangesAt) ?? Infinity) <= now
  ) {
    await catchUp(db, alone ? session : undefined);
    session = await sessionByToken(db.read, tokenHash);
  }
  if (session?.endedBy) throw new Refusal(accountRefusals[session.endedBy]);
  if (!session || now - session.lastUsedAt > SESSION_IDLE[session.kind]) {
    throw new Refusal(accountRefusals.signed_out);
  }
  const { id, companyId, role, kind, deviceId, secret } = session;
  const caller = { id, companyId, role, kind, deviceId, secret, tokenHash };
  if (!ALLOWED[access](caller)) throw forbidden();
  if (now - session.lastUsedAt > TOUCH_EVERY) {
    // The call does not wait for this, and must not fail with it.
    db.write(ownScope(caller), tx => touchSession(tx, tokenHash, now)).catch(
      () => undefined,
    );
  }
  return caller;
}
