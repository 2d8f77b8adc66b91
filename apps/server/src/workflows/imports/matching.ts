import { pinKey } from '@attendance/rules';
import type { EmployeeRow } from '../../organisation/people/queries';
import { groupBy } from '../../platform/database/prepared';
import { headerKey } from '../../platform/spreadsheets/header';
import { faults } from './faults';
import { inTurns } from './in-turns';
import type { Remarks } from './remarks';
import type { FileRow } from './rows';

type Fields = FileRow['fields'];

/** How much each equal value says that a row is its namesake on the staff. */
const EVIDENCE = {
  phoneNumber: 16,
  birthDate: 16,
  joinDate: 8,
  branchId: 4,
  jobTitle: 1,
  department: 1,
} as const;
const CLUES = Object.keys(EVIDENCE) as (keyof typeof EVIDENCE)[];
/** More namesakes than this cannot be told apart by such clues. */
const MOST_NAMESAKES = 50;

const numberKeyOf = ({ employeeNumber }: Fields): string | undefined =>
  employeeNumber ? pinKey(employeeNumber) : undefined;
const wordsOf = (name = ''): string[] => name.split(' ').map(headerKey);
const differ = (a: unknown, b: unknown): boolean => Boolean(a && b && a !== b);

/** A made login name has no dot after the `@`, and gives way to a real email. */
const hasOtherEmail = ({ email }: Fields, person: EmployeeRow): boolean =>
  Boolean(email) && /@.*\./.test(person.email);

const weigh = (fields: Fields, person: EmployeeRow): number =>
  CLUES.reduce(
    (sum, clue) => sum + (fields[clue] === person[clue] ? EVIDENCE[clue] : 0),
    0,
  );

/** A row at a branch where its namesake has never worked, with nothing else in common. */
const isElsewhere = (fields: Fields, person: EmployeeRow): boolean =>
  !person.terms.includes(fields.branchId ?? '') &&
  weigh(fields, person) < EVIDENCE.joinDate;

function isSomeoneElse(fields: Fields, person: EmployeeRow): boolean {
  return (
    hasOtherEmail(fields, person) ||
    differ(numberKeyOf(fields), person.numberKey) ||
    differ(fields.nationalId, person.nationalId) ||
    (differ(fields.birthDate, person.birthDate) &&
      fields.phoneNumber !== person.phoneNumber) ||
    (isElsewhere(fields, person) &&
      Boolean(
        fields.email ??
        fields.employeeNumber ??
        differ(fields.phoneNumber, person.phoneNumber),
      ))
  );
}

/** Finds who each row is on the staff: by email, else by employee number or NIK, else by name. */
export async function matchRows(
  rows: FileRow[],
  staff: EmployeeRow[],
  remarks: Remarks,
): Promise<Map<FileRow, EmployeeRow>> {
  const matches = new Map<FileRow, EmployeeRow>();
  const claimed = new Set<EmployeeRow>();
  const claim = (row: FileRow, person: EmployeeRow | undefined): void => {
    if (!person || claimed.has(person) || matches.has(row)) return;
    matches.set(row, person);
    claimed.add(person);
  };
  const doubt = (row: FileRow, { fullName: name, email }: EmployeeRow): void =>
    remarks.error(row.number, 'fullName', faults.namesake, { name, email });

  const by = (key: 'email' | 'numberKey' | 'nationalId') =>
    new Map(staff.map(person => [person[key], person]));
  const byEmail = by('email');
  await inTurns(rows, row => claim(row, byEmail.get(row.fields.email ?? '')));
  const [byNumber, byNik] = [by('numberKey'), by('nationalId')];
  await inTurns(rows, row => {
    const { fields } = row;
    const person =
      byNumber.get(numberKeyOf(fields) ?? '') ??
      byNik.get(fields.nationalId ?? '');
    if (!person || matches.has(row) || hasOtherEmail(fields, person)) return;
    // A mistyped number must not give a colleague's record another name.
    if (
      wordsOf(fields.fullName).some(word =>
        wordsOf(person.fullName).includes(word),
      )
    )
      claim(row, person);
  });

  const named = await inTurns(
    staff.filter(person => !claimed.has(person)),
    person => ({ person, name: headerKey(person.fullName) }),
  );
  const namesakes = groupBy(named, ({ name }) => name);
  const pairs = await inTurns(
    rows.filter(row => !matches.has(row)),
    row => {
      const { fields } = row;
      const all = namesakes.get(headerKey(fields.fullName ?? '')) ?? [];
      if (all[0] && all.length > MOST_NAMESAKES) {
        if (!fields.email && !fields.employeeNumber) doubt(row, all[0].person);
        return [];
      }
      const rivals = all
        .map(({ person }) => person)
        .filter(person => !isSomeoneElse(fields, person));
      return rivals.map(person => ({
        row,
        person,
        rivals,
        weight: weigh(fields, person),
      }));
    },
  );
  await inTurns(
    pairs.flat().sort((a, b) => b.weight - a.weight),
    ({ row, person, rivals, weight }) => {
      if (matches.has(row) || claimed.has(person)) return;
      const tied = rivals.some(
        rival =>
          rival !== person &&
          !claimed.has(rival) &&
          weigh(row.fields, rival) === weight,
      );
      if (tied || isElsewhere(row.fields, person)) doubt(row, person);
      claim(row, person);
    },
  );
  return matches;
}

/** Notes and gives the rows that an earlier row already stands for. */
export async function repeatedRows(
  rows: FileRow[],
  remarks: Remarks,
): Promise<Set<FileRow>> {
  const firstRows = new Map<string, number>();
  const repeated = new Set<FileRow>();
  await inTurns(rows, row => {
    const { fields } = row;
    const { email, fullName, nationalId } = fields;
    if (!email && !fullName) return;
    const key =
      email ??
      [
        headerKey(fullName ?? ''),
        numberKeyOf(fields),
        nationalId,
        ...CLUES.map(clue => fields[clue]),
      ].join();
    const earlier = firstRows.get(key);
    if (!earlier) return void firstRows.set(key, row.number);
    repeated.add(row);
    if (email)
      remarks.error(row.number, 'email', faults.repeated_email, {
        row: earlier,
      });
    else
      remarks.error(row.number, 'fullName', faults.repeated_person, {
        row: earlier,
      });
  });
  return repeated;
}
