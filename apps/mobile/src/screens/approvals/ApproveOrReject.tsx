import { useLanguage } from '@attendance/client';
import { requestRefusals, say, type Decision } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, prompt } from '../../components';
import { Pair } from '../../components/layout/Pair';

interface Choice {
  label: string;
  question: string;
}

interface Props {
  /** Changes whenever something else would be decided. */
  subject: string;
  message: string;
  approve: Choice;
  reject: Choice;
  /** Offer a comment on approval too. A rejection always needs one. */
  offerComment?: boolean;
  onDecide(decision: Decision, comment: string): Promise<void>;
}

export function ApproveOrReject({
  subject,
  message,
  approve,
  reject,
  offerComment,
  onDecide,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const asking = ({ label, question }: Choice, decision: Decision) => ({
    title: question,
    message,
    confirmLabel: label,
    action: (comment: string) => onDecide(decision, comment),
  });

  function askToApprove(): void {
    const question = asking(approve, 'approved');
    const label = t('requests.approvals.optionalComment');
    void (offerComment
      ? prompt({ ...question, label, optional: true })
      : confirm(question));
  }

  function askToReject(): void {
    void prompt({
      ...asking(reject, 'rejected'),
      label: t('requests.approvals.comment'),
      requiredMessage: say(requestRefusals.comment_required.wording, language),
      danger: true,
    });
  }

  return (
    <Pair least={120}>
      <Button
        compact
        variant="danger"
        label={reject.label}
        decides={subject}
        onPress={askToReject}
      />
      <Button
        compact
        label={approve.label}
        decides={subject}
        onPress={askToApprove}
      />
    </Pair>
  );
}
