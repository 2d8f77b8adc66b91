import type { Glyph } from '../texts/Icon';

export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line, in a picker's list. */
  detail?: string | null;
  icon?: Glyph;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The list with the value added, or removed if it was there. */
export function toggled<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
