import { reviewCalls } from '@attendance/contract';
import { expect, test, type Phone } from './support';
import { lastPunch, openClock } from './support/clocking';

/** Keeps each label that the disc takes in `window.discLabels`. Call it before the app opens. */
function recordDisc(phone: Phone) {
  return phone.page.addInitScript(() => {
    const labels = (window.discLabels = []);
    new MutationObserver(() => {
      const disc = document.querySelector(
        '[aria-label^="Clock "], [aria-label$="clock status"]',
      );
      if (disc && disc.ariaLabel !== labels.at(-1)) labels.push(disc.ariaLabel);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
}

const discLabels = (phone: Phone) =>
  phone.page.evaluate(() => window.discLabels);

test('a status read made before a punch and answered after it changes the button exactly once', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await recordDisc(phone);
  await phone.signIn(sari);
  await openClock(phone);
  await expect(phone.button('Clock In')).toBeEnabled();

  // Coming back to the foreground starts a read. Its answer is held, and no later read gets one.
  const stale = [];
  await phone.page.route('**/today', async route => {
    const response = await route.fetch();
    if ((await response.json()).next === 'in')
      stale.push(() => route.fulfill({ response }));
  });
  await phone.setDevice({ cameraPermission: 'granted', biometric: 'either' });
  await expect.poll(() => stale.length).toBeGreaterThan(0);

  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('Valid');
  for (const answer of stale) await answer();
  await expect(phone.text(/^Clocked in at/)).toBeHidden();
  expect(await discLabels(phone)).toEqual([
    'Loading your clock status',
    'Clock In',
    'Clock Out',
  ]);
});

test('a cold start while clocked in shows a neutral button, then Out, and never In', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await recordDisc(phone);
  await phone.signIn(sari);
  await expect(phone.button('Clock In')).toBeVisible();
  await phone.page.goto('about:blank');
  await sari.clock('in');

  let answer;
  const slowServer = new Promise(resolve => (answer = resolve));
  await phone.page.route('**/today', route =>
    slowServer.then(() => route.continue()),
  );
  await phone.page.goto('/app/?alone');
  await expect(phone.button('Loading your clock status')).toBeVisible();
  answer();
  await expect(phone.button('Clock Out')).toBeVisible();
  expect(await discLabels(phone)).toEqual([
    'Loading your clock status',
    'Clock Out',
  ]);
});

test("on Saturday, Friday's open in shows its date, and the header and the button agree", async ({
  company,
  phone,
  travelTo,
}) => {
  const sari = await company.hire();
  await travelTo('2027-03-05 08:00');
  await sari.clock('in');
  await travelTo('2027-03-06 09:00');
  await phone.signIn(sari);
  await expect(phone.text(/In · Fri 5 Mar, 08:00 WIB/)).toBeVisible();
  await expect(phone.text('Saturday, 6 March')).toBeVisible();
  await expect(phone.text('Not clocked in')).toBeVisible();
  await expect(phone.button('Clock In')).toBeVisible();
});

test("Home shows HR's review of a punch as it happens", async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  const inTheField = { metres: 500, fieldDuty: true, note: 'At a supplier' };
  const review = ({ id }, body) =>
    company.hr.call(reviewCalls.review, { params: { id }, body });
  await phone.signIn(sari);

  const arrival = await sari.clock('in', inTheField);
  await expect(lastPunch(phone)).toContainText('Under review');
  await review(arrival, { decision: 'accept' });
  await expect(lastPunch(phone)).toContainText(
    /Valid.*HR reviewed this punch and accepted it/,
  );

  await review(await sari.clock('out', inTheField), {
    decision: 'void',
    reason: 'Left without leave',
  });
  await expect(phone.text(/was voided: Left without leave/)).toBeVisible();
  await expect(phone.button('Clock Out')).toBeVisible();
});
