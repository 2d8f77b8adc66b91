import { call, useSchemaForm } from '@attendance/client';
import { PasswordChange, accountCalls } from '@attendance/contract';
import { ActionIcon, Menu } from '@mantine/core';
import { CircleUserRound, KeyRound, LogOut } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDialog,
  PasswordField,
  showDone,
  showFailure,
  useMe,
} from '../kit';

function PasswordDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(PasswordChange, {
    currentPassword: '',
    newPassword: '',
  });
  return (
    <FormDialog
      title={t('office.shell.changePassword')}
      form={form}
      onClose={onClose}
      onSubmit={async body => {
        await call(accountCalls.changePassword, { body });
        showDone(t('office.shell.passwordChanged'));
      }}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('office.field.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('office.field.newPassword')}
        description={t('office.field.passwordRule')}
        autoComplete="new-password"
      />
    </FormDialog>
  );
}

export function AccountMenu({
  onSignedOut,
}: {
  onSignedOut(): void;
}): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [changing, setChanging] = useState(false);
  return (
    <>
      <Menu position="bottom-end" width={260}>
        <Menu.Target>
          <ActionIcon
            variant="subtle"
            color="gray"
            size="lg"
            aria-label={t('office.shell.account')}
          >
            <CircleUserRound size={20} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>
            {me.fullName} · {t(`common.role.${me.role}`)}
          </Menu.Label>
          <Menu.Item
            leftSection={<KeyRound size={16} />}
            onClick={() => setChanging(true)}
          >
            {t('office.shell.changePassword')}
          </Menu.Item>
          <Menu.Item
            leftSection={<LogOut size={16} />}
            onClick={() =>
              call(accountCalls.signOut).then(onSignedOut, showFailure)
            }
          >
            {t('office.shell.signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {changing && <PasswordDialog onClose={() => setChanging(false)} />}
    </>
  );
}
