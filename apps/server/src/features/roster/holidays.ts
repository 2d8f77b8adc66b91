import type { Holiday, HolidayAdvice } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import {
  loadCompany,
  reviseCompany,
  type Company,
} from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { recountStored } from '../../days/recount';
import { EVERYONE, publish } from '../../organisation/events/publish';
import { conflict, orNotFound } from '../../platform/refusal';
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

/** Takes out `old` and puts in `fresh`, then recounts the dates of both. */
async function replaceHoliday(
  tx: Db,
  before: Company,
  { old, fresh }: { old?: Holiday; fresh?: Holiday },
  now: Instant,
): Promise<void> {
  const dates = new Set([old, fresh].flatMap(holiday => holiday?.date ?? []));
  before.assertOpen(...dates);
  if (old) await deleteHoliday(tx, before.id, old.id);
  if (fresh) {
    checkHoliday(before, fresh);
    await insertHolidays(tx, [{ ...fresh, companyId: before.id }]);
  }
  const company = await reviseCompany(tx, before.id);
  for (const date of dates)
    await recountStored(tx, company, { from: date, to: date }, now);
  await publish(tx, company.id, 'roster', [EVERYONE]);
}

const holidayById = (company: Company, id: string): Holiday =>
  orNotFound(holidaysOf(company).find(holiday => holiday.id === id));

export async function addHoliday(
  tx: Db,
  actor: Author,
  fields: Omit<Holiday, 'id'>,
  now: Instant,
): Promise<Holiday> {
  const fresh = { ...fields, id: randomUUID() };
  await replaceHoliday(
    tx,
    await loadCompany(tx, actor.companyId),
    { fresh },
    now,
  );
  await audit(tx, actor, 'holiday.create', fresh.id, {
    date: fresh.date,
    name: fresh.name,
  });
  return fresh;
}

export async function changeHoliday(
  tx: Db,
  actor: Author,
  id: string,
  change: Partial<Holiday>,
  now: Instant,
): Promise<Holiday> {
  const company = await loadCompany(tx, actor.companyId);
  const old = holidayById(company, id);
  const fresh = { ...old, ...change };
  await replaceHoliday(tx, company, { old, fresh }, now);
  await audit(tx, actor, 'holiday.change', id, {
    date: fresh.date,
    name: fresh.name,
    oldDate: old.date,
  });
  return fresh;
}

export async function removeHoliday(
  tx: Db,
  actor: Author,
  id: string,
  now: Instant,
): Promise<void> {
  const company = await loadCompany(tx, actor.companyId);
  const old = holidayById(company, id);
  await replaceHoliday(tx, company, { old }, now);
  await audit(tx, actor, 'holiday.delete', id, {
    date: old.date,
    name: old.name,
  });
}
