import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../../../platform/database/database';
import { Refusal, orNotFound } from '../../../platform/refusal';
import type { Arrival, Clocked } from './admission';
import { clockSigned } from './service';

const LARGEST_BATCH = 64;

interface Waiting {
  arrival: Arrival;
  resolve(clocked: Clocked): void;
  reject(error: unknown): void;
}

/** Node accepts one connection per turn of its loop, so a rush shows itself only over many turns. */
async function gather(line: Waiting[]): Promise<void> {
  for (let seen = 0; seen < line.length && seen < LARGEST_BATCH;) {
    seen = line.length;
    await nextTurn();
    await nextTurn();
  }
}

/** Takes the first in line, but leaves a second punch of one person, or with one id, to be judged after the first. */
function takeBatch(line: Waiting[]): Waiting[] {
  const seen = new Set<string>();
  const [batch, later]: [Waiting[], Waiting[]] = [[], []];
  for (const waiting of line.splice(0, LARGEST_BATCH)) {
    const { caller, sent } = waiting.arrival;
    (seen.has(caller.id) || seen.has(sent.id) ? later : batch).push(waiting);
    seen.add(caller.id).add(sent.id);
  }
  line.unshift(...later);
  return batch;
}

/** Clocks the signed punches that reach a company at the same moment in one transaction, which shares their queries. */
export class PunchQueue {
  private readonly lines = new Map<string, Waiting[]>();

  constructor(private readonly db: Database) {}

  clock(arrival: Arrival): Promise<Clocked> {
    const { companyId } = arrival.caller;
    return new Promise((resolve, reject) => {
      const waiting = { arrival, resolve, reject };
      const line = this.lines.get(companyId);
      if (line) line.push(waiting);
      else void this.serve(companyId, [waiting]);
    });
  }

  private async serve(companyId: string, line: Waiting[]): Promise<void> {
    this.lines.set(companyId, line);
    while (line.length > 0) {
      await gather(line);
      await this.store(companyId, takeBatch(line));
    }
    this.lines.delete(companyId);
  }

  private async store(companyId: string, batch: Waiting[]): Promise<void> {
    const arrivals = batch.map(({ arrival }) => arrival);
    const employeeIds = arrivals.map(({ caller }) => caller.id);
    try {
      const outcomes = await this.db.write({ companyId, employeeIds }, tx =>
        clockSigned(tx, companyId, arrivals),
      );
      for (const { arrival, resolve, reject } of batch) {
        const outcome = orNotFound(outcomes.get(arrival.sent.id));
        if (outcome instanceof Refusal) reject(outcome);
        else resolve(outcome);
      }
    } catch (error) {
      // A punch that cannot be stored must not take the others down with it.
      if (batch.length === 1) batch[0]?.reject(error);
      else await Promise.all(batch.map(one => this.store(companyId, [one])));
    }
  }
}
