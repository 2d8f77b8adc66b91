import {
  decisionOn,
  entryOutcomeWords,
  useNewId,
  useSchemaForm,
  useWrite,
} from '@attendance/client';
import {
  DateText,
  DecisionFields,
  ReassignFields,
  WithdrawalFields,
  approvalCalls,
  requestCalls,
  teamRequestCalls,
  type LeaveRequest,
} from '@attendance/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  DateField,
  FormDialog,
  ReasonDialog,
  TextAreaField,
  showDone,
} from '../../kit';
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

export function CancelDialog({
  request: { id },
  onDone,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const cancel = useWrite(
    requestCalls.cancel,
    finishWith(t('requests.cancel.done'), onDone),
  );
  return (
    <ConfirmDialog
      danger
      title={t('requests.cancel.question')}
      action={t('requests.cancel.action')}
      onConfirm={() => cancel.mutateAsync({ params: { id } })}
      onClose={onClose}
    >
      {t('requests.cancel.message')}
    </ConfirmDialog>
  );
}

/** HR enters a withdrawal for someone who came back early. */
export function ShortenDialog({ request, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(WithdrawalFields.extend({ from: DateText }), {
    id: useNewId(),
    from: request.end,
    reason: '',
  });
  const enter = useWrite(teamRequestCalls.enter, {
    onSuccess({ items }) {
      showDone(entryOutcomeWords(items));
      onDone();
    },
  });
  const title = t('requests.withdraw.shorten');
  return (
    <FormDialog
      title={title}
      action={title}
      form={form}
      onSubmit={fields =>
        enter.mutateAsync({
          body: {
            ...fields,
            type: 'withdrawal',
            requestId: request.id,
            employeeIds: [request.employeeId],
          },
        })
      }
      onClose={onClose}
    >
      <div>{t('requests.withdraw.shortenMessage')}</div>
      <DateField
        form={form}
        name="from"
        label={t('requests.withdraw.from')}
        min={request.start}
        max={request.end}
      />
      <TextAreaField
        form={form}
        name="reason"
        label={t('common.reason')}
        description={t('requests.form.reasonHint')}
      />
    </FormDialog>
  );
}
