import { movedTooFast, type Fix } from '@attendance/rules';

export interface LocationReading {
  fix: Fix;
  mocked: boolean;
  previousFix?: Fix;
}

export type LocationFailure = 'denied' | 'switched_off' | 'timeout';

export class LocationError extends Error {
  constructor(readonly reason: LocationFailure) {
    super(`The location could not be read: ${reason}`);
  }
}

export type Trail = (fix: Fix, mocked: boolean) => LocationReading;

/**
 * Pairs each fix with the last believable one. A refused fix never becomes the
 * baseline, and the trail is not saved, so one wild fix cannot lock anyone out.
 */
export function createTrail(): Trail {
  let baseline: Fix | undefined;
  return (fix, mocked) => {
    const previousFix = baseline;
    const jumped = previousFix && movedTooFast(previousFix, fix);
    if (!mocked && !jumped) baseline = fix;
    return { fix, mocked, previousFix };
  };
}
