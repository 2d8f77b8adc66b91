import { enrol, patient } from '../apps/server/test/fraud/support';
import { expect, test } from './support';
import { lastPunch, method, openClock } from './support/clocking';

test('Clock offers what the phone has, and remembers the choice', async ({
  company,
  phone,
}) => {
  const offered = phone.page.getByRole('radio');
  await phone.signIn(await company.hire(), { biometric: 'none' });
  await openClock(phone);
  await expect(offered).toHaveText(['Selfie']);
  await phone.tap('Back');

  await phone.setDevice({ biometric: 'either' });
  await openClock(phone);
  await expect(offered).toHaveText(['Fingerprint', 'Face unlock', 'Selfie']);
  await method(phone, 'Face unlock').click();
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Face unlock.*Valid/);
  await openClock(phone, 'Clock Out');
  await expect(method(phone, 'Face unlock')).toBeChecked();
});

test('the third failed prompt falls back to the selfie', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire(), { biometricResult: 'cancelled' });
  await openClock(phone);
  for (const notice of [
    /2 tries left/,
    /1 try left/,
    'Use a selfie this time',
  ]) {
    await expect(method(phone, 'Fingerprint')).toBeChecked();
    await phone.tap('Clock In');
    await expect(phone.text(notice)).toBeVisible();
  }
  await expect(method(phone, 'Selfie')).toBeChecked();
});

test('a locked sensor falls back to the selfie at once', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire(), { biometricResult: 'failed' });
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(method(phone, 'Selfie')).toBeChecked();
});

test('a key that a new finger killed is replaced within the same tap', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire());
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('Valid');

  await phone.setDevice({ fingers: 2 });
  await openClock(phone, 'Clock Out');
  await phone.tap('Clock Out');
  await expect(lastPunch(phone)).toContainText(
    /Under review.*Out ·.*new phone or fingerprint/,
  );
});

test('after a new finger, someone with an enrolled face is asked for one selfie', async ({
  server,
  company,
  phone,
}) => {
  await patient(server);
  const employee = await company.hire();
  await enrol(employee);
  await phone.signIn(employee);
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('Valid');

  await phone.setDevice({ fingers: 2 });
  await openClock(phone, 'Clock Out');
  await phone.tap('Clock Out');
  await expect(phone.text('One selfie confirms that it is you')).toBeVisible();
  await expect(method(phone, 'Selfie')).toBeChecked();
});
