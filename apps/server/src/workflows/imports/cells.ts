import type { Role, Wording, WordingValues } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import { groupBy } from '../../platform/database/prepared';
import { normalisePhone } from '../../organisation/people/phone-numbers';
import { headerKey } from '../../platform/spreadsheets/header';
import {
  dayZeroOf,
  lostDigits,
  lostLetters,
  type UploadedCell,
} from '../../platform/spreadsheets/sheet';
import { DATE_FIELDS, type Field } from './columns';
import { faults } from './faults';
import {
  readWrittenDate,
  type WrittenDate,
} from '../../platform/spreadsheets/written-date';

interface Named {
  id: string;
  name: string;
}

/** What a file's names are looked up in. */
export interface Lookups {
  branches: readonly Named[];
  shifts: readonly Named[];
  thisYear: number;
}

export function lookupsOf(company: Company, now: Instant): Lookups {
  return {
    branches: [...company.branches.values()],
    shifts: [...company.shifts].map(([id, { name }]) => ({ id, name })),
    thisYear: Number(company.today(now).slice(0, 4)),
  };
}

export type Reading =
  | { value: string | number; written?: WrittenDate }
  | { fault: Wording; values?: WordingValues };

const ROLE_WORDS: Record<Role, string> = {
  employee: 'employee karyawan pegawai staf staff',
  approver: 'approver penyetuju atasan manager manajer supervisor',
  hr: 'hr hrd hradmin adminhr adminhrd',
};
const ROLES = new Map(
  Object.entries(ROLE_WORDS).flatMap(([role, words]) =>
    words.split(' ').map(word => [word, role]),
  ),
);
const IDENTIFIERS: Partial<Record<Field, Wording>> = {
  nationalId: ['this NIK', 'NIK ini'],
  employeeNumber: ['this employee number', 'no. karyawan ini'],
  managerId: ['this employee number', 'no. karyawan ini'],
  phoneNumber: ['this phone number', 'nomor telepon ini'],
};
const NOTHING = /^([-–—]*|n\/a|null)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const YEARS_AHEAD = 10;

/** A cell's text on one line, without the invisible marks that copying brings. A dash is no value. */
export function tidy({ text }: UploadedCell): string {
  const plain = text
    .normalize('NFC')
    .replace(/(?!\u200D)\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return NOTHING.test(plain) ? '' : plain;
}

export const BRANCH_WORD =
  /^(kantor cabang|cabang|cab|outlet|gerai|toko|kantor|pabrik|lokasi|branch|store)\b/i;

/** The exact name wins; otherwise letter case, spaces and punctuation do not count, and then nor does a leading "Outlet". */
function byName(
  all: readonly Named[],
  unknown: Wording,
): (name: string) => Reading {
  const bare = (name: string): string =>
    headerKey(name.replace(BRANCH_WORD, '') || name);
  const alike = groupBy(all, ({ name }) => headerKey(name));
  const akin = groupBy(all, ({ name }) => bare(name));
  return name => {
    const close = alike.get(headerKey(name)) ?? akin.get(bare(name)) ?? [];
    const exact = close.filter(item => item.name === name);
    const [match, other] = exact.length > 0 ? exact : close;
    if (!match) return { fault: unknown };
    return other ? { fault: faults.shared_name } : { value: match.id };
  };
}

/** Turns a filled cell into its field's value. The employee schema checks that value afterwards. */
export function cellReader({
  branches,
  shifts,
  thisYear,
}: Lookups): (field: Field, cell: UploadedCell, text: string) => Reading {
  const branchNamed = byName(branches, faults.unknown_branch);
  const shiftNamed = byName(shifts, faults.unknown_shift);
  return (field, cell, text) => {
    if (lostLetters(cell)) return { fault: faults.lost_letters };
    if (FORMULA_ERROR.test(text)) return { fault: faults.formula_error };
    if (DATE_FIELDS.includes(field)) {
      const read = readWrittenDate(
        text,
        thisYear + (field === 'birthDate' ? 0 : YEARS_AHEAD),
        dayZeroOf(cell),
      );
      return read
        ? { value: read.date, written: read }
        : { fault: faults.bad_date };
    }
    if (cell.kind === 'date') return { fault: faults.made_a_date };
    const what = IDENTIFIERS[field];
    if (what && lostDigits(cell))
      return { fault: faults.lost_digits, values: { what } };
    switch (field) {
      case 'branchId':
        return branchNamed(text);
      case 'defaultShiftId':
        return shiftNamed(text);
      case 'role': {
        const role = ROLES.get(headerKey(text));
        return role ? { value: role } : { fault: faults.bad_role };
      }
      case 'annualLeaveDays': {
        const days = /^(\d+)([.,]00?)?( ?(hari|days?))?$/i.exec(text)?.[1];
        return days ? { value: Number(days) } : { fault: faults.bad_days };
      }
      case 'leaveLeft': {
        const days = /^(\d{1,3}([.,][05]0?)?)( ?(hari|hr|days?))?$/i.exec(
          text,
        )?.[1];
        return days
          ? { value: Number(days.replace(',', '.')) }
          : { fault: faults.bad_leave_left };
      }
      case 'phoneNumber': {
        const number = normalisePhone(text);
        return number ? { value: number } : { fault: faults.bad_phone };
      }
      case 'employeeNumber':
      case 'managerId':
        // An apostrophe tells Excel that digits are text, and some exports write 7 as 7.0.
        return { value: text.replace(/^['’]/, '').replace(/^(\d+)\.0$/, '$1') };
      default:
        return { value: text };
    }
  };
}
