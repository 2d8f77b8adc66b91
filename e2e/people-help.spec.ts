import { supportCalls } from '@attendance/contract';
import { expect, expectAccessible, test } from './support';

test('a message that fails is kept for a retry, and the answer from the back office arrives live', async ({
  company,
  phone,
  page,
  openOffice,
}) => {
  const question = 'Kenapa <img src=x onerror=alert(1)> saya ditolak?';
  const sari = await company.hire({ fullName: 'Sari' });
  await phone.signIn(sari);
  await phone.tap('Help chat');
  await expect(phone.text('How can we help?')).toBeVisible();
  await phone.setDevice({ online: false });
  await phone.page.getByLabel('Message', { exact: true }).fill(question);
  await phone.tap('Send');
  await expect(phone.text(/^Not sent/)).toBeVisible();
  await expectAccessible(phone.page);

  await phone.tap('Back');
  await phone.setDevice({ online: true });
  const greeting = phone.page.getByRole('heading', { name: /^Good morning/ });
  await expect(greeting).toBeVisible();
  await phone.tap('Profile');
  // Home has a Help chat button of its own.
  await expect(greeting).toBeHidden();
  await phone.tap('Help chat');
  await phone.tap('Try again');
  await expect(phone.text(/^1 Mar, \d\d:\d\d WIB$/)).toBeVisible();
  await phone.tap('Back');

  await openOffice(company.hr, 'help');
  await expect(page.getByText('1 new')).toBeVisible();
  await page.getByRole('button', { name: /^Sari/ }).click();
  await expect(page.getByRole('log').getByText(question)).toBeVisible();
  await expect(page.getByText('1 new')).toBeHidden();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Coba perbarui lokasi');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send' }).click();

  await phone.tap('Help chat, 1');
  await expect(phone.text('Coba perbarui lokasi')).toBeVisible();
  await expect(page.getByRole('log').getByText(/Seen$/)).toBeVisible();
  expect((await sari.call(supportCalls.messages)).items).toHaveLength(2);
});

test('unsent messages outlive a restart, but not a sign-out', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  const write = async (text: string) => {
    await phone.page.getByLabel('Message', { exact: true }).fill(text);
    await phone.tap('Send');
  };
  await phone.signIn(sari);
  await phone.tap('Help chat');
  await expect(phone.text('How can we help?')).toBeVisible();
  await phone.page.route('**/support/messages', () => undefined);
  await write('Halo');
  await write('Ada orang?');
  await expect(phone.text(/^Sending$/)).toHaveCount(2);

  await phone.page.reload();
  await phone.page.unrouteAll();
  await phone.tap('Help chat');
  await expect(phone.text(/^Not sent. The app closed/)).toHaveCount(2);
  await phone.button('Try again').last().click();
  await expect(phone.text(/^1 Mar, \d\d:\d\d WIB$/)).toBeVisible();
  expect((await sari.call(supportCalls.messages)).items).toMatchObject([
    { text: 'Halo' },
  ]);

  await phone.tap('Back');
  await phone.tap('Profile');
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await phone.submitSignIn(sari.employee.email);
  await phone.tap('Help chat');
  await expect(phone.text('Halo')).toBeVisible();
  await expect(phone.text('Ada orang?')).toHaveCount(0);
});

test('HR answers from the inbox on the phone', async ({ company, phone }) => {
  const sari = await company.hire({ fullName: 'Sari' });
  await phone.signIn(company.hr);
  await phone.tap(/Admin/);
  await phone.tap(/^Help inbox/);
  await expect(phone.text('No questions yet')).toBeVisible();
  await sari.call(supportCalls.send, {
    body: { text: 'Sisa cuti saya berapa?' },
  });
  await phone.tap(/^Sari Sisa cuti/);
  await phone.page.getByLabel('Message', { exact: true }).fill('12 hari');
  await phone.tap('Send');
  await phone.tap('Back');
  await expect(phone.text('HR: 12 hari')).toBeVisible();
  expect((await sari.call(supportCalls.unread)).replies).toBe(1);
});
