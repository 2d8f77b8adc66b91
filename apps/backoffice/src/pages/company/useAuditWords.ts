import { currentLanguage } from '@attendance/client';
import {
  DateText,
  MonthText,
  REQUEST_TITLES,
  say,
  type AuditLogEntry,
} from '@attendance/contract';
import type { RequestType } from '@attendance/rules';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useBranches, useFormat } from '../../kit';
import { useFieldNames } from './useFieldNames';

/** The details that get a phrase of their own, in the order shown. */
const PHRASED = [
  'override',
  'stopClocking',
  'own',
  'ownPunch',
  'employeeName',
  'branch',
  'draft',
  'apiKey',
  'reason',
] as const;

/** An entry as a sentence, and the details to show under it. */
export function useAuditWords(): (entry: AuditLogEntry) => {
  name: string;
  details: (string | undefined)[];
} {
  const { t } = useTranslation();
  const format = useFormat();
  const fieldNames = useFieldNames();
  const branches = useBranches();

  function dates({ date, from = date, to }: AuditLogEntry['detail']): string {
    const known = [from, to].flatMap(
      value => DateText.safeParse(value).data ?? [],
    );
    const value = [...new Set(known)]
      .map(each => format.date(each))
      .join(' – ');
    return value && !date && !to
      ? t('office.audit.detail.from', { value })
      : value;
  }

  return ({
    action,
    subjectId,
    subjectName,
    employeeNames,
    detail,
    changes,
  }) => {
    const { fields, names, name: given } = detail;
    const month = MonthText.safeParse(detail.month).data;
    const branch = branches.find(({ id }) => id === subjectId);
    const name = Array.isArray(names)
      ? names.join(', ')
      : (given ?? subjectName ?? branch?.name ?? '');
    const title = action.startsWith('request.')
      ? REQUEST_TITLES[detail.type as RequestType]
      : undefined;
    return {
      name: t(`office.audit.action.${action}` as ParseKeys, {
        defaultValue: action,
        replace: { ...detail, name, month: month && format.month(month) },
      }),
      details: [
        changes.length === 0 && Array.isArray(fields)
          ? fieldNames((fields as string[]).filter(field => field !== 'from'))
          : undefined,
        action.startsWith('roster.') ? (subjectName ?? undefined) : undefined,
        employeeNames.join(', ') +
          (Number(detail.people) > employeeNames.length &&
          employeeNames.length > 0
            ? ', …'
            : ''),
        title && say(title, currentLanguage()),
        dates(detail),
        ...PHRASED.filter(key => detail[key]).map(key =>
          t(`office.audit.detail.${key}`, { value: detail[key] }),
        ),
      ],
    };
  };
}
