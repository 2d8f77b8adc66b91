import {
  MAX_IMPORT_ROWS,
  type Activation,
  type EmployeeImport,
  type ImportedRow,
  type ImportOptions,
} from '@attendance/contract';
import type { Instant, Language, LocalDate } from '@attendance/rules';
import { lastAuditId } from '../../organisation/audit/queries';
import { loadCompany } from '../../organisation/company/company';
import type { User } from '../../organisation/permissions/permissions';
import type { Database } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { readSheets } from '../../platform/spreadsheets/read';
import { untilTasksEnd } from '../../platform/tasks/tasks';
import type { UploadedFile } from '../../platform/uploads';
import { assertReferencesExist } from '../people/checks';
import { lookupsOf } from './cells';
import { checkPlan } from './checks';
import { warnOfEffects } from './effects';
import { inTurns } from './in-turns';
import { linkManagers } from './managers';
import { planImport, type Entry, type Plan } from './plan';
import { Remarks } from './remarks';
import { readRows } from './rows';
import { savePlan } from './save';
import { findEmployeeTable } from './table';

/** Room for titles, and for the other sheets of a workbook. */
const SPARE_ROWS = 1000;

function toImportedRow(
  { company, members }: Plan,
  entry: Entry,
  today: LocalDate,
  activation?: Activation,
): ImportedRow {
  const { id, row, before, changes } = entry;
  const person = orNotFound(members.get(id));
  return {
    row,
    action: before ? 'update' : 'create',
    changes: before
      ? Object.keys(changes).concat(
          entry.leaveLeft === undefined ? [] : 'leaveLeft',
        )
      : [],
    employeeId: before || activation ? id : null,
    fullName: orNotFound(person.fullName),
    email: orNotFound(person.email),
    employeeNumber: person.employeeNumber ?? null,
    role: person.role,
    branchName: company.branches.get(person.branchId ?? '')?.name ?? '',
    joinDate: orNotFound(person.joinDate),
    birthDate: person.birthDate ?? null,
    managerName: members.get(person.managerId ?? '')?.fullName ?? null,
    leaveLeft: entry.leaveLeft ?? null,
    ...((person.leaveDate ?? today) >= today && activation),
  };
}

/** Reads a file of employees and, unless it is a preview, saves all of it or none. */
export async function importEmployees(
  db: Database,
  user: User,
  file: UploadedFile,
  options: ImportOptions & { language: Language; now: Instant },
): Promise<EmployeeImport> {
  const { preview = false, branchId, language, now } = options;
  const sheets = await readSheets(file.bytes, MAX_IMPORT_ROWS + SPARE_ROWS);
  await untilTasksEnd(db, user.companyId);
  const checkedAfter = await lastAuditId(db.read, user.companyId);
  const company = await loadCompany(db.read, user.companyId);
  assertReferencesExist(company, { branchId });
  const remarks = new Remarks(language);
  const table = findEmployeeTable(sheets, remarks, options.columns);
  const rows = await readRows(table, lookupsOf(company, now), remarks);

  const plan = await planImport(
    db.read,
    company,
    { table, rows },
    options,
    remarks,
  );
  await linkManagers(plan, remarks);
  await checkPlan(db.read, user, plan, remarks, now);
  remarks.refuseIfAny();
  if (preview) await warnOfEffects(db.read, plan, remarks, now);

  const codes = preview
    ? undefined
    : await savePlan(db, user, plan, { file: file.name, checkedAfter });
  const today = company.today(now);
  const imported = await inTurns(plan.entries, entry =>
    toImportedRow(plan, entry, today, codes?.get(entry.id)),
  );
  const created = imported.filter(row => row.action === 'create').length;
  return {
    preview,
    created,
    updated: imported.length - created,
    rows: imported,
    warnings: remarks.warnings.toSorted((a, b) => a.row - b.row),
    columns: remarks.columns,
    unknownBranches: remarks.unknownBranches,
    ignoredColumns: table.ignoredColumns,
  };
}
