import {
  describeDates,
  describeDays,
  describeHours,
  type LeaveRequest,
  type RequestBriefing,
  type RequestImpact,
} from '@attendance/contract';
import {
  OVERTIME_CAP_HOURS,
  formatInstant,
  isLeave,
  zoneLabel,
} from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';

/** One line of what bears on a decision. */
export interface RequestFact {
  about: 'balance' | 'overtime' | 'punches' | 'team';
  text: string;
  warns: boolean;
}

const MOST_COLLEAGUES = 4;

export function impactFacts({
  balances,
  overtime,
}: RequestImpact): RequestFact[] {
  return [...balances.map(balanceFact), ...overtimeFacts(overtime)];
}

export function briefingFacts(
  request: LeaveRequest,
  briefing: RequestBriefing,
): RequestFact[] {
  if (!isLeave(request.type)) {
    return [punchesFact(briefing.punches), ...impactFacts(briefing)];
  }
  const { othersOff } = briefing;
  return [...impactFacts(briefing), ...(othersOff ? teamFacts(othersOff) : [])];
}

function balanceFact(balance: RequestImpact['balances'][number]): RequestFact {
  const days = (count: number): string =>
    describeDays(count, currentLanguage());
  const values = {
    year: balance.year,
    remaining: days(balance.remaining),
    after: days(balance.after),
  };
  const parts = [
    balance.cost > 0
      ? i18n.t('requests.facts.balance', values)
      : i18n.t('requests.facts.balanceNow', values),
    balance.pending > 0 &&
      i18n.t('requests.facts.alsoPending', { days: days(balance.pending) }),
  ];
  return {
    about: 'balance',
    text: parts.filter(Boolean).join('; '),
    warns: balance.after < 0,
  };
}

function overtimeFacts(load: RequestImpact['overtime']): RequestFact[] {
  if (!load) return [];
  const hours = (count: number): string =>
    describeHours(count, currentLanguage());
  const totals = [
    i18n.t('requests.facts.overtime', {
      day: hours(load.dayHours),
      week: hours(load.weekHours),
    }),
    load.weekRestDayHours > 0 &&
      i18n.t('requests.facts.restDays', {
        hours: hours(load.weekRestDayHours),
      }),
  ];
  const warnings = [
    load.overDayCap &&
      i18n.t('requests.facts.overDayCap', { hours: OVERTIME_CAP_HOURS.day }),
    load.overWeekCap &&
      i18n.t('requests.facts.overWeekCap', { hours: OVERTIME_CAP_HOURS.week }),
  ];
  return [
    {
      about: 'overtime',
      text: totals.filter(Boolean).join('; '),
      warns: false,
    },
    ...warnings
      .filter(text => text !== false)
      .map<RequestFact>(text => ({ about: 'overtime', text, warns: true })),
  ];
}

function punchesFact(punches: RequestBriefing['punches']): RequestFact {
  const list = punches.map(({ type, at, timeZone, status }) => {
    const doubt =
      status === 'valid' ? '' : ` (${i18n.t(`common.punchStatus.${status}`)})`;
    const time = `${formatInstant(at, timeZone, 'HH:mm')} ${zoneLabel(timeZone)}`;
    return `${i18n.t(`requests.facts.${type}`)} ${time}${doubt}`;
  });
  return {
    about: 'punches',
    text: list.length
      ? i18n.t('requests.facts.punches', { list: list.join(', ') })
      : i18n.t('requests.facts.noPunches'),
    warns: false,
  };
}

function teamFacts(
  othersOff: NonNullable<RequestBriefing['othersOff']>,
): RequestFact[] {
  if (othersOff.length === 0) {
    return [
      { about: 'team', text: i18n.t('requests.facts.nobodyOff'), warns: false },
    ];
  }
  const lines = othersOff
    .slice(0, MOST_COLLEAGUES)
    .map(({ employeeName: name, start, end, status }) => {
      const dates = describeDates({ from: start, to: end }, currentLanguage());
      const line = i18n.t('requests.facts.alsoOff', { name, dates });
      return status === 'pending'
        ? `${line} (${i18n.t('requests.status.pending')})`
        : line;
    });
  const number = othersOff.length - lines.length;
  if (number > 0) lines.push(i18n.t('requests.facts.moreOff', { number }));
  return lines.map(text => ({ about: 'team', text, warns: true }));
}
