import type { Turn } from '@attendance/contract';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components';
import { makeStyles, radii, useTheme } from '../../themes/theme';

const FACE_RATIO = 1.3;

function ovalPath(width: number, height: number): string {
  const rx = Math.min(width * 0.38, (height * 0.44) / FACE_RATIO);
  const arc = `a${rx} ${rx * FACE_RATIO} 0 1 0`;
  return `M${width / 2 - rx} ${height / 2}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0Z`;
}

/** Lies over the viewfinder. A photo is mirrored as the viewfinder is, so the arrow points to the side that the server asks for. */
export function OvalGuide({ turn }: { turn?: Turn }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const oval = ovalPath(width, height);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.guide]}
    >
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z${oval}`}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        <Path d={oval} fill="none" stroke={colors.accent} strokeWidth={3} />
      </Svg>
      {turn && (
        <View style={[styles.arrow, { [turn]: 12 }]}>
          <Icon
            icon={turn === 'left' ? ArrowLeft : ArrowRight}
            color="onAccent"
            size={36}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  guide: { justifyContent: 'center' },
  arrow: {
    position: 'absolute',
    padding: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
