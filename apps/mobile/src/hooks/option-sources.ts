import { identityOf, usePages } from '@attendance/client';
import {
  MAX_PAGE,
  companyCalls,
  peopleCalls,
  type Role,
} from '@attendance/contract';
import { zoneLabel } from '@attendance/rules';
import type { Option } from '../components/inputs/option';
import type { ListQuery } from '../components/list-items/PagedList';

/** Active employees, searched on the server. */
export function useEmployeeOptions(
  search: string,
  role?: Role,
): ListQuery<Option> {
  const pages = usePages(
    peopleCalls.list,
    {
      query: { search: search || undefined, status: 'active', role, limit: 50 },
    },
    { keepLast: true },
  );
  const items = pages.items.map(person => ({
    value: person.id,
    label: person.fullName,
    detail: identityOf(person),
  }));
  return { ...pages, items };
}

export function useBranchOptions(search: string): ListQuery<Option> {
  const pages = usePages(companyCalls.branches, { query: { limit: MAX_PAGE } });
  const items = pages.items
    .filter(
      ({ active, name }) =>
        active && name.toLowerCase().includes(search.toLowerCase()),
    )
    .map(({ id, name, timeZone }) => ({
      value: id,
      label: name,
      detail: zoneLabel(timeZone),
    }));
  return { ...pages, items };
}
