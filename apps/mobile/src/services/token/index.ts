import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'session';

/** An entry that the system can no longer decrypt is no session: the person signs in again. */
export async function loadToken(): Promise<string | null> {
  const entry = await getGenericPassword({ service }).catch(() => null);
  return entry ? entry.password : null;
}

export async function saveToken(token: string): Promise<void> {
  await setGenericPassword('token', token, {
    service,
    // A backup must not carry the session to a second phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearToken(): Promise<void> {
  await resetGenericPassword({ service });
}
