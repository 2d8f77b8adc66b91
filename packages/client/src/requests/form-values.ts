import {
  RequestFields,
  RequestPeriod,
  firstDateOf,
  type WorkDay,
} from '@attendance/contract';
import {
  REQUEST_RULES,
  formatInstant,
  instantsOn,
  isLeave,
  sends,
  toIso,
  type HalfDay,
  type Instant,
  type LocalDate,
  type RequestShape,
  type RequestType,
  type TimeOfDay,
  type Zone,
} from '@attendance/rules';
import { z } from 'zod';

/** A form holds wall-clock dates and times, where the contract takes instants. */
export interface RequestValues {
  type: RequestType;
  kindId: string | null;
  /** The first date, the work date, or the date from which to withdraw. */
  date: LocalDate;
  endDate: LocalDate;
  halfDay: HalfDay | null;
  startTime: TimeOfDay | null;
  endTime: TimeOfDay | null;
  /** A trip's. Null is the branch's. */
  timeZone: Zone | null;
  mustClock: boolean;
  colleagueId: string | null;
  colleagueDate: LocalDate | null;
  requestId: string | null;
  reason: string;
}

/** What turns a wall-clock time into an instant. Offline, the shift may be all that is known, or not even that. */
export interface WallClock {
  zone: Zone;
  workDay: (Pick<WorkDay, 'shift'> & Partial<WorkDay>) | undefined;
}

export function blankRequest(
  type: RequestType,
  date: LocalDate,
): RequestValues {
  return {
    type,
    kindId: null,
    date,
    endDate: date,
    halfDay: null,
    startTime: null,
    endTime: null,
    timeZone: null,
    mustClock: false,
    colleagueId: null,
    colleagueDate: null,
    requestId: null,
    reason: '',
  };
}

/** Pass a stored request's `workDate`, so that the form shows the shift that its hours adjoin. */
export function requestValuesOf(
  fields: RequestFields,
  zone: Zone,
  workDate?: LocalDate | null,
): RequestValues {
  const time = (at: string | null | undefined): TimeOfDay | null =>
    at ? formatInstant(at, zone, 'HH:mm') : null;
  const values = {
    ...blankRequest(fields.type, workDate ?? firstDateOf(fields, zone)),
    reason: fields.reason,
  };
  if (sends(fields, 'hours'))
    return {
      ...values,
      startTime: time(fields.start),
      endTime: time(fields.end),
    };
  if (sends(fields, 'punch times'))
    return {
      ...values,
      startTime: time(fields.inAt),
      endTime: time(fields.outAt),
    };
  if (sends(fields, 'request'))
    return { ...values, requestId: fields.requestId };
  if (sends(fields, 'colleague')) {
    const { colleagueId, colleagueDate = null } = fields;
    return { ...values, colleagueId, colleagueDate };
  }
  return {
    ...values,
    endDate: fields.end,
    ...('halfDay' in fields && { halfDay: fields.halfDay ?? null }),
    ...('kindId' in fields && { kindId: fields.kindId ?? null }),
    ...('timeZone' in fields && { timeZone: fields.timeZone ?? null }),
    ...('mustClock' in fields && { mustClock: fields.mustClock ?? false }),
  };
}

export function requestInstants(
  values: RequestValues,
  { zone, workDay }: WallClock,
): { start: Instant | null; end: Instant | null } {
  // A date input holds nothing while it is being typed.
  if (!values.date) return { start: null, end: null };
  const { shift, day } = workDay ?? {};
  return instantsOn(values, {
    zone,
    shift: shift
      ? { start: Date.parse(shift.start), end: Date.parse(shift.end) }
      : null,
    firstIn: day?.firstIn ? Date.parse(day.firstIn) : null,
  });
}

function uncheckedPeriod(values: RequestValues, clock: WallClock): object {
  const { type, date, endDate, colleagueId, colleagueDate } = values;
  const instants = requestInstants(values, clock);
  const [start, end] = [instants.start, instants.end].map(at =>
    at === null ? null : toIso(at),
  );
  const sent: Record<RequestShape, object> = {
    dates: {
      start: date,
      end: endDate,
      ...(isLeave(type)
        ? {
            halfDay: date === endDate ? values.halfDay : null,
            kindId: type === 'other' ? values.kindId : null,
          }
        : {
            timeZone: values.timeZone ?? clock.zone,
            mustClock: values.mustClock,
          }),
    },
    hours: { start, end },
    'punch times': { workDate: date, inAt: start, outAt: end },
    colleague: {
      workDate: date,
      colleagueId,
      colleagueDate: colleagueDate === date ? null : colleagueDate,
    },
    request: { requestId: values.requestId, from: date },
  };
  return { type, ...sent[REQUEST_RULES[type].sends] };
}

/** The period, once the form says enough to ask what it would cost. */
export function periodFrom(
  values: RequestValues,
  clock: WallClock,
): RequestPeriod | undefined {
  return RequestPeriod.safeParse(uncheckedPeriod(values, clock)).data;
}

/** The input that shows one of the contract's fields. */
function inputOf(type: RequestType, field: string): string {
  const dated = REQUEST_RULES[type].sends === 'dates';
  const inputs: Record<string, keyof RequestValues> = {
    workDate: 'date',
    from: 'date',
    start: dated ? 'date' : 'startTime',
    end: dated ? 'endDate' : 'endTime',
    inAt: 'startTime',
    outAt: 'endTime',
  };
  return inputs[field] ?? field;
}

/** The contract's own schema, with each error moved to the input that it is about. */
export function requestSchema(
  clockOn: (date: LocalDate) => WallClock,
): z.ZodType<RequestFields, RequestValues> {
  return z.custom<RequestValues>().transform((values, context) => {
    const { data, error } = RequestFields.safeParse({
      ...uncheckedPeriod(values, clockOn(values.date)),
      reason: values.reason,
    });
    for (const issue of error?.issues ?? [])
      context.issues.push({
        ...issue,
        path: [inputOf(values.type, String(issue.path[0]))],
      } as z.core.$ZodRawIssue);
    return data ?? z.NEVER;
  });
}
