import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../themes/theme';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  ring?: Tone;
}

export function Avatar({ name, size = 44, ring }: Props): ReactElement {
  const { colors, fills } = useTheme();
  const initials = name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: colors.field,
          borderWidth: ring ? Math.max(2.5, size / 28) : 1,
          borderColor: ring ? fills[ring] : colors.divider,
        },
      ]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.48 }}
      >
        {initials}
      </Text>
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
