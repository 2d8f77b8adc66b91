import { requestWords, useRead } from '@attendance/client';
import { approvalCalls } from '@attendance/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useMe } from '../../hooks/useMe';
import { useOpenRequest } from '../../requesting/useOpenRequest';

/** The swaps that wait for an employee's answer. Approvers find theirs in Approvals. */
export function SwapPrompt(): ReactNode {
  const { t } = useTranslation();
  const open = useOpenRequest();
  const { data } = useRead(
    approvalCalls.inbox,
    { query: { limit: 3 } },
    { enabled: useMe().role === 'employee' },
  );
  return data?.items.map(request => (
    <Banner
      key={request.id}
      tone="warn"
      icon={ArrowLeftRight}
      title={t('phone.swap.asks', { name: request.employeeName })}
      message={requestWords(request).period}
      action={{ label: t('phone.swap.answer'), onPress: () => open(request) }}
    />
  ));
}
