import { formatDate, type Language } from '@attendance/rules';

/** One text in English, then in Indonesian. `{{name}}` marks a value. */
export type Wording = readonly [en: string, id: string];
export type WordingValues = Record<string, string | number | Wording>;

export function say(
  wording: Wording,
  language: Language,
  values: WordingValues = {},
): string {
  return wording[language === 'id' ? 1 : 0].replace(
    /\{\{(\w+)\}\}/g,
    (_, name: string) => {
      const value = values[name] ?? '';
      if (typeof value === 'object') return say(value, language);
      if (typeof value === 'number') {
        return String(value).replace('.', language === 'id' ? ',' : '.');
      }
      return /^\d{4}-\d\d-\d\d$/.test(value)
        ? formatDate(value, 'D MMM YYYY', language)
        : value;
    },
  );
}
