import { PLACE_FLAGS } from './signals';

type Status = 'valid' | 'flagged' | 'voided';
export type ReviewStep = 'accept' | 'void' | 'undo';

interface Reviewable {
  status: Status;
  flags: readonly string[];
  reviewedAt: unknown;
}

export function statusAfter(step: ReviewStep, { flags }: Reviewable): Status {
  if (step === 'undo') return flags.length > 0 ? 'flagged' : 'valid';
  return step === 'accept' ? 'valid' : 'voided';
}

/** What would change a punch. A valid one that nobody has looked at may still turn out to be false. */
export function reviewSteps(punch: Reviewable): ReviewStep[] {
  return (['undo', 'void', 'accept'] as const).filter(
    step =>
      statusAfter(step, punch) !== punch.status &&
      (step !== 'undo' || punch.reviewedAt !== null),
  );
}

/** Whether a manager may review it: they know where their people were sent. */
export function flaggedForPlaceAlone(flags: readonly string[]): boolean {
  return (
    flags.length > 0 &&
    flags.every(flag => PLACE_FLAGS.some(place => place === flag))
  );
}
