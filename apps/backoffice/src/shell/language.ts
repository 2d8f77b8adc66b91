import { i18n } from '@attendance/client';
import type { Language } from '@attendance/rules';

const STORAGE_KEY = 'attendance-office-language';

function apply(language: Language): void {
  document.documentElement.lang = language;
  void i18n.changeLanguage(language);
}

/** The saved choice, or else the browser's language. */
export function restoreLanguage(): void {
  const wanted = localStorage.getItem(STORAGE_KEY) ?? navigator.language;
  apply(wanted.startsWith('id') ? 'id' : 'en');
}

export function chooseLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  apply(language);
}
