import type { UnsentMessage } from '@attendance/client';
import type { SupportMessage } from '@attendance/contract';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../kit';

interface BubbleProps {
  text: string;
  fromHr: boolean;
  /** What stands under the bubble. */
  children: ReactNode;
}

function Bubble({ text, fromHr, children }: BubbleProps): ReactNode {
  return (
    <Stack gap={2} align={fromHr ? 'flex-end' : 'flex-start'}>
      <Text
        size="sm"
        px="sm"
        py="xs"
        maw="85%"
        bdrs="md"
        bg={
          fromHr
            ? 'var(--mantine-color-green-light)'
            : 'var(--mantine-color-gray-light)'
        }
        style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {text}
      </Text>
      {children}
    </Stack>
  );
}

export function StoredBubble({
  message,
}: {
  message: SupportMessage;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fromHr = message.from === 'agent';
  return (
    <Bubble text={message.text} fromHr={fromHr}>
      <Text size="xs" c="dimmed">
        {message.authorName} · {format.instant(message.at)}
        {fromHr && message.read && ` · ${t('support.seen')}`}
      </Text>
    </Bubble>
  );
}

interface UnsentProps {
  message: UnsentMessage;
  onRetry(): void;
  onDiscard(): void;
}

export function UnsentBubble({
  message: { text, error },
  onRetry,
  onDiscard,
}: UnsentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Bubble text={text} fromHr>
      <Text size="xs" c={error ? 'red' : 'dimmed'}>
        {error ? `${t('support.notSent')}. ${error}` : t('support.sending')}
      </Text>
      {error && (
        <Group gap="xs">
          <Button size="xs" variant="default" onClick={onDiscard}>
            {t('common.delete')}
          </Button>
          <Button size="xs" variant="default" onClick={onRetry}>
            {t('common.retry')}
          </Button>
        </Group>
      )}
    </Bubble>
  );
}
