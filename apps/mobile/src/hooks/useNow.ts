import type { Instant } from '@attendance/rules';
import { useEffect, useReducer } from 'react';
import { deviceNow } from '../services/device';

/** The phone's clock, rendered again at each tick. */
export function useNow(everyMs: number): Instant {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return deviceNow();
}
