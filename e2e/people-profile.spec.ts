import {
  documentCalls,
  educationCalls,
  peopleCalls,
  privacyCalls,
} from '@attendance/contract';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  PASSWORD,
  expect,
  expectAccessible,
  test,
  type Phone,
} from './support';

const openTab = (phone: Phone, name: string) =>
  phone.page.getByRole('tab', { name }).click();
const confirmWith = (phone: Phone, name: string) =>
  phone.page
    // The sheet behind the question can have a button of the same name.
    .getByRole('dialog', { name: /\?$/ })
    .getByRole('button', { name, exact: true })
    .click();

test('personal details and education are edited in place, and job details are not', async ({
  company,
  phone,
}) => {
  const sari = await company.hire({ jobTitle: 'Barista', department: 'Dapur' });
  const { page } = phone;
  await phone.signIn(sari);
  await phone.tap('Profile');
  await phone.tap('Edit personal details');
  await page.getByLabel('Phone number').fill('0812');
  await page.getByLabel('National ID').fill('3201 0145 0890 0001');
  await page.getByLabel('Birth date', { exact: true }).fill('1990-05-08');
  await expect(
    phone.text('This NIK holds a different birth date'),
  ).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text(/^Write a whole phone number/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Phone number').fill('0812-3456-7890');
  await phone.tap('Save');
  await expect(phone.text('+6281234567890')).toBeVisible();
  await expect(phone.text('3201014508900001')).toBeVisible();

  await openTab(phone, 'Job');
  await expect(phone.text('Dapur')).toBeVisible();
  await expect(phone.button('Edit personal details')).toBeHidden();

  await openTab(phone, 'Education');
  await phone.tap('Add education');
  await page.getByLabel('Level').selectOption({ label: 'S1 (bachelor)' });
  await page.getByLabel('School or university').fill('Universitas Uji');
  await page.getByLabel('Start year').fill('2015');
  await page.getByLabel('End year').fill('2014');
  await phone.tap('Save');
  await expect(
    phone.text('The end year cannot be before the start year'),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('End year').fill('');
  await phone.tap('Save');
  await phone.tap(/Universitas Uji S1 · 2015–now/);
  await phone.tap('Delete');
  await confirmWith(phone, 'Delete');
  await expect(phone.text('No education added yet')).toBeVisible();
  expect((await sari.call(educationCalls.list)).items).toEqual([]);
});

test('a document survives a failed upload, and is then viewed and deleted', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  const { page } = phone;
  const buffer = await sharp({
    create: { width: 64, height: 40, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  async function choose(file: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await phone.tap('Add photo');
    await (
      await chooser
    ).setFiles({ name: 'IMG_1.png', mimeType: 'image/png', buffer: file });
  }
  await phone.signIn(sari);
  await phone.tap('Profile');
  await openTab(phone, 'Documents');
  await choose(Buffer.concat([buffer], 6 * 1024 * 1024));
  await expect(phone.text('That file is over 5 MB')).toBeVisible();

  await choose(buffer);
  await page.getByLabel('Document name').fill('KTP');
  await phone.setDevice({ online: false });
  await phone.tap('Upload');
  await expect(
    page.getByRole('dialog').getByText('No connection'),
  ).toBeVisible();
  await phone.setDevice({ online: true });
  await phone.tap('Upload');
  await phone.tap(/^KTP/);
  await expect(page.getByRole('img', { name: 'KTP' }).first()).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Delete');
  await confirmWith(phone, 'Delete');
  await expect(phone.text('No documents yet')).toBeVisible();
  expect((await sari.call(documentCalls.list)).items).toEqual([]);
});

test("theme and language are kept, and signing out leaves nothing of the person's", async ({
  company,
  phone,
}) => {
  const sari = await company.hire({
    fullName: 'Sari Rahmawati',
    nationalId: '3201014508900001',
  });
  const { page } = phone;
  await phone.signIn(sari);
  await phone.tap('Profile');
  await phone.tap('Change password');
  await page.getByLabel('Current password').fill('a guess');
  await page.getByLabel('New password').fill('battery staple');
  await phone.tap('Save');
  await expect(phone.text('That is not your current password')).toBeVisible();
  await page.getByLabel('Current password').fill(PASSWORD);
  await phone.tap('Save');

  await page.getByRole('switch', { name: 'Dark theme' }).click();
  await phone.tap(/^Language/);
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click();
  await expect(phone.button('Profil')).toBeVisible();
  await page.reload();
  await phone.tap('Profil');
  await expect(
    page.getByRole('switch', { name: 'Tema gelap' }),
  ).not.toBeChecked();
  await phone.tap('Keluar');
  await confirmWith(phone, 'Keluar');
  await expect(phone.button('Masuk')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`Sari Rahmawati|3201014508900001|${sari.token}`));
  await expect
    .poll(async () => (await sari.try(peopleCalls.profile)).status)
    .toBe(401);
  await phone.submitSignIn(sari.employee.email, 'battery staple');
  await expect(phone.button('Beranda')).toBeVisible();
});

test('an employee downloads their data and asks for deletion, which HR completes in the back office', async ({
  company,
  phone,
  page,
  openOffice,
}) => {
  const sari = await company.hire({
    fullName: 'Sari',
    address: 'Jl. Melati 7',
  });
  await phone.signIn(sari);
  await phone.tap('Profile');
  await phone.tap('Privacy');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Download my data');
  expect(
    JSON.parse(await readFile(await (await download).path(), 'utf8')).employee
      .address,
  ).toBe('Jl. Melati 7');
  await phone.tap('Ask to delete my data');
  await phone.tap('Send request');
  await expect(
    phone.text('You asked for deletion on 1 Mar 2027'),
  ).toBeVisible();

  await openOffice(company.hr, 'deletions');
  await expect(page.getByRole('row', { name: /Sari/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Erase data' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Erase data' })
    .click();
  await expect(
    phone.text('HR erased your personal data on 1 Mar 2027'),
  ).toBeVisible();
  expect((await sari.call(privacyCalls.download)).employee.address).toBeNull();
});
