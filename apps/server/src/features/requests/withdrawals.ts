import {
  commonRefusals,
  requestRefusals,
  type RequestPeriod,
} from '@attendance/contract';
import {
  datesIn,
  isWithdrawable,
  sharedDates,
  type DateRange,
} from '@attendance/rules';
import { claimOf, type SentColumns } from '../../days/leave/claims';
import type { Company } from '../../organisation/company/company';
import type { Person } from '../../organisation/people/person';
import { Refusal, forbidden } from '../../platform/refusal';
import type { Dossier } from './dossier';

/** The last stretch of a range that lies in open months. */
export function openDatesOf(
  company: Company,
  { from, to }: DateRange,
): DateRange | undefined {
  let open: DateRange | undefined;
  for (const date of datesIn({ from, to }).reverse()) {
    if (!company.lockOn(date)) open = { from: date, to: open?.to ?? date };
    else if (open) break;
  }
  return open;
}

export function openDatesOrRefuse(
  company: Company,
  range: DateRange,
): DateRange {
  const open = openDatesOf(company, range);
  if (!open) throw new Refusal(commonRefusals.month_locked);
  return open;
}

/** A withdrawal's own dates are the ones that it gives up. */
export function withdrawalColumns(
  dossier: Dossier,
  person: Person,
  { requestId, from }: Extract<RequestPeriod, { type: 'withdrawal' }>,
): SentColumns {
  const request = dossier.namedRequest(requestId);
  if (request.employeeId !== person.id) throw forbidden();
  const open = openDatesOrRefuse(dossier.company, claimOf(request));
  if (request.status !== 'approved' || !isWithdrawable(request.type))
    throw new Refusal(requestRefusals.not_withdrawable);
  const dates = from
    ? sharedDates(claimOf(request), { from, to: request.toDate })
    : open;
  if (!dates)
    throw new Refusal(
      requestRefusals.withdraws_nothing,
      { date: request.toDate },
      { field: 'from' },
    );
  return {
    fromDate: dates.from,
    toDate: dates.to,
    halfDay: request.halfDay,
    kindId: request.kindId,
    withdrawsId: request.id,
    withdrawsType: request.type,
  };
}
