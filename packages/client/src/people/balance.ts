import type { StatementEntry, BalanceStatement } from '@attendance/contract';
import { formatDate, type LocalDate } from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';
import { dayCount } from '../requests';

export interface BalanceLine extends Pick<StatementEntry, 'id' | 'kind'> {
  title: string;
  detail: string;
  /** With its sign. */
  days: string;
  adds: boolean;
}

const spell = (date: LocalDate): string =>
  formatDate(date, 'D MMM YYYY', currentLanguage());

function detailOf(
  { kind, from, to, reason }: StatementEntry,
  { months }: BalanceStatement,
): string {
  switch (kind) {
    case 'allowance':
      return months > 0 && months < 12
        ? i18n.t('people.balance.prorated', { months })
        : '';
    case 'carried':
    case 'lapsed':
      return i18n.t(`people.balance.${kind}`, { date: spell(to) });
    default:
      return [[...new Set([from, to])].map(spell).join(' – '), reason]
        .filter(Boolean)
        .join(' · ');
  }
}

export function balanceLines(statement: BalanceStatement): BalanceLine[] {
  return statement.history.map(entry => ({
    id: entry.id,
    kind: entry.kind,
    title: i18n.t(`people.balance.entry.${entry.kind}`, {
      name: entry.byName,
      year: statement.year - 1,
    }),
    detail: detailOf(entry, statement),
    days: `${entry.days < 0 ? '−' : '+'}${dayCount(Math.abs(entry.days))}`,
    adds: entry.days > 0,
  }));
}

/** What someone should know before they plan leave: when it begins, or what they are about to lose. */
export function balanceWarning({
  usableFrom,
  lapsing,
}: BalanceStatement): string | undefined {
  if (usableFrom)
    return i18n.t('people.balance.waiting', { date: spell(usableFrom) });
  if (!lapsing) return undefined;
  return i18n.t('people.balance.lapsing', {
    count: lapsing.days,
    days: dayCount(lapsing.days),
    date: spell(lapsing.after),
  });
}
