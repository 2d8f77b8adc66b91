import { RECHECK_TERMINALS, terminalFacts, useRead } from '@attendance/client';
import { terminalCalls, type TerminalDetail } from '@attendance/contract';
import { Button, Group, Paper } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Facts, Page, PageTabs, QueryState } from '../../kit';
import { CommandsPanel } from './CommandsPanel';
import { HeldScansTable } from './HeldScansTable';
import { ImportPanel } from './ImportPanel';
import { LogTable } from './LogTable';
import { MissingNumbers } from './MissingNumbers';
import { PinsTable } from './PinsTable';
import { SetupPanel } from './SetupPanel';
import { TerminalDialog } from './TerminalDialog';
import { TerminalIssues } from './TerminalIssues';
import { TerminalStatus } from './TerminalsTable';

const KIOSK_TABS = ['setup', 'held'];

export default function TerminalPage(): ReactNode {
  const { id = '' } = useParams();
  const terminal = useRead(
    terminalCalls.read,
    { params: { id } },
    RECHECK_TERMINALS,
  );
  return (
    <QueryState query={terminal}>
      {found => <LoadedTerminal terminal={found} />}
    </QueryState>
  );
}

function LoadedTerminal({ terminal }: { terminal: TerminalDetail }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { id, kind } = terminal;
  const commands = {
    id: 'commands',
    label: t('terminals.commands.title'),
    content: <CommandsPanel terminal={terminal} />,
  };
  return (
    <Page
      title={terminal.name}
      back={{ to: '/terminals', label: t('terminals.title') }}
      subtitle={
        <Group gap="xs">
          <TerminalStatus status={terminal.status} />
          {terminal.branchName} · {t(`terminals.kind.${kind}`)}
        </Group>
      }
      actions={
        <Button variant="default" onClick={() => setEditing(true)}>
          {t('common.edit')}
        </Button>
      }
    >
      <Paper p="md">
        <Facts columns={4} facts={terminalFacts(terminal)} />
      </Paper>
      <TerminalIssues terminal={terminal} />
      {kind === 'kiosk' && <MissingNumbers branchId={terminal.branchId} />}
      <PageTabs
        tabs={[
          {
            id: 'setup',
            label: t(
              kind === 'kiosk'
                ? 'terminals.kiosk.setup'
                : 'terminals.setup.title',
            ),
            content: <SetupPanel terminal={terminal} />,
          },
          {
            id: 'pins',
            label: t('terminals.pins.title'),
            content: <PinsTable terminalId={id} />,
          },
          {
            id: 'held',
            label: t('terminals.held.title'),
            content: <HeldScansTable terminalId={id} />,
          },
          {
            id: 'import',
            label: t('terminals.import.title'),
            content: <ImportPanel terminalId={id} />,
          },
          ...(kind === 'zkteco' ? [commands] : []),
          {
            id: 'log',
            label: t('terminals.log.title'),
            content: <LogTable terminal={terminal} />,
          },
        ].filter(tab => kind !== 'kiosk' || KIOSK_TABS.includes(tab.id))}
      />
      {editing && (
        <TerminalDialog
          id={id}
          draft={terminal}
          onClose={() => setEditing(false)}
        />
      )}
    </Page>
  );
}
