import {
  COMMAND_TONES,
  commandStatusText,
  terminalTime,
  usePages,
  useSchemaForm,
  useTerminalCommands,
  type CallError,
  type CommandOffer,
} from '@attendance/client';
import {
  ResendRange,
  terminalCalls,
  type NewCommand,
} from '@attendance/contract';
import { addDays, dateAt, type Zone } from '@attendance/rules';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Chip,
  DateField,
  ErrorBanner,
  Page,
  PagedList,
  Row,
  BottomSheet,
  Stack,
  Text,
  confirm,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';

export function TerminalCommandsScreen({
  route,
}: ScreenProps<'TerminalCommands'>): ReactElement {
  const { t } = useTranslation();
  const { id, zone } = route.params;
  const [outcome, setOutcome] = useState<string>();
  const [dating, setDating] = useState<CommandOffer>();
  const { offers, send } = useTerminalCommands(id, setOutcome);
  const commands = usePages(terminalCalls.commands, { params: { id } });

  function choose(offer: CommandOffer): void {
    const { title, explanation: message, command } = offer;
    if (!command) return setDating(offer);
    void confirm({
      title,
      message,
      confirmLabel: t('terminals.commands.send'),
      danger: command.kind === 'remove_leavers',
      action: () => send(command),
    });
  }

  return (
    <Page title={t('terminals.commands.title')} scroll={false}>
      <PagedList
        query={commands}
        keyOf={command => String(command.id)}
        gap={0}
        header={
          <Stack gap={8}>
            {offers.map(offer => (
              <Button
                key={offer.kind}
                compact
                variant="secondary"
                label={offer.title}
                onPress={() => choose(offer)}
              />
            ))}
            {outcome && <Banner message={outcome} />}
          </Stack>
        }
        empty={{
          icon: Send,
          title: t('terminals.commands.empty'),
          message: t('terminals.commands.emptyHint'),
        }}
        renderItem={command => (
          <Row
            title={
              command.subject || t(`terminals.commands.kind.${command.kind}`)
            }
            subtitle={`${t(`terminals.commands.kind.${command.kind}`)}\n${terminalTime(command.createdAt, zone)}`}
            trailing={
              <Chip
                label={commandStatusText(command)}
                tone={COMMAND_TONES[command.status]}
              />
            }
          />
        )}
      />
      {dating && (
        <ResendSheet
          offer={dating}
          zone={zone}
          send={send}
          onClose={() => setDating(undefined)}
        />
      )}
    </Page>
  );
}

interface BottomSheetProps {
  offer: CommandOffer;
  zone: Zone;
  send(command: NewCommand): Promise<unknown>;
  onClose(): void;
}

function ResendSheet({
  offer,
  zone,
  send,
  onClose,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = dateAt(Date.now(), zone);
  const [error, setError] = useState<CallError>();
  const { control, handleSubmit, formState } = useSchemaForm(ResendRange, {
    from: addDays(today, -7),
    to: today,
  });
  const submit = handleSubmit(range =>
    send({ kind: 'resend', ...range }).then(onClose, setError),
  );
  return (
    <BottomSheet
      title={offer.title}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('terminals.commands.send')}
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="muted">{offer.explanation}</Text>
      <DateField
        control={control}
        name="from"
        label={t('terminals.commands.from')}
      />
      <DateField
        control={control}
        name="to"
        label={t('terminals.commands.to')}
      />
    </BottomSheet>
  );
}
