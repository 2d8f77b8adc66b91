import {
  rosterCalls,
  type Page,
  type ScheduledDay,
} from '@attendance/contract';
import { addDays, addMonths, monthRange, type Month } from '@attendance/rules';
import { useMemo } from 'react';
import type { Query } from '../components/states/QueryState';
import { useCalendar } from '../hooks/useCalendar';
import { useKeptRead } from '../hooks/useKeptRead';

/** A calendar month, and the day before it, whose night shift ends within it. It can be read offline. */
export function useMonthSchedule(month: Month): Query<Page<ScheduledDay>> {
  const { from, to } = monthRange(month, null);
  return useKeptRead(rosterCalls.schedule, {
    query: { from: addDays(from, -1), to },
  });
}

/** From yesterday to the end of next month, as far as it is known. */
export function useComingDays(): ScheduledDay[] | undefined {
  const { today } = useCalendar();
  const month = today.slice(0, 7);
  const current = useMonthSchedule(month).data?.items;
  const next = useMonthSchedule(addMonths(month, 1)).data?.items;
  return useMemo(
    () =>
      current &&
      [...current, ...(next?.slice(1) ?? [])].filter(
        day => day.date >= addDays(today, -1),
      ),
    [current, next, today],
  );
}
