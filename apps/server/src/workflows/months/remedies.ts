import type { Remedy, RemedyOrder, RemedyOutcome } from '@attendance/contract';
import type { Instant, Language } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import type { User } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { unlessRefused } from '../../platform/database/savepoint';
import { Refusal } from '../../platform/refusal';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import { applyAlike, type Aftermath, type Mending } from './remedy-actions';

interface Step extends Mending {
  /** All of one action, each with its place in the order. */
  items: [index: number, remedy: Remedy][];
}

interface StepResult extends Aftermath {
  refused: { index: number; refusal: Refusal }[];
}

/** Remedies that decide or revoke go one request at a time, so fewer fit in a step. */
const sizeOfStep = (remedy: Remedy): number =>
  remedy.action === 'decide' ||
  (remedy.action === 'enter' && remedy.inPlaceOf?.length)
    ? 8
    : 32;

const dateOf = (remedy: Remedy): string =>
  'date' in remedy ? remedy.date : '';

const together = (results: StepResult[]): StepResult => ({
  waiting: results.reduce((sum, { waiting }) => sum + waiting, 0),
  overtime: results.flatMap(({ overtime }) => overtime),
  refused: results.flatMap(({ refused }) => refused),
});

/** Tries the whole step, and halves it until each refusal stands alone. */
async function runStep(tx: Db, step: Step): Promise<StepResult> {
  const { items } = step;
  const outcome = await unlessRefused(tx, () =>
    applyAlike(
      tx,
      step,
      items.map(([, remedy]) => remedy),
    ),
  );
  if (!(outcome instanceof Refusal)) return { ...outcome, refused: [] };
  if (items.length === 1)
    return {
      waiting: 0,
      overtime: [],
      refused: items.map(([index]) => ({ index, refusal: outcome })),
    };
  const halves: StepResult[] = [];
  for (const half of chunksOf(items, Math.ceil(items.length / 2)))
    halves.push(await runStep(tx, { ...step, items: half }));
  return together(halves);
}

export const remedyTask = defineTask('remedies', runStep);

export async function applyRemedies(
  db: Database,
  { id, companyId, role }: User,
  { id: orderId = randomUUID(), reason, remedies }: RemedyOrder,
  language: Language,
  now: Instant,
): Promise<RemedyOutcome> {
  const mending = { user: { id, companyId, role }, orderId, reason, now };
  // Near dates share a step, which then has few days to recount.
  const byDate = [...remedies.entries()].sort(([, a], [, b]) =>
    dateOf(a).localeCompare(dateOf(b)),
  );
  const steps: Step[] = [];
  for (const alike of groupBy(byDate, ([, remedy]) => remedy.action).values()) {
    for (const [size, all] of groupBy(alike, ([, remedy]) =>
      sizeOfStep(remedy),
    ))
      steps.push(...chunksOf(all, size).map(items => ({ ...mending, items })));
  }
  const { waiting, overtime, refused } = together(
    await runTask(db, remedyTask, companyId, steps),
  );
  return {
    done: remedies.length - waiting - refused.length,
    waiting,
    overtime,
    refused: refused
      .sort((a, b) => a.index - b.index)
      .map(({ index, refusal }) => {
        const { code, message } = refusal.bodyIn(language);
        return { index, code, message };
      }),
  };
}
