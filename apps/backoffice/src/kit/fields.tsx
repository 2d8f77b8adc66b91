import {
  Checkbox,
  Chip,
  Group,
  Input,
  MultiSelect,
  NumberInput,
  PasswordInput,
  Select,
  TextInput,
  Textarea,
  type CheckboxProps,
  type MultiSelectProps,
  type NumberInputProps,
  type PasswordInputProps,
  type SelectProps,
  type TextInputProps,
  type TextareaProps,
} from '@mantine/core';
import { useId, useState, type ReactNode, type SyntheticEvent } from 'react';
import {
  useController,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

export type FieldProps<Values extends FieldValues, Result, Own = object> = Omit<
  Own,
  'form' | 'name'
> & {
  form: UseFormReturn<Values, unknown, Result>;
  name: Path<Values>;
  label: string;
};

interface Binding<Value> {
  name: string;
  value: Value;
  onChange(value: unknown): void;
  onBlur(): void;
  ref(element: unknown): void;
  error: string | undefined;
}

/** A form's field as the props of an input, with `blank` standing for no value. */
export function useBinding<Values extends FieldValues, Result, Value>(
  form: UseFormReturn<Values, unknown, Result>,
  name: Path<Values>,
  blank: Value,
): Binding<Value> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { onChange, onBlur, ref } = field;
  return {
    name,
    value: field.value ?? blank,
    onChange,
    onBlur,
    ref,
    error: fieldState.error?.message,
  };
}

export function TextField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, TextInputProps>): ReactNode {
  return <TextInput {...props} {...useBinding(form, name, '')} />;
}

export function TextAreaField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, TextareaProps>): ReactNode {
  return <Textarea rows={3} {...props} {...useBinding(form, name, '')} />;
}

export function PasswordField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, PasswordInputProps>): ReactNode {
  return <PasswordInput {...props} {...useBinding(form, name, '')} />;
}

/** The date is also spelled out, since many browsers put the month first. */
export function DateInput(
  props: TextInputProps & { value: string },
): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [halfTyped, setHalfTyped] = useState(false);
  const check = (event: SyntheticEvent<HTMLInputElement>): void =>
    setHalfTyped(event.currentTarget.validity.badInput);
  const spelled = props.value && format.date(props.value, 'dddd, D MMMM YYYY');
  return (
    <TextInput
      type="date"
      max="2199-12-31"
      {...props}
      description={[spelled, props.description].filter(Boolean).join('. ')}
      error={
        halfTyped && !props.value ? t('office.kit.halfTypedDate') : props.error
      }
      onInvalid={check}
      onKeyUp={halfTyped ? check : undefined}
    />
  );
}

/** A half-typed date or time reads as a blank one, so call this before saving. It tells whether it found one. */
export function pointOutHalfTyped(within: ParentNode): boolean {
  const input = [...within.querySelectorAll('input')].find(
    each => ['date', 'time'].includes(each.type) && each.validity.badInput,
  );
  input?.focus();
  // A date field words this itself.
  if (input?.type === 'time') input.reportValidity();
  return input?.checkValidity() === false;
}

/** Holds `YYYY-MM-DD`, or null when blank. */
export function DateField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, TextInputProps>): ReactNode {
  const bound = useBinding(form, name, '');
  return (
    <DateInput
      {...props}
      {...bound}
      onChange={event => bound.onChange(event.target.value || null)}
    />
  );
}

/** Holds a number, or null when blank. */
export function NumberField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, NumberInputProps>): ReactNode {
  const { value, onChange, ...bound } = useBinding<V, R, number | ''>(
    form,
    name,
    '',
  );
  // "-0." is on its way to "-0.9", and would lose its sign as a number.
  const [typed, setTyped] = useState('');
  return (
    <NumberInput
      hideControls
      allowedDecimalSeparators={['.', ',']}
      {...props}
      {...bound}
      value={
        Object.is(parseFloat(typed), value === '' ? NaN : value) ? typed : value
      }
      onValueChange={({ floatValue, value: text }, { source }) => {
        if (source !== 'event') return;
        setTyped(text);
        onChange(floatValue ?? null);
      }}
    />
  );
}

/** Holds the chosen value, or null. */
export function SelectField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, SelectProps>): ReactNode {
  const { onChange, ...bound } = useBinding<V, R, string | null>(
    form,
    name,
    null,
  );
  return <Choice {...props} {...bound} onChange={value => onChange(value)} />;
}

export function MultiSelectField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, MultiSelectProps>): ReactNode {
  return (
    <MultiSelect
      searchable
      {...props}
      {...useBinding<V, R, string[]>(form, name, [])}
    />
  );
}

export function CheckField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, CheckboxProps>): ReactNode {
  const { value, ...bound } = useBinding(form, name, false);
  return <Checkbox {...props} {...bound} checked={value} />;
}

/** Holds ISO weekdays, or null when none is ticked. */
export function WeekdaysField<V extends FieldValues, R>({
  form,
  name,
  ...props
}: FieldProps<V, R, { description?: string }>): ReactNode {
  const format = useFormat();
  const id = useId();
  const { value, onChange, error } = useBinding<V, R, number[]>(form, name, []);
  return (
    <Input.Wrapper {...props} id={id} labelElement="div" error={error}>
      <Chip.Group
        multiple
        value={value.map(String)}
        onChange={days => onChange(days.length > 0 ? days.map(Number) : null)}
      >
        <Group gap={6} my={4} role="group" aria-labelledby={`${id}-label`}>
          {[1, 2, 3, 4, 5, 6, 7].map(day => (
            <Chip key={day} value={String(day)} variant="light">
              {format.weekday(day)}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}

/** A select outside a form, such as a filter. */
export function Choice(props: SelectProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Select
      allowDeselect={false}
      checkIconPosition="right"
      nothingFoundMessage={t('office.kit.noMatch')}
      clearButtonProps={{ 'aria-label': t('office.kit.clear') }}
      {...props}
    />
  );
}
