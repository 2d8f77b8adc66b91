import type { Page, Paging } from '@attendance/contract';
import type { DateRange } from '@attendance/rules';
import type { Db } from '../../../platform/database/database';
import { readPage } from '../../../platform/database/paging';
import {
  chunksOf,
  inserter,
  ofCompany,
  prepared,
} from '../../../platform/database/prepared';
import type { Row } from '../../../platform/schema/tables';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Print } from './engine/reuse';

export type Face = Row<'faces'>;

export const faceOf = prepared((db, { id, companyId }: PersonRef) =>
  db
    .selectFrom('faces')
    .selectAll()
    .where('employeeId', '=', id)
    .where(ofCompany('faces', companyId)),
);

/** Replaces all that is stored of a person's face. What is left out is emptied. */
export async function saveFace(
  tx: Db,
  given: Pick<Face, 'employeeId' | 'companyId' | 'state'> & Partial<Face>,
): Promise<void> {
  const face: Face = {
    template: null,
    learned: null,
    photoRef: null,
    deviceId: null,
    enrolledBy: null,
    awaitsHr: 0,
    consentAt: null,
    withdrawnAt: null,
    ...given,
  };
  await tx
    .insertInto('faces')
    .values(face)
    .onConflict(conflict => conflict.column('employeeId').doUpdateSet(face))
    .execute();
}

export function facesAwaitingHr(
  db: Db,
  companyId: string,
  paging: Paging,
): Promise<Page<Face>> {
  const waiting = db
    .selectFrom('faces')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('awaitsHr', '=', 1);
  return readPage(waiting, ['consentAt', 'employeeId'], 'asc', paging);
}

export async function enrolledPhotos(
  db: Db,
  companyId: string,
  ids: string[],
): Promise<Map<string, string | null>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('faces')
    .select(['employeeId', 'photoRef'])
    .where('employeeId', 'in', ids)
    .where(ofCompany('faces', companyId))
    .execute();
  return new Map(rows.map(row => [row.employeeId, row.photoRef]));
}

export function templatesAfter(
  db: Db,
  { companyId, branchId }: { companyId: string; branchId?: string },
  after: string,
): Promise<Pick<Face, 'employeeId' | 'template' | 'learned'>[]> {
  const staff = db
    .selectFrom('employees')
    .select('id')
    .where(ofCompany('employees', companyId))
    .where('status', '=', 'active')
    .where(eb =>
      eb('branchId', '=', branchId ?? '').or(
        'extraBranchIds',
        'like',
        `%${branchId}%`,
      ),
    );
  return db
    .selectFrom('faces')
    .select(['employeeId', 'template', 'learned'])
    .where('companyId', '=', companyId)
    .where('employeeId', '>', after)
    .$if(branchId !== undefined, query =>
      query.where('employeeId', 'in', staff),
    )
    .orderBy('employeeId')
    .limit(500)
    .execute();
}

/** Null goes back to the enrolled face. */
export async function setLearned(
  tx: Db,
  companyId: string,
  employeeIds: string[],
  learned: string | null,
): Promise<void> {
  if (employeeIds.length === 0) return;
  await tx
    .updateTable('faces')
    .set({ learned })
    .where('employeeId', 'in', employeeIds)
    .where(ofCompany('faces', companyId))
    .execute();
}

export const insertUsedPhotos = inserter('usedPhotos');

/** An enrolment has no `punchId`, and a try that was refused has no `status`. */
interface PhotoUse {
  digest: string;
  employeeId: string;
  punchId: string | null;
  status: string | null;
}

export function usesOf(
  db: Db,
  companyId: string,
  digests: string[],
): Promise<PhotoUse[]> {
  return db
    .selectFrom('usedPhotos')
    .leftJoin('punches', 'punches.id', 'usedPhotos.punchId')
    .select(['digest', 'usedPhotos.employeeId', 'punchId', 'punches.status'])
    .where('digest', 'in', digests)
    .where(ofCompany('usedPhotos', companyId))
    .execute();
}

export function hashesOf(
  db: Db,
  { id, companyId }: PersonRef,
): Promise<{ fileRef: string; hash: string }[]> {
  return db
    .selectFrom('usedPhotos')
    .select(['fileRef', 'hash'])
    .where('employeeId', '=', id)
    .where('hash', 'is not', null)
    .where(ofCompany('usedPhotos', companyId))
    .$narrowType<{ hash: string }>()
    .execute();
}

export async function detailOf(
  db: Db,
  companyId: string,
  fileRef: string,
): Promise<string | null | undefined> {
  const row = await db
    .selectFrom('usedPhotos')
    .select('detail')
    .where('fileRef', '=', fileRef)
    .where(ofCompany('usedPhotos', companyId))
    .executeTakeFirst();
  return row?.detail;
}

/** Null erases the prints. */
export async function setPrints(
  tx: Db,
  companyId: string,
  fileRefs: readonly string[],
  print: Print | null,
): Promise<void> {
  for (const chunk of chunksOf(fileRefs)) {
    await tx
      .updateTable('usedPhotos')
      .set(print ?? { hash: null, detail: null })
      .where('fileRef', 'in', chunk)
      .where(ofCompany('usedPhotos', companyId))
      .execute();
  }
}

export type UsedPhoto = Pick<Row<'usedPhotos'>, 'fileRef' | 'punchId'>;

export function usedPhotosOf(
  db: Db,
  { id, companyId }: PersonRef,
): Promise<UsedPhoto[]> {
  return db
    .selectFrom('usedPhotos')
    .select(['fileRef', 'punchId'])
    .where('employeeId', '=', id)
    .where(ofCompany('usedPhotos', companyId))
    .execute();
}

export function usedPhotosOn(
  db: Db,
  companyId: string,
  date: string,
): Promise<UsedPhoto[]> {
  return db
    .selectFrom('usedPhotos')
    .select(['fileRef', 'punchId'])
    .where('companyId', '=', companyId)
    .where('workDate', '=', date)
    .execute();
}

/** Takes the photos off one person's attempts, or off those of some dates, and gives their files. */
export async function takeAttemptPhotos(
  tx: Db,
  companyId: string,
  of: { id: string } | DateRange,
): Promise<string[]> {
  const query = tx
    .selectFrom('attempts')
    .select(['id', 'selfieRef'])
    .where('companyId', '=', companyId)
    .where('selfieRef', 'is not', null);
  const rows = await (
    'id' in of
      ? query.where('employeeId', '=', of.id)
      : query.where('workDate', '>=', of.from).where('workDate', '<=', of.to)
  ).execute();
  for (const chunk of chunksOf(rows.map(row => row.id))) {
    await tx
      .updateTable('attempts')
      .set({ selfieRef: null })
      .where('id', 'in', chunk)
      .execute();
  }
  return rows.flatMap(row => row.selfieRef ?? []);
}
