import { fixesAgree, movedTooFast, type Fix } from '@attendance/rules';

export interface LocationReading {
  fix: Fix;
  mocked: boolean;
  previousFix?: Fix;
  /** It contradicts a lone fix, and one more reading will tell which of the two is wrong. */
  undecided: boolean;
  /** A lone fix that later ones contradicted has been dropped. */
  firstFixWrong: boolean;
}

export type LocationFailure = 'denied' | 'switched_off' | 'timeout';

export class LocationError extends Error {
  constructor(readonly reason: LocationFailure) {
    super(`The location could not be read: ${reason}`);
  }
}

export type Trail = (fix: Fix, mocked: boolean) => LocationReading;

/**
 * Pairs each fix with the last believable one. A refused fix never becomes the baseline, and a lone
 * one gives way to two that agree. The trail is not saved, so no wild fix can lock anyone out.
 */
export function createTrail(): Trail {
  let baseline: Fix | undefined;
  let lone = true;
  let latest: Fix | undefined;
  let dropped: Fix | undefined;
  return (fix, mocked) => {
    const jumpsFrom = (other?: Fix): boolean =>
      !!other && movedTooFast(other, fix);
    const seconded = !mocked && !!latest && fixesAgree(latest, fix);
    if (lone && seconded && jumpsFrom(baseline))
      [dropped, baseline] = [baseline, latest];

    const previousFix = baseline;
    const jumped = jumpsFrom(previousFix);
    if (!mocked) latest = fix;
    if (!mocked && !jumped) [baseline, lone] = [fix, !seconded];
    return {
      fix,
      mocked,
      previousFix,
      undecided: !mocked && jumped && lone,
      firstFixWrong: jumpsFrom(dropped),
    };
  };
}
