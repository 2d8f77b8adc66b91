import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import type { Spot } from './projection';

export const PIN_HEIGHT = 40;

/** A pin whose point is at the spot. */
export function Pin({
  x,
  y,
  color,
  scale = 1,
}: Spot & { color: string; scale?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse rx={6} ry={2.5} fill={color} opacity={0.45} />
      <Path
        d="M0 0C-5 -8 -15 -15 -15 -25a15 15 0 0 1 30 0C15 -15 5 -8 0 0Z"
        fill={color}
        stroke={colors.page}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-25} r={5.5} fill={colors.page} />
    </G>
  );
}

/** A shop front in a disc. */
export function BranchMark({ x, y }: Spot): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={14} fill={colors.text} stroke={colors.page} strokeWidth={2} />
      <Path
        d="M-7 -2l1.6 -4.5h10.8l1.6 4.5ZM-5.5 -2v8h11v-8M-1.5 6v-4h3v4"
        fill="none"
        stroke={colors.page}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </G>
  );
}
