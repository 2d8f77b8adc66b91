import { explainIssue } from '@attendance/contract';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { currentLanguage } from './i18n';

/** A form checked by the contract's own schema, with each error in the user's language. */
export function useSchemaForm<Values extends FieldValues, Result>(
  schema: z.ZodType<Result, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Result> {
  return useForm<Values, unknown, Result>({
    defaultValues,
    resolver: values => {
      const parsed = schema.safeParse(values);
      if (parsed.success) return { values: parsed.data, errors: {} };
      const errors: FieldErrors<Values> = {};
      // Reversed, so that a field's first issue is the one that stays.
      for (const issue of [...parsed.error.issues].reverse()) {
        set(errors, issue.path.join('.') || 'root', {
          type: issue.code,
          message: explainIssue(issue, currentLanguage()),
        });
      }
      return { values: {}, errors };
    },
  });
}
