import {
  DateText,
  InstantText,
  TimeZone,
  type AuditChange,
  type AuditLogEntry,
} from '@attendance/contract';
import { zoneLabel } from '@attendance/rules';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../kit';
import { useFieldNames } from './useFieldNames';

/** The fields that hold a code. Any other text is someone's own, and is shown as it is. */
const CODED = /^(role|status|state|decision|type|kind|hold|face)$/;

/** Turns an entry's changes into lines such as "Branch: Kemang → Tebet". */
export function useAuditValues(): (entry: AuditLogEntry) => string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const fieldNames = useFieldNames();
  const word = (code: string): string =>
    t(
      [
        `office.audit.value.${code}`,
        `common.role.${code}`,
        `people.face.${code}`,
      ] as ParseKeys[],
      { defaultValue: code },
    );
  const label = (field: string): string => {
    if (/^[1-7]$/.test(field)) return format.weekday(Number(field));
    // A roster's fields are dates, or runs of them.
    return /^\d/.test(field)
      ? field
          .split('/')
          .map(date => format.date(date))
          .join(' – ')
      : fieldNames([field]);
  };

  return ({ action, detail, changes, names }) => {
    function spell(field: string, value: unknown): string {
      if (value === null || value === undefined || value === '')
        return t('office.audit.value.nothing');
      if (Array.isArray(value))
        return (
          value.map(each => spell(field, each)).join(', ') || spell(field, null)
        );
      if (typeof value === 'object') {
        const parts = Object.entries(value).map(
          ([key, inner]) => `${label(key)} ${spell(key, inner)}`,
        );
        return parts.length > 0 ? `(${parts.join(', ')})` : spell(field, null);
      }
      if (field === 'workWeek') return format.weekday(Number(value));
      const text = String(value);
      const zone = TimeZone.safeParse(value).data;
      if (zone) return zoneLabel(zone);
      if (DateText.safeParse(value).success) return format.date(text);
      if (InstantText.safeParse(value).success) return format.instant(text);
      if (/Ids?$/.test(field)) return names[text] ?? text;
      return typeof value === 'boolean' || CODED.test(field)
        ? word(text)
        : text;
    }

    const isNew = /\.(create|enter)$/.test(action);
    function inWords({ field, from, to, withheld }: AuditChange): string {
      if (withheld) return t('office.audit.withheld');
      return isNew || (from === null && /^(from|to)$/.test(field))
        ? spell(field, to)
        : `${spell(field, from)} → ${spell(field, to)}`;
    }
    // The entry's sentence already has a new thing's name and dates.
    const isSaid = ({ field, from, to }: AuditChange): boolean =>
      from === null &&
      /^(name|date|from|to)$/.test(field) &&
      to === detail[field];

    return changes
      .filter(change => !isSaid(change))
      .map(change => `${label(change.field)}: ${inWords(change)}`);
  };
}
