import { figureText, recapDayText, usePages } from '@attendance/client';
import { RecapOnly, recapCalls, type RecapRow } from '@attendance/contract';
import {
  RECAP_LETTERS,
  datesIn,
  monthRange,
  type Month,
  type RecapLetter,
} from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import { CircleCheck, Users } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Choice,
  PagedTable,
  PersonCell,
  StatusBadge,
  Toolbar,
  useFormat,
  useMe,
  useUrlState,
  type Column,
  type Tone,
} from '../../kit';
import { DayButton, DayGrid } from '../roster/DayGrid';
import { PeopleFilters, usePeopleFilter } from '../roster/PeopleFilters';
import { DayDialog } from './DayDialog';
import type { PersonDay } from './DayRemedies';

const LETTER_TONES: Record<RecapLetter, Tone> = {
  H: 'good',
  DL: 'good',
  S: 'info',
  I: 'info',
  C: 'info',
  A: 'bad',
  L: 'muted',
  TL: 'bad',
  PT: 'warn',
};

const TOTALS = [
  'presentDays',
  'lateMinutes',
  'absentDays',
  'leaveDays',
  'overtimeHours',
] as const;

export function RecapTab({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const range = monthRange(month, useMe().cutoffDay);
  const [opened, open] = useState<PersonDay>();
  const [asked, setOnly] = useUrlState('only');
  const only = RecapOnly.safeParse(asked).data;
  const rows = usePages(recapCalls.grid, {
    params: { month },
    query: { ...usePeopleFilter(), only, limit: 50 },
  });

  const dayColumns = datesIn(range).map((date, index): Column<RecapRow> => {
    const dateText = format.date(date);
    return {
      header: format.date(date, 'dd[\n]D'),
      align: 'center',
      cell({ employeeId, fullName, days }) {
        const day = days[index];
        if (!day?.employed) return null;
        const { letter, status, lateMinutes } = day;
        const doubtful = day.doubts.length > 0;
        return (
          <DayButton
            label={`${fullName}, ${dateText}: ${recapDayText(day)}`}
            tone={doubtful ? 'warn' : letter ? LETTER_TONES[letter] : 'muted'}
            marked={lateMinutes > 0}
            onClick={() => open({ employeeId, fullName, date })}
          >
            {letter ?? (status === 'working' ? '…' : '')}
            {day.halfDayLeave && '½'}
            {day.permitMinutes > 0 && '*'}
            {doubtful && '?'}
          </DayButton>
        );
      },
    };
  });

  return (
    <>
      <Toolbar>
        <PeopleFilters />
        <Choice
          aria-label={t('months.only.label')}
          placeholder={t('office.today.everyone')}
          clearable
          data={RecapOnly.options.map(value => ({
            value,
            label: t(`months.only.${value}`),
          }))}
          value={only ?? null}
          onChange={setOnly}
        />
      </Toolbar>
      <DayGrid>
        <PagedTable
          label={t('months.recap')}
          query={rows}
          rowKey={row => row.employeeId}
          maxHeight="max(360px, 100dvh - 290px)"
          empty={
            only
              ? { icon: CircleCheck, title: t(`months.nobodyWith.${only}`) }
              : {
                  icon: Users,
                  title: t('roster.nobody'),
                  hint: t('roster.nobodyHint'),
                }
          }
          columns={[
            {
              header: t('common.employee'),
              cell: row => (
                <PersonCell
                  name={row.fullName}
                  details={[row.employeeNumber, row.branchName]}
                />
              ),
            },
            ...dayColumns,
            ...TOTALS.map((total): Column<RecapRow> => ({
              header: t(`months.shortTotals.${total}`),
              align: 'center',
              cell: row => (
                <Text size="xs" miw={32} title={t(`months.totals.${total}`)}>
                  {figureText(row[total])}
                </Text>
              ),
            })),
          ]}
        />
      </DayGrid>
      <Group gap="sm">
        {RECAP_LETTERS.map(letter => (
          <Group key={letter} gap={4} fz="xs">
            <StatusBadge tone={LETTER_TONES[letter]}>{letter}</StatusBadge>
            {t(`months.letters.${letter}`)}
          </Group>
        ))}
        <Text size="xs" c="dimmed">
          {t('months.marks')}
        </Text>
      </Group>
      {opened && (
        <DayDialog month={month} {...opened} onClose={() => open(undefined)} />
      )}
    </>
  );
}
