import type { Generated, Selectable } from 'kysely';
import { accountTables, type AccountTables } from '../accounts/tables';
import { companyTables, type CompanyTables } from '../company/tables';
import { dayTables, type DayTables } from '../days/tables';
import { eventTables, type EventTables } from '../events/tables';
import { faceTables, type FaceTables } from '../faces/tables';
import { fileTables, type FileTables } from '../files/tables';
import { fraudTables, type FraudTables } from '../fraud/tables';
import { jobTables, type JobTables } from '../jobs/tables';
import { monthTables, type MonthTables } from '../months/tables';
import { peopleTables, type PeopleTables } from '../people/tables';
import { punchTables, type PunchTables } from '../punches/tables';
import { recordTables, type RecordTables } from '../records/tables';
import { requestTables, type RequestTables } from '../requests/tables';
import { rosterTables, type RosterTables } from '../roster/tables';
import { supportTables, type SupportTables } from '../support/tables';
import { terminalTables, type TerminalTables } from '../terminals/tables';
import type { TableSpecs } from './columns';

export type Tables = { format: { version: number } } & AccountTables &
  CompanyTables &
  DayTables &
  EventTables &
  FaceTables &
  FileTables &
  FraudTables &
  JobTables &
  MonthTables &
  PeopleTables &
  PunchTables &
  RecordTables &
  RequestTables &
  RosterTables &
  SupportTables &
  TerminalTables;

/** The tables of format 1. */
export const tableSpecs: TableSpecs = {
  ...accountTables,
  ...companyTables,
  ...dayTables,
  ...eventTables,
  ...faceTables,
  ...fileTables,
  ...fraudTables,
  ...jobTables,
  ...monthTables,
  ...peopleTables,
  ...punchTables,
  ...recordTables,
  ...requestTables,
  ...rosterTables,
  ...supportTables,
  ...terminalTables,
};

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** A row with every column but a generated id. */
export type NewRow<Table extends keyof Tables> = Tables[Table] extends {
  id: Generated<number>;
}
  ? Omit<Row<Table>, 'id'>
  : Row<Table>;
