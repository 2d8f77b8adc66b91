import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { toggled, type Option } from './option';
import { PickerSheet, type OptionSource } from './PickerSheet';
import { TapField } from './TapField';

interface SharedProps extends FieldProps {
  source: OptionSource;
  placeholder?: string;
  /** Names for the ids that the form opens with. */
  names?: Record<string, string | null | undefined>;
  /** Offers a cross that empties the field. */
  clearable?: boolean;
}

interface OneProps extends SharedProps {
  value: string | null | undefined;
  onChange(value: string | null): void;
}

interface ManyProps extends SharedProps {
  value: readonly string[] | null | undefined;
  onChange(values: string[]): void;
}

/** One id from a long list, found by searching. */
export function PickerInput({
  value,
  onChange,
  ...props
}: OneProps): ReactElement {
  return (
    <Picking
      {...props}
      chosen={value ? [value] : []}
      onPick={onChange}
      onClear={() => onChange(null)}
    />
  );
}

export function MultiPickerInput({
  value,
  onChange,
  ...props
}: ManyProps): ReactElement {
  const chosen = value ?? [];
  return (
    <Picking
      {...props}
      onPickAll={options =>
        onChange([...new Set([...chosen, ...options.map(each => each.value)])])
      }
      chosen={chosen}
      onPick={id => onChange(toggled(chosen, id))}
      onClear={() => onChange([])}
    />
  );
}

interface PickingProps extends SharedProps {
  chosen: readonly string[];
  onPickAll?(options: readonly Option[]): void;
  onPick(id: string): void;
  onClear(): void;
}

const MOST_NAMED = 3;

function Picking({
  source: useOptions,
  names,
  clearable,
  chosen,
  onPickAll,
  onPick,
  onClear,
  ...field
}: PickingProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Record<string, string>>({});
  const { items } = useOptions('');
  const labels = chosen.map(
    id =>
      picked[id] ?? names?.[id] ?? items.find(item => item.value === id)?.label,
  );
  const named = labels.length <= MOST_NAMED && labels.every(Boolean);
  return (
    <>
      <TapField
        {...field}
        text={
          named
            ? labels.join(', ')
            : t('shell.chosenCount', { number: chosen.length })
        }
        onPress={() => setOpen(true)}
        onClear={clearable ? onClear : undefined}
      />
      {open && (
        <PickerSheet
          title={field.label}
          source={useOptions}
          chosen={chosen}
          onPickAll={onPickAll}
          onClose={() => setOpen(false)}
          onPick={({ value, label }) => {
            setPicked({ ...picked, [value]: label });
            onPick(value);
          }}
        />
      )}
    </>
  );
}
