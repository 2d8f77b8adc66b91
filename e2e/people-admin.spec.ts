import { companyCalls, peopleCalls } from '@attendance/contract';
import { Actor } from '../apps/server/test/support/actor';
import { expect, expectAccessible, test, type Phone } from './support';

async function openAdmin(phone: Phone, hr: Actor, row: RegExp) {
  await phone.signIn(hr);
  await phone.tap(/Admin/);
  await phone.tap(row);
}

test('HR adds an employee, hands over the code, edits and deactivates them', async ({
  company,
  phone,
  server,
}) => {
  const { page } = phone;
  const budi = await company.add({ fullName: 'Budi', role: 'approver' });
  await openAdmin(phone, company.hr, /^Employees/);
  await phone.tap('Add employee');
  await page.getByLabel('Full name').fill('Sari Rahmawati');
  await page.getByLabel('Email', { exact: true }).fill(budi.email);
  await phone.tap(/^Direct manager:/);
  await page.getByRole('dialog').getByText('Budi').click();
  await phone.tap('Save');
  await expect(phone.text('That email is already in use')).toBeVisible();
  await page.getByLabel('Email', { exact: true }).fill('sari@toko.example');
  await phone.tap('Save');
  const code = await phone.text(/^\d{4} \d{4}$/).innerText();
  await expectAccessible(page);
  const sari = await new Actor(server.url).activate('sari@toko.example', code);
  expect(sari.employee).toMatchObject({
    managerId: budi.id,
    branchId: company.branch.id,
    joinDate: '2027-03-01',
  });
  await phone.tap('Done');

  await phone.tap(/^Sari Rahmawati/);
  await page.getByLabel('Job title').fill('Barista');
  await sari.call(peopleCalls.updateProfile, {
    body: { address: 'Changed meanwhile' },
  });
  await phone.tap('Save');
  await phone.tap(/^Sari Rahmawati Barista/);
  expect((await sari.call(peopleCalls.profile)).address).toBe(
    'Changed meanwhile',
  );

  await phone.tap('Deactivate');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(phone.button(/^Reactivate/)).toBeVisible();
  expect((await sari.try(peopleCalls.profile)).status).toBe(401);
});

test('a long employee list is paged and searched on the server', async ({
  company,
  phone,
}) => {
  await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      company.add({ fullName: `Staf ${100 + index}` }),
    ),
  );
  await openAdmin(phone, company.hr, /^Employees/);
  await expect(phone.text('Staf 100')).toBeVisible();
  expect(await phone.text(/^Staf \d/).count()).toBeLessThanOrEqual(50);
  await expect(async () => {
    await phone
      .text(/^Staf \d/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(phone.text('Staf 160')).toBeVisible({ timeout: 300 });
  }).toPass();
  await phone.page.getByLabel(/^Search name/).fill('staf 219');
  await expect(phone.text(/^Staf \d/)).toHaveText(['Staf 219']);
});

test('HR adds a branch where the phone stands, and changes a setting', async ({
  company,
  phone,
}) => {
  const { page } = phone;
  await openAdmin(phone, company.hr, /^Branches/);
  await phone.tap('Add branch');
  await page.getByLabel('Name', { exact: true }).fill('Losari');
  await phone.setDevice({
    position: { lat: -5.1437, lng: 119.4086 },
    timeZone: 'Asia/Makassar',
  });
  await phone.tap('Use my location');
  await expect(page.getByLabel('Latitude')).toHaveValue(/^-5\.14/);
  await page.getByLabel('Radius in metres').fill('20');
  await phone.tap('Save');
  await expect(phone.text('At least 50')).toBeVisible();
  await page.getByLabel('Radius in metres').fill('150');
  await phone.tap('Save');
  await expect(phone.button('Losari 150 m radius · WITA')).toBeVisible();

  await phone.tap('Back');
  await phone.tap(/^Company settings/);
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page
    .getByLabel('Requests are approved by')
    .selectOption({ label: 'HR' });
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await expect
    .poll(() => company.hr.call(companyCalls.read))
    .toMatchObject({ approvalLevels: 1, workWeek: [1, 2, 3, 4, 5, 6] });
});

test('an Admin list says when it is offline, and when access is taken away', async ({
  company,
  phone,
}) => {
  const ratna = await company.hire({ role: 'hr' });
  await phone.signIn(ratna);
  await phone.tap(/Admin/);
  await phone.setDevice({ online: false });
  await phone.tap(/^Employees/);
  await expect(phone.text('No connection. Check your network')).toBeVisible();
  await phone.setDevice({ online: true });
  await expect(phone.text('Hana HR')).toBeVisible();
  await company.hr.call(peopleCalls.update, {
    params: { id: ratna.id },
    body: { role: 'employee' },
  });
  await expect(phone.text('You do not have access to this')).toBeVisible();
  await expect(phone.text('Hana HR')).toBeHidden();
});
