import { hoursText, useLanguage, useRead } from '@attendance/client';
import {
  doubtSentences,
  requestCalls,
  say,
  type DayView,
} from '@attendance/contract';
import { formatDate } from '@attendance/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Section, Text } from '../../components';

interface Props {
  days: DayView[];
  /** Left out for someone else's month. */
  onCorrect?(day: DayView): void;
}

/** The doubtful and incomplete ones among an open month's days, each with what looks wrong. */
export function DaysToCheck({ days, onCorrect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const toCheck = days.filter(
    day =>
      !day.confirmed && (day.status === 'incomplete' || day.doubts.length > 0),
  );
  const mayCorrect = onCorrect !== undefined;
  const { data: pending } = useRead(
    requestCalls.list,
    { query: { type: 'correction', status: 'pending' } },
    { enabled: mayCorrect && toCheck.length > 0 },
  );
  if (toCheck.length === 0) return null;
  return (
    <Section title={t('days.toCheck')}>
      {mayCorrect && (
        <Text variant="caption" color="muted">
          {t('days.toCheckHint')}
        </Text>
      )}
      {toCheck.map(day => {
        const incomplete = day.status === 'incomplete';
        const sentences = day.doubts.map(doubt =>
          say(doubtSentences[doubt], language),
        );
        if (incomplete)
          sentences.unshift(t(day.firstIn ? 'days.noOut' : 'days.noIn'));
        const asked =
          mayCorrect &&
          pending?.items.some(({ workDate }) => workDate === day.date);
        if (asked) sentences.push(t('days.correctionPending'));
        return (
          <Banner
            key={day.date}
            tone={incomplete ? 'bad' : 'warn'}
            title={[
              formatDate(day.date, 'ddd, D MMM', language),
              hoursText(day),
            ]
              .filter(Boolean)
              .join(' · ')}
            message={sentences.join(' ')}
            action={
              mayCorrect && !asked
                ? { label: t('days.correct'), onPress: () => onCorrect(day) }
                : undefined
            }
          />
        );
      })}
    </Section>
  );
}
