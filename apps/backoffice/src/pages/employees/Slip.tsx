import type { ActivationSlip } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useMe } from '../../kit';
import classes from './slips.module.css';

export function Slip({ slip }: { slip: ActivationSlip }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { companyName } = useMe();
  return (
    <div className={classes.slip}>
      <p className={classes.name}>{slip.fullName}</p>
      <p>
        {[companyName, slip.branchName, slip.employeeNumber]
          .filter(Boolean)
          .join(' · ')}
      </p>
      <dl>
        <dt>{t('office.slips.server')}</dt>
        <dd>{location.origin}</dd>
        <dt>{t('office.field.email')}</dt>
        <dd>{slip.email}</dd>
        <dt>{t('office.field.activationCode')}</dt>
        <dd className={classes.code}>
          {slip.activationCode.replace(/^\d{4}/, '$& ')}
        </dd>
      </dl>
      <p>
        {t('office.slips.steps', {
          until: format.instant(slip.activationExpiresAt),
        })}
      </p>
    </div>
  );
}
