import { companyCalls, importCalls, peopleCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { setTime } from '../support';
import { installation } from '../support/command';

const PEOPLE = 1000;

test('an import that is killed after its first step is finished by the next server', async () => {
  setTime('2027-03-01 09:00');
  const { server, company, restart } = await installation();
  const { hr, branch } = company;
  const names = Array.from({ length: PEOPLE }, (_, index) => `Kru ${index}`);
  const send = preview =>
    hr.call(importCalls.employees, {
      query: { preview, branchId: branch.id, joinDate: '2027-03-01' },
      files: { file: Buffer.from(['Nama', ...names].join('\n')) },
    });
  const saving = send(false).catch(() => undefined);
  while (
    (await hr.call(peopleCalls.list, { query: { limit: 2 } })).items.length < 2
  );
  await server.kill();
  await saving;

  setTime('2027-03-01 10:00');
  await restart();
  expect(await send(true)).toMatchObject({ created: 0, updated: PEOPLE });
  const { items } = await hr.call(companyCalls.audit, {
    query: { action: 'employee.import' },
  });
  expect(items).toMatchObject([{ detail: { created: PEOPLE } }]);
});
