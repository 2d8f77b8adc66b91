import type { Wording } from '@attendance/contract';
import type { Language } from '@attendance/rules';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { wordings } from './locales';

interface Tree {
  readonly [key: string]: Wording | Tree;
}
type Texts<T> = {
  [Key in keyof T]: T[Key] extends Wording ? string : Texts<T[Key]>;
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts<typeof wordings> };
  }
}

function textsIn(tree: Tree, column: 0 | 1): object {
  return Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [
      key,
      Array.isArray(value) ? value[column] : textsIn(value as Tree, column),
    ]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: { translation: textsIn(wordings, 0) },
    id: { translation: textsIn(wordings, 1) },
  },
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18n.language === 'id' ? 'id' : 'en';
}

/** The current language, for dates and for the contract's wordings. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
