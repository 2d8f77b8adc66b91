import { usePages } from '@attendance/client';
import { companyCalls, type AuditFilter } from '@attendance/contract';
import { Text } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable, PersonCell, useFormat } from '../../kit';
import { useAuditValues } from './useAuditValues';
import { useAuditWords } from './useAuditWords';

export function AuditTable(filter: Partial<AuditFilter>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const inWords = useAuditWords();
  const valuesOf = useAuditValues();
  const entries = usePages(
    companyCalls.audit,
    { query: filter },
    { staleTime: 0 },
  );
  return (
    <PagedTable
      label={t('office.audit.title')}
      query={entries}
      rowKey={entry => entry.id}
      empty={{ icon: ScrollText, title: t('office.audit.empty') }}
      columns={[
        {
          header: t('office.audit.when'),
          width: 210,
          cell: entry => format.instant(entry.at),
        },
        {
          header: t('office.audit.who'),
          width: '20%',
          cell: entry => entry.actorName ?? t('office.audit.system'),
        },
        {
          header: t('office.audit.what'),
          cell: entry => (
            <>
              <PersonCell {...inWords(entry)} />
              {valuesOf(entry).map(line => (
                <Text key={line} size="sm">
                  {line}
                </Text>
              ))}
            </>
          ),
        },
      ]}
    />
  );
}
