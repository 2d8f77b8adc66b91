import { commonRefusals } from '@attendance/contract';
import { DAY, HOUR, MINUTE } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { nthLatestFailure } from './queries';

export interface Attempt {
  email: string;
  address: string;
  /** This phone has signed in to this account before. */
  knownPhone: boolean;
}

/** Refuses with 429 while too many attempts have failed. */
export async function assertNotThrottled(
  db: Db,
  { email, address, knownPhone }: Attempt,
): Promise<void> {
  const limits = [
    { match: { email, address }, most: 5, within: 15 * MINUTE },
    // A whole branch shares one address, and a stranger's guessing must not lock anyone out.
    ...(knownPhone
      ? []
      : [
          { match: { email }, most: 30, within: DAY },
          { match: { address }, most: 500, within: HOUR },
        ]),
  ];
  for (const { match, most, within } of limits) {
    const wait =
      ((await nthLatestFailure(db, match, most)) ?? 0) + within - Date.now();
    if (wait > 0) {
      throw new Refusal(commonRefusals.too_many_attempts, {
        minutes: Math.ceil(wait / MINUTE),
      });
    }
  }
}
