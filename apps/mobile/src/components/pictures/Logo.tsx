import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="14 14 80 80">
        <Path
          d="M54 16a30 30 0 0 0-30 30c0 19 21 38 27.4 44a3.8 3.8 0 0 0 5.2 0C63 84 84 65 84 46a30 30 0 0 0-30-30Z"
          fill={colors.accent}
        />
        <Path
          d="m41 45 10 10 18-20"
          fill="none"
          stroke={colors.page}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
