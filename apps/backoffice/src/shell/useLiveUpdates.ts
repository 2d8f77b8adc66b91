import {
  STREAM_EVENTS,
  startLiveUpdates,
  type OpenStream,
} from '@attendance/client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Keeps every read on screen current, and tells whether the stream is up. */
export function useLiveUpdates(): boolean {
  const queries = useQueryClient();
  const [connected, setConnected] = useState(true);

  useEffect(() => {
    const open: OpenStream = ({ url }, { onEvent, onError }) => {
      const source = new EventSource(url);
      for (const name of STREAM_EVENTS) {
        source.addEventListener(name, event =>
          onEvent(name, event.data, event.lastEventId || null),
        );
      }
      source.onopen = () => setConnected(true);
      source.onerror = () => {
        setConnected(false);
        onError();
      };
      return () => source.close();
    };
    const live = startLiveUpdates(open, queries);
    window.addEventListener('online', live.wake);
    return () => {
      window.removeEventListener('online', live.wake);
      live.stop();
    };
  }, [queries]);

  return connected;
}
