import type { Activation } from '@attendance/contract';
import { DAY, toIso, type Instant } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { publish } from '../events/publish';
import { orNotFound } from '../../platform/refusal';
import type { PersonRef } from '../people/queries';
import {
  forgetFailures,
  forgetOldPhones,
  insertSessions,
  liveSessions,
  markSessionEnded,
  rememberPhones,
  saveAccounts,
  setActiveDevice,
} from './queries';
import { digest, newActivationCode, newSecret } from './secrets';
import type { SessionEnd, SessionKind } from '../../platform/schema/accounts';

const CODE_LIFE = 14 * DAY;
const PHONES_REMEMBERED = 20;

/** A person has one device, and one back-office session beside it. */
const isDevice = (kind: SessionKind): boolean => kind !== 'office';

/** Ends a person's sessions and their streams: all of them, or those that `which` picks. */
export async function endSessions(
  tx: Db,
  { id, companyId }: PersonRef,
  code: SessionEnd = 'signed_out',
  which: (session: { tokenHash: string; kind: SessionKind }) => boolean = () =>
    true,
): Promise<void> {
  for (const { tokenHash, kind } of (await liveSessions(tx, id)).filter(
    which,
  )) {
    await markSessionEnded(tx, tokenHash, code);
    if (isDevice(kind)) await setActiveDevice(tx, id, null);
    await publish(tx, companyId, 'session', [tokenHash], { code });
  }
}

/** Starts a session in place of the one that it rules out, and gives its token. */
export async function startSession(
  tx: Db,
  holder: PersonRef,
  kind: SessionKind,
  deviceId: string,
): Promise<string> {
  const { id: employeeId, companyId } = holder;
  const token = newSecret();
  const now = Date.now();
  await endSessions(
    tx,
    holder,
    'other_device',
    session => isDevice(session.kind) === isDevice(kind),
  );
  await insertSessions(tx, [
    {
      tokenHash: digest(token),
      companyId,
      employeeId,
      kind,
      deviceId,
      secret: newSecret(),
      lastUsedAt: now,
      endedBy: null,
    },
  ]);
  if (isDevice(kind)) {
    await setActiveDevice(tx, employeeId, deviceId);
    await rememberPhones(tx, [{ employeeId, deviceId, firstSeenAt: now }]);
    await forgetOldPhones(tx, employeeId, PHONES_REMEMBERED);
  }
  return token;
}

export function codeDigest(employeeId: string, code: string): string {
  return digest(`${employeeId} ${code}`);
}

/** Someone who is to get an activation code: a random one, unless it is given. */
export type CodeHolder = PersonRef & { code?: string };

/** Gives each person a new activation code, in place of any password or earlier code. Its life counts from `usableAt`. */
export async function issueCodes(
  tx: Db,
  holders: readonly CodeHolder[],
  usableAt: Instant = 0,
): Promise<Activation[]> {
  const now = Date.now();
  const codeExpiresAt = Math.max(now, usableAt) + CODE_LIFE;
  const issued = holders.map(holder => ({
    ...holder,
    code: holder.code ?? newActivationCode(),
  }));
  await saveAccounts(
    tx,
    issued.map(({ id, companyId, code }) => ({
      employeeId: id,
      companyId,
      passwordHash: null,
      codeHash: codeDigest(id, code),
      codeExpiresAt,
    })),
  );
  return issued.map(({ code }) => ({
    activationCode: code,
    activationExpiresAt: toIso(codeExpiresAt),
    ...(usableAt > now && { activationStartsAt: toIso(usableAt) }),
  }));
}

export async function resetAccess(
  tx: Db,
  holder: CodeHolder,
  usableAt?: Instant,
): Promise<Activation> {
  await endSessions(tx, holder);
  await forgetFailures(tx, holder.id);
  return orNotFound((await issueCodes(tx, [holder], usableAt))[0]);
}
