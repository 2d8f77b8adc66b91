import {
  companyCalls,
  peopleCalls,
  recapCalls,
  reportCalls,
} from '@attendance/contract';
import { FIGURE_NAMES, totalsOf } from '@attendance/rules';
import readWorkbook from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { newTeam, overtime } from '../requests/team';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';
import { close, enter, exported, itemOf, work } from './payroll';

const server = serverForFile();
const addBogor = hr =>
  hr.call(companyCalls.createBranch, { body: { ...JAKARTA, name: 'Bogor' } });

test('a move waits for its date in the recap, the totals and the export, and leaves earlier months alone', async () => {
  const { hr, add, branch: jakarta } = await newCompany(server);
  const bogor = await addBogor(hr);
  const ayu = await add({ fullName: 'Ayu' });
  await hr.call(peopleCalls.update, {
    params: ayu,
    body: { branchId: bogor.id, from: '2027-04-15' },
  });
  async function placesIn(month: string) {
    const listedAt = [];
    for (const { id: branchId, name } of [jakarta, bogor]) {
      const { items } = await hr.call(recapCalls.grid, {
        params: { month },
        query: { branchId, search: 'ayu' },
      });
      if (items.length > 0) listedAt.push(name);
    }
    const { items } = await hr.call(recapCalls.branches, { params: { month } });
    const { branchName } = await itemOf(hr, ayu, month);
    expect(items.find(each => each.scheduledDays > 0).branchName).toBe(
      branchName,
    );
    return [listedAt, branchName];
  }
  setTime('2027-04-10 09:00');
  expect(await placesIn('2027-04')).toEqual([['Jakarta'], 'Jakarta']);
  setTime('2027-05-03 09:00');
  expect(await placesIn('2027-03')).toEqual([['Jakarta'], 'Jakarta']);
  expect(await placesIn('2027-04')).toEqual([['Jakarta', 'Bogor'], 'Bogor']);
  expect(await placesIn('2027-05')).toEqual([['Bogor'], 'Bogor']);
});

describe('a report over a closed March and an open April', () => {
  let team: Awaited<ReturnType<typeof newTeam>>;
  let bogor;
  const both = { from: '2027-03-01', to: '2027-04-30' };
  const report = (query, who = team.hr) =>
    who.call(reportCalls.read, { query });

  beforeAll(async () => {
    team = await newTeam(server);
    const { hr, employee } = team;
    bogor = await addBogor(hr);
    await team.change(employee, { branchId: bogor.id, from: '2027-04-01' });
    await work(
      employee,
      '03-01 08:25',
      '03-01 17:00',
      '03-31 08:40',
      '03-31 19:00',
      '04-01 08:15',
      '04-01 17:00',
    );
    await enter(hr, employee, overtime('2027-03-31 17:00', '2027-03-31 19:00'));
    setTime('2027-04-03 09:00');
    await close(hr);
    await team.add({ fullName: 'Entered late', joinDate: '2020-01-06' });
  });

  test('is closed to a plain employee, and shows a manager only their reports', async () => {
    expect(
      (await team.employee.try(reportCalls.read, { query: both })).status,
    ).toBe(403);
    const { items } = await report(both, team.manager);
    expect(items.map(row => row.fullName)).toEqual(['Eka', 'Eka']);
  });

  test('agrees with the two exports, and with their totals by branch', async () => {
    const people = [];
    const branches = [];
    for (const month of ['2027-03', '2027-04']) {
      people.push(
        ...(await exported(team.hr, { format: 'json' }, month)).items,
      );
      branches.push(
        ...(await team.hr.call(recapCalls.branches, { params: { month } }))
          .items,
      );
    }
    const whole = await report(both);
    expect(whole.totals).toEqual(totalsOf(people));
    expect(whole.branches).toHaveLength(2);
    for (const branch of whole.branches)
      expect(branch).toMatchObject(
        totalsOf(branches.filter(each => each.branchId === branch.branchId)),
      );
  });

  test.each([
    ['03-01', '03-02'],
    ['03-30', '03-31'],
    ['04-01', '04-02'],
  ])('adds up when it is cut between %s and %s', async (last, next) => {
    const before = await report({ ...both, to: `2027-${last}` });
    const after = await report({ ...both, from: `2027-${next}` });
    expect(totalsOf([before.totals, after.totals])).toEqual(
      (await report(both)).totals,
    );
  });

  test('ranks people, with a row for each branch of someone who moved', async () => {
    const range = { from: '2027-03-31', to: '2027-04-01' };
    expect((await report({ ...range, limit: 2 })).items).toMatchObject([
      {
        fullName: 'Eka',
        branchName: 'Jakarta',
        lateMinutes: 30,
        overtimeHours: 2,
      },
      { fullName: 'Eka', branchName: 'Bogor', lateMinutes: 5 },
    ]);
    expect(
      (await report({ ...range, by: 'absentDays' })).items[0],
    ).toMatchObject({ fullName: 'Made', absentDays: 2 });
    expect(
      (await report({ ...range, branchId: bogor.id })).totals,
    ).toMatchObject({ lateMinutes: 5, absentDays: 0 });
  });

  test('is exported with every figure, by person and by branch', async () => {
    const [people, branches] = await readWorkbook(
      await team.hr.call(reportCalls.download, { query: both }),
    );
    const late = people.data[0].indexOf('Late minutes');
    expect([people.data[1][1], people.data[1][late]]).toEqual(['Eka', 45]);
    expect(branches.data.map(row => row[0])).toEqual([
      'Branch',
      'Bogor',
      'Jakarta',
    ]);
    expect(branches.data[0]).toHaveLength(1 + FIGURE_NAMES.length);
  });

  test('refuses reversed dates and a range of over three years', async () => {
    for (const to of ['2027-02-28', '2031-01-01']) {
      const { status, body } = await team.hr.try(reportCalls.read, {
        query: { ...both, to },
      });
      expect([status, body.field]).toEqual([400, 'to']);
    }
  });
});
