import { i18n } from '@attendance/client';
import type { Punch, ScheduledDay } from '@attendance/contract';
import {
  MINUTE,
  formatInstant,
  type Instant,
  type PunchType,
} from '@attendance/rules';
import type { Reminder } from '../services/reminders';

const LEAD = 15 * MINUTE;
/** iOS keeps 64 waiting notifications, and notifee advises at most 50 on Android. */
const MOST_REMINDERS = 48;

type LastPunch = Pick<Punch, 'type' | 'workDate' | 'deviceTime'>;

function remindersOn(
  { date, shift, branch, clockTimes }: ScheduledDay,
  lastPunch: LastPunch | null,
): Reminder[] {
  if (!shift || !branch || (lastPunch && lastPunch.workDate > date)) return [];
  const punch = lastPunch?.workDate === date ? lastPunch : undefined;
  return clockTimes.flatMap(({ inAt, outAt }, stretch) => {
    const left =
      punch?.type === 'out' &&
      (stretch === 0 || Date.parse(punch.deviceTime) > Date.parse(inAt));
    const remind = (
      type: PunchType,
      due: string,
      offset: number,
    ): Reminder => ({
      id: `${date}-${stretch}-${type}`,
      at: Date.parse(due) + offset,
      title: i18n.t(`roster.reminders.${type}`, {
        shift: shift.name,
        time: formatInstant(due, branch.timeZone, 'HH:mm z'),
      }),
      body: i18n.t(`roster.reminders.${type}Body`),
    });
    if (left) return [];
    return [
      ...(punch?.type === 'in' ? [] : [remind('in', inAt, -LEAD)]),
      remind('out', outAt, LEAD),
    ];
  });
}

/** A reminder before each in that is due and after each out, less those that a punch has answered. */
export function remindersFor(
  days: readonly ScheduledDay[],
  lastPunch: LastPunch | null,
  now: Instant,
): Reminder[] {
  return days
    .flatMap(day => remindersOn(day, lastPunch))
    .filter(reminder => reminder.at > now)
    .slice(0, MOST_REMINDERS);
}
