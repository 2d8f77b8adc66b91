import { briefingFacts, useRead } from '@attendance/client';
import { requestCalls, type LeaveRequest } from '@attendance/contract';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type Size = 'xs' | 'sm';

export function FactLines({
  lines,
  size,
}: {
  lines: { text: string; warns: boolean }[];
  size: Size;
}): ReactNode {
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

/** The balance, who else is off, the real punches and the overtime caps. */
export function Briefing({
  request,
  size,
}: {
  request: LeaveRequest;
  size: Size;
}): ReactNode {
  const { t } = useTranslation();
  const enabled = request.shown === 'whole';
  const { data, error } = useRead(
    requestCalls.briefing,
    { params: { id: request.id } },
    { enabled },
  );
  const lines = data
    ? briefingFacts(request, data)
    : [{ text: error?.message ?? t('common.loading'), warns: false }];
  return enabled && <FactLines lines={lines} size={size} />;
}
