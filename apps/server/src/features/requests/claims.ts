import type { RequestPeriod } from '@attendance/contract';
import { isLeave, toIso, valueOn, type Zone } from '@attendance/rules';
import { orNotFound } from '../../platform/refusal';
import type { PersonInCompany } from '../../organisation/people/person';
import type { PeriodColumns } from '../../days/leave/claims';

/** The period as the contract writes it. */
export function periodOfRow(row: PeriodColumns): RequestPeriod {
  const { type, fromDate, halfDay, kindId } = row;
  if (isLeave(type))
    return { type, start: fromDate, end: row.toDate, halfDay, kindId };
  const [inAt, outAt] = [row.startAt, row.endAt].map(at =>
    at === null ? null : toIso(at),
  );
  return type === 'overtime'
    ? { type, start: orNotFound(inAt), end: orNotFound(outAt) }
    : { type, workDate: fromDate, inAt, outAt };
}

/** The zone of the branch where the person works on a date. */
export function zoneOn(
  { company, person }: PersonInCompany,
  date: string,
): Zone {
  return company.zoneOf(valueOn(person.terms, date).branchId);
}
