import { companyCalls, peopleCalls } from '@attendance/contract';
import type { Route } from '@playwright/test';
import { PASSWORD, expect, expectAccessible, test } from './support';
import {
  choose,
  csvFile,
  dialog,
  menuLink,
  watchPolicy,
} from './support/office';

const HOSTILE = '<img src=x onerror=alert(1)>';

test('only HR and approvers get in, and the phone stays signed in', async ({
  company,
  page,
}) => {
  const worker = await company.hire();
  const signIn = async (email: string, password: string) => {
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
  };
  await page.goto('/office/branches');
  await signIn(company.hr.employee.email, 'a wrong guess');
  await expect(page.getByRole('alert')).toHaveText(
    'Use the account your company created for you',
  );
  await expectAccessible(page);
  await signIn(worker.employee.email, PASSWORD);
  await expect(page.getByRole('alert')).toContainText('for HR and approvers');

  await signIn(company.hr.employee.email, PASSWORD);
  await expect(page.getByRole('heading', { name: 'Branches' })).toBeVisible();
  expect(await page.evaluate(() => document.cookie)).toBe('');
  expect((await company.hr.try(peopleCalls.profile)).status).toBe(200);

  await page.getByRole('button', { name: 'My account' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an approver sees their team, and no page of HR', async ({
  company,
  page,
  openOffice,
}) => {
  const manager = await company.hire({ role: 'approver', fullName: 'Budi' });
  await company.add({ fullName: 'Sari', managerId: manager.id });
  await company.add({ fullName: 'Tono' });
  await openOffice(manager);
  await page.getByRole('button', { name: 'Everyone' }).click();
  await expect(dialog(page).locator('tbody tr')).toHaveText([/^Budi/, /^Sari/]);
  await page.goto('/office/employees');
  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Today',
    'Approvals',
    'Flagged punches',
    'Roster',
    'Months',
  ]);
});

test('a punch shows on Today, and the board heals after a dropped connection', async ({
  company,
  page,
  openOffice,
  server,
  travelTo,
}) => {
  const [sari, tono] = [
    await company.hire({ fullName: 'Sari' }),
    await company.hire({ fullName: 'Tono' }),
  ];
  const count = (name: string) =>
    page.getByRole('button', { name: `Jakarta, ${name}` });
  await openOffice(company.hr);
  await expect(count('In: 0')).toBeVisible();
  await sari.clock('in');
  await expect(count('In: 1')).toBeVisible();

  await page.route('**/events', route => route.abort());
  server.app.server.closeAllConnections();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await travelTo('2027-03-01 08:30');
  await tono.clock('in');
  await expect(count('In: 1')).toBeVisible();
  await page.unroute('**/events');
  await expect(count('In: 2')).toBeVisible();
  await expect(page.getByText('Reconnecting')).toBeHidden();

  await count('Late: 1').click();
  await expect(dialog(page).locator('tbody tr')).toHaveText([
    /Tono.*08:30 WIB.*20 min late/,
  ]);
  await expectAccessible(page);
});

test('HR adds someone, prints their slip, edits and deactivates them', async ({
  company,
  page,
  openOffice,
}) => {
  await company.add({
    role: 'approver',
    fullName: 'Budi',
    employeeNumber: '7',
  });
  const form = dialog(page);
  await openOffice(company.hr, 'employees');
  await page.getByRole('button', { name: 'Add employee' }).click();
  await form.getByLabel('Full name').fill('Sari');
  await form.getByLabel('Email').fill('sari@test.example');
  await form.getByLabel('Employee number').fill('7');
  await choose(page, 'Branch', 'Jakarta');
  await choose(page, 'Direct manager', 'Budi (7)');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(form.getByLabel('Employee number')).toHaveAccessibleDescription(
    /already in use/,
  );
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await form.getByRole('button', { name: 'Keep editing' }).click();
  await form.getByLabel('Employee number').fill('8');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(form.getByText(/^\d{4} \d{4}$/)).toBeVisible();
  await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
  await page.emulateMedia({ media: 'print' });
  expect(await page.locator('body').innerText()).toMatch(
    /^Sari\s+Toko Uji · Jakarta · 8[^]+Keep it to yourself\.$/,
  );
  await page.emulateMedia({ media: 'screen' });
  await form.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Sari/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await form.getByLabel('Job title').fill('Kasir');
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Kasir · Jakarta · 8')).toBeVisible();
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Deactivate' }).click();
  await form.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByText('Inactive')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.locator('tbody tr')).toHaveText([
    /Changed the record of SariStatus: Active → Inactive$/,
    /Changed the record of SariJob title: none → Kasir$/,
    /Added SariRole: EmployeeBranch: JakartaDirect manager: Budi/,
  ]);
});

test('settings survive a failed save, and then hold', async ({
  company,
  page,
  openOffice,
  context,
}) => {
  await openOffice(company.hr, 'settings');
  await page.getByText('Sat', { exact: true }).click();
  await page.getByLabel('Payroll cut-off day').fill('20');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.locator('form').getByRole('alert')).toContainText(
    'No connection',
  );
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  expect(await company.hr.call(companyCalls.read)).toMatchObject({
    workWeek: [1, 2, 3, 4, 5, 6],
    cutoffDay: 20,
  });
});

test('an import shows its faults by row and column, and hostile names stay text', async ({
  company,
  page,
  openOffice,
}) => {
  const violations = await watchPolicy(page);
  const sheet = (date: string) =>
    csvFile([
      'Nama;Email;Cabang;Tanggal Masuk',
      `${HOSTILE};a@test.example;Jakarta;${date}`,
      '=1+1;b@test.example;Jakarta;13/01/2027',
    ]);
  const expectBothNames = async () => {
    for (const name of [HOSTILE, '=1+1'])
      await expect(page.getByText(name, { exact: true }).last()).toBeVisible();
    await expect(page.locator('img[src="x"]')).toHaveCount(0);
  };
  await openOffice(company.hr, 'employees/import');
  await page.locator('input[type=file]').setInputFiles(sheet('31/02/2027'));
  await expect(page.locator('tbody td')).toHaveText([
    '2',
    'Tanggal Masuk',
    /"31\/02\/2027" is not a real date/,
  ]);
  await expectAccessible(page);
  await page.locator('input[type=file]').setInputFiles(sheet('28/02/2027'));
  await expectBothNames();
  await expectAccessible(page);
  const saving = new Promise<Route>(resolve => {
    void page.route('**/import*', resolve, { times: 1 });
  });
  await page.getByRole('button', { name: 'Save all' }).click();
  await expect(page.getByRole('button', { name: 'Save all' })).toBeDisabled();
  await (await saving).continue();
  await page.getByRole('button', { name: 'Activation slips' }).click();
  await expectBothNames();
  await page.keyboard.press('Escape');

  for (const name of ['Employees', 'Roster', 'Months']) {
    await menuLink(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expectBothNames();
  }
  await menuLink(page, 'Today').click();
  await page.getByRole('button', { name: 'Everyone' }).click();
  await expectBothNames();
  expect(violations).toEqual([]);
});

test("HR keeps a person's documents, and resets their access", async ({
  company,
  page,
  openOffice,
}) => {
  const sari = await company.hire({ fullName: 'Sari' });
  const pdf = {
    name: 'kontrak.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  };
  await openOffice(company.hr, `employees/${sari.id}?tab=documents`);
  await page
    .locator('input[type=file]')
    .setInputFiles(csvFile(['not,a,photo']));
  await expect(page.getByRole('main').getByRole('alert')).toContainText(
    'not a photo',
  );
  await page.locator('input[type=file]').setInputFiles(pdf);
  const address = await page
    .getByRole('link', { name: pdf.name })
    .getAttribute('href');
  expect(await (await page.request.get(address)).body()).toEqual(pdf.buffer);
  await page.getByRole('button', { name: 'Delete kontrak.pdf' }).click();
  await dialog(page).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();

  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await page.getByRole('menuitem', { name: 'Reset access' }).click();
  await dialog(page).getByRole('button', { name: 'Reset access' }).click();
  const code = await dialog(page)
    .getByText(/^\d{4} \d{4}$/)
    .innerText();
  expect((await sari.try(peopleCalls.profile)).status).toBe(401);
  expect(
    (await sari.activate(sari.employee.email, code)).employee.activated,
  ).toBe(true);
});
