import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes } from '../../themes/theme';

const HALF_WIDTH = 140;

/** Two fields or buttons side by side, or one under the other when the text is large. */
export function Pair({
  children,
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const half = {
    flexGrow: 1,
    flexBasis: HALF_WIDTH * useWindowDimensions().fontScale - sizes.gap,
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
