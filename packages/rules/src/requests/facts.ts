import type { LeaveFact, RequestFacts } from '../days/facts';
import { addDays, type DateRange } from '../time/calendar';
import { sharedDates } from './claim';
import { REQUEST_RULES, type FactLists, type RequestRecord } from './types';

/** What one person's pending and approved requests add to their facts. */
export function factsOfRequests(
  requests: readonly RequestRecord[],
): RequestFacts {
  const facts: FactLists = {
    leave: [],
    overtime: [],
    pendingOvertime: [],
    corrections: [],
    permits: [],
    trips: [],
  };
  for (const request of requests) {
    const { changes, whilePending } = REQUEST_RULES[request.type];
    if (request.status === 'approved') changes?.(facts, request);
    if (request.status === 'pending') whilePending?.(facts, request);
  }
  // The leave that gives way stays as it was asked for, so it counts again if the other is revoked.
  for (const taker of requests) {
    const { takesOver } = REQUEST_RULES[taker.type];
    if (!takesOver || taker.status !== 'approved') continue;
    facts.leave = facts.leave.flatMap(leave =>
      takesOver.some(type => type === leave.kind)
        ? leftBeside(leave, taker)
        : leave,
    );
  }
  return facts;
}

function leftBeside(
  leave: LeaveFact,
  { fromDate: from, toDate: to, halfDay }: RequestRecord,
): LeaveFact[] {
  const taken = sharedDates(leave, { from, to });
  if (!taken || (halfDay && leave.half && halfDay !== leave.half))
    return [leave];
  const left = datesBeside(leave, taken).map(dates => ({ ...leave, ...dates }));
  if (halfDay && !leave.half) {
    const half = halfDay === 'first' ? 'second' : 'first';
    left.push({ ...leave, ...taken, half });
  }
  return left;
}

/** What is left of a range before and after a part of it. */
export function datesBeside(whole: DateRange, part: DateRange): DateRange[] {
  return [
    { from: whole.from, to: addDays(part.from, -1) },
    { from: addDays(part.to, 1), to: whole.to },
  ].filter(({ from, to }) => from <= to);
}
