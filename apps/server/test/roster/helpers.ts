import {
  noticeCalls,
  noticeText,
  rosterCalls,
  teamRequestCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';

/** Each person's dates as the first letters of their shifts, with a dash for none. */
export async function gridOf(
  { hr },
  from: string,
  to: string,
  search = 'person',
) {
  const shifts = (await hr.call(rosterCalls.shifts)).items;
  const { items } = await hr.call(rosterCalls.grid, {
    query: { from, to, search },
  });
  return items.map(({ days }) =>
    days
      .map(
        ({ shiftId }) =>
          shifts.find(({ id }) => id === shiftId)?.name[0] ?? '-',
      )
      .join(''),
  );
}

export const addHoliday = ({ hr }, date: string, fields = {}) =>
  hr.call(rosterCalls.createHoliday, {
    body: { date, name: 'Local', ...fields },
  });

/** A request that HR enters, which is approved at once. */
export const approved = ({ hr }, person, fields) =>
  hr.call(teamRequestCalls.enter, {
    body: {
      id: randomUUID(),
      employeeIds: [person.id],
      reason: 'Agreed beforehand',
      ...fields,
    },
  });

export async function noticesOf(person) {
  const { items } = await person.call(noticeCalls.list);
  return items
    .filter(({ code }) => code.startsWith('schedule'))
    .map(notice => noticeText(notice, 'en'));
}

export const scheduleOf = async (person, from: string, to = from) =>
  (await person.call(rosterCalls.schedule, { query: { from, to } })).items;
