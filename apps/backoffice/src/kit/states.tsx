import type { CallError } from '@attendance/client';
import { Button, Center, Loader, Stack, Text, ThemeIcon } from '@mantine/core';
import { CloudOff, Inbox, Lock, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from './status';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <Center p={48} role="progressbar" aria-label={t('common.loading')}>
      <Loader />
    </Center>
  );
}

export interface EmptyProps {
  icon?: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon = Inbox,
  title,
  hint,
  children,
}: EmptyProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap="xs" px="md" py={40}>
      <ThemeIcon variant="light" color="gray" size={52} radius="xl">
        <Icon size={26} />
      </ThemeIcon>
      <Text fw={500}>{title}</Text>
      {hint && (
        <Text c="dimmed" size="sm" maw={460}>
          {hint}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export function ErrorNote({
  error,
}: {
  error?: { message?: string } | null;
}): ReactNode {
  return error?.message && <Note tone="bad">{error.message}</Note>;
}

export interface Query<Data> {
  data: Data | undefined;
  error: CallError | null;
  refetch(): unknown;
}

interface QueryProps<Data> {
  query: Query<Data>;
  /** Say nothing when a refresh fails and older data is still shown. */
  quiet?: boolean;
  children(data: Data): ReactNode;
}

/** The loading, offline, refused and failed states of a read, and else its data. */
export function QueryState<Data>({
  query,
  quiet,
  children,
}: QueryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  if (data !== undefined) {
    return (
      <>
        {error && !quiet && (
          <Note tone="warn">
            {t('office.kit.outdated')} {error.message}
          </Note>
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <Loading />;
  return (
    <div role="alert">
      <EmptyState icon={error.passing ? CloudOff : Lock} title={error.message}>
        {error.passing && (
          <Button variant="default" onClick={() => query.refetch()}>
            {t('common.retry')}
          </Button>
        )}
      </EmptyState>
    </div>
  );
}
