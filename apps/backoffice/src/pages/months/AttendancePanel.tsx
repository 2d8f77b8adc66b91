import { dayRemarks, figureText, shiftText, useRead } from '@attendance/client';
import { TOTAL_NAMES, summaryCalls, type Employee } from '@attendance/contract';
import type { LocalDate } from '@attendance/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  DayBadge,
  Facts,
  MonthSwitcher,
  QueryState,
  useFormat,
  useMonth,
} from '../../kit';
import { OpenRequest } from '../requests/RequestDialog';
import { DayDialog } from './DayDialog';

export default function AttendancePanel({
  employee,
}: {
  employee: Employee;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useMonth();
  const [date, open] = useState<LocalDate>();
  const { id: employeeId, fullName } = employee;
  const summary = useRead(summaryCalls.read, { query: { month, employeeId } });
  return (
    <>
      <MonthSwitcher month={month} onChange={setMonth} />
      <QueryState query={summary}>
        {data => (
          <>
            <Facts
              columns={TOTAL_NAMES.length}
              facts={TOTAL_NAMES.map(name => [
                t(`months.totals.${name}`),
                figureText(data[name]),
              ])}
            />
            <DataTable
              label={t('months.attendance')}
              rows={data.days.filter(day => day.employed)}
              rowKey={day => day.date}
              onOpen={day => open(day.date)}
              empty={{ title: t('months.noDays') }}
              columns={[
                {
                  header: t('common.date'),
                  cell: day => format.date(day.date, 'ddd, D MMM'),
                },
                { header: t('roster.shift'), cell: shiftText },
                {
                  header: t('months.day.in'),
                  cell: day =>
                    day.firstIn && format.time(day.firstIn, day.timeZone),
                },
                {
                  header: t('months.day.out'),
                  cell: day =>
                    day.lastOut && format.time(day.lastOut, day.timeZone),
                },
                {
                  header: t('common.status'),
                  cell: day => <DayBadge status={day.status} />,
                },
                {
                  header: t('months.day.remarks'),
                  cell: day =>
                    [
                      ...dayRemarks(day),
                      ...(day.doubts.length > 0
                        ? [t('months.day.doubtful')]
                        : []),
                    ].join(' · '),
                },
              ]}
            />
          </>
        )}
      </QueryState>
      {date && (
        <DayDialog
          {...{ month, employeeId, fullName, date }}
          onClose={() => open(undefined)}
        />
      )}
      <OpenRequest />
    </>
  );
}
