import { showRefusal } from '@attendance/client';
import { Stack } from '@mantine/core';
import { useRef, type ReactNode } from 'react';
import {
  get,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { pointOutHalfTyped } from './fields';
import { ErrorNote } from './states';
import { useQuestion } from './useQuestion';

export interface FormProps<Values extends FieldValues, Result> {
  form: UseFormReturn<Values, unknown, Result>;
  /** A refusal that it throws is shown beside its field, or else above the buttons. */
  onSubmit(values: Result): Promise<unknown>;
  /** What must be confirmed before these values are saved, if anything. */
  question?(values: Result): Promise<string | undefined>;
  children?: ReactNode;
}

export function Form<Values extends FieldValues, Result>({
  form,
  onSubmit,
  question,
  footer,
  children,
}: FormProps<Values, Result> & { footer: ReactNode }): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const element = useRef<HTMLFormElement>(null);
  const [questionDialog, ask] = useQuestion();

  async function submit(values: Result): Promise<void> {
    try {
      const text = await question?.(values);
      if (!text || (await ask(text))) await onSubmit(values);
    } catch (error) {
      showRefusal(form, error, field =>
        Boolean(element.current?.elements.namedItem(field)),
      );
    }
  }

  return (
    <form
      ref={element}
      noValidate
      onSubmit={event => {
        // A dialog's form may be a React child of the page's.
        event.stopPropagation();
        if (isSubmitting || pointOutHalfTyped(event.currentTarget))
          event.preventDefault();
        else void form.handleSubmit(submit)(event);
      }}
    >
      <Stack>
        {children}
        <ErrorNote error={errors.root} />
        {footer}
      </Stack>
      {questionDialog}
    </form>
  );
}

/** Only what was edited, so that a save leaves alone what someone else changed meanwhile. */
export function changedValues<
  Values extends FieldValues,
  Result extends object,
>(
  form: UseFormReturn<Values, unknown, Result>,
  result: Result,
): Partial<Result> {
  const [before, after] = [form.formState.defaultValues, form.getValues()];
  const edited = (name: string): boolean =>
    JSON.stringify(get(before, name)) !== JSON.stringify(get(after, name));
  return Object.fromEntries(
    Object.entries(result).filter(([name]) => edited(name)),
  ) as Partial<Result>;
}
