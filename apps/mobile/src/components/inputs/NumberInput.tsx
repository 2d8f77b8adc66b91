import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Input, type InputProps } from './Input';

interface Props extends Omit<InputProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null when blank, and NaN when the text is no number. */
  onChange(value: number | null): void;
  decimal?: boolean;
  /** Offers the minus sign, which a latitude in Java needs. */
  signed?: boolean;
}

function parse(text: string): number | null {
  return text.trim() ? Number(text.replace(',', '.')) : null;
}

const SIGNED_KEYPAD =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function NumberInput({
  value = null,
  onChange,
  decimal,
  signed,
  ...props
}: Props): ReactElement {
  // What was typed stays while it means the value, so that "-6," survives.
  const [typed, setTyped] = useState('');
  return (
    <Input
      keyboardType={
        signed ? SIGNED_KEYPAD : decimal ? 'decimal-pad' : 'number-pad'
      }
      {...props}
      value={Object.is(parse(typed), value) ? typed : String(value ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(parse(text));
      }}
    />
  );
}
