import { DAY, LEAVE_TYPES, MINUTE, REQUEST_TYPES } from '@attendance/rules';
import { z } from 'zod';
import {
  DateText,
  Id,
  InstantText,
  TimeZone,
  saying,
  text,
} from '../core/fields';

export const MAX_LEAVE_DATES = 366;
export const MAX_ENTRY_PEOPLE = 1000;
const MAX_SWAP_GAP_DAYS = 62;
export const RequestReason = text(500, 10);
export const HalfDayChoice = z.enum(['first', 'second']);

const between = (start: string, end: string): number =>
  Date.parse(end) - Date.parse(start);

const Dates = z
  .object({ start: DateText, end: DateText })
  .refine(
    ({ start, end }) => start <= end,
    saying(
      [
        'The end date is before the start date',
        'Tanggal selesai mendahului tanggal mulai',
      ],
      ['end'],
    ),
  )
  .refine(
    ({ start, end }) => !(between(start, end) >= MAX_LEAVE_DATES * DAY),
    saying(
      [
        'One request covers a year at most',
        'Satu pengajuan paling lama satu tahun',
      ],
      ['end'],
    ),
  );

const LeavePeriod = Dates.safeExtend({
  type: z.enum(LEAVE_TYPES),
  halfDay: HalfDayChoice.nullish(),
  kindId: Id.nullish(),
})
  .refine(
    ({ start, end, halfDay }) => !halfDay || start === end,
    saying(
      [
        'A half day starts and ends on the same date',
        'Setengah hari hanya untuk satu tanggal',
      ],
      ['halfDay'],
    ),
  )
  .refine(
    ({ type, kindId }) => type !== 'other' || Boolean(kindId),
    saying(['Choose the kind of leave', 'Pilih jenis cuti'], ['kindId']),
  );

const TripPeriod = Dates.safeExtend({
  type: z.literal('trip'),
  /** Where the trip goes. It stands in for the branch's zone. */
  timeZone: TimeZone.nullish(),
  mustClock: z.boolean().nullish(),
});

const HoursPeriod = z
  .object({
    type: z.enum(['overtime', 'permit']),
    start: InstantText,
    end: InstantText,
  })
  .refine(
    ({ start, end }) => !(between(start, end) < MINUTE),
    saying(
      [
        'The end must be after the start',
        'Jam selesai harus setelah jam mulai',
      ],
      ['end'],
    ),
  )
  .refine(
    ({ start, end }) => !(between(start, end) > DAY),
    saying(
      [
        'One request covers 24 hours at most',
        'Satu pengajuan paling lama 24 jam',
      ],
      ['end'],
    ),
  );

const CorrectionPeriod = z
  .object({
    type: z.literal('correction'),
    workDate: DateText,
    inAt: InstantText.nullish(),
    outAt: InstantText.nullish(),
  })
  .refine(
    ({ inAt, outAt }) => Boolean(inAt ?? outAt),
    saying(
      [
        'Give the time in, the time out, or both',
        'Isi jam masuk, jam pulang, atau keduanya',
      ],
      ['outAt'],
    ),
  )
  .refine(
    ({ inAt, outAt }) => !(inAt && outAt && between(inAt, outAt) <= 0),
    saying(
      [
        'The time out must be after the time in',
        'Jam pulang harus setelah jam masuk',
      ],
      ['outAt'],
    ),
  );

const SwapPeriod = z
  .object({
    type: z.literal('swap'),
    workDate: DateText,
    colleagueId: Id,
    /** A second date on which the two exchange, so that one shift pays back the other. */
    colleagueDate: DateText.nullish(),
  })
  .refine(
    ({ workDate, colleagueDate }) =>
      !(
        Math.abs(between(workDate, colleagueDate ?? workDate)) >
        MAX_SWAP_GAP_DAYS * DAY
      ),
    saying(
      [
        `The two dates can be ${MAX_SWAP_GAP_DAYS} days apart at most`,
        `Jarak kedua tanggal paling lama ${MAX_SWAP_GAP_DAYS} hari`,
      ],
      ['colleagueDate'],
    ),
  );

const WithdrawalPeriod = z.object({
  type: z.literal('withdrawal'),
  requestId: Id,
  /** The first date to give up. Left out, every date in an open month is. */
  from: DateText.nullish(),
});

/** Each type's own fields, with `shared` beside them. */
function periodWith<Shared extends z.ZodRawShape>(shared: Shared) {
  const extended = <Own extends z.ZodRawShape>(period: z.ZodObject<Own>) =>
    period.safeExtend(shared as never) as unknown as z.ZodObject<Own & Shared>;
  return z.discriminatedUnion('type', [
    extended(LeavePeriod),
    extended(HoursPeriod),
    extended(CorrectionPeriod),
    extended(TripPeriod),
    extended(SwapPeriod),
    extended(WithdrawalPeriod),
  ]);
}

/** What is asked for, and when. */
export const RequestPeriod = periodWith({});
export type RequestPeriod = z.output<typeof RequestPeriod>;

// A type that has no fields above fails to compile here.
REQUEST_TYPES satisfies readonly RequestPeriod['type'][];

const details = {
  /** Made by the client, so that sending twice stores one request. */
  id: Id.optional(),
  reason: RequestReason,
  attachmentRef: Id.nullish(),
};

export const RequestFields = periodWith({
  ...details,
  /** Only the caller's own. Requests for others go to `POST /team/requests`. */
  employeeId: Id.nullish(),
});
export type RequestFields = z.output<typeof RequestFields>;

export const WithdrawalFields = z.object({
  ...details,
  from: WithdrawalPeriod.shape.from,
});

const people = { employeeIds: z.array(Id).min(1).max(MAX_ENTRY_PEOPLE) };

export const TeamRequestPeriod = periodWith(people);
export type TeamRequestPeriod = z.output<typeof TeamRequestPeriod>;

export const TeamRequestFields = periodWith({ ...details, ...people });
export type TeamRequestFields = z.output<typeof TeamRequestFields>;
