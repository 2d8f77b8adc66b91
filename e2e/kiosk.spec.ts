import { patient } from '../apps/server/test/fraud/support';
import { PASSWORD, expect, expectAccessible, test } from './support';
import { pairKiosk } from './support/kiosk';

test('HR pairs a kiosk, a worker gets a number, is enrolled and clocks there, and HR revokes it', async ({
  server,
  company,
  page,
  newPhone,
  openOffice,
}) => {
  patient(server);
  const { hr, add, summary } = company;
  await add({ employeeNumber: '09001' });
  const sari = await add({ fullName: 'Sari Wulandari' });
  await openOffice(hr, 'terminals');
  await page.getByRole('button', { name: 'Add kiosk' }).click();
  await page.getByRole('dialog').getByLabel('Name').fill('Kitchen door');
  await page.getByRole('dialog').getByLabel('Branch').first().click();
  await page.getByRole('option').first().click();
  await page.getByRole('button', { name: 'Save' }).click();
  const code = await page.getByText(/^\d{5} \d{5}$/).textContent();
  // 9001 is taken, and Hana, the HR user, comes before Sari.
  const give = { name: 'Give them numbers' };
  await page.getByRole('button', give).click();
  await page.getByRole('dialog').getByRole('button', give).click();
  await expect(page.getByRole('button', give)).toHaveCount(0);

  const tablet = (await newPhone()).page;
  const { tap, photo, clock } = await pairKiosk(tablet, code);
  await expect(tablet.getByText('Monday, 1 March 2027')).toBeVisible();
  await expectAccessible(tablet);
  await tap('Enrol a face');
  await tablet.getByLabel("The worker's number").fill('9003');
  await tablet.getByLabel(/email/i).fill(hr.employee.email);
  await tablet.getByLabel('Password').fill(PASSWORD);
  await tap('Continue');
  await expect(tablet.getByText(/This is biometric data/)).toBeVisible();
  await tap('I agree');
  await photo();
  await photo();
  await expect(tablet.getByText('Your face is enrolled')).toBeVisible({
    timeout: 60_000,
  });

  await clock('9003');
  await expect(tablet.getByRole('status')).toContainText(
    /Clocked in at \d\d:\d\d WIB.*Sari Wulandari/,
  );
  await expect(tablet.getByLabel('Your employee number')).toHaveValue('');
  expect((await summary(sari)).punches).toMatchObject([
    { status: 'valid', source: 'terminal' },
  ]);

  await tablet.context().setOffline(true);
  await expect(tablet.getByText('This kiosk is offline')).toBeVisible();
  await tablet.context().setOffline(false);
  await expect(tablet.getByLabel('Your employee number')).toBeVisible();

  await page.getByRole('button', { name: 'Revoke this kiosk' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Revoke this kiosk' })
    .click();
  await expect(tablet.getByText('Pair this kiosk')).toBeVisible();
});
