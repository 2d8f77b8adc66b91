import { companyCalls, peopleCalls } from '@attendance/contract';
import { JAKARTA } from '../apps/server/test/support/world';
import { expect, expectAccessible, test } from './support';
import { choose, csvFile, dialog } from './support/office';

const press = (within, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

test('HR plans a move and cancels it, and is asked before a change recounts worked days', async ({
  company,
  page,
  openOffice,
}) => {
  const { hr } = company;
  await hr.call(companyCalls.createBranch, {
    body: { ...JAKARTA, name: 'Bogor' },
  });
  const sari = await company.hire({ fullName: 'Sari' });
  await sari.clock('in');
  await openOffice(hr, `employees/${sari.id}`);
  await press(page, 'Edit');
  await choose(page, 'Branch', 'Bogor');
  await page.getByLabel(/applies from/).fill('2027-04-01');
  await press(dialog(page), 'Save');
  await expect(page.getByText('Branch: Bogor')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Change the plan for 1 Apr 2027');
  await dialog(page).getByLabel('From').fill('2027-05-03');
  await press(dialog(page), 'Save');
  await press(page, 'Cancel the plan for 3 May 2027');
  await press(dialog(page), 'Cancel the plan');
  await expect(page.getByText('Planned changes')).toBeHidden();

  await press(page, 'Edit');
  await choose(page, 'Default shift', /Night/);
  await press(dialog(page), 'Save');
  await expect(
    page.getByText('This recounts 1 worked day of 1 person, Sari.'),
  ).toBeVisible();
  expect(await sari.call(peopleCalls.profile)).toMatchObject({
    branchName: 'Jakarta',
    defaultShiftName: 'Day',
  });
  await press(page, 'Yes, save');
  await expect(page.getByRole('definition').getByText('Night')).toBeVisible();
});

test('HR records that a manager has left, and rehires them later', async ({
  company,
  page,
  openOffice,
  travelTo,
}) => {
  const budi = await company.hire({ fullName: 'Budi', role: 'approver' });
  await company.add({ fullName: 'Ani', role: 'approver' });
  const sari = await company.hire({ fullName: 'Sari', managerId: budi.id });
  await travelTo('2027-03-04 07:00');
  await openOffice(company.hr, `employees/${budi.id}`);
  await press(page, 'Record leaving');
  await dialog(page).getByLabel('Last working date').fill('2027-03-01');
  await expect(
    dialog(page).getByText(/no longer count: 2 absences/),
  ).toBeVisible();
  await choose(page, 'Who takes over their 1 report', /^Ani/);
  await expectAccessible(page);
  await press(dialog(page), 'Record leaving');
  await expect(page.getByText('Left', { exact: true })).toBeVisible();
  expect((await sari.call(peopleCalls.profile)).managerName).toBe('Ani');

  await press(page, 'Rehire');
  await press(dialog(page), 'Rehire');
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await press(dialog(page), 'Done');
  await expect(page.getByText('5 Jan 2026 – 1 Mar 2027')).toBeVisible();
});

test('an import offers to add a branch that the list names', async ({
  company,
  page,
  openOffice,
}) => {
  await openOffice(company.hr, 'employees/import');
  await page
    .locator('input[type=file]')
    .setInputFiles(
      csvFile(['Nama;Tgl Masuk', 'Outlet Padang', 'Joko;15/1/2026']),
    );
  await press(page, 'Add Outlet Padang');
  await dialog(page).getByLabel('Latitude').pressSequentially('-0.9471');
  await dialog(page).getByLabel('Longitude').fill('100.4172');
  await press(dialog(page), 'Save');
  await press(page, 'Save all');
  await expect(page.getByText('1 added, 0 updated')).toBeVisible();
  expect((await company.hr.call(companyCalls.branches)).items[1]).toMatchObject(
    { name: 'Outlet Padang', lat: -0.9471 },
  );
});

test('an import asks once for what the list lacks, and what an unknown column is', async ({
  company,
  page,
  openOffice,
}) => {
  await openOffice(company.hr, 'employees/import');
  await page
    .locator('input[type=file]')
    .setInputFiles(
      csvFile(['Nama;Tugas;Sisa Cuti', 'Joko;Kasir;4,5', 'Dewi;Koki;7']),
    );
  await choose(page, 'Branch for new people who have none', 'Jakarta');
  await page.getByLabel(/^Join date for new people/).fill('2026-01-05');
  await expect(
    page.getByText('These columns are not imported: Tugas'),
  ).toBeVisible();
  await press(page, 'Say what the columns are');
  await choose(page, 'Tugas', 'Job title');
  await expect(page.getByText(/are not imported/)).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Save all');
  await expect(page.getByText('2 added, 0 updated')).toBeVisible();
  const { items } = await company.hr.call(peopleCalls.list, {
    query: { search: 'joko' },
  });
  expect(items).toMatchObject([
    { email: 'joko@tokouji', jobTitle: 'Kasir', joinDate: '2026-01-05' },
  ]);
});
