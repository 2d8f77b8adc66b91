import { newId } from '@attendance/client';
import type { Instant, Language } from '@attendance/rules';
import { persistStorage } from '../storage';

const KEY = 'device-id';

export async function deviceId(): Promise<string> {
  const id = (await persistStorage.getItem(KEY)) ?? `browser-${newId()}`;
  await persistStorage.setItem(KEY, id);
  return id;
}

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function deviceLanguage(): Language {
  return navigator.language.startsWith('id') ? 'id' : 'en';
}

export function deviceNow(): Instant {
  return Date.now();
}
