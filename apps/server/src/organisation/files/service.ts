import { fileRefusals, type StoredFile } from '@attendance/contract';
import { DAY } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { SYSTEM } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import type { PersonRef } from '../people/queries';
import type { Services } from '../../platform/services';
import {
  deleteFileRows,
  discardedFileIds,
  insertFiles,
  type FileRow,
} from './queries';
import type { FilePurpose } from '../../platform/schema/files';
import type { UploadedFile } from '../../platform/uploads';

const ACCEPTED = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'];
const UNCLAIMED_FOR = 30 * DAY;

/**
 * Stores a photo or PDF, judged by its content. Call it outside a transaction,
 * then `keepFiles` inside one: a file that no record claims is swept.
 */
export async function saveFile(
  { db, files }: Services,
  owner: PersonRef,
  purpose: FilePurpose,
  { name, bytes }: UploadedFile,
): Promise<FileRow> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!type || !ACCEPTED.includes(type.mime))
    throw new Refusal(fileRefusals.file_type);
  const { companyId } = owner;
  const now = Date.now();
  // The name's ending must not make a phone or PC treat the file as something else.
  const named = new RegExp(
    `\\.${type.ext === 'jpg' ? 'jpe?g' : type.ext}$`,
    'i',
  ).test(name);
  const file: FileRow = {
    id: randomUUID(),
    companyId,
    ownerId: owner.id,
    purpose,
    name: named ? name : `${name || purpose}.${type.ext}`,
    mime: type.mime,
    sizeBytes: bytes.length,
    createdAt: now,
    discardAt: now + UNCLAIMED_FOR,
  };
  await files.put(file.id, bytes);
  await db.write({ companyId, employeeIds: [owner.id] }, tx =>
    insertFiles(tx, [file]),
  );
  return file;
}

export function toStoredFile({
  id,
  name,
  mime,
  sizeBytes,
}: FileRow): StoredFile {
  return { fileRef: id, name, mime, sizeBytes };
}

export async function sweepFiles({ db, files }: Services): Promise<void> {
  for (;;) {
    const ids = await discardedFileIds(db.read, Date.now());
    if (ids.length === 0) return;
    for (const id of ids) await files.remove(id);
    await db.write(SYSTEM, tx => deleteFileRows(tx, ids));
  }
}
