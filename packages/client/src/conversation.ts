import { supportCalls, type SupportMessage } from '@attendance/contract';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePages, type PagesResult } from './hooks';
import { call, type CallError } from './http';

/** A message that the thread does not hold yet. With an error, it waits for a retry. */
export interface UnsentMessage {
  id: string;
  text: string;
  error?: string;
}

export interface Conversation {
  /** Newest first. */
  thread: PagesResult<typeof supportCalls.messages>;
  /** Newest first. */
  unsent: UnsentMessage[];
  /** Which `from` is the viewer's own. */
  side: SupportMessage['from'];
  send(text: string): void;
  retry(message: UnsentMessage): void;
  discard(message: UnsentMessage): void;
}

const newMessageId = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/** The caller's own help chat or, for HR, an employee's. What it shows is marked as read. */
export function useConversation(employeeId?: string): Conversation {
  const queries = useQueryClient();
  const side = employeeId ? 'agent' : 'user';
  const input = { params: { id: employeeId ?? '' }, query: { limit: 50 } };
  const thread = usePages(
    employeeId ? supportCalls.thread : supportCalls.messages,
    input,
  ) as Conversation['thread'];

  // In the cache, unsent text outlives the screen, but not the session.
  const queryKey = ['unsent-messages', employeeId];
  const { data: kept = [] } = useQuery<UnsentMessage[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const change = (edit: (all: UnsentMessage[]) => UnsentMessage[]): void =>
    void queries.setQueryData<UnsentMessage[]>(queryKey, (all = []) =>
      edit(all),
    );
  const discard = ({ id }: UnsentMessage): void =>
    change(all => all.filter(message => message.id !== id));

  async function deliver({ id, text }: UnsentMessage): Promise<void> {
    const body = { id, text };
    change(all => [body, ...all.filter(message => message.id !== id)]);
    try {
      await (employeeId
        ? call(supportCalls.reply, { params: { id: employeeId }, body })
        : call(supportCalls.send, { body }));
      await thread.refetch();
      discard(body);
    } catch (cause) {
      const error = (cause as CallError).message;
      change(all =>
        all.map(message => (message.id === id ? { ...body, error } : message)),
      );
    }
  }

  const upTo = thread.items.find(
    ({ from, read }) => from !== side && !read,
  )?.id;
  useEffect(() => {
    if (!upTo) return;
    const body = { upTo };
    const marking = employeeId
      ? call(supportCalls.markThreadRead, { params: { id: employeeId }, body })
      : call(supportCalls.markRead, { body });
    // If this fails the unread mark stays, and the next visit clears it.
    marking.catch(() => undefined);
  }, [upTo, employeeId]);

  return {
    thread,
    // A send that timed out may have arrived all the same.
    unsent: kept.filter(
      ({ id }) => !thread.items.some(stored => stored.id === id),
    ),
    side,
    send: text => void deliver({ id: newMessageId(), text }),
    retry: message => void deliver(message),
    discard,
  };
}
