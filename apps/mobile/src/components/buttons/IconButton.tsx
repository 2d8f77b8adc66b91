import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, sizes, type ColorName } from '../../themes/theme';
import { Badge } from '../texts/Badge';
import { Icon, type Glyph } from '../texts/Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** A green disc, for a screen's main action. */
  filled?: boolean;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  filled,
  count,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      disabled={disabled}
      radius={radii.pill}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={filled && styles.filled}>
        <Icon icon={icon} color={filled ? 'onAccent' : color} size={24} />
      </View>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {
    padding: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: 2, right: 0 },
}));
