import {
  dayRemarks,
  punchTimeText,
  shiftText,
  useLanguage,
  useRead,
} from '@attendance/client';
import {
  describeHours,
  doubtSentences,
  say,
  signalSentence,
  summaryCalls,
  type Punch,
} from '@attendance/contract';
import type { Month } from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DataTable,
  DayBadge,
  Dialog,
  Facts,
  Note,
  QueryState,
  StatusBadge,
  useFormat,
  useMe,
  type Tone,
} from '../../kit';
import { ReviewButtons } from '../fraud/ReviewButtons';
import { DayRemedies, type PersonDay } from './DayRemedies';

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
  const language = useLanguage();
  const { role } = useMe();
  const summary = useRead(summaryCalls.read, { query: { month, employeeId } });
  return (
    <Dialog
      title={`${fullName}, ${format.date(date, 'dddd D MMM YYYY')}`}
      size={760}
      onClose={onClose}
    >
      <QueryState query={summary}>
        {({ days, punches, locked }) => {
          const day = days.find(each => each.date === date);
          if (!day) return null;
          const mendable = role === 'hr' && !locked;
          return (
            <>
              <Group gap="xs">
                <DayBadge status={day.status} />
                <Text size="sm">{dayRemarks(day).join(' · ')}</Text>
              </Group>
              {day.doubts.length > 0 && (
                <Note tone="warn">
                  {day.doubts
                    .map(doubt => say(doubtSentences[doubt], language))
                    .join(' ')}
                </Note>
              )}
              <Facts
                columns={4}
                facts={[
                  [t('roster.shift'), shiftText(day)],
                  [
                    t('months.day.in'),
                    day.firstIn && format.time(day.firstIn, day.timeZone),
                  ],
                  [
                    t('months.day.out'),
                    day.lastOut && format.time(day.lastOut, day.timeZone),
                  ],
                  [
                    t('months.day.worked'),
                    describeHours(day.workedHours, language),
                  ],
                ]}
              />
              <DataTable<Punch>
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
                    cell: ({ method, note, flags, reviewReason }) =>
                      [
                        t(`common.method.${method}`),
                        note,
                        ...flags.map(flag => signalSentence(flag, language)),
                        reviewReason,
                      ]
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
                  ...(mendable
                    ? [
                        {
                          header: t('months.day.review'),
                          hideHeader: true,
                          cell: (punch: Punch) => (
                            <Group gap="xs" wrap="nowrap" justify="flex-end">
                              <ReviewButtons punch={punch} />
                            </Group>
                          ),
                        },
                      ]
                    : []),
                ]}
              />
              {mendable && <DayRemedies {...{ employeeId, fullName, date }} />}
            </>
          );
        }}
      </QueryState>
    </Dialog>
  );
}
