import { punchCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { Actor, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();

test('a day of clocking reaches the stream, Home and the summary', async () => {
  const company = await newCompany(server);
  const sari = await company.hire();
  const stream = await company.hr.listen();

  setTime('2027-03-01 08:25');
  const punch = await sari.clock('in');
  expect(await stream.next('punch')).toMatchObject({ id: punch.id });
  expect(await sari.call(punchCalls.today)).toMatchObject({
    next: 'out',
    lastPunch: { id: punch.id },
  });

  setTime('2027-03-01 17:05');
  await sari.clock('out');
  setTime('2027-03-02 08:00');
  await sari.clock('in');
  setTime('2027-03-03 17:01');
  expect(await company.summary(sari)).toMatchObject({
    presentDays: 1,
    lateMinutes: 15,
    incompleteDays: 1,
    absentDays: 1,
  });
  stream.close();
});

test('the OpenAPI document states who may make each call', async () => {
  const { paths } = await (
    await new Actor(server.url).fetch('/openapi.json')
  ).json();
  expect(paths['/punches'].post['x-access']).toBe('phone');
  expect(paths['/admin/employees/{id}'].patch['x-access']).toBe('hr');
});
