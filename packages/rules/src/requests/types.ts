import type { HalfDay, RequestFacts } from '../days/facts';
import type { Instant, LocalDate, Zone } from '../time/calendar';

export const REQUEST_TYPES = [
  'annual',
  'sick',
  'overtime',
  'correction',
  'other',
  'permit',
  'trip',
  'swap',
  'withdrawal',
] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** As much of a stored request as a person's days depend on. */
export interface RequestRecord {
  id: string;
  type: RequestType;
  status: RequestStatus;
  fromDate: LocalDate;
  toDate: LocalDate;
  startAt: Instant | null;
  endAt: Instant | null;
  halfDay: HalfDay | null;
  kindId: string | null;
  timeZone: Zone | null;
  mustClock: 0 | 1;
  askedAt: Instant;
}

export type FactLists = {
  [List in keyof RequestFacts]: RequestFacts[List][number][];
};

export type RequestShape =
  'dates' | 'hours' | 'punch times' | 'colleague' | 'request';
export type RequestCover =
  | 'days off'
  | 'days elsewhere'
  | 'extra hours'
  | 'shift hours'
  | 'punches'
  | 'shifts'
  | 'request';

interface RequestTypeRule {
  /** What it names, which decides its fields, its form and how it is written. */
  sends: RequestShape;
  /** What it takes up, which decides its checks and what it cannot stand beside. */
  covers: RequestCover;
  /** Leave costs its working days, and `balance` also takes them off the year's allowance. */
  costs: 'balance' | 'leave' | 'nothing';
  /** The types whose dates it may take, where another request would be refused. */
  takesOver?: readonly RequestType[];
  /** What it adds to the facts once approved. Null where the approval changes other records instead. */
  changes: ((facts: FactLists, request: RequestRecord) => void) | null;
  /** What it adds to them while it waits. */
  whilePending?: (facts: FactLists, request: RequestRecord) => void;
}

const hoursOf = ({ fromDate, startAt, endAt }: RequestRecord) => ({
  date: fromDate,
  start: startAt ?? 0,
  end: endAt ?? 0,
});

const LEAVE = {
  sends: 'dates',
  covers: 'days off',
  costs: 'leave',
  changes: (facts, { id, type, kindId, fromDate, toDate, halfDay }) =>
    facts.leave.push({
      requestId: id,
      kind: kindId ?? type,
      from: fromDate,
      to: toDate,
      half: halfDay,
    }),
} as const satisfies RequestTypeRule;

const RULES = {
  annual: { ...LEAVE, costs: 'balance' },
  sick: { ...LEAVE, takesOver: ['annual', 'overtime'] },
  other: LEAVE,
  overtime: {
    sends: 'hours',
    covers: 'extra hours',
    costs: 'nothing',
    changes: (facts, request) => facts.overtime.push(hoursOf(request)),
    whilePending: (facts, request) =>
      facts.pendingOvertime.push(hoursOf(request)),
  },
  permit: {
    sends: 'hours',
    covers: 'shift hours',
    costs: 'nothing',
    changes: (facts, request) => facts.permits.push(hoursOf(request)),
  },
  correction: {
    sends: 'punch times',
    covers: 'punches',
    costs: 'nothing',
    changes: (facts, { fromDate, startAt, endAt, askedAt }) =>
      facts.corrections.push({
        date: fromDate,
        inAt: startAt,
        outAt: endAt,
        askedAt,
      }),
  },
  trip: {
    sends: 'dates',
    covers: 'days elsewhere',
    costs: 'nothing',
    changes: (facts, { fromDate, toDate, timeZone, mustClock }) =>
      facts.trips.push({
        from: fromDate,
        to: toDate,
        zone: timeZone,
        mustClock: mustClock === 1,
      }),
  },
  swap: {
    sends: 'colleague',
    covers: 'shifts',
    costs: 'nothing',
    changes: null,
  },
  withdrawal: {
    sends: 'request',
    covers: 'request',
    costs: 'nothing',
    changes: null,
  },
} as const satisfies Record<RequestType, RequestTypeRule>;

/** What each type of request sends, covers, costs and changes. */
export const REQUEST_RULES: Record<RequestType, RequestTypeRule> = RULES;

type TypesWith<Rule> = {
  [Type in RequestType]: (typeof RULES)[Type] extends Rule ? Type : never;
}[RequestType];
export type LeaveType = TypesWith<{ costs: 'balance' | 'leave' }>;
export type TypeSending<Shape extends RequestShape> = TypesWith<{
  sends: Shape;
}>;

export function isLeave(type: RequestType): type is LeaveType {
  return RULES[type].costs !== 'nothing';
}

export const LEAVE_TYPES = REQUEST_TYPES.filter(isLeave);

/** The types that a blank form offers. The rest start from another request. */
export const ASKABLE_TYPES = REQUEST_TYPES.filter(
  type => RULES[type].sends !== 'request',
);

export function sends<
  Request extends { type: RequestType },
  Shape extends RequestShape,
>(
  request: Request,
  shape: Shape,
): request is Extract<Request, { type: TypeSending<Shape> }> {
  return RULES[request.type].sends === shape;
}

export function covers(
  { type }: { type: RequestType },
  ...anyOf: RequestCover[]
): boolean {
  return anyOf.includes(RULES[type].covers);
}

export function drawsOnBalance(type: RequestType): boolean {
  return RULES[type].costs === 'balance';
}

/** A request that only adds facts is undone by taking its dates away. */
export function isWithdrawable(type: RequestType): boolean {
  return RULES[type].changes !== null;
}
