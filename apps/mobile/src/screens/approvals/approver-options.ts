import { i18n, usePages } from '@attendance/client';
import {
  MAX_PAGE,
  approvalCalls,
  teamRequestCalls,
  type ListedPerson,
} from '@attendance/contract';
import type { ListQuery, Option } from '../../components';

/** The second line tells namesakes apart. */
function optionOf(person: ListedPerson, note: string | false): Option {
  const { id, fullName, employeeNumber, jobTitle, branchName } = person;
  const detail = [employeeNumber, jobTitle, branchName, note]
    .filter(Boolean)
    .join(' · ');
  return { value: id, label: fullName, detail };
}

/** Approvers and HR users, searched on the server. */
export function useDeciderOptions(
  search: string,
  role?: 'approver',
): ListQuery<Option> {
  const pages = usePages(
    approvalCalls.approvers,
    { query: { search, role, limit: 50 } },
    { keepLast: true },
  );
  const items = pages.items.map(person =>
    optionOf(person, i18n.t(`common.role.${person.role}`)),
  );
  return { ...pages, items };
}

export function useApproverOptions(search: string): ListQuery<Option> {
  return useDeciderOptions(search, 'approver');
}

/** Those for whom one may enter requests. */
export function useTeamOptions(search: string): ListQuery<Option> {
  const pages = usePages(
    teamRequestCalls.people,
    { query: { search, limit: MAX_PAGE } },
    { keepLast: true },
  );
  const items = pages.items.map(person =>
    optionOf(person, !person.active && i18n.t('requests.entry.left')),
  );
  return { ...pages, items };
}
