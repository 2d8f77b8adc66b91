import {
  currentLanguage,
  i18n,
  periodFrom,
  blankRequest,
  punchTimeText,
  requestWords,
} from '@attendance/client';
import {
  DAY_OFF,
  describePeriod,
  type ChecklistItem,
  type DayCase,
  type Remedy,
  type RequestPeriod,
  type UnsettledKind,
} from '@attendance/contract';
import type { HalfDay, TimeOfDay } from '@attendance/rules';

/** What HR fills in for the remedies that need it. */
export interface Typed {
  reason: string;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  /** `annual`, `sick`, `trip`, or the id of one of the company's own kinds. */
  kind: string;
  halfDay: HalfDay | null;
  /** A shift's id, or `DAY_OFF`. */
  shift: string | null;
}

/** What would be saved for one item, and the same in words. */
export interface Plan {
  remedy: Remedy;
  text?: string;
}

interface Offer {
  fits(item: ChecklistItem): boolean;
  /** Undefined until enough is typed. */
  plan(item: ChecklistItem, typed: Typed): Plan | undefined;
  asks?: 'times' | 'leave' | 'shift';
  danger?: true;
}

interface PersonDay {
  employeeId: string;
  date: string;
}

function forDay(
  fits: (dayCase: DayCase) => unknown,
  plan: (dayCase: DayCase, of: PersonDay, typed: Typed) => Plan | undefined,
): Offer {
  return {
    fits: item => Boolean(item.case?.day.employed && fits(item.case)),
    plan: ({ case: dayCase, employeeId }, typed) =>
      dayCase && employeeId
        ? plan(dayCase, { employeeId, date: dayCase.day.date }, typed)
        : undefined,
  };
}

function entering(
  { day }: DayCase,
  of: PersonDay,
  requests: RequestPeriod[],
  inPlaceOf?: string[],
): Plan {
  const texts = requests.map(period =>
    describePeriod(period, day.timeZone, currentLanguage(), day.date),
  );
  return {
    remedy: { action: 'enter', ...of, requests, inPlaceOf },
    text: texts.join('; ') || i18n.t('months.remedy.noOvertime'),
  };
}

const overtime = (replacing: boolean): Offer =>
  forDay(
    ({ overtimeWorked: worked }) =>
      worked && worked.inPlaceOf.length > 0 === replacing,
    (dayCase, of) => {
      const { hours = [], inPlaceOf } = dayCase.overtimeWorked ?? {};
      return entering(
        dayCase,
        of,
        hours.map(span => ({ type: 'overtime', ...span })),
        inPlaceOf,
      );
    },
  );

const reviewing = (decision: 'accept' | 'void'): Offer => ({
  fits: ({ punch }) => punch !== null,
  plan: ({ punch }) =>
    punch
      ? {
          remedy: { action: 'review', punchId: punch.id, decision },
          text: punchTimeText(punch),
        }
      : undefined,
});

const deciding = (decision: 'approved' | 'rejected'): Offer => ({
  fits: ({ request }) => request !== null,
  plan({ request }) {
    if (!request) return undefined;
    const { title, period } = requestWords(request);
    const { id: requestId, revision } = request;
    return {
      remedy: { action: 'decide', requestId, decision, revision },
      text: `${title}, ${period}`,
    };
  },
});

export const OFFERS = {
  shiftWorked: forDay(
    ({ shiftWorked }) => shiftWorked,
    ({ shiftWorked: shift }, of) =>
      shift
        ? {
            remedy: { action: 'roster', ...of, shiftId: shift.id },
            text: shift.name,
          }
        : undefined,
  ),
  shiftTime: forDay(
    ({ shiftTime }) => shiftTime,
    (dayCase, of) =>
      entering(dayCase, of, [
        { type: 'correction', workDate: of.date, ...dayCase.shiftTime },
      ]),
  ),
  typedTime: {
    asks: 'times',
    ...forDay(
      ({ day }) => day.status !== 'upcoming',
      (dayCase, of, { startTime, endTime }) => {
        const values = {
          ...blankRequest('correction', of.date),
          startTime,
          endTime,
        };
        const period = periodFrom(values, {
          zone: dayCase.day.timeZone,
          workDay: dayCase,
        });
        return period && entering(dayCase, of, [period]);
      },
    ),
  },
  leave: {
    asks: 'leave',
    ...forDay(
      ({ day }) => day.scheduledDays > 0 && day.leaveDays < 1,
      (dayCase, of, { kind, halfDay }) => {
        const dates = { start: of.date, end: of.date };
        return entering(dayCase, of, [
          kind === 'trip'
            ? { type: kind, ...dates }
            : kind === 'annual' || kind === 'sick'
              ? { type: kind, ...dates, halfDay }
              : { type: 'other', kindId: kind, ...dates, halfDay },
        ]);
      },
    ),
  },
  overtime: overtime(false),
  cutOvertime: overtime(true),
  shift: {
    asks: 'shift',
    ...forDay(
      () => true,
      (_, of, { shift }) =>
        shift
          ? {
              remedy: {
                action: 'roster',
                ...of,
                shiftId: shift === DAY_OFF ? null : shift,
              },
            }
          : undefined,
    ),
  },
  confirm: forDay(
    ({ day, overtimeWorked }) =>
      !day.confirmed &&
      (day.doubts.length > 0 || day.status === 'incomplete' || overtimeWorked),
    (_, of) => ({ remedy: { action: 'confirm', ...of } }),
  ),
  accept: reviewing('accept'),
  void: { ...reviewing('void'), danger: true },
  approve: deciding('approved'),
  reject: { ...deciding('rejected'), danger: true },
} satisfies Record<string, Offer>;

export type OfferName = keyof typeof OFFERS;

export const offerNamed = (name: OfferName): Offer => OFFERS[name];

export const FOR_ANY_DAY: OfferName[] = [
  'shiftWorked',
  'shiftTime',
  'typedTime',
  'leave',
  'overtime',
  'cutOvertime',
  'shift',
  'confirm',
];

export const OFFERS_BY_KIND: Partial<Record<UnsettledKind, OfferName[]>> = {
  pending_requests: ['approve', 'reject'],
  flagged_punches: ['accept', 'void'],
  incomplete_days: [
    'shiftTime',
    'typedTime',
    'shiftWorked',
    'leave',
    'confirm',
  ],
  doubtful_days: [
    'shiftWorked',
    'shiftTime',
    'typedTime',
    'leave',
    'overtime',
    'confirm',
  ],
  uncovered_overtime: ['cutOvertime', 'typedTime', 'confirm'],
  holiday_work: ['overtime', 'confirm'],
};
