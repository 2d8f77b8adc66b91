import { dayCalls } from '@attendance/contract';
import { expect, test } from 'vitest';
import { close } from '../months/payroll';
import { outcome } from '../requests/team';
import { newCompany, serverForFile } from '../support';
import { oneWorker } from './worker';

const server = serverForFile();

const tryConfirm = (who, { id }, confirmed = true) =>
  who.try(dayCalls.confirm, {
    body: { days: [{ employeeId: id, date: '2027-03-01' }], confirmed },
  });

test("a day is marked as right only by its own company's HR, and by its owner only as the sole HR", async () => {
  const other = await newCompany(server);
  const { hr, sari, hire } = await oneWorker(server);
  expect(outcome(await tryConfirm(sari, sari))).toBe('forbidden');
  expect(outcome(await tryConfirm(other.hr, sari))).toBe('not_found');
  expect(outcome(await tryConfirm(hr, hr))).toBe(200);
  await hire({ role: 'hr' });
  expect((await tryConfirm(hr, hr)).status).toBe(403);
});

test('the mark clears the doubts and no figure, can be taken back, and is refused in a closed month', async () => {
  const { hr, sari, scan, dayOf, unsettled } = await oneWorker(server);
  await scan('03-01 08:00 12:00 17:00');
  const doubted = await dayOf('03-01');
  expect(await unsettled()).toContain('doubtful_days');

  expect((await tryConfirm(hr, sari)).body).toEqual({ changed: 1 });
  expect((await tryConfirm(hr, sari)).body).toEqual({ changed: 0 });
  expect(await dayOf('03-01')).toEqual({
    ...doubted,
    doubts: [],
    confirmed: true,
  });
  expect(await unsettled()).not.toContain('doubtful_days');

  await tryConfirm(hr, sari, false);
  expect(await dayOf('03-01')).toEqual(doubted);
  await close(hr, { override: true });
  expect(outcome(await tryConfirm(hr, sari))).toBe('month_locked');
});

test('the mark outlasts scans that leave the day as it was, and lapses when the day changes', async () => {
  const { hr, sari, scan, dayOf } = await oneWorker(server);
  await scan('03-01 08:00 12:00 17:00');
  await tryConfirm(hr, sari);
  await scan('03-01 08:01', '03-02 08:00 17:00');
  expect((await dayOf('03-01')).confirmed).toBe(true);
  await scan('03-01 17:10');
  expect(await dayOf('03-01')).toMatchObject({
    confirmed: false,
    doubts: ['unpaired_scans'],
  });
});
