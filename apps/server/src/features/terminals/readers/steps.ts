import { pinKey } from '@attendance/rules';
import { groupBy } from '../../../platform/database/prepared';
import type { Scan } from './reading';

/** Enough to spread a transaction's cost, and few enough that app punches barely wait behind it. */
export const SCANS_PER_STEP = 512;
/** Loading and recounting one more person costs about as much as this many scans. */
export const SCANS_PER_PERSON = 3;

type Keyed = Pick<Scan, 'pin' | 'wallTime'>;

export const keyOf = ({ wallTime, pin }: Keyed): string =>
  `${wallTime} ${pinKey(pin)}`;

export const dateOf = ({ wallTime }: Pick<Scan, 'wallTime'>): string =>
  wallTime.slice(0, 10);

/** Fills one transaction's worth after another, by each item's cost in scans. */
export function packed<Item>(
  items: readonly Item[],
  costOf: (item: Item, index: number) => number,
): Item[][] {
  const steps: Item[][] = [];
  let room = -1;
  items.forEach((item, index) => {
    const cost = costOf(item, index);
    if (cost > room) {
      steps.push([]);
      room = SCANS_PER_STEP;
    }
    steps.at(-1)?.push(item);
    room -= cost;
  });
  return steps;
}

/** Drops repeats, and cuts scans into steps that each hold few people, so that a person's days are recounted once. */
export function inSteps<Item extends Keyed>(scans: readonly Item[]): Item[][] {
  const unique = new Map(scans.map(scan => [keyOf(scan), scan])).values();
  const byPin = [...groupBy(unique, scan => pinKey(scan.pin)).values()];
  const ordered = byPin.flatMap(own =>
    own.sort((a, b) => (a.wallTime < b.wallTime ? -1 : 1)),
  );
  return packed(ordered, ({ pin }, index) =>
    pin === ordered[index - 1]?.pin ? 1 : 1 + SCANS_PER_PERSON,
  );
}
