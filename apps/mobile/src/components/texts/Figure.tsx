import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../themes/theme';
import { Text } from './Text';

interface Props {
  value: string | number;
  caption: string;
  color?: ColorName;
}

/** A figure over its caption. Several share a row evenly. */
export function Figure({
  value,
  caption,
  color = 'good',
}: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${value}`}
      style={styles.figure}
    >
      <Text variant="figure" color={color} center>
        {value}
      </Text>
      <Text variant="caption" color="muted" center>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1 } });
