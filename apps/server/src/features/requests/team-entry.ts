// One form for many people, such as an overtime order.
import {
  requestRefusals,
  type EntryPreview,
  type TeamRequestFields,
  type TeamRequestPeriod,
} from '@attendance/contract';
import {
  daysBetween,
  sends,
  type Instant,
  type Language,
} from '@attendance/rules';
import { createHash, randomUUID } from 'node:crypto';
import { DAYS_PER_STEP } from '../../days/recount';
import { loadCompany } from '../../organisation/company/company';
import { may, type User } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { Refusal, forbidden, orNotFound } from '../../platform/refusal';
import { previewOf } from './briefing';
import { Chains } from './chains';
import { naming, type Submission } from './drafts';
import { SUBMISSIONS_PER_STEP, draftInSteps, enterRequests } from './entry';
import { enterInSteps } from './large-entry';
import { findRequest, requestsOfEntry, type RequestRow } from './queries';
import { notifyAbout } from './waiting';

async function callDecidersOf(
  tx: Db,
  author: User,
  entryId: string,
  now: Instant,
): Promise<void> {
  const pending = (
    await requestsOfEntry(tx, author.companyId, entryId, 'pending')
  ).filter(row => row.enteredBy && (row.entrySize ?? 1) > 1);
  const groups = [...groupBy(pending, row => row.waitingOn).values()];
  for (const rows of groups) {
    const row = orNotFound(rows[0]);
    const company = await loadCompany(tx, author.companyId);
    const chains = await Chains.load(tx, company, [row], now);
    await notifyAbout(tx, chains, {
      row,
      to: chains.stepsAhead(row)[0].deciderIds,
      code: 'entry_waiting',
      values: { by: chains.person(author.id).fullName, number: rows.length },
    });
  }
}

const digest = (text: string): string =>
  createHash('sha256').update(text).digest('hex').slice(0, 16);

/** Each request's id follows from the entry's, so that a repeat meets the ones that are stored. */
function submissionsOf(
  author: User,
  entryId: string,
  { employeeIds, ...fields }: TeamRequestPeriod,
): Submission[] {
  if (employeeIds.includes(author.id) && !may(author, 'request.enter', author))
    throw forbidden();
  const people = [...new Set(employeeIds)];
  // Each would be given the one colleague's same shift.
  if (sends(fields, 'colleague') && people.length > 1)
    throw new Refusal(
      requestRefusals.swap_for_one,
      {},
      { field: 'employeeIds' },
    );
  // Ids with one prefix lie together in every index, so storing them all writes few pages.
  const prefix = digest(entryId);
  return people.map(employeeId => ({
    id: prefix + digest(employeeId),
    employeeId,
    fields,
    entry: { id: entryId, size: people.length },
  }));
}

/** A long request stores many days for each person. */
function peoplePerStep(period: TeamRequestPeriod): number {
  const dates = sends(period, 'dates')
    ? daysBetween(period.start, period.end) + 1
    : 1;
  return Math.min(SUBMISSIONS_PER_STEP, Math.ceil(DAYS_PER_STEP / dates));
}

export async function enterForTeam(
  db: Database,
  { id, companyId, role }: User,
  fields: TeamRequestFields,
  now: Instant,
): Promise<{ rows: RequestRow[]; created: boolean }> {
  const author = { id, companyId, role };
  const { id: entryId = randomUUID() } = fields;
  const submissions = submissionsOf(author, entryId, fields);
  const earlier = await requestsOfEntry(db.read, companyId, entryId);
  if (earlier.some(row => (row.enteredBy ?? row.employeeId) !== id))
    throw new Refusal(requestRefusals.id_taken);

  const perStep = peoplePerStep(fields);
  const alongside = (tx: Db): Promise<void> =>
    callDecidersOf(tx, author, entryId, now);
  // A single transaction does the work of two steps.
  const enter = (): Promise<boolean> =>
    submissions.length > Math.ceil(perStep / 2)
      ? enterInSteps(db, author, submissions, now, { perStep, alongside })
      : db.write({ companyId }, async tx => {
          const added = await enterRequests(tx, author, submissions, now);
          if (added.length > 0) await alongside(tx);
          return added.length > 0;
        });
  const created = earlier.length === 0 && (await enter());

  const order = new Map(submissions.map((each, index) => [each.id, index]));
  const rows = await requestsOfEntry(db.read, companyId, entryId);
  return {
    rows: rows.sort((a, b) => (order.get(a.id) ?? 0) - (order.get(b.id) ?? 0)),
    created,
  };
}

export async function previewEntry(
  db: Db,
  author: User,
  period: TeamRequestPeriod,
  now: Instant,
  language: Language,
): Promise<EntryPreview> {
  const submissions = submissionsOf(author, randomUUID(), period);
  const preview: EntryPreview = { items: [], refused: [] };
  for await (const drafted of draftInSteps(db, author, submissions, now)) {
    const { chains } = drafted;
    for (const draft of drafted.drafts) {
      const { employeeId } = draft.row;
      preview.items.push({
        ...(await previewOf(drafted, draft)),
        employeeId,
        employeeName: chains.person(employeeId).fullName,
      });
    }
    for (const refused of drafted.refused)
      preview.refused.push({
        ...naming(chains, refused).bodyIn(language),
        employeeId: refused.employeeId,
      });
  }
  return preview;
}

/** The requests of an entry that the user may read, or a 403 or 404. */
export async function openEntry(
  db: Db,
  user: User,
  entryId: string,
  now: Instant,
): Promise<{ rows: RequestRow[]; chains: Chains }> {
  const all = await requestsOfEntry(db, user.companyId, entryId);
  if (all.length === 0)
    all.push(orNotFound(await findRequest(db, user.companyId, entryId)));
  const company = await loadCompany(db, user.companyId);
  const chains = await Chains.load(db, company, all, now);
  const rows = all.filter(row => chains.shownTo(user, row) === 'whole');
  if (rows.length === 0) throw forbidden();
  return { rows, chains };
}
