import { call } from '@attendance/client';
import {
  MAX_PAGE,
  rosterCalls,
  type ListedEmployee,
} from '@attendance/contract';
import type { DateRange } from '@attendance/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showFailure } from '../../kit';
import { usePeopleFilter } from './PeopleFilters';

export interface Selection {
  people: ListedEmployee[];
  has(person: ListedEmployee): boolean;
  toggle(person: ListedEmployee): void;
  clear(): void;
  /** Everyone whom the filters match, also those not yet scrolled to. */
  selectAll(): void;
  loading: boolean;
}

/** The people ticked in the roster. They stay ticked while the filters change. */
export function useSelection(range: DateRange): Selection {
  const filter = usePeopleFilter();
  const [chosen, choose] = useState(new Map<string, ListedEmployee>());
  const everyone = useMutation({
    async mutationFn() {
      const all = new Map(chosen);
      let cursor: string | undefined;
      do {
        const page = await call(rosterCalls.grid, {
          query: { ...filter, ...range, cursor, limit: MAX_PAGE },
        });
        for (const person of page.items) all.set(person.employeeId, person);
        cursor = page.next ?? undefined;
      } while (cursor);
      choose(all);
    },
    onError: showFailure,
  });
  return {
    people: [...chosen.values()],
    has: person => chosen.has(person.employeeId),
    toggle(person) {
      const next = new Map(chosen);
      if (!next.delete(person.employeeId)) next.set(person.employeeId, person);
      choose(next);
    },
    clear: () => choose(new Map()),
    selectAll: () => everyone.mutate(),
    loading: everyone.isPending,
  };
}
