import { Button } from '@mantine/core';
import { Signpost } from 'lucide-react';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState, Page } from '../kit';

export function DeadEnd({
  why,
}: {
  why: 'forbidden' | 'missing' | 'broken';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t(`office.deadEnd.${why}`)}>
      <EmptyState icon={Signpost} title={t(`office.deadEnd.${why}Hint`)}>
        {why === 'broken' ? (
          <Button onClick={() => location.reload()}>{t('common.retry')}</Button>
        ) : (
          <Button component={Link} to="/">
            {t('office.deadEnd.home')}
          </Button>
        )}
      </EmptyState>
    </Page>
  );
}

/** A page's code may fail to load, when offline or after an upgrade. The menu must outlive that. */
export class PageBoundary extends Component<
  { children: ReactNode },
  { failed: boolean }
> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? <DeadEnd why="broken" /> : this.props.children;
  }
}
