import {
  educationCalls,
  peopleCalls,
  privacyCalls,
  supportCalls,
} from '@attendance/contract';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SCHOOLING } from '../people/samples';
import { setTime } from '../support';
import { installation } from '../support/command';

test('erased personal text cannot be read in the SQLite file or its log', async () => {
  setTime('2027-03-01 06:00');
  const { data, company } = await installation({ env: { DATABASE_URL: '' } });
  const readable = () =>
    readdirSync(data)
      .filter(name => name.startsWith('attendance.sqlite'))
      .flatMap(
        name =>
          readFileSync(join(data, name), 'latin1').match(
            /Rahasia \w+|3201014508900001/g,
          ) ?? [],
      );
  const sari = await company.hire({
    address: 'Jalan Rahasia Lama',
    nationalId: '3201014508900001',
  });
  // Neighbours make the pages split, which moves her row about.
  for (let count = 0; count < 40; count++) await company.add();
  await sari.call(peopleCalls.updateProfile, {
    body: { address: 'Jalan Rahasia Baru '.repeat(10) },
  });
  await sari.call(educationCalls.create, {
    body: { ...SCHOOLING, institution: 'Sekolah Rahasia Satu' },
  });
  await sari.call(supportCalls.send, { body: { text: 'Pesan Rahasia Saya' } });
  const { id } = await sari.call(privacyCalls.requestDeletion);
  expect(new Set(readable()).size).toBeGreaterThan(3);

  await company.hr.call(privacyCalls.completeDeletion, { params: { id } });
  await expect.poll(readable).toEqual([]);
});
