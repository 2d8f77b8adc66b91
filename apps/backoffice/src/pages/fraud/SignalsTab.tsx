import { useRead } from '@attendance/client';
import { signalCalls } from '@attendance/contract';
import { SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, QueryState } from '../../kit';

export function SignalsTab(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryState query={useRead(signalCalls.overview)}>
      {overview => (
        <>
          <Text size="sm" c="dimmed">
            {t('fraud.signals.period', { days: overview.days })}
          </Text>
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            {(['people', 'branches'] as const).map(group => (
              <Stack key={group} gap="xs">
                <Title order={2}>{t(`fraud.signals.${group}`)}</Title>
                <DataTable
                  label={t(`fraud.signals.${group}`)}
                  rows={overview[group]}
                  rowKey={row => row.id}
                  empty={{
                    icon: ShieldCheck,
                    title: t('fraud.signals.empty'),
                    hint: t('fraud.signals.emptyHint'),
                  }}
                  columns={[
                    { header: t('common.name'), cell: row => row.name },
                    {
                      header: t('fraud.signals.flagged'),
                      align: 'right',
                      cell: row => row.flagged,
                    },
                    {
                      header: t('fraud.signals.blocked'),
                      align: 'right',
                      cell: row => row.blocked,
                    },
                  ]}
                />
              </Stack>
            ))}
          </SimpleGrid>
        </>
      )}
    </QueryState>
  );
}
