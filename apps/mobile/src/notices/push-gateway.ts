import { Notice } from '@attendance/contract';
import { onLiveEvent } from '../session/live-events';

/** How notices reach the app. A company that runs a push service puts it behind this. */
export interface PushGateway {
  register(deviceId: string): Promise<void>;
  /** Returns how to stop listening. */
  onMessage(handler: (notice: Notice) => void): () => void;
}

/** Turns the live stream's events into notices, with no vendor. */
export const pushGateway: PushGateway = {
  // The stream already belongs to this phone's session, so there is nobody to tell.
  register: () => Promise.resolve(),
  onMessage: handler =>
    onLiveEvent((topic, data) => {
      const notice = topic === 'notice' && Notice.safeParse(data).data;
      if (notice) handler(notice);
    }),
};
