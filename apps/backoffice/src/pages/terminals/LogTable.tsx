import { usePages } from '@attendance/client';
import {
  terminalCalls,
  type Terminal,
  type TerminalLogEntry,
} from '@attendance/contract';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedTable, useFormat } from '../../kit';

export function LogTable({ terminal }: { terminal: Terminal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedTable<TerminalLogEntry>
      label={t('terminals.log.title')}
      query={usePages(terminalCalls.log, { params: { id: terminal.id } })}
      rowKey={entry => entry.id}
      empty={{
        icon: ScrollText,
        title: t('terminals.log.empty'),
        hint: t('terminals.log.emptyHint'),
      }}
      columns={[
        {
          header: t('terminals.log.what'),
          cell: ({ code }) => t(`terminals.log.code.${code}`),
        },
        { header: t('terminals.log.text'), cell: entry => entry.text },
        {
          header: t('terminals.log.received'),
          cell: entry => format.instant(entry.receivedAt, terminal.timeZone),
        },
      ]}
    />
  );
}
