import {
  breakText,
  noShiftText,
  shiftHours,
  timeAwayText,
} from '@attendance/client';
import type { ScheduledDay } from '@attendance/contract';
import { zoneLabel } from '@attendance/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chip,
  ChipLine,
  DateBlock,
  MonthSwitcher,
  Page,
  QueryState,
  Stack,
  Text,
} from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import type { ScreenProps } from '../../navigation/routes';
import { useMonthSchedule } from '../../scheduling/useSchedule';
import { ReminderSwitch } from './ReminderSwitch';

function DayRow({
  day,
  isToday,
}: {
  day: ScheduledDay;
  isToday: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { shift, branch, leave, holiday } = day;
  const chip = leave ? (
    <Chip
      label={timeAwayText(leave)}
      tone={leave.status === 'approved' ? 'good' : 'warn'}
    />
  ) : (
    isToday && <Chip label={t('roster.schedule.today')} />
  );
  return (
    <Card role="listitem" tone={day.clockTimes.length > 0 ? 'good' : 'neutral'}>
      <Stack row>
        <DateBlock date={day.date} />
        <Stack grow gap={0}>
          <ChipLine chip={chip}>
            <Text variant="label" color={day.working ? 'text' : 'muted'}>
              {shift?.name ?? noShiftText(day)}
            </Text>
          </ChipLine>
          {shift && <Text variant="caption">{shiftHours(shift)}</Text>}
          {shift?.break?.clocked === false && (
            <Text variant="caption" color="muted">
              {breakText(shift)}
            </Text>
          )}
          {day.working && branch && (
            <Text variant="caption" color={day.lent ? 'warn' : 'muted'}>
              {day.lent
                ? t('roster.lentTo', { branch: branch.name })
                : branch.name}{' '}
              · {zoneLabel(branch.timeZone)}
            </Text>
          )}
          {holiday && (
            <Text variant="caption" color="bad">
              {holiday}
            </Text>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

export function ScheduleScreen({
  route,
}: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const [month, setMonth] = useState((route.params?.date || today).slice(0, 7));
  const [showsEarlier, setShowsEarlier] = useState(false);
  const first = `${month}-01`;
  const from = today.startsWith(month) && !showsEarlier ? today : first;
  const schedule = useMonthSchedule(month);
  return (
    <Page title={t('roster.schedule.title')}>
      <ReminderSwitch />
      <MonthSwitcher value={month} onChange={setMonth} />
      {from > first && (
        <Button
          variant="link"
          label={t('roster.schedule.earlier')}
          onPress={() => setShowsEarlier(true)}
        />
      )}
      <QueryState query={schedule}>
        {({ items }) => (
          <Stack gap={8} role="list">
            {items
              .filter(day => day.date >= from)
              .map(day => (
                <DayRow key={day.date} day={day} isToday={day.date === today} />
              ))}
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
