import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, sizes } from '../../themes/theme';
import { Stack } from '../layout/Stack';
import { Icon, type Glyph } from '../texts/Icon';
import { Text } from '../texts/Text';

export interface FieldProps {
  label: string;
  icon?: Glyph;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  /** Leave the label to screen readers, as a search box does. */
  hideLabel?: boolean;
  focused?: boolean;
  /** No filled box. */
  bare?: boolean;
  children: ReactNode;
}

/** The label above a field, its filled box, and its hint or error below. */
export function FieldFrame({
  label,
  icon,
  hint,
  error,
  hideLabel,
  focused,
  bare,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap={6}>
      {!hideLabel && (
        <Text aria-hidden variant="caption" weight="medium" color="muted">
          {label}
        </Text>
      )}
      {bare ? (
        children
      ) : (
        <View
          style={[
            styles.box,
            focused && styles.focused,
            Boolean(error) && styles.wrong,
          ]}
        >
          {icon && <Icon icon={icon} color="muted" size={20} />}
          {children}
        </View>
      )}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          variant="caption"
          color={error ? 'bad' : 'muted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.good },
  wrong: { borderColor: colors.bad },
}));
