import type { JSX } from 'react';
import { View, type ViewProps } from 'react-native';

/** gifted-charts will not load without a gradient package. Our charts use flat colours. */
export function LinearGradient({
  colors,
  style,
  children,
}: ViewProps & { colors: string[] }): JSX.Element {
  return (
    <View style={[{ backgroundColor: colors[0] }, style]}>{children}</View>
  );
}

export default LinearGradient;
