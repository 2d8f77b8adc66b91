import type { Topic } from '@attendance/contract';

type Listener = (topic: Topic, data: unknown) => void;

const listeners = new Set<Listener>();

/** Hears each event of the live stream, and returns how to stop. */
export function onLiveEvent(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announceLiveEvent(topic: Topic, data: unknown): void {
  listeners.forEach(listener => listener(topic, data));
}
