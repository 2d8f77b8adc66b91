import {
  RequestFields,
  RequestPeriod,
  firstDateOf,
  type WorkDay,
} from '@attendance/contract';
import {
  DAY,
  formatInstant,
  instantAt,
  isLeave,
  toIso,
  type HalfDay,
  type Instant,
  type LocalDate,
  type RequestType,
  type TimeOfDay,
  type Zone,
} from '@attendance/rules';
import { z } from 'zod';

/** The form holds wall-clock dates and times, where the contract takes instants. */
export interface FormValues {
  type: RequestType;
  kindId: string | null;
  date: LocalDate;
  endDate: LocalDate;
  halfDay: HalfDay | null;
  startTime: TimeOfDay | null;
  endTime: TimeOfDay | null;
  reason: string;
}

/** What turns a wall-clock time into an instant. Offline, the work day is unknown. */
export interface WallClock {
  zone: Zone;
  workDay: WorkDay | undefined;
}

export function blankValues(type: RequestType, date: LocalDate): FormValues {
  return {
    type,
    kindId: null,
    date,
    endDate: date,
    halfDay: null,
    startTime: null,
    endTime: null,
    reason: '',
  };
}

export function valuesOf(fields: RequestFields, zone: Zone): FormValues {
  const time = (at: string | null | undefined): TimeOfDay | null =>
    at ? formatInstant(at, zone, 'HH:mm') : null;
  const values = {
    ...blankValues(fields.type, firstDateOf(fields, zone)),
    reason: fields.reason,
  };
  switch (fields.type) {
    case 'overtime':
      return {
        ...values,
        startTime: time(fields.start),
        endTime: time(fields.end),
      };
    case 'correction':
      return {
        ...values,
        startTime: time(fields.inAt),
        endTime: time(fields.outAt),
      };
    default:
      return values;
    case 'annual':
    case 'sick':
    case 'other':
      return {
        ...values,
        endDate: fields.end,
        halfDay: fields.halfDay ?? null,
        kindId: fields.kindId ?? null,
      };
  }
}

/** An end that reads earlier than its start is on the next day, and so is a night shift's late arrival. */
export function instantsOf(
  { type, date, startTime, endTime }: FormValues,
  { zone, workDay }: WallClock,
): { start: Instant | null; end: Instant | null } {
  const recorded = type === 'correction' ? workDay : undefined;
  const shift = recorded?.shift;
  let start = startTime ? instantAt(date, startTime, zone) : null;
  if (start !== null && shift && start + DAY < Date.parse(shift.end))
    start += DAY;
  const began = recorded?.day.firstIn ?? shift?.start;
  const after = start ?? (began ? Date.parse(began) : -Infinity);
  const end = endTime ? instantAt(date, endTime, zone) : null;
  return { start, end: end !== null && end < after ? end + DAY : end };
}

function uncheckedPeriod(values: FormValues, clock: WallClock): object {
  const { type, date, endDate } = values;
  if (isLeave(type)) {
    return {
      type,
      start: date,
      end: endDate,
      halfDay: date === endDate ? values.halfDay : null,
      kindId: type === 'other' ? values.kindId : null,
    };
  }
  const instants = instantsOf(values, clock);
  const [start, end] = [instants.start, instants.end].map(at =>
    at === null ? null : toIso(at),
  );
  return type === 'overtime'
    ? { type, start, end }
    : { type, workDate: date, inAt: start, outAt: end };
}

/** The period, once the form says enough to ask what it would cost. */
export function periodFrom(
  values: FormValues,
  clock: WallClock,
): RequestPeriod | undefined {
  return RequestPeriod.safeParse(uncheckedPeriod(values, clock)).data;
}

const LEAVE_INPUTS: Record<string, keyof FormValues> = {
  start: 'date',
  end: 'endDate',
};
const TIME_INPUTS: Record<string, keyof FormValues> = {
  workDate: 'date',
  start: 'startTime',
  inAt: 'startTime',
  end: 'endTime',
  outAt: 'endTime',
};

/** The contract's own schema, with each error moved to the input that it is about. */
export function formSchema(
  clockOn: (date: LocalDate) => WallClock,
): z.ZodType<RequestFields, FormValues> {
  return z.custom<FormValues>().transform((values, context) => {
    const { data, error } = RequestFields.safeParse({
      ...uncheckedPeriod(values, clockOn(values.date)),
      reason: values.reason,
    });
    const inputs = isLeave(values.type) ? LEAVE_INPUTS : TIME_INPUTS;
    for (const issue of error?.issues ?? []) {
      const field = String(issue.path[0]);
      context.issues.push({
        ...issue,
        path: [inputs[field] ?? field],
      } as z.core.$ZodRawIssue);
    }
    return data ?? z.NEVER;
  });
}
