import { dayCalls } from '@attendance/contract';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { call, type Input } from '../http';
import { recountText } from './words';

/** A form with what the phone and the back office both do with it. */
export interface Editor<Values extends FieldValues, Result> {
  form: UseFormReturn<Values, unknown, Result>;
  /** What to ask before saving, if anything. */
  question(values: Result): Promise<string | undefined>;
  onSubmit(values: Result): Promise<unknown>;
}

/** What to ask before a change that recounts days already worked. */
export async function recountQuestion(
  query: Input<typeof dayCalls.worked>['query'],
): Promise<string | undefined> {
  return recountText(await call(dayCalls.worked, { query }));
}

export function paragraphs(
  ...texts: (string | false | undefined)[]
): string | undefined {
  return texts.filter(Boolean).join('\n\n') || undefined;
}

/** The fields of `after` that differ from `before`. */
export function differences<Values extends object>(
  before: Partial<Record<keyof Values, unknown>>,
  after: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
    ),
  ) as Partial<Values>;
}
