import type { Instant } from '@attendance/rules';

export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

/** `inexact` is an Android phone that may deliver them late. A browser is `unsupported`. */
export type ReminderAccess = 'granted' | 'inexact' | 'blocked' | 'unsupported';
