import {
  requestWords,
  waitedWords,
  waitingWords,
  type RequestMark,
} from '@attendance/client';
import type { LeaveRequest } from '@attendance/contract';
import { Stack, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonCell, StatusBadge, useUrlState, type Column } from '../../kit';

export function MarkBadge({ label, tone }: RequestMark): ReactNode {
  return (
    <StatusBadge tone={tone === 'neutral' ? 'muted' : tone}>
      {label}
    </StatusBadge>
  );
}

/** The request whose dialog is open. It lives in the address, so that a notice can link to it. */
export function useOpenRequest(): ReturnType<typeof useUrlState> {
  return useUrlState('request');
}

/** The same for requests that were entered together. */
export function useOpenEntry(): ReturnType<typeof useUrlState> {
  return useUrlState('entry');
}

/** On a phone, a row's cells stand under each other in one column. */
export function useStackedWhenNarrow(
  columns: Column<LeaveRequest>[],
): Column<LeaveRequest>[] {
  const { t } = useTranslation();
  const narrow = useMediaQuery('(max-width: 48em)', undefined, {
    getInitialValueInEffect: false,
  });
  const cell = (request: LeaveRequest): ReactNode => (
    <Stack gap={4}>
      {columns.map(column => (
        <div key={column.header}>{column.cell(request)}</div>
      ))}
    </Stack>
  );
  return narrow ? [{ header: t('requests.detail'), cell }] : columns;
}

export function useRequestColumns(): Record<
  'employee' | 'what' | 'reason' | 'status',
  Column<LeaveRequest>
> {
  const { t } = useTranslation();
  return {
    employee: {
      header: t('common.employee'),
      cell: request => (
        <PersonCell
          name={request.employeeName}
          details={[waitedWords(request)]}
        />
      ),
    },
    what: {
      header: t('requests.detail'),
      cell(request) {
        const { title, period, amount } = requestWords(request);
        return <PersonCell name={title} details={[period, amount]} />;
      },
    },
    reason: {
      header: t('common.reason'),
      width: '30%',
      cell: request => (
        <Text size="sm" lineClamp={2}>
          {request.reason}
        </Text>
      ),
    },
    status: {
      header: t('common.status'),
      cell: request => (
        <>
          <MarkBadge {...requestWords(request).status} />
          <Text size="xs" c={request.stuck ? 'red' : 'dimmed'}>
            {waitingWords(request)}
          </Text>
        </>
      ),
    },
  };
}
