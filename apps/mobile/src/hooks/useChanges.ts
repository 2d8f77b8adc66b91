import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Keeps only what was edited in this form, so that saving it never undoes a colleague's change. */
export function useChanges<Values extends FieldValues, Result extends object>(
  form: UseFormReturn<Values, unknown, Result>,
): (values: Result) => Partial<Result> {
  const { defaultValues } = form.formState;
  return values =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) =>
          JSON.stringify(value) !== JSON.stringify(defaultValues?.[name]),
      ),
    ) as Partial<Result>;
}
