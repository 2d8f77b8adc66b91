// A page that is closed can show nothing without a push service, so a browser has no reminders.
import type { ReminderAccess } from './types';

export type * from './types';

const nothing = async (): Promise<void> => undefined;

export const reminderAccess = async (): Promise<ReminderAccess> =>
  'unsupported';
export const askForReminders = nothing;
export const openReminderSettings = nothing;
export const setReminders = nothing;
