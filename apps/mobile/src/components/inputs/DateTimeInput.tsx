import { useLanguage } from '@attendance/client';
import { formatDate } from '@attendance/rules';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeTrigger } from '../../services/datetime';
import { sizes, useTheme } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../texts/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null | undefined;
  onChange(value: string | null): void;
  min?: string;
  max?: string;
  clearable?: boolean;
}

export function DateInput(props: Props): ReactElement {
  const language = useLanguage();
  const text = props.value && formatDate(props.value, 'D MMM YYYY', language);
  return <WallClockInput icon={Calendar} {...props} mode="date" text={text} />;
}

export function TimeInput(props: Props): ReactElement {
  return (
    <WallClockInput icon={Clock} {...props} mode="time" text={props.value} />
  );
}

function WallClockInput({
  mode,
  text,
  value,
  onChange,
  min,
  max,
  clearable,
  ...frame
}: Props & { mode: 'date' | 'time'; text: Props['value'] }): ReactElement {
  const { t } = useTranslation();
  const dark = useTheme().name === 'dark';
  const clears = Boolean(clearable && value);
  return (
    // Half a small screen has no room for both the icon and the cross.
    <FieldFrame {...frame} icon={clears ? undefined : frame.icon}>
      <View style={styles.grow}>
        <DateTimeTrigger
          {...{ mode, onChange, min, max, dark }}
          value={value || null}
          label={frame.label}
        >
          <View style={styles.value}>
            <Text color={text ? 'text' : 'muted'}>
              {text || t('shell.choose')}
            </Text>
          </View>
        </DateTimeTrigger>
      </View>
      {clears ? (
        <IconButton
          icon={X}
          color="muted"
          label={t('shell.clear')}
          onPress={() => onChange(null)}
        />
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  value: { minHeight: sizes.field - 2, justifyContent: 'center' },
});
