import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { openPhoneSettings } from '../permissions';
import type { Reminder, ReminderAccess } from './types';

export type * from './types';

const CHANNEL = 'reminders';

// A tap only opens the app, but notifee warns where no handler is set.
notifee.onBackgroundEvent(async () => undefined);

export async function reminderAccess(): Promise<ReminderAccess> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'blocked';
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'granted';
}

export async function askForReminders(): Promise<void> {
  await notifee.requestPermission({ badge: false });
}

export function openReminderSettings(access: ReminderAccess): Promise<void> {
  return access === 'inexact'
    ? notifee.openAlarmPermissionSettings()
    : openPhoneSettings();
}

async function replace(
  reminders: readonly Reminder[],
  channelName: string,
): Promise<void> {
  // By id, since Android's "cancel all" empties its table after it has answered, and would take new ones along.
  const stale = (await notifee.getTriggerNotificationIds()).filter(
    id => !reminders.some(reminder => reminder.id === id),
  );
  await notifee.cancelTriggerNotifications(stale);
  await notifee.cancelDisplayedNotifications();
  const access = await reminderAccess();
  if (reminders.length === 0 || access === 'blocked') return;

  await notifee.createChannel({
    id: CHANNEL,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Without leave to set exact alarms, notifee drops one and says nothing.
  const type =
    access === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const { at, ...notification } of reminders) {
    if (at <= Date.now() + 1000) continue;
    await notifee.createTriggerNotification(
      {
        ...notification,
        android: {
          channelId: CHANNEL,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
    );
  }
}

let last: Promise<unknown> = Promise.resolve();

/** Leaves these reminders on the phone, and no others. Calls take turns, so that signing out has the last word. */
export function setReminders(
  reminders: readonly Reminder[],
  channelName: string,
): Promise<void> {
  const turn = last.then(() => replace(reminders, channelName));
  last = turn.catch(() => undefined);
  return turn;
}
