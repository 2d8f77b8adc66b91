import { MAX_FILE_BYTES, approvalCalls } from '@attendance/contract';
import {
  PDF,
  REASON,
  approve,
  ask,
  leave,
  overtime,
} from '../apps/server/test/requests/team';
import { expect, expectAccessible, type Phone } from './support';
import { confirm, startRequest, stored, test } from './support/phone-requests';

async function fillLeave(
  phone: Phone,
  start: string,
  end: string,
  type = 'Annual leave',
) {
  await startRequest(phone, type);
  await phone.page.getByLabel('Start date').fill(start);
  await phone.page.getByLabel('End date').fill(end);
}

async function attach(phone: Phone, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add PDF');
  await (
    await chooser
  ).setFiles({ name: 'note.pdf', mimeType: 'application/pdf', buffer });
}

test('two days of leave wait at level 1, pass the manager and HR, and lower the balance by 2 (checks 6 and 7)', async ({
  team,
  phone,
  newPhone,
}) => {
  const [manager, hr] = [await newPhone(), await newPhone()];
  await Promise.all([
    phone.signIn(team.employee),
    manager.signIn(team.manager),
    hr.signIn(team.hr),
  ]);
  await phone.tap('Requests');
  await expect(phone.text('No requests yet')).toBeVisible();
  await fillLeave(phone, '2027-03-05', '2027-03-08');
  await expect(phone.text('Working days: 2 days')).toBeVisible();
  await expect(
    phone.text('Balance 2027: 12 days now, 10 days after this'),
  ).toBeVisible();
  await expect(phone.text('Decided by Made, then HR')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Submit');
  await expect(phone.text('Pending at level 1')).toBeVisible();

  await expect(manager.text(/^Eka needs your decision/)).toBeVisible();
  await manager.tap(/^Approvals\s*1$/);
  await expect(manager.text('Nobody else in the team is off')).toBeVisible();
  await expectAccessible(manager.page);
  await manager.tap('Approve');
  await confirm(manager, 'Approve');
  await expect(manager.text('Nothing waits for you')).toBeVisible();
  await expect(phone.text('Pending at level 2')).toBeVisible();

  await hr.tap(/^Approvals\s*1$/);
  await hr.tap('Approve');
  await confirm(hr, 'Approve');
  await phone.tap(/Annual leave.*Approved/);
  await expect(phone.text('Level 2 · Hana HR')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Back');
  await phone.tap('Home');
  await phone.tap(/Leave balance.*Days left: 10/);
  await expect(phone.button(/Approved leave.*−2/)).toBeVisible();
});

test('a rejection is refused until it has a comment, which the owner finds through the inbox (check 8)', async ({
  team,
  phone,
  newPhone,
}) => {
  await ask(team.employee, leave('2027-03-08'));
  await phone.signIn(team.manager);
  await phone.tap(/^Approvals/);
  await phone.tap('Reject');
  await phone.page.getByLabel('Comment').fill('   ');
  await confirm(phone, 'Reject');
  await expect(
    phone.text('Add a comment that says why you reject it'),
  ).toBeVisible();
  expect(await stored(team.employee)).toMatchObject([{ status: 'pending' }]);
  await phone.page.getByLabel('Comment').fill('Stocktaking that day');
  await confirm(phone, 'Reject');
  await expect(phone.text('Nothing waits for you')).toBeVisible();

  const owner = await newPhone();
  await owner.signIn(team.employee);
  await owner.tap('Notices, 1');
  await owner.tap(/^Made rejected your request/);
  await expect(owner.text('“Stocktaking that day”')).toBeVisible();
});

test('an offline draft keeps its attachment through a restart, and is stored once though an answer is lost', async ({
  team,
  phone,
}) => {
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await phone.setDevice({ online: false });
  await fillLeave(phone, '2027-03-01', '2027-03-02', 'Sick leave');
  await attach(phone, PDF);
  await expect(phone.button(/note\.pdf/)).toBeVisible();
  await phone.tap('Submit');
  await expect(phone.button(/Sick leave.*Draft/)).toBeVisible();
  await phone.page.reload();
  await phone.tap('Requests');
  await expect(phone.button(/Sick leave.*Draft/)).toBeVisible();
  await expect(phone.text(/Pending/)).toBeHidden();

  let sends = 0;
  await phone.page.route('**/requests', async route => {
    const response = await route.fetch();
    await (++sends === 1 ? route.abort() : route.fulfill({ response }));
  });
  await phone.setDevice({ online: true });
  await expect.poll(() => sends).toBe(1);
  await phone.page.reload();
  await expect(phone.text('Your draft was submitted')).toBeVisible();
  await phone.tap('Requests');
  await expect(phone.text('Pending at level 1')).toBeVisible();
  await expect(phone.text(/^Draft/)).toBeHidden();
  expect(await stored(team.employee)).toMatchObject([
    { revision: 1, attachment: { name: 'note.pdf' } },
  ]);
});

test("a draft is its author's alone, and if refused stays with the reason until it is edited", async ({
  team,
  phone,
}) => {
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await phone.setDevice({ online: false });
  await fillLeave(phone, '2027-03-06', '2027-03-07');
  await phone.tap('Submit');
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await confirm(phone, 'Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.setDevice({ online: true });

  await phone.submitSignIn(team.manager.employee.email);
  await phone.tap('Requests');
  await expect(phone.text('No requests yet')).toBeVisible();
  await team.manager.signIn();

  await phone.submitSignIn(team.employee.employee.email);
  await phone.tap('Requests');
  await phone.tap(/Draft, refused.*no working day/);
  await expect(phone.page.getByLabel('Reason')).toHaveValue(REASON);
  await phone.page.getByLabel('End date').fill('2027-03-08');
  await phone.tap('Submit');
  await expect(phone.text('Pending at level 1')).toBeVisible();
  await expect(phone.text(/^Draft/)).toBeHidden();
});

test('a missing, oversized or disguised attachment is refused, and the form keeps its contents', async ({
  team,
  phone,
}) => {
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await fillLeave(phone, '2027-03-01', '2027-03-02', 'Sick leave');
  await phone.tap('Submit');
  await expect(phone.text(/needs a doctor's note/)).toBeVisible();
  await attach(phone, Buffer.concat([PDF], MAX_FILE_BYTES + 1));
  await expect(phone.text(/over 5 MB/)).toBeVisible();
  await attach(phone, Buffer.concat([Buffer.from('MZ')], 4096));
  await phone.tap('Submit');
  await expect(phone.text(/is not a photo/)).toBeVisible();
  await expect(phone.page.getByLabel('Reason')).toHaveValue(REASON);

  await phone.tap('Remove attachment');
  await attach(phone, PDF);
  await phone.tap('Submit');
  await phone.tap(/Sick leave · 2 days/);
  await phone.tap(/note\.pdf/);
  await expect(
    phone.page.getByRole('dialog', { name: 'note.pdf' }),
  ).toBeVisible();
});

test('overtime past midnight is edited, warned about and cancelled', async ({
  team,
  phone,
}) => {
  await ask(team.employee, overtime('2027-03-02 20:00', '2027-03-02 22:00'));
  await phone.signIn(team.employee);
  await phone.tap('Requests');
  await phone.tap(/Overtime · 2 h/);
  await phone.tap('Edit');
  await phone.page.getByLabel('End time').fill('00:30');
  await expect(phone.text('The next day')).toBeVisible();
  await expect(phone.text('Over the legal cap of 4 h a day')).toBeVisible();
  await phone.tap('Submit');
  await expect(
    phone.text('2 Mar 2027, 20:00–00:30 (3 Mar) WIB · 4 h 30 min'),
  ).toBeVisible();
  await phone.tap('Cancel request');
  await confirm(phone, 'Cancel request');
  await expect(phone.text(/^Cancelled$/)).toBeVisible();
});

test('after a forgotten clock-out, Home sends the correction in one tap', async ({
  team,
  phone,
  travelTo,
}) => {
  await team.employee.clock('in');
  await travelTo('2027-03-02 07:50');
  await phone.signIn(team.employee);
  await expect(phone.text('No clock-out on Monday, 1 Mar')).toBeVisible();
  await phone.tap('Correct it');
  await phone.tap(/^I left when my shift ended.*17:00 WIB/);
  await expect(phone.text(/^No clock-out/)).toHaveCount(0);
  await expect(phone.text('Request submitted')).toBeVisible();
  const [correction] = await stored(team.employee);
  await approve(team.manager, correction);
  await approve(team.hr, correction);
  expect(await team.summary(team.employee)).toMatchObject({
    presentDays: 1,
    incompleteDays: 0,
  });
});

test('a manager approves several on the phone, and HR finishes, revokes and adjusts in the back office', async ({
  team,
  phone,
  page,
  openOffice,
}) => {
  await ask(
    team.employee,
    leave('2027-03-08', '2027-03-09', {
      reason: '<img src=x onerror=alert(1)>',
    }),
  );
  await ask(team.employee, leave('2027-03-15'));
  await Promise.all([
    phone.signIn(team.manager),
    openOffice(team.hr, 'approvals'),
  ]);
  await phone.tap(/^Approvals/);
  await phone.tap('Select several');
  await phone.tap('Select all');
  await phone.tap('Approve 2 selected');

  const click = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  await expect(page.getByText('<img src=x onerror=alert(1)>')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Waiting (2)' })).toBeVisible();
  await expectAccessible(page);
  await click('Select all');
  await click('Approve 2 selected');
  await expect(page.getByText('Nothing waits for you')).toBeVisible();

  await page.getByRole('tab', { name: 'Leave calendar' }).click();
  await click('Annual leave, 15 Mar 2027, Approved');
  await expectAccessible(page);
  await click('Revoke approval');
  await page.getByLabel('Reason').fill('Entered by mistake');
  await click('Revoke approval');
  await expect(page.getByRole('button', { name: /15 Mar 2027/ })).toBeHidden();

  await page.goto(`/office/employees/${team.employee.id}?tab=leave`);
  await click('Adjust balance');
  await page.getByLabel('Days', { exact: true }).fill('1.5');
  await page.getByLabel('Reason').fill('Carry-over');
  await click('Save');
  await expect(page.getByText('11.5')).toBeVisible();
  expect((await team.hr.call(approvalCalls.inbox)).total).toBe(0);
});
