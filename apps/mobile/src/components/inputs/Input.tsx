import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, makeStyles, sizes, useTheme } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface InputProps
  extends
    FieldProps,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | null | undefined;
  onChange(text: string): void;
  /** Hides the text, with an eye to show it. */
  secret?: boolean;
  hideLabel?: boolean;
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  hint,
  error,
  hideLabel,
  value,
  onChange,
  secret,
  trailing,
  inputRef,
  style,
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, icon, hint, error, hideLabel, focused }}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance={name}
        maxFontSizeMultiplier={2}
        {...(secret && {
          secureTextEntry: !revealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        {...props}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={event => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {secret && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          color="muted"
          label={t(revealed ? 'shell.conceal' : 'shell.reveal')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingLeft: 0,
    paddingRight: 10,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 180,
    paddingVertical: 14,
    textAlignVertical: 'top',
  },
}));
