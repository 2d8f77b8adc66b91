import { describeCaller, useUnregisteredTerminals } from '@attendance/client';
import type { TerminalFields } from '@attendance/contract';
import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, Page, PageTabs, Toolbar, useMe, useUrlState } from '../../kit';
import { HeldScansTable } from './HeldScansTable';
import { ImportAnywhere } from './ImportPanel';
import { PinsTable } from './PinsTable';
import { TerminalDialog } from './TerminalDialog';
import { TerminalsTable } from './TerminalsTable';

export default function TerminalsPage(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useMe();
  const [adding, setAdding] = useState<Partial<TerminalFields>>();
  const [tab = 'terminals'] = useUrlState('tab');
  const { callers, toggle } = useUnregisteredTerminals();
  return (
    <Page
      title={t('terminals.title')}
      subtitle={t('terminals.hint')}
      actions={
        <>
          <Button
            variant="default"
            onClick={() => setAdding({ kind: 'kiosk' })}
          >
            {t('terminals.kiosk.add')}
          </Button>
          <Button
            variant={tab === 'terminals' ? 'filled' : 'default'}
            onClick={() => setAdding({})}
          >
            {t('terminals.add')}
          </Button>
        </>
      }
    >
      {callers.map((caller, index) => {
        const { title, message, draft } = describeCaller(caller, timeZone);
        return (
          <Note key={index} tone="info" title={title}>
            <Group gap="xs" justify="space-between">
              {message}
              <Button
                size="xs"
                variant="default"
                onClick={() => setAdding(draft)}
              >
                {t('terminals.unregistered.register')}
              </Button>
            </Group>
          </Note>
        );
      })}
      {toggle && (
        <Toolbar>
          <Button size="xs" variant="default" onClick={toggle.flip}>
            {toggle.label}
          </Button>
        </Toolbar>
      )}
      <PageTabs
        tabs={[
          {
            id: 'terminals',
            label: t('terminals.title'),
            content: <TerminalsTable />,
          },
          {
            id: 'pins',
            label: t('terminals.pins.title'),
            content: <PinsTable />,
          },
          {
            id: 'held',
            label: t('terminals.held.title'),
            content: <HeldScansTable />,
          },
          {
            id: 'import',
            label: t('terminals.import.title'),
            content: <ImportAnywhere />,
          },
        ]}
      />
      {adding && (
        <TerminalDialog draft={adding} onClose={() => setAdding(undefined)} />
      )}
    </Page>
  );
}
