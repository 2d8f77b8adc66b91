import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  name: string;
  /** Shown under the name. Blank ones are left out. */
  details?: (string | null | undefined)[];
}

export function PersonCell({ name, details = [] }: Props): ReactNode {
  return (
    <>
      <Text component="span" display="block" size="sm" fw={500}>
        {name}
      </Text>
      <Text component="span" display="block" size="xs" c="dimmed">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}
