import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme, type Tone } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { Icon, type Glyph } from '../texts/Icon';
import { Text } from '../texts/Text';
import type { Action } from './EmptyState';

const ICONS = {
  good: CircleCheck,
  warn: TriangleAlert,
  bad: CircleAlert,
  neutral: Info,
};

interface Props {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  action?: Action;
}

export function Banner({
  tone = 'neutral',
  icon = ICONS[tone],
  title,
  message,
  action,
}: Props): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.words}>
        <View role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite">
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? (
            <Text variant={title ? 'caption' : 'body'}>{message}</Text>
          ) : null}
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text weight="bold" color={tone === 'neutral' ? 'good' : tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A failed save, shown above its button. It draws nothing without an error. */
export function ErrorBanner({
  error,
}: {
  error: { message?: string } | null | undefined;
}): ReactElement | null {
  return error ? <Banner tone="bad" message={error.message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: radii.card,
  },
  words: { flex: 1 },
  action: {
    minHeight: sizes.target,
    marginTop: -4,
    marginBottom: -12,
    justifyContent: 'center',
  },
});
