import { call, connect, createQueryClient } from '@attendance/client';
import { accountCalls, type PhoneSession } from '@attendance/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { dismissQuestion } from '../components/modals/overlays';
import { preferencesChanged } from '../redux/preferences-slice';
import {
  sessionBegan,
  sessionEnded,
  type SessionEnd,
} from '../redux/session-slice';
import { store, storeRestored } from '../redux/store';
import { defaultServerUrl } from '../services/config';
import { clearDownloads } from '../services/downloads';
import { checkLocationPermission } from '../services/permissions';
import { clearToken, loadToken, saveToken } from '../services/token';

export const queryClient = createQueryClient();

let token: string | null = null;

export function serverUrl(): string {
  return store.getState().preferences.serverUrl ?? defaultServerUrl;
}

export function chooseServer(address: string): void {
  const chosen = address === defaultServerUrl ? null : address;
  store.dispatch(preferencesChanged({ serverUrl: chosen }));
}

/** Wires the client to this phone, and brings back the session that it last held. */
export async function restoreSession(): Promise<void> {
  connect({
    baseUrl: serverUrl,
    token: () => token,
    onSessionEnd(code) {
      if (token)
        void endSession(
          code === 'other_device' || code === 'no_account'
            ? code
            : 'signed_out',
        );
    },
  });
  // The network service alone says whether the phone is online, and nothing polls in the background.
  onlineManager.setEventListener(() => undefined);
  focusManager.setEventListener(setFocused => {
    const watch = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => watch.remove();
  });

  await storeRestored;
  // An iPhone's keychain outlives the app, so a token counts only beside a saved session.
  if (!store.getState().session.me) return;
  token = await loadToken().catch(() => null);
  if (!token) await endSession('signed_out');
}

export async function beginSession(session: PhoneSession): Promise<void> {
  await saveToken(session.token);
  if ((await checkLocationPermission()) === 'granted') {
    store.dispatch(preferencesChanged({ primerSeen: true }));
  }
  queryClient.clear();
  token = session.token;
  store.dispatch(sessionBegan(session.employee));
}

/** The next person on this phone must find nothing of the last one's. */
async function endSession(reason: SessionEnd | null): Promise<void> {
  token = null;
  dismissQuestion();
  store.dispatch(sessionEnded(reason));
  queryClient.clear();
  await Promise.allSettled([clearToken(), clearDownloads()]);
}

/** It also works offline: the server's session then lasts until the next sign-in. */
export async function signOut(): Promise<void> {
  // The call takes the token as it starts, so it need not hold up the screen.
  call(accountCalls.signOut).catch(() => undefined);
  await endSession(null);
}
