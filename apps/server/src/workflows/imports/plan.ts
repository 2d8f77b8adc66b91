import { peopleRefusals, type EmployeeFields } from '@attendance/contract';
import { latestValue, pinKey } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { groupBy } from '../../platform/database/prepared';
import { toPerson } from '../../organisation/people/person';
import type { EmployeeRow } from '../../organisation/people/queries';
import { faults } from './faults';
import type { Remarks } from './remarks';
import type { FileRow } from './rows';

type Fields = Partial<EmployeeFields>;

/** One row of the file, matched with the company. */
export interface Entry {
  row: number;
  id: string;
  /** The stored employee, when the email is known. */
  before: EmployeeRow | undefined;
  /** Whether an earlier row has this email. */
  repeated: boolean;
  /** What differs from the stored employee: for someone new, everything. */
  changes: Fields;
  manager: string | undefined;
}

/** A person as they will stand once the file is saved. */
export type Member = Pick<EmployeeRow, 'id' | 'role' | 'status'> &
  Partial<
    Pick<
      EmployeeRow,
      | 'email'
      | 'fullName'
      | 'employeeNumber'
      | 'managerId'
      | 'branchId'
      | 'joinDate'
      | 'leaveDate'
      | 'birthDate'
    >
  >;

export interface Plan {
  entries: Entry[];
  members: Map<string, Member>;
}

function differences(fields: Fields, before: EmployeeRow): Fields {
  const { defaultShiftId } = latestValue(toPerson(before).terms);
  const stored: Record<string, unknown> = { ...before, defaultShiftId };
  const differs = ([name, value]: [string, unknown]): boolean =>
    // A round trip through Excel drops leading zeros, which makes no new number.
    name === 'employeeNumber'
      ? pinKey(String(value)) !== before.numberKey
      : value !== stored[name];
  return Object.fromEntries(Object.entries(fields).filter(differs));
}

function toEntries(
  rows: FileRow[],
  stored: EmployeeRow[],
  remarks: Remarks,
): Entry[] {
  const byEmail = new Map(stored.map(person => [person.email, person]));
  const firstRows = new Map<string, number>();
  return rows.map(({ number: row, fields, manager }) => {
    const email = fields.email ?? '';
    const earlier = firstRows.get(email);
    if (earlier)
      remarks.error(row, 'email', faults.repeated_email, { row: earlier });
    else if (email) firstRows.set(email, row);
    const before = earlier ? undefined : byEmail.get(email);
    const changes = before ? differences(fields, before) : { ...fields };
    return {
      row,
      id: before?.id ?? randomUUID(),
      before,
      repeated: Boolean(earlier),
      changes,
      manager,
    };
  });
}

function checkNumbers(
  entries: Entry[],
  stored: EmployeeRow[],
  remarks: Remarks,
): void {
  const taken = new Set(stored.map(person => person.numberKey));
  const firstRows = new Map<string, number>();
  for (const { row, changes, repeated } of entries) {
    if (!changes.employeeNumber || repeated) continue;
    const key = pinKey(changes.employeeNumber);
    const earlier = firstRows.get(key);
    if (taken.has(key))
      remarks.error(row, 'employeeNumber', peopleRefusals.number_taken.wording);
    else if (earlier)
      remarks.error(row, 'employeeNumber', faults.repeated_number, {
        row: earlier,
      });
    else firstRows.set(key, row);
  }
}

/** A manager may stand anywhere in the file, or only in the company. */
function linkManagers({ entries, members }: Plan, remarks: Remarks): void {
  const byEmail = groupBy(members.values(), member => member.email);
  const byNumber = groupBy(
    members.values(),
    ({ employeeNumber }) => employeeNumber && pinKey(employeeNumber),
  );
  for (const { id, row, changes, manager: named } of entries) {
    const member = members.get(id);
    if (!named || !member) continue;
    const [manager] =
      byEmail.get(named.toLowerCase()) ?? byNumber.get(pinKey(named)) ?? [];
    if (!manager)
      remarks.error(row, 'managerId', faults.unknown_manager, {
        value: named.slice(0, 60),
      });
    else if (manager.id !== member.managerId)
      member.managerId = changes.managerId = manager.id;
  }
}

/** Matches rows with stored employees by email, and notes the clashes between them. */
export function planImport(
  rows: FileRow[],
  stored: EmployeeRow[],
  remarks: Remarks,
): Plan {
  const entries = toEntries(rows, stored, remarks);
  const members = new Map<string, Member>(
    stored.map(person => [person.id, person]),
  );
  for (const { id, before, changes } of entries) {
    members.set(id, {
      id,
      role: 'employee',
      status: 'active',
      ...before,
      ...changes,
      email: changes.email ?? before?.email,
    });
  }
  checkNumbers(entries, stored, remarks);
  linkManagers({ entries, members }, remarks);
  return { entries, members };
}
