import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../themes/theme';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  icon: Drawing,
  color = 'text',
  size = 22,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
