import type { CallError } from '@attendance/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export interface Query<Data> {
  data: Data | undefined;
  error: CallError | null;
  refetch(): unknown;
}

interface Props<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Shows a read's data, or why there is none. Older data outlives a lost connection, but not a refusal. */
export function QueryState<Data>({
  query,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  if (error && !error.passing) {
    return (
      <EmptyState
        icon={error.status === 403 ? Lock : CircleAlert}
        tone="neutral"
        title={error.message}
      />
    );
  }
  if (data !== undefined) {
    return (
      <>
        <StaleWarning query={query} />
        {children(data)}
      </>
    );
  }
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon={error.code === 'offline' ? WifiOff : CircleAlert}
      tone="warn"
      title={t('shell.loadFailed')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

export function StaleWarning({
  query: { error, refetch },
}: {
  query: Query<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="warn"
      title={t('shell.stale')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
