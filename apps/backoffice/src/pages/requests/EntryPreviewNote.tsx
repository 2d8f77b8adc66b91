import {
  deciderName,
  exchangeDetails,
  impactFacts,
  useLanguage,
  type CallError,
} from '@attendance/client';
import {
  describeAmount,
  describePeriod,
  type EntryPreview,
  type RequestPeriod,
} from '@attendance/contract';
import type { Zone } from '@attendance/rules';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNote, Note } from '../../kit';
import { FactLines } from './Briefing';

interface Props {
  period: RequestPeriod;
  zone: Zone;
  preview: { data?: EntryPreview; error: CallError | null };
  onLeaveOut(employeeIds: string[]): void;
}

const MOST_LINES = 8;

/** What saving would do, or whose request stands in its way. */
export function EntryPreviewNote({
  period,
  zone,
  preview,
  onLeaveOut,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!preview.data) return <ErrorNote error={preview.error} />;
  const { items, refused } = preview.data;
  const some = (texts: string[], warns: boolean) =>
    [
      ...texts.slice(0, MOST_LINES),
      ...(texts.length > MOST_LINES
        ? [t('requests.facts.moreOff', { number: texts.length - MOST_LINES })]
        : []),
    ].map(text => ({ text, warns }));

  const [first] = items;
  if (!first || refused.length > 0)
    return (
      <Note tone="bad" title={t('requests.entry.noneSaved')}>
        <FactLines
          size="sm"
          lines={some(
            refused.map(({ message }) => message),
            false,
          )}
        />
        {first && (
          <Button
            mt="xs"
            variant="default"
            onClick={() => onLeaveOut(refused.map(each => each.employeeId))}
          >
            {t('requests.entry.leaveOut')}
          </Button>
        )}
      </Note>
    );

  const distinct = (
    words: (item: EntryPreview['items'][number]) => string,
  ): string => [...new Set(items.map(words))].join(' / ');
  const when = distinct(({ workDate }) =>
    describePeriod(period, zone, language, workDate ?? undefined),
  );
  const amount = distinct(item =>
    describeAmount({ ...item, type: period.type }, language),
  );
  const outcome = distinct(({ chain }) =>
    chain.length > 0
      ? t('requests.chain.waitingFor', {
          name: chain.map(deciderName).join(t('requests.chain.then')),
        })
      : t('requests.entry.atOnce'),
  );
  const names = {
    own: first.employeeName,
    colleague: t('requests.swap.other'),
  };
  const lines =
    items.length === 1
      ? [
          ...exchangeDetails(first.exchanges, names, zone).map(
            ({ label, value }) => ({
              text: `${label}: ${value}`,
              warns: false,
            }),
          ),
          ...impactFacts(first),
        ]
      : some(
          items.flatMap(item =>
            impactFacts(item)
              .filter(({ warns }) => warns)
              .map(({ text }) => `${item.employeeName}: ${text}`),
          ),
          true,
        );
  const people =
    items.length > 1 && t('requests.entry.several', { number: items.length });
  return (
    <Note
      tone="info"
      title={[people, when, amount].filter(Boolean).join(' · ')}
    >
      <FactLines size="sm" lines={lines} />
      <Text size="sm">{outcome}</Text>
    </Note>
  );
}
