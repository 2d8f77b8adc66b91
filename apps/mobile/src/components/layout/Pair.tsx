import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes } from '../../themes/theme';

interface Props {
  /** The width that each needs at the usual text size. */
  least?: number;
  children: [ReactElement, ReactElement];
}

/** Two fields or buttons side by side, or one under the other when the text is large. */
export function Pair({ least = 140, children }: Props): ReactElement {
  const half = {
    flexGrow: 1,
    flexBasis: least * useWindowDimensions().fontScale - sizes.gap,
  };
  return (
    <View style={styles.pair}>
      <View style={half}>{children[0]}</View>
      <View style={half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap },
});
