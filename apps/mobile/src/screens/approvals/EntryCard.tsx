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
export function EntryCard({
  request,
  entry: { id, size: number },
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { title, period } = requestWords(request);
  return (
    <Card tone="warn">
      <Stack gap={0}>
        <Text variant="title">{`${title} · ${t('requests.entry.several', { number })}`}</Text>
        <Text>{period}</Text>
        <Text color="muted" numberOfLines={3}>
          {`${request.enteredByName ?? request.employeeName}: ${request.reason}`}
        </Text>
      </Stack>
      <Button
        compact
        label={t('requests.entry.open', { number })}
        onPress={() => navigation.navigate('Entry', { id })}
      />
    </Card>
  );
}
