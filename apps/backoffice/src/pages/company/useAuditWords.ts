import type { AuditEntry } from '@attendance/contract';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

export function useAuditWords(): (entry: AuditEntry) => {
  name: string;
  details: string[];
} {
  const { t } = useTranslation();
  return ({ action, detail }) => ({
    name: t(`office.audit.action.${action}` as ParseKeys, {
      defaultValue: action,
      replace: detail,
    }),
    details: [],
  });
}
