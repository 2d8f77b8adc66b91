import { zktecoRequest } from '../apps/server/src/features/terminals/simulator';
import { addTerminal } from '../apps/server/test/terminals/site';
import { expect, expectAccessible, test, type Phone } from './support';
import { lastPunch } from './support/clocking';

test.use({ now: '2027-03-01 09:00' });

async function openTerminals(phone: Phone, hr) {
  await phone.signIn(hr);
  await phone.tap(/^Admin/);
  await phone.tap(/^Terminals/);
}

test("HR registers a terminal that is calling, and its first scan appears on the employee's Home", async ({
  server,
  company,
  phone,
  newPhone,
}) => {
  const sari = await company.hire({ employeeNumber: '7' });
  const sarisPhone = await newPhone();
  await sarisPhone.signIn(sari);
  await openTerminals(phone, company.hr);
  await expect(phone.text('No terminals yet')).toBeVisible();

  const serial = `X100-${Date.now()}`;
  await server.app.inject(zktecoRequest(serial, 'cdata?options=all'));
  await expect(
    phone.text(`${serial} is calling, but is not registered`),
  ).toBeVisible();
  await phone.tap('Register');
  await expect(phone.page.getByLabel('Serial number')).toHaveValue(serial);
  await phone.page.getByLabel('Name', { exact: true }).fill('Front door');
  await phone.tap(/^Branch/);
  await phone.tap(/^Jakarta/);
  await expectAccessible(phone.page);
  await phone.tap('Save');
  await expect(phone.text('Not heard from')).toBeVisible();
  await expect(phone.text(new URL(server.url).port)).toBeVisible();
  await expect(phone.text(/cannot reach 127\.0\.0\.1/)).toBeVisible();

  await server.app.inject(
    zktecoRequest(serial, 'cdata?table=ATTLOG', '7\t2027-03-01 07:58:11\t0\t1'),
  );
  await expect(phone.text('Online')).toBeVisible();
  await expect(phone.text('1 PIN to confirm')).toBeVisible();
  await expect(lastPunch(sarisPhone)).toContainText('07:58');
  await expectAccessible(phone.page);
});

test('HR maps PINs in bulk, trusts a new address and releases a scan dated ahead', async ({
  server,
  company,
  phone,
}) => {
  const people = [
    await company.add({ fullName: 'Joko Susilo' }),
    await company.add({ fullName: 'Wati' }),
  ];
  const terminal = await addTerminal(server, company);
  await terminal.iclock('cdata?table=OPERLOG', 'USER PIN=21\tName=JOKO SUSILO');
  await terminal.push(['21 03-01 07:50', '22 03-01 07:55', '22 03-01 17:00']);
  await terminal.push(['21 03-01 08:50'], '198.51.100.7');
  await openTerminals(phone, company.hr);
  await phone.tap(/^Front door/);

  await phone.tap('Review PINs');
  await expect(phone.button(/^Joko Susilo.*Same name/)).toBeVisible();
  await phone.tap(/^Choose an employee/);
  await phone.tap(/^Wati/);
  await expectAccessible(phone.page);
  await phone.tap(/^Joko Susilo/);
  await phone.tap('Decide later');
  await phone.tap('Confirm 1 PIN');
  await expect(phone.button(/^Wati/)).toBeHidden();
  await phone.tap(/^Choose an employee.*For later/);
  await phone.tap(/^Joko Susilo/);
  await phone.tap('Confirm 1 PIN');
  await expect(phone.text('No PINs here')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Trust its range (198.51.100.0/24)');
  await expect(phone.text(/^New address/)).toBeHidden();
  await phone.tap(/^Held scans/);
  await phone.tap(/^PIN 22.*Dated ahead/);
  await expectAccessible(phone.page);
  await phone.tap('Count them');
  await expect(phone.text('No held scans')).toBeVisible();
  for (const person of people)
    expect((await company.summary(person)).punches).toHaveLength(2);
});

test('HR sees a silent terminal and its changed clock, and asks it again for dates', async ({
  server,
  company,
  phone,
  travelTo,
}) => {
  const terminal = await addTerminal(server, company);
  await terminal.iclock(
    'cdata?table=OPERLOG',
    'OPLOG 21\t0\t2027-03-01 07:00:00\t0',
  );
  await travelTo('2027-03-01 12:00');
  await openTerminals(phone, company.hr);
  await phone.tap(/^Front door.*Silent.*clock was changed/);
  await phone.tap('I have checked it');
  await expect(phone.text(/clock was changed/)).toBeHidden();
  await phone.tap('Log');
  await expect(phone.text('Clock set')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Commands');
  await phone.tap('Ask again for dates');
  await phone.page.getByLabel('From', { exact: true }).fill('2027-02-01');
  await phone.tap('Send');
  await expect(phone.text('Waiting')).toBeVisible();
  expect(await terminal.iclock('getrequest')).toContain(
    'StartTime=2027-02-01 00:00:00',
  );
  await expect(phone.text(/^Sent$/)).toBeVisible();
  await expectAccessible(phone.page);
});

test('a lone scan at the end of a shift shows as an out, and not as being at work', async ({
  server,
  company,
  phone,
  travelTo,
}) => {
  const sari = await company.hire({ employeeNumber: '7' });
  const terminal = await addTerminal(server, company);
  await travelTo('2027-03-01 17:10');
  await terminal.push(['7 03-01 17:05']);
  await phone.signIn(sari);
  await expect(lastPunch(phone)).toContainText(/Out · .*17:05/);
  await expect(phone.text(/^Working$/)).toHaveCount(0);
  await phone.tap('Summary');
  await expect(phone.text('Out 17:05 WIB')).toBeVisible();
});

test('every unregistered terminal can be reached, on the phone and in the back office', async ({
  server,
  company,
  phone,
  page,
  openOffice,
}) => {
  for (const number of [1, 2, 3, 4, 5]) {
    await server.app.inject(zktecoRequest(`NEW${number}`, 'cdata?options=all'));
  }
  await openTerminals(phone, company.hr);
  await openOffice(company.hr, 'terminals');
  for (const screen of [phone.page, page]) {
    const register = screen.getByRole('button', {
      name: 'Register',
      exact: true,
    });
    await expect(register).toHaveCount(3);
    await screen
      .getByRole('button', { name: 'Show all 5 unregistered' })
      .click();
    await expect(register).toHaveCount(5);
    await register.last().click();
    await expect(screen.getByLabel('Serial number')).toHaveValue(/^NEW\d$/);
  }
});
