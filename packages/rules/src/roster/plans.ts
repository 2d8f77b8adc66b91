import { addDays, type LocalDate } from '../time/calendar';
import { valueOn, type Dated, type History } from '../time/history';

/** A value's fields, in the groups that are planned together. */
type Parts<Value> = readonly (readonly (keyof Value)[])[];

export const SHIFT_PARTS = [
  ['start', 'end', 'break', 'weekdays'],
  ['graceMin'],
] as const;

const same = <Value>(
  a: Value,
  b: Value,
  keys: readonly (keyof Value)[],
): boolean =>
  keys.every(key => JSON.stringify(a[key]) === JSON.stringify(b[key]));

const partOf = <Value>(
  value: Value,
  keys: readonly (keyof Value)[],
): Partial<Value> =>
  Object.fromEntries(keys.map(key => [key, value[key]])) as Partial<Value>;

function withoutRepeats<Value>(
  history: History<Value>,
  parts: Parts<Value>,
  kept?: LocalDate,
): History<Value> {
  const [first, ...rest] = history;
  return [
    first,
    ...rest.filter(
      (entry, index) =>
        entry.from === kept ||
        !same<Value>(entry, history[index] ?? first, parts.flat()),
    ),
  ];
}

/**
 * Applies `change` from a date, for good or through `until`. What is planned for later stays
 * planned: Ramadan keeps its hours, while the return from it follows the new usual ones.
 */
export function replanned<Value>(
  history: History<Value>,
  change: Partial<NoInfer<Value>>,
  {
    from,
    until,
    today,
  }: { from: LocalDate; until?: LocalDate; today: LocalDate },
  parts: Parts<NoInfer<Value>>,
): History<Value> {
  const [first, ...rest] = history;
  const back = until && addDays(until, 1);
  const replaced = valueOn(history, from > today ? from : today);
  const dates = [
    ...new Set([...rest.map(entry => entry.from), from, back ?? from]),
  ].sort();
  const entries = dates.map((date): Dated<Value> => {
    const entry = { ...valueOn(history, date), from: date };
    if (date < from || (back && date >= back)) return entry;
    if (date === from || date <= today || back) return { ...entry, ...change };
    // A return that was entered before what it returns from.
    if (same<Value>(entry, valueOn(history, addDays(date, -1)), parts.flat()))
      return entry;
    const following = parts.filter(part => same<Value>(entry, replaced, part));
    return {
      ...entry,
      ...partOf<Value>({ ...replaced, ...change }, following.flat()),
    };
  });
  const isNewPlan =
    from > today && !back && !rest.some(entry => entry.from === from);
  return withoutRepeats<Value>(
    [first, ...entries],
    parts,
    isNewPlan ? from : undefined,
  );
}

/** The history as if nothing had been planned for `from`. A return from that plan goes with it. */
export function withoutPlan<Value>(
  history: History<Value>,
  from: LocalDate,
  parts: Parts<NoInfer<Value>>,
): History<Value> {
  const [first, ...rest] = history;
  const plan = valueOn(history, from);
  const before = valueOn(history, addDays(from, -1));
  let inherited = parts;
  const entries = rest.map(entry => {
    if (entry.from < from) return entry;
    inherited = inherited.filter(part => same<Value>(entry, plan, part));
    return { ...entry, ...partOf<Value>(before, inherited.flat()) };
  });
  return withoutRepeats<Value>([first, ...entries], parts);
}

export function plannedAfter<Value>(
  history: History<Value>,
  today: LocalDate,
): Dated<Value>[] {
  return history.filter(entry => entry.from > today);
}
