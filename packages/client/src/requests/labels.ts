import {
  describeAmount,
  describeDates,
  describeDays,
  describePeriod,
  periodOf,
  say,
  type BalanceEntry,
  type ChainLevel,
  type LeaveKind,
  type LeaveRequest,
} from '@attendance/contract';
import {
  DAY,
  formatInstant,
  type RequestStatus,
  type Zone,
} from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';

export type RequestTone = 'good' | 'warn' | 'bad' | 'neutral';

export interface RequestMark {
  label: string;
  tone: RequestTone;
}

export const REQUEST_TONES: Record<RequestStatus, RequestTone> = {
  pending: 'warn',
  approved: 'good',
  rejected: 'bad',
  cancelled: 'neutral',
};

/** What a request is called wherever it is shown. */
export function requestWords(request: LeaveRequest): {
  title: string;
  period: string;
  amount: string;
  status: RequestMark;
} {
  const language = currentLanguage();
  const { status, revocation, currentLevel: level } = request;
  return {
    title: say(request.title, language),
    period: describePeriod(periodOf(request), request.timeZone, language),
    amount: describeAmount(request, language),
    status: {
      tone: REQUEST_TONES[status],
      label:
        status === 'pending'
          ? i18n.t('requests.status.pendingAt', { level })
          : i18n.t(`requests.status.${revocation ? 'revoked' : status}`),
    },
  };
}

/** Who decided a level, or who may. */
export function deciderName(level: ChainLevel): string {
  const name = level.approverName ?? i18n.t('requests.chain.hr');
  return level.onBehalfOfName
    ? i18n.t('requests.chain.onBehalf', { name, other: level.onBehalfOfName })
    : [name, ...level.deputyNames].join(i18n.t('requests.chain.or'));
}

export function levelMark(
  level: ChainLevel,
  request: LeaveRequest,
): RequestMark {
  if (level.decision) {
    return {
      label: i18n.t(`requests.status.${level.decision}`),
      tone: REQUEST_TONES[level.decision],
    };
  }
  return level.level === request.currentLevel
    ? { label: i18n.t('requests.chain.waiting'), tone: 'warn' }
    : { label: i18n.t('requests.chain.later'), tone: 'neutral' };
}

/** Whom a pending request waits for. */
export function waitingWords(request: LeaveRequest): string | undefined {
  if (request.stuck) return i18n.t('requests.chain.stuck');
  const level = request.chain.find(({ decision }) => decision === null);
  return (
    level && i18n.t('requests.chain.waitingFor', { name: deciderName(level) })
  );
}

/** How long a request has stood at its level, once that is a day or more. */
export function waitedWords({
  waitingSince,
}: LeaveRequest): string | undefined {
  const days = waitingSince
    ? Math.floor((Date.now() - Date.parse(waitingSince)) / DAY)
    : 0;
  if (days < 1) return undefined;
  return i18n.t('requests.approvals.waitedFor', {
    days: describeDays(days, currentLanguage()),
  });
}

export function kindWords({ paid, maxDays }: LeaveKind): string {
  const pay = i18n.t(paid ? 'requests.form.paid' : 'requests.form.unpaid');
  if (maxDays === null) return pay;
  const days = describeDays(maxDays, currentLanguage());
  return `${pay} · ${i18n.t('requests.form.kindLimit', { days })}`;
}

export function momentWords(at: string, zone: Zone): string {
  return formatInstant(at, zone, 'D MMM YYYY, HH:mm z', currentLanguage());
}

/** A count of days, with the language's decimal mark. */
export function dayCount(days: number): string {
  return say(['{{days}}', '{{days}}'], currentLanguage(), { days });
}

export function balanceEntryWords(entry: BalanceEntry): {
  title: string;
  detail: string;
  days: string;
} {
  const dates =
    entry.kind !== 'allowance' && describeDates(entry, currentLanguage());
  return {
    title: i18n.t(`requests.balance.entry.${entry.kind}`, {
      name: entry.byName,
    }),
    detail: [dates, entry.reason].filter(Boolean).join(' · '),
    days: `${entry.days < 0 ? '−' : '+'}${dayCount(Math.abs(entry.days))}`,
  };
}
