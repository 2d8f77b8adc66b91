import { requestRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { requestsWithIds } from '../../days/leave/queries';
import { auditAll } from '../../organisation/audit/audit';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { assertOwnUpload, claimAttachments } from './attachments';
import { auditEntryOf } from './audit';
import { approvalOf, type Chains } from './chains';
import {
  assertAccepted,
  draftRequests,
  type Draft,
  type Drafted,
  type Submission,
} from './drafts';
import { carryOut, recountFor } from './effects';
import { insertApprovals, insertRequests, type RequestRow } from './queries';
import {
  callToDecide,
  notifyAbout,
  publishChanges,
  type RequestNotice,
} from './waiting';

/** As many as one short transaction stores. */
export const SUBMISSIONS_PER_STEP = 32;

async function notStoredYet(
  db: Db,
  { companyId }: User,
  submissions: readonly Submission[],
): Promise<Submission[]> {
  if (submissions.length === 0) return [];
  const ids = submissions.map(({ id }) => id);
  const stored = await requestsWithIds(db, { companyId, ids });
  return submissions.filter(({ id, employeeId }) => {
    const row = stored.find(each => each.id === id);
    if (row && row.employeeId !== employeeId)
      throw new Refusal(requestRefusals.id_taken);
    return !row;
  });
}

function noticesOf(chains: Chains, { row, steps }: Draft): RequestNotice[] {
  const [waiting] = steps;
  const notices: RequestNotice[] = [];
  if (row.enteredBy)
    notices.push({
      row,
      to: [row.employeeId],
      code: waiting ? 'request_entered' : 'request_entered_approved',
      values: { by: chains.person(row.enteredBy).fullName },
    });
  // Those who decide an entry for several people get one notice for all of it.
  if (waiting && !(row.enteredBy && (row.entrySize ?? 1) > 1))
    notices.push(callToDecide(row, waiting));
  return notices;
}

/** Stores drafts that were made in this transaction, and puts the approved ones into effect. */
export async function storeDrafts(
  tx: Db,
  author: User,
  { chains, dossier, drafts }: Drafted,
): Promise<RequestRow[]> {
  const { now } = dossier;
  const change = { tx, author, chains, now };
  const rows = drafts.map(({ row }) => row);
  await claimAttachments(tx, author, rows);
  if ((await insertRequests(tx, rows)).length < rows.length)
    throw new Refusal(requestRefusals.id_taken);
  await insertApprovals(
    tx,
    drafts.flatMap(({ row, passed }) =>
      passed
        ? approvalOf(row, passed, author, { decision: 'approved' }, now)
        : [],
    ),
  );
  await auditAll(
    tx,
    author,
    rows
      .filter(row => row.enteredBy)
      .map(row => auditEntryOf(change, 'request.enter', undefined, row)),
  );
  for (const row of rows)
    if (row.status === 'approved') await carryOut(change, dossier, row);
  await recountFor(change, rows);
  await notifyAbout(
    tx,
    chains,
    ...drafts.flatMap(draft => noticesOf(chains, draft)),
  );
  await publishChanges(
    tx,
    chains,
    rows.map(row => [row]),
  );
  return rows;
}

/** Stores one step's submissions, all or none, and gives the new rows. An id that is stored already adds nothing. */
export async function enterRequests(
  tx: Db,
  author: User,
  submissions: readonly Submission[],
  now: Instant,
): Promise<RequestRow[]> {
  const fresh = await notStoredYet(tx, author, submissions);
  if (fresh.length === 0) return [];
  const drafted = await draftRequests(tx, author, fresh, now);
  assertAccepted(author, drafted);
  return storeDrafts(tx, author, drafted);
}

/** Drafts any number of submissions, a step's worth at a time, with other calls in between. */
export async function* draftInSteps(
  db: Db,
  author: User,
  submissions: readonly Submission[],
  now: Instant,
): AsyncGenerator<Drafted> {
  const unsaved: RequestRow[] = [];
  for (const step of chunksOf(submissions, SUBMISSIONS_PER_STEP)) {
    const fresh = await notStoredYet(db, author, step);
    if (fresh.length === 0) continue;
    const people = new Set(fresh.map(({ employeeId }) => employeeId));
    const theirs = unsaved.filter(row => people.has(row.employeeId));
    const drafted = await draftRequests(db, author, fresh, now, theirs);
    unsaved.push(...drafted.drafts.map(({ row }) => row));
    yield drafted;
    await giveWay();
  }
}

/** Refuses as `enterRequests` would, for any number of submissions, and stores nothing. */
export async function checkEntries(
  db: Db,
  author: User,
  submissions: readonly Submission[],
  now: Instant,
): Promise<void> {
  const fileRefs = new Set<string | null>();
  for await (const drafted of draftInSteps(db, author, submissions, now)) {
    assertAccepted(author, drafted);
    for (const { row } of drafted.drafts) fileRefs.add(row.attachmentRef);
  }
  for (const fileRef of fileRefs)
    if (fileRef) await assertOwnUpload(db, author, fileRef);
}
