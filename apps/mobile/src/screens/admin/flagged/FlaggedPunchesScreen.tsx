import { useReviewQueue } from '@attendance/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, SegmentedTabs } from '../../../components';
import { AttemptList } from './AttemptList';
import { DecisionButtons } from './DecisionButtons';
import { FlaggedList } from './FlaggedList';
import { PairList } from './PairList';
import { SignalRanking } from './SignalRanking';

const TABS = ['flagged', 'blocked', 'signals', 'pairs'] as const;

export function FlaggedPunchesScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('flagged');
  const queue = useReviewQueue();
  const tabs = (
    <SegmentedTabs
      options={TABS.map(value => ({ value, label: t(`fraud.tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  const deciding = tab === 'flagged' && queue.selected.length > 0;
  return (
    <Page
      title={t('fraud.title')}
      scroll={tab === 'signals'}
      refreshable
      footer={
        deciding && (
          <DecisionButtons queue={queue} punches={queue.selected} counted />
        )
      }
    >
      {tab === 'flagged' && <FlaggedList queue={queue} header={tabs} />}
      {tab === 'blocked' && <AttemptList header={tabs} />}
      {tab === 'signals' && <SignalRanking header={tabs} />}
      {tab === 'pairs' && <PairList header={tabs} />}
    </Page>
  );
}
