import {
  MAX_EDUCATION_ENTRIES,
  educationRefusals,
  type Education,
  type EducationFields,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database/database';
import { Refusal, orNotFound } from '../../platform/refusal';
import { isRepeat } from '../../platform/repeats';
import type { PersonRef } from '../../organisation/people/queries';
import { announceRecordChange } from './owner';
import { deleteRecord, findRecord, insertEducation, rowsOf } from './queries';

/** Latest first. */
export async function educationOf(
  db: Db,
  owner: PersonRef,
): Promise<Education[]> {
  const rows = await rowsOf(db, 'education', owner);
  return rows
    .map(({ companyId, ...entry }) => entry)
    .sort((a, b) => b.startYear - a.startYear || a.id.localeCompare(b.id));
}

export async function addEducation(
  tx: Db,
  owner: PersonRef,
  fields: EducationFields,
  id = fields.id ?? randomUUID(),
): Promise<{ entry: Education; created: boolean }> {
  const earlier = await findRecord(tx, 'education', id);
  if (isRepeat(earlier, owner.id)) {
    const { companyId, ...entry } = earlier;
    return { entry, created: false };
  }
  if ((await educationOf(tx, owner)).length >= MAX_EDUCATION_ENTRIES) {
    throw new Refusal(educationRefusals.education_limit, {
      limit: MAX_EDUCATION_ENTRIES,
    });
  }
  const { major = null, endYear = null } = fields;
  const entry = { ...fields, id, employeeId: owner.id, major, endYear };
  await insertEducation(tx, [{ ...entry, companyId: owner.companyId }]);
  await announceRecordChange(tx, owner);
  return { entry, created: true };
}

export async function removeEducation(
  tx: Db,
  owner: PersonRef,
  id: string,
): Promise<void> {
  const own = await rowsOf(tx, 'education', owner);
  await deleteRecord(
    tx,
    'education',
    orNotFound(own.find(entry => entry.id === id)),
  );
  await announceRecordChange(tx, owner);
}

export async function replaceEducation(
  tx: Db,
  owner: PersonRef,
  id: string,
  fields: EducationFields,
): Promise<Education> {
  await removeEducation(tx, owner, id);
  return (await addEducation(tx, owner, fields, id)).entry;
}
