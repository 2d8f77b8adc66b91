import {
  TERMINAL_TONES,
  terminalIssues,
  terminalTime,
  useTerminals,
} from '@attendance/client';
import type { Terminal } from '@attendance/contract';
import { Group } from '@mantine/core';
import { Fingerprint } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { PagedTable, PersonCell, StatusBadge } from '../../kit';

export function TerminalStatus({
  status,
}: Pick<Terminal, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge tone={TERMINAL_TONES[status]}>
      {t(`terminals.status.${status}`)}
    </StatusBadge>
  );
}

export function TerminalsTable(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <PagedTable<Terminal>
      label={t('terminals.title')}
      query={useTerminals()}
      rowKey={terminal => terminal.id}
      onOpen={({ id }) => navigate(`/terminals/${id}`)}
      empty={{
        icon: Fingerprint,
        title: t('terminals.empty'),
        hint: t('terminals.emptyHint'),
      }}
      columns={[
        {
          header: t('terminals.terminal'),
          cell: ({ name, branchName, kind }) => (
            <PersonCell
              name={name}
              details={[branchName, t(`terminals.kind.${kind}`)]}
            />
          ),
        },
        {
          header: t('common.status'),
          cell: ({ status }) => <TerminalStatus status={status} />,
        },
        {
          header: t('terminals.lastContact'),
          cell: row => terminalTime(row.lastContactAt, row.timeZone),
        },
        {
          header: t('terminals.lastScan'),
          cell: row => terminalTime(row.lastScanAt, row.timeZone),
        },
        {
          header: t('terminals.attention'),
          width: '30%',
          cell: terminal => (
            <Group gap={4}>
              {terminalIssues(terminal).map(({ tone, title }) => (
                <StatusBadge key={title} tone={tone}>
                  {title}
                </StatusBadge>
              ))}
            </Group>
          ),
        },
      ]}
    />
  );
}
