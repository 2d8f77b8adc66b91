import { i18n, useLanguage } from '@attendance/client';
import { useEffect, useState } from 'react';
import { useToday } from '../clocking/useToday';
import { useOnForeground } from '../hooks/useOnForeground';
import { usePreferences } from '../hooks/usePreferences';
import { store } from '../redux/store';
import {
  askForReminders,
  reminderAccess,
  setReminders,
  type ReminderAccess,
} from '../services/reminders';
import { remindersFor } from './reminders';
import { useComingDays } from './useSchedule';

/** Read again whenever the app comes back, as from the phone's settings. */
export function useReminderAccess(): ReminderAccess | undefined {
  const [access, setAccess] = useState<ReminderAccess>();
  useOnForeground(() => void reminderAccess().then(setAccess));
  useEffect(() => void reminderAccess().then(setAccess), []);
  return access;
}

/** Keeps the phone's reminders in step with the schedule and the last punch, for as long as someone is signed in. */
export function useReminders(): void {
  const [{ remindersOff, primerSeen }] = usePreferences();
  const days = useComingDays();
  const lastPunch = useToday().data?.lastPunch;
  const language = useLanguage();
  const access = useReminderAccess();
  const wanted =
    primerSeen && !remindersOff && days?.some(day => day.clockTimes.length > 0);

  useEffect(() => {
    if (wanted) void askForReminders();
  }, [wanted]);

  useEffect(() => {
    // Offline the last punch is not known, and what is set stays set.
    const reminders = remindersOff
      ? []
      : days &&
        lastPunch !== undefined &&
        remindersFor(days, lastPunch, Date.now());
    if (reminders)
      void setReminders(reminders, i18n.t('roster.reminders.title'));
  }, [days, lastPunch, remindersOff, language, access]);

  useEffect(
    // Android also unmounts an app that is merely closed, which is when reminders matter.
    () => () => {
      if (!store.getState().session.me) void setReminders([], '');
    },
    [],
  );
}
