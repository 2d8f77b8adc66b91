import {
  MAX_IMPORT_ROWS,
  type Activation,
  type EmployeeImport,
  type ImportedRow,
} from '@attendance/contract';
import type { Instant, Language } from '@attendance/rules';
import { companyScope } from '../../organisation/accounts/callers';
import type { Author } from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import type { Database, Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { readSheets } from '../../platform/spreadsheets/read';
import { lookupsOf } from './cells';
import { checkDates, checkEmails, checkOrganisation } from './checks';
import { planImport, type Entry, type Plan } from './plan';
import { allEmployees } from './queries';
import { Remarks } from './remarks';
import { readRows } from './rows';
import { savePlan } from './save';
import { findEmployeeTable } from './table';
import type { UploadedFile } from '../../platform/uploads';

/** Room for titles, and for the other sheets of a workbook. */
const SPARE_ROWS = 1000;

function toImportedRow(
  company: Company,
  { members }: Plan,
  entry: Entry,
  activation?: Activation,
): ImportedRow {
  const { id, row, before, changes } = entry;
  const person = orNotFound(members.get(id));
  return {
    row,
    action: before ? 'update' : 'create',
    changes: before ? Object.keys(changes) : [],
    employeeId: before || activation ? id : null,
    fullName: orNotFound(person.fullName),
    email: orNotFound(person.email),
    employeeNumber: person.employeeNumber ?? null,
    role: person.role,
    branchName: orNotFound(company.branches.get(person.branchId ?? '')).name,
    joinDate: orNotFound(person.joinDate),
    birthDate: person.birthDate ?? null,
    managerName: members.get(person.managerId ?? '')?.fullName ?? null,
    ...activation,
  };
}

/** Reads a file of employees and, unless it is a preview, saves all of it or none. */
export async function importEmployees(
  db: Database,
  actor: Author,
  file: UploadedFile,
  {
    preview,
    language,
    now,
  }: { preview: boolean; language: Language; now: Instant },
): Promise<EmployeeImport> {
  const remarks = new Remarks(language);
  const table = findEmployeeTable(
    await readSheets(file.bytes, MAX_IMPORT_ROWS + SPARE_ROWS),
    remarks,
  );
  const rows = await readRows(
    table,
    lookupsOf(await loadCompany(db.read, actor.companyId), now),
    remarks,
  );

  async function checkAndSave(handle: Db): Promise<ImportedRow[]> {
    const company = await loadCompany(handle, actor.companyId);
    const plan = planImport(
      rows,
      await allEmployees(handle, company.id),
      remarks,
    );
    await checkEmails(handle, plan, remarks);
    checkOrganisation(plan, remarks);
    checkDates(company, plan, now, remarks);
    remarks.refuseIfAny();
    const codes = preview
      ? undefined
      : await savePlan(handle, actor, company, plan, file.name, now);
    return plan.entries.map(entry =>
      toImportedRow(company, plan, entry, codes?.get(entry.id)),
    );
  }

  const imported = await (preview
    ? checkAndSave(db.read)
    : db.write(companyScope(actor), checkAndSave));
  const created = imported.filter(row => row.action === 'create').length;
  return {
    preview,
    created,
    updated: imported.length - created,
    rows: imported,
    warnings: remarks.warnings.toSorted((a, b) => a.row - b.row),
    ignoredColumns: table.ignoredColumns,
  };
}
