import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, DateText, Id, pageOf, text } from '../core/fields';
import {
  EmployeeIds,
  FillOptions,
  FilledSpan,
  RosterChange,
} from './assignments';
import { ListedEmployee } from './grid';

export const MAX_CREWS = 12;

const Steps = z
  .array(z.object({ shiftId: Id.nullable(), days: z.int().min(1).max(31) }))
  .min(1)
  .max(62);

export const RotationFields = FilledSpan.safeExtend({
  id: Id.optional(),
  /** With a name, the rotation and its crews are saved. */
  name: text(100).optional(),
  crews: z.array(EmployeeIds).min(1).max(MAX_CREWS),
  steps: Steps,
  offsetDays: z.int().min(0).max(366).nullable().optional(),
});
export type RotationFields = z.output<typeof RotationFields>;

export const SavedRotation = z.object({
  id: Id,
  name: z.string(),
  from: DateText,
  /** The roster is filled through this date. */
  to: DateText,
  steps: Steps,
  offsetDays: z.number().nullable(),
  keepHolidays: z.boolean(),
  /** Without those who have left. */
  crews: z.array(z.array(ListedEmployee)),
});
export type SavedRotation = z.output<typeof SavedRotation>;

export const RotationChange = z
  .object({
    name: text(100),
    to: DateText,
    crews: z.array(z.array(Id).max(10_000)).max(MAX_CREWS),
    /** No earlier date is touched. Left out, it is tomorrow. */
    from: DateText,
  })
  .partial();
export type RotationChange = z.output<typeof RotationChange>;

export const rotationCalls = endpoints({
  rotate: {
    method: 'POST',
    path: '/admin/shift-assignments/rotate',
    summary: 'Put crews on a repeating cycle of shifts and days off',
    access: 'approver',
    query: FillOptions,
    body: RotationFields,
    response: RosterChange,
  },
  rotations: {
    method: 'GET',
    path: '/admin/rotations',
    summary:
      'Saved rotations. A manager gets those that hold only their own people.',
    access: 'approver',
    response: pageOf(SavedRotation),
    topics: ['roster', 'people'],
  },
  updateRotation: {
    method: 'PATCH',
    path: '/admin/rotations/:id',
    summary:
      'Extend, shorten or rename a rotation, or change its crews. The roster follows.',
    access: 'approver',
    params: ById,
    query: FillOptions,
    body: RotationChange,
    response: RosterChange,
  },
  deleteRotation: {
    method: 'DELETE',
    path: '/admin/rotations/:id',
    summary: 'Forget a rotation. The dates that it filled stay.',
    access: 'approver',
    params: ById,
  },
});
