import { supportCalls, type SupportMessage } from '@attendance/contract';
import { useEffect } from 'react';
import { usePages, type PagesResult } from './hooks';
import { call, type CallError } from './http';
import { i18n } from './i18n';

/** A message that the thread does not hold yet. With an error, it waits for a retry. */
export interface UnsentMessage {
  id: string;
  text: string;
  error?: string;
}

/** Where one thread's unsent messages are kept. They outlive the screen, but not the session. */
export interface Outbox {
  messages: UnsentMessage[];
  change(edit: (all: UnsentMessage[]) => UnsentMessage[]): void;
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

const beingSent = new Set<string>();

const newMessageId = (): string =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

/** The caller's own help chat or, for HR, an employee's. What it shows is marked as read. */
export function useConversation(
  employeeId: string | undefined,
  { messages, change }: Outbox,
): Conversation {
  const side = employeeId ? 'agent' : 'user';
  const input = { params: { id: employeeId ?? '' }, query: { limit: 50 } };
  const thread = usePages(
    employeeId ? supportCalls.thread : supportCalls.messages,
    input,
  ) as Conversation['thread'];

  const discard = ({ id }: UnsentMessage): void =>
    change(all => all.filter(message => message.id !== id));

  async function deliver({ id, text }: UnsentMessage): Promise<void> {
    const body = { id, text };
    beingSent.add(id);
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
    } finally {
      beingSent.delete(id);
    }
  }

  // A send that timed out may have arrived all the same.
  const isStored = ({ id }: UnsentMessage): boolean =>
    thread.items.some(stored => stored.id === id);
  useEffect(() => messages.filter(isStored).forEach(discard));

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
    unsent: messages
      .filter(message => !isStored(message))
      .map(message =>
        message.error || beingSent.has(message.id)
          ? message
          : { ...message, error: i18n.t('support.interrupted') },
      ),
    side,
    send: text => void deliver({ id: newMessageId(), text }),
    retry: message => void deliver(message),
    discard,
  };
}
