import {
  companyCalls,
  employmentCalls,
  peopleCalls,
  terminalCalls,
} from '@attendance/contract';
import { expect, it } from 'vitest';
import { storeAssignments } from '../../src/days/assignments';
import { removeLeaversPins } from '../../src/features/terminals/commands';
import { loadPerson } from '../../src/organisation/people/person';
import { JAKARTA, serverForFile, setTime } from '../support';
import { addTerminal, newSite } from './site';

const server = serverForFile();

async function twoBranches() {
  const site = await newSite(server);
  const { hr, sari, companyId } = site;
  const params = { id: sari.id };
  const branch = await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Tebet' },
  });
  return {
    ...site,
    other: await addTerminal(server, { hr, branch }),
    change: body => hr.call(peopleCalls.update, { params, body }),
    rehire: (from: string) =>
      hr.call(employmentCalls.rehire, { params, body: { from } }),
    withSari: work =>
      server.db.write({ companyId }, async tx =>
        work(tx, await loadPerson(tx, companyId, sari.id)),
      ),
  };
}

it("a rehired person's late scans count in both periods, and not between them", async () => {
  const { terminal, change, rehire, punches } = await twoBranches();
  await change({ leaveDate: '2027-03-05' });
  setTime('2027-03-22 20:00');
  await terminal.push(['7 03-22 08:00']);
  await rehire('2027-03-22');
  await terminal.push(['7 03-05 08:00', '7 03-10 08:00']);
  expect(await punches()).toEqual(['03-05 in 08:00', '03-22 in 08:00']);
  expect(await terminal.holds()).toEqual(['left']);
});

it('a planned move waits for its date, and the last night ends at the old branch', async () => {
  const { terminal, other, sari, night, assign, change, punches } =
    await twoBranches();
  await assign(sari, ['2027-03-09'], night.id);
  await assign(sari, ['2027-03-10'], null);
  await change({ branchId: other.branchId, from: '2027-03-10' });
  setTime('2027-03-05 20:00');
  await other.push(['7 03-05 08:00']);
  expect(await other.holds()).toEqual(['unknown_pin']);
  setTime('2027-03-12 20:00');
  await terminal.push(['7 03-09 22:00', '7 03-10 06:00', '7 03-12 08:00']);
  await other.push(['7 03-11 08:00']);
  expect(await punches()).toEqual([
    '03-09 in 22:00',
    '03-09 out 06:00',
    '03-11 in 08:00',
  ]);
  expect(await terminal.holds()).toEqual(['unknown_pin']);
});

it('a number matches at another branch on the dates that its holder is lent there', async () => {
  const { other, sari, withSari, punches } = await twoBranches();
  await withSari((tx, { company }) =>
    storeAssignments(
      tx,
      company,
      [{ employeeId: sari.id, date: '2027-03-02', lentTo: other.branchId }],
      Date.now(),
    ),
  );
  setTime('2027-03-05 20:00');
  await other.push(['7 03-02 08:00', '7 03-03 08:00']);
  expect([await punches(), await other.holds()]).toEqual([
    ['03-02 in 08:00'],
    ['unknown_pin'],
  ]);
});

it.each([
  ['goes after their last night shift', false],
  ['stays if they are rehired first', true],
])("a leaver's PIN %s", async (_, returns) => {
  const { terminal, hr, change, rehire, withSari } = await twoBranches();
  await terminal.push(['7 03-01 05:00']);
  await change({ leaveDate: '2027-03-05' });
  await withSari((tx, { person }) =>
    removeLeaversPins(tx, person, person, '2027-03-05', Date.now()),
  );
  setTime('2027-03-06 07:00');
  expect(await terminal.iclock('getrequest')).toBe('OK');
  if (returns) await rehire('2027-04-01');
  setTime('2027-03-07 07:00');
  expect(await terminal.iclock('getrequest')).toMatch(
    returns ? /^OK$/ : /DELETE USERINFO PIN=7/,
  );
  expect(
    (await hr.call(terminalCalls.commands, { params: terminal.params })).items,
  ).toMatchObject([{ status: returns ? 'cancelled' : 'sent' }]);
});
