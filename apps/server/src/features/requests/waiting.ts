import {
  describePeriod,
  type WordingValues,
  type requestNotices,
} from '@attendance/contract';
import type { ChainStep } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import {
  HR,
  notify,
  publish,
  watchersOf,
  type Audience,
} from '../../organisation/events/publish';
import type { Chains } from './chains';
import { periodOfRow, zoneOn } from './claims';
import { leaveKinds, titleOf } from './kinds';
import type { RequestRow } from './queries';
import { NOBODY, anyHrOf } from '../../platform/schema/requests';

type WaitingColumns = Pick<RequestRow, 'waitingOn' | 'waitingSeat'>;

export function waitingAt(
  companyId: string,
  { seat, approverId, deciderIds }: ChainStep,
): WaitingColumns {
  return {
    waitingSeat: seat,
    waitingOn:
      approverId ?? (deciderIds.length > 0 ? anyHrOf(companyId) : NOBODY),
  };
}

/** The change that takes a request out of every inbox. */
export function endedAs(
  status: RequestRow['status'],
  row: RequestRow,
): Partial<RequestRow> {
  return {
    status,
    endedWith: row.waitingOn,
    waitingOn: null,
    waitingSeat: null,
    waitingSince: null,
  };
}

/** Sends a notice that names a request and leads to it. */
export async function notifyAbout(
  tx: Db,
  chains: Chains,
  row: RequestRow,
  to: Audience,
  code: keyof typeof requestNotices,
  values: WordingValues = {},
): Promise<void> {
  const person = chains.person(row.employeeId);
  const zone = zoneOn({ company: chains.company, person }, row.fromDate);
  const period = periodOfRow(row);
  await notify(tx, row.companyId, to, {
    code,
    link: { to: 'request', id: row.id },
    values: {
      name: person.fullName,
      title: titleOf(
        row,
        row.kindId ? await leaveKinds(tx, row.companyId) : [],
      ),
      period: [
        describePeriod(period, zone, 'en'),
        describePeriod(period, zone, 'id'),
      ],
      ...values,
    },
  });
}

/** Tells those who may decide the waiting level, or tells HR that nobody may. */
export function askDeciders(
  tx: Db,
  chains: Chains,
  row: RequestRow,
  { deciderIds }: ChainStep,
): Promise<void> {
  return deciderIds.length > 0
    ? notifyAbout(tx, chains, row, deciderIds, 'request_waiting')
    : notifyAbout(tx, chains, row, [HR], 'request_stuck');
}

/** Refreshes the screens of everyone who could see any of these states of one request. */
export function publishChange(
  tx: Db,
  chains: Chains,
  ...[row, ...other]: [RequestRow, ...RequestRow[]]
): Promise<void> {
  const members = [row, ...other].flatMap(state => chains.membersOf(state));
  return publish(
    tx,
    row.companyId,
    'request',
    [...watchersOf(chains.person(row.employeeId)), ...members],
    { id: row.id, status: row.status },
  );
}
