import { Serial } from '@attendance/contract';
import {
  DAY,
  MINUTE,
  dateAt,
  terminalStatus,
  type Instant,
  type TerminalKind,
  type Zone,
} from '@attendance/rules';
import { LRUCache } from 'lru-cache';
import { loadCompany } from '../../organisation/company/company';
import { bit } from '../../platform/schema/columns';
import {
  SYSTEM,
  type Database,
  type Db,
} from '../../platform/database/database';
import { HR, publish } from '../../organisation/events/publish';
import { orNotFound } from '../../platform/refusal';
import { allCompanyIds } from '../../organisation/company/queries';
import { awaitingTrust, isTrusted, normalAddress } from './addresses';
import { tellHr, terminalChanged } from './apply';
import {
  addressesOf,
  findCalling,
  findTerminal,
  insertAddresses,
  quietTerminals,
  saveCaller,
  updateTerminal,
  type TerminalRow,
} from './queries';

/** Terminals poll every few seconds, and a write for each poll would only wear the disk. */
const NOTE_CONTACT_EVERY = MINUTE;
const MAX_NEW_CALLERS_A_MINUTE = 100;
const MAX_ADDRESS_NOTICES = 3;

/** A call from a registered terminal. */
export interface Contact {
  terminal: TerminalRow;
  zone: Zone;
  address: string;
  now: Instant;
}

export const hasSecret = (kind: TerminalKind): boolean =>
  kind === 'hikvision' || kind === 'generic';
export const serialKey = (kind: TerminalKind, serial: string): string =>
  `${kind} ${serial.toUpperCase()}`;
export const secretKey = (secret: string): string => `secret ${secret}`;

export async function recognise(
  db: Database,
  callKey: string,
  ip: string,
): Promise<Contact | undefined> {
  const terminal = await findCalling(db.read, callKey);
  if (!terminal) return undefined;
  const zone = (await loadCompany(db.read, terminal.companyId)).zoneOf(
    terminal.branchId,
  );
  return { terminal, zone, address: normalAddress(ip), now: Date.now() };
}

const lately = new LRUCache<string, Instant>({ max: 1000 });
const isRecent = (at: Instant | null | undefined, now: Instant): boolean =>
  at != null && Math.abs(now - at) < NOTE_CONTACT_EVERY;

/** Recognises a terminal by its serial, and lists it for HR if nobody has registered that. */
export async function recogniseSerial(
  db: Database,
  kind: TerminalKind,
  sent: unknown,
  ip: string,
): Promise<Contact | undefined> {
  const serial = Serial.safeParse(sent).data;
  if (serial === undefined) return undefined;
  const callKey = serialKey(kind, serial);
  const contact = await recognise(db, callKey, ip);
  const now = Date.now();
  if (contact || isRecent(lately.get(callKey), now)) return contact;
  if (
    [...lately.values()].filter(at => isRecent(at, now)).length >=
    MAX_NEW_CALLERS_A_MINUTE
  )
    return undefined;
  const isNew = !lately.has(callKey);
  lately.set(callKey, now);
  await db.write(SYSTEM, async tx => {
    await saveCaller(tx, {
      callKey,
      kind,
      serial,
      address: normalAddress(ip),
      lastContactAt: now,
    });
    for (const id of isNew ? await allCompanyIds(tx) : [])
      await publish(tx, id, 'terminal', [HR]);
  });
  return undefined;
}

/** Records the call. The first address is trusted; any other is put to HR, and given back. */
export async function admit(
  tx: Db,
  terminal: TerminalRow,
  { address, now }: Pick<Contact, 'address' | 'now'>,
): Promise<string | null> {
  const { companyId, id } = terminal;
  const known = await addressesOf(tx, { companyId, ids: [id] });
  const first = terminal.lastContactAt === null;
  const trusted = first || isTrusted(known, address);
  if (trusted && !isRecent(terminal.lastContactAt, now)) {
    await updateTerminal(tx, terminal, { lastContactAt: now, silenceTold: 0 });
    if (terminalStatus(terminal, now) !== 'online')
      await terminalChanged(tx, terminal);
  }
  if (first || (!trusted && !known.some(row => row.address === address))) {
    await insertAddresses(tx, [
      { companyId, terminalId: id, address, trusted: bit(first), seenAt: now },
    ]);
    await terminalChanged(tx, terminal);
    if (!first && awaitingTrust(known).length < MAX_ADDRESS_NOTICES) {
      await tellHr(tx, terminal, 'terminal_new_address', { address });
    }
  }
  return trusted ? null : address;
}

/** For a call that brings nothing to store. It tells whether the address is trusted. */
export async function heartbeat(
  db: Database,
  contact: Contact,
): Promise<boolean> {
  const { terminal, address, now } = contact;
  const { companyId, id } = terminal;
  const known = await addressesOf(db.read, { companyId, ids: [id] });
  const trusted = isTrusted(known, address);
  const noted = trusted
    ? isRecent(terminal.lastContactAt, now)
    : known.some(row => row.address === address);
  if (noted) return trusted;
  // The terminal stands in for a person, so that its heartbeat keeps nobody's punch waiting.
  const untrusted = await db.write({ companyId, employeeIds: [id] }, async tx =>
    admit(tx, orNotFound(await findTerminal(tx, terminal)), contact),
  );
  return untrusted === null;
}

/** Shops switch terminals off overnight, so HR is told only after a whole day. The list shows silence sooner. */
export async function tellOfSilence(db: Database, now: Instant): Promise<void> {
  for (const terminal of await quietTerminals(db.read, now - DAY)) {
    if (terminalStatus(terminal, now) !== 'silent') continue;
    const { companyId, branchId, lastContactAt } = terminal;
    await db.write({ companyId }, async tx => {
      const zone = (await loadCompany(tx, companyId)).zoneOf(branchId);
      await updateTerminal(tx, terminal, { silenceTold: 1 });
      await tellHr(tx, terminal, 'terminal_silent', {
        date: dateAt(lastContactAt ?? now, zone),
      });
    });
  }
}
