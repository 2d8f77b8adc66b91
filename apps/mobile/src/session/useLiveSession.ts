import { startLiveUpdates, useRead } from '@attendance/client';
import { peopleCalls } from '@attendance/contract';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { profileRead } from '../redux/session-slice';
import { useStoreDispatch } from '../redux/store';
import { watchNetwork } from '../services/network';
import { openStream } from '../services/stream';
import { announceLiveEvent } from './live-events';
import { serverUrl } from './session';

/** Keeps the stream open and the person's own record fresh, for as long as they are signed in. */
export function useLiveSession(): void {
  const queries = useQueryClient();
  const dispatch = useStoreDispatch();
  const { data: profile } = useRead(peopleCalls.profile);

  useEffect(() => {
    if (profile) dispatch(profileRead(profile));
  }, [profile, dispatch]);

  useEffect(() => {
    const live = startLiveUpdates(openStream, queries, announceLiveEvent);
    const stopWatching = watchNetwork(serverUrl(), online => {
      if (online && !onlineManager.isOnline()) live.wake();
      onlineManager.setOnline(online);
    });
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') live.wake();
    });
    return () => {
      foreground.remove();
      stopWatching();
      live.stop();
    };
  }, [queries]);
}
