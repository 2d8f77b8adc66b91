import { call, useSchemaForm } from '@attendance/client';
import {
  ActivationFields,
  SignInFields,
  accountCalls,
  type Employee,
} from '@attendance/contract';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, PasswordField, TextField } from '../kit';

export interface EntryProps {
  onSignedIn(employee: Employee): void;
}

function footer(
  action: string,
  hint: string,
  {
    isSubmitting,
    errors,
  }: { isSubmitting: boolean; errors: { root?: { type?: unknown } } },
): ReactNode {
  return (
    <>
      {errors.root?.type === 'no_account' && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
      <Button type="submit" size="md" loading={isSubmitting}>
        {action}
      </Button>
    </>
  );
}

export function SignInForm({ onSignedIn }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(SignInFields, { email: '', password: '' });
  return (
    <Form
      form={form}
      onSubmit={async body =>
        onSignedIn((await call(accountCalls.signInOffice, { body })).employee)
      }
      footer={footer(
        t('office.signIn.action'),
        t('office.signIn.hint'),
        form.formState,
      )}
    >
      <TextField
        form={form}
        name="email"
        label={t('office.field.email')}
        type="email"
        autoComplete="username"
        size="md"
      />
      <PasswordField
        form={form}
        name="password"
        label={t('office.field.password')}
        autoComplete="current-password"
        size="md"
      />
    </Form>
  );
}

export function ActivationForm({ onSignedIn }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ActivationFields, {
    email: '',
    code: '',
    password: '',
  });
  return (
    <Form
      form={form}
      onSubmit={async body =>
        onSignedIn((await call(accountCalls.activateOffice, { body })).employee)
      }
      footer={footer(
        t('office.activation.action'),
        t('office.activation.hint'),
        form.formState,
      )}
    >
      <TextField
        form={form}
        name="email"
        label={t('office.field.email')}
        type="email"
        autoComplete="username"
        size="md"
      />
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
    </Form>
  );
}
