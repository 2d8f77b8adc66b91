import {
  terminalRefusals,
  type NewTerminal,
  type TerminalChange,
  type AuditAction,
} from '@attendance/contract';
import { changedFrom, latestValue, type Instant } from '@attendance/rules';
import { randomBytes, randomUUID } from 'node:crypto';
import {
  audit,
  type AuditTrail,
  type Author,
} from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import { bit } from '../../platform/schema/columns';
import type { Db } from '../../platform/database/database';
import { Refusal, invalid, orNotFound } from '../../platform/refusal';
import { terminalChanged } from './apply';
import { hasSecret, secretKey, serialKey } from './contact';
import { newPairing } from './pairing';
import { reconsiderHeldScans } from './reconsider';
import {
  allTerminals,
  findCalling,
  insertTerminals,
  updateTerminal,
  type TerminalRow,
} from './queries';
import { rereadScans } from './reread';
import { branchesOf } from './site';

/** In hexadecimal, since an installer may have to type it. */
const newSecret = (): string => randomBytes(16).toString('hex');

/** The terminal with the key that its calls go by, once its branch and serial have been checked. */
async function checked(tx: Db, terminal: TerminalRow): Promise<TerminalRow> {
  const { id, companyId, kind, serial, secret } = terminal;
  if (!(await loadCompany(tx, companyId)).branches.has(terminal.branchId)) {
    throw invalid('branchId', ['No such branch', 'Cabang tidak ditemukan']);
  }
  const key = hasSecret(kind) ? secretKey(secret) : serialKey(kind, serial);
  const rivals = [
    ...(await allTerminals(tx, companyId)).filter(
      other =>
        other.active && other.serial.toUpperCase() === serial.toUpperCase(),
    ),
    await findCalling(tx, key),
  ];
  if (terminal.active && rivals.some(rival => rival && rival.id !== id)) {
    throw new Refusal(terminalRefusals.serial_taken, {}, { field: 'serial' });
  }
  const callKey = kind === 'kiosk' ? terminal.callKey : key;
  return { ...terminal, callKey: terminal.active ? callKey : null };
}

export async function registerTerminal(
  tx: Db,
  actor: Author,
  { id = randomUUID(), ...fields }: NewTerminal,
  now: Instant,
): Promise<TerminalRow> {
  const terminal = await checked(tx, {
    ...fields,
    id,
    companyId: actor.companyId,
    active: bit(fields.active ?? true),
    startsOn: fields.startsOn ?? null,
    secret: newSecret(),
    callKey: null,
    createdAt: now,
    lastContactAt: null,
    lastScanAt: null,
    lastImportAt: null,
    clockWarningAt: null,
    silenceTold: 0,
    branches: null,
    pairableUntil: null,
    ...(fields.kind === 'kiosk' && newPairing(now)),
  });
  // The caller has looked for a repeat, so a taken id is another company's.
  orNotFound((await insertTerminals(tx, [terminal]))[0]);
  await audit(
    tx,
    actor,
    'terminal.create',
    terminal.id,
    { name: terminal.name },
    { after: fields },
  );
  await terminalChanged(tx, terminal);
  return terminal;
}

async function save(
  tx: Db,
  actor: Author,
  action: AuditAction,
  changed: TerminalRow,
  trail?: AuditTrail,
): Promise<TerminalRow> {
  const terminal = await checked(tx, changed);
  await updateTerminal(tx, terminal, terminal);
  await audit(tx, actor, action, terminal.id, { name: terminal.name }, trail);
  await terminalChanged(tx, terminal);
  return terminal;
}

/** A new branch mends a mistake, for the whole of the terminal's latest stay. With `from` it is a move, and earlier scans stay. */
export async function changeTerminal(
  tx: Db,
  actor: Author,
  before: TerminalRow,
  { from, ...change }: TerminalChange,
  now: Instant,
): Promise<TerminalRow> {
  const company = await loadCompany(tx, actor.companyId);
  const { branchId = before.branchId, active = before.active === 1 } = change;
  const moves = branchId !== before.branchId || from !== undefined;
  if (from && company.changeDate(from, now) > company.today(now)) {
    throw invalid('from', [
      'Record the move once the terminal has been moved',
      'Catat pemindahan setelah mesin dipindahkan',
    ]);
  }
  if (change.kind && (change.kind === 'kiosk') !== (before.kind === 'kiosk')) {
    throw invalid('kind', [
      'A kiosk and a terminal cannot become each other',
      'Kios dan mesin tidak dapat saling diubah',
    ]);
  }
  const stays = branchesOf(before);
  const branches =
    moves && (from ?? before.branches)
      ? JSON.stringify(
          changedFrom(stays, from ?? latestValue(stays).from, { branchId }),
        )
      : before.branches;
  const terminal = await save(
    tx,
    actor,
    'terminal.change',
    { ...before, ...change, active: bit(active), branches },
    {
      before: { ...before, active: before.active === 1 },
      after: { ...change, from },
    },
  );
  if (moves) await rereadScans(tx, company, { terminalId: terminal.id }, now);
  else if (terminal.startsOn !== before.startsOn)
    await reconsiderHeldScans(tx, company, now);
  return terminal;
}

export function renewSecret(
  tx: Db,
  actor: Author,
  terminal: TerminalRow,
  now: Instant,
): Promise<TerminalRow> {
  const isKiosk = terminal.kind === 'kiosk';
  return save(
    tx,
    actor,
    isKiosk ? 'terminal.revoke' : 'terminal.renew_secret',
    {
      ...terminal,
      ...(isKiosk && newPairing(now)),
      secret: newSecret(),
    },
  );
}

export async function clearClockWarning(
  tx: Db,
  actor: Author,
  terminal: TerminalRow,
): Promise<void> {
  await save(tx, actor, 'terminal.clock_checked', {
    ...terminal,
    clockWarningAt: null,
  });
}
