import { useConversation, useRead } from '@attendance/client';
import { MAX_MESSAGE_LENGTH, peopleCalls } from '@attendance/contract';
import { Button, Flex, Group, Textarea } from '@mantine/core';
import { type FormEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Section } from '../../kit';
import { StoredBubble, UnsentBubble } from './bubbles';
import { useOutbox } from './useOutbox';

interface Props {
  employeeId: string;
  typed: string;
  onType(text: string): void;
}

export function HelpThread({ employeeId, typed, onType }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: employee } = useRead(peopleCalls.read, {
    params: { id: employeeId },
  });
  const { thread, unsent, send, retry, discard } = useConversation(
    employeeId,
    useOutbox(employeeId),
  );

  function submit(event: FormEvent): void {
    event.preventDefault();
    send(typed.trim());
    onType('');
  }

  return (
    <Section
      title={employee?.fullName ?? t('support.title')}
      subtitle={[employee?.jobTitle, employee?.branchName]
        .filter(Boolean)
        .join(' · ')}
    >
      <QueryState query={thread}>
        {() => (
          // Reversed, so that it opens at the newest message and stays there.
          <Flex
            direction="column-reverse"
            gap="sm"
            h="max(240px, 100dvh - 400px)"
            role="log"
            aria-label={t('support.title')}
            tabIndex={0}
            style={{ overflowY: 'auto' }}
          >
            {unsent.map(message => (
              <UnsentBubble
                key={message.id}
                message={message}
                onRetry={() => retry(message)}
                onDiscard={() => discard(message)}
              />
            ))}
            {thread.items.map(message => (
              <StoredBubble key={message.id} message={message} />
            ))}
            {thread.hasNextPage && (
              <Button
                variant="default"
                size="xs"
                flex="none"
                onClick={thread.loadMore}
              >
                {t('support.older')}
              </Button>
            )}
          </Flex>
        )}
      </QueryState>
      <form onSubmit={submit}>
        <Group gap="xs" align="flex-end">
          <Textarea
            flex={1}
            rows={2}
            aria-label={t('support.message')}
            placeholder={t('support.message')}
            maxLength={MAX_MESSAGE_LENGTH}
            value={typed}
            onChange={event => onType(event.target.value)}
          />
          <Button type="submit" disabled={!typed.trim()}>
            {t('support.send')}
          </Button>
        </Group>
      </form>
    </Section>
  );
}
