import type { ReactNode } from 'react';

export interface DateTimeTriggerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`: wall-clock text, in no zone. */
  value: string | null;
  onChange(value: string): void;
  label: string;
  min?: string;
  max?: string;
  disabled?: boolean;
  dark: boolean;
  /** How the field looks. */
  children: ReactNode;
}
