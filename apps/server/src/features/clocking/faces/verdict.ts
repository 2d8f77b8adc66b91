import type { Turn } from '@attendance/contract';
import {
  learnedFrom,
  selfieFault,
  type Descriptor,
  type FaceFault,
} from '@attendance/rules';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Db } from '../../../platform/database/database';
import { colleaguesOf } from './colleagues';
import type { FacePool } from './engine/pool';
import { isCopy, shortlist, type Print } from './engine/reuse';
import { detailOf, hashesOf, setLearned, type Face } from './queries';
import { currentTemplate, packTemplate, unpackTemplate } from './template';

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
  /** The frontal face, if every check passed against a template. Such a selfie can vouch for a phone. */
  matched: Descriptor | null;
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
  const { owner, branchId, turn, matchDistance } = selfie;
  const template = currentTemplate(selfie.face);
  const describe = template !== null;
  const [[front = null, turned = null], colleagues] = await Promise.all([
    pool.read([
      { photo: selfie.front, describe, print: true },
      { photo: selfie.turned, describe, print: false },
    ]),
    describe ? colleaguesOf(db, owner, branchId) : [],
  ]);
  const print = front?.print ?? null;
  const reused = print !== null && (await copiesEarlier(db, owner, print));
  const fault =
    selfieFault({
      front,
      turned,
      turn,
      template,
      colleagues,
      matchDistance,
      reused,
    }) ?? null;
  return { fault, matched: fault ? null : (front?.descriptor ?? null), print };
}

/** Call it only for a selfie from a phone that was trusted before it. */
export async function learnFrom(
  tx: Db,
  face: Face,
  matched: Descriptor,
  matchDistance: number,
): Promise<void> {
  const template = currentTemplate(face);
  if (!template || !face.template) return;
  const learned = learnedFrom(matched, unpackTemplate(face.template), {
    template,
    matchDistance,
  });
  if (learned)
    await setLearned(
      tx,
      face.companyId,
      [face.employeeId],
      packTemplate(learned),
    );
}
