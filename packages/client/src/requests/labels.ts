import {
  describeAmount,
  describeDates,
  describeDays,
  describeRequest,
  say,
  type ChainLevel,
  type LeaveKind,
  type LeaveRequest,
  type ListedPerson,
  type NamedShift,
} from '@attendance/contract';
import {
  DAY,
  formatDate,
  formatInstant,
  zoneLabel,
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
  const { status, revocation, cancelledBy, currentLevel: level } = request;
  const ending = cancelledBy ?? (revocation ? 'revoked' : 'cancelled');
  return {
    title: say(request.title, language),
    period: describeRequest(request, language),
    amount: describeAmount(request, language),
    status: {
      tone: REQUEST_TONES[status],
      label:
        status === 'pending'
          ? i18n.t('requests.status.pendingAt', { level })
          : i18n.t(
              `requests.status.${status === 'cancelled' ? ending : status}`,
            ),
    },
  };
}

export function namedShiftWords(shift: NamedShift, zone: Zone): string {
  if (!shift) return i18n.t('requests.swap.dayOff');
  const time = (at: string): string => formatInstant(at, zone, 'HH:mm');
  return `${shift.name} ${time(shift.start)}–${time(shift.end)}`;
}

export interface RequestDetail {
  label: string;
  value: string;
}

/** What each of a swap's two people will work, date by date. */
export function exchangeDetails(
  exchanges: LeaveRequest['exchanges'],
  names: { own: string; colleague: string },
  zone: Zone,
): RequestDetail[] {
  return exchanges.flatMap(({ date, own, colleague }) => {
    const line = (name: string, had: NamedShift, gets: NamedShift) => ({
      label: `${name}, ${formatDate(date, 'ddd D MMM', currentLanguage())}`,
      value: i18n.t('requests.swap.inPlaceOf', {
        gets: namedShiftWords(gets, zone),
        had: namedShiftWords(had, zone),
      }),
    });
    return [
      line(names.own, own, colleague),
      line(names.colleague, colleague, own),
    ];
  });
}

/** What only some requests have, beside their title, period and amount. */
export function requestDetails(request: LeaveRequest): RequestDetail[] {
  const { timeZone, askedFor, entry, enteredByName: name } = request;
  const names = {
    own: request.employeeName,
    colleague: request.colleagueName ?? '',
  };
  const details = exchangeDetails(request.exchanges, names, timeZone);
  if (request.type === 'trip')
    details.push(
      { label: i18n.t('requests.trip.zone'), value: zoneLabel(timeZone) },
      {
        label: i18n.t('requests.trip.clocking'),
        value: i18n.t(
          `requests.trip.${request.mustClock ? 'clocks' : 'noPunches'}`,
        ),
      },
    );
  if (askedFor)
    details.push({
      label: i18n.t('requests.askedFor'),
      value: describeDates(
        { from: askedFor.start, to: askedFor.end },
        currentLanguage(),
      ),
    });
  if (name)
    details.push({
      label: i18n.t('requests.entry.enteredBy'),
      value: entry
        ? i18n.t('requests.entry.byFor', { name, number: entry.size })
        : name,
    });
  return details;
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

/** A name in a picker, with what tells namesakes apart. */
export function listedPersonWords(
  person: ListedPerson & { active?: boolean },
): string {
  return [
    person.fullName,
    person.employeeNumber ?? person.jobTitle,
    person.branchName,
    person.active === false && i18n.t('requests.entry.left'),
  ]
    .filter(Boolean)
    .join(' · ');
}
