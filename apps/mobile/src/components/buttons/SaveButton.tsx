import { showRefusal } from '@attendance/client';
import type { ReactElement } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm } from '../modals/overlays';
import { ErrorBanner } from '../states/Banner';
import { Button } from './Button';

interface Props<Values extends FieldValues, Result> {
  form: UseFormReturn<Values, unknown, Result>;
  /** A refusal that it throws is shown beside its field, or else above the button. */
  onSave(values: Result): Promise<unknown>;
  /** What to ask before saving these values, if anything. */
  question?(values: Result): Promise<string | undefined>;
}

export function SaveButton<Values extends FieldValues, Result>({
  form,
  onSave,
  question,
}: Props<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const agreesTo = (message: string): Promise<boolean> =>
    confirm({
      title: t('shell.beforeSaving.title'),
      message,
      confirmLabel: t('shell.beforeSaving.proceed'),
      cancelLabel: t('common.back'),
    });

  async function save(values: Result): Promise<void> {
    try {
      const message = await question?.(values);
      if (!message || (await agreesTo(message))) await onSave(values);
    } catch (error) {
      showRefusal(form, error, field => field in form.getValues());
    }
  }

  // The wrong field may have scrolled out of sight.
  const fieldsWrong =
    Object.keys(errors).length > 0
      ? { message: t('people.checkFields') }
      : null;
  return (
    <>
      <ErrorBanner error={errors.root ?? fieldsWrong} />
      <Button
        label={t('common.save')}
        busy={isSubmitting}
        onPress={form.handleSubmit(save)}
      />
    </>
  );
}
