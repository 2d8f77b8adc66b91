import { peopleCalls, punchCalls, rosterCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { itemOf } from '../months/payroll';
import { REASON, ask, leave, overtime, sick } from '../requests/team';
import { iso, serverForFile, setTime } from '../support';
import { oneWorker } from './worker';

const server = serverForFile();

test('repeated scans are one arrival and one departure, whenever each arrives', async () => {
  const { scan, dayOf } = await oneWorker(server);
  await scan('03-01 07:58');
  await scan('03-01 07:55');
  expect(await dayOf('03-01')).toMatchObject({
    status: 'incomplete',
    workedMinutes: 0,
  });
  await scan('03-01 17:00');
  await scan('03-01 17:03');
  expect(await dayOf('03-01')).toMatchObject({
    status: 'present',
    workedMinutes: 548,
    doubts: [],
  });
});

test('a corrected in stands in for a late scan, or is added where there is none', async () => {
  const { scan, grant, dayOf } = await oneWorker(server);
  await scan('03-01 09:00 12:00 13:00 17:00', '03-02 12:00 13:00 17:00');
  expect((await dayOf('03-02')).doubts).toEqual(['unpaired_scans']);
  for (const date of ['03-01', '03-02']) {
    await grant({
      type: 'correction',
      workDate: `2027-${date}`,
      inAt: iso(`2027-${date} 08:00`),
      reason: REASON,
    });
    expect(await dayOf(date)).toMatchObject({ workedMinutes: 480, doubts: [] });
  }
});

test("a night worked on a holiday keeps out of the next night's scans", async () => {
  const { hr, scan, dayOf } = await oneWorker(server, 'night');
  await hr.call(rosterCalls.createHoliday, {
    body: { date: '2027-03-09', name: 'Nyepi' },
  });
  for (const time of [
    '03-10 22:20',
    '03-10 06:00',
    '03-11 06:00',
    '03-09 22:00',
  ])
    await scan(time);
  expect(await dayOf('03-09')).toMatchObject({
    status: 'present',
    workedMinutes: 480,
    lateMinutes: 0,
  });
  expect(await dayOf('03-10')).toMatchObject({
    workedMinutes: 460,
    lateMinutes: 10,
    doubts: [],
  });
});

test('rostering a shift makes it usual on the free dates around, and recounts them', async () => {
  const { sari, night, scan, assign, dayOf } = await oneWorker(server);
  await scan('03-06 22:00', '03-07 06:00');
  expect((await dayOf('03-06')).status).toBe('incomplete');
  await assign(sari, ['2027-03-12'], night.id);
  expect((await dayOf('03-06')).workedMinutes).toBe(480);
  expect((await dayOf('03-07')).status).toBe('off');
});

test("an in on a free Sunday does not hold up Monday's", async () => {
  const { sari, dayOf } = await oneWorker(server);
  setTime('2027-03-07 17:00');
  await sari.clock('in');
  setTime('2027-03-08 07:55');
  expect((await sari.call(punchCalls.today)).next).toBe('in');
  expect((await sari.clock('in')).workDate).toBe('2027-03-08');
  expect((await dayOf('03-07')).status).toBe('incomplete');
});

test('half a day of leave with no show is half an absence, and an hour of work leaves a sick day whole', async () => {
  const { hr, sari, scan, grant, dayOf } = await oneWorker(server);
  await grant(leave('2027-03-01', '2027-03-01', { halfDay: 'first' }));
  await scan('03-02 08:30 09:30');
  await grant(sick('2027-03-02'));
  expect(await dayOf('03-01')).toMatchObject({
    leaveDays: 0.5,
    absentDays: 0.5,
  });
  expect(await dayOf('03-02')).toMatchObject({
    status: 'leave',
    lateMinutes: 0,
    doubts: [],
  });
  expect(await itemOf(hr, sari)).toMatchObject({
    presentDays: 0,
    leaveDays: 1.5,
    absentDays: 21.5,
  });
});

test('work after the last date leaves the export, and returns when the date is moved', async () => {
  const { hr, sari, scan, grant, dayOf } = await oneWorker(server);
  const leaveOn = (leaveDate: string) =>
    hr.call(peopleCalls.update, {
      params: { id: sari.id },
      body: { leaveDate },
    });
  await scan('03-01 08:00 17:00', '03-02 08:00 19:00');
  await grant(overtime('2027-03-02 17:00', '2027-03-02 19:00'));
  await leaveOn('2027-03-01');
  expect(await dayOf('03-02')).toMatchObject({
    employed: false,
    workedMinutes: 0,
  });
  expect(await itemOf(hr, sari)).toMatchObject({
    presentDays: 1,
    absentDays: 0,
    overtimeHours: 0,
  });
  await leaveOn('2027-03-02');
  expect(await itemOf(hr, sari)).toMatchObject({
    presentDays: 2,
    absentDays: 0,
  });
});

test('rest-day overtime after six rostered days has the rates of a six-day week', async () => {
  const { hr, sari, day, assign, grant } = await oneWorker(server);
  await assign(sari, ['2027-03-06'], day.id);
  await grant(overtime('2027-03-07 08:00', '2027-03-07 17:00'));
  expect((await itemOf(hr, sari)).weightedOvertimeHours).toBe(21);
});

test("overtime on the free Saturday after a night is Saturday's, with its scans", async () => {
  const { hr, sari, scan, grant, dayOf } = await oneWorker(server, 'night');
  await scan('03-05 22:00', '03-06 06:00 11:00 21:00');
  await grant(overtime('2027-03-06 11:00', '2027-03-06 21:00'));
  expect(await dayOf('03-05')).toMatchObject({
    workedMinutes: 480,
    doubts: [],
  });
  expect(await dayOf('03-06')).toMatchObject({
    workedMinutes: 600,
    overtimeHours: 10,
  });
  expect((await itemOf(hr, sari)).weightedOvertimeHours).toBe(23);
});

test('a shift that is rostered over approved overtime takes its hours, until it is taken off again', async () => {
  const { hr, sari, day, assign, grant } = await oneWorker(server);
  await grant(overtime('2027-03-06 08:00', '2027-03-06 17:00'));
  await assign(sari, ['2027-03-06'], day.id);
  expect((await itemOf(hr, sari)).weightedOvertimeHours).toBe(0);
  await assign(sari, ['2027-03-06'], null);
  expect((await itemOf(hr, sari)).weightedOvertimeHours).toBe(19);
});

test('overtime during which the person was out is on the checklist', async () => {
  const { scan, grant, unsettled } = await oneWorker(server);
  await grant(overtime('2027-03-01 17:00', '2027-03-01 21:00'));
  await scan('03-01 08:00 21:00');
  expect(await unsettled()).not.toContain('uncovered_overtime');
  await scan('03-01 17:00 20:30');
  expect(await unsettled()).toContain('uncovered_overtime');
});

test('pending overtime keeps the day open for its out', async () => {
  const { sari, dayOf } = await oneWorker(server);
  setTime('2027-03-01 08:00');
  await sari.clock('in');
  await ask(sari, overtime('2027-03-01 17:00', '2027-03-01 23:30'));
  setTime('2027-03-01 23:35');
  await sari.clock('out');
  expect(await dayOf('03-01')).toMatchObject({
    status: 'present',
    overtimeHours: 0,
    doubts: [],
  });
});

test('a split shift shows its hours on the day, and a late return reaches the export', async () => {
  const { hr, sari, assign, scan, dayOf } = await oneWorker(server);
  const shiftHours = {
    start: '10:00',
    end: '22:00',
    break: { start: '14:00', end: '17:00', clocked: true },
  };
  const split = await hr.call(rosterCalls.createShift, {
    body: { name: 'Split', graceMin: 10, ...shiftHours },
  });
  await assign(sari, ['2027-03-01'], split.id);
  await scan('03-01 10:00 14:00 17:30 22:00');
  expect(await dayOf('03-01')).toMatchObject({ shiftHours });
  expect(await itemOf(hr, sari)).toMatchObject({
    lateMinutes: 20,
    lateDays: 1,
    workedHours: 8.5,
  });
});
