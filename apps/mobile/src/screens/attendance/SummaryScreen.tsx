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
import type { ScreenProps } from '../../navigation/routes';
import { DayCard } from './DayCard';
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
  const begun = (day: DayView): boolean =>
    day.date <= today || day.firstIn !== null;
  const lists = {
    pastDays: summary.days.filter(begun).reverse(),
    comingDays: summary.days.filter(day => !begun(day) && day.status !== 'off'),
  };
  return (
    <>
      {me.cutoffDay !== null && (
        <Text color="muted" center>
          {periodText(summary)}
        </Text>
      )}
      {summary.locked && <Banner icon={Lock} message={t('months.frozen')} />}
      <TotalsCard summary={summary} />
      {lists.pastDays.length > 0 && <HoursChart days={summary.days} />}
      {(['pastDays', 'comingDays'] as const).map(
        list =>
          lists[list].length > 0 && (
            <Section key={list} title={t(`months.${list}`)}>
              {lists[list].map(day => (
                <DayCard
                  key={day.date}
                  day={day}
                  punches={summary.punches.filter(
                    punch => punch.workDate === day.date,
                  )}
                  correctable={
                    begun(day) &&
                    !summary.locked &&
                    summary.employeeId === me.id
                  }
                />
              ))}
            </Section>
          ),
      )}
    </>
  );
}
