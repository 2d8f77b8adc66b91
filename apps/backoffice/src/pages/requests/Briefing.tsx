import { briefingFacts, useRead } from '@attendance/client';
import { requestCalls, type LeaveRequest } from '@attendance/contract';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  request: LeaveRequest;
  size: 'xs' | 'sm';
}

/** The balance, who else is off, the real punches and the overtime caps. */
export function Briefing({ request, size }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useRead(requestCalls.briefing, {
    params: { id: request.id },
  });
  const lines = data
    ? briefingFacts(request, data)
    : [{ text: error?.message ?? t('common.loading'), warns: false }];
  return (
    <div>
      {lines.map(({ text, warns }, index) => (
        <Text key={index} size={size} c={warns ? 'orange' : undefined}>
          {text}
        </Text>
      ))}
    </div>
  );
}
