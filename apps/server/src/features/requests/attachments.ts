import { requestRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { loadCompany } from '../../organisation/company/company';
import {
  discardFiles,
  findFile,
  keepFiles,
  type FileRow,
} from '../../organisation/files/queries';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { Chains } from './chains';
import { handFileTo, requestsWithAttachment, type RequestRow } from './queries';

/** Only a file that the author uploaded or already has on a request will do, since the chain then gets to read it. */
async function assertOwnUpload(
  db: Db,
  author: User,
  fileRef: string,
): Promise<void> {
  const file = await findFile(db, author.companyId, fileRef);
  const own =
    file?.purpose === 'attachment' &&
    (file.ownerId === author.id ||
      (await requestsWithAttachment(db, file)).some(row =>
        [row.employeeId, row.enteredBy].includes(author.id),
      ));
  if (!own)
    throw new Refusal(
      requestRefusals.foreign_attachment,
      {},
      { field: 'attachmentRef' },
    );
}

/** Keeps the uploads of requests that are about to be stored. */
export async function claimAttachments(
  tx: Db,
  author: User,
  rows: readonly RequestRow[],
): Promise<void> {
  const { companyId } = author;
  for (const [id, [row]] of groupBy(rows, each => each.attachmentRef)) {
    if (!id || !row) continue;
    await assertOwnUpload(tx, author, id);
    await keepFiles(tx, companyId, [id]);
    // A sick note that HR scanned is the employee's data, and is erased with theirs.
    if (row.enteredBy && (row.entrySize ?? 1) === 1)
      await handFileTo(tx, { id, companyId }, author.id, row.employeeId);
  }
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

export async function mayReadAttachment(
  db: Db,
  user: User,
  attachment: FileRow,
  now: Instant,
): Promise<boolean> {
  const rows = await requestsWithAttachment(db, attachment);
  const company = await loadCompany(db, user.companyId);
  const chains = await Chains.load(db, company, rows, now);
  return rows.some(row => chains.shownTo(user, row) === 'whole');
}
