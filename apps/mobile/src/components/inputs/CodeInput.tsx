import { useRef, type ReactElement } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import {
  makeStyles,
  radii,
  sizes,
  typeScale,
  useTheme,
} from '../../themes/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  digits: number;
  onChange(code: string): void;
}

/** One cell for each digit. */
export function CodeInput({ digits, onChange, ...frame }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cells = useRef<OtpInputRef>(null);
  return (
    <FieldFrame {...frame} bare>
      <OtpInput
        ref={cells}
        numberOfDigits={digits}
        autoFocus={false}
        focusColor={colors.good}
        onTextChange={onChange}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': frame.label,
          // A code pasted from a chat may carry spaces or a dash, which the cells would refuse whole.
          maxLength: undefined,
          onChangeText: text =>
            cells.current?.setValue(text.replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cells: { gap: 4 },
  cell: {
    flex: 1,
    height: sizes.field,
    borderRadius: radii.card,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  digit: { ...typeScale.heading, color: colors.text },
}));
