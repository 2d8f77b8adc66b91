import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bound, Input } from '../../components';
import type { InputProps } from '../../components/inputs/Input';

function EmailInput(props: Omit<InputProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={t('auth.email')}
      placeholder={t('auth.emailHint')}
      icon={Mail}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export const EmailField = bound(EmailInput, { typed: true });
