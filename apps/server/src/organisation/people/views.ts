import type { Employee } from '@attendance/contract';
import { loadCompany, type Company } from '../company/company';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { presentTerms } from './dated-terms';
import { departureOf, toPerson } from './person';
import { findEmployee, type EmployeeViewRow } from './queries';

export function toEmployee(company: Company, row: EmployeeViewRow): Employee {
  const {
    nameKey,
    numberKey,
    terms,
    changesAt,
    movedOn,
    importedLeaveLeft,
    passwordHash,
    ...fields
  } = row;
  const person = toPerson(row);
  const now = Date.now();
  const { defaultShiftId, workWeek } = presentTerms(company, person, now).terms;
  const departure = departureOf({ company, person }, now);
  return {
    ...fields,
    extraBranchIds: person.extraBranchIds,
    fieldWorker: person.fieldWorker,
    earlierPeriods: person.earlierPeriods,
    left: departure !== undefined,
    returnsOn: departure?.returnsOn ?? null,
    branchName: company.branches.get(row.branchId ?? '')?.name ?? null,
    timeZone: company.zoneOf(row.branchId),
    defaultShiftId,
    defaultShiftName: company.shifts.get(defaultShiftId ?? '')?.name ?? null,
    workWeek,
    activated: passwordHash !== null,
    companyName: company.settings.name,
    cutoffDay: company.settings.cutoffDay,
  };
}

export async function readEmployee(
  db: Db,
  companyId: string,
  id: string,
): Promise<Employee> {
  const row = orNotFound(await findEmployee(db, companyId, id));
  return toEmployee(await loadCompany(db, companyId), row);
}
