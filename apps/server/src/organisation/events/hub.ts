import { PING_EVERY_MS } from '@attendance/contract';
import type { Writable } from 'node:stream';
import type { Row } from '../../platform/schema/tables';
import type { Services } from '../../platform/services';
import {
  EVENTS_PER_READ,
  eventsAfter,
  eventsFor,
  eventsWithIds,
  lastEventId,
} from './queries';
import { loggable } from '../../platform/logging';

/** How soon another server's event is noticed. This server's own commits wake the hub at once. */
const POLL_MS = 100;
/** PostgreSQL commits ids out of order, so a skipped one is looked for this long. */
const GAP_MS = 60_000;
const MAX_GAPS = 4096;
const MAX_REPLAY = 50_000;
/** A client that has left this much unread is dropped. It reconnects and refetches. */
const MAX_UNREAD_BYTES = 1024 * 1024;

export interface Listener {
  companyId: string;
  audiences: string[];
  out: Writable;
}

type Event = Row<'events'>;

/** Follows the events table and hands each event to the open streams that it names. */
export class Hub {
  private readonly listeners = new Set<Listener>();
  private readonly byAudience = new Map<string, Set<Listener>>();
  private readonly gaps = new Map<number, number>();
  private readonly timers: NodeJS.Timeout[];
  private cursor: Promise<number> | undefined;
  private position = 0;
  private polling = false;

  /** `catchUp` ends the sessions of those whose last working date is over, and so their streams. */
  constructor(
    private readonly services: Services,
    catchUp: () => Promise<void>,
  ) {
    services.db.onCommit(() => void this.poll());
    this.timers = [
      setInterval(() => void this.poll(catchUp), POLL_MS),
      setInterval(() => this.ping(), PING_EVERY_MS),
    ];
  }

  get size(): number {
    return this.listeners.size;
  }

  count(companyId: string, audience: string): number {
    return this.byAudience.get(`${companyId} ${audience}`)?.size ?? 0;
  }

  /** Starts a stream, with the events that it missed after `lastId`. */
  async add(listener: Listener, lastId: number | undefined): Promise<void> {
    const { companyId, audiences, out } = listener;
    const { read } = this.services.db;
    if (this.size === 0) this.cursor = undefined;
    this.listeners.add(listener);
    for (const audience of audiences) {
      const key = `${companyId} ${audience}`;
      this.byAudience.set(
        key,
        (this.byAudience.get(key) ?? new Set()).add(listener),
      );
    }
    out.once('close', () => this.remove(listener));
    await (this.cursor ??= lastEventId(read).then(id => (this.position = id)));

    const through = this.position;
    if (lastId !== undefined && lastId < through) {
      const after = Math.max(lastId, through - MAX_REPLAY);
      const missed = await eventsFor(read, companyId, audiences, {
        after,
        through,
      });
      this.deliver(
        listener,
        missed.filter(event => event.topic !== 'session'),
      );
    }
    this.send(listener, `id: ${through}\nevent: hello\ndata: {}\n\n`);
  }

  close(): void {
    this.timers.forEach(clearInterval);
    for (const { out } of this.listeners) out.destroy();
  }

  private remove(listener: Listener): void {
    this.listeners.delete(listener);
    for (const audience of listener.audiences) {
      const key = `${listener.companyId} ${audience}`;
      const group = this.byAudience.get(key);
      if (group?.delete(listener) && group.size === 0)
        this.byAudience.delete(key);
    }
  }

  private async poll(first?: () => Promise<void>): Promise<void> {
    if (this.polling || this.size === 0) return;
    this.polling = true;
    try {
      await this.cursor;
      await first?.();
      let events: Event[];
      do {
        events = await this.readNew();
        this.dispatch(events);
      } while (events.length >= EVENTS_PER_READ);
    } catch (error) {
      this.services.log.debug(loggable(error), 'Events could not be read');
    }
    this.polling = false;
  }

  private async readNew(): Promise<Event[]> {
    const { read } = this.services.db;
    const now = performance.now();
    for (const [id, since] of this.gaps) {
      if (now - since > GAP_MS || this.gaps.size > MAX_GAPS)
        this.gaps.delete(id);
    }
    const ids = [...this.gaps.keys()];
    const late = ids.length > 0 ? await eventsWithIds(read, { ids }) : [];
    const fresh = await eventsAfter(read, { id: this.position });
    for (const { id } of late) this.gaps.delete(id);
    for (const { id } of fresh) {
      for (
        let gap = Math.max(this.position + 1, id - MAX_GAPS);
        gap < id;
        gap++
      ) {
        this.gaps.set(gap, now);
      }
      this.position = id;
    }
    return [...late, ...fresh];
  }

  private dispatch(events: Event[]): void {
    const due = new Map<Listener, Set<Event>>();
    for (const event of events) {
      for (const audience of event.audience.split(' ')) {
        for (const listener of this.byAudience.get(
          `${event.companyId} ${audience}`,
        ) ?? []) {
          due.set(listener, (due.get(listener) ?? new Set()).add(event));
        }
      }
    }
    for (const [listener, own] of due) this.deliver(listener, [...own]);
  }

  /** A `session` event is a stream's last. */
  private deliver(listener: Listener, events: Event[]): void {
    const end = events.findIndex(event => event.topic === 'session');
    const text = (end < 0 ? events : events.slice(0, end + 1))
      .map(
        ({ id, topic, data }) =>
          `id: ${id}\nevent: ${topic}\ndata: ${data}\n\n`,
      )
      .join('');
    this.send(listener, text);
    if (end >= 0) listener.out.end();
  }

  private ping(): void {
    const text = `id: ${this.position}\nevent: ping\ndata: {}\n\n`;
    for (const listener of this.listeners) this.send(listener, text);
  }

  private send({ out }: Listener, text: string): void {
    if (out.writableLength > MAX_UNREAD_BYTES) out.destroy();
    else if (text && !out.writableEnded) out.write(text);
  }
}
