import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChoiceInput, ChoicesInput } from './ChoiceInput';
import { DateInput, TimeInput } from './DateTimeInput';
import { Input } from './Input';
import { NumberInput } from './NumberInput';
import { MultiPickerInput, PickerInput } from './PickerInput';
import { SelectInput } from './SelectInput';
import { SwitchInput } from './SwitchInput';

type Field<Props> = <Values extends FieldValues, Result>(
  props: Omit<Props, 'value' | 'onChange' | 'error'> & {
    control: Control<Values, unknown, Result>;
    name: FieldPath<Values>;
  },
) => ReactElement;

/** Binds an input's value and error to one field of a react-hook-form form. */
export function bound<Props extends object>(
  Unbound: ComponentType<Props>,
  { typed = false } = {},
): Field<Props> {
  return function BoundField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const wired: object = {
      ...props,
      value: field.value,
      onChange: field.onChange,
      error: fieldState.error?.message,
      // A refused form moves the cursor to its first wrong text.
      ...(typed && { inputRef: field.ref }),
    };
    return <Unbound {...(wired as Props)} />;
  };
}

export const TextField = bound(Input, { typed: true });
export const NumberField = bound(NumberInput, { typed: true });
export const SelectField = bound(SelectInput<unknown>);
export const ChoiceField = bound(ChoiceInput<unknown>);
export const ChoicesField = bound(ChoicesInput<unknown>);
export const DateField = bound(DateInput);
export const TimeField = bound(TimeInput);
export const SwitchField = bound(SwitchInput);
export const PickerField = bound(PickerInput);
export const MultiPickerField = bound(MultiPickerInput);
