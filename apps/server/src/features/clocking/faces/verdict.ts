import type { Turn } from '@attendance/contract';
import { selfieFault, type FaceFault } from '@attendance/rules';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Db } from '../../../platform/database/database';
import type { FacePool } from './engine/pool';
import { isCopy, shortlist, type Print } from './engine/reuse';
import { detailOf, hashesOf, type Face } from './queries';
import { unpackTemplate } from './template';

export interface Selfie {
  owner: PersonRef;
  branchId: string;
  face: Face | undefined;
  front: Buffer;
  turned: Buffer;
  turn: Turn;
  matchDistance: number;
}

export interface Verdict {
  fault: FaceFault | null;
  /** Every check passed against a template, so this selfie can vouch for a phone. */
  matched: boolean;
  print: Print | null;
}

export function takesSelfies(face: Face | undefined): face is Face {
  return face?.state === 'enrolled' || face?.state === 'photo_only';
}

async function copiesEarlier(
  db: Db,
  { id, companyId }: PersonRef,
  print: Print,
): Promise<boolean> {
  for (const { fileRef } of shortlist(
    print,
    await hashesOf(db, { id, companyId }),
  )) {
    const detail = await detailOf(db, companyId, fileRef);
    if (detail && isCopy(print, { detail })) return true;
    // Each comparison takes a few milliseconds, in which other punches would wait.
    await new Promise(setImmediate);
  }
  return false;
}

/** Rejects if the worker dies. */
export async function judge(
  db: Db,
  pool: FacePool,
  selfie: Selfie,
): Promise<Verdict> {
  const { owner, face, turn, matchDistance } = selfie;
  const template = face?.template ? unpackTemplate(face.template) : null;
  const describe = template !== null;
  const [front = null, turned = null] = await pool.read([
    { photo: selfie.front, describe, print: true },
    { photo: selfie.turned, describe, print: false },
  ]);
  const print = front?.print ?? null;
  const reused = print !== null && (await copiesEarlier(db, owner, print));
  const fault =
    selfieFault({ front, turned, turn, template, matchDistance, reused }) ??
    null;
  return { fault, matched: describe && !fault, print };
}
