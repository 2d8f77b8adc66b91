import { MINUTE } from '@attendance/rules';
import type { DateTimeTriggerProps } from './types';

type Mode = DateTimeTriggerProps['mode'];

/** The system's pickers show a `Date` on the phone's own clock, so text goes in and out on that clock. */
export function toPickerDate(mode: Mode, text: string): Date {
  return new Date(mode === 'date' ? `${text}T12:00` : `2020-01-15T${text}`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  const shifted = date.getTime() - date.getTimezoneOffset() * MINUTE;
  const text = new Date(shifted).toISOString();
  return mode === 'date' ? text.slice(0, 10) : text.slice(11, 16);
}
