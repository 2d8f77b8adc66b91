// An entry for more people than one short transaction can check and count. It is checked in steps, stored
// whole in one transaction, and put into effect in steps, so that all of it is saved or none.
import { spanOf, type Instant } from '@attendance/rules';
import { requestsWithIds } from '../../days/leave/queries';
import { loadCompany } from '../../organisation/company/company';
import type { User } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import {
  defineTask,
  startTask,
  untilStartedTasksEnd,
} from '../../platform/tasks/tasks';
import { Chains } from './chains';
import { assertAccepted, type Draft, type Submission } from './drafts';
import { draftInSteps, putIntoEffect, storeDrafts } from './entry';
import { requestsSentSince } from './queries';

/** A request is dated when its call begins, which is at most this long before it is stored. */
const SLOWEST_CALL_MS = 60_000;

const putIntoEffectTask = defineTask(
  'enter-requests',
  async (
    tx,
    { author, ids, now }: { author: User; ids: string[]; now: Instant },
    companyId,
  ) => {
    const rows = await requestsWithIds(tx, { companyId, ids });
    const company = await loadCompany(tx, companyId);
    const chains = await Chains.load(tx, company, rows, now);
    await putIntoEffect(
      { tx, author, chains, now },
      rows.map(row => ({
        row,
        steps: row.status === 'pending' ? chains.stepsAhead(row) : [],
      })),
    );
  },
);

/** It gives a function that tells who has sent or edited a request since it was last asked. */
async function watchSenders(
  db: Db,
  companyId: string,
  now: Instant,
): Promise<(db: Db) => Promise<Set<string>>> {
  const revisions = new Map<string, number>();
  const newSenders = async (from: Db): Promise<Set<string>> => {
    const news = (
      await requestsSentSince(from, companyId, now - SLOWEST_CALL_MS)
    ).filter(({ id, revision }) => revisions.get(id) !== revision);
    for (const { id, revision } of news) revisions.set(id, revision);
    return new Set(news.map(({ employeeId }) => employeeId));
  };
  await newSenders(db);
  return newSenders;
}

/** `alongside` runs in the transaction that stores the requests. It gives whether any was new. */
export async function enterInSteps(
  db: Database,
  author: User,
  submissions: readonly Submission[],
  now: Instant,
  { perStep, alongside }: { perStep: number; alongside(tx: Db): Promise<void> },
): Promise<boolean> {
  const { companyId } = author;
  const newSenders = await watchSenders(db.read, companyId, now);
  const checked = new Map<string, Draft>();

  async function check(some: readonly Submission[]): Promise<void> {
    // A balance is read off the stored days, which another entry may still be counting.
    await untilStartedTasksEnd(companyId);
    for (const { id } of some) checked.delete(id);
    for await (const drafted of draftInSteps(db.read, author, some, now)) {
      assertAccepted(author, drafted);
      for (const draft of drafted.drafts) checked.set(draft.row.id, draft);
    }
  }

  async function store(tx: Db): Promise<void> {
    const drafts = [...checked.values()];
    (await loadCompany(tx, companyId)).assertOpen(
      spanOf(drafts.flatMap(({ row }) => [row.fromDate, row.toDate])),
    );
    await storeDrafts(tx, author, drafts, now);
    await alongside(tx);
    const steps = chunksOf([...checked.keys()], perStep).map(ids => ({
      author,
      ids,
      now,
    }));
    await startTask(tx, putIntoEffectTask, companyId, steps);
  }

  // Whoever sends a request while the check runs is checked again.
  for (let unchecked = submissions; unchecked.length > 0;) {
    await check(unchecked);
    unchecked = await db.write({ companyId }, async tx => {
      const senders = await newSenders(tx);
      const stale = submissions.filter(each => senders.has(each.employeeId));
      if (stale.length === 0 && checked.size > 0) await store(tx);
      return stale;
    });
  }
  await untilStartedTasksEnd(companyId);
  return checked.size > 0;
}
