import { approve } from '../apps/server/test/requests/team';
import { iso } from '../apps/server/test/support/world';
import { expect } from './support';
import { confirm, startRequest, stored, test } from './support/phone-requests';

const DATES = { 'Start date': '2027-03-08', 'End date': '2027-03-08' };

test("a night worker's times follow the shift on show, also offline in a month that the phone has not saved", async ({
  team,
  phone,
  travelTo,
}) => {
  await team.assign(team.employee, ['2027-03-02', '2027-03-03'], team.night.id);
  await team.assign(team.employee, ['2027-03-04'], null);
  await travelTo('2027-04-05 12:00');
  await Promise.all([team.hr.signIn(), phone.signIn(team.employee)]);
  await phone.tap('Requests');
  await startRequest(phone, 'Overtime', {
    Date: '2027-03-03',
    'Start time': '06:00',
    'End time': '08:00',
  });
  await expect(phone.text('The next day')).toHaveCount(2);
  await phone.tap('Submit');
  await expect(
    phone.button(/3 Mar 2027, 06:00–08:00 \(4 Mar\).*Pending/),
  ).toBeVisible();

  await phone.setDevice({ online: false });
  await startRequest(phone, 'Attendance correction', {
    'Work date': '2027-03-02',
    'Time in': '00:30',
    'Time out': '06:00',
  });
  await phone.tap('Submit');
  await expect(phone.button(/correction.*Draft/)).toBeVisible();
  await phone.setDevice({ online: true });
  await expect(phone.text('Your draft was submitted')).toBeVisible();
  const [correction] = await stored(team.employee);
  expect(correction.inAt).toBe(iso('2027-03-03 00:30'));
  await approve(team.manager, correction);
  await approve(team.hr, correction);
  expect(await team.dayOf(team.employee, '2027-03-02')).toMatchObject({
    lateMinutes: 140,
    workedMinutes: 330,
  });
});

test('a submit that hangs while the app is closed is a draft, and an offline start still has the kinds of leave', async ({
  team,
  phone,
}) => {
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await startRequest(phone, 'Annual leave', DATES);
  await phone.page.route('**/requests', () => undefined, { times: 1 });
  await Promise.all([
    phone.page.waitForRequest('**/requests'),
    phone.tap('Submit'),
  ]);
  await phone.setDevice({ online: false });
  await phone.page.reload();

  await phone.tap('Requests');
  await expect(phone.button(/Annual leave.*Draft/)).toBeVisible();
  await startRequest(phone, 'Other leave');
  await expect(phone.page.getByLabel('Kind of leave')).toContainText(
    /wedding/i,
  );
  await phone.setDevice({ online: true });
  await expect(phone.text('Your draft was submitted')).toBeVisible();
  expect(await stored(team.employee)).toMatchObject([{ revision: 1 }]);
});

test('a draft that arrived unanswered and was deleted offline is cancelled on reconnecting', async ({
  team,
  phone,
}) => {
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await startRequest(phone, 'Annual leave', DATES);
  await phone.page.route('**/requests', async route => {
    await phone.setDevice({ online: false });
    await route.fetch();
    await route.abort();
  });
  await phone.tap('Submit');
  await phone.tap(/Annual leave.*Draft/);
  await phone.tap('Delete draft');
  await confirm(phone, 'Delete');
  expect(await stored(team.employee)).toMatchObject([{ status: 'pending' }]);
  await phone.setDevice({ online: true });
  await expect(phone.text(/It is now cancelled/)).toBeVisible();
  expect(await stored(team.employee)).toMatchObject([{ status: 'cancelled' }]);
});

test('a trip, a permit and a swap are drafted after an offline start', async ({
  team,
  phone,
}) => {
  await team.add({
    fullName: 'Budi',
    managerId: team.manager.id,
    defaultShiftId: team.night.id,
  });
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await phone.page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Budi'),
  );
  await phone.setDevice({ online: false });
  await phone.page.reload();
  await phone.tap('Requests');
  await expect(phone.text(/You can still make a request/)).toBeVisible();
  await startRequest(phone, 'Business trip', DATES);
  await phone.tap('Submit');
  await startRequest(phone, 'Permit for some hours', {
    Date: '2027-03-02',
    'Start time': '08:00',
    'End time': '10:00',
  });
  await phone.tap('Submit');
  await startRequest(phone, 'Shift swap', { Date: '2027-03-05' });
  await phone.tap(/^Swap with/);
  await phone.tap('Budi');
  await phone.tap('Submit');
  await expect(phone.button(/Draft/)).toHaveCount(3);
  await phone.setDevice({ online: true });
  await expect(phone.button(/Pending at level 1/)).toHaveCount(3);
});
