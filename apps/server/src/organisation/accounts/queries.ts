import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { inserter, prepared } from '../../platform/database/prepared';
import { together } from '../../platform/database/together';
import type { Row } from '../../platform/schema/tables';
import type { SessionEnd, SessionKind } from '../../platform/schema/accounts';

export const insertSessions = inserter('sessions');
export const insertFailures = inserter('signInFailures');

export const rememberPhones = inserter('knownPhones', insert =>
  insert.onConflict(conflict => conflict.doNothing()),
);

export const saveAccounts = inserter('accounts', insert =>
  insert.onConflict(conflict =>
    conflict.column('employeeId').doUpdateSet(eb => ({
      passwordHash: eb.ref('excluded.passwordHash'),
      codeHash: eb.ref('excluded.codeHash'),
      codeExpiresAt: eb.ref('excluded.codeExpiresAt'),
    })),
  ),
);

export const sessionByToken = together(
  prepared((db, { keys }: { keys: string[] }) =>
    db
      .selectFrom('sessions')
      .innerJoin('employees', 'employees.id', 'sessions.employeeId')
      .select([
        'employees.id',
        'employees.companyId',
        'tokenHash',
        'role',
        'kind',
        'deviceId',
        'secret',
        'lastUsedAt',
        'endedBy',
        'changesAt',
        db
          .selectFrom('employees')
          .select('changesAt')
          .where('changesAt', 'is not', null)
          .orderBy('changesAt')
          .limit(sql.lit(1))
          .as('anyChangesAt'),
      ])
      .where('tokenHash', 'in', keys),
  ),
  session => session.tokenHash,
);

/** A key works only while its holder is an HR user with access. */
export function liveApiKey(
  db: Db,
  tokenHash: string,
): Promise<Row<'apiKeys'> | undefined> {
  return db
    .selectFrom('apiKeys')
    .innerJoin('employees', 'employees.id', 'apiKeys.holderId')
    .selectAll('apiKeys')
    .where('tokenHash', '=', tokenHash)
    .where('revokedAt', 'is', null)
    .where('role', '=', 'hr')
    .where('status', '=', 'active')
    .executeTakeFirst();
}

export type Account = Row<'accounts'> &
  Pick<Row<'employees'>, 'role' | 'status'>;

export function findAccount(
  db: Db,
  by: 'email' | 'id',
  value: string,
): Promise<Account | undefined> {
  return db
    .selectFrom('employees')
    .innerJoin('accounts', 'accounts.employeeId', 'employees.id')
    .selectAll('accounts')
    .select(['role', 'status'])
    .where(`employees.${by}`, '=', value)
    .executeTakeFirst();
}

export async function touchSession(
  db: Db,
  tokenHash: string,
  now: number,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export function liveSessions(
  db: Db,
  employeeId: string,
): Promise<{ tokenHash: string; kind: SessionKind; deviceId: string }[]> {
  return db
    .selectFrom('sessions')
    .select(['tokenHash', 'kind', 'deviceId'])
    .where('employeeId', '=', employeeId)
    .where('endedBy', 'is', null)
    .execute();
}

export async function markSessionEnded(
  db: Db,
  tokenHash: string,
  endedBy: SessionEnd,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ endedBy })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function setActiveDevice(
  db: Db,
  employeeId: string,
  activeDeviceId: string | null,
): Promise<void> {
  await db
    .updateTable('employees')
    .set({ activeDeviceId })
    .where('id', '=', employeeId)
    .execute();
}

/** Keeps the devices that a person began to use last. A browser gets a new id whenever its storage is cleared. */
export async function forgetOldPhones(
  db: Db,
  employeeId: string,
  keep: number,
): Promise<void> {
  const newest = db
    .selectFrom('knownPhones')
    .select('deviceId')
    .where('employeeId', '=', employeeId)
    .orderBy('firstSeenAt', 'desc')
    .limit(keep);
  await db
    .deleteFrom('knownPhones')
    .where('employeeId', '=', employeeId)
    .where('deviceId', 'not in', newest)
    .execute();
}

export async function isKnownPhone(
  db: Db,
  employeeId: string,
  deviceId: string,
): Promise<boolean> {
  const row = await db
    .selectFrom('knownPhones')
    .select('deviceId')
    .where('employeeId', '=', employeeId)
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
  return row !== undefined;
}

/** When the `nth` latest matching failure happened, if there were that many. */
export async function nthLatestFailure(
  db: Db,
  match: { email?: string; address?: string },
  nth: number,
): Promise<number | undefined> {
  const row = await db
    .selectFrom('signInFailures')
    .select('at')
    .where(eb => eb.and(match))
    .orderBy('at', 'desc')
    .limit(1)
    .offset(nth - 1)
    .executeTakeFirst();
  return row?.at;
}

export async function forgetFailures(
  db: Db,
  employeeId: string,
): Promise<void> {
  const email = db
    .selectFrom('employees')
    .select('email')
    .where('id', '=', employeeId);
  await db.deleteFrom('signInFailures').where('email', 'in', email).execute();
}

export async function sweepAccounts(
  db: Db,
  failuresBefore: number,
  sessionsBefore: number,
): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('at', '<', failuresBefore)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', sessionsBefore)
    .execute();
}
