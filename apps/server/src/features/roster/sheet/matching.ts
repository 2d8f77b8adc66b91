import {
  DAY_OFF,
  KEEP_AS_IS,
  MAX_PAGE,
  type SheetReading,
  type Wording,
} from '@attendance/contract';
import { employedIn, pinKey, type DateRange } from '@attendance/rules';
import type { Company } from '../../../organisation/company/company';
import type { Person } from '../../../organisation/people/person';
import { staffPage } from '../../../organisation/people/staff-queries';
import { limitedTo } from '../../../organisation/permissions/permissions';
import { groupBy } from '../../../platform/database/prepared';
import { orNotFound } from '../../../platform/refusal';
import { lostDigits } from '../../../platform/spreadsheets/sheet';
import { giveWay } from '../../../platform/tasks/give-way';
import type { Rostering } from '../fill';
import { keysOf, labelKey } from '../shifts';
import type { SheetRow } from './rows';

const OFF_WORDS = ['off', 'libur', 'l', 'day off'];

/** What each code means, by its key: a shift's id, `off` or `keep`. */
export function codeMeanings(
  { shifts }: Company,
  { codes = [] }: SheetReading,
): Map<string, string> {
  const meanings = new Map(OFF_WORDS.map(word => [word, DAY_OFF]));
  const labels = [...shifts.values()].flatMap(shift =>
    keysOf(shift).map(key => ({ key, id: shift.id })),
  );
  for (const [key, [only, twin]] of groupBy(labels, label => label.key)) {
    if (only && !twin) meanings.set(key, only.id);
    else meanings.delete(key);
  }
  for (const { code, means } of codes) {
    if (means !== DAY_OFF && means !== KEEP_AS_IS)
      orNotFound(shifts.get(means));
    meanings.set(labelKey(code), means);
  }
  return meanings;
}

/** Finds a row's person among those whom the user may roster, or says why it cannot. It never guesses. */
export async function personFinder(
  { db, user }: Rostering,
  range: DateRange,
): Promise<(row: SheetRow) => Person | Wording> {
  const managerId = limitedTo(user, 'roster.plan');
  const byNumber = new Map<string, Person[]>();
  const byName = new Map<string, Person[]>();
  const add = (index: Map<string, Person[]>, key: string, person: Person) =>
    index.get(key)?.push(person) ?? index.set(key, [person]);
  for (let cursor: string | undefined; ; await giveWay()) {
    const { items, next } = await staffPage(db.read, user.companyId, {
      managerId,
      cursor,
      limit: MAX_PAGE,
    });
    for (const person of items) {
      if (person.employeeNumber)
        add(byNumber, pinKey(person.employeeNumber), person);
      add(byName, labelKey(person.fullName), person);
    }
    if (!next) break;
    cursor = next;
  }

  return ({ name, number }) => {
    // A column headed NIK may hold national ids.
    const given =
      /^\d{15,}$/.test(number.text) || lostDigits(number) ? '' : number.text;
    const numbered = byNumber.get(pinKey(number.text));
    const namesakes = byName.get(labelKey(name)) ?? [];
    const all =
      numbered ?? namesakes.filter(person => !given || !person.employeeNumber);
    const [person, twin] =
      all.length > 1
        ? all.filter(
            each =>
              employedIn(each, range) &&
              (!numbered || each.employeeNumber === given),
          )
        : all;
    const who = [number.text, name].filter(Boolean).join(' ').slice(0, 100);
    if (!who)
      return ['It has shifts, but no name', 'Ada shift, tetapi tidak ada nama'];
    if (twin)
      return [
        `More than one person fits "${who}". Add a column with employee numbers.`,
        `Lebih dari satu karyawan cocok dengan "${who}". Tambahkan kolom Nomor Karyawan.`,
      ];
    if (!person)
      return [
        `"${who}" is not among your people. Check the full name and the number.`,
        `"${who}" tidak termasuk karyawan Anda. Periksa nama lengkap dan nomornya.`,
      ];
    if (namesakes.length > 0 && labelKey(person.fullName) !== labelKey(name))
      return [
        `That number is ${person.fullName}'s, and the name is someone else's`,
        `Nomor itu milik ${person.fullName}, sedangkan namanya milik orang lain`,
      ];
    return person;
  };
}
