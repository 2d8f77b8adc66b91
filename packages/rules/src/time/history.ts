import type { LocalDate } from './calendar';

/** Values with the date from which each applies, oldest first. The first also covers all earlier dates. */
export type History<Value> = [Dated<Value>, ...Dated<Value>[]];
export type Dated<Value> = Value & { from: LocalDate };

export function startHistory<Value>(value: Value): History<Value> {
  return [{ ...value, from: '0000-01-01' }];
}

export function valueOn<Value>(
  history: History<Value>,
  date: LocalDate,
): Dated<Value> {
  let value = history[0];
  for (const entry of history) if (entry.from <= date) value = entry;
  return value;
}

export function latestValue<Value>(history: History<Value>): Dated<Value> {
  return history[history.length - 1] ?? history[0];
}

/** Applies `change` from a date onward and leaves earlier dates as they were. */
export function changedFrom<Value>(
  history: History<Value>,
  from: LocalDate,
  change: Partial<Value>,
): History<Value> {
  const [first, ...rest] = history;
  const onward = [
    { ...valueOn(history, from), from },
    ...rest.filter(entry => entry.from > from),
  ];
  return [
    first,
    ...rest.filter(entry => entry.from < from),
    ...onward.map(entry => ({ ...entry, ...change })),
  ];
}
