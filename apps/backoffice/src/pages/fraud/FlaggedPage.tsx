import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageTabs, useMe } from '../../kit';
import { mayOpen } from '../area';
import { AttemptsTab } from './AttemptsTab';
import { PairsTab } from './PairsTab';
import { ReviewTab } from './ReviewTab';
import { SignalsTab } from './SignalsTab';

export default function FlaggedPage(): ReactNode {
  const { t } = useTranslation();
  const reviewing = [
    { id: 'flagged', label: t('fraud.tabs.flagged'), content: <ReviewTab /> },
    {
      id: 'decided',
      label: t('fraud.tabs.decided'),
      content: <ReviewTab decided />,
    },
  ];
  const forHr = [
    {
      id: 'blocked',
      label: t('fraud.attempts.title'),
      content: <AttemptsTab />,
    },
    { id: 'signals', label: t('fraud.tabs.signals'), content: <SignalsTab /> },
    { id: 'pairs', label: t('fraud.pairs.title'), content: <PairsTab /> },
  ];
  return (
    <Page title={t('fraud.title')} subtitle={t('fraud.subtitle')}>
      <PageTabs
        tabs={mayOpen(useMe(), 'hr') ? [...reviewing, ...forHr] : reviewing}
      />
    </Page>
  );
}
