import {
  PDF,
  REASON,
  enter,
  leave,
  newTeam,
} from '../apps/server/test/requests/team';
import { test as base, expect, expectAccessible } from './support';
import { choose, dialog } from './support/office';

const test = base.extend<{ team: Awaited<ReturnType<typeof newTeam>> }>({
  team: async ({ server, now }, use) => use(await newTeam(server, { now })),
});

test('a manager orders overtime for the line at 360 px, and HR approves, prints and revokes it as one', async ({
  team,
  page,
  openOffice,
}) => {
  const click = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  await team.add({ fullName: 'Tono', managerId: team.manager.id });
  const away = await team.add({ fullName: 'Wati', managerId: team.manager.id });
  await enter(team.hr, [away], leave('2027-03-02'));

  await page.setViewportSize({ width: 360, height: 740 });
  await openOffice(team.manager, 'approvals');
  await click('Enter for others');
  await choose(page, 'People', 'Add all 3 found');
  await page.keyboard.press('Tab');
  await choose(page, 'Type', 'Overtime');
  await page.getByLabel('Work date').fill('2027-03-02');
  await page.getByLabel('Start time').fill('17:00');
  await page.getByLabel('End time').fill('19:00');
  await page.getByLabel('Reason').fill(REASON);
  await expect(
    page.getByText(/^Wati: Another pending or approved/),
  ).toBeVisible();
  await click('Leave these out');
  await expect(
    page.getByText('2 people · 2 Mar 2027, 17:00–19:00 WIB · 2 h'),
  ).toBeVisible();
  await expectAccessible(page);
  await click('Save');
  await expect(page.getByText('2 entered, awaiting approval')).toBeVisible();

  await openOffice(team.hr, 'approvals');
  await click(/^2 people/);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    360,
  );
  await click('Approve all 2');
  await expect(dialog(page).getByText('Approved', { exact: true })).toHaveCount(
    2,
  );
  expect((await team.summary(team.employee)).overtimeHours).toBe(2);

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading')).toHaveText('Overtime order');
  await expect(page.getByRole('row')).toHaveText([/Signature/, /Eka/, /Tono/]);

  await page.emulateMedia({ media: 'screen' });
  await click('Revoke all 2');
  await page.getByRole('textbox', { name: 'Reason' }).fill('The wrong date');
  await click('Revoke approval');
  await expect(page.getByText('2 revoked')).toBeVisible();
  expect((await team.summary(team.employee)).overtimeHours).toBe(0);
});

test('HR enters sick leave from a paper note, and later shortens it', async ({
  team,
  page,
  openOffice,
}) => {
  const click = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  await openOffice(team.hr, 'approvals?tab=all');
  await click('Enter for others');
  await choose(page, 'People', /^Eka/);
  await page.keyboard.press('Tab');
  await choose(page, 'Type', 'Sick leave');
  await page.getByLabel('End date').fill('2027-03-03');
  await page.getByLabel('Reason').fill(REASON);
  await expect(page.getByText('Attachment (required)')).toBeVisible();
  await page.locator('input[type=file]').setInputFiles({
    name: 'surat.pdf',
    mimeType: 'application/pdf',
    buffer: PDF,
  });
  await click('Save');
  await expect(page.getByText('1 entered and approved')).toBeVisible();
  expect((await team.summary(team.employee)).leaveDays).toBe(3);

  await click('Eka');
  await expect(page.getByRole('link', { name: 'surat.pdf' })).toBeVisible();
  await click('Shorten');
  await page.getByLabel('Reason').fill('Back at work a day early');
  await click('Shorten');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(
    page.getByRole('table').getByText('1–2 Mar 2027 · 2 days'),
  ).toBeVisible();
});
