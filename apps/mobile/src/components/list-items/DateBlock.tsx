import { useLanguage } from '@attendance/client';
import { formatDate, type LocalDate } from '@attendance/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../texts/Text';

interface Props {
  date: LocalDate;
  under?: 'weekday' | 'month';
}

/** The big date that opens a day card or a request card. */
export function DateBlock({ date, under = 'weekday' }: Props): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.block}>
      <Text variant="figure">{formatDate(date, 'D', language)}</Text>
      <Text variant="caption" color="muted">
        {formatDate(date, under === 'month' ? 'MMM' : 'ddd', language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 36, alignItems: 'center' },
});
