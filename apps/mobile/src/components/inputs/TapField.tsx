import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../texts/Icon';
import { Text } from '../texts/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  text: string | null | undefined;
  placeholder?: string;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen elsewhere, in a sheet or a system picker. */
export function TapField({
  text,
  placeholder,
  onPress,
  onClear,
  ...frame
}: Props): ReactElement {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('shell.choose'));
  const clears = text && onClear;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        onPress={onPress}
        style={styles.value}
      >
        <Text
          color={text ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.text}
        >
          {shown}
        </Text>
        {!clears && <Icon icon={ChevronDown} color="muted" size={20} />}
      </Touchable>
      {clears ? (
        <IconButton
          icon={X}
          color="muted"
          label={`${t('shell.clear')}: ${frame.label}`}
          onPress={onClear}
        />
      ) : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
  },
  text: { flex: 1 },
});
