import { useJustAppeared } from '@attendance/client';
import { useContext, type ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  makeStyles,
  radii,
  sizes,
  useTheme,
  type ColorName,
} from '../../themes/theme';
import { PlaceInList } from '../list-items/place-in-list';
import { Icon, type Glyph } from '../texts/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'bad',
  link: 'good',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** The id of what a tap decides on. The button takes no tap just after that has appeared or moved. */
  decides?: string;
  /** 48 high, for a pair of buttons in a card. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  decides,
  compact,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const place = useContext(PlaceInList);
  const tooSoon = useJustAppeared(decides && `${place} ${decides}`);
  const color = disabled ? 'muted' : LABEL_COLORS[variant];
  const small = compact || variant === 'link';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy || tooSoon}
      aria-busy={busy}
      radius={radii.pill}
      style={[
        styles.pill,
        small && styles.small,
        variant !== 'link' && styles[disabled ? 'disabled' : variant],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={small ? 18 : 22} />
      )}
      <Text
        variant={small ? 'label' : 'title'}
        color={color}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    minHeight: sizes.button,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: sizes.target, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.ringOut },
  danger: { borderWidth: 1, borderColor: colors.bad },
  disabled: { backgroundColor: colors.field },
}));
