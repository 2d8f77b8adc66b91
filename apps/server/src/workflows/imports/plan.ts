import type { EmployeeFields, ImportOptions } from '@attendance/contract';
import { pinKey, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import type { Company } from '../../organisation/company/company';
import { presentTerms } from '../../organisation/people/dated-terms';
import { toPerson } from '../../organisation/people/person';
import type { EmployeeRow } from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';
import { loginNamer } from '../people/login-names';
import { faults } from './faults';
import { inTurns } from './in-turns';
import { matchRows, repeatedRows } from './matching';
import { allEmployees } from './queries';
import type { Remarks } from './remarks';
import type { FileRow } from './rows';
import type { EmployeeTable } from './table';

type Fields = Partial<EmployeeFields>;

/** One row of the file, matched with the company. */
export interface Entry {
  row: number;
  id: string;
  /** The stored employee, when the row is one. */
  before: EmployeeRow | undefined;
  /** Whether an earlier row stands for this person. */
  repeated: boolean;
  /** What differs from the stored employee: for someone new, everything. */
  changes: Fields;
  manager: string | undefined;
  leaveLeft: number | undefined;
}

/** A person as they will stand once the file is saved. */
export type Member = Pick<EmployeeRow, 'id' | 'role' | 'status'> &
  Pick<
    Fields,
    | 'email'
    | 'fullName'
    | 'employeeNumber'
    | 'managerId'
    | 'joinDate'
    | 'leaveDate'
    | 'birthDate'
  > & { branchId?: string | null };

export interface Plan {
  company: Company;
  /** Everyone who is stored, as they were read. */
  staff: EmployeeRow[];
  entries: Entry[];
  members: Map<string, Member>;
}

export function touchesDays({
  joinDate,
  leaveDate,
  branchId,
  defaultShiftId,
}: Fields): boolean {
  return Boolean(joinDate ?? leaveDate ?? branchId ?? defaultShiftId);
}

function differences(
  company: Company,
  fields: Fields,
  before: EmployeeRow,
  now: Instant,
): Fields {
  const person = toPerson(before);
  const { defaultShiftId } = presentTerms(company, person, now).terms;
  // A list may still have the dates from before a rehire.
  const earlier = person.earlierPeriods.find(
    ({ from }) => from === fields.joinDate,
  );
  const stored: Record<string, unknown> = {
    ...before,
    defaultShiftId,
    ...(earlier && { joinDate: earlier.from, leaveDate: earlier.to }),
  };
  const differs = ([name, value]: [string, unknown]): boolean =>
    // A round trip through Excel drops leading zeros, which makes no new number.
    name === 'employeeNumber'
      ? pinKey(String(value)) !== before.numberKey
      : value !== stored[name];
  return Object.fromEntries(Object.entries(fields).filter(differs));
}

/** Gives a new person the branch and join date that HR gave for all, and notes where one is still lacking. */
function completer(
  table: EmployeeTable,
  options: ImportOptions,
  remarks: Remarks,
): (row: FileRow) => Fields {
  const noted = new Set<unknown>();
  const isNews = (cause: unknown): boolean =>
    !noted.has(cause) && Boolean(noted.add(cause));
  return ({ number, fields, faulty, section }) => {
    const whole = { ...fields };
    for (const field of ['branchId', 'joinDate'] as const) {
      if (fields[field] || faulty.includes(field)) continue;
      const given = (whole[field] = options[field]);
      if (!given) remarks.needs.add(field);
      if (field === 'branchId' && section) {
        if (!isNews(section)) continue;
        const { row, heading: value } = section;
        remarks.lacksBranch(value);
        if (given) remarks.warn(row, field, faults.branch_stands_in, { value });
        else remarks.error(row, field, faults.unknown_branch, { value });
      } else if (!given) {
        const row = field in table.columns ? number : table.header.number;
        if (isNews(field + row)) remarks.error(row, field, faults.not_given);
      }
    }
    return whole;
  };
}

/** Matches rows with the staff, and works out what each would add or change. */
export async function planImport(
  db: Db,
  company: Company,
  { table, rows }: { table: EmployeeTable; rows: FileRow[] },
  options: ImportOptions & { now: Instant },
  remarks: Remarks,
): Promise<Plan> {
  const staff = await allEmployees(db, company.id);
  const repeated = await repeatedRows(rows, remarks);
  const matches = await matchRows(
    rows.filter(row => !repeated.has(row)),
    staff,
    remarks,
  );
  const loginFor = await loginNamer(
    db,
    company,
    rows.flatMap(row => row.fields.email ?? []),
  );
  const complete = completer(table, options, remarks);
  const members = new Map<string, Member>(
    staff.map(person => [person.id, person]),
  );
  const givenBefore = (row: FileRow): boolean =>
    row.leaveLeft === (matches.get(row)?.importedLeaveLeft ?? NaN);

  const entries = await inTurns(rows, (row): Entry => {
    const { number, fields, manager } = row;
    const before = matches.get(row);
    const id = before?.id ?? randomUUID();
    const changes = before
      ? differences(company, fields, before, options.now)
      : {
          ...complete(row),
          email: fields.email ?? loginFor(fields.fullName ?? ''),
        };
    members.set(id, {
      id,
      role: 'employee',
      status: 'active',
      ...before,
      ...changes,
    });
    const leaveLeft = givenBefore(row) ? undefined : row.leaveLeft;
    return {
      row: number,
      id,
      before,
      repeated: repeated.has(row),
      changes,
      manager,
      leaveLeft,
    };
  });
  const stale = rows.find(givenBefore);
  if (stale) remarks.warn(stale.number, 'leaveLeft', faults.leave_left_kept);
  return { company, staff, entries, members };
}
