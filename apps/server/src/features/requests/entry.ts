import { requestRefusals } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { requestsWithIds } from '../../days/leave/queries';
import { auditAll } from '../../organisation/audit/audit';
import type { User } from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { claimAttachments } from './attachments';
import { auditEntryOf } from './audit';
import { approvalOf, type Chains } from './chains';
import {
  assertAccepted,
  draftRequests,
  type Draft,
  type Drafted,
  type Submission,
} from './drafts';
import {
  carryOut,
  changesOtherRecords,
  dossierOn,
  recountFor,
  type Change,
} from './effects';
import { insertApprovals, insertRequests, type RequestRow } from './queries';
import {
  callToDecide,
  notifyAbout,
  publishChanges,
  type RequestNotice,
} from './waiting';

/** As many as one short step checks, or puts into effect. */
export const SUBMISSIONS_PER_STEP = 64;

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

/** A stored request, with the levels that are left. */
export type Entered = Pick<Draft, 'row' | 'steps'>;

function noticesOf(chains: Chains, { row, steps }: Entered): RequestNotice[] {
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

/** Stores the requests themselves, which from then on stand in the way of any that clash. */
export async function storeDrafts(
  tx: Db,
  author: User,
  drafts: readonly Draft[],
  now: Instant,
): Promise<void> {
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
}

/** All that follows from storing some requests. It refuses nothing. */
export async function putIntoEffect(
  change: Change,
  entered: readonly Entered[],
): Promise<void> {
  const { tx, author, chains } = change;
  const rows = entered.map(({ row }) => row);
  await auditAll(
    tx,
    author,
    rows
      .filter(row => row.enteredBy)
      .map(row => auditEntryOf(change, 'request.enter', undefined, row)),
  );
  const changing = rows.filter(
    row => row.status === 'approved' && changesOtherRecords(row),
  );
  if (changing.length > 0) {
    const dossier = await dossierOn(change, ...changing);
    for (const row of changing) await carryOut(change, dossier, row);
  }
  await recountFor(change, rows);
  await notifyAbout(
    tx,
    chains,
    ...entered.flatMap(each => noticesOf(chains, each)),
  );
  await publishChanges(
    tx,
    chains,
    rows.map(row => [row]),
  );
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
  const { chains, drafts } = drafted;
  await storeDrafts(tx, author, drafts, now);
  await putIntoEffect({ tx, author, chains, now }, drafts);
  return drafts.map(({ row }) => row);
}

/** Drafts one submission each for any number of people, a step's worth at a time, with other calls in between. */
export async function* draftInSteps(
  db: Db,
  author: User,
  submissions: readonly Submission[],
  now: Instant,
): AsyncGenerator<Drafted> {
  for (const step of chunksOf(submissions, SUBMISSIONS_PER_STEP)) {
    const fresh = await notStoredYet(db, author, step);
    if (fresh.length === 0) continue;
    yield await draftRequests(db, author, fresh, now);
    await giveWay();
  }
}
