import { MonthText } from '@attendance/contract';
import { addMonths, type Month } from '@attendance/rules';
import { Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { useFormat } from './useFormat';
import { useUrlState } from './useUrlState';

/** The month in the address, or else the running one. */
export function useMonth(): [Month, (month: Month) => void] {
  const { thisMonth } = useFormat();
  const [month, setMonth] = useUrlState('month');
  return [MonthText.safeParse(month).data ?? thisMonth, setMonth];
}

export function MonthSwitcher({
  month,
  onChange,
}: {
  month: Month;
  onChange(month: Month): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Group gap={0} wrap="nowrap">
      <IconButton
        icon={ChevronLeft}
        label={t('office.kit.previousMonth')}
        onClick={() => onChange(addMonths(month, -1))}
      />
      <Text fw={700} c="green" ta="center" miw={140} aria-live="polite">
        {format.month(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('office.kit.nextMonth')}
        onClick={() => onChange(addMonths(month, 1))}
      />
    </Group>
  );
}
