import { Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../kit';

interface Props {
  unit: 'Week' | 'Year';
  onStep(step: -1 | 1): void;
  children: ReactNode;
}

export function Stepper({ unit, onStep, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap={4} wrap="nowrap">
      <IconButton
        icon={ChevronLeft}
        label={t(`roster.previous${unit}`)}
        onClick={() => onStep(-1)}
      />
      <Text fw={700} c="green" aria-live="polite">
        {children}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`roster.next${unit}`)}
        onClick={() => onStep(1)}
      />
    </Group>
  );
}
