import { assignmentCalls } from './assignments';
import { holidayCalls } from './holidays';
import { scheduleCalls } from './schedule';
import { shiftCalls } from './shifts';

export * from './assignments';
export * from './holidays';
export * from './schedule';
export * from './shifts';

export const rosterCalls = {
  ...shiftCalls,
  ...assignmentCalls,
  ...holidayCalls,
  ...scheduleCalls,
};
