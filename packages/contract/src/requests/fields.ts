import { DAY, MINUTE } from '@attendance/rules';
import { z } from 'zod';
import { DateText, Id, InstantText, saying, text } from '../core/fields';

export const MAX_LEAVE_DATES = 366;
export const RequestReason = text(500, 10);
export const HalfDayChoice = z.enum(['first', 'second']);

const between = (start: string, end: string): number =>
  Date.parse(end) - Date.parse(start);

const LeavePeriod = z
  .object({
    type: z.enum(['annual', 'sick', 'other']),
    start: DateText,
    end: DateText,
    halfDay: HalfDayChoice.nullish(),
    kindId: Id.nullish(),
  })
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
  )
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

const OvertimePeriod = z
  .object({ type: z.literal('overtime'), start: InstantText, end: InstantText })
  .refine(
    ({ start, end }) => !(between(start, end) < MINUTE),
    saying(
      [
        'Overtime must end after it starts',
        'Jam selesai lembur harus setelah jam mulai',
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

/** What is asked for, and when. */
export const RequestPeriod = z.discriminatedUnion('type', [
  LeavePeriod,
  OvertimePeriod,
  CorrectionPeriod,
]);
export type RequestPeriod = z.output<typeof RequestPeriod>;

const details = {
  /** Made by the client, so that sending twice stores one request. */
  id: Id.optional(),
  reason: RequestReason,
  attachmentRef: Id.nullish(),
};

export const RequestFields = z.discriminatedUnion('type', [
  LeavePeriod.safeExtend(details),
  OvertimePeriod.safeExtend(details),
  CorrectionPeriod.safeExtend(details),
]);
export type RequestFields = z.output<typeof RequestFields>;
