import {
  accountRefusals,
  type Employee,
  type RefusalKind,
} from '@attendance/contract';
import { approves } from '@attendance/rules';
import { hash, verify } from '@node-rs/argon2';
import type { Database, Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { readEmployee } from '../people/views';
import type { User } from '../permissions/permissions';
import type { Caller } from './callers';
import {
  findAccount,
  insertFailures,
  isKnownPhone,
  saveAccounts,
  type Account,
} from './queries';
import { digest, newSecret } from './secrets';
import { codeDigest, endSessions, startSession } from './sessions';
import { assertNotThrottled } from './throttle';

export interface Credentials {
  email: string;
  password: string;
  /** With a code, `password` is the new one. */
  code?: string;
  /** The back office has none. */
  deviceId?: string;
  browser?: boolean;
}

let decoy: Promise<string> | undefined;

/** Takes as long for an unknown email as for a known one. */
async function passwordFits(
  account: Account | undefined,
  password: string,
): Promise<boolean> {
  return verify(
    account?.passwordHash ?? (await (decoy ??= hash(newSecret()))),
    password,
  );
}

function codeFits(account: Account, code: string): boolean {
  return (
    account.codeHash === codeDigest(account.employeeId, code) &&
    Date.now() <= (account.codeExpiresAt ?? 0)
  );
}

/**
 * Runs `work` if `check` passes, and counts a failure if not. The throttle is
 * asked again under the account's lock, so guesses sent at once gain nothing.
 */
async function guarded<Checked, Result>(
  db: Database,
  {
    email,
    address,
    deviceId,
  }: { email: string; address: string; deviceId?: string },
  refusal: RefusalKind,
  check: (account: Account | undefined) => Promise<Checked | false>,
  work: (tx: Db, account: Account, checked: Checked) => Promise<Result>,
): Promise<Result> {
  const seen = await findAccount(db.read, 'email', email);
  const knownPhone = Boolean(
    seen &&
    deviceId &&
    (await isKnownPhone(db.read, seen.employeeId, deviceId)),
  );
  const attempt = { email, address, knownPhone };
  await assertNotThrottled(db.read, attempt);
  const checked = await check(seen);

  const scope = {
    companyId: seen?.companyId ?? 'strangers',
    employeeIds: [seen?.employeeId ?? digest(email)],
  };
  const outcome = await db.write(scope, async tx => {
    await assertNotThrottled(tx, attempt);
    const account = await findAccount(tx, 'email', email);
    const unchanged =
      account?.passwordHash === seen?.passwordHash &&
      account?.codeHash === seen?.codeHash;
    if (checked !== false && unchanged && account?.status === 'active') {
      return { result: await work(tx, account, checked) };
    }
    await insertFailures(tx, [{ email, address, at: Date.now() }]);
    return undefined;
  });
  if (!outcome) throw new Refusal(refusal);
  return outcome.result;
}

function setPassword(
  tx: Db,
  { employeeId, companyId }: Account,
  passwordHash: string,
): Promise<unknown> {
  return saveAccounts(tx, [
    {
      employeeId,
      companyId,
      passwordHash,
      codeHash: null,
      codeExpiresAt: null,
    },
  ]);
}

/** Signs in with a password, or activates with a code. Every failure looks the same. */
export function signIn(
  db: Database,
  { email, password, code, deviceId, browser }: Credentials,
  address: string,
): Promise<{ token: string; employee: Employee }> {
  return guarded(
    db,
    { email, address, deviceId },
    accountRefusals.no_account,
    async account =>
      code === undefined
        ? passwordFits(account, password)
        : Boolean(account && codeFits(account, code)) && hash(password),
    async (tx, account, newHash) => {
      const holder = { id: account.employeeId, companyId: account.companyId };
      if (!deviceId && !approves(account))
        throw new Refusal(accountRefusals.office_closed);
      if (typeof newHash === 'string') await setPassword(tx, account, newHash);
      const token = await startSession(
        tx,
        holder,
        deviceId ? (browser ? 'browser' : 'phone') : 'office',
        deviceId ?? '',
      );
      return {
        token,
        employee: await readEmployee(tx, holder.companyId, holder.id),
      };
    },
  );
}

/** Whose login and password these are, under the sign-in throttle. It starts no session. */
export function identify(
  db: Database,
  { email, password }: Credentials,
  address: string,
): Promise<User> {
  return guarded(
    db,
    { email, address },
    accountRefusals.no_account,
    account => passwordFits(account, password),
    async (_tx, { employeeId: id, companyId, role }) => ({
      id,
      companyId,
      role,
    }),
  );
}

export async function changePassword(
  db: Database,
  caller: Caller,
  {
    currentPassword,
    newPassword,
  }: { currentPassword: string; newPassword: string },
  address: string,
): Promise<void> {
  const { email } = await readEmployee(db.read, caller.companyId, caller.id);
  await guarded(
    db,
    { email, address, deviceId: caller.deviceId },
    accountRefusals.wrong_password,
    async account =>
      (await passwordFits(account, currentPassword)) && hash(newPassword),
    async (tx, account, newHash) => {
      await setPassword(tx, account, newHash);
      await endSessions(
        tx,
        caller,
        'signed_out',
        session => session.tokenHash !== caller.tokenHash,
      );
    },
  );
}
