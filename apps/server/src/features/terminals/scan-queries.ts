import { HOUR, type Hold } from '@attendance/rules';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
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
/** With its punch's work date, if it has one. */
export type DatedScan = ScanRow & { workDate: string | null };
export type AppliedScan = ScanRow & {
  punchId: string;
  employeeId: string;
  workDate: string;
};

const CHANGING = [
  'branchId',
  'at',
  'address',
  'ahead',
  'hold',
  'employeeId',
  'punchId',
  'imports',
  'toTheMinute',
] as const;

const upsertScans = inserter('scans', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['terminalId', 'wallTime', 'pin'])
      .doUpdateSet(eb =>
        Object.fromEntries(
          CHANGING.map(column => [column, eb.ref(`excluded.${column}`)]),
        ),
      ),
  ),
);

type AnyScan = NewScan & Partial<DatedScan>;

/** Adds new scans, and stores how the others now stand. What the terminal said never changes. */
export async function saveScans(
  tx: Db,
  scans: readonly AnyScan[],
): Promise<void> {
  const ownColumns = ({ id, workDate, ...scan }: AnyScan): NewScan => scan;
  await upsertScans(
    tx,
    scans.map(scan => (scan.id === undefined ? scan : ownColumns(scan))),
  );
}

const WORK_DATE = sql<
  string | null
>`(select "workDate" from "punches" where "punches"."id" = "scans"."punchId")`.as(
  'workDate',
);

const withIds = prepared((db, args: { companyId: string; ids: number[] }) =>
  db
    .selectFrom('scans')
    .selectAll()
    .select(WORK_DATE)
    .where('id', 'in', args.ids)
    .where(ofCompany('scans', args.companyId)),
);

export async function scansWithIds(
  db: Db,
  { companyId }: TerminalRef,
  wanted: number[],
): Promise<DatedScan[]> {
  const scans: DatedScan[] = [];
  for (const ids of chunksOf(wanted))
    scans.push(...(await withIds(db, { companyId, ids })));
  return scans;
}

/** A subquery for each scan, since a join would let either database read the terminal's whole history. */
function lookUp(otherwise: RawBuilder<unknown>) {
  return prepared(
    (db, args: { id: string; pins: string[]; times: string[] }) => {
      const sent = args.pins.map(
        (pin, index) => sql`(${pin}, ${args.times[index]})`,
      );
      const find = (time: RawBuilder<unknown>) =>
        sql`(select "id" from "scans" where "terminalId" = ${args.id} and "pin" = "column1" and ${time} order by "wallTime" limit 1)`;
      return db
        .selectFrom(sql`(values ${sql.join(sent)})`.as('sent'))
        .select(
          sql<
            number | null
          >`coalesce(${find(sql`"wallTime" = "column2"`)}, ${find(otherwise)})`.as(
            'id',
          ),
        );
    },
  );
}

const MINUTE_SENT = sql`substr("column2", 1, 16)`;
const orItsMinute = lookUp(
  sql`"wallTime" = ${MINUTE_SENT} || ':00' and "toTheMinute" = 1`,
);
const orAnySecond = lookUp(
  sql`"wallTime" > "column2" and "wallTime" <= ${MINUTE_SENT} || ':59'`,
);

const newestTime = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('scans')
    .select('wallTime')
    .where('terminalId', '=', id)
    .orderBy('wallTime', 'desc')
    .limit(1),
);

/** The stored scans that one step's worth may repeat. */
export async function storedAlike(
  db: Db,
  terminal: TerminalRef,
  sent: NewScan[],
): Promise<DatedScan[]> {
  // A terminal sends in time order, so most scans need no search.
  const [newest] = await newestTime(db, { id: terminal.id });
  const scans = sent.filter(
    scan => newest && scan.wallTime.slice(0, 16) < newest.wallTime,
  );
  if (scans.length === 0) return [];
  const found = await (scans[0]?.toTheMinute ? orAnySecond : orItsMinute)(db, {
    id: terminal.id,
    pins: scans.map(scan => scan.pin),
    times: scans.map(scan => scan.wallTime),
  });
  return scansWithIds(db, terminal, [
    ...new Set(found.flatMap(({ id }) => id ?? [])),
  ]);
}

export async function deleteScans(
  tx: Db,
  { companyId }: TerminalRef,
  ids: number[],
): Promise<void> {
  for (const chunk of chunksOf(ids))
    await tx
      .deleteFrom('scans')
      .where('id', 'in', chunk)
      .where(ofCompany('scans', companyId))
      .execute();
}

/** A stretch of a terminal's own time that holds few enough scans to search at once. */
export interface ScanWindow {
  after: string;
  through: string;
}

const scansOf = (db: Db, { companyId, id }: TerminalRef) =>
  db
    .selectFrom('scans')
    .where('scans.terminalId', '=', id)
    .where(ofCompany('scans', companyId));

const inWindow = ({ after, through }: ScanWindow) =>
  sql<SqlBool>`"wallTime" > ${after} and "wallTime" <= ${through}`;

/** By the terminal alone, which its index can answer without reading a row. */
export async function timeAfterScans(
  db: Db,
  { id }: TerminalRef,
  window: ScanWindow,
  count: number,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('scans')
    .select('wallTime')
    .where('terminalId', '=', id)
    .where(inWindow(window))
    .orderBy('wallTime')
    .limit(1)
    .offset(count)
    .executeTakeFirst();
  return row?.wallTime;
}

export function appliedScansOfPins(
  db: Db,
  terminal: TerminalRef,
  window: ScanWindow,
  pins: string[],
): Promise<Pick<ScanRow, 'id' | 'pin' | 'employeeId'>[]> {
  return scansOf(db, terminal)
    .select(['id', 'pin', 'employeeId'])
    .where(inWindow(window))
    .where('pin', 'in', pins)
    .where('punchId', 'is not', null)
    .execute();
}

export function importedScans(
  db: Db,
  terminal: TerminalRef,
  window: ScanWindow,
  mark: string,
): Promise<Pick<DatedScan, 'id' | 'pin' | 'imports' | 'workDate'>[]> {
  return scansOf(db, terminal)
    .select(['id', 'pin', 'imports', WORK_DATE])
    .where(inWindow(window))
    .where('imports', 'like', `%${mark}%`)
    .execute();
}

/** Scans that were read at another branch or in another zone, and those of a PIN that HR has given to someone else or to several in turn. */
export function misreadScans(
  db: Db,
  terminal: TerminalRef,
  window: ScanWindow,
  { branchId, offset }: { branchId: string; offset: number },
): Promise<Pick<ScanRow, 'id' | 'pin' | 'wallTime'>[]> {
  const hourThere = sql`("at" + ${sql.lit(offset)}) / ${sql.lit(HOUR)} % 24`;
  const overruled = sql`(select "owners" is not null and
    (coalesce("employeeId", '') <> "scans"."employeeId" or "owners" like '%owner%owner%')
    from "terminalPins" where "terminalId" = "scans"."terminalId" and "pin" = "scans"."pin")`;
  return scansOf(db, terminal)
    .select(['id', 'pin', 'wallTime'])
    .where(inWindow(window))
    .where(
      sql<SqlBool>`coalesce("hold", '') not in ('before_start', 'dismissed')`,
    )
    .where(
      sql<SqlBool>`("branchId" <> ${branchId} or ${hourThere} <> cast(substr("wallTime", 12, 2) as integer) or ${overruled})`,
    )
    .execute();
}

/** The first and last time of each PIN's scans, without those held for some reasons. */
export function scanSpans(
  db: Db,
  terminal: TerminalRef,
  pins: string[],
  without: Hold[],
): Promise<{ pin: string; first: string; last: string }[]> {
  return scansOf(db, terminal)
    .select(({ fn }) => [
      'pin',
      fn.min('wallTime').as('first'),
      fn.max('wallTime').as('last'),
    ])
    .where('pin', 'in', pins)
    .where(sql<string>`coalesce("hold", '')`, 'not in', without)
    .groupBy('pin')
    .execute();
}

/** A mark in time, on the whole server. */
export async function newestScanId(db: Db): Promise<number> {
  const row = await db
    .selectFrom('scans')
    .select(({ fn }) => fn.max('id').as('id'))
    .executeTakeFirst();
  return row?.id ?? 0;
}

export async function scansOfPinsAfter(
  db: Db,
  terminal: TerminalRef,
  pins: string[],
  id: number,
): Promise<number[]> {
  const rows = await db
    .selectFrom('scans')
    .select(['id', 'terminalId'])
    .where('id', '>', id)
    .where('pin', 'in', pins)
    .where(ofCompany('scans', terminal.companyId))
    .execute();
  return rows.filter(row => row.terminalId === terminal.id).map(row => row.id);
}

/** For when scans have gone or changed their time. */
export async function resetLastScan(
  tx: Db,
  terminal: TerminalRef,
): Promise<void> {
  const lastScanAt = scansOf(tx, terminal)
    .select('at')
    .where('address', 'is', null)
    .where('ahead', '=', 0)
    .orderBy('wallTime', 'desc')
    .limit(1);
  await tx
    .updateTable('terminals')
    .set({ lastScanAt })
    .where('companyId', '=', terminal.companyId)
    .where('id', '=', terminal.id)
    .execute();
}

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

export async function shiftScanPunches(
  tx: Db,
  companyId: string,
  ids: string[],
  by: number,
  place: Pick<Row<'punches'>, 'branchId' | 'deviceTz'>,
): Promise<void> {
  await tx
    .updateTable('punches')
    .set(eb => ({
      ...place,
      at: eb('at', '+', by),
      deviceTime: eb('deviceTime', '+', by),
    }))
    .where('id', 'in', ids)
    .where(ofCompany('punches', companyId))
    .execute();
}
