import {
  MAX_PAGE,
  terminalCalls,
  type NewCommand,
  type TerminalCommand,
} from '@attendance/contract';
import { useRead, useWrite } from '../hooks';
import { i18n } from '../i18n';

export const COMMAND_TONES = {
  waiting: 'warn',
  sent: 'warn',
  done: 'good',
  failed: 'bad',
  cancelled: 'warn',
} as const;

const MOST_NAMED = 10;

export interface CommandOffer {
  kind: NewCommand['kind'];
  title: string;
  explanation: string;
  /** Left out where HR must first choose dates. */
  command?: NewCommand;
}

export function commandStatusText({ status, result }: TerminalCommand): string {
  const word = i18n.t(`terminals.commands.status.${status}`);
  return result ? `${word} (${result})` : word;
}

/** The commands that make sense for a terminal now, and how to send one. */
export function useTerminalCommands(
  id: string,
  onQueued: (message: string) => void,
): { offers: CommandOffer[]; send(command: NewCommand): Promise<unknown> } {
  const { t } = i18n;
  const query = { terminalId: id, show: 'leavers', limit: MAX_PAGE } as const;
  const leavers = useRead(terminalCalls.pins, { query }).data?.items ?? [];
  const write = useWrite(terminalCalls.command, {
    onSuccess: ({ queued, skipped }) => {
      const more =
        skipped.length > MOST_NAMED ? ` (+${skipped.length - MOST_NAMED})` : '';
      const names = skipped.slice(0, MOST_NAMED).join(', ') + more;
      const missed = names && t('terminals.commands.skipped', { names });
      onQueued(
        `${t('terminals.commands.queued', { queued })} ${missed}`.trim(),
      );
    },
  });
  const names = leavers
    .map(pin => `${pin.employee?.fullName} (${pin.pin})`)
    .join(', ');
  const offer = (
    kind: NewCommand['kind'],
    command?: NewCommand,
  ): CommandOffer => ({
    kind,
    command,
    title: t(`terminals.commands.kind.${kind}`),
    explanation: t(`terminals.commands.explain.${kind}`, { names }),
  });
  const pins = leavers.map(({ pin }) => pin);
  return {
    offers: [
      offer('send_people', { kind: 'send_people' }),
      offer('ask_people', { kind: 'ask_people' }),
      offer('resend'),
      ...(pins.length > 0
        ? [offer('remove_leavers', { kind: 'remove_leavers', pins })]
        : []),
    ],
    send: body => write.mutateAsync({ params: { id }, body }),
  };
}
