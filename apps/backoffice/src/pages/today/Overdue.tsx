import { useLanguage } from '@attendance/client';
import { describeHours, type Board } from '@attendance/contract';
import { Anchor, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../kit';
import type { Selection } from './states';

/** The table under them has every branch's count. */
const MOST_BRANCHES = 6;

interface Props {
  board: Board;
  onSelect(selection: Selection): void;
}

export function Overdue({ board, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const branches = board.branches
    .filter(({ counts }) => counts.overdue > 0)
    .sort((a, b) => b.counts.overdue - a.counts.overdue);
  if (branches.length === 0) return null;
  return (
    <Section
      title={t('office.today.state.overdue')}
      subtitle={
        branches.length > MOST_BRANCHES
          ? t('office.today.overdueMost', { number: MOST_BRANCHES })
          : t('office.today.overdueHint')
      }
    >
      <SimpleGrid
        cols={{ base: 1, sm: 2, lg: 3 }}
        spacing="xl"
        verticalSpacing="md"
      >
        {branches
          .slice(0, MOST_BRANCHES)
          .map(({ branchId, name, counts, overdue }) => (
            <Stack key={branchId} gap={2} role="group" aria-label={name}>
              <Text fw={500}>{name}</Text>
              {overdue.map(
                ({ employeeId, fullName, shiftName, overdueMinutes }) => (
                  <Group
                    key={employeeId}
                    justify="space-between"
                    gap="xs"
                    wrap="nowrap"
                  >
                    <Text size="sm" truncate>
                      {fullName}{' '}
                      <Text span inherit c="dimmed">
                        · {shiftName}
                      </Text>
                    </Text>
                    <Text size="sm" c="red" flex="none">
                      {describeHours(overdueMinutes / 60, language)}
                    </Text>
                  </Group>
                ),
              )}
              {counts.overdue > overdue.length && (
                <Anchor
                  component="button"
                  size="sm"
                  ta="left"
                  onClick={() => onSelect({ branchId, state: 'overdue' })}
                >
                  {t('months.close.more', {
                    number: counts.overdue - overdue.length,
                  })}
                </Anchor>
              )}
            </Stack>
          ))}
      </SimpleGrid>
    </Section>
  );
}
