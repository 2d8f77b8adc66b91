import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes } from '../../themes/theme';
import type { ChoiceProps } from '../inputs/option';
import { ChoicePill } from './ChoicePill';

interface Props<Value> extends ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
}

/** One choice among several, in a row that scrolls to the page's edges. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => (
          <ChoicePill
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: sizes.gutter },
});
