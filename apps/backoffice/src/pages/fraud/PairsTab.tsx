import {
  pairPhotos,
  useJustAppeared,
  usePages,
  useWrite,
} from '@attendance/client';
import { signalCalls } from '@attendance/contract';
import { Anchor, Button, Stack } from '@mantine/core';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { PagedTable, StatusBadge, showFailure } from '../../kit';
import { Photos } from './Photos';

export function PairsTab(): ReactNode {
  const { t } = useTranslation();
  const allow = useWrite(signalCalls.allowPair);
  const pairs = usePages(signalCalls.pairs);
  const unseen = useJustAppeared(
    pairs.items.map(({ id, allowed }) => `${id} ${allowed}`).join(),
  );
  return (
    <PagedTable
      label={t('fraud.pairs.title')}
      query={pairs}
      rowKey={pair => pair.id}
      empty={{
        icon: Users,
        title: t('fraud.pairs.empty'),
        hint: t('fraud.pairs.emptyHint'),
      }}
      columns={[
        {
          header: t('fraud.pairs.people'),
          width: 220,
          cell: pair => (
            <Stack gap={4}>
              {pair.people.map(({ id, fullName }) => (
                <Anchor key={id} component={Link} to={`/employees/${id}`}>
                  {fullName}
                </Anchor>
              ))}
            </Stack>
          ),
        },
        {
          header: t('common.reason'),
          cell: pair => (
            <Stack gap="xs">
              {t(
                `fraud.pairs.${pair.kind}.${pair.allowed ? 'settled' : 'what'}`,
              )}
              <Photos photos={pairPhotos(pair)} width={100} />
            </Stack>
          ),
        },
        {
          header: t('common.status'),
          width: 160,
          cell: ({ kind, allowed }) => (
            <StatusBadge tone={allowed ? 'good' : 'warn'}>
              {t(allowed ? `fraud.pairs.${kind}.allowed` : 'fraud.pairs.open')}
            </StatusBadge>
          ),
        },
        {
          header: t('common.edit'),
          hideHeader: true,
          align: 'right',
          cell: ({ id, kind, allowed }) => (
            <Button
              size="xs"
              variant="default"
              disabled={unseen || allow.isPending}
              onClick={() =>
                allow.mutate(
                  { params: { id }, body: { allowed: !allowed } },
                  { onError: showFailure },
                )
              }
            >
              {t(allowed ? 'fraud.pairs.undo' : `fraud.pairs.${kind}.allow`)}
            </Button>
          ),
        },
      ]}
    />
  );
}
