import type {
  AddressDecision,
  HeldScan,
  HeldScanDecision,
  ScanTally,
} from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Database, Db } from '../../platform/database/database';
import { orNotFound, invalid } from '../../platform/refusal';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import { isTrusted, rangeOf } from './addresses';
import { reapplyScans, sumOf, tally, terminalChanged } from './apply';
import type { HeldFilter, NamedScan } from './held-queries';
import { addressesOf, deleteAddress, insertAddresses } from './queries';
import { saveScans, type NewScan } from './scan-queries';
import { loadSite, type Site } from './site';
import { heldSlices, scansIn, type HeldSlice } from './slices';

type Decision = HeldScanDecision | AddressDecision;

interface DecisionStep {
  terminalId: string;
  now: Instant;
  decision: Decision;
  held?: HeldSlice;
  /** On the first step. */
  opening?: { actor: Author; count: number };
}

const scopeOf = ({ action, address }: AddressDecision): string =>
  action === 'trust_range' ? rangeOf(address) : address;

const covers = (decision: AddressDecision, sender: string): boolean =>
  [sender, rangeOf(sender)].includes(scopeOf(decision));

/** Judges scans afresh, by the addresses that are trusted now. Any other is put to HR again. */
async function rejudge(
  tx: Db,
  site: Site,
  scans: NewScan[],
): Promise<ScanTally> {
  const { companyId, id: terminalId } = site.terminal;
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
      seenAt: site.now,
    })),
  );
  const current = scans.map(scan => ({
    ...scan,
    address: untrusted.find(address => address === scan.address) ?? null,
  }));
  return tally(await reapplyScans(tx, site, current));
}

async function record(
  tx: Db,
  { terminal, now }: Site,
  decision: Decision,
  { actor, count }: NonNullable<DecisionStep['opening']>,
): Promise<void> {
  const { companyId, id: terminalId, name } = terminal;
  if ('reason' in decision) {
    const { action, reason: hold } = decision;
    return audit(tx, actor, `scans.${action}`, terminalId, {
      name,
      hold,
      count,
    });
  }
  const known = await addressesOf(tx, { companyId, ids: [terminalId] });
  for (const row of known) {
    if (
      row.address === decision.address ||
      (!row.trusted && covers(decision, row.address))
    )
      await deleteAddress(tx, terminal, row.address);
  }
  const [address, trusted] = [scopeOf(decision), decision.action !== 'forget'];
  if (trusted)
    await insertAddresses(tx, [
      { companyId, terminalId, address, trusted: 1, seenAt: now },
    ]);
  await audit(
    tx,
    actor,
    trusted ? 'terminal.trust' : 'terminal.distrust',
    terminalId,
    { name, address, count },
    {
      before: { trusted: isTrusted(known, decision.address) },
      after: { trusted },
    },
  );
}

const decideHeldScansTask = defineTask(
  'decide-held-scans',
  async (
    tx,
    { terminalId: id, now, decision, held, opening }: DecisionStep,
    companyId,
  ) => {
    const site = await loadSite(tx, { companyId, id }, now);
    const { action } = decision;
    if (opening) await record(tx, site, decision, opening);
    await terminalChanged(tx, site.terminal);
    const scans = await scansIn(tx, site.terminal, held);
    if (action === 'release')
      return rejudge(
        tx,
        site,
        scans.map(scan => ({ ...scan, ahead: 0 })),
      );
    if (action !== 'dismiss' && action !== 'forget')
      return rejudge(tx, site, scans);
    await saveScans(
      tx,
      scans.map(scan => ({ ...scan, hold: 'dismissed' })),
    );
    return tally([]);
  },
);

async function decide(
  db: Database,
  { companyId, id }: Author,
  { terminal, now }: Site,
  decision: Decision,
  filter: HeldFilter,
): Promise<ScanTally> {
  const slices = await heldSlices(db.read, terminal, filter);
  const count = slices.reduce((sum, slice) => sum + slice.scans, 0);
  const step = { terminalId: terminal.id, now, decision };
  return sumOf(
    await runTask(db, decideHeldScansTask, companyId, [
      {
        ...step,
        held: slices[0],
        opening: { actor: { companyId, id }, count },
      },
      ...slices.slice(1).map(held => ({ ...step, held })),
    ]),
  );
}

export async function decideHeld(
  db: Database,
  actor: Author,
  site: Site,
  decision: HeldScanDecision,
): Promise<ScanTally> {
  const { action, reason, ids } = decision;
  if (
    (action === 'release' && reason !== 'future') ||
    (action === 'restore' && reason !== 'dismissed')
  ) {
    throw invalid('reason', [
      'Only scans dated ahead can be released, and only dismissed ones restored. The rest apply once their cause is mended.',
      'Hanya scan bertanggal maju yang bisa dilepas, dan hanya yang disisihkan yang bisa dikembalikan. Sisanya diterapkan setelah penyebabnya diperbaiki.',
    ]);
  }
  return decide(db, actor, site, decision, { holds: [reason], ids });
}

export async function decideAddress(
  db: Database,
  actor: Author,
  site: Site,
  decision: AddressDecision,
): Promise<ScanTally> {
  const { companyId, id } = site.terminal;
  const known = (await addressesOf(db.read, { companyId, ids: [id] })).map(
    row => row.address,
  );
  orNotFound(known.find(address => address === decision.address));
  return decide(db, actor, site, decision, {
    holds: ['address'],
    addresses: known.filter(address => covers(decision, address)),
  });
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
