import {
  MAX_DOCUMENTS,
  documentRefusals,
  type DocumentFields,
  type EmployeeDocument,
  type AuditAction,
} from '@attendance/contract';
import { toIso } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { ownScope, type Caller } from '../../organisation/accounts/callers';
import { audit } from '../../organisation/audit/audit';
import type { Database, Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';
import { discardFiles, keepFiles } from '../../organisation/files/queries';
import { saveFile } from '../../organisation/files/service';
import { Refusal, orNotFound } from '../../platform/refusal';
import { isRepeat } from '../../platform/repeats';
import type { Person } from '../../organisation/people/person';
import type { PersonRef } from '../../organisation/people/queries';
import type { Services } from '../../platform/services';
import { announceRecordChange, recordOwner } from './owner';
import { deleteRecord, findRecord, insertDocuments, rowsOf } from './queries';
import type { UploadedFile } from '../../platform/uploads';

function toDocument({ companyId, ...row }: Row<'documents'>): EmployeeDocument {
  return { ...row, uploadedAt: toIso(row.uploadedAt) };
}

/** Newest first. */
export async function documentsOf(
  db: Db,
  owner: PersonRef,
): Promise<EmployeeDocument[]> {
  const rows = await rowsOf(db, 'documents', owner);
  return rows
    .sort((a, b) => b.uploadedAt - a.uploadedAt || a.id.localeCompare(b.id))
    .map(toDocument);
}

async function assertRoomForOne(db: Db, owner: PersonRef): Promise<void> {
  if ((await rowsOf(db, 'documents', owner)).length >= MAX_DOCUMENTS) {
    throw new Refusal(documentRefusals.document_limit, {
      limit: MAX_DOCUMENTS,
    });
  }
}

/** The log outlives a deletion request, so it leaves out the document's name. */
async function logChange(
  tx: Db,
  caller: Pick<Caller, 'id' | 'companyId'>,
  owner: Person,
  action: AuditAction,
): Promise<void> {
  if (caller.id !== owner.id)
    await audit(tx, caller, action, owner.id, { name: owner.fullName });
  await announceRecordChange(tx, owner);
}

export async function addDocument(
  services: Services,
  caller: Caller,
  fields: DocumentFields,
  upload: UploadedFile,
): Promise<{ document: EmployeeDocument; created: boolean }> {
  const { db } = services;
  const owner = await recordOwner(db.read, caller, fields.employeeId);
  const { id = randomUUID() } = fields;
  // Both are asked first as well, so that a file which is not wanted is never stored.
  const earlier = await findRecord(db.read, 'documents', id);
  if (isRepeat(earlier, owner.id))
    return { document: toDocument(earlier), created: false };
  await assertRoomForOne(db.read, owner);
  const file = await saveFile(services, owner, 'document', upload);
  const { companyId, mime, sizeBytes } = file;
  const row = {
    id,
    companyId,
    employeeId: owner.id,
    name: fields.name ?? file.name,
    fileRef: file.id,
    mime,
    sizeBytes,
    uploadedAt: file.createdAt,
  };
  return db.write(ownScope(owner), async tx => {
    const twin = await findRecord(tx, 'documents', id);
    if (isRepeat(twin, owner.id))
      return { document: toDocument(twin), created: false };
    await assertRoomForOne(tx, owner);
    await insertDocuments(tx, [row]);
    await keepFiles(tx, companyId, [file.id]);
    await logChange(tx, caller, owner, 'document.add');
    return { document: toDocument(row), created: true };
  });
}

export async function removeDocument(
  db: Database,
  caller: Caller,
  id: string,
): Promise<void> {
  const stored = await findRecord(db.read, 'documents', id);
  const document = orNotFound(
    stored?.companyId === caller.companyId ? stored : undefined,
  );
  const owner = await recordOwner(db.read, caller, document.employeeId);
  await db.write(ownScope(owner), async tx => {
    await deleteRecord(tx, 'documents', document);
    await discardFiles(tx, owner.companyId, [document.fileRef]);
    await logChange(tx, caller, owner, 'document.delete');
  });
}
