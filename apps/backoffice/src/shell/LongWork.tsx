import { useRead } from '@attendance/client';
import { operationCalls } from '@attendance/contract';
import { Affix, Paper, Progress, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const SHOW_AFTER_MS = 1000;

function Bar(): ReactNode {
  const { t } = useTranslation();
  const { data, isFetchedAfterMount } = useRead(
    operationCalls.progress,
    {},
    { refetchInterval: 500, staleTime: 0 },
  );
  const percent =
    isFetchedAfterMount && data?.total
      ? Math.floor((100 * data.done) / data.total)
      : undefined;
  const people = isFetchedAfterMount && data?.peopleToRecount;
  const label =
    percent === undefined
      ? t(people ? 'office.progress.recounting' : 'office.progress.working', {
          people,
        })
      : t('office.progress.percent', { percent });
  return (
    <Affix
      position={{ bottom: 16, left: 16 }}
      zIndex={400}
      style={{ pointerEvents: 'none' }}
    >
      <Paper p="sm" w={224} role="status">
        <Text size="sm" mb={6}>
          {label}
        </Text>
        <Progress
          value={percent ?? 100}
          animated={percent === undefined}
          aria-label={label}
        />
      </Paper>
    </Affix>
  );
}

/** Shows how far any change has come that takes more than a moment, also above its dialog. */
export function LongWork(): ReactNode {
  const saving = useIsMutating() > 0;
  const [lasting] = useDebouncedValue(saving, SHOW_AFTER_MS);
  return saving && lasting && <Bar />;
}
