import { requestCalls, reviewCalls, signalCalls } from '@attendance/contract';
import { expect, test } from './support';
import { lastPunch, openClock } from './support/clocking';

const punchesOf = async (company, person) =>
  (await company.summary(person)).punches;

test('40 m from the branch, a fingerprint makes a valid in that Home shows (check 2)', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari, { distanceM: 80 });
  await expect(phone.text(/08:00 – 17:00 WIB/)).toBeVisible();
  await openClock(phone);
  await phone.setDevice({ distanceM: 40 });
  await phone.tap('My current location');
  for (const name of [
    'Distance: 40 m',
    'GPS accuracy: ±12 m',
    'Time zone: Asia/Jakarta',
  ]) {
    await expect(phone.page.getByRole('group', { name })).toBeVisible();
  }
  await phone.tap('Clock In');

  await expect(lastPunch(phone)).toContainText(
    /Fingerprint.*Valid.*In · Mon 1 Mar, 07:5\d WIB/,
  );
  await expect(phone.button('Clock Out')).toBeVisible();
  expect(await punchesOf(company, sari)).toMatchObject([
    { type: 'in', status: 'valid', method: 'fingerprint' },
  ]);
});

test('from Home, a punch takes two taps and two calls', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire());
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(phone.text(/^Clocked in at/)).toBeVisible();
  await expect(phone.text(/^Clocked in at/)).toBeHidden();

  const calls = [];
  phone.page.on('request', request =>
    calls.push(`${request.method()} ${new URL(request.url()).pathname}`),
  );
  await openClock(phone, 'Clock Out');
  await phone.tap('Clock Out');
  await expect(phone.text(/^Clocked out at/)).toBeVisible();
  expect(calls.slice(0, 2)).toEqual(['GET /today', 'POST /punches']);
});

test('500 m away a punch is refused, and saved as flagged with Field duty and a note (check 3)', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari, { distanceM: 500 });
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(
    phone.text(/^You are 50\d m from Jakarta, outside its 100 m radius/),
  ).toBeVisible();

  await phone.tap('Mark Field duty');
  await phone.tap('Clock In');
  await expect(phone.text('Field duty needs a note')).toBeVisible();
  expect(await punchesOf(company, sari)).toEqual([]);

  await phone.page.getByLabel('Note for HR').fill('Delivery to Blok M');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText(/Under review.*field duty note/);
  expect(await punchesOf(company, sari)).toMatchObject([
    { status: 'flagged', note: 'Delivery to Blok M' },
  ]);
});

test('a mock location is blocked and shown to HR, and an honest retry succeeds (check 4)', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari, { mocked: true });
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(phone.text('Location could not be verified')).toBeVisible();
  expect(await punchesOf(company, sari)).toEqual([]);
  expect((await company.hr.call(signalCalls.attempts)).items).toMatchObject([
    { employeeId: sari.id },
  ]);

  await phone.setDevice({ mocked: false });
  await phone.tap('Try again');
  await expect(phone.text('Inside the radius')).toBeVisible();
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('Valid');
});

test('a Makassar phone at a Jakarta branch is blocked, and offered a correction (check 5)', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari, { timeZone: 'Asia/Makassar' });
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(
    phone.text(
      /time zone is Asia\/Makassar, but this branch uses Asia\/Jakarta/,
    ),
  ).toBeVisible();
  await phone.tap('Request a correction');
  await expect(
    phone.page.getByRole('textbox', { name: 'Work date' }),
  ).toHaveValue('2027-03-01');
  expect(await punchesOf(company, sari)).toEqual([]);
});

test('a first fix that is 20 km off gives way to the next ones', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire(), { distanceM: 20_000 });
  await openClock(phone);
  await phone.setDevice({ distanceM: 40 });
  await phone.tap('My current location');
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('Valid');
  expect((await company.hr.call(reviewCalls.punches)).items).toMatchObject([
    { hints: ['first_fix_wrong'] },
  ]);
});

test('someone who goes home with no in stores the out with a correction', async ({
  company,
  phone,
  travelTo,
}) => {
  const sari = await company.hire();
  await travelTo('2027-03-01 17:00');
  await phone.signIn(sari);
  await openClock(phone);
  await phone.tap('Going home? Clock Out');
  await phone.tap('Clock Out');
  await expect(phone.text(/Your in awaits approval/)).toBeVisible();
  expect(await punchesOf(company, sari)).toMatchObject([{ type: 'out' }]);
  expect((await sari.call(requestCalls.list)).items).toMatchObject([
    { type: 'correction', inAt: '2027-03-01T01:00:00.000Z' },
  ]);
});

test('a clock that is ten minutes slow is blocked with how to mend it', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire(), { clockSkewMin: -10 });
  await openClock(phone);
  await phone.tap('Clock In');
  await expect(phone.text("Your phone's clock is wrong")).toBeVisible();
  await expect(phone.text('Set the time automatically.')).toBeVisible();
});

test('offline, Clock In stores nothing, then or later (check 11)', async ({
  company,
  phone,
}) => {
  const sari = await company.hire();
  await phone.signIn(sari);
  await expect(phone.button('Clock In')).toBeVisible();
  await phone.page.context().setOffline(true);
  await openClock(phone);
  await Promise.all([
    phone.page.waitForEvent('requestfailed', request =>
      request.url().endsWith('/today'),
    ),
    phone.tap('Clock In'),
  ]);
  await expect(phone.text('Clocking needs a connection')).toBeVisible();

  await phone.page.context().setOffline(false);
  await expect(phone.text('Clocking needs a connection')).toBeHidden();
  expect(await punchesOf(company, sari)).toEqual([]);
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('Valid');
});

test('each location problem blocks clocking until its way out is taken', async ({
  company,
  phone,
}) => {
  await phone.signIn(await company.hire());
  await phone.setDevice({ locationPermission: 'blocked' });
  await openClock(phone);
  await expect(phone.text('Clocking needs your location')).toBeVisible();
  await expect(phone.button('Open settings')).toBeVisible();

  for (const [change, title] of [
    [
      { locationPermission: 'approximate', gps: 'switched_off' },
      'Precise location is off',
    ],
    [{ locationPermission: 'granted' }, 'Location is switched off'],
    [{ gps: 'timeout' }, 'Your location was not found'],
  ]) {
    await phone.setDevice(change);
    await phone.tap('My current location');
    await expect(phone.text(title)).toBeVisible();
    await expect(phone.button('Clock In')).toBeDisabled();
  }

  await phone.setDevice({ locationPermission: 'blocked', gps: 'on' });
  await phone.tap('My current location');
  await expect(phone.button('Open settings')).toBeVisible();
  await phone.setDevice({ locationPermission: 'granted' });
  await expect(phone.button('Clock In')).toBeEnabled();
});

test('a fix over a minute old must be refreshed', async ({
  company,
  phone,
  travelTo,
}) => {
  await phone.signIn(await company.hire());
  await openClock(phone);
  await travelTo('2027-03-01 08:05');
  await expect(phone.text('Your location is over a minute old')).toBeVisible();
  await expect(phone.button('Clock In')).toBeDisabled();
  await phone.tap('My current location');
  await phone.tap('Clock In');
  await expect(lastPunch(phone)).toContainText('08:05 WIB');
});

test.describe('when a punch gets no answer', () => {
  test.beforeEach(async ({ company, phone }) => {
    await phone.signIn(await company.hire());
    await openClock(phone);
  });

  /** Cuts the 15 s short: the browser's own timer fires as it would then. */
  const hurryTimeout = phone =>
    phone.page.evaluate(() => {
      const { set } = Object.getOwnPropertyDescriptor(
        XMLHttpRequest.prototype,
        'timeout',
      );
      const { send } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.send = function (body) {
        if (this.timeout === 15_000 && String(body).includes('challenge'))
          set.call(this, 500);
        send.call(this, body);
      };
    });

  test('one that was stored is reported as saved', async ({ phone }) => {
    await phone.page.route('**/punches', async route => {
      await route.fetch();
      await route.abort();
    });
    await phone.tap('Clock In');
    await expect(phone.text(/^Clocked in at/)).toBeVisible();
  });

  test('one that timed out unstored is reported, and sent again with the same id', async ({
    phone,
  }) => {
    const ids = [];
    await hurryTimeout(phone);
    await phone.page.route('**/punches', route => {
      if (ids.push(route.request().postDataJSON().id) > 1)
        return route.continue();
    });
    await phone.tap('Clock In');
    await expect(
      phone.text('The server did not save your punch in time. Try again.'),
    ).toBeVisible();
    await phone.tap('Clock In');
    await expect(lastPunch(phone)).toContainText('Valid');
    expect(ids).toEqual([ids[0], ids[0]]);
  });

  test('one that arrives late takes the person Home', async ({ phone }) => {
    let held;
    await hurryTimeout(phone);
    await phone.page.route(
      '**/punches',
      route => void (held = route.request()),
    );
    await phone.tap('Clock In');
    await expect(phone.text(/did not save your punch/)).toBeVisible();
    await phone.page.request.fetch(held);
    await expect(lastPunch(phone)).toContainText('Valid');
  });
});
