import { useRead } from '@attendance/client';
import { rosterCalls } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Note } from '../../kit';

/** Shown when the year of a date has no holidays. */
export function HolidayWarning({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const year = Number(date.slice(0, 4));
  const { data } = useRead(rosterCalls.holidayAdvice, { query: { year } });
  return (
    data?.empty && (
      <Note tone="warn" title={t('roster.noHolidays', { year })}>
        {t('roster.noHolidaysHint')}{' '}
        <Anchor
          component={Link}
          to={`/holidays?year=${year}`}
          c="inherit"
          size="sm"
          underline="always"
        >
          {t('roster.addHolidays')}
        </Anchor>
      </Note>
    )
  );
}
