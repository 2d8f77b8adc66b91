import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  facts: [label: string, value: ReactNode][];
  columns?: number;
}

/** Labelled values, read-only. */
export function Facts({ facts, columns = 2 }: Props): ReactNode {
  return (
    <SimpleGrid
      component="dl"
      cols={{ base: Math.ceil(columns / 2), xs: columns }}
      m={0}
    >
      {facts.map(([label, value]) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="dd">{value ?? '–'}</Text>
        </div>
      ))}
    </SimpleGrid>
  );
}
