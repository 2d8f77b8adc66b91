import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useLanguage } from '@attendance/client';
import { useState, type JSX } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { PickerSheet } from './PickerSheet';
import type { DateTimeTriggerProps } from './types';
import { fromPickerDate, toPickerDate } from './wall-clock';

export type * from './types';

/** Makes a field open the system's date or time picker. */
export function DateTimeTrigger({
  mode,
  value,
  onChange,
  label,
  min,
  max,
  disabled,
  dark,
  children,
}: DateTimeTriggerProps): JSX.Element {
  const language = useLanguage();
  /** Where the wheels of iOS stand, while their sheet is open. */
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);
  const dateOf = (text?: string | null): Date | undefined =>
    text ? toPickerDate(mode, text) : undefined;
  const limits = { minimumDate: dateOf(min), maximumDate: dateOf(max) };
  const choose = (date: Date): void => onChange(fromPickerDate(mode, date));

  function open(): void {
    Keyboard.dismiss();
    const start = new Date(
      Math.min(
        Math.max(+(dateOf(value) ?? new Date()), +(dateOf(min) ?? -Infinity)),
        +(dateOf(max) ?? Infinity),
      ),
    );
    if (Platform.OS === 'ios') return setTurnedTo(start);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: value ?? undefined }}
        disabled={disabled}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {turnedTo && (
        <PickerSheet
          onClose={() => setTurnedTo(null)}
          onSave={() => choose(turnedTo)}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            display="spinner"
            // Both locales count 24 hours.
            locale={language === 'id' ? 'id-ID' : 'en-GB'}
            themeVariant={dark ? 'dark' : 'light'}
            value={turnedTo}
            onValueChange={(_, date) => setTurnedTo(date)}
          />
        </PickerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
