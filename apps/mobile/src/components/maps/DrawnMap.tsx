import { useLanguage } from '@attendance/client';
import type { Geofence, Point } from '@attendance/rules';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { formatDistance } from '../../i18n/format';
import { fonts, sizes, useTheme } from '../../themes/theme';
import { BranchMark, PIN_HEIGHT, Pin } from './markers';
import { gridMetres, project } from './projection';

export interface MapScene {
  branch: Geofence;
  position?: (Point & { accuracyM?: number | null }) | null;
  /** How much of the top and the bottom lies under other views, and the height of a control in the bottom right corner. */
  covered?: { top?: number; bottom?: number; control?: number };
}

interface Props extends MapScene {
  width: number;
  height: number;
  inside: boolean;
}

const MARGIN = 16;
const SMALLEST_RADIUS = 20;

function gridPath(
  origin: number,
  step: number,
  length: number,
  line: (at: number) => string,
): string {
  const first = origin % step;
  return Array.from({ length: Math.ceil(length / step) + 1 }, (_, index) =>
    line(first + index * step),
  ).join('');
}

/** A plan to scale, on a grid. It draws no streets, since it knows of none. */
export function DrawnMap({
  branch,
  position,
  covered,
  width,
  height,
  inside,
}: Props): ReactElement {
  const language = useLanguage();
  const { colors, fills } = useTheme();
  const top = (covered?.top ?? 0) + (inside ? MARGIN : PIN_HEIGHT + 8);
  const floor = height - (covered?.bottom ?? 0);
  const bottom =
    floor -
    (covered?.control ?? 0) -
    (inside ? MARGIN : MARGIN + SMALLEST_RADIUS);
  const { pixelsPerMetre, ...spots } = project(branch, position ?? undefined, {
    x: MARGIN * 3,
    y: top,
    width: Math.max(width - MARGIN * 6, SMALLEST_RADIUS),
    height: Math.max(bottom - top, SMALLEST_RADIUS),
  });
  const centre = { cx: spots.branch.x, cy: spots.branch.y };
  const radius = Math.max(branch.radiusM * pixelsPerMetre, SMALLEST_RADIUS);
  const metres = gridMetres(pixelsPerMetre, 26);
  const step = metres * pixelsPerMetre;
  const pinColor = inside ? fills.good : fills.warn;
  return (
    <Svg width={width} height={height}>
      <Path
        d={
          gridPath(centre.cx, step, width, x => `M${x} 0V${height}`) +
          gridPath(centre.cy, step, height, y => `M0 ${y}H${width}`)
        }
        stroke={colors.mapLine}
      />
      {[2.2, 1.55].map(times => (
        <Circle
          key={times}
          {...centre}
          r={radius * times}
          fill={colors.accent}
          fillOpacity={0.035}
          stroke={colors.accent}
          strokeOpacity={0.14}
        />
      ))}
      <Circle
        {...centre}
        r={radius}
        fill={colors.accent}
        fillOpacity={0.16}
        stroke={colors.good}
        strokeWidth={1.5}
      />
      {spots.position && (
        <>
          <Circle
            cx={spots.position.x}
            cy={spots.position.y}
            r={Math.min((position?.accuracyM ?? 0) * pixelsPerMetre, width)}
            fill={pinColor}
            fillOpacity={0.22}
          />
          <Line
            x1={centre.cx}
            y1={centre.cy}
            x2={spots.position.x}
            y2={spots.position.y}
            stroke={colors.text}
            strokeWidth={2}
            strokeDasharray="0.1 6"
            strokeLinecap="round"
          />
        </>
      )}
      <BranchMark {...spots.branch} />
      {spots.position && <Pin {...spots.position} color={pinColor} />}
      <Path
        d={`M${sizes.gutter} ${floor - 18}v5h${step}v-5`}
        fill="none"
        stroke={colors.muted}
      />
      <SvgText
        x={sizes.gutter}
        y={floor - 24}
        fill={colors.muted}
        fontFamily={fonts.medium}
        fontSize={11}
      >
        {formatDistance(metres, language)}
      </SvgText>
    </Svg>
  );
}
