import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../texts/Text';

interface Props {
  label: string;
  value: string | number | null | undefined;
}

/** A read-only field: its caption over its value. */
export function Detail({ label, value }: Props): ReactElement {
  return (
    <View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value ?? '–'}</Text>
    </View>
  );
}
