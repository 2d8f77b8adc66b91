import {
  COMMAND_TONES,
  commandStatusText,
  usePages,
  useSchemaForm,
  useTerminalCommands,
  type CommandOffer,
} from '@attendance/client';
import {
  ResendRange,
  terminalCalls,
  type NewCommand,
  type Terminal,
  type TerminalCommand,
} from '@attendance/contract';
import { addDays } from '@attendance/rules';
import { Button, Text } from '@mantine/core';
import { Send } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  DateField,
  FormDialog,
  Note,
  PagedTable,
  StatusBadge,
  Toolbar,
  useFormat,
} from '../../kit';

export function CommandsPanel({ terminal }: { terminal: Terminal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState<CommandOffer>();
  const [outcome, setOutcome] = useState<string>();
  const { offers, send } = useTerminalCommands(terminal.id, setOutcome);
  const commands = usePages(terminalCalls.commands, {
    params: { id: terminal.id },
  });
  return (
    <>
      <Toolbar>
        {offers.map(offer => (
          <Button
            key={offer.kind}
            variant="default"
            onClick={() => setOpen(offer)}
          >
            {offer.title}
          </Button>
        ))}
      </Toolbar>
      {outcome && <Note tone="info">{outcome}</Note>}
      <PagedTable<TerminalCommand>
        label={t('terminals.commands.title')}
        query={commands}
        rowKey={command => command.id}
        empty={{
          icon: Send,
          title: t('terminals.commands.empty'),
          hint: t('terminals.commands.emptyHint'),
        }}
        columns={[
          {
            header: t('terminals.commands.command'),
            cell: ({ kind }) => t(`terminals.commands.kind.${kind}`),
          },
          {
            header: t('terminals.commands.about'),
            cell: command => command.subject,
          },
          {
            header: t('common.date'),
            cell: command =>
              format.instant(command.createdAt, terminal.timeZone),
          },
          {
            header: t('common.status'),
            cell: command => (
              <StatusBadge tone={COMMAND_TONES[command.status]}>
                {commandStatusText(command)}
              </StatusBadge>
            ),
          },
        ]}
      />
      {open && (
        <CommandDialog
          offer={open}
          send={send}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

interface DialogProps {
  offer: CommandOffer;
  send(command: NewCommand): Promise<unknown>;
  onClose(): void;
}

function CommandDialog({ offer, send, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormat();
  const form = useSchemaForm(ResendRange, {
    from: addDays(today, -7),
    to: today,
  });
  const { title, explanation, command } = offer;
  const dialog = { title, onClose, action: t('terminals.commands.send') };
  if (command) {
    return (
      <ConfirmDialog
        {...dialog}
        danger={command.kind === 'remove_leavers'}
        onConfirm={() => send(command)}
      >
        {explanation}
      </ConfirmDialog>
    );
  }
  return (
    <FormDialog
      {...dialog}
      form={form}
      onSubmit={range => send({ kind: 'resend', ...range })}
    >
      <Text>{explanation}</Text>
      <DateField form={form} name="from" label={t('terminals.commands.from')} />
      <DateField form={form} name="to" label={t('terminals.commands.to')} />
    </FormDialog>
  );
}
