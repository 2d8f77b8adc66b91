import type { OpenStream } from '@attendance/client';
import { watchNetwork } from '../network';
import { openStream as openConnection } from './connection';

/** The phone's own stream, cut whenever the simulated network is. */
export const openStream: OpenStream = (target, handlers) => {
  const disconnect = openConnection(target, handlers);
  let cut: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = watchNetwork(target.url, online => {
    if (online) return;
    disconnect();
    cut = setTimeout(handlers.onError);
  });
  return () => {
    clearTimeout(cut);
    stopWatching();
    disconnect();
  };
};
