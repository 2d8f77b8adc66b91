import { useReviewQueue } from '@attendance/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, Page } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { AttemptList } from './AttemptList';
import { DecisionButtons } from './DecisionButtons';
import { FlaggedList } from './FlaggedList';
import { PairList } from './PairList';
import { SignalRanking } from './SignalRanking';

const REVIEW_TABS = ['flagged', 'decided'] as const;
const TABS = [...REVIEW_TABS, 'blocked', 'signals', 'pairs'] as const;

export function FlaggedPunchesScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('flagged');
  const queue = useReviewQueue({ decided: tab === 'decided' });
  const offered = useMe().role === 'hr' ? TABS : REVIEW_TABS;
  const tabs = (
    <FilterChips
      label={t('fraud.title')}
      options={offered.map(value => ({
        value,
        label: t(`fraud.tabs.${value}`),
      }))}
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
      {(tab === 'flagged' || tab === 'decided') && (
        <FlaggedList queue={queue} header={tabs} />
      )}
      {tab === 'blocked' && <AttemptList header={tabs} />}
      {tab === 'signals' && <SignalRanking header={tabs} />}
      {tab === 'pairs' && <PairList header={tabs} />}
    </Page>
  );
}
