import { FACE_FAULTS } from '@attendance/rules';
import { z } from 'zod';
import { Branch } from '../company';
import { endpoints } from '../core/endpoint';
import {
  ById,
  DateText,
  Flag,
  Id,
  MAX_PAGE,
  Paging,
  optionalText,
  pageOf,
  saying,
} from '../core/fields';
import { refusals } from '../core/refusals';
import { Punch, PunchStatus } from '../punches';

export const NamedPerson = z.object({ id: Id, fullName: z.string() });
export type NamedPerson = z.output<typeof NamedPerson>;

/** A punch with all that its reviewer needs. */
export const PunchCase = Punch.extend({
  employeeName: z.string(),
  branch: Branch.pick({
    name: true,
    lat: true,
    lng: true,
    radiusM: true,
  }).nullable(),
  hints: z.array(z.string()),
  faceFault: z.enum(FACE_FAULTS).nullable(),
  turnedRef: Id.nullable(),
  enrolledRef: Id.nullable(),
  /** Who else had clocked with this phone or key. */
  sharedWith: z.array(NamedPerson),
  /** Whether Android vouched for the key that signed it. Null where there is nothing to say. */
  keyAttested: z.boolean().nullable(),
  /** False for HR's own punch while a colleague could review it, and for a manager once HR has decided. */
  mayReview: z.boolean(),
});
export type PunchCase = z.output<typeof PunchCase>;

export const PunchFilter = Paging.extend({
  status: PunchStatus.optional(),
  employeeId: Id.optional(),
  branchId: Id.optional(),
  from: DateText.optional(),
  to: DateText.optional(),
});
export type PunchFilter = z.output<typeof PunchFilter>;

export const QueueFilter = PunchFilter.omit({
  status: true,
  from: true,
  to: true,
}).extend({ decided: Flag.optional() });
export type QueueFilter = z.output<typeof QueueFilter>;

export const Review = z
  .object({
    decision: z.enum(['accept', 'void']),
    reason: optionalText(500),
    /** The status that the reviewer saw. With it, a decision that someone else made meanwhile stands. */
    ifStatus: PunchStatus.optional(),
  })
  .refine(
    review => review.decision === 'accept' || Boolean(review.reason),
    saying(
      ['Voiding a punch needs a reason', 'Pembatalan absen memerlukan alasan'],
      ['reason'],
    ),
  );
export type Review = z.output<typeof Review>;

export const ReviewOutcome = z.object({
  reviewed: z.array(Id),
  skipped: z.array(z.object({ id: Id, code: z.string() })),
});
export type ReviewOutcome = z.output<typeof ReviewOutcome>;

export const reviewRefusals = refusals({
  own_punch: {
    status: 403,
    code: 'forbidden',
    wording: [
      'Someone else must review your own punch',
      'Absen Anda sendiri harus ditinjau orang lain',
    ],
  },
  not_reviewed: {
    status: 409,
    code: 'conflict',
    wording: [
      'This punch has no decision to take back',
      'Absen ini tidak memiliki keputusan yang dapat diurungkan',
    ],
  },
  already_reviewed: {
    status: 409,
    code: 'conflict',
    wording: [
      'This punch has already been settled',
      'Absen ini sudah selesai ditinjau',
    ],
  },
});

export const reviewCalls = endpoints({
  punches: {
    method: 'GET',
    path: '/admin/punches',
    summary: 'Punches with their evidence, newest first',
    access: 'hr',
    query: PunchFilter,
    response: pageOf(PunchCase),
    topics: ['punch', 'people'],
  },
  queue: {
    method: 'GET',
    path: '/team/punches',
    summary:
      "The flagged punches that await the caller, or with `decided` the latest decisions. A manager gets their own people's that are flagged for the place alone.",
    access: 'approver',
    query: QueueFilter,
    response: pageOf(PunchCase),
    topics: ['punch', 'people'],
  },
  review: {
    method: 'POST',
    path: '/admin/punches/:id/review',
    summary:
      'Accept a flagged punch, or void a punch with a reason. The opposite decision replaces an earlier one.',
    access: 'approver',
    params: ById,
    body: Review,
    response: Punch,
  },
  undo: {
    method: 'DELETE',
    path: '/admin/punches/:id/review',
    summary:
      'Take a decision back, with the trust that an accept gave to the phone',
    access: 'approver',
    params: ById,
    response: Punch,
  },
  reviewMany: {
    method: 'POST',
    path: '/admin/punches/review',
    summary:
      'Decide many flagged punches at once. Those that cannot be decided are skipped and listed.',
    access: 'approver',
    body: Review.safeExtend({ ids: z.array(Id).min(1).max(MAX_PAGE) }),
    response: ReviewOutcome,
  },
});
