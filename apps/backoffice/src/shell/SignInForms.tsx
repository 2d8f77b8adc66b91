import { call, useSchemaForm } from '@attendance/client';
import {
  ActivationFields,
  SignInFields,
  accountCalls,
  type Employee,
} from '@attendance/contract';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormState, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Form, PasswordField, TextField } from '../kit';

export interface EntryProps {
  onSignedIn(employee: Employee): void;
}

interface Props<Values extends { email: string }> extends EntryProps {
  mode: 'signIn' | 'activation';
  form: UseFormReturn<Values, unknown, Values>;
  send(values: Values): Promise<{ employee: Employee }>;
  /** The fields after the email. */
  children: ReactNode;
}

function EntryForm<Values extends { email: string }>({
  mode,
  form,
  send,
  onSignedIn,
  children,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const footer = (
    <>
      {errors.root?.type === 'no_account' && (
        <Text size="sm" c="dimmed">
          {t(`office.${mode}.hint`)}
        </Text>
      )}
      <Button type="submit" size="md" loading={isSubmitting}>
        {t(`office.${mode}.action`)}
      </Button>
    </>
  );
  return (
    <Form
      form={form}
      onSubmit={async values => onSignedIn((await send(values)).employee)}
      footer={footer}
    >
      <TextField
        form={form}
        name={'email' as Path<Values>}
        label={t('office.field.email')}
        type="email"
        autoComplete="username"
        size="md"
      />
      {children}
    </Form>
  );
}

export function SignInForm(props: EntryProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(SignInFields, { email: '', password: '' });
  return (
    <EntryForm
      {...props}
      mode="signIn"
      form={form}
      send={body => call(accountCalls.signInOffice, { body })}
    >
      <PasswordField
        form={form}
        name="password"
        label={t('office.field.password')}
        autoComplete="current-password"
        size="md"
      />
    </EntryForm>
  );
}

export function ActivationForm(props: EntryProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ActivationFields, {
    email: '',
    code: '',
    password: '',
  });
  return (
    <EntryForm
      {...props}
      mode="activation"
      form={form}
      send={body => call(accountCalls.activateOffice, { body })}
    >
      <TextField
        form={form}
        name="code"
        label={t('office.field.activationCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        size="md"
      />
      <PasswordField
        form={form}
        name="password"
        label={t('office.field.newPassword')}
        description={t('office.field.passwordRule')}
        autoComplete="new-password"
        size="md"
      />
    </EntryForm>
  );
}
