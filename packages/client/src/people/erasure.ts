import { faceCalls } from '@attendance/contract';
import { useTranslation } from 'react-i18next';
import { useRead } from '../hooks';

/** What an erasure does to the caller, or to the employee named. Someone with an enrolled face also loses selfie clocking. */
export function useErasureEffect(employeeId?: string): string {
  const { t } = useTranslation();
  const own = useRead(faceCalls.read, {}, { enabled: !employeeId });
  const other = useRead(
    faceCalls.readFor,
    { params: { id: employeeId ?? '' } },
    { enabled: Boolean(employeeId) },
  );
  const effect = t('people.privacy.effect');
  if ((employeeId ? other : own).data?.state !== 'enrolled') return effect;
  return `${effect} ${t(employeeId ? 'selfie.erasure.other' : 'selfie.erasure.own')}`;
}
