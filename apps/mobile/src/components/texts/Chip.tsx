import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../themes/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

export function Chip({ label, tone = 'neutral' }: Props): ReactElement {
  const { colors } = useTheme();
  // The row keeps the chip from stretching in a column, and lets a row centre it.
  return (
    <View style={styles.row}>
      <View style={[styles.chip, { borderColor: colors[tone] }]}>
        <Text variant="caption" weight="medium" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  chip: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radii.chip,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
