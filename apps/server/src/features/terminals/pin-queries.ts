import type { Page, PinFilter } from '@attendance/contract';
import type { DateRange, LocalDate, TerminalKind } from '@attendance/rules';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { TerminalRef } from './queries';

export type PinRow = Row<'terminalPins'>;
export type NamedPin = PinRow & {
  terminalName: string;
  kind: TerminalKind;
  fullName: string | null;
};

const CHANGING = [
  'spelling',
  'name',
  'privilege',
  'owners',
  'state',
  'employeeId',
  'firstScanOn',
  'lastScanOn',
  'removed',
  'importNumber',
  'earlierName',
] as const;

export const savePins = inserter('terminalPins', insert =>
  insert.onConflict(conflict =>
    conflict
      .columns(['terminalId', 'pin'])
      .doUpdateSet(eb =>
        Object.fromEntries(
          CHANGING.map(column => [column, eb.ref(`excluded.${column}`)]),
        ),
      ),
  ),
);

const pinsOf = (db: Db, { companyId, id }: TerminalRef) =>
  db
    .selectFrom('terminalPins')
    .selectAll()
    .where('terminalId', '=', id)
    .where(ofCompany('terminalPins', companyId));

export const findPins = prepared((db, args: TerminalRef & { pins: string[] }) =>
  pinsOf(db, args).where('pin', 'in', args.pins),
);

export function pinsOfPeople(
  db: Db,
  terminal: TerminalRef,
  ids: string[],
): Promise<PinRow[]> {
  return pinsOf(db, terminal).where('employeeId', 'in', ids).execute();
}

/** Of these PINs, deletes those that came from a file and of which nothing is known any more. */
export async function deleteBarePins(
  tx: Db,
  { companyId, id }: TerminalRef,
  pins: string[],
): Promise<void> {
  await tx
    .deleteFrom('terminalPins')
    .where('terminalId', '=', id)
    .where(ofCompany('terminalPins', companyId))
    .where('pin', 'in', pins)
    .where('importNumber', 'is not', null)
    .where(eb => eb.and({ owners: null, name: null, lastScanOn: null }))
    .execute();
}

export const lendingsTo = prepared(
  (db, args: { companyId: string; branchId: string; ids: string[] }) =>
    db
      .selectFrom('lendings')
      .selectAll()
      .where('employeeId', 'in', args.ids)
      .where('branchId', '=', args.branchId)
      .where(ofCompany('lendings', args.companyId)),
);

export const holdersOfNumbers = prepared(
  (db, { companyId, pins }: { companyId: string; pins: string[] }) =>
    db
      .selectFrom('employees')
      .select('id')
      .where('companyId', '=', companyId)
      .where('numberKey', 'in', pins),
);

/** A terminal's PINs and everyone's number, in the order of their owners' ids. */
export async function pinsByOwner(
  db: Db,
  { companyId, id }: TerminalRef,
): Promise<string[]> {
  const rows = await db
    .selectFrom('employees')
    .select(['id', 'numberKey as pin'])
    .where('companyId', '=', companyId)
    .unionAll(
      pinsOf(db, { companyId, id })
        .clearSelect()
        .select(['employeeId as id', 'pin'])
        .where('employeeId', 'is not', null)
        .$narrowType<{ id: string }>(),
    )
    .orderBy('id')
    .execute();
  return rows.flatMap(row => row.pin ?? []);
}

/** The unconfirmed PINs that an employee's number equals, but for those that match them already and hold no scan. */
export function matchablePins(
  db: Db,
  companyId: string,
): Promise<Pick<PinRow, 'terminalId' | 'pin'>[]> {
  return db
    .selectFrom('terminalPins')
    .select(['terminalId', 'pin'])
    .where('companyId', '=', companyId)
    .where('state', 'in', ['unknown', 'matched'])
    .where(eb =>
      eb.exists(
        eb
          .selectFrom('employees')
          .select('id')
          .where('employees.companyId', '=', companyId)
          .whereRef('numberKey', '=', 'terminalPins.pin')
          .where(
            sql<SqlBool>`("employees"."id" <> coalesce("terminalPins"."employeeId", '') or exists (
              select 1 from "scans" where "hold" = 'unknown_pin' and "scans"."companyId" = ${companyId}
              and "scans"."terminalId" = "terminalPins"."terminalId" and "scans"."pin" = "terminalPins"."pin"))`,
          ),
      ),
    )
    .execute();
}

export function activeNamesakes(
  db: Db,
  companyId: string,
  nameKeys: string[],
): Promise<{ id: string; fullName: string; nameKey: string }[]> {
  return db
    .selectFrom('employees')
    .select(['id', 'fullName', 'nameKey'])
    .where('companyId', '=', companyId)
    .where('nameKey', 'in', nameKeys)
    .where('status', '=', 'active')
    .execute();
}

/** A PIN that was only ever sent to the terminal, or seen in history from before the start, asks nothing of HR. */
const TO_REVIEW = sql<SqlBool>`"state" in ('unknown', 'matched') and ("lastScanOn" is not null or ("state" = 'unknown' and "terminalPins"."name" is not null))`;

const namedPins = (db: Db, companyId: string) =>
  db
    .selectFrom('terminalPins')
    .innerJoin('terminals', 'terminals.id', 'terminalPins.terminalId')
    .leftJoin('employees', 'employees.id', 'terminalPins.employeeId')
    .selectAll('terminalPins')
    .select(['terminals.name as terminalName', 'kind', 'employees.fullName'])
    .where('terminalPins.companyId', '=', companyId);

export function pageOfPins(
  db: Db,
  companyId: string,
  filter: PinFilter,
  today: LocalDate,
): Promise<Page<NamedPin>> {
  let query = namedPins(db, companyId);
  if (filter.terminalId)
    query = query.where('terminalId', '=', filter.terminalId);
  if (filter.employeeId)
    query = query.where('employeeId', '=', filter.employeeId);
  if (filter.show === 'open') query = query.where(TO_REVIEW);
  if (filter.show === 'leavers') {
    query = query
      .where('removed', '=', 0)
      .where('joinDate', '<=', today)
      .where(eb =>
        eb.or([
          eb('employees.status', '=', 'inactive'),
          eb('leaveDate', '<', today),
        ]),
      );
  }
  return readPage(query, ['terminalId', 'pin'], 'asc', filter);
}

export function pinsOfPerson(
  db: Db,
  { companyId, id }: { companyId: string; id: string },
): Promise<NamedPin[]> {
  return namedPins(db, companyId).where('employeeId', '=', id).execute();
}

export function unconfirmedPinsIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<NamedPin[]> {
  return namedPins(db, companyId)
    .where('state', '=', 'matched')
    .where('firstScanOn', '<=', to)
    .where('lastScanOn', '>=', from)
    .execute();
}

export function reviewCounts(
  db: Db,
  companyId: string,
): Promise<(Pick<PinRow, 'terminalId' | 'state'> & { pins: number })[]> {
  return db
    .selectFrom('terminalPins')
    .select(eb => ['terminalId', 'state', eb.fn.countAll<number>().as('pins')])
    .where('companyId', '=', companyId)
    .where(TO_REVIEW)
    .groupBy(['terminalId', 'state'])
    .execute();
}
