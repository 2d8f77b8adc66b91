import {
  apiKeyCalls,
  approvalCalls,
  documentCalls,
  educationCalls,
  leaveKindCalls,
  privacyCalls,
  requestCalls,
  rosterCalls,
  supportCalls,
  terminalCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { notePairs } from '../../src/features/clocking/fraud/pairs';
import { SCHOOLING, pdf } from '../people/samples';
import { newCompany, setTime } from '../support';
import { AREAS } from './areas';

/** Marks what only Sari and HR may see. */
export const PRIVATE = /private|3201014508900001/i;
/** Marks what her manager may see too. */
export const ATTENDANCE = /Sari|her own words/;

/** A company in which Sari, or her HR, has one of every kind of record. */
export async function companyWithRecords(server) {
  const company = await newCompany(server);
  const { hr, hire, branch, companyId } = company;
  const manager = await hire({ role: 'approver' });
  const [colleague, otherManager, deputy] = [
    await hire({ managerId: manager.id }),
    await hire({ role: 'approver' }),
    await hire({ role: 'approver' }),
  ];
  const sari = await hire({
    fullName: 'Sari',
    managerId: manager.id,
    nationalId: '3201014508900001',
    address: 'Private Street',
  });

  setTime('2027-03-01 08:00');
  const punch = await sari.clock('in', {
    metres: 500,
    fieldDuty: true,
    note: 'In her own words',
  });
  const request = await sari.call(requestCalls.create, {
    body: {
      id: randomUUID(),
      type: 'annual',
      start: '2027-03-15',
      end: '2027-03-16',
      reason: 'In her own words',
    },
  });
  const document = await sari.call(documentCalls.upload, {
    files: { file: pdf('private.pdf') },
  });
  const message = await sari.call(supportCalls.send, {
    body: { text: 'A private question' },
  });
  const terminal = await hr.call(terminalCalls.create, {
    body: {
      name: 'Door',
      branchId: branch.id,
      serial: randomUUID().slice(0, 8),
      kind: 'zkteco',
    },
  });
  await fetch(`${server.url}/iclock/cdata?SN=${terminal.serial}`);
  await server.db.write({ companyId }, tx =>
    notePairs(tx, 'device', sari.employee, [colleague.id], Date.now()),
  );

  /** What `id` means under each part of a path. */
  const byPath = {
    employees: sari,
    punches: punch,
    requests: request,
    approvals: request,
    documents: document,
    support: message,
    terminals: terminal,
    branches: branch,
    shifts: company.day,
    pairs: await server.db.read
      .selectFrom('pairs')
      .select('id')
      .where('companyId', '=', companyId)
      .executeTakeFirst(),
    education: await sari.call(educationCalls.create, {
      body: { ...SCHOOLING, institution: 'Private School' },
    }),
    'deletion-requests': await sari.call(privacyCalls.requestDeletion),
    holidays: await hr.call(rosterCalls.createHoliday, {
      body: { date: '2027-08-17', name: 'Merdeka' },
    }),
    'api-keys': await hr.call(apiKeyCalls.create, {
      body: { name: 'Payroll' },
    }),
    'leave-kinds': await hr.call(leaveKindCalls.create, {
      body: {
        name: 'Umrah',
        paid: true,
        maxDays: 9,
        attachmentRequired: false,
        active: true,
      },
    }),
    deputies: await deputy.call(approvalCalls.nameDeputy, {
      body: {
        deputyId: (await company.add({ role: 'approver' })).id,
        from: '2027-04-01',
        to: '2027-04-02',
      },
    }),
  };
  const byField = {
    employeeId: sari.id,
    subjectId: sari.id,
    approverId: deputy.id,
    deputyId: manager.id,
    branchId: branch.id,
    shiftId: company.day.id,
    terminalId: terminal.id,
    fileRef: document.fileRef,
    replace: request.id,
    upTo: message.id,
    address: '127.0.0.1',
  };

  const ours = { ...company, sari, colleague, manager, otherManager };
  for (const area of AREAS) {
    const more = await area.records?.({ ...ours, server, terminal });
    Object.assign(byPath, more?.byPath);
    Object.assign(byField, more?.byField);
  }

  return {
    ...ours,
    /** The id that a field of a call on `path` takes. */
    idsOn: (path: string) => (field: string) =>
      field === 'id'
        ? path
            .split('/')
            .map(part => byPath[part]?.id)
            .find(Boolean)
        : byField[field],
  };
}
