import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Input } from './Input';

interface Props {
  value: string;
  onChange(text: string): void;
  label?: string;
}

export function SearchInput({ value, onChange, label }: Props): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Input
      hideLabel
      label={name}
      placeholder={name}
      icon={Search}
      value={value}
      onChange={onChange}
      maxLength={200}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            label={t('shell.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
