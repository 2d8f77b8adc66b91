import type { Language } from '@attendance/rules';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, Row, BottomSheet, type Option } from '../../components';
import { usePreferences } from '../../hooks/usePreferences';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [{ language }, change] = usePreferences();
  const [open, setOpen] = useState(false);
  const title = t('people.profile.language');
  // Each language is named in itself, so that someone lost in the other can find it.
  const options: Option<Language | null>[] = [
    { value: null, label: t('people.profile.deviceLanguage') },
    { value: 'id', label: 'Bahasa Indonesia' },
    { value: 'en', label: 'English' },
  ];

  function choose(chosen: Language | null): void {
    change({ language: chosen });
    setOpen(false);
  }

  return (
    <>
      <Row
        icon={Languages}
        title={title}
        subtitle={options.find(option => option.value === language)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={title} onClose={() => setOpen(false)}>
          <ChoiceInput
            label={t('shell.choose')}
            options={options}
            value={language}
            onChange={choose}
          />
        </BottomSheet>
      )}
    </>
  );
}
