import { call, recountText } from '@attendance/client';
import { dayCalls } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';

interface Placed {
  date: LocalDate;
  branchId?: string | null;
}

/** What to ask before a holiday is added, removed, or moved from where it `was`. */
export async function holidayQuestion(
  holiday: Placed,
  was?: Placed,
): Promise<string | undefined> {
  if (was?.date === holiday.date && was.branchId === holiday.branchId)
    return undefined;
  const worked = ({ date, branchId }: Placed) =>
    call(dayCalls.worked, {
      query: { from: date, to: date, branchId: branchId ?? undefined },
    });
  const [here, there] = await Promise.all([
    worked(holiday),
    was ? worked(was) : { people: 0, days: 0 },
  ]);
  // The whole company's date holds each branch's.
  const nested =
    was?.date === holiday.date && !(was.branchId && holiday.branchId);
  return recountText({
    people: Math.max(here.people, there.people),
    days: nested ? Math.max(here.days, there.days) : here.days + there.days,
  });
}
