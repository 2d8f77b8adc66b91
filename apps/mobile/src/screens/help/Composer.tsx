import { MAX_MESSAGE_LENGTH } from '@attendance/contract';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Input } from '../../components';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { sizes } from '../../themes/theme';

export function Composer({
  onSend,
}: {
  onSend(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  useUnsavedGuard(text !== '');

  function send(): void {
    onSend(text);
    setTyped('');
  }

  return (
    <Input
      hideLabel
      multiline
      label={t('support.message')}
      placeholder={t('support.message')}
      value={typed}
      onChange={setTyped}
      maxLength={MAX_MESSAGE_LENGTH}
      style={styles.input}
      trailing={
        <IconButton
          filled
          icon={Send}
          label={t('support.send')}
          disabled={!text}
          onPress={send}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.field, maxHeight: 120 },
});
