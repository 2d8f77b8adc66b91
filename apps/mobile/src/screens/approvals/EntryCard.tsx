import { requestWords } from '@attendance/client';
import type { LeaveRequest } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '../../components';
import { useStack } from '../../navigation/routes';

interface Props {
  /** Any one of them. */
  request: LeaveRequest;
  entry: NonNullable<LeaveRequest['entry']>;
}

/** Stands in the inbox for all the requests that were entered together. */
export function EntryCard({ request, entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, period } = requestWords(request);
  return (
    <Card tone="warn">
      <Stack gap={0}>
        <Text variant="title">{`${title} · ${t('requests.entry.several', { number: entry.size })}`}</Text>
        <Text>{period}</Text>
        <Text color="muted" numberOfLines={3}>
          {`${request.enteredByName ?? request.employeeName}: ${request.reason}`}
        </Text>
      </Stack>
      <EntryButton {...entry} />
    </Card>
  );
}

export function EntryButton({ id, size }: Props['entry']): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <Button
      compact
      variant="secondary"
      label={t('requests.entry.open', { number: size })}
      onPress={() => navigation.navigate('Entry', { id }, { pop: true })}
    />
  );
}
