import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/theme';
import { Button } from '../buttons/Button';
import type { Glyph } from '../texts/Icon';
import { IconDisc } from '../texts/IconDisc';
import { Text } from '../texts/Text';

export interface Action {
  label: string;
  onPress(): void;
}

export interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text variant="title" center style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button {...action} variant="secondary" compact style={styles.spaced} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 24,
  },
  spaced: { marginTop: 12 },
});
