import { periodText, useRead } from '@attendance/client';
import { summaryCalls, type DayView, type Summary } from '@attendance/contract';
import type { Month } from '@attendance/rules';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  MonthSwitcher,
  Page,
  QueryState,
  Section,
  Text,
} from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import { useMe } from '../../hooks/useMe';
import { useStack, type ScreenProps } from '../../navigation/routes';
import { DayCard } from './DayCard';
import { DaysToCheck } from './DaysToCheck';
import { HoursChart } from './HoursChart';
import { TotalsCard } from './TotalsCard';

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  return <SummaryPage title={t('months.summary')} />;
}

export function MemberSummaryScreen({
  route: { params },
}: ScreenProps<'MemberSummary'>): ReactElement {
  return <SummaryPage title={params.fullName} employeeId={params.employeeId} />;
}

function SummaryPage({
  title,
  employeeId,
}: {
  title: string;
  employeeId?: string;
}): ReactElement {
  const { thisMonth } = useCalendar();
  const [month = thisMonth, setMonth] = useState<Month>();
  // A day turns absent or incomplete by the clock, with no event to say so.
  const summary = useRead(
    summaryCalls.read,
    { query: { month, employeeId } },
    { refetchInterval: 300_000 },
  );
  return (
    <Page title={title} refreshable>
      <MonthSwitcher value={month} onChange={setMonth} />
      <QueryState query={summary}>
        {data => <MonthDetails summary={data} />}
      </QueryState>
    </Page>
  );
}

function MonthDetails({ summary }: { summary: Summary }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { today } = useCalendar();
  const stack = useStack();
  const begun = (day: DayView): boolean =>
    day.date <= today || day.firstIn !== null;
  const past = summary.days.filter(day => day.employed && begun(day)).reverse();
  // The totals already hold these. The rest of what is to come is on the schedule.
  const ahead = summary.days.filter(
    day =>
      !begun(day) &&
      day.leaveDays + day.tripDays + day.overtimeMinutes + day.permitMinutes >
        0,
  );
  const correct =
    summary.locked || summary.employeeId !== me.id
      ? undefined
      : ({ date }: DayView) =>
          stack.navigate('NewRequest', { type: 'correction', workDate: date });
  const cardOf = (day: DayView): ReactElement => (
    <DayCard
      key={day.date}
      day={day}
      punches={summary.punches.filter(punch => punch.workDate === day.date)}
      onCorrect={begun(day) ? correct : undefined}
    />
  );
  return (
    <>
      {me.cutoffDay !== null && (
        <Text color="muted" center>
          {periodText(summary)}
        </Text>
      )}
      {summary.locked && <Banner icon={Lock} message={t('months.frozen')} />}
      <TotalsCard summary={summary} />
      {!summary.locked && <DaysToCheck days={past} onCorrect={correct} />}
      {past.length > 0 && (
        <>
          <HoursChart days={summary.days} />
          <Section title={t('months.pastDays')}>{past.map(cardOf)}</Section>
        </>
      )}
      {ahead.length > 0 && (
        <Section title={t('months.comingDays')}>{ahead.map(cardOf)}</Section>
      )}
    </>
  );
}
