import type { Outbox, UnsentMessage } from '@attendance/client';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** Keeps unsent replies in the query cache, which signing out clears. */
export function useOutbox(employeeId: string): Outbox {
  const queries = useQueryClient();
  const queryKey = ['unsent-messages', employeeId];
  const { data: messages = [] } = useQuery<UnsentMessage[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return {
    messages,
    change: edit =>
      void queries.setQueryData<UnsentMessage[]>(queryKey, (all = []) =>
        edit(all),
      ),
  };
}
