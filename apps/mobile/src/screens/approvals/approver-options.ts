import { usePages } from '@attendance/client';
import { approvalCalls, type Approver } from '@attendance/contract';
import { useTranslation } from 'react-i18next';
import type { ListQuery, Option } from '../../components';

/** Approvers and HR users, searched on the server. */
export function useDeciderOptions(
  search: string,
  role?: 'approver',
): ListQuery<Option> {
  const { t } = useTranslation();
  const pages = usePages(
    approvalCalls.approvers,
    { query: { search, role, limit: 50 } },
    { keepLast: true },
  );
  const toOption = (person: Approver): Option => ({
    value: person.id,
    label: person.fullName,
    detail: t(`common.role.${person.role}`),
  });
  return { ...pages, items: pages.items.map(toOption) };
}

export function useApproverOptions(search: string): ListQuery<Option> {
  return useDeciderOptions(search, 'approver');
}
