import { slipLink } from '@attendance/client';
import type { ActivationSlip } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { encode } from 'uqr';
import { useFormat, useMe } from '../../kit';
import classes from './slips.module.css';

/** Black on white with its quiet zone in either theme, since a camera needs both. */
function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <svg
      className={classes.qr}
      role="img"
      aria-label={label}
      viewBox={`0 0 ${size} ${size}`}
      shapeRendering="crispEdges"
    >
      <rect width={size} height={size} fill="white" />
      <path d={squares.join('')} fill="black" />
    </svg>
  );
}

export function Slip({ slip }: { slip: ActivationSlip }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { companyName } = useMe();
  return (
    <div className={classes.slip}>
      <QrCode
        text={slipLink(location.origin, slip.email)}
        label={t('office.slips.qr')}
      />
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
        {slip.activationStartsAt && (
          <>
            <dt>{t('office.slips.from')}</dt>
            <dd>{format.instant(slip.activationStartsAt)}</dd>
          </>
        )}
      </dl>
      <p>
        {t('office.slips.steps', {
          until: format.instant(slip.activationExpiresAt),
        })}
      </p>
    </div>
  );
}
