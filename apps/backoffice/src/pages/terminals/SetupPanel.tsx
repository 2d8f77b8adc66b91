import { terminalSetup, useWrite } from '@attendance/client';
import { terminalCalls, type TerminalDetail } from '@attendance/contract';
import { Button, Code, Group } from '@mantine/core';
import { X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Facts, IconButton, Note, Section } from '../../kit';

export function SetupPanel({
  terminal,
}: {
  terminal: TerminalDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { where, settings, cautions, renewal } = terminalSetup(terminal);
  const params = { id: terminal.id };
  const [renewing, setRenewing] = useState(false);
  const [distrusting, setDistrusting] = useState<string>();
  const renew = useWrite(terminalCalls.renewSecret);
  const decide = useWrite(terminalCalls.decideAddress);
  return (
    <>
      <Section
        title={t(`terminals.kind.${terminal.kind}`)}
        subtitle={where}
        actions={
          renewal && (
            <Button variant="default" onClick={() => setRenewing(true)}>
              {renewal.title}
            </Button>
          )
        }
      >
        <Facts
          facts={settings.map(([label, value]) => [
            label,
            <Code key={label} fz="md" style={{ overflowWrap: 'anywhere' }}>
              {value}
            </Code>,
          ])}
        />
        {cautions.map(caution => (
          <Note key={caution} tone="info">
            {caution}
          </Note>
        ))}
      </Section>
      <Section
        title={t('terminals.setup.trusted')}
        subtitle={t('terminals.setup.trustedHint')}
      >
        {terminal.trustedAddresses.map(address => (
          <Group key={address} gap="xs">
            <Code fz="md">{address}</Code>
            <IconButton
              icon={X}
              label={t('terminals.setup.distrust', { address })}
              onClick={() => setDistrusting(address)}
            />
          </Group>
        ))}
      </Section>
      {renewing && renewal && (
        <ConfirmDialog
          title={renewal.title}
          action={renewal.title}
          danger
          onConfirm={() => renew.mutateAsync({ params })}
          onClose={() => setRenewing(false)}
        >
          {renewal.message}
        </ConfirmDialog>
      )}
      {distrusting && (
        <ConfirmDialog
          title={t('terminals.setup.distrust', { address: distrusting })}
          action={t('common.delete')}
          danger
          onConfirm={() =>
            decide.mutateAsync({
              params,
              body: { address: distrusting, action: 'forget' },
            })
          }
          onClose={() => setDistrusting(undefined)}
        >
          {t('terminals.setup.distrustHint')}
        </ConfirmDialog>
      )}
    </>
  );
}
