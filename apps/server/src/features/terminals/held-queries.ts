import type { HeldScanFilter, Page } from '@attendance/contract';
import {
  HOLDS,
  OPEN_HOLDS,
  type DateRange,
  type Hold,
  type Instant,
} from '@attendance/rules';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import type { TerminalRef } from './queries';
import type { ScanRow } from './scan-queries';

const heldIn = (db: Db, companyId: string, holds: readonly Hold[]) =>
  db
    .selectFrom('scans')
    .where('scans.hold', 'in', holds)
    .where('scans.companyId', '=', companyId);

/** As an expression, so that the index of held scans serves and not that of all scans by time. */
const within = ({ from, to }: DateRange) =>
  sql<SqlBool>`${sql.ref('wallTime')} || '' between ${from} and ${`${to} 23:59:59`}`;

export interface HeldFilter {
  holds: readonly Hold[];
  pins?: string[];
  ids?: number[];
  addresses?: string[];
  within?: DateRange;
  /** Dates that need not be looked at. */
  outside?: DateRange[];
}

function heldBy(db: Db, terminal: TerminalRef, filter: HeldFilter) {
  const { holds, pins, ids, addresses, outside = [] } = filter;
  let query = heldIn(db, terminal.companyId, holds).where(
    'terminalId',
    '=',
    terminal.id,
  );
  if (pins) query = query.where('pin', 'in', pins);
  if (ids) query = query.where('id', 'in', ids);
  if (addresses) query = query.where('address', 'in', addresses);
  if (filter.within) query = query.where(within(filter.within));
  for (const range of outside) query = query.where(eb => eb.not(within(range)));
  return query;
}

export function heldScansOf(
  db: Db,
  terminal: TerminalRef,
  filter: HeldFilter,
): Promise<ScanRow[]> {
  return heldBy(db, terminal, filter).selectAll().execute();
}

export function heldMonths(
  db: Db,
  terminal: TerminalRef,
  filter: HeldFilter,
): Promise<{ pin: string; month: string; scans: number }[]> {
  return heldBy(db, terminal, filter)
    .select(({ fn }) => [
      'pin',
      sql<string>`substr("wallTime", 1, 7)`.as('month'),
      fn.countAll<number>().as('scans'),
    ])
    .groupBy(['pin', 'month'])
    .orderBy('pin')
    .orderBy('month')
    .execute();
}

/** Whether more than `count` scans that arrived since then are held for a closed month. */
export async function moreHeldForLockSince(
  db: Db,
  terminal: TerminalRef,
  since: Instant,
  count: number,
): Promise<boolean> {
  const further = await heldBy(db, terminal, { holds: ['month_locked'] })
    .select('id')
    .where('receivedAt', '>', since)
    .limit(1)
    .offset(count)
    .execute();
  return further.length > 0;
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
