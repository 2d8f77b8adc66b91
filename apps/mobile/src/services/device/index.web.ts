import type { DeviceHint } from '@attendance/contract';
import { MINUTE, type Instant, type Language } from '@attendance/rules';
import { simulatedDevice } from '../../../preview/device/state';

export async function deviceId(): Promise<string> {
  return simulatedDevice.get().deviceId;
}

export function deviceTimeZone(): string {
  const { timeZone, branch } = simulatedDevice.get();
  return timeZone ?? branch.timeZone;
}

export function deviceLanguage(): Language {
  return navigator.language.startsWith('id') ? 'id' : 'en';
}

export function deviceNow(): Instant {
  return Date.now() + simulatedDevice.get().clockSkewMin * MINUTE;
}

export async function deviceHints(): Promise<DeviceHint[]> {
  return simulatedDevice.get().hints;
}
