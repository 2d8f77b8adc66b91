import { decisionOn, useSchemaForm, useWrite } from '@attendance/client';
import {
  DecisionFields,
  ReassignFields,
  approvalCalls,
  type LeaveRequest,
} from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, ReasonDialog, TextAreaField, showDone } from '../../kit';
import { ApproverField } from './ApproverField';

interface Props {
  request: LeaveRequest;
  onDone(): void;
  onClose(): void;
}

function finishWith(
  message: string,
  onDone: () => void,
): { onSuccess(): void } {
  return {
    onSuccess() {
      showDone(message);
      onDone();
    },
  };
}

export function ApproveDialog({ request, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(DecisionFields, {
    decision: 'approved',
    comment: '',
  });
  const decide = useWrite(
    approvalCalls.decide,
    finishWith(t('requests.approvals.approvedToast'), onDone),
  );
  return (
    <FormDialog
      title={t('requests.approvals.approveQuestion', {
        name: request.employeeName,
      })}
      action={t('requests.approvals.approve')}
      form={form}
      onSubmit={({ comment }) =>
        decide.mutateAsync(decisionOn(request, 'approved', comment))
      }
      onClose={onClose}
    >
      <TextAreaField
        form={form}
        name="comment"
        label={t('requests.approvals.optionalComment')}
        data-autofocus
      />
    </FormDialog>
  );
}

export function RejectDialog({ request, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const decide = useWrite(
    approvalCalls.decide,
    finishWith(t('requests.approvals.rejectedToast'), onDone),
  );
  return (
    <ReasonDialog
      danger
      title={t('requests.approvals.rejectQuestion', {
        name: request.employeeName,
      })}
      action={t('requests.approvals.reject')}
      label={t('requests.approvals.comment')}
      onConfirm={comment =>
        decide.mutateAsync(decisionOn(request, 'rejected', comment))
      }
      onClose={onClose}
    />
  );
}

export function ReassignDialog({
  request: { id },
  onDone,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ReassignFields, { reason: '' });
  const reassign = useWrite(
    approvalCalls.reassign,
    finishWith(t('requests.admin.reassigned'), onDone),
  );
  return (
    <FormDialog
      title={t('requests.admin.reassign')}
      form={form}
      onSubmit={body => reassign.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <ApproverField
        form={form}
        name="approverId"
        label={t('requests.admin.reassignTo')}
        description={t('requests.admin.reassignHint')}
      />
      <TextAreaField form={form} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

export function RevokeDialog({
  request: { id },
  onDone,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const revoke = useWrite(
    approvalCalls.revoke,
    finishWith(t('requests.admin.revoked'), onDone),
  );
  const title = t('requests.admin.revoke');
  return (
    <ReasonDialog
      danger
      title={title}
      action={title}
      onConfirm={reason =>
        revoke.mutateAsync({ params: { id }, body: { reason } })
      }
      onClose={onClose}
    >
      {t('requests.admin.revokeMessage')}
    </ReasonDialog>
  );
}
