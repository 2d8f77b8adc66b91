import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageTabs } from '../../kit';
import { AttemptsTab } from './AttemptsTab';
import { PairsTab } from './PairsTab';
import { ReviewTab } from './ReviewTab';
import { SignalsTab } from './SignalsTab';

export default function FlaggedPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('fraud.title')} subtitle={t('fraud.subtitle')}>
      <PageTabs
        tabs={[
          {
            id: 'flagged',
            label: t('fraud.tabs.flagged'),
            content: <ReviewTab />,
          },
          {
            id: 'blocked',
            label: t('fraud.attempts.title'),
            content: <AttemptsTab />,
          },
          {
            id: 'signals',
            label: t('fraud.tabs.signals'),
            content: <SignalsTab />,
          },
          { id: 'pairs', label: t('fraud.pairs.title'), content: <PairsTab /> },
        ]}
      />
    </Page>
  );
}
