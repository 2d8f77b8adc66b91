import { dayRemarks, punchTimeText, useRead } from '@attendance/client';
import { summaryCalls, type Punch } from '@attendance/contract';
import type { LocalDate, Month } from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  DayBadge,
  Dialog,
  Facts,
  QueryState,
  StatusBadge,
  useFormat,
  type Tone,
} from '../../kit';

export interface PersonDay {
  employeeId: string;
  fullName: string;
  date: LocalDate;
}

interface Props extends PersonDay {
  month: Month;
  onClose(): void;
}

const PUNCH_TONES: Record<Punch['status'], Tone> = {
  valid: 'good',
  flagged: 'warn',
  voided: 'muted',
};

export function DayDialog({
  month,
  employeeId,
  fullName,
  date,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = useRead(summaryCalls.read, { query: { month, employeeId } });
  return (
    <Dialog
      title={`${fullName}, ${format.date(date, 'dddd D MMM YYYY')}`}
      size="lg"
      onClose={onClose}
    >
      <QueryState query={summary}>
        {({ days, punches }) => {
          const day = days.find(each => each.date === date);
          if (!day) return null;
          return (
            <>
              <Group gap="xs">
                <DayBadge status={day.status} />
                <Text size="sm">{dayRemarks(day).join(' · ')}</Text>
              </Group>
              <Facts
                columns={3}
                facts={[
                  [t('roster.shift'), day.shiftName],
                  [
                    t('months.day.in'),
                    day.firstIn && format.time(day.firstIn, day.timeZone),
                  ],
                  [
                    t('months.day.out'),
                    day.lastOut && format.time(day.lastOut, day.timeZone),
                  ],
                ]}
              />
              <DataTable
                label={t('months.pastDays')}
                rows={punches.filter(punch => punch.workDate === date)}
                rowKey={punch => punch.id}
                empty={{ title: t('months.day.noPunches') }}
                columns={[
                  {
                    header: t('months.day.punch'),
                    cell: punch => t(`common.punchType.${punch.type}`),
                  },
                  { header: t('months.day.time'), cell: punchTimeText },
                  {
                    header: t('months.day.method'),
                    cell: ({ method, note, reviewReason }) =>
                      [t(`common.method.${method}`), note, reviewReason]
                        .filter(Boolean)
                        .join(' · '),
                  },
                  {
                    header: t('common.status'),
                    cell: ({ status }) => (
                      <StatusBadge tone={PUNCH_TONES[status]}>
                        {t(`common.punchStatus.${status}`)}
                      </StatusBadge>
                    ),
                  },
                ]}
              />
            </>
          );
        }}
      </QueryState>
    </Dialog>
  );
}
