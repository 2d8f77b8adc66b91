import { requestRefusals } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import {
  discardFiles,
  findFile,
  keepFiles,
} from '../../organisation/files/queries';
import { Refusal } from '../../platform/refusal';
import type { Person } from '../../organisation/people/person';
import { requestsWithAttachment } from './queries';

/** Keeps an upload for a request. Only the person's own will do, since the chain then gets to read it. */
export async function claimAttachment(
  tx: Db,
  { id, companyId }: Person,
  fileRef: string,
): Promise<void> {
  const file = await findFile(tx, companyId, fileRef);
  if (file?.ownerId !== id || file.purpose !== 'attachment') {
    throw new Refusal(
      requestRefusals.foreign_attachment,
      {},
      { field: 'attachmentRef' },
    );
  }
  await keepFiles(tx, companyId, [fileRef]);
}

/** Discards an attachment once no request has it. */
export async function releaseAttachment(
  tx: Db,
  companyId: string,
  id: string,
): Promise<void> {
  const holders = await requestsWithAttachment(tx, { id, companyId });
  if (holders.length === 0) await discardFiles(tx, companyId, [id]);
}
