import { companyCalls, peopleCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();

test('someone moved to another branch during a night shift clocks out where they clocked in', async () => {
  const { hr, hire, night, branch } = await newCompany(server);
  const sari = await hire({ defaultShiftId: night.id });
  const other = await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Depok', lat: -6.4 },
  });
  setTime('2027-03-01 22:00');
  await sari.clock('in');
  setTime('2027-03-02 05:00');
  await hr.call(peopleCalls.update, {
    params: { id: sari.id },
    body: { branchId: other.id },
  });

  setTime('2027-03-02 06:00');
  expect(await sari.clock('out')).toMatchObject({
    status: 'valid',
    branchId: branch.id,
    workDate: '2027-03-01',
  });
});
