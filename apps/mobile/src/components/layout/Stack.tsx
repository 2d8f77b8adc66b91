import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '../../themes/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Side by side and centred, instead of one under the other. */
  row?: boolean;
  wrap?: boolean;
  /** Take the room that is left. */
  grow?: boolean;
}

export function Stack({
  gap = sizes.gap,
  row,
  wrap,
  grow,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap },
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
