import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '../../themes/theme';
import { Row } from '../list-items/Row';
import type { FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  value: boolean | null | undefined;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchInput({
  label,
  icon,
  hint,
  error,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      title={label}
      subtitle={error ?? hint}
      icon={icon}
      color={error ? 'bad' : undefined}
      trailing={
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.ringOut, true: colors.accent }}
          thumbColor={colors.disc}
          // The browser's switch has a colour of its own for a thumb that is on.
          {...(Platform.OS === 'web' && {
            activeThumbColor: colors.disc,
            style: { height: 24 },
          })}
        />
      }
    />
  );
}
