import { keyOf, useRead, type CallError } from '@attendance/client';
import { punchCalls, type Punch, type Today } from '@attendance/contract';
import { MINUTE } from '@attendance/rules';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

/** A shift's window closes with no event, and a challenge lasts five minutes. */
const READ_EVERY = 2 * MINUTE;

export function useToday({ fresh = false } = {}): UseQueryResult<
  Today,
  CallError
> {
  return useRead(
    punchCalls.today,
    {},
    { refetchInterval: READ_EVERY, ...(fresh && { staleTime: 0 }) },
  );
}

/** Shows a saved punch at once. A read that began before it is dropped, or the button would flip back. */
export async function showPunch(
  queries: QueryClient,
  punch: Punch,
): Promise<void> {
  const queryKey = keyOf(punchCalls.today);
  const next = punch.type === 'in' ? 'out' : 'in';
  await queries.cancelQueries({ queryKey });
  queries.setQueryData<Today>(
    queryKey,
    today =>
      today && {
        ...today,
        next,
        allowed: [next],
        missedIn: false,
        lastPunch: punch,
      },
  );
  void queries.invalidateQueries();
}
