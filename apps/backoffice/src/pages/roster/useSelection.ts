import { call } from '@attendance/client';
import {
  MAX_PAGE,
  rosterCalls,
  type ListedEmployee,
  type RosterView,
} from '@attendance/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showFailure } from '../../kit';

export interface Selection {
  people: ListedEmployee[];
  has(person: ListedEmployee): boolean;
  toggle(person: ListedEmployee): void;
  clear(): void;
  /** Everyone whom the filters match, also those not yet scrolled to. */
  selectAll(): void;
  loading: boolean;
}

/** The people ticked in the roster. Another filter or week clears it, so that no action reaches someone who is hidden. */
export function useSelection(view: RosterView): Selection {
  const shown = JSON.stringify(view);
  const [ticked, setTicked] = useState({
    shown,
    people: new Map<string, ListedEmployee>(),
  });
  const choose = (people = new Map<string, ListedEmployee>()): void =>
    setTicked({ shown, people });
  if (ticked.shown !== shown) choose();
  const everyone = useMutation({
    async mutationFn() {
      const all = new Map<string, ListedEmployee>();
      let cursor: string | undefined;
      do {
        const page = await call(rosterCalls.people, {
          query: { ...view, cursor, limit: MAX_PAGE },
        });
        for (const person of page.items) all.set(person.employeeId, person);
        cursor = page.next ?? undefined;
      } while (cursor);
      choose(all);
    },
    onError: showFailure,
  });
  return {
    people: [...ticked.people.values()],
    has: person => ticked.people.has(person.employeeId),
    toggle(person) {
      const next = new Map(ticked.people);
      if (!next.delete(person.employeeId)) next.set(person.employeeId, person);
      choose(next);
    },
    clear: () => choose(),
    selectAll: () => everyone.mutate(),
    loading: everyone.isPending,
  };
}
