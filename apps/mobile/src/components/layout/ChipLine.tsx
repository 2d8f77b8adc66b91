import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  chip: ReactNode;
  children: ReactNode;
}

/** Words with a chip on their right. With large text, the chip drops to a line of its own. */
export function ChipLine({ chip, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.words}>{children}</View>
      {chip}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
