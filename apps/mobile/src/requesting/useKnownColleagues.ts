import { requestCalls, type Colleague } from '@attendance/contract';
import { useKeptRead } from '../hooks/useKeptRead';
import { useMe } from '../hooks/useMe';

/** Whom a swap can name offline. The date is a fixed one, so only the names hold. */
export function useKnownColleagues(employeeId?: string): Colleague[] {
  const query = { date: useMe().joinDate, employeeId };
  return useKeptRead(requestCalls.colleagues, { query }).data?.items ?? [];
}
