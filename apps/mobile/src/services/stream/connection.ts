import {
  STREAM_EVENTS,
  type OpenStream,
  type StreamEvent,
} from '@attendance/client';
import EventSource from 'react-native-sse';

/**
 * The library raises no event when the server ends a stream: it only opens a
 * new one. Here that second opening is an error, so the caller's backoff rules.
 */
class SingleConnection extends EventSource<StreamEvent> {
  private opened = false;

  override open(): void {
    if (this.opened) return this.dispatch('error', { type: 'timeout' });
    this.opened = true;
    super.open();
  }
}

export const openStream: OpenStream = ({ url, headers }, handlers) => {
  const source = new SingleConnection(url, {
    headers,
    timeoutBeforeConnection: 0,
    pollingInterval: 1,
    lineEndingCharacter: '\n',
  });
  const close = (): void => {
    source.removeAllEventListeners();
    source.close();
  };
  for (const name of STREAM_EVENTS) {
    source.addEventListener(name, ({ data, lastEventId }) =>
      handlers.onEvent(name, data ?? '', lastEventId),
    );
  }
  source.addEventListener('error', () => {
    close();
    handlers.onError();
  });
  return close;
};
