import { useWrite } from '@attendance/client';
import {
  approvalCalls,
  requestCalls,
  type LeaveRequest,
} from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, prompt, toast } from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import { useStack } from '../../navigation/routes';
import { ReassignSheet } from '../approvals/ReassignSheet';
import { Pair } from '../../components/layout/Pair';

interface Props {
  request: LeaveRequest;
}

export function OwnerActions({ request: { id, can } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const cancel = useWrite(requestCalls.cancel, {
    onSuccess: () => toast(t('requests.cancel.done')),
  });
  const askToCancel = (): Promise<boolean> =>
    confirm({
      title: t('requests.cancel.question'),
      message: t('requests.cancel.message'),
      confirmLabel: t('requests.cancel.action'),
      cancelLabel: t('requests.cancel.keep'),
      danger: true,
      action: () => cancel.mutateAsync({ params: { id } }),
    });
  const cancelButton = (
    <Button
      compact
      variant="danger"
      label={t('requests.cancel.action')}
      onPress={askToCancel}
    />
  );
  if (!can.edit) return cancelButton;
  return (
    <Pair>
      {cancelButton}
      <Button
        compact
        variant="secondary"
        label={t('common.edit')}
        onPress={() => navigation.navigate('NewRequest', { requestId: id })}
      />
    </Pair>
  );
}

export function WithdrawButton({
  request: { id, start, end, workDate },
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const { today } = useCalendar();
  // Someone who is back early keeps the days that they have taken.
  const from = workDate ?? (start < today && today <= end ? today : start);
  return (
    <Button
      compact
      variant="secondary"
      label={t('requests.withdraw.action')}
      onPress={() =>
        navigation.navigate('NewRequest', {
          type: 'withdrawal',
          withdrawsId: id,
          workDate: from,
        })
      }
    />
  );
}

export function ReassignButton({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('requests.admin.reassign')}
        onPress={() => setOpen(true)}
      />
      {open && <ReassignSheet id={request.id} onClose={() => setOpen(false)} />}
    </>
  );
}

export function RevokeButton({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const revoke = useWrite(approvalCalls.revoke, {
    onSuccess: () => toast(t('requests.admin.revoked')),
  });
  const askForReason = (): Promise<unknown> =>
    prompt({
      title: t('requests.admin.revoke'),
      message: t('requests.admin.revokeMessage'),
      label: t('common.reason'),
      confirmLabel: t('requests.admin.revoke'),
      danger: true,
      action: reason =>
        revoke.mutateAsync({ params: { id: request.id }, body: { reason } }),
    });
  return (
    <Button
      compact
      variant="danger"
      label={t('requests.admin.revoke')}
      onPress={askForReason}
    />
  );
}
