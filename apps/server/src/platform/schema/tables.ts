import type { Generated, Selectable } from 'kysely';
import { accountTables, type AccountTables } from './accounts';
import { companyTables, type CompanyTables } from './company';
import { dayTables, type DayTables } from './days';
import { eventTables, type EventTables } from './events';
import { faceTables, type FaceTables } from './faces';
import { fileTables, type FileTables } from './files';
import { fraudTables, type FraudTables } from './fraud';
import { jobTables, type JobTables } from './jobs';
import { monthTables, type MonthTables } from './months';
import { peopleTables, type PeopleTables } from './people';
import { punchTables, type PunchTables } from './punches';
import { recordTables, type RecordTables } from './records';
import { requestTables, type RequestTables } from './requests';
import { rosterTables, type RosterTables } from './roster';
import { supportTables, type SupportTables } from './support';
import { terminalTables, type TerminalTables } from './terminals';
import type { TableSpecs } from './columns';
import { taskTables, type TaskTables } from './tasks';
import { backupTables, type BackupTables } from './backups';

export type Tables = { format: { version: number } } & AccountTables &
  BackupTables &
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
  TaskTables &
  TerminalTables;

/** Today's tables. A change here needs a step in `../migrations`. */
export const tableSpecs: TableSpecs = {
  ...accountTables,
  ...backupTables,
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
  ...taskTables,
  ...terminalTables,
};

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** A row with every column but a generated id. */
export type NewRow<Table extends keyof Tables> = Tables[Table] extends {
  id: Generated<number>;
}
  ? Omit<Row<Table>, 'id'>
  : Row<Table>;
