import { REQUEST_TONES, useLanguage, usePages } from '@attendance/client';
import {
  MAX_PAGE,
  approvalCalls,
  describePeriod,
  say,
  type TeamLeave,
} from '@attendance/contract';
import {
  datesIn,
  daysBetween,
  isoWeekday,
  monthRange,
  type LocalDate,
} from '@attendance/rules';
import {
  Button,
  Group,
  Paper,
  Table,
  Tooltip,
  UnstyledButton,
} from '@mantine/core';
import { CalendarCheck } from 'lucide-react';
import type { CSSProperties, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BranchPicker,
  EmptyState,
  MonthSwitcher,
  QueryState,
  Toolbar,
  useFormat,
  useMe,
  useMonth,
  useUrlState,
} from '../../kit';
import { MarkBadge, useOpenRequest } from './columns';
import classes from './LeaveCalendar.module.css';

/** People by dates, with a bar for each pending or approved leave. */
export function LeaveCalendar(): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useMonth();
  const [branchId, setBranchId] = useUrlState('branch');
  const leave = usePages(approvalCalls.calendar, {
    query: { month, branchId, limit: MAX_PAGE },
  });
  return (
    <>
      <Toolbar>
        <MonthSwitcher month={month} onChange={setMonth} />
        {useMe().role === 'hr' && (
          <BranchPicker value={branchId} onChange={setBranchId} />
        )}
        <Group gap="xs" h={36} ml="auto">
          {(['approved', 'pending'] as const).map(status => (
            <MarkBadge
              key={status}
              tone={REQUEST_TONES[status]}
              label={t(`requests.status.${status}`)}
            />
          ))}
        </Group>
      </Toolbar>
      <QueryState query={leave}>
        {() => (
          <Paper
            className={classes.frame}
            tabIndex={0}
            role="group"
            aria-label={t('requests.calendar.title')}
          >
            {leave.items.length > 0 ? (
              <Grid
                dates={datesIn(monthRange(month, null))}
                leave={leave.items}
              />
            ) : (
              <EmptyState
                icon={CalendarCheck}
                title={t('requests.calendar.empty')}
              />
            )}
          </Paper>
        )}
      </QueryState>
      {leave.hasNextPage && (
        <Button
          variant="default"
          loading={leave.isFetchingNextPage}
          onClick={leave.loadMore}
        >
          {t('common.loadMore')}
        </Button>
      )}
    </>
  );
}

function Grid({
  dates,
  leave,
}: {
  dates: LocalDate[];
  leave: TeamLeave[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const people = new Map<string, TeamLeave[]>();
  for (const each of leave)
    people.set(each.employeeId, [...(people.get(each.employeeId) ?? []), each]);
  return (
    <Table
      stickyHeader
      horizontalSpacing="sm"
      style={{ '--dates': dates.length } as CSSProperties}
    >
      <Table.Thead>
        <Table.Tr>
          <Table.Th w={180}>{t('common.employee')}</Table.Th>
          <Table.Th>
            <div className={classes.track}>
              {dates.map(date => (
                <span
                  key={date}
                  className={classes.date}
                  data-weekend={isoWeekday(date) > 5 || undefined}
                  data-today={date === format.today || undefined}
                >
                  {format.date(date, 'dd')}
                  <br />
                  {format.date(date, 'D')}
                </span>
              ))}
            </div>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {[...people].map(([id, own]) => (
          <Table.Tr key={id}>
            <Table.Th scope="row" fw={500}>
              {own[0]?.employeeName}
            </Table.Th>
            <Table.Td>
              <div className={classes.track}>
                {own.map(each => (
                  <Bar key={each.id} leave={each} dates={dates} />
                ))}
              </div>
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function Bar({
  leave,
  dates,
}: {
  leave: TeamLeave;
  dates: LocalDate[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [, open] = useOpenRequest();
  const { start, end, halfDay, status } = leave;
  const column = (date: LocalDate): number =>
    Math.min(
      Math.max(daysBetween(dates[0] ?? date, date), 0),
      dates.length - 1,
    ) + 1;
  const title = say(leave.title, language);
  const period = describePeriod(
    { type: 'annual', start, end, halfDay },
    useMe().timeZone,
    language,
  );
  const label = `${title}, ${period}, ${t(`requests.status.${status}`)}`;
  return (
    <Tooltip label={label}>
      <UnstyledButton
        className={classes.bar}
        data-status={status}
        aria-label={label}
        style={{ gridColumn: `${column(start)} / ${column(end) + 1}` }}
        onClick={() => open(leave.id)}
      >
        {halfDay ? '½' : column(end) - column(start) < 2 ? title[0] : title}
      </UnstyledButton>
    </Tooltip>
  );
}
