import {
  exportCalls,
  monthCalls,
  teamRequestCalls,
  terminalCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { setTime, type Actor } from '../support/world';

/** Clocks in and out by turns, at times of 2027 such as `03-01 08:00`. */
export async function work(who: Actor, ...times: string[]) {
  for (const [index, time] of times.entries()) {
    setTime(`2027-${time}`);
    await who.clock(index % 2 === 0 ? 'in' : 'out');
  }
}

export const FIELD_DUTY = { metres: 500, fieldDuty: true, note: 'At a client' };

export const tryClose = (hr: Actor, body = {}, month = '2027-03') =>
  hr.try(monthCalls.close, { params: { month }, body });

export const close = (hr: Actor, body = {}, month = '2027-03') =>
  hr.call(monthCalls.close, { params: { month }, body });

export const reopen = (hr: Actor, month = '2027-03') =>
  hr.call(monthCalls.reopen, {
    params: { month },
    body: { reason: 'A late sick note' },
  });

export const exported = (who: Actor, query, month = '2027-03') =>
  who.call(exportCalls.download, { params: { month }, query });

/** Enters a request for someone, which HR's entry approves at once. */
export const enter = async (hr: Actor, { id }, fields) =>
  (
    await hr.call(teamRequestCalls.enter, {
      body: { employeeIds: [id], reason: 'Told to HR in person', ...fields },
    })
  ).items[0];

export async function itemOf(hr: Actor, { id }, month = '2027-03') {
  const { items } = await exported(hr, { format: 'json' }, month);
  return items.find(item => item.employeeId === id);
}

/** Registers a terminal, and gives the way to send it a PIN's scans. */
export async function newScanner({ hr, branch }) {
  const { pushPath } = await hr.call(terminalCalls.create, {
    body: {
      name: 'Door',
      branchId: branch.id,
      serial: randomUUID().slice(0, 8),
      kind: 'generic',
    },
  });
  return async (pin: string, ...times: string[]) => {
    const response = await fetch(hr.url + pushPath, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        scans: times.map(time => ({ pin, time: `2027-${time}:00` })),
      }),
    });
    if (!response.ok) throw new Error(await response.text());
  };
}
