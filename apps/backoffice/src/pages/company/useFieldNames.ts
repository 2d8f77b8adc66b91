import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

const HOMES = ['office.audit.field', 'people.field'];

/** Turns the API's field names into the labels that the forms give them. */
export function useFieldNames(): (fields: string[]) => string {
  const { t } = useTranslation();
  return fields =>
    fields
      .map(field =>
        t(HOMES.map(home => `${home}.${field}`) as ParseKeys[], {
          defaultValue: field,
        }),
      )
      .join(', ');
}
