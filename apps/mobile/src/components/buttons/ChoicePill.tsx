import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, sizes } from '../../themes/theme';
import { Icon, type Glyph } from '../texts/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: Glyph;
  checked: boolean;
  role: 'radio' | 'checkbox';
  onPress(): void;
}

export function ChoicePill({
  label,
  icon,
  checked,
  role,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const color = checked ? 'good' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      radius={radii.pill}
      style={styles.target}
    >
      <View style={[styles.pill, checked && styles.checked]}>
        {icon && <Icon icon={icon} color={color} size={18} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  target: {
    minHeight: sizes.target,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  checked: { borderColor: colors.good, backgroundColor: tints.good },
}));
