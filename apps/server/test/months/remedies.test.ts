import {
  companyCalls,
  dayCalls,
  monthCalls,
  recapCalls,
  remedyCalls,
  rosterCalls,
  terminalCalls,
} from '@attendance/contract';
import { datesIn, isoWeekday } from '@attendance/rules';
import { expect, test } from 'vitest';
import { ask, leave, newTeam, overtime, read } from '../requests/team';
import { JAKARTA, iso, serverForFile, setTime } from '../support';
import { FIELD_DUTY, close, enter, itemOf, newScanner, work } from './payroll';

const server = serverForFile();
const params = { month: '2027-03' };
const at = (time: string) => iso(`2027-${time}`);

/** Eka scans with PIN 7, and it is April. */
async function newDesk() {
  const team = await newTeam(server);
  const { hr, employee } = team;
  await team.change(employee, { employeeNumber: '7' });
  const scanner = await newScanner(team);
  setTime('2027-04-02 09:00');
  const dayOf = (date: string) => ({
    employeeId: employee.id,
    date: `2027-${date}`,
  });
  return {
    ...team,
    scanner,
    dayOf,
    scan: (...times: string[]) => scanner('7', ...times),
    listed: async (kind, query = {}) =>
      (
        await hr.call(remedyCalls.unsettled, {
          params,
          query: { kind, ...query },
        })
      ).items,
    caseOn: (date: string) => hr.call(remedyCalls.day, { query: dayOf(date) }),
    apply: (remedies, id?: string) =>
      hr.call(remedyCalls.apply, {
        body: { id, reason: 'Checked with the foreman', remedies },
      }),
  };
}

const withShiftTime = ({ employeeId, date, case: { shiftTime } }) => ({
  action: 'enter',
  employeeId,
  date,
  requests: [{ type: 'correction', workDate: date, ...shiftTime }],
});

const withOvertimeWorked = ({
  employeeId,
  date,
  case: { overtimeWorked },
}) => ({
  action: 'enter',
  employeeId,
  date,
  requests: overtimeWorked.hours.map(hours => ({ type: 'overtime', ...hours })),
  inPlaceOf: overtimeWorked.inPlaceOf,
});

test('only HR reads the items or applies a remedy', async () => {
  const { manager, dayOf } = await newDesk();
  const remedies = [{ action: 'confirm', ...dayOf('03-01') }];
  const answers = [
    await manager.try(remedyCalls.unsettled, {
      params,
      query: { kind: 'incomplete_days' },
    }),
    await manager.try(remedyCalls.day, { query: dayOf('03-01') }),
    await manager.try(remedyCalls.apply, {
      body: { reason: 'It is my own team', remedies },
    }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('every item can be reached, by branch and page after page', async () => {
  const { hr, add, scanner, branch, listed, change } = await newDesk();
  const bogor = await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Bogor' },
  });
  const mornings = datesIn({ from: '2027-03-01', to: '2027-03-31' })
    .filter(date => isoWeekday(date) < 6)
    .map(date => `${date.slice(5)} 08:00`);
  for (const employeeNumber of ['1', '2', '3']) {
    const person = await add({ employeeNumber });
    await scanner(employeeNumber, ...mornings);
    if (employeeNumber === '3')
      await change(person, { branchId: bogor.id, from: '2027-03-29' });
  }
  const [group] = (await hr.call(monthCalls.checklist, { params })).unsettled;
  expect(group).toMatchObject({
    kind: 'incomplete_days',
    count: 69,
    byBranch: { [branch.id]: 66, [bogor.id]: 3 },
  });

  const seen = new Set();
  let cursor;
  do {
    const page = await hr.call(remedyCalls.unsettled, {
      params,
      query: { kind: 'incomplete_days', limit: 30, cursor },
    });
    for (const { employeeId, date } of page.items) seen.add(employeeId + date);
    cursor = page.next;
  } while (cursor);
  expect(seen.size).toBe(69);
  expect(await listed('incomplete_days', { branchId: bogor.id })).toHaveLength(
    3,
  );
});

test("the shift's time fills only what is missing, and a repeat enters nothing more", async () => {
  const { hr, employee, scan, listed, apply, summary, caseOn, assign, night } =
    await newDesk();
  await enter(
    hr,
    employee,
    leave('2027-03-03', '2027-03-03', { halfDay: 'second' }),
  );
  await assign(employee, ['2027-03-05'], night.id);
  await scan(
    '03-01 08:40',
    '03-02 16:30',
    '03-03 08:00',
    '03-04 12:00',
    '03-04 13:00',
    '03-04 17:00',
    '03-05 21:55',
  );
  const items = [
    ...(await listed('incomplete_days')),
    ...(await listed('doubtful_days')),
  ];
  expect(items.map(item => item.case.shiftTime)).toEqual([
    { inAt: null, outAt: at('03-01 17:00') },
    { inAt: at('03-02 08:00'), outAt: null },
    { inAt: null, outAt: at('03-03 12:30') },
    { inAt: null, outAt: at('03-06 06:00') },
    { inAt: at('03-04 08:00'), outAt: null },
  ]);

  for (let sent = 0; sent < 2; sent++)
    expect(await apply(items.map(withShiftTime), 'one order')).toEqual({
      done: 5,
      waiting: 0,
      overtime: [],
      refused: [],
    });
  expect((await summary(employee)).days.slice(0, 5)).toMatchObject([
    { status: 'present', workedMinutes: 500, lateMinutes: 30 },
    { status: 'present', workedMinutes: 510, earlyLeaveMinutes: 30 },
    { status: 'present', workedMinutes: 270, leaveDays: 0.5 },
    { status: 'present', workedMinutes: 480, lateMinutes: 0, doubts: [] },
    { status: 'present', workedMinutes: 485 },
  ]);
  expect((await caseOn('03-01')).requests).toMatchObject([
    { type: 'correction', status: 'approved' },
  ]);
});

test('a night worked in place of a day is mended by the roster, and the morning after gets no invented out', async () => {
  const { employee, scan, listed, apply, summary, night, caseOn, dayOf } =
    await newDesk();
  await scan('03-01 21:58', '03-02 06:03');
  expect(await caseOn('03-01')).toMatchObject({
    shiftWorked: { name: 'Night' },
    shiftTime: null,
  });
  expect((await caseOn('03-02')).shiftTime).toBeNull();
  await apply([
    { action: 'roster', ...dayOf('03-01'), shiftId: night.id },
    { action: 'roster', ...dayOf('03-02'), shiftId: null },
  ]);
  expect((await summary(employee)).days.slice(0, 2)).toMatchObject([
    { status: 'present', workedMinutes: 485, lateMinutes: 0 },
    { status: 'off' },
  ]);
  expect([
    await listed('incomplete_days'),
    await listed('doubtful_days'),
  ]).toEqual([[], []]);
});

test('HR is told when a rostered shift takes the place of approved overtime, and can take it back', async () => {
  const { hr, employee, apply, summary, day, dayOf } = await newDesk();
  await enter(hr, employee, overtime('2027-03-06 08:00', '2027-03-06 17:00'));
  const roster = async shiftId => [
    (await apply([{ action: 'roster', ...dayOf('03-06'), shiftId }])).overtime,
    (await summary(employee)).overtimeHours,
  ];
  expect(await roster(day.id)).toMatchObject([
    [{ fullName: 'Eka', start: at('03-06 08:00') }],
    0,
  ]);
  expect(await roster(null)).toEqual([[], 9]);
});

test('overtime is cut to the punches, or entered from them on a holiday, but never while a punch is missing', async () => {
  const { hr, employee, scan, listed, apply } = await newDesk();
  await hr.call(rosterCalls.createHoliday, {
    body: { date: '2027-03-08', name: 'Nyepi' },
  });
  for (const date of ['03-01', '03-02', '03-03'])
    await enter(
      hr,
      employee,
      overtime(`2027-${date} 17:00`, `2027-${date} 21:00`),
    );
  await scan(
    '03-01 08:00',
    '03-01 17:00',
    '03-01 20:30',
    '03-01 21:00',
    '03-02 08:00',
    '03-02 17:05',
    '03-03 08:00',
    '03-08 09:00',
    '03-08 13:00',
  );
  const [late, none, unfinished] = await listed('uncovered_overtime');
  expect(unfinished.case.overtimeWorked).toBeNull();

  const items = [late, none, ...(await listed('holiday_work'))];
  for (let sent = 0; sent < 2; sent++)
    expect((await apply(items.map(withOvertimeWorked), 'one')).done).toBe(3);
  expect((await itemOf(hr, employee)).overtime).toMatchObject([
    { date: '2027-03-01', minutes: 30 },
    { date: '2027-03-03', minutes: 240 },
    { date: '2027-03-08', minutes: 240, weightedHours: 8 },
  ]);
  expect([
    await listed('uncovered_overtime'),
    await listed('holiday_work'),
  ]).toMatchObject([[{ id: unfinished.id }], []]);
});

test("a day that is marked as right leaves the checklist and the recap's problems, until the mark is taken back", async () => {
  const { hr, employee, scan, listed, apply, dayOf } = await newDesk();
  await scan('03-01 08:00', '03-01 10:00');
  const [{ id: terminalId, pin }] = await listed('unconfirmed_pins');
  await hr.call(terminalCalls.mapPins, {
    body: { items: [{ terminalId, pin, employeeId: employee.id }] },
  });
  const withOnly = async only =>
    (await hr.call(recapCalls.grid, { params, query: { only } })).items.map(
      row => row.fullName,
    );
  expect([await withOnly('problems'), await withOnly('absences')]).toEqual([
    ['Eka'],
    ['Eka', 'Made'],
  ]);

  await apply([{ action: 'confirm', ...dayOf('03-01') }]);
  expect([await listed('doubtful_days'), await withOnly('problems')]).toEqual([
    [],
    [],
  ]);
  expect((await itemOf(hr, employee)).workedHours).toBe(2);
  await hr.call(dayCalls.confirm, {
    body: { days: [dayOf('03-01')], confirmed: false },
  });
  expect(await listed('doubtful_days')).toHaveLength(1);
});

test("HR decides flagged punches, and requests that still wait for a manager, and the log shows the level's change of hands", async () => {
  const { hr, employee, listed, apply, summary } = await newDesk();
  await work(employee, '03-01 08:00');
  setTime('2027-03-01 17:00');
  await employee.clock('out', FIELD_DUTY);
  const requests = [
    await ask(employee, leave('2027-03-02')),
    await ask(employee, leave('2027-03-03')),
  ];
  setTime('2027-04-02 09:00');
  const [{ punch }] = await listed('flagged_punches');
  expect(
    (await listed('pending_requests')).map(item => item.request.id),
  ).toEqual(requests.map(({ id }) => id));

  const remedies = [
    { action: 'review', punchId: punch.id, decision: 'accept' },
    { action: 'decide', requestId: requests[0].id, decision: 'approved' },
    { action: 'decide', requestId: requests[1].id, decision: 'rejected' },
  ];
  for (let sent = 0; sent < 2; sent++)
    expect(await apply(remedies)).toMatchObject({ done: 3, refused: [] });
  expect(await summary(employee)).toMatchObject({
    presentDays: 1,
    leaveDays: 1,
  });
  expect((await read(employee, requests[1])).status).toBe('rejected');
  const { items } = await hr.call(companyCalls.audit, {
    query: { subjectId: requests[0].id },
  });
  expect(items.map(entry => entry.action)).toEqual([
    'request.approve',
    'request.reassign',
  ]);
});

test('a refused remedy changes nothing, is named, and does not stop the rest', async () => {
  const { hr, employee, apply, dayOf, summary, hire, add, night } =
    await newDesk();
  await hire({ role: 'hr' });
  const leaver = await add({ leaveDate: '2027-03-01' });
  const stranger = (await newDesk()).employee;
  const approved = await enter(
    hr,
    employee,
    overtime('2027-03-03 17:00', '2027-03-03 19:00'),
  );
  const onLeave = ({ id: employeeId }, date) => ({
    action: 'enter',
    employeeId,
    date,
    requests: [leave(date)],
  });
  const outcome = await apply([
    onLeave(employee, '2027-03-06'),
    onLeave(employee, '2027-03-01'),
    onLeave(hr, '2027-03-02'),
    onLeave(stranger, '2027-03-01'),
    {
      action: 'enter',
      ...dayOf('03-03'),
      inPlaceOf: [approved.id],
      requests: [overtime('2027-03-03 10:00', '2027-03-03 11:00')],
    },
    {
      action: 'roster',
      employeeId: leaver.id,
      date: '2027-03-02',
      shiftId: night.id,
    },
    { action: 'roster', ...dayOf('03-04'), shiftId: 'no such shift' },
    {
      action: 'roster',
      employeeId: stranger.id,
      date: '2027-03-02',
      shiftId: null,
    },
    onLeave(employee, '2027-03-09'),
  ]);
  expect(outcome).toMatchObject({ done: 2, waiting: 1 });
  expect(outcome.refused.map(({ index, code }) => `${index} ${code}`)).toEqual([
    '0 no_working_days',
    '3 not_found',
    '4 overlap',
    '5 not_employed',
    '6 not_found',
    '7 not_found',
  ]);
  expect(await summary(employee)).toMatchObject({
    leaveDays: 2,
    overtimeHours: 2,
  });
});

test('a closed month refuses every remedy', async () => {
  const { hr, scan, listed, apply, dayOf } = await newDesk();
  await scan('03-01 08:00');
  const items = await listed('incomplete_days');
  await close(hr, { override: true });
  const { done, refused } = await apply([
    ...items.map(withShiftTime),
    { action: 'roster', ...dayOf('03-01'), shiftId: null },
    { action: 'confirm', ...dayOf('03-01') },
  ]);
  expect([done, ...refused.map(({ code }) => code)]).toEqual([
    0,
    'month_locked',
    'month_locked',
    'month_locked',
  ]);
});
