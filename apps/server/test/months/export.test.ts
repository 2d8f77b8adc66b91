import {
  PayrollItem,
  exportCalls,
  leaveKindCalls,
  recapCalls,
  rosterCalls,
} from '@attendance/contract';
import { DAY_FIGURES } from '@attendance/rules';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { leave, newTeam, overtime } from '../requests/team';
import { iso, newCompany, serverForFile, setTime } from '../support';
import { close, enter, exported, itemOf, newScanner, work } from './payroll';

const server = serverForFile();
const params = { month: '2027-03' };
const NAME = '=1+1 <b>Eka</b>';
const NIK = '9471014508900001';

const recordsOf = ([titles, ...rows]) =>
  rows.map(row =>
    Object.fromEntries(titles.map((title, index) => [title, row[index]])),
  );

const csvOf = async (hr, query) =>
  recordsOf(
    Papa.parse((await exported(hr, query)).toString(), { skipEmptyLines: true })
      .data,
  );

describe('a closed March', () => {
  let team: Awaited<ReturnType<typeof newTeam>>;
  const csv = query => csvOf(team.hr, query);

  beforeAll(async () => {
    team = await newTeam(server);
    const { hr, employee, granted } = team;
    await team.change(employee, {
      fullName: NAME,
      employeeNumber: '007',
      nationalId: NIK,
    });
    await team.assign(employee, ['2027-03-02'], team.night.id);
    await work(
      employee,
      '03-01 06:30',
      '03-01 19:00',
      '03-02 22:25',
      '03-03 06:00',
      '03-06 09:00',
      '03-06 13:00',
    );
    await granted(overtime('2027-03-01 17:00', '2027-03-01 19:00'));
    await granted(overtime('2027-03-06 09:00', '2027-03-06 13:00'));
    await granted({
      type: 'correction',
      workDate: '2027-03-04',
      inAt: iso('2027-03-04 08:00'),
      outAt: iso('2027-03-04 17:00'),
      reason: 'My phone was broken',
    });
    await granted(leave('2027-03-08', '2027-03-08', { type: 'sick' }));
    await granted(
      leave('2027-03-09', '2027-03-10', { type: 'other', kindId: 'unpaid' }),
    );
    await granted(leave('2027-03-29', '2027-04-05'));
    setTime('2027-04-02 09:00');
    await close(hr);
  });

  test('is exported to HR alone', async () => {
    const query = { format: 'json' };
    expect(
      (await team.manager.try(exportCalls.download, { params, query })).status,
    ).toBe(403);
    expect((await team.summary(team.employee)).exportedAt).toBeNull();
  });

  test('as JSON equals the locked summaries, and marks them exported', async () => {
    const { items } = await exported(team.hr, { format: 'json' });
    expect(items).toHaveLength(3);
    for (const item of items) {
      const {
        days: _,
        punches: __,
        ...summary
      } = await team.summary({ id: item.employeeId });
      expect(PayrollItem.parse(item)).toEqual(item);
      expect(item).toMatchObject({
        ...summary,
        locked: true,
        exportedAt: expect.any(String),
      });
    }
  });

  test('weighs overtime by its date, and keeps unpaid leave apart', async () => {
    expect(await itemOf(team.hr, team.employee)).toMatchObject({
      presentDays: 4,
      lateMinutes: 15,
      absentDays: 14,
      overtimeHours: 6,
      workdayOvertimeHours: 2,
      restDayOvertimeHours: 4,
      weightedOvertimeHours: 11.5,
      overtime: [
        {
          date: '2027-03-01',
          dayType: 'workday',
          hours: 2,
          weightedHours: 3.5,
        },
        {
          date: '2027-03-06',
          dayType: 'rest_day_5',
          hours: 4,
          weightedHours: 8,
        },
      ],
      leaveDays: 6,
      paidLeaveDays: 4,
      unpaidLeaveDays: 2,
      leave: [
        { kind: 'annual', days: 3 },
        { kind: 'sick', days: 1 },
        { kind: 'unpaid', days: 2, paid: false },
      ],
    });
  });

  test('keeps a kind of leave unpaid that HR later makes paid', async () => {
    const kind = (await team.hr.call(leaveKindCalls.list)).items.find(
      ({ id }) => id === 'unpaid',
    );
    await team.hr.call(leaveKindCalls.update, {
      params: kind,
      body: { ...kind, paid: true },
    });
    expect((await itemOf(team.hr, team.employee)).unpaidLeaveDays).toBe(2);
  });

  test('as a workbook has three sheets, with ids and names intact', async () => {
    const sheets = await readWorkbook(
      await exported(team.hr, { format: 'xlsx' }),
    );
    expect(sheets.map(({ sheet }) => sheet)).toEqual([
      'Summary',
      'Days',
      'Overtime',
    ]);
    const [summary, days, extra] = sheets.map(({ data }) =>
      recordsOf(data).filter(row => row.Name === NAME),
    );
    expect(summary).toMatchObject([
      {
        'Employee number': '007',
        'National id (NIK)': NIK,
        To: new Date('2027-03-31'),
        'Annual leave': 3,
        'Sick leave': 1,
        'Unpaid leave': 2,
        'Hours at 1.5x': 1,
        'Hours at 2x': 5,
      },
    ]);
    expect(days.map(day => day.Code).join('')).toBe(
      'HHAHAHLSIIAALLAAAAALLAAAAALLCCC',
    );
    expect(days[1]).toMatchObject({
      Shift: 'Night',
      Out: expect.stringMatching(/^2027-03-03 06:00/),
      Zone: 'WIB',
      'Late minutes': 15,
    });
    expect(extra.map(row => row['Weighted overtime hours'])).toEqual([3.5, 8]);
  });

  test("as a workbook follows the caller's language", async () => {
    const response = await team.hr.fetch('/admin/months/2027-03/export', {
      headers: { 'accept-language': 'id' },
    });
    const sheets = await readWorkbook(
      Buffer.from(await response.arrayBuffer()),
    );
    expect(sheets.map(({ sheet }) => sheet)).toEqual([
      'Rekap',
      'Harian',
      'Lembur',
    ]);
    expect(response.headers.get('content-disposition')).toContain(
      'attendance-2027-03.xlsx',
    );
  });

  test('as CSV has keys for titles, and no formula', async () => {
    expect((await csv({ format: 'csv' }))[0]).toMatchObject({
      employeeNumber: '007',
      fullName: `'${NAME}`,
      nationalId: NIK,
      presentDays: '4',
      'leave:Annual leave': '3',
      locked: 'true',
    });
    expect(await csv({ format: 'csv', sheet: 'days' })).toHaveLength(3 * 31);
    expect((await csv({ format: 'csv', sheet: 'overtime' }))[1]).toMatchObject({
      dayType: 'rest_day_5',
      hours: '4',
      weightedHours: '8',
    });
  });

  test('for Odoo pairs the punches, corrections included, in one zone', async () => {
    const rows = await csv({ format: 'odoo', timeZone: 'Asia/Makassar' });
    expect(
      rows.map(row => [
        row['Check In'].slice(5, 16),
        row['Check Out'].slice(5, 16),
      ]),
    ).toEqual([
      ['03-01 07:30', '03-01 20:00'],
      ['03-02 23:25', '03-03 07:00'],
      ['03-04 09:00', '03-04 18:00'],
      ['03-06 10:00', '03-06 14:00'],
    ]);
  });

  test('for Frappe HR lists each punch under the employee number', async () => {
    const rows = await csv({ format: 'frappe' });
    expect(rows).toHaveLength(8);
    expect(rows[4]).toEqual({
      Employee: '007',
      Time: '2027-03-04 08:00:00',
      'Log Type': 'IN',
    });
  });

  test("shows an approver only their reports' recap and totals", async () => {
    const { items } = await team.manager.call(recapCalls.grid, { params });
    expect(items).toMatchObject([{ fullName: NAME, presentDays: 4 }]);
    expect(items[0].days[1]).toMatchObject({ letter: 'H', lateMinutes: 15 });
    const branch = async who =>
      (await who.call(recapCalls.branches, { params })).items;
    expect(await branch(team.manager)).toMatchObject([
      { branchName: 'Jakarta', lateDays: 1, absentDays: 14, overtimeHours: 6 },
    ]);
    expect(await branch(team.hr)).toMatchObject([{ absentDays: 14 + 23 }]);
    expect((await team.employee.try(recapCalls.grid, { params })).status).toBe(
      403,
    );
  });
});

test('an open month gives a draft, which does not count as exported', async () => {
  const company = await newCompany(server);
  const { headers, body } = await company.hr.try(exportCalls.download, {
    params,
    query: { format: 'json' },
  });
  expect(headers.get('content-disposition')).toContain('draft');
  expect(body.items).toMatchObject([{ locked: false, exportedAt: null }]);
});

test('a month holds its leavers and newcomers, and nobody from outside it', async () => {
  const { hr, add } = await newCompany(server);
  await add({ fullName: 'Left in February', leaveDate: '2027-02-28' });
  await add({ fullName: 'Left on the 1st', leaveDate: '2027-03-01' });
  await add({ fullName: 'Joined on the 31st', joinDate: '2027-03-31' });
  await add({ fullName: 'Joins in April', joinDate: '2027-04-01' });
  setTime('2027-04-02 09:00');
  const { items } = await exported(hr, { format: 'json' });
  expect(items.map(item => [item.fullName, item.absentDays])).toEqual([
    ['Hana HR', 0],
    ['Joined on the 31st', 1],
    ['Left on the 1st', 1],
  ]);
  const first = await hr.call(recapCalls.grid, {
    params,
    query: { search: 'left', limit: 1 },
  });
  expect(first.items.map(row => row.fullName)).toEqual(['Left on the 1st']);
});

test("a six-day worker's rostered holiday is weighed by the six-day table", async () => {
  const team = await newTeam(server);
  await team.change(team.employee, { workWeek: [1, 2, 3, 4, 5, 6] });
  await team.hr.call(rosterCalls.createHoliday, {
    body: { date: '2027-03-08', name: 'Nyepi' },
  });
  await team.assign(team.employee, ['2027-03-08'], team.day.id);
  await team.granted(overtime('2027-03-08 08:00', '2027-03-08 16:00'));
  expect((await itemOf(team.hr, team.employee)).overtime).toMatchObject([
    { dayType: 'rest_day_6', hours: 8, weightedHours: 17 },
  ]);
});

test('trips, permits, half absences, doubts and dates outside employment show in the recap and the sheets', async () => {
  const company = await newCompany(server);
  const { hr } = company;
  const office = await hr.call(rosterCalls.createShift, {
    body: {
      name: 'Office',
      start: '08:00',
      end: '17:00',
      graceMin: 10,
      break: { start: '12:00', end: '13:00' },
      weekdays: { 5: { start: '08:00', end: '11:30' } },
    },
  });
  const sari = await company.add({
    fullName: 'Ayu',
    employeeNumber: '7',
    defaultShiftId: office.id,
    joinDate: '2027-03-02',
    leaveDate: '2027-03-08',
  });
  await enter(hr, sari, {
    type: 'trip',
    start: '2027-03-02',
    end: '2027-03-02',
  });
  await enter(hr, sari, {
    type: 'permit',
    start: iso('2027-03-03 08:00'),
    end: iso('2027-03-03 10:00'),
  });
  await enter(
    hr,
    sari,
    leave('2027-03-04', '2027-03-04', { halfDay: 'first' }),
  );
  setTime('2027-04-02 09:00');
  await (
    await newScanner(company)
  )(
    '7',
    '03-03 10:00',
    '03-03 17:00',
    '03-05 08:00',
    '03-05 11:30',
    '03-08 08:00',
    '03-08 10:00',
  );

  const totals = {
    presentDays: 4,
    absentDays: 0.5,
    leaveDays: 0.5,
    tripDays: 1,
    permitMinutes: 120,
    lateMinutes: 0,
    workedHours: 11.5,
  };
  expect(await itemOf(hr, sari)).toMatchObject(totals);
  const [row] = (await hr.call(recapCalls.grid, { params })).items;
  expect(row).toMatchObject(totals);
  expect(row.days.slice(0, 9).map(day => day.letter)).toEqual([
    null,
    'DL',
    'H',
    'A',
    'H',
    'L',
    'L',
    'H',
    null,
  ]);
  expect(row.days[7].doubts).toEqual(['short_day']);

  const days = await csvOf(hr, { format: 'csv', sheet: 'days' });
  for (const outside of [days[0], days[8]])
    expect(Object.keys(outside).filter(key => outside[key])).toEqual([
      'employeeNumber',
      'fullName',
      'date',
      'employeeId',
    ]);
  expect(days.slice(1, 8)).toMatchObject([
    { letter: 'DL', tripDays: '1' },
    {
      permitMinutes: '120',
      shiftHours: '08:00-17:00',
      shiftBreak: '12:00-13:00',
      workedHours: '6',
    },
    { absentDays: '0.5', leaveDays: '0.5' },
    { shiftHours: '08:00-11:30', shiftBreak: '', earlyLeaveMinutes: '0' },
    { status: 'off' },
    { status: 'off' },
    { doubts: 'short_day' },
  ]);
  const [summary] = await csvOf(hr, { format: 'csv' });
  expect(Object.keys(summary)).toEqual(
    expect.arrayContaining(
      DAY_FIGURES.map(({ name, asHours }) => asHours ?? name),
    ),
  );
});

test('a sheet that looks figures up by position finds them where they were', async () => {
  const { hr } = await newCompany(server);
  const titles = async sheet =>
    Object.keys((await csvOf(hr, { format: 'csv', sheet }))[0]).join();
  expect(await titles('summary')).toMatch(
    /^employeeNumber,fullName,nationalId,branchName,department,from,to,locked,scheduledDays,presentDays,lateDays,lateMinutes,earlyLeaveMinutes,absentDays,incompleteDays,reviewDays,workedHours,overtimeHours,workdayOvertimeHours,restDayOvertimeHours,hoursAt1.5x,hoursAt2x,hoursAt3x,hoursAt4x,weightedOvertimeHours,leaveDays,paidLeaveDays,unpaidLeaveDays,employeeId,/,
  );
  expect(await titles('days')).toMatch(
    /^employeeNumber,fullName,date,branchName,shiftName,status,letter,firstIn,lastOut,timeZone,lateMinutes,earlyLeaveMinutes,workedHours,overtimeHours,leaveDays,leaveKind,employeeId,/,
  );
});
