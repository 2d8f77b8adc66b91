import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Taps the disc, and waits until Clock has finished looking for the location. */
export async function openClock(phone: Phone, disc = 'Clock In') {
  await phone.tap(disc);
  await expect(phone.button('My current location')).toBeEnabled();
}

export function lastPunch(phone: Phone) {
  return phone.page.getByRole('group', { name: 'Last punch' });
}

export function method(phone: Phone, name: string) {
  return phone.page.getByRole('radio', { name });
}
