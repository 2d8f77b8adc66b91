import type { DeviceHint } from '@attendance/contract';
import type { Instant, Language } from '@attendance/rules';
import { getUniqueId, isEmulator } from 'react-native-device-info';
import {
  findBestLanguageTag,
  getTimeZone,
  usesAutoDateAndTime,
} from 'react-native-localize';
import { tamperChecks } from './tamper-checks';

export function deviceId(): Promise<string> {
  return getUniqueId();
}

export function deviceTimeZone(): string {
  return getTimeZone();
}

export function deviceLanguage(): Language {
  return findBestLanguageTag(['en', 'id'])?.languageTag ?? 'en';
}

export function deviceNow(): Instant {
  return Date.now();
}

/** Weak signs for HR's review. A check that breaks must not stop a punch, so it counts as no sign. */
export async function deviceHints(): Promise<DeviceHint[]> {
  const checks: typeof tamperChecks = [
    ...tamperChecks,
    ['emulator', isEmulator],
    // Only Android knows; iOS answers undefined.
    ['auto_time_off', async () => usesAutoDateAndTime() === false],
  ];
  const found = await Promise.all(
    checks.map(([, check]) => check().catch(() => false)),
  );
  return checks.filter((_, index) => found[index]).map(([hint]) => hint);
}
