import {
  approvalCalls,
  balanceCalls,
  companyCalls,
  fileCalls,
  monthCalls,
  noticeCalls,
  noticeText,
  peopleCalls,
  requestCalls,
  teamRequestCalls,
} from '@attendance/contract';
import { iso, newCompany, setTime, type Actor } from '../support/world';

export const REASON = 'A family matter at home';
export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n',
);

export const leave = (start: string, end = start, fields = {}) => ({
  type: 'annual' as const,
  start,
  end,
  reason: REASON,
  ...fields,
});
export const overtime = (start: string, end: string) => ({
  type: 'overtime' as const,
  start: iso(start),
  end: iso(end),
  reason: REASON,
});

export const sick = (start: string, end = start, fields = {}) =>
  leave(start, end, { type: 'sick', ...fields });

export const tryEnter = (who: Actor, people, fields) =>
  who.try(teamRequestCalls.enter, {
    body: { ...fields, employeeIds: people.map(({ id }) => id) },
  });
export const enter = async (who: Actor, people, fields) =>
  (
    await who.call(teamRequestCalls.enter, {
      body: { ...fields, employeeIds: people.map(({ id }) => id) },
    })
  ).items;
export const tryRevoke = (who: Actor, { id }) =>
  who.try(approvalCalls.revoke, {
    params: { id },
    body: { reason: 'By mistake' },
  });

export async function work(
  who: Actor,
  date: string,
  inAt: string,
  outAt?: string,
) {
  setTime(`${date} ${inAt}`);
  await who.clock('in');
  if (!outAt) return;
  setTime(`${date} ${outAt}`);
  await who.clock('out');
}

export const ask = (who: Actor, body) =>
  who.call(requestCalls.create, { body });
export const tryAsk = (who: Actor, body) =>
  who.try(requestCalls.create, { body });
export const read = (who: Actor, { id }) =>
  who.call(requestCalls.read, { params: { id } });
export const tryDecide = (who: Actor, { id }, body = {}) =>
  who.try(approvalCalls.decide, {
    params: { id },
    body: { decision: 'approved', ...body },
  });
export const approve = (who: Actor, { id }) =>
  who.call(approvalCalls.decide, {
    params: { id },
    body: { decision: 'approved' },
  });
export const inbox = async (who: Actor) =>
  (await who.call(approvalCalls.inbox)).items.map(request => request.id);
export const balance = (who: Actor, year = 2027) =>
  who.call(balanceCalls.read, { query: { year } });
export const notices = async (who: Actor) =>
  (await who.call(noticeCalls.list)).items.map(notice =>
    noticeText(notice, 'en'),
  );
export const upload = async (who: Actor) =>
  (
    await who.call(fileCalls.upload, {
      files: { file: new File([PDF], 'note.pdf') },
    })
  ).fileRef;

/** The status of a success, or the code of a refusal. */
export const outcome = ({ status, body }) =>
  status < 300 ? status : body.code;

/** Eka, who reports to Made, in a two-level company with one HR user. */
export async function newTeam(server, options = {}) {
  const company = await newCompany(server, options);
  const { hr } = company;
  const manager = await company.hire({ role: 'approver', fullName: 'Made' });
  const employee = await company.hire({
    managerId: manager.id,
    fullName: 'Eka',
  });
  return {
    ...company,
    manager,
    employee,
    change: ({ id }, body) =>
      hr.call(peopleCalls.update, { params: { id }, body }),
    setLevels: (approvalLevels: number) =>
      hr.call(companyCalls.update, { body: { approvalLevels } }),
    closeMarch: () =>
      hr.call(monthCalls.close, {
        params: { month: '2027-03' },
        body: { override: true },
      }),
    dayOf: async (person, date: string) =>
      (await company.summary(person, date.slice(0, 7))).days.find(
        day => day.date === date,
      ),
    /** Eka's request, approved at both levels. */
    async granted(body) {
      const request = await ask(employee, body);
      await approve(manager, request);
      return approve(hr, request);
    },
  };
}
