import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type ColorName } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Badge } from '../texts/Badge';
import { Icon, type Glyph } from '../texts/Icon';
import { Text } from '../texts/Text';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: Glyph;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Faded text on the right. */
  value?: string | null;
  count?: number;
  /** In place of the chevron, such as a chip. A button fits only in a row without `onPress`. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  count,
  trailing,
  color,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color ?? 'muted'} /> : leading}
      <View style={styles.words}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      <Badge count={count} />
      {trailing ??
        (onPress && <Icon icon={ChevronRight} color="muted" size={20} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} radius={radii.card} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  words: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
