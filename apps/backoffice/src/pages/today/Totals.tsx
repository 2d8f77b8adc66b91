import type { BoardCounts } from '@attendance/contract';
import { SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TONE_COLOURS, useFormat } from '../../kit';
import classes from './board.module.css';
import { SHOWN_STATES, STATE_TONES, type Selection } from './states';

interface Props {
  counts: BoardCounts;
  onSelect(selection: Selection): void;
}

export function Totals({ counts, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SimpleGrid cols={{ base: 2, xs: 4, lg: SHOWN_STATES.length }} spacing="xs">
      {SHOWN_STATES.map(state => (
        <UnstyledButton
          key={state}
          className={classes.tile}
          onClick={() => onSelect({ state })}
        >
          <Text component="span" display="block" size="sm" c="dimmed">
            {t(`office.today.state.${state}`)}
          </Text>
          <Text
            component="span"
            fz={30}
            lh={1.25}
            fw={700}
            c={counts[state] > 0 ? TONE_COLOURS[STATE_TONES[state]] : 'dimmed'}
          >
            {format.number(counts[state])}
          </Text>
        </UnstyledButton>
      ))}
    </SimpleGrid>
  );
}
