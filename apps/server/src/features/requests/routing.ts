import { ZONES, dateAt, type Instant } from '@attendance/rules';
import { requestsWithIds } from '../../days/leave/queries';
import { loadCompany, type Company } from '../../organisation/company/company';
import { publish } from '../../organisation/events/publish';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import { defineTask, startTask } from '../../platform/tasks/tasks';
import { Chains } from './chains';
import {
  companiesWithPendingRequests,
  moveWaiting,
  pendingRequestIds,
} from './routing-queries';
import { deputiesAround } from './stand-ins';
import {
  callToDecide,
  notifyAbout,
  publishChanges,
  waitingAt,
  type RequestNotice,
} from './waiting';

const REQUESTS_PER_STEP = 128;

async function reroute(
  tx: Db,
  company: Company,
  ids: string[],
  now: Instant,
): Promise<void> {
  const rows = await requestsWithIds(tx, { companyId: company.id, ids });
  const chains = await Chains.load(tx, company, rows, now);
  const calls: RequestNotice[] = [];
  const relieved: (string | null)[] = [];
  for (const row of rows) {
    const [step] = chains.stepsAhead(row);
    const waiting = waitingAt(company.id, step);
    const stays =
      waiting.waitingOn === row.waitingOn &&
      waiting.waitingSeat === row.waitingSeat;
    if (stays || !(await moveWaiting(tx, row, waiting))) continue;
    calls.push(callToDecide({ ...row, ...waiting }, step));
    relieved.push(row.waitingOn);
  }
  if (calls.length === 0) return;
  await notifyAbout(tx, chains, ...calls);
  await publishChanges(
    tx,
    chains,
    calls.map(({ row }) => [row]),
  );
  await publish(tx, company.id, 'request', relieved);
}

const rerouteTask = defineTask(
  'reroute-requests',
  async (tx, { ids, now }: { ids: string[]; now: Instant }, companyId) =>
    reroute(tx, await loadCompany(tx, companyId), ids, now),
);

/** Moves each waiting level to whoever has it now. Call it after a role, status, manager or the number of levels has changed. */
export async function rerouteWaiting(
  tx: Db,
  company: Company,
  now: Instant,
  under?: readonly string[],
): Promise<void> {
  const pending = await pendingRequestIds(tx, company.id, under);
  const steps = chunksOf(pending, REQUESTS_PER_STEP).map(ids => ({ ids, now }));
  await startTask(tx, rerouteTask, company.id, steps);
}

/** The same after some people's manager, leave or deputies have changed, for their own requests and those that can come to them. */
export async function rerouteAround(
  tx: Db,
  company: Company,
  employeeIds: readonly string[],
  now: Instant,
): Promise<void> {
  const standInFor = (await deputiesAround(tx, company, now))
    .filter(row => employeeIds.includes(row.deputyId))
    .map(row => row.approverId);
  await rerouteWaiting(tx, company, now, [...employeeIds, ...standInFor]);
}

async function rerouteAll(
  db: Database,
  companyId: string,
  now: Instant,
): Promise<void> {
  const pending = await pendingRequestIds(db.read, companyId);
  for (const ids of chunksOf(pending, REQUESTS_PER_STEP)) {
    await db.write({ companyId }, tx =>
      rerouteTask.run(tx, { ids, now }, companyId),
    );
    await giveWay();
  }
}

/** By company: the last daily pass over its waiting levels, which all of that day's readers share. */
const dailyPasses = new Map<string, { today: string; done: Promise<void> }>();

/** Leave and deputies begin and end at midnight, with no call. So an inbox looks the waiting levels over once a day before it is read. */
export function rerouteForToday(
  db: Database,
  companyId: string,
  now: Instant,
): Promise<void> {
  const today = ZONES.map(zone => dateAt(now, zone)).join();
  const last = dailyPasses.get(companyId);
  if (last?.today === today) return last.done;
  const done = rerouteAll(db, companyId, now);
  dailyPasses.set(companyId, { today, done });
  done.catch(() => dailyPasses.delete(companyId));
  return done;
}

/** Tells the new deciders also where nobody opens an inbox. */
export async function rerouteEveryCompany(
  db: Database,
  now: Instant,
): Promise<void> {
  for (const companyId of await companiesWithPendingRequests(db.read))
    await rerouteForToday(db, companyId, now);
}
