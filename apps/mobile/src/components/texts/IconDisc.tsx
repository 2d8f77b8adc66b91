import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../themes/theme';
import { Icon, type Glyph } from './Icon';

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'good',
  size = 44,
}: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tints[tone] },
      ]}
    >
      <Icon icon={icon} color={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
