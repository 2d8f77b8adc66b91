import { useLanguage } from '@attendance/client';
import { addMonths, formatDate, type Month } from '@attendance/rules';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../themes/theme';
import { Icon } from '../texts/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

interface Props {
  value: Month;
  onChange(month: Month): void;
  min?: Month;
  max?: Month;
}

/** The chosen month in green, between its neighbours. */
export function MonthSwitcher({
  value,
  onChange,
  min = '1900-01',
  max = '2199-12',
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function neighbour(step: 1 | -1): ReactElement {
    const month = addMonths(value, step);
    const beyond = month < min || month > max;
    return (
      <Touchable
        aria-label={t(step > 0 ? 'shell.nextMonth' : 'shell.previousMonth')}
        disabled={beyond}
        onPress={() => onChange(month)}
        radius={radii.pill}
        style={[
          styles.neighbour,
          step > 0 && styles.next,
          beyond && styles.beyond,
        ]}
      >
        <Icon icon={step > 0 ? ChevronRight : ChevronLeft} color="muted" />
        <Text color="muted">{formatDate(month, 'MMM', language)}</Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {neighbour(-1)}
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        color="good"
        center
        style={styles.current}
      >
        {formatDate(value, 'MMMM YYYY', language)}
      </Text>
      {neighbour(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  current: { flex: 1 },
  neighbour: {
    minWidth: 68,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  next: { flexDirection: 'row-reverse' },
  beyond: { opacity: 0.35 },
});
