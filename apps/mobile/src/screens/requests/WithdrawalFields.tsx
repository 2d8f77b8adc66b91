import { requestWords, useRead } from '@attendance/client';
import { requestCalls } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Text } from '../../components';
import type { PeriodForm } from '../../requesting/usePeriodForm';

export function WithdrawalFields({ form, values }: PeriodForm): ReactElement {
  const { t } = useTranslation();
  const { data: request } = useRead(requestCalls.read, {
    params: { id: values.requestId ?? '' },
  });
  const words = request && requestWords(request);
  const oneDate =
    request && (request.workDate || request.start === request.end);
  return (
    <>
      {words && (
        <Card tone={words.status.tone}>
          <Text variant="label">{`${words.title} · ${words.period}`}</Text>
          <Text variant="caption" color="muted">
            {t('requests.withdraw.message')}
          </Text>
        </Card>
      )}
      {!oneDate && (
        <DateField
          control={form.control}
          name="date"
          label={t('requests.withdraw.from')}
          hint={t('phone.withdraw.fromHint')}
          min={request?.start}
          max={request?.end}
        />
      )}
    </>
  );
}
