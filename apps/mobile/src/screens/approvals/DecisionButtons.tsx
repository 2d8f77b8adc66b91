import { decisionOn, requestWords, useWrite } from '@attendance/client';
import {
  approvalCalls,
  type Decision,
  type LeaveRequest,
} from '@attendance/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components';
import { ApproveOrReject } from './ApproveOrReject';

interface Props {
  request: LeaveRequest;
  offerComment?: boolean;
}

export function DecisionButtons({
  request,
  offerComment,
}: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(approvalCalls.decide);
  const { id, chain, currentLevel, revision, employeeName: name } = request;
  const { title, period } = requestWords(request);
  const seat = chain.find(({ level }) => level === currentLevel)?.seat;
  const words = seat === 'colleague' ? 'phone.swap' : 'requests.approvals';

  async function decide(decision: Decision, comment: string): Promise<void> {
    await write.mutateAsync(decisionOn(request, decision, comment));
    toast(t(`${words}.${decision}Toast`));
  }

  return (
    <ApproveOrReject
      subject={`${revision} ${currentLevel} ${id}`}
      message={`${title}, ${period}`}
      approve={{
        label: t(`${words}.approve`),
        question: t(`${words}.approveQuestion`, { name }),
      }}
      reject={{
        label: t(`${words}.reject`),
        question: t(`${words}.rejectQuestion`, { name }),
      }}
      offerComment={offerComment}
      onDecide={decide}
    />
  );
}
