import { monthCalls, peopleCalls, terminalCalls } from '@attendance/contract';
import { expect, it } from 'vitest';
import { serverForFile, setTime } from '../support';
import { newSite } from './site';

const server = serverForFile();

async function renumber(site, person, employeeNumber) {
  await site.hr.call(peopleCalls.update, {
    params: { id: person.id },
    body: { employeeNumber },
  });
}

it("a new hire who inherits a PIN does not take over the leaver's days", async () => {
  const site = await newSite(server);
  setTime('2027-03-09 20:00');
  await site.terminal.push(['7 03-01 08:00', '7 03-01 17:00']);
  await renumber(site, site.sari, 'old-7');
  const budi = await site.add({ employeeNumber: '7', joinDate: '2027-03-08' });
  await site.terminal.push(['7 03-08 08:00']);
  await site.terminal.map('7', budi);

  expect(await site.punches()).toEqual(['03-01 in 08:00', '03-01 out 17:00']);
  expect(await site.punches(budi)).toEqual(['03-08 in 08:00']);
});

it('scans from before their owner joined wait until the join date is corrected', async () => {
  const site = await newSite(server);
  setTime('2027-03-09 20:00');
  await site.terminal.push(['51 03-05 08:00', '51 03-08 08:00']);
  const budi = await site.add({ fullName: 'Budi', joinDate: '2027-03-08' });
  expect(await site.terminal.map('51', budi)).toEqual({ applied: 1, held: 1 });
  expect(await site.punches(budi)).toEqual(['03-08 in 08:00']);
  expect((await site.hr.call(terminalCalls.heldScans)).items).toMatchObject([
    { reason: 'not_joined', employeeName: 'Budi' },
  ]);

  await site.hr.call(peopleCalls.update, {
    params: { id: budi.id },
    body: { joinDate: '2027-03-05' },
  });
  expect(await site.punches(budi)).toEqual([
    '03-05 in 08:00',
    '03-08 in 08:00',
  ]);
});

it('a corrected employee number changes the match that HR is asked to confirm', async () => {
  const site = await newSite(server);
  setTime('2027-03-01 20:00');
  await site.terminal.push(['7 03-01 08:00']);
  await renumber(site, site.sari, '8');
  const budi = await site.add({ employeeNumber: '7' });

  expect(await site.terminal.pins()).toMatchObject([
    { employee: { id: budi.id } },
  ]);
});

it("a scan held for last month's lock does not stand in this month's checklist", async () => {
  const site = await newSite(server);
  await site.assign(site.sari, ['2027-03-31'], site.night.id);
  setTime('2027-04-01 13:00');
  await site.terminal.push(['7 03-31 22:00']);
  await site.hr.call(monthCalls.close, {
    params: { month: '2027-03' },
    body: { override: true },
  });
  await site.terminal.push(['7 04-01 06:00']);

  expect(await site.terminal.holds()).toHaveLength(1);
  const checklist = await site.hr.call(monthCalls.checklist, {
    params: { month: '2027-04' },
  });
  expect(JSON.stringify(checklist)).not.toContain('held_scans');
});
