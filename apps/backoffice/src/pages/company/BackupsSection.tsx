import { useRead } from '@attendance/client';
import { operationCalls } from '@attendance/contract';
import { Alert } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts, QueryState, Section, useFormat } from '../../kit';

export function BackupsSection(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <QueryState query={useRead(operationCalls.backups)}>
      {({ kept, lastAt, nextAt, failure }) => (
        <Section
          title={t('office.backups.title')}
          subtitle={
            kept > 0
              ? t('office.backups.kept', { kept })
              : t('office.backups.off')
          }
        >
          {kept > 0 && failure && (
            <Alert color="red" title={t('office.backups.failed')}>
              {failure}
            </Alert>
          )}
          <Facts
            facts={[
              [
                t('office.backups.last'),
                lastAt ? format.instant(lastAt) : t('office.backups.none'),
              ],
              [t('office.backups.next'), nextAt && format.instant(nextAt)],
            ]}
          />
        </Section>
      )}
    </QueryState>
  );
}
