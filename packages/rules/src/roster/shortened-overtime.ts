import { Agenda } from '../days/agenda';
import { withoutActivity, type OvertimeFact } from '../days/facts';
import type { Schedule } from '../days/schedule';
import { factsOfRequests } from '../requests/facts';
import type { RequestRecord } from '../requests/types';
import { lengthOf } from '../time/spans';

/** One person's approved overtime of which a changed schedule makes some hours the shift's. */
export function shortenedOvertime(
  requests: readonly RequestRecord[],
  before: Schedule,
  after: Schedule,
): OvertimeFact[] {
  const paid = (schedule: Schedule, overtime: OvertimeFact): number =>
    lengthOf(
      new Agenda(withoutActivity(schedule)).outsideShifts(overtime.date, [
        overtime,
      ]),
    );
  return factsOfRequests(requests).overtime.filter(
    overtime =>
      !after.calendar.lockOn(overtime.date) &&
      paid(after, overtime) < paid(before, overtime),
  );
}
