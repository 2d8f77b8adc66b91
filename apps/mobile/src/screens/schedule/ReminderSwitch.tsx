import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, SwitchInput } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';
import { useReminderAccess } from '../../scheduling/useReminders';
import { openReminderSettings } from '../../services/reminders';

export function ReminderSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const [{ remindersOff }, change] = usePreferences();
  const access = useReminderAccess();
  if (!access || access === 'unsupported') return null;
  return (
    <>
      <SwitchInput
        label={t('roster.reminders.title')}
        hint={t('roster.reminders.hint')}
        value={!remindersOff}
        onChange={on => change({ remindersOff: !on })}
      />
      {!remindersOff && access !== 'granted' && (
        <Banner
          tone="warn"
          message={t(`roster.reminders.${access}`)}
          action={{
            label: t('roster.reminders.openSettings'),
            onPress: () => void openReminderSettings(access),
          }}
        />
      )}
    </>
  );
}
