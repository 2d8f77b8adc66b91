import { giveWay } from '../../platform/tasks/give-way';

const TURN_MS = 15;

/** Maps a long list, and lets clocking carry on meanwhile. */
export async function inTurns<Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = performance.now();
  for (const item of items) {
    results.push(map(item));
    if (performance.now() - since < TURN_MS) continue;
    await giveWay();
    since = performance.now();
  }
  // A list that ends just short of a turn must not run straight into the next one.
  if (performance.now() - since > TURN_MS / 3) await giveWay();
  return results;
}
