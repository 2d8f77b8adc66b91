import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoicePill } from '../buttons/ChoicePill';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { toggled, type ChoiceProps, type Option } from './option';

/** One of two or three options, all in sight. */
export function ChoiceInput<Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldProps & ChoiceProps<Value>): ReactElement {
  return (
    <Pills
      {...frame}
      role="radio"
      options={options}
      chosen={[value]}
      onPress={onChange}
    />
  );
}

interface ManyProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[] | null | undefined;
  onChange(values: Value[]): void;
}

/** Any of a few options, such as weekdays. */
export function ChoicesInput<Value>({
  value,
  onChange,
  ...props
}: ManyProps<Value>): ReactElement {
  const chosen = value ?? [];
  return (
    <Pills
      {...props}
      role="checkbox"
      chosen={chosen}
      onPress={pressed => onChange(toggled(chosen, pressed))}
    />
  );
}

interface PillsProps<Value> extends FieldProps {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  onPress(value: Value): void;
}

function Pills<Value>({
  role,
  options,
  chosen,
  onPress,
  ...frame
}: PillsProps<Value>): ReactElement {
  return (
    <FieldFrame {...frame} bare>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={frame.label}
        style={styles.pills}
      >
        {options.map(({ value, label, icon }) => (
          <ChoicePill
            key={String(value)}
            {...{ role, label, icon }}
            checked={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -4,
  },
});
