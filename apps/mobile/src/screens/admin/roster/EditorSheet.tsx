import type { Editor } from '@attendance/client';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Sheet } from '../../../components';

interface Props<Values extends FieldValues, Result> {
  title: string;
  editor: Editor<Values, Result>;
  onClose(): void;
  children: ReactNode;
}

/** A form that closes once it is saved, and else stays and says why. */
export function EditorSheet<Values extends FieldValues, Result>({
  editor: { form, save, error },
  ...sheet
}: Props<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  // A refusal comes back as the editor's `error`.
  const submit = form.handleSubmit(values =>
    save(values).then(sheet.onClose, () => undefined),
  );
  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common.save')}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    />
  );
}
