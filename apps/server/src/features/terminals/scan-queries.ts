import type { HeldScanFilter, Page } from '@attendance/contract';
import {
  HOLDS,
  OPEN_HOLDS,
  type DateRange,
  type Hold,
} from '@attendance/rules';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import {
  chunksOf,
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { TerminalRef } from './queries';

export type ScanRow = Row<'scans'>;
export type NewScan = Omit<ScanRow, 'id'>;

const upsertScans = inserter('scans', insert =>
  insert.onConflict(conflict =>
    conflict.columns(['terminalId', 'wallTime', 'pin']).doUpdateSet(eb => ({
      address: eb.ref('excluded.address'),
      ahead: eb.ref('excluded.ahead'),
      hold: eb.ref('excluded.hold'),
      employeeId: eb.ref('excluded.employeeId'),
      punchId: eb.ref('excluded.punchId'),
    })),
  ),
);

/** Adds new scans, and stores how the others now stand. What the terminal said never changes. */
export async function saveScans(
  tx: Db,
  scans: readonly (NewScan & { id?: number })[],
): Promise<void> {
  const withoutId = ({ id, ...scan }: NewScan & { id?: number }): NewScan =>
    scan;
  await upsertScans(
    tx,
    scans.map(scan => (scan.id === undefined ? scan : withoutId(scan))),
  );
}

const scansOf = (db: Db, { companyId, id }: TerminalRef) =>
  db
    .selectFrom('scans')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('terminalId', '=', id);

const atTimes = prepared((db, args: TerminalRef & { times: string[] }) =>
  scansOf(db, args).where('wallTime', 'in', args.times),
);

export async function scansAt(
  db: Db,
  { companyId, id }: TerminalRef,
  wallTimes: string[],
): Promise<ScanRow[]> {
  const found: ScanRow[] = [];
  for (const times of chunksOf([...new Set(wallTimes)])) {
    found.push(...(await atTimes(db, { companyId, id, times })));
  }
  return found;
}

export type AppliedScan = ScanRow & {
  punchId: string;
  employeeId: string;
  workDate: string;
};

export function appliedScansOfPins(
  db: Db,
  terminal: TerminalRef,
  pins: string[],
): Promise<AppliedScan[]> {
  return db
    .selectFrom('scans')
    .innerJoin('punches', 'punches.id', 'scans.punchId')
    .selectAll('scans')
    .select('punches.workDate')
    .where('scans.companyId', '=', terminal.companyId)
    .where('terminalId', '=', terminal.id)
    .where('pin', 'in', pins)
    .$castTo<AppliedScan>()
    .execute();
}

/** The scan is the fact and stays. Its punch only says whose it was taken to be. */
export async function deleteScanPunches(
  tx: Db,
  companyId: string,
  ids: string[],
): Promise<void> {
  for (const chunk of chunksOf(ids)) {
    await tx
      .deleteFrom('punches')
      .where('id', 'in', chunk)
      .where('source', '=', 'terminal')
      .where(ofCompany('punches', companyId))
      .execute();
  }
}

const heldIn = (db: Db, companyId: string, holds: readonly Hold[]) =>
  db
    .selectFrom('scans')
    .where('scans.hold', 'in', holds)
    .where('scans.companyId', '=', companyId);

const within = ({ from, to }: DateRange) =>
  sql<SqlBool>`${sql.ref('wallTime')} between ${from} and ${`${to} 23:59:59`}`;

export interface HeldFilter {
  holds: readonly Hold[];
  pins?: string[];
  ids?: number[];
  /** Dates that need not be looked at. */
  outside?: DateRange[];
}

export function heldScansOf(
  db: Db,
  terminal: TerminalRef,
  { holds, pins, ids, outside = [] }: HeldFilter,
): Promise<ScanRow[]> {
  let query = heldIn(db, terminal.companyId, holds)
    .selectAll()
    .where('terminalId', '=', terminal.id);
  if (pins) query = query.where('pin', 'in', pins);
  if (ids) query = query.where('id', 'in', ids);
  for (const range of outside) query = query.where(eb => eb.not(within(range)));
  return query.execute();
}

export interface HeldGroup {
  terminalId: string;
  hold: Hold;
  scans: number;
  first: string;
  last: string;
}

export function heldGroups(
  db: Db,
  companyId: string,
  holds: readonly Hold[] = HOLDS,
  range?: DateRange,
): Promise<HeldGroup[]> {
  const query = heldIn(db, companyId, holds);
  return (range ? query.where(within(range)) : query)
    .select(({ fn }) => [
      'terminalId',
      'hold',
      fn.countAll<number>().as('scans'),
      fn.min('wallTime').as('first'),
      fn.max('wallTime').as('last'),
    ])
    .groupBy(['hold', 'terminalId'])
    .$castTo<HeldGroup>()
    .execute();
}

export interface HeldPin {
  terminalId: string;
  pin: string;
  scans: number;
}

export function heldPins(
  db: Db,
  companyId: string,
  pins: string[],
): Promise<HeldPin[]> {
  return heldIn(db, companyId, OPEN_HOLDS)
    .where('pin', 'in', pins)
    .select(({ fn }) => [
      'terminalId',
      'pin',
      fn.countAll<number>().as('scans'),
    ])
    .groupBy(['terminalId', 'pin'])
    .execute();
}

export type NamedScan = ScanRow & {
  hold: Hold;
  terminalName: string;
  name: string | null;
  employeeName: string | null;
};

export function pageOfHeldScans(
  db: Db,
  companyId: string,
  filter: HeldScanFilter,
): Promise<Page<NamedScan>> {
  const { terminalId, reason } = filter;
  const held = heldIn(db, companyId, reason ? [reason] : OPEN_HOLDS);
  const query = (
    terminalId ? held.where('scans.terminalId', '=', terminalId) : held
  )
    .innerJoin('terminals', 'terminals.id', 'scans.terminalId')
    .leftJoin('terminalPins', join =>
      join
        .onRef('terminalPins.terminalId', '=', 'scans.terminalId')
        .onRef('terminalPins.pin', '=', 'scans.pin'),
    )
    .leftJoin('employees', 'employees.id', 'scans.employeeId')
    .selectAll('scans')
    .select([
      'terminals.name as terminalName',
      'terminalPins.name',
      'employees.fullName as employeeName',
    ])
    .$castTo<NamedScan>();
  return readPage(query, ['scans.wallTime', 'scans.id'], 'desc', filter);
}
