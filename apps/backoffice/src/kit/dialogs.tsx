import { useSchemaForm } from '@attendance/client';
import { text } from '@attendance/contract';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Actions, Dialog, type DialogProps } from './Dialog';
import { TextAreaField } from './fields';
import { Form, type FormProps } from './Form';

interface ActionProps extends DialogProps {
  /** The main button's label. */
  action?: string;
  danger?: boolean;
}

/** A form that closes once it is saved, and asks before it drops what was typed. */
export function FormDialog<Values extends FieldValues, Result>({
  form,
  onSubmit,
  question,
  action,
  danger,
  children,
  onClose,
  ...dialog
}: ActionProps & FormProps<Values, Result>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(false);
  const footer = leaving ? (
    <Actions key="leaving">
      <Text size="sm" flex="1 1 100%" ta="right" role="alert">
        {t('office.kit.discardQuestion')}
      </Text>
      <Button variant="default" autoFocus onClick={() => setLeaving(false)}>
        {t('office.kit.keepEditing')}
      </Button>
      <Button color="red" onClick={onClose}>
        {t('office.kit.discard')}
      </Button>
    </Actions>
  ) : (
    <Actions>
      <Button variant="default" onClick={onClose}>
        {t('common.cancel')}
      </Button>
      <Button
        type="submit"
        color={danger ? 'red' : undefined}
        loading={isSubmitting}
      >
        {action ?? t('common.save')}
      </Button>
    </Actions>
  );
  return (
    <Dialog {...dialog} onClose={isDirty ? () => setLeaving(true) : onClose}>
      <Form
        form={form}
        onSubmit={values => onSubmit(values).then(onClose)}
        question={question}
        footer={footer}
      >
        {children}
      </Form>
    </Dialog>
  );
}

/** A yes or no. The children say what will happen. */
export function ConfirmDialog({
  onConfirm,
  children,
  ...dialog
}: ActionProps & {
  action: string;
  question?(): Promise<string | undefined>;
  onConfirm(): Promise<unknown>;
}): ReactNode {
  const form = useForm();
  return (
    <FormDialog {...dialog} form={form} onSubmit={() => onConfirm()}>
      <div>{children}</div>
    </FormDialog>
  );
}

const Reason = z.object({ reason: text(500) });

/** A decision that needs a written reason. */
export function ReasonDialog({
  onConfirm,
  label,
  children,
  ...dialog
}: ActionProps & {
  action: string;
  label?: string;
  onConfirm(reason: string): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(Reason, { reason: '' });
  return (
    <FormDialog
      {...dialog}
      form={form}
      onSubmit={({ reason }) => onConfirm(reason)}
    >
      {children && <div>{children}</div>}
      <TextAreaField
        form={form}
        name="reason"
        label={label ?? t('common.reason')}
        data-autofocus
      />
    </FormDialog>
  );
}
