import {
  SECOND,
  daysBetween,
  instantAt,
  pinKey,
  spanOf,
  type Instant,
  type Zone,
} from '@attendance/rules';
import { chunksOf, groupBy } from '../../../platform/database/prepared';
import type { Scan } from './reading';

/** Enough to spread a transaction's cost, and few enough that app punches barely wait behind it. */
export const SCANS_PER_STEP = 512;
/** Loading and recounting one more person costs about as much as this many scans. */
export const SCANS_PER_PERSON = 3;
const DATES_PER_STEP = 10;

type Keyed = Pick<Scan, 'pin' | 'wallTime'>;

export const keyOf = ({ wallTime, pin }: Keyed): string =>
  `${wallTime} ${pinKey(pin)}`;

export const dateOf = ({ wallTime }: Pick<Scan, 'wallTime'>): string =>
  wallTime.slice(0, 10);

/** The seconds are added apart, since a day has too many of them for `instantAt` to remember. */
export function instantOf(scan: Pick<Scan, 'wallTime'>, zone: Zone): Instant {
  const { wallTime } = scan;
  return (
    instantAt(dateOf(scan), wallTime.slice(11, 16), zone) +
    Number(wallTime.slice(17)) * SECOND
  );
}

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

/**
 * Drops repeats, and cuts scans into steps of a few people's scans on a few dates. A day
 * is then counted once, and a step's writes share the pages of the indexes by date.
 */
export function inSteps<Item extends Keyed>(scans: readonly Item[]): Item[][] {
  if (scans.length === 0) return [];
  const first = spanOf(scans.map(scan => scan.wallTime)).from.slice(0, 10);
  const stretches = groupBy(scans, scan =>
    Math.floor(daysBetween(first, dateOf(scan)) / DATES_PER_STEP),
  );
  const runs = [...stretches]
    .sort(([a], [b]) => a - b)
    .flatMap(([, some]) => [
      ...groupBy(some, scan => pinKey(scan.pin)).values(),
    ])
    .flatMap(own =>
      chunksOf(
        own
          .sort((a, b) => (a.wallTime < b.wallTime ? -1 : 1))
          .filter((scan, at) => scan.wallTime !== own[at + 1]?.wallTime),
        SCANS_PER_STEP,
      ),
    );
  return packed(runs, own => own.length + SCANS_PER_PERSON).map(step =>
    step.flat(),
  );
}
