import { useLanguage } from '@attendance/client';
import { formatWeekday } from '@attendance/rules';
import type { ReactElement } from 'react';
import { ChoicesInput } from './ChoiceInput';
import type { FieldProps } from './FieldFrame';
import { bound } from './fields';

interface Props extends FieldProps {
  /** ISO weekdays, or null for none. */
  value: number[] | null | undefined;
  onChange(days: number[] | null): void;
}

function WorkWeekInput({ onChange, ...props }: Props): ReactElement {
  const language = useLanguage();
  const options = [1, 2, 3, 4, 5, 6, 7].map(day => ({
    value: day,
    label: formatWeekday(day, language),
  }));
  return (
    <ChoicesInput
      {...props}
      options={options}
      onChange={days => onChange(days.length > 0 ? days : null)}
    />
  );
}

export const WorkWeekField = bound(WorkWeekInput);
