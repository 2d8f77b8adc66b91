import type { Holiday, HolidayAdvice } from '@attendance/contract';
import type { DateRange, Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Company } from '../../organisation/company/company';
import type { Database, Db } from '../../platform/database/database';
import { conflict, orNotFound } from '../../platform/refusal';
import { assertIdFree, changeCalendar, type Created } from './calendar';
import { DECREED_DATES } from './national-holidays';
import { deleteHoliday, insertHolidays } from './queries';

export function holidaysOf(company: Company, year?: number): Holiday[] {
  return company.holidays
    .filter(({ date }) => date.startsWith(String(year ?? '')))
    .map(({ companyId, ...holiday }) => holiday);
}

export function holidayAdvice(company: Company, year: number): HolidayAdvice {
  const holidays = holidaysOf(company, year);
  const taken = new Set(
    holidays
      .filter(({ branchId }) => branchId === null)
      .map(({ date }) => date),
  );
  return {
    year,
    empty: holidays.length === 0,
    offers: DECREED_DATES.filter(
      ({ date }) =>
        date.startsWith(`${year}-`) &&
        !taken.has(date) &&
        !company.lockOn(date),
    ),
  };
}

function checkHoliday(
  company: Company,
  { id, date, name, branchId }: Holiday,
): void {
  if (branchId) orNotFound(company.branches.get(branchId));
  const twin = company.holidays.some(
    other =>
      other.id !== id &&
      other.date === date &&
      other.name === name &&
      other.branchId === branchId,
  );
  if (twin)
    throw conflict(
      ['That holiday is already listed', 'Hari libur itu sudah terdaftar'],
      'date',
    );
}

/** Takes out `old` and puts in `fresh`, and gives the dates of both. */
async function replaceHoliday(
  tx: Db,
  author: Author,
  company: Company,
  { old, fresh }: { old?: Holiday; fresh?: Holiday },
): Promise<DateRange[]> {
  const dates = new Set([old, fresh].flatMap(holiday => holiday?.date ?? []));
  company.assertOpen(...dates);
  if (old) await deleteHoliday(tx, company.id, old.id);
  if (fresh) {
    checkHoliday(company, fresh);
    await assertIdFree(tx, 'holidays', fresh.id);
    await insertHolidays(tx, [{ ...fresh, companyId: company.id }]);
  }
  const { id, date, name, branchId } = orNotFound(fresh ?? old);
  const verb = !old ? 'create' : fresh ? 'change' : 'delete';
  const after = fresh ? { date, name, branchId } : { date: null };
  await audit(
    tx,
    author,
    `holiday.${verb}`,
    id,
    { date, name },
    { before: old, after },
  );
  return [...dates].map(each => ({ from: each, to: each }));
}

const holidayById = (company: Company, id: string): Holiday =>
  orNotFound(holidaysOf(company).find(holiday => holiday.id === id));

export async function addHoliday(
  db: Database,
  author: Author,
  fields: Pick<Holiday, 'date' | 'name'> & Partial<Holiday>,
  now: Instant,
): Promise<Created<Holiday>> {
  const fresh = { id: randomUUID(), branchId: null, ...fields };
  let created = false;
  const company = await changeCalendar(
    db,
    author.companyId,
    now,
    async (tx, before) => {
      created = !before.holidays.some(({ id }) => id === fresh.id);
      return created ? replaceHoliday(tx, author, before, { fresh }) : [];
    },
  );
  return { entity: holidayById(company, fresh.id), created };
}

export async function changeHoliday(
  db: Database,
  author: Author,
  id: string,
  change: Partial<Holiday>,
  now: Instant,
): Promise<Holiday> {
  const company = await changeCalendar(
    db,
    author.companyId,
    now,
    (tx, before) => {
      const old = holidayById(before, id);
      return replaceHoliday(tx, author, before, {
        old,
        fresh: { ...old, ...change },
      });
    },
  );
  return holidayById(company, id);
}

export async function removeHoliday(
  db: Database,
  author: Author,
  id: string,
  now: Instant,
): Promise<void> {
  await changeCalendar(db, author.companyId, now, (tx, before) =>
    replaceHoliday(tx, author, before, { old: holidayById(before, id) }),
  );
}
