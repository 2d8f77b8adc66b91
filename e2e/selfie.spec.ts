import { faceCalls, punchCalls } from '@attendance/contract';
import { enrol, opposite, patient } from '../apps/server/test/fraud/support';
import { expect, expectAccessible, test, type Phone } from './support';
import { lastPunch, method, openClock } from './support/clocking';
import { seatBeforeCamera } from './support/sitter';

type Pose = Awaited<ReturnType<typeof seatBeforeCamera>>;

test.beforeEach(({ server }) => patient(server));

async function hireEnrolled(company) {
  const employee = await company.hire();
  await enrol(employee);
  return employee;
}

async function openSelfie(phone: Phone, action = 'Clock In') {
  await openClock(phone, action);
  await method(phone, 'Selfie').click();
  await phone.tap(action);
}

async function openEnrolment(phone: Phone) {
  await phone.tap('Profile');
  await phone.tap(/^Face for selfie/);
}

/** Takes both photos as someone who reads the prompt would. With Chromium's own camera there is no `pose`. */
async function takeSelfie(
  phone: Phone,
  pose?: Pose,
  { wrongWay = false } = {},
) {
  await expect(phone.text('Look straight at the camera')).toBeVisible();
  await pose?.();
  await phone.tap('Take photo');
  const prompt = await phone.text(/^Turn your head to your/).textContent();
  const side = prompt.split(' ').at(-1);
  await pose?.({ turn: wrongWay ? opposite(side) : side });
  await phone.tap('Take photo');
  await expect(phone.text('Is your face clear?')).toBeVisible();
}

async function takeEnrolmentPhotos(phone: Phone, pose?: Pose) {
  for (const step of [1, 2, 3]) {
    await expect(phone.text(`Photo ${step} of 3`)).toBeVisible();
    await pose?.();
    await phone.tap('Take photo');
  }
  await phone.tap('Enrol my face');
}

test('a first selfie asks for consent, enrols, and goes on to a valid punch', async ({
  company,
  phone,
}) => {
  const pose = await seatBeforeCamera(phone.page);
  await phone.signIn(await company.hire(), { biometric: 'none' });
  await openSelfie(phone);
  await expect(phone.text(/Selfies are erased 90 days/)).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('I agree');
  await takeEnrolmentPhotos(phone, pose);

  await expect(phone.text('Photo 1 of 2')).toBeVisible();
  await expectAccessible(phone.page);
  await takeSelfie(phone, pose);
  await expectAccessible(phone.page);
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Selfie.*Valid/);
});

test('turning the wrong way gets advice, and following the prompt then works', async ({
  company,
  phone,
}) => {
  const pose = await seatBeforeCamera(phone.page);
  await phone.signIn(await hireEnrolled(company));
  await openSelfie(phone);
  await takeSelfie(phone, pose, { wrongWay: true });
  await phone.tap('Clock In');
  await expect(phone.text(/You turned the other way/)).toBeVisible();
  await takeSelfie(phone, pose);
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Selfie.*Valid/);
});

test('photos with no face are refused twice, and the third try is saved for review', async ({
  company,
  phone,
}) => {
  const sari = await hireEnrolled(company);
  const pose = await seatBeforeCamera(phone.page);
  await phone.signIn(sari);
  await openSelfie(phone);
  for (const tries of [1, 2, 3]) {
    await takeSelfie(phone, () => pose({ away: true }));
    await phone.tap('Clock In');
    if (tries === 3) break;
    await expect(phone.text(/No face was found/)).toBeVisible();
    await expect(phone.text(/saved for HR to review/)).toBeVisible();
  }
  await expect(lastPunch(phone)).toContainText('Under review');
});

test('photos that waited past their challenge are retaken, and never sent', async ({
  company,
  phone,
  travelTo,
}) => {
  const pose = await seatBeforeCamera(phone.page);
  await phone.signIn(await hireEnrolled(company));
  await openSelfie(phone);
  await takeSelfie(phone, pose);
  await travelTo('2027-03-01 08:10');
  let sent = 0;
  phone.page.on(
    'request',
    request => (sent += +request.url().endsWith('/punches')),
  );
  await phone.tap('Clock In');
  await expect(phone.text(/The photos waited too long/)).toBeVisible();
  await takeSelfie(phone, pose);
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Selfie.*Valid/);
  expect(sent).toBe(1);
});

test('a lost connection keeps the photos for another try', async ({
  company,
  phone,
}) => {
  const sari = await hireEnrolled(company);
  const pose = await seatBeforeCamera(phone.page);
  await phone.signIn(sari);
  await openSelfie(phone);
  await takeSelfie(phone, pose);
  await phone.setDevice({ online: false });
  await phone.tap('Clock In');
  await expect(phone.text('Clocking needs a connection')).toBeVisible();
  expect((await sari.call(punchCalls.today)).lastPunch).toBeNull();
  await phone.setDevice({ online: true });
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Selfie.*Valid/);
});

test('a denied camera blocks only the selfie, until it is allowed in Settings', async ({
  company,
  phone,
}) => {
  const sari = await hireEnrolled(company);
  await phone.signIn(sari, { cameraPermission: 'blocked' });
  await openSelfie(phone);
  await expect(phone.button('Open settings')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Use another method');
  await method(phone, 'Fingerprint').click();
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Fingerprint.*Valid/);

  await openSelfie(phone, 'Clock Out');
  await expect(phone.text('A selfie needs the camera')).toBeVisible();
  await phone.setDevice({ cameraPermission: 'granted' });
  await expect(phone.button('Take photo')).toBeEnabled();
});

test('an enrolment with no face gets advice, and stores nothing', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari);
  await openEnrolment(phone);
  await phone.tap('I agree');
  await takeEnrolmentPhotos(phone);
  await expect(phone.text(/No face was found/)).toBeVisible();
  await expect(phone.text('Photo 1 of 3')).toBeVisible();
  expect(await sari.call(faceCalls.read)).toMatchObject({
    state: 'none',
    consentAt: null,
  });
});

test('withdrawing consent erases the enrolled photo', async ({
  company,
  phone,
}) => {
  const sari = await hireEnrolled(company);
  await phone.signIn(sari);
  await openEnrolment(phone);
  await expect(phone.page.getByAltText('Your enrolled photo')).toBeAttached();
  await expect(phone.text(/You agreed on 1 March 2027/)).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Withdraw consent');
  await phone.tap('Withdraw and erase');
  await expect(phone.text('You withdrew your consent')).toBeVisible();
  expect(await sari.call(faceCalls.read)).toMatchObject({
    state: 'withdrawn',
    photoRef: null,
  });
});
