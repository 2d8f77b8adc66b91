import { briefingFacts, useRead } from '@attendance/client';
import { requestCalls, type LeaveRequest } from '@attendance/contract';
import { Text } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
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
  // An order can list a thousand people, and each row is a call of its own.
  const { ref, inViewport } = useInViewport<HTMLDivElement>();
  const { data, error } = useRead(
    requestCalls.briefing,
    { params: { id: request.id } },
    { enabled: inViewport },
  );
  const lines = data
    ? briefingFacts(request, data)
    : [{ text: error?.message ?? t('common.loading'), warns: false }];
  return (
    request.shown === 'whole' && (
      <div ref={ref}>
        <FactLines lines={lines} size={size} />
      </div>
    )
  );
}
