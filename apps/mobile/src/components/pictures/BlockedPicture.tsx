import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import { Icon, type Glyph } from '../texts/Icon';

/** A phone that shows what is wrong, standing on the branch's radius. */
export function BlockedPicture({ icon }: { icon: Glyph }): ReactElement {
  const { colors, fills, tints } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={240} height={170}>
        <Circle cx={120} cy={80} r={76} fill={tints.bad} />
        <Ellipse
          cx={120}
          cy={148}
          rx={112}
          ry={19}
          fill={colors.page}
          stroke={colors.divider}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Ellipse cx={120} cy={148} rx={64} ry={10} fill={colors.field} />
        <Rect
          x={82}
          y={14}
          width={76}
          height={134}
          rx={14}
          fill={colors.sheet}
          stroke={colors.text}
          strokeWidth={3}
        />
        <Path
          d="M111 25h18"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect
          x={95}
          y={120}
          width={50}
          height={13}
          rx={6.5}
          fill={colors.divider}
        />
        <Circle
          cx={160}
          cy={24}
          r={17}
          fill={fills.bad}
          stroke={colors.page}
          strokeWidth={3}
        />
        <Path
          d="M160 16v9M160 31.5v0.5"
          stroke={colors.onAccent}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.screen}>
        <Icon icon={icon} color="bad" size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  screen: { position: 'absolute', top: 54 },
});
