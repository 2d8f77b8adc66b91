import type { ReactElement, ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../buttons/SaveButton';
import { toast } from './overlays';
import { BottomSheet } from './BottomSheet';

interface Props<Values extends FieldValues, Result> {
  title: string;
  form: UseFormReturn<Values, unknown, Result>;
  onSubmit(result: Result): Promise<unknown>;
  question?(result: Result): Promise<string | undefined>;
  /** False when `onSubmit` itself says what was saved. */
  savedMessage?: string | false;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which closes once it is saved. */
export function FormSheet<Values extends FieldValues, Result>({
  title,
  form,
  onSubmit,
  question,
  savedMessage,
  onClose,
  children,
}: Props<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });

  async function save(result: Result): Promise<void> {
    await onSubmit(result);
    onClose();
    if (savedMessage !== false) toast(savedMessage ?? t('common.saved'));
  }

  const footer = <SaveButton form={form} onSave={save} question={question} />;
  return (
    <BottomSheet
      title={title}
      dirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      {children}
    </BottomSheet>
  );
}
