import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { Id, pageOf } from '../core/fields';
import { Activation } from '../people';

export const SETUP_STEPS = [
  'branches',
  'shifts',
  'employees',
  'schedule',
  'activation',
  'clocking',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** What a person needs on paper to get into the app. */
export const ActivationSlip = Activation.extend({
  employeeId: Id,
  fullName: z.string(),
  email: z.string(),
  employeeNumber: z.string().nullable(),
  branchName: z.string().nullable(),
});
export type ActivationSlip = z.output<typeof ActivationSlip>;

export const SlipOrder = z.object({ branchId: Id.nullable().optional() });

export const setupCalls = endpoints({
  progress: {
    method: 'GET',
    path: '/admin/setup',
    summary: 'Which steps of the first set-up are done',
    access: 'hr',
    response: z.record(z.enum(SETUP_STEPS), z.boolean()),
    topics: ['company', 'people', 'roster'],
  },
  issueSlips: {
    method: 'POST',
    path: '/admin/activation-slips',
    summary:
      'New codes for everyone, or everyone at a branch, who has no password yet. Their earlier codes stop working.',
    access: 'hr',
    body: SlipOrder,
    response: pageOf(ActivationSlip),
  },
});
