import { peopleCalls } from '@attendance/contract';
import { expect, test } from './support';

const NO_ACCOUNT = 'Use the account your company created for you';

test('an email with no employee record is refused and stays signed out (check 1)', async ({
  phone,
}) => {
  await phone.open();
  await phone.submitSignIn('stranger@test.example');
  await expect(phone.text(NO_ACCOUNT)).toBeVisible();
  await expect(phone.text(/Check your email and password/)).toBeVisible();
  await expect(phone.page.getByLabel('Work email')).toHaveValue(
    'stranger@test.example',
  );
  await phone.page.reload();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('signing in on a second phone signs the first out at once (check 9)', async ({
  company,
  phone,
  newPhone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari);
  await (await newPhone()).signIn(sari, { deviceId: 'second-phone' });
  await expect(phone.text('Signed in on another device')).toBeVisible();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a phone that was offline learns of the other device when it is back', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari);
  await phone.setDevice({ online: false });
  sari.deviceId = 'second-phone';
  await sari.signIn();
  await phone.setDevice({ online: true });
  await expect(phone.text('Signed in on another device')).toBeVisible();
});

test("the next person on a phone sees nothing of a deactivated one's", async ({
  company,
  phone,
}) => {
  const sari = await company.hire({ fullName: 'Sari Rahma' });
  const budi = await company.hire({ fullName: 'Budi Santoso' });
  await sari.clock('in');
  await phone.signIn(sari);
  await expect(phone.button('Clock Out')).toBeVisible();
  await company.hr.call(peopleCalls.update, {
    params: { id: sari.id },
    body: { status: 'inactive' },
  });

  await phone.page.route('**/today', () => undefined);
  await phone.submitSignIn(budi.employee.email);
  await expect(phone.text('Good morning, Budi')).toBeVisible();
  await expect(phone.button('Loading your clock status')).toBeVisible();
  await expect(phone.text(/Last punch/)).toBeHidden();
});

test('a new employee activates with a pasted code, meets the primer once and reaches Home', async ({
  company,
  phone,
}) => {
  const { email, activationCode } = await company.add({
    fullName: 'Ni Luh Ayu',
  });
  await phone.open({ locationPermission: 'askable' });
  await phone.page.getByLabel('Work email').fill(email);
  await phone.tap('I have an activation code');

  const code = phone.page.getByLabel('Activation code');
  await code.fill('1234');
  await phone.page.getByLabel('New password').fill('short');
  await phone.tap('Activate');
  await expect(phone.text('The code has 8 digits')).toBeVisible();
  await expect(phone.text('At least 8 characters')).toBeVisible();

  await code.fill(`${activationCode.slice(0, 4)} - ${activationCode.slice(4)}`);
  await phone.page.getByLabel('New password').fill('long enough');
  await phone.tap('Activate');
  await phone.tap('Allow location');
  await expect(phone.text('Good morning, Luh')).toBeVisible();
  await phone.page.reload();
  await expect(phone.button('Clock In')).toBeVisible();
});

test("the server's address can be changed, but not to plain HTTP", async ({
  company,
  phone,
  server,
}) => {
  const sari = await company.hire();
  const address = phone.page.getByRole('textbox', { name: 'Address' });
  await phone.page.route('https://absen.test.example/**', route =>
    route.abort(),
  );
  await phone.open();
  await phone.tap('Company server');
  await address.fill('http://absen.test.example');
  await phone.tap('Save');
  await expect(phone.text(/Use an https:\/\/ address/)).toBeVisible();

  await address.fill(' absen.test.example/office/ ');
  await phone.tap('Save');
  await phone.submitSignIn(sari.employee.email);
  await expect(
    phone.text(/^The server address is https:\/\/absen\.test\.example$/),
  ).toBeVisible();

  await phone.tap('Company server');
  await address.fill(server.url);
  await phone.tap('Save');
  await phone.tap('Sign in');
  await expect(phone.button('Clock In')).toBeVisible();
});

test('an Indonesian phone gets Indonesian screens and refusals', async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: 'id-ID' });
  await phone.open();
  await phone.submitSignIn('stranger@test.example');
  await expect(
    phone.text('Gunakan akun yang dibuatkan perusahaan untuk Anda'),
  ).toBeVisible();
});

test.describe('in the demo', () => {
  test.use({ demo: true });

  test('a newcomer picks an account in another zone and clocks in', async ({
    phone,
  }) => {
    await phone.open();
    await phone.tap(/Maria Kogoya/);
    await phone.tap('Clock In');
    await expect(phone.text('Asia/Jayapura')).toBeVisible();
    await phone.tap('Clock In');
    await expect(phone.text(/^Clocked in at 09:5\d WIT$/)).toBeVisible();
  });
});
