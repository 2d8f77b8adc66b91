import { PLACE_FLAGS, type FaceFault, type PunchFlag } from '@attendance/rules';
import { bit, type Bit } from '../../../platform/schema/columns';
import type { Db } from '../../../platform/database/database';
import type { PunchRow } from '../punches/queries';
import { joinCodes } from '../punches/views';
import { insertEvidence } from './review-queries';
import type { Weighed } from './weighing';

/** Field duty is declared, and the rest is the company's own doing, so none counts against anyone. */
const INNOCENT: string[] = [
  ...PLACE_FLAGS,
  'no_template',
  'enrolment_unconfirmed',
  'face_pending',
] satisfies PunchFlag[];

export function signalIn(flags: readonly string[]): Bit {
  return bit(flags.some(flag => !INNOCENT.includes(flag)));
}

export async function saveEvidence(
  tx: Db,
  {
    id,
    companyId,
    employeeId,
    branchId,
    at,
  }: Pick<PunchRow, 'id' | 'companyId' | 'employeeId' | 'branchId' | 'at'>,
  found: Weighed,
  selfie?: { turnedRef: string; faceFault: FaceFault | null },
): Promise<void> {
  if (found.flags.length + found.hints.length === 0 && !selfie) return;
  await insertEvidence(tx, [
    {
      punchId: id,
      companyId,
      employeeId,
      branchId,
      at,
      signal: signalIn(found.flags),
      hints: joinCodes(found.hints),
      sharedWith: joinCodes(found.sharedWith),
      keyHash: found.keyHash,
      turnedRef: selfie?.turnedRef ?? null,
      faceFault: selfie?.faceFault ?? null,
      reviewerId: null,
    },
  ]);
}
