import { usePages } from '@attendance/client';
import { companyCalls } from '@attendance/contract';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable, PersonCell, useFormat } from '../../kit';
import { useAuditWords } from './useAuditWords';

export function AuditTable({
  subjectId,
}: {
  subjectId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const inWords = useAuditWords();
  const entries = usePages(
    companyCalls.audit,
    { query: { subjectId } },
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
          cell: entry => <PersonCell {...inWords(entry)} />,
        },
      ]}
    />
  );
}
