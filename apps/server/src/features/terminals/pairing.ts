import { PAIRING_CODE_DIGITS, kioskRefusals } from '@attendance/contract';
import { HOUR, type Instant } from '@attendance/rules';
import { randomInt } from 'node:crypto';
import { insertFailures } from '../../organisation/accounts/queries';
import { digest, newSecret } from '../../organisation/accounts/secrets';
import { assertNotThrottled } from '../../organisation/accounts/throttle';
import { audit } from '../../organisation/audit/audit';
import { SYSTEM, type Database } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { normalAddress } from './addresses';
import { terminalChanged } from './apply';
import { admit, recognise, type Contact } from './contact';
import { findCalling, updateTerminal, type TerminalRow } from './queries';

// A kiosk's calls go by its pairing code until that is used, and then by its token.
const BY_CODE = 'pairing ';
const tokenKey = (token: string): string => `token ${digest(token)}`;

/** This also revokes the token that the kiosk had. */
export function newPairing(
  now: Instant,
): Pick<TerminalRow, 'callKey' | 'pairableUntil'> {
  const code = randomInt(
    10 ** (PAIRING_CODE_DIGITS - 1),
    10 ** PAIRING_CODE_DIGITS,
  );
  return { callKey: BY_CODE + code, pairableUntil: now + HOUR };
}

export function pairingCodeOf(
  { callKey, pairableUntil }: TerminalRow,
  now: Instant,
): string | null {
  return callKey && now <= (pairableUntil ?? 0)
    ? callKey.slice(BY_CODE.length)
    : null;
}

export async function pairKiosk(
  db: Database,
  typed: string,
  ip: string,
  now: Instant,
): Promise<{ token: string }> {
  const callKey = BY_CODE + typed.replace(/\D/g, '');
  const address = normalAddress(ip);
  const attempt = { email: BY_CODE + address, address };
  const found = await db.write(SYSTEM, async tx => {
    await assertNotThrottled(tx, { ...attempt, knownPhone: false });
    const terminal = await findCalling(tx, callKey);
    if (!terminal) await insertFailures(tx, [{ ...attempt, at: now }]);
    return terminal;
  });
  if (!found) throw new Refusal(kioskRefusals.bad_pairing_code);
  const { companyId, id, name } = found;
  const token = newSecret();
  await db.write({ companyId }, async tx => {
    const terminal = await findCalling(tx, callKey);
    if (!terminal || !pairingCodeOf(terminal, now))
      throw new Refusal(kioskRefusals.bad_pairing_code);
    await updateTerminal(tx, terminal, {
      callKey: tokenKey(token),
      pairableUntil: null,
    });
    await admit(tx, terminal, { address, now });
    await audit(tx, { companyId, id: null }, 'terminal.pair', id, {
      name,
      address,
    });
    await terminalChanged(tx, terminal);
  });
  return { token };
}

export async function recogniseKiosk(
  db: Database,
  token: string,
  ip: string,
): Promise<Contact> {
  const contact = await recognise(db, tokenKey(token), ip);
  if (!contact) throw new Refusal(kioskRefusals.not_paired);
  return contact;
}
