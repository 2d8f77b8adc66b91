import type { BulkOutcome } from '@attendance/contract';
import type { Language } from '@attendance/rules';
import { chunksOf } from '../../platform/database/prepared';
import { Refusal, orNotFound } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { within, type Transactions } from './access';

const REQUESTS_PER_STEP = 8;

/** Changes several requests, a few in each transaction. A refused one does not stop the rest. */
export async function changeEach<Request extends { id: string }>(
  db: Transactions,
  { companyId }: { companyId: string },
  requests: readonly Request[],
  language: Language,
  change: (db: Transactions, request: Request) => Promise<unknown>,
): Promise<{ changed: string[]; refused: BulkOutcome['refused'] }> {
  const changed: string[] = [];
  const refused: BulkOutcome['refused'] = [];
  async function changeTogether(some: readonly Request[]): Promise<void> {
    const ids = some.map(({ id }) => id);
    try {
      await db.write({ companyId }, async tx => {
        for (const request of some) await change(within(tx), request);
      });
      changed.push(...ids);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (some.length > 1) for (const one of some) await changeTogether([one]);
      else refused.push({ ...error.bodyIn(language), id: orNotFound(ids[0]) });
    }
    await giveWay();
  }
  for (const some of chunksOf(requests, REQUESTS_PER_STEP))
    await changeTogether(some);
  return { changed, refused };
}
