import {
  PING_EVERY_MS,
  TOPICS,
  noticeCalls,
  peopleCalls,
  type Topic,
} from '@attendance/contract';
import type { QueryClient } from '@tanstack/react-query';
import { addressOf, call } from './http';

export const STREAM_EVENTS = ['hello', 'ping', ...TOPICS] as const;
export type StreamEvent = (typeof STREAM_EVENTS)[number];

/** Opens one connection, with no reconnecting of its own, and returns how to close it. */
export type OpenStream = (
  target: { url: string; headers: Record<string, string> },
  handlers: {
    onEvent(name: StreamEvent, data: string, id: string | null): void;
    onError(): void;
  },
) => () => void;

export interface LiveUpdates {
  /** Connects again now, as when the app or the network comes back. */
  wake(): void;
  stop(): void;
}

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;
const SILENCE_MS = PING_EVERY_MS * 2.5;
/** A phone's XMLHttpRequest keeps the whole response, so a connection must not live for ever. */
const EVENTS_PER_CONNECTION = 2000;
/** The morning rush must not turn into one refetch per punch. */
const REFRESH_EVERY_MS = 400;

/** Keeps the event stream open, and reads again whatever its events outdate. */
export function startLiveUpdates(
  open: OpenStream,
  queries: QueryClient,
  onEvent: (topic: Topic, data: unknown) => void = () => undefined,
): LiveUpdates {
  const outdated = new Set<Topic>();
  let close: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let refreshing = false;
  let stopped = false;
  let lastId: string | null = null;
  let failures = 0;

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  async function refresh(): Promise<void> {
    if (refreshing) return;
    refreshing = true;
    while (outdated.size > 0 && !stopped) {
      const topics = [...outdated];
      outdated.clear();
      await Promise.all([
        queries.invalidateQueries({
          predicate: ({ meta }) =>
            topics.some(topic => (meta?.topics as Topic[])?.includes(topic)),
        }),
        new Promise(resolve => setTimeout(resolve, REFRESH_EVERY_MS)),
      ]);
    }
    refreshing = false;
  }

  /** An ordinary call brings the refusal that ends the session, if it has ended. */
  function checkSession(): void {
    call(peopleCalls.profile).catch(() => undefined);
  }

  function retry(): void {
    close?.();
    close = undefined;
    if (stopped) return;
    checkSession();
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS);
    after(delay * (0.5 + Math.random() / 2), connect);
  }

  function connect(): void {
    close?.();
    if (stopped) return;
    let received = 0;
    const target = addressOf(noticeCalls.events);
    if (lastId) target.headers['Last-Event-ID'] = lastId;
    after(SILENCE_MS, retry);
    close = open(target, {
      onError: retry,
      onEvent(name, data, id) {
        after(SILENCE_MS, retry);
        if (id) lastId = id;
        if (name === 'hello') {
          failures = 0;
          void queries.invalidateQueries();
        } else if (name === 'session') {
          retry();
        } else if (name !== 'ping') {
          onEvent(name, JSON.parse(data));
          outdated.add(name);
          void refresh();
        }
        if (++received > EVENTS_PER_CONNECTION) connect();
      },
    });
  }

  connect();
  return {
    wake: connect,
    stop() {
      stopped = true;
      clearTimeout(timer);
      close?.();
    },
  };
}
