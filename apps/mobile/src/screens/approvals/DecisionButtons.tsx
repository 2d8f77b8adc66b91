import {
  decisionOn,
  requestWords,
  useLanguage,
  useWrite,
} from '@attendance/client';
import {
  approvalCalls,
  requestRefusals,
  say,
  type LeaveRequest,
} from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, prompt, toast } from '../../components';
import { Pair } from '../../components/layout/Pair';

interface Props {
  request: LeaveRequest;
  /** Offer a comment on approval too. A rejection always needs one. */
  offerComment?: boolean;
}

export function DecisionButtons({
  request,
  offerComment,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const decide = useWrite(approvalCalls.decide, {
    onSuccess: ({ status }) =>
      toast(
        t(
          status === 'rejected'
            ? 'requests.approvals.rejectedToast'
            : 'requests.approvals.approvedToast',
        ),
      ),
  });
  const { title, period } = requestWords(request);
  const name = request.employeeName;
  const message = `${title}, ${period}`;

  function approve(): void {
    const question = {
      title: t('requests.approvals.approveQuestion', { name }),
      message,
      confirmLabel: t('requests.approvals.approve'),
      action: (comment: string) =>
        decide.mutateAsync(decisionOn(request, 'approved', comment)),
    };
    void (offerComment
      ? prompt({
          ...question,
          label: t('requests.approvals.optionalComment'),
          optional: true,
        })
      : confirm(question));
  }

  function reject(): void {
    void prompt({
      title: t('requests.approvals.rejectQuestion', { name }),
      message,
      label: t('requests.approvals.comment'),
      requiredMessage: say(requestRefusals.comment_required.wording, language),
      confirmLabel: t('requests.approvals.reject'),
      danger: true,
      action: comment =>
        decide.mutateAsync(decisionOn(request, 'rejected', comment)),
    });
  }

  return (
    <Pair>
      <Button
        compact
        variant="danger"
        label={t('requests.approvals.reject')}
        onPress={reject}
      />
      <Button
        compact
        label={t('requests.approvals.approve')}
        onPress={approve}
      />
    </Pair>
  );
}
