import {
  describeAmount,
  describePeriod,
  type EntryPreview,
  type RequestPeriod,
} from '@attendance/contract';
import type { Zone } from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';
import { impactFacts } from './facts';
import { deciderName, exchangeDetails } from './labels';

type Item = EntryPreview['items'][number];
type Line = { text: string; warns: boolean };

const MOST_LINES = 8;

function firstLines(texts: string[], warns: boolean): Line[] {
  const number = texts.length - MOST_LINES;
  return [
    ...texts.slice(0, MOST_LINES),
    ...(number > 0 ? [i18n.t('requests.facts.moreOff', { number })] : []),
  ].map(text => ({ text, warns }));
}

function linesForOne(item: Item, zone: Zone): Line[] {
  const names = {
    own: item.employeeName,
    colleague: i18n.t('requests.swap.other'),
  };
  return [
    ...exchangeDetails(item.exchanges, names, zone).map(({ label, value }) => ({
      text: `${label}: ${value}`,
      warns: false,
    })),
    ...impactFacts(item),
  ];
}

const warningsOf = (item: Item): string[] =>
  impactFacts(item)
    .filter(({ warns }) => warns)
    .map(({ text }) => `${item.employeeName}: ${text}`);

const outcomeOf = ({ chain }: Item): string =>
  chain.length > 0
    ? i18n.t('requests.entry.goesTo', {
        name: chain.map(deciderName).join(i18n.t('requests.chain.then')),
      })
    : i18n.t('requests.entry.atOnce');

/** What saving an entry would do. With no `outcome`, the lines say whose requests stand in its way. */
export function entryPreviewWords(
  { items, refused }: EntryPreview,
  period: RequestPeriod,
  zone: Zone,
): { title: string; lines: Line[]; outcome?: string } {
  const [first, second] = items;
  if (!first || refused.length > 0)
    return {
      title: i18n.t('requests.entry.noneSaved'),
      lines: firstLines(
        refused.map(({ message }) => message),
        false,
      ),
    };
  const language = currentLanguage();
  const distinct = (words: (item: Item) => string): string =>
    [...new Set(items.map(words))].join(' / ');
  const title = [
    second && i18n.t('requests.entry.several', { number: items.length }),
    distinct(({ workDate, timeZone }) =>
      describePeriod(period, timeZone, language, workDate ?? undefined),
    ),
    distinct(item => describeAmount({ ...item, type: period.type }, language)),
  ];
  return {
    title: title.filter(Boolean).join(' · '),
    lines: second
      ? firstLines(items.flatMap(warningsOf), true)
      : linesForOne(first, zone),
    outcome: distinct(outcomeOf),
  };
}
