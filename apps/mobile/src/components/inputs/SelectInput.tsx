import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { fonts, makeStyles, sizes, useTheme } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { BottomSheet } from '../modals/BottomSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { ChoiceProps } from './option';
import { TapField } from './TapField';

const keyOf = (value: unknown): string => String(value ?? '');

/** One of a few options, in the system's picker. For a long list there is `PickerInput`. */
export function SelectInput<Value>({
  options,
  value,
  onChange,
  ...frame
}: FieldProps & ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => keyOf(option.value) === keyOf(value));
  const listed = chosen
    ? options
    : [{ value, label: t('shell.choose') }, ...options];
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      mode="dropdown"
      selectedValue={keyOf(value)}
      onValueChange={(_, index) => {
        const option = listed[index];
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      style={wheel ? undefined : [styles.dropdown, !chosen && styles.unchosen]}
      itemStyle={styles.item}
    >
      {listed.map(option => (
        <Picker.Item
          key={keyOf(option.value)}
          value={keyOf(option.value)}
          label={option.label}
          style={styles.item}
        />
      ))}
    </Picker>
  );

  if (!wheel) return <FieldFrame {...frame}>{picker}</FieldFrame>;
  const close = (): void => setOpen(false);
  return (
    <>
      <TapField {...frame} text={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <BottomSheet
          title={frame.label}
          onClose={close}
          footer={<Button label={t('shell.done')} onPress={close} />}
        >
          {picker}
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const item = {
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    backgroundColor: colors.field,
  };
  return {
    item,
    unchosen: { color: colors.muted },
    dropdown: {
      ...item,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field - 2,
      marginLeft: -4,
      marginRight: 10,
      borderWidth: 0,
    },
  };
});
