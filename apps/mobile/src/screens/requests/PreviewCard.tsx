import {
  deciderName,
  exchangeDetails,
  impactFacts,
  useLanguage,
} from '@attendance/client';
import {
  describeDays,
  describeHours,
  describePeriod,
} from '@attendance/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Text } from '../../components';
import type { RequestForm } from '../../requesting/useRequestForm';
import { DetailList, FactLine, FactList } from './FactList';

interface Props extends Pick<RequestForm, 'preview' | 'period' | 'clock'> {
  /** Whether the request is kept as a draft when there is no connection. */
  drafts: boolean;
}

/** What sending would cost and who would decide, or why it would be refused. */
export function PreviewCard({
  preview: { data, error },
  period,
  clock: { zone },
  drafts,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (error) {
    return (
      <Banner
        tone={error.passing ? 'neutral' : 'warn'}
        message={
          error.passing && drafts
            ? t('requests.form.previewOffline')
            : error.message
        }
      />
    );
  }
  if (!data) return null;
  const cost =
    (data.days > 0 &&
      `${t('requests.form.cost')}: ${describeDays(data.days, language)}`) ||
    (data.hours > 0 &&
      `${t('requests.form.hours')}: ${describeHours(data.hours, language)}`);
  const deciders = data.chain.map(deciderName).join(t('requests.chain.then'));
  const names = {
    own: t('phone.swap.you'),
    colleague: t('requests.swap.other'),
  };
  return (
    <Card role="status" aria-live="polite">
      {cost ? <Text variant="label">{cost}</Text> : null}
      {period && data.workDate && data.hours > 0 ? (
        <Text variant="caption">
          {describePeriod(period, zone, language, data.workDate)}
        </Text>
      ) : null}
      <DetailList details={exchangeDetails(data.exchanges, names, zone)} />
      <FactList facts={impactFacts(data)} />
      <FactLine
        icon={UserRoundCheck}
        text={`${t('requests.form.deciders')} ${deciders}`}
      />
    </Card>
  );
}
