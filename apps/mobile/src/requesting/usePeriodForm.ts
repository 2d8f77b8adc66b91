import {
  periodFrom,
  requestSchema,
  useRead,
  useSchemaForm,
  type RequestValues,
  type WallClock,
} from '@attendance/client';
import {
  leaveKindCalls,
  requestCalls,
  type LeaveKind,
  type RequestFields,
  type RequestPeriod,
} from '@attendance/contract';
import { REQUEST_RULES, type LocalDate } from '@attendance/rules';
import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useKeptRead } from '../hooks/useKeptRead';
import { useMe } from '../hooks/useMe';
import { useMonthSchedule } from '../scheduling/useSchedule';

export interface PeriodForm {
  form: UseFormReturn<RequestValues, unknown, RequestFields>;
  values: RequestValues;
  /** Whose shift the times follow, where that is not the signed-in person. */
  employeeId: string | undefined;
  clock: WallClock;
  /** It holds times, and the server has not yet told the day that they fall in. */
  undated: boolean;
  /** Set once the form says enough for a preview. */
  period: RequestPeriod | undefined;
}

export function useLeaveKinds(): LeaveKind[] {
  const { data } = useKeptRead(leaveKindCalls.list, {});
  return data?.items.filter(kind => kind.active) ?? [];
}

/** What the saved schedule knows of a date. */
function useScheduledClock(date: LocalDate): WallClock {
  const { timeZone } = useMe();
  const { shift, branch } =
    useMonthSchedule(date.slice(0, 7)).data?.items.find(
      day => day.date === date,
    ) ?? {};
  return {
    zone: branch?.timeZone ?? timeZone,
    workDay: shift
      ? { shift: { start: shift.startsAt, end: shift.endsAt } }
      : undefined,
  };
}

/** The type, dates, times and reason of a request, for oneself or for someone else. */
export function usePeriodForm(
  start: RequestValues,
  employeeId?: string,
): PeriodForm {
  const clock = useRef<WallClock>({
    zone: useMe().timeZone,
    workDay: undefined,
  });
  const form = useSchemaForm(
    requestSchema(() => clock.current),
    start,
  );
  const values = form.watch();
  const { type, date } = values;
  const timed = ['hours', 'punch times'].includes(REQUEST_RULES[type].sends);
  const scheduled = useScheduledClock(date);
  const { data: workDay, isLoading } = useRead(
    requestCalls.workDay,
    { params: { date }, query: { employeeId } },
    { enabled: timed },
  );
  clock.current = workDay
    ? { zone: workDay.day.timeZone, workDay }
    : { ...scheduled, ...(employeeId && { workDay }) };
  return {
    form,
    values,
    employeeId,
    clock: clock.current,
    undated: timed && !workDay,
    period: isLoading ? undefined : periodFrom(values, clock.current),
  };
}
