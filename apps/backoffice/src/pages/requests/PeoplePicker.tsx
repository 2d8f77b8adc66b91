import { listedPersonWords, useRead } from '@attendance/client';
import {
  MAX_ENTRY_PEOPLE,
  MAX_PAGE,
  teamRequestCalls,
} from '@attendance/contract';
import { MultiSelect } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface Chosen {
  id: string;
  fullName: string;
}

interface Props {
  value: Chosen[];
  onChange(people: Chosen[]): void;
  error?: ReactNode;
}

const SUGGESTIONS = 30;

/** Picks people one by one, or a whole team, department or branch at once. */
export function PeoplePicker({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed.slice(0, 200), 200);
  const found =
    useRead(
      teamRequestCalls.people,
      { query: { search, limit: MAX_PAGE } },
      { keepLast: true },
    ).data?.items ?? [];
  const chosenIds = value.map(({ id }) => id);
  const others = found.filter(({ id }) => !chosenIds.includes(id));
  const active = others.filter(person => person.active);
  const choose = (people: Chosen[]): void =>
    onChange(people.slice(0, MAX_ENTRY_PEOPLE));
  const known = [...value, ...others];
  return (
    <MultiSelect
      searchable
      clearable
      hidePickedOptions
      name="employeeIds"
      label={t('requests.entry.people')}
      description={t('requests.entry.peopleHint')}
      nothingFoundMessage={t('office.kit.noMatch')}
      clearButtonProps={{ 'aria-label': t('office.kit.clear') }}
      styles={{ pillsList: { maxHeight: 120, overflowY: 'auto' } }}
      error={error}
      data={[
        ...(active.length > 1
          ? [
              {
                value: 'all',
                label: t('requests.entry.addAll', { number: active.length }),
              },
            ]
          : []),
        ...value.map(({ id, fullName }) => ({ value: id, label: fullName })),
        ...others.slice(0, SUGGESTIONS).map(person => ({
          value: person.id,
          label: listedPersonWords(person),
        })),
      ]}
      filter={({ options }) => options}
      searchValue={typed}
      onSearchChange={setTyped}
      value={chosenIds}
      onChange={ids =>
        choose(
          ids.includes('all')
            ? [...value, ...active]
            : known.filter(({ id }) => ids.includes(id)),
        )
      }
    />
  );
}
