import type { CallError } from '@attendance/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { serverUrl } from '../../session/session';

interface Props {
  error: CallError | null;
  /** What to check after `no_account`, which on purpose does not say what was wrong. */
  hint: string;
}

export function RefusalBanner({ error, hint }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const unreached = error.status === 0 || error.code === 'unavailable';
  return (
    <Banner
      tone="bad"
      title={error.message}
      message={
        error.code === 'no_account'
          ? hint
          : unreached
            ? t('auth.server.tried', { address: serverUrl() })
            : undefined
      }
    />
  );
}
