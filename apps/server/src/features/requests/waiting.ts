import {
  describeRequest,
  type Wording,
  type WordingValues,
  type requestNotices,
} from '@attendance/contract';
import type { ChainStep } from '@attendance/rules';
import { termsOf } from '../../days/leave/claims';
import {
  HR,
  notifyAll,
  publishAll,
  watchersOf,
  type Audience,
} from '../../organisation/events/publish';
import type { Db } from '../../platform/database/database';
import { NOBODY, anyHrOf } from '../../platform/schema/requests';
import type { Chains } from './chains';
import { kindsNamedBy, titleOf } from './kinds';
import type { RequestRow } from './queries';

export type WaitingColumns = Pick<RequestRow, 'waitingOn' | 'waitingSeat'>;

export const NOT_WAITING = {
  waitingOn: null,
  waitingSeat: null,
  waitingSince: null,
};

export function waitingAt(
  companyId: string,
  { seat, approverId, deciderIds }: ChainStep,
): WaitingColumns {
  return {
    waitingSeat: seat,
    waitingOn:
      deciderIds.length > 0 ? (approverId ?? anyHrOf(companyId)) : NOBODY,
  };
}

/** The change that takes a request out of every inbox. */
export function endedAs(
  status: RequestRow['status'],
  row: RequestRow,
): Partial<RequestRow> {
  return { ...NOT_WAITING, status, endedWith: row.waitingOn ?? row.endedWith };
}

/** A notice that names a request and leads to it. */
export interface RequestNotice {
  row: RequestRow;
  to: Audience;
  code: keyof typeof requestNotices;
  values?: WordingValues;
}

export async function notifyAbout(
  tx: Db,
  chains: Chains,
  ...notices: RequestNotice[]
): Promise<void> {
  const { id: companyId } = chains.company;
  const rows = notices.map(({ row }) => row);
  const kinds = await kindsNamedBy(tx, companyId, rows);
  // The requests of one entry share their period, which is slow to put into words.
  const periods = new Map<string, Wording>();
  const periodOf = (row: RequestRow): Wording => {
    const terms = termsOf(row, chains.zoneOf(row));
    const key = JSON.stringify(terms);
    const period = periods.get(key) ?? [
      describeRequest(terms, 'en'),
      describeRequest(terms, 'id'),
    ];
    periods.set(key, period);
    return period;
  };
  await notifyAll(
    tx,
    companyId,
    notices.map(({ row, to, code, values }) => ({
      to,
      notice: {
        code,
        link: { to: 'request', id: row.id },
        values: {
          name: chains.person(row.employeeId).fullName,
          title: titleOf(row, kinds),
          period: periodOf(row),
          ...values,
        },
      },
    })),
  );
}

/** Tells those who may decide the waiting level, or tells HR that nobody may. */
export function callToDecide(
  row: RequestRow,
  { deciderIds }: ChainStep,
): RequestNotice {
  return deciderIds.length > 0
    ? { row, to: deciderIds, code: 'request_waiting' }
    : { row, to: [HR], code: 'request_stuck' };
}

type States = [latest: RequestRow, ...earlier: RequestRow[]];

/** Refreshes the screens of everyone who could see any of the states of each request. */
export function publishChanges(
  tx: Db,
  chains: Chains,
  requests: readonly States[],
): Promise<void> {
  return publishAll(
    tx,
    chains.company.id,
    'request',
    requests.map(states => {
      const [{ id, status, employeeId }] = states;
      return {
        to: [
          ...watchersOf(chains.person(employeeId)),
          ...states.flatMap(row => [row.colleagueId, ...chains.membersOf(row)]),
        ],
        data: { id, status },
      };
    }),
  );
}

export function publishChange(
  tx: Db,
  chains: Chains,
  ...states: States
): Promise<void> {
  return publishChanges(tx, chains, [states]);
}
