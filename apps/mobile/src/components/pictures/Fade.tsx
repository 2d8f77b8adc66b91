import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

interface Props {
  edge: 'top' | 'bottom';
  height: number;
}

/** Melts one edge of its parent into the page. */
export function Fade({ edge, height }: Props): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const solidAt = edge === 'top' ? 0 : 1;
  return (
    <View style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1={0} x2={0} y1={solidAt} y2={1 - solidAt}>
            <Stop offset={0} stopColor={colors.page} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
