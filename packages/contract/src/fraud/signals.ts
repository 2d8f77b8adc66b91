import { ATTEMPT_REASONS } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  Id,
  InstantText,
  Paging,
  TimeZone,
  pageOf,
} from '../core/fields';
import { AppMethod, PunchType } from '../punches';
import { NamedPerson } from './review';

export const BlockedAttempt = z.object({
  id: Id,
  employeeId: Id,
  employeeName: z.string(),
  branchName: z.string(),
  timeZone: TimeZone,
  at: InstantText,
  type: PunchType,
  method: AppMethod,
  /** The refusal that the phone got: `mock`, `bad_proof` or `face_check`. */
  code: z.string(),
  reason: z.enum(ATTEMPT_REASONS),
  lat: z.number(),
  lng: z.number(),
  distanceM: z.number(),
  deviceId: z.string(),
  hints: z.array(z.string()),
  selfieRef: Id.nullable(),
});
export type BlockedAttempt = z.output<typeof BlockedAttempt>;

export const SignalCount = z.object({
  id: Id,
  name: z.string(),
  flagged: z.number(),
  blocked: z.number(),
});
export type SignalCount = z.output<typeof SignalCount>;

export const SignalOverview = z.object({
  days: z.number(),
  people: z.array(SignalCount),
  branches: z.array(SignalCount),
});
export type SignalOverview = z.output<typeof SignalOverview>;

export const PairKind = z.enum(['device', 'face']);
export type PairKind = z.output<typeof PairKind>;

const PairMember = NamedPerson.extend({ photoRef: Id.nullable() });

/** Two people who clocked with one phone or key, or who enrolled what looks like one face. */
export const Pair = z.object({
  id: Id,
  kind: PairKind,
  people: z.array(PairMember),
  foundAt: InstantText,
  allowed: z.boolean(),
});
export type Pair = z.output<typeof Pair>;

export const signalCalls = endpoints({
  attempts: {
    method: 'GET',
    path: '/admin/fraud/attempts',
    summary:
      'Punches refused for a fake location or failed proof, newest first',
    access: 'hr',
    query: Paging.extend({ employeeId: Id.optional() }),
    response: pageOf(BlockedAttempt),
    topics: ['punch'],
  },
  waiting: {
    method: 'GET',
    path: '/admin/fraud/waiting',
    summary: 'How many flagged punches await the caller',
    access: 'approver',
    response: z.object({ count: z.number() }),
    topics: ['punch'],
  },
  overview: {
    method: 'GET',
    path: '/admin/fraud/signals',
    summary: 'The people and branches with the most signals',
    access: 'hr',
    query: z.object({
      days: z.coerce.number<number>().int().min(1).max(366).default(30),
    }),
    response: SignalOverview,
    topics: ['punch'],
  },
  pairs: {
    method: 'GET',
    path: '/admin/fraud/pairs',
    summary: 'Pairs of people who share a phone or a face, newest first',
    access: 'hr',
    query: Paging.extend({ kind: PairKind.optional() }),
    response: pageOf(Pair),
    topics: ['punch', 'people'],
  },
  allowPair: {
    method: 'PATCH',
    path: '/admin/fraud/pairs/:id',
    summary:
      'Allow two people to share a phone, or confirm that two alike faces are two people',
    access: 'hr',
    params: ById,
    body: z.object({ allowed: z.boolean() }),
  },
});
