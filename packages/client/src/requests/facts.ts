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
  covers,
  dateAt,
  formatInstant,
  type Zone,
} from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';

/** One line of what bears on a decision. */
export interface RequestFact {
  about: 'balance' | 'overtime' | 'punches' | 'team';
  text: string;
  warns: boolean;
}

const MOST_COLLEAGUES = 4;

/** A day this much longer than its shift is more likely a slip of the finger. */
const LONG_DAY_MINUTES = 4 * 60;
const USUAL_SHIFT_MINUTES = 9 * 60;

export function impactFacts(impact: RequestImpact): RequestFact[] {
  return [
    ...(impact.day ? [dayFact(impact.day)] : []),
    ...impact.balances.map(balanceFact),
    ...overtimeFacts(impact.overtime),
    ...sideEffectFacts(impact),
  ];
}

export function briefingFacts(
  request: LeaveRequest,
  briefing: RequestBriefing,
): RequestFact[] {
  const { punches, othersOff } = briefing;
  const timed = covers(request, 'extra hours', 'shift hours', 'punches');
  return [
    ...(timed ? [punchesFact(punches, request.workDate)] : []),
    ...impactFacts(briefing),
    ...(othersOff ? teamFacts(othersOff) : []),
  ];
}

/** A time, with its date where that is not the work date. */
function timeWords(at: string, zone: Zone, workDate: string | null): string {
  const sameDay = dateAt(Date.parse(at), zone) === workDate;
  const pattern = sameDay ? 'HH:mm z' : 'HH:mm z (D MMM)';
  return formatInstant(at, zone, pattern, currentLanguage());
}

function dayFact(day: NonNullable<RequestImpact['day']>): RequestFact {
  const length = (minutes: number): string =>
    describeHours(minutes / 60, currentLanguage());
  const { date, timeZone, firstIn, lastOut } = day;
  const parts = [
    firstIn &&
      `${i18n.t('requests.facts.in')} ${timeWords(firstIn, timeZone, date)}`,
    lastOut &&
      `${i18n.t('requests.facts.out')} ${timeWords(lastOut, timeZone, date)}`,
    ...(['workedMinutes', 'lateMinutes', 'earlyLeaveMinutes'] as const).map(
      figure =>
        day[figure] > 0 &&
        i18n.t(`requests.facts.${figure}`, { time: length(day[figure]) }),
    ),
  ];
  return {
    about: 'punches',
    text: i18n.t('requests.facts.day', {
      list: parts.filter(Boolean).join(', '),
    }),
    warns:
      day.workedMinutes >
      (day.shiftMinutes ?? USUAL_SHIFT_MINUTES) + LONG_DAY_MINUTES,
  };
}

function sideEffectFacts({
  takesOver: { annualDays, overtimeHours },
  costMayChange,
  openDates,
}: RequestImpact): RequestFact[] {
  const language = currentLanguage();
  const facts: (RequestFact | false | null)[] = [
    annualDays > 0 && {
      about: 'balance',
      text: i18n.t('requests.facts.givesBack', {
        days: describeDays(annualDays, language),
      }),
      warns: false,
    },
    overtimeHours > 0 && {
      about: 'overtime',
      text: i18n.t('requests.facts.lapses', {
        hours: describeHours(overtimeHours, language),
      }),
      warns: true,
    },
    costMayChange && {
      about: 'balance',
      text: i18n.t('requests.facts.costMayChange'),
      warns: true,
    },
    openDates && {
      about: 'balance',
      text: i18n.t('requests.facts.openDates', {
        dates: describeDates(openDates, language),
      }),
      warns: true,
    },
  ];
  return facts.flatMap(fact => fact || []);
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
    balance.cost !== 0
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

function punchesFact(
  punches: RequestBriefing['punches'],
  workDate: string | null,
): RequestFact {
  const list = punches.map(({ type, at, timeZone, status }) => {
    const doubt =
      status === 'valid' ? '' : ` (${i18n.t(`common.punchStatus.${status}`)})`;
    const time = timeWords(at, timeZone, workDate);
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
