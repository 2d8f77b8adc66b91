import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fonts, typeScale, useTheme, type ColorName } from '../../themes/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof fonts;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  center,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typeScale[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
