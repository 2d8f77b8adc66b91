import { assignmentCalls } from './assignments';
import { gridCalls } from './grid';
import { holidayCalls } from './holidays';
import { rotationCalls } from './rotations';
import { scheduleCalls } from './schedule';
import { sheetCalls } from './sheet';
import { shiftCalls } from './shifts';

export * from './assignments';
export * from './grid';
export * from './holidays';
export * from './rotations';
export * from './schedule';
export * from './sheet';
export * from './shifts';

export const rosterCalls = {
  ...shiftCalls,
  ...assignmentCalls,
  ...gridCalls,
  ...rotationCalls,
  ...sheetCalls,
  ...holidayCalls,
  ...scheduleCalls,
};
