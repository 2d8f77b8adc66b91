import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  initial?: string;
  /** Called once typing pauses. */
  onSearch(text: string): void;
}

export function SearchBox({ label, initial, onSearch }: Props): ReactNode {
  const search = useDebouncedCallback(onSearch, 200);
  return (
    <TextInput
      type="search"
      w={300}
      maw="100%"
      maxLength={200}
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      defaultValue={initial}
      onChange={event => search(event.target.value.trim())}
    />
  );
}
