import {
  MAX_DECISIONS,
  approvalCalls,
  type BulkOutcome,
  type Decision,
  type LeaveRequest,
} from '@attendance/contract';
import { useState } from 'react';
import { useRead, useWrite } from '../hooks';
import type { CallError, Input } from '../http';
import { i18n } from '../i18n';

export function useInboxCount(): number | undefined {
  const query = { limit: 1, oncePerEntry: true };
  return useRead(approvalCalls.inbox, { query }).data?.total;
}

export function useOverdueCount(): number | undefined {
  return useRead(approvalCalls.overdue, { query: { limit: 1 } }).data?.total;
}

export function bulkOutcomeWords({ approved, refused }: BulkOutcome): string {
  return [
    i18n.t('requests.approvals.approvedMany', { number: approved.length }),
    refused.length > 0 &&
      i18n.t('requests.approvals.someRefused', { number: refused.length }),
  ]
    .filter(Boolean)
    .join('; ');
}

/** What entering requests for others really did. */
export function entryOutcomeWords(entered: readonly LeaveRequest[]): string {
  return (['approved', 'pending'] as const)
    .flatMap(status => {
      const number = entered.filter(each => each.status === status).length;
      return number > 0 ? i18n.t(`requests.entry.${status}`, { number }) : [];
    })
    .join('; ');
}

/** A decision names the level and revision on screen, so that it never lands on something unseen. */
export function decisionOn(
  { id, currentLevel: level, revision }: LeaveRequest,
  decision: Decision,
  comment?: string | null,
): Input<typeof approvalCalls.decide> {
  return { params: { id }, body: { decision, comment, level, revision } };
}

export interface ApprovalSelection {
  count: number;
  busy: boolean;
  error: CallError | null;
  has(request: LeaveRequest): boolean;
  toggle(request: LeaveRequest): void;
  selectAll(): void;
  clear(): void;
  approve(): void;
  /** Why the last attempt could not approve a request. */
  refusalOf(request: LeaveRequest): string | undefined;
}

/** An edit or a move to another level unticks a request. */
const stateOf = ({ id, revision, currentLevel }: LeaveRequest): string =>
  `${revision} ${currentLevel} ${id}`;

/** Ticks requests in the inbox, and approves them together. */
export function useApprovalSelection(
  inbox: readonly LeaveRequest[],
  onDone: (outcome: BulkOutcome) => void,
): ApprovalSelection {
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const write = useWrite(approvalCalls.approveMany, {
    onSuccess(outcome) {
      setTicked([]);
      onDone(outcome);
    },
  });
  const has = (request: LeaveRequest): boolean =>
    ticked.includes(stateOf(request));
  const chosen = inbox.filter(has);
  const choose = (requests: readonly LeaveRequest[]): void =>
    setTicked(requests.slice(0, MAX_DECISIONS).map(stateOf));
  return {
    count: chosen.length,
    busy: write.isPending,
    error: write.error,
    has,
    toggle: request =>
      choose(
        has(request)
          ? chosen.filter(({ id }) => id !== request.id)
          : [...chosen, request],
      ),
    selectAll: () => choose(inbox),
    clear: () => choose([]),
    approve() {
      const requests = chosen.map(({ id, currentLevel: level, revision }) => ({
        id,
        level,
        revision,
      }));
      write.mutate({ body: { requests } });
    },
    refusalOf: request =>
      write.data?.refused.find(({ id }) => id === request.id)?.message,
  };
}
