import { i18n } from '@attendance/client';
import {
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useOnForeground } from '../hooks/useOnForeground';
import { useStoreSelector } from '../redux/store';
import { deviceLanguage } from '../services/device';

/** Follows the device's language, unless the person has chosen one. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [ofDevice, setOfDevice] = useState(deviceLanguage);
  const language =
    useStoreSelector(state => state.preferences.language) ?? ofDevice;
  useOnForeground(() => setOfDevice(deviceLanguage()));
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
