import { showRefusal } from '@attendance/client';
import type { ReactElement } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../states/Banner';
import { Button } from './Button';

interface Props<Values extends FieldValues, Result> {
  form: UseFormReturn<Values, unknown, Result>;
  /** A refusal that it throws is shown beside its field, or else above the button. */
  onSave(values: Result): Promise<unknown>;
}

export function SaveButton<Values extends FieldValues, Result>({
  form,
  onSave,
}: Props<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });

  async function save(values: Result): Promise<void> {
    try {
      await onSave(values);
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
