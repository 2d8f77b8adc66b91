import { rosterCalls } from '@attendance/contract';
import {
  REASON,
  approve,
  balance,
  leave,
} from '../apps/server/test/requests/team';
import { expect, expectAccessible } from './support';
import {
  confirm,
  fill,
  startRequest,
  stored,
  test,
} from './support/phone-requests';

test('a trip and a permit are previewed, and the approver sees their zone and hours', async ({
  team,
  phone,
  newPhone,
}) => {
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await startRequest(phone, 'Business trip', {
    'Start date': '2027-03-08',
    'End date': '2027-03-10',
  });
  await phone.page.getByRole('radio', { name: 'WITA' }).click();
  await phone.page.getByRole('switch').click();
  await expect(phone.text('Working days: 3 days')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Submit');
  await startRequest(phone, 'Permit for some hours', {
    Date: '2027-03-02',
    'Start time': '08:00',
    'End time': '10:00',
  });
  await expect(phone.text('Length: 2 h')).toBeVisible();
  await phone.tap('Submit');
  await expect(phone.button(/Permit for some hours.*Pending/)).toBeVisible();

  const manager = await newPhone();
  await manager.signIn(team.manager);
  await manager.tap(/^Approvals/);
  await expect(manager.text(/^WITA$/)).toBeVisible();
  await expect(manager.text('Clocks in and out, as field duty')).toBeVisible();
  await expect(manager.text('2 Mar 2027, 08:00–10:00 WIB')).toBeVisible();
});

test('the last days of approved leave are withdrawn offline, and come back to the balance', async ({
  team,
  phone,
}) => {
  await team.granted(leave('2027-03-08', '2027-03-12'));
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await expect(phone.button(/Annual leave/)).toBeVisible();
  await phone.setDevice({ online: false });
  await phone.tap(/Annual leave/);
  await phone.tap('Ask to withdraw');
  await fill(phone, { 'Withdraw from': '2027-03-11', Reason: REASON });
  await expectAccessible(phone.page);
  await phone.tap('Submit');
  await expect(phone.button(/Withdrawal.*Draft/)).toBeVisible();
  await phone.setDevice({ online: true });
  await expect(phone.button(/11–12 Mar 2027.*Pending/)).toBeVisible();
  const [withdrawal] = await stored(team.employee);
  await approve(team.manager, withdrawal);
  await approve(team.hr, withdrawal);
  expect((await balance(team.employee)).used).toBe(3);
});

test('a swap is asked for, agreed to from Home, and approved', async ({
  team,
  phone,
  newPhone,
}) => {
  const budi = await team.hire({
    fullName: 'Budi',
    managerId: team.manager.id,
    defaultShiftId: team.night.id,
  });
  const [colleague, manager] = [await newPhone(), await newPhone()];
  await Promise.all([
    phone.signIn(team.employee),
    colleague.signIn(budi),
    manager.signIn(team.manager),
  ]);
  await phone.tap('Requests');
  await startRequest(phone, 'Shift swap', { Date: '2027-03-05' });
  await phone.tap(/^Swap with/);
  await phone.tap(/^Budi\s*Night 22:00–06:00/);
  await expect(
    phone.text('Night 22:00–06:00, in place of Day 08:00–17:00'),
  ).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Submit');

  await colleague.tap('See and answer');
  await expect(colleague.text('Budi, Fri 5 Mar')).toBeVisible();
  await expectAccessible(colleague.page);
  await colleague.tap('Agree');
  await confirm(colleague, 'Agree');
  await manager.tap(/^Approvals\s*1$/);
  await manager.tap('Approve');
  await confirm(manager, 'Approve');
  await expect(phone.button(/Shift swap.*Approved/)).toBeVisible();
  const { items } = await budi.call(rosterCalls.schedule, {
    query: { from: '2027-03-05', to: '2027-03-05' },
  });
  expect(items[0].shift.name).toBe('Day');
});

test('a manager orders overtime for the whole line, HR decides once, and each sees who entered it', async ({
  team,
  phone,
  newPhone,
}) => {
  await team.add({ fullName: 'Budi', managerId: team.manager.id });
  const [hr, employee] = [await newPhone(), await newPhone()];
  await Promise.all([
    phone.signIn(team.manager),
    hr.signIn(team.hr),
    employee.signIn(team.employee),
  ]);
  await phone.tap(/^Approvals/);
  await phone.tap('Enter for others');
  await phone.tap(/^People/);
  await phone.tap('Choose all 2');
  await phone.tap('Done');
  await fill(phone, {
    'Start time': '17:00',
    'End time': '19:00',
    Reason: 'A late delivery',
  });
  await expect(
    phone.text('2 people · 1 Mar 2027, 17:00–19:00 WIB · 2 h'),
  ).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Submit');
  await expect(phone.text('2 entered, awaiting approval')).toBeVisible();

  await hr.tap(/^Approvals/);
  await hr.tap('See all 2');
  await expect(hr.text(/^Overtime: 2 h that day/)).toHaveCount(2);
  await expectAccessible(hr.page);
  await hr.tap('Approve all 2');
  await confirm(hr, 'Approve all 2');
  await expect(hr.text('Nothing waits for you')).toBeVisible();

  await employee.tap('Requests');
  await employee.tap(/Overtime.*Approved/);
  await expect(employee.text('Made, for 2 people')).toBeVisible();
});
