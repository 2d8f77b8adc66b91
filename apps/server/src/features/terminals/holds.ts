import type { HeldScan, HeldScanDecision, Settled } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { orNotFound, invalid } from '../../platform/refusal';
import { isTrusted, rangeOf } from './addresses';
import { reapplyScans, tally, terminalChanged } from './apply';
import {
  addressesOf,
  deleteAddress,
  insertAddresses,
  type TerminalRow,
} from './queries';
import {
  heldScansOf,
  saveScans,
  type NamedScan,
  type NewScan,
} from './scan-queries';

const dismissed = (scan: NewScan): NewScan => ({ ...scan, hold: 'dismissed' });

/** Judges scans afresh, by the addresses that are trusted now. Any other is put to HR again. */
async function reconsider(
  tx: Db,
  terminal: TerminalRow,
  scans: NewScan[],
  now: Instant,
): Promise<Settled> {
  const { companyId, id: terminalId } = terminal;
  const known = await addressesOf(tx, { companyId, ids: [terminalId] });
  const senders = new Set(scans.flatMap(scan => scan.address ?? []));
  const untrusted = [...senders].filter(address => !isTrusted(known, address));
  await insertAddresses(
    tx,
    untrusted.map(address => ({
      companyId,
      terminalId,
      address,
      trusted: 0,
      seenAt: now,
    })),
  );
  const current = scans.map(scan => ({
    ...scan,
    address: untrusted.find(address => address === scan.address) ?? null,
  }));
  return tally(
    await reapplyScans(
      tx,
      await loadCompany(tx, companyId),
      terminal,
      current,
      now,
    ),
  );
}

export async function decideHeld(
  tx: Db,
  actor: Author,
  terminal: TerminalRow,
  { action, reason, ids }: HeldScanDecision,
  now: Instant,
): Promise<Settled> {
  if (
    (action === 'release' && reason !== 'future') ||
    (action === 'restore' && reason !== 'dismissed')
  ) {
    throw invalid('reason', [
      'Only scans dated ahead can be released, and only dismissed ones restored. The rest apply once their cause is mended.',
      'Hanya scan bertanggal maju yang bisa dilepas, dan hanya yang disisihkan yang bisa dikembalikan. Sisanya diterapkan setelah penyebabnya diperbaiki.',
    ]);
  }
  const scans = await heldScansOf(tx, terminal, { holds: [reason], ids });
  await audit(tx, actor, `scans.${action}`, terminal.id, {
    name: terminal.name,
    hold: reason,
    count: scans.length,
  });
  await terminalChanged(tx, terminal);
  if (action === 'restore') return reconsider(tx, terminal, scans, now);
  if (action === 'release')
    return reconsider(
      tx,
      terminal,
      scans.map(scan => ({ ...scan, ahead: 0 })),
      now,
    );
  await saveScans(tx, scans.map(dismissed));
  return tally([]);
}

export async function decideAddress(
  tx: Db,
  actor: Author,
  terminal: TerminalRow,
  {
    address,
    action,
  }: { address: string; action: 'trust' | 'trust_range' | 'forget' },
  now: Instant,
): Promise<Settled> {
  const { companyId, id: terminalId, name } = terminal;
  const known = await addressesOf(tx, { companyId, ids: [terminalId] });
  orNotFound(known.find(row => row.address === address));
  const scope = action === 'trust_range' ? rangeOf(address) : address;
  const covers = (sender: string | null): boolean =>
    sender !== null && (sender === scope || rangeOf(sender) === scope);
  for (const row of known) {
    if (row.address === address || (!row.trusted && covers(row.address)))
      await deleteAddress(tx, terminal, row.address);
  }
  const scans = (
    await heldScansOf(tx, terminal, { holds: ['address'] })
  ).filter(scan => covers(scan.address));
  await audit(
    tx,
    actor,
    action === 'forget' ? 'terminal.distrust' : 'terminal.trust',
    terminalId,
    { name, address: scope, count: scans.length },
  );
  await terminalChanged(tx, terminal);
  if (action === 'forget') {
    await saveScans(tx, scans.map(dismissed));
    return tally([]);
  }
  await insertAddresses(tx, [
    { companyId, terminalId, address: scope, trusted: 1, seenAt: now },
  ]);
  return reconsider(tx, terminal, scans, now);
}

export function toHeldScan(scan: NamedScan): HeldScan {
  const { id, terminalId, terminalName, pin, name, wallTime, address } = scan;
  return {
    id,
    terminalId,
    terminalName,
    pin,
    name,
    wallTime,
    address,
    employeeName: scan.employeeName,
    reason: scan.hold,
    receivedAt: toIso(scan.receivedAt),
  };
}
