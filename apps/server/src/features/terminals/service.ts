import {
  terminalRefusals,
  type TerminalFields,
  type AuditAction,
} from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { randomBytes, randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import { bit } from '../../platform/schema/columns';
import type { Db } from '../../platform/database/database';
import { Refusal, invalid } from '../../platform/refusal';
import { terminalChanged } from './apply';
import { hasSecret, secretKey, serialKey } from './contact';
import { reconsiderHeldScans } from './reconsider';
import {
  allTerminals,
  findCalling,
  insertTerminals,
  updateTerminal,
  type TerminalRow,
} from './queries';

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
  return { ...terminal, callKey: terminal.active ? key : null };
}

export async function registerTerminal(
  tx: Db,
  actor: Author,
  fields: TerminalFields,
  now: Instant,
): Promise<TerminalRow> {
  const terminal = await checked(tx, {
    ...fields,
    id: randomUUID(),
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
  });
  await insertTerminals(tx, [terminal]);
  await audit(tx, actor, 'terminal.create', terminal.id, {
    name: terminal.name,
  });
  await terminalChanged(tx, terminal);
  return terminal;
}

async function save(
  tx: Db,
  actor: Author,
  action: AuditAction,
  changed: TerminalRow,
  detail = {},
): Promise<TerminalRow> {
  const terminal = await checked(tx, changed);
  await updateTerminal(tx, terminal, terminal);
  await audit(tx, actor, action, terminal.id, {
    name: terminal.name,
    ...detail,
  });
  await terminalChanged(tx, terminal);
  return terminal;
}

/** Scans that are stored keep the branch and the zone that they arrived under. */
export async function changeTerminal(
  tx: Db,
  actor: Author,
  before: TerminalRow,
  change: Partial<TerminalFields>,
  now: Instant,
): Promise<TerminalRow> {
  const active = bit(change.active ?? before.active === 1);
  const terminal = await save(
    tx,
    actor,
    'terminal.change',
    { ...before, ...change, active },
    { fields: Object.keys(change) },
  );
  if (terminal.startsOn !== before.startsOn)
    await reconsiderHeldScans(tx, await loadCompany(tx, actor.companyId), now);
  return terminal;
}

export function renewSecret(
  tx: Db,
  actor: Author,
  terminal: TerminalRow,
): Promise<TerminalRow> {
  return save(tx, actor, 'terminal.renew_secret', {
    ...terminal,
    secret: newSecret(),
  });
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
