import { expect, expectAccessible, test } from './support';
import { lastPunch, openClock } from './support/clocking';

for (const theme of ['dark', 'light'] as const) {
  test(`signing in and clocking pass axe on a small phone, in the ${theme} theme`, async ({
    company,
    newPhone,
  }) => {
    const { email, activationCode } = await company.add({ role: 'hr' });
    const phone = await newPhone({ viewport: { width: 360, height: 640 } });
    const check = async (landmark: string | RegExp) => {
      await expect(phone.text(landmark).first()).toBeVisible();
      await expectAccessible(phone.page);
    };

    await phone.open({
      theme,
      locationPermission: 'askable',
      biometric: 'either',
      distanceM: 500,
      mocked: true,
    });
    await phone.submitSignIn(email);
    await check(/^Use the account/);
    await phone.tap('Company server');
    await check('Company server');
    await phone.tap('Close');
    await phone.tap('I have an activation code');
    await check('Activate your account');
    await phone.page.getByLabel('Activation code').fill(activationCode);
    await phone.page.getByLabel('New password').fill('long enough');
    await phone.tap('Activate');
    await check('Before you clock in');
    await phone.tap('Allow location');

    await openClock(phone);
    await phone.page.getByRole('switch', { name: 'Field duty' }).click();
    await phone.page.getByLabel('Note for HR').fill('At a supplier');
    await check('Mock location');
    await phone.tap('Clock In');
    await check('Location could not be verified');
    await phone.setDevice({ mocked: false });
    await phone.tap('Try again');
    await phone.tap('Clock In');
    await expect(lastPunch(phone)).toBeVisible();
    await check('Under review');
    await phone.tap('Admin');
    await check('To review');
  });
}
