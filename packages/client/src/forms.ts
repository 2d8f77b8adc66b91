import { explainIssue } from '@attendance/contract';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { CallError } from './http';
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

/** Puts a failed save's refusal beside its field if the form shows that field, and else in `errors.root`. */
export function showRefusal<Values extends FieldValues, Result>(
  form: UseFormReturn<Values, unknown, Result>,
  error: unknown,
  isShown: (field: string) => boolean,
): void {
  if (!(error instanceof CallError)) throw error;
  const { code: type, field, message } = error.refusal;
  if (!field || !isShown(field))
    return form.setError('root', { type, message });
  form.setError(
    field as Path<Values>,
    // The server's prefix is for integrations: here the label names the field.
    { type, message: message.replace(`${field}: `, '') },
    { shouldFocus: true },
  );
}
