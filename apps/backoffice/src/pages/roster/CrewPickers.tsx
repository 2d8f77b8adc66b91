import type { ListedEmployee } from '@attendance/contract';
import { MultiSelect, ScrollArea } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  crews: string[][];
  /** The members, and whoever else can be chosen. */
  people: ListedEmployee[];
  errorOf?(crew: number): string | undefined;
  onChange(crews: string[][]): void;
  onSearch?(text: string): void;
}

/** Choosing someone for a crew takes them out of any other. */
export function CrewPickers({
  crews,
  people,
  errorOf,
  onChange,
  onSearch,
}: Props): ReactNode {
  const { t } = useTranslation();
  const labels = new Map(
    people.map(({ employeeId, fullName, employeeNumber }) => [
      employeeId,
      employeeNumber ? `${fullName} (${employeeNumber})` : fullName,
    ]),
  );
  const data = [...labels].map(([value, label]) => ({ value, label }));
  function choose(crew: number, ids: string[]): void {
    const chosen = new Set(ids);
    onChange(
      crews.map((members, other) =>
        other === crew ? ids : members.filter(id => !chosen.has(id)),
      ),
    );
  }
  return (
    <ScrollArea.Autosize mah={300}>
      {crews.map((members, crew) => (
        <MultiSelect
          key={crew}
          searchable
          hidePickedOptions
          limit={50}
          mb="xs"
          label={t('roster.crew', { number: crew + 1 })}
          data={data}
          value={members}
          error={errorOf?.(crew)}
          onSearchChange={onSearch}
          onChange={ids => choose(crew, ids)}
        />
      ))}
    </ScrollArea.Autosize>
  );
}
