import { companyCalls, rosterCalls } from '@attendance/contract';
import { expect, expectAccessible, test } from './support';
import { choose, csvFile, dialog } from './support/office';

const button = (scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
const press = (scope, name: string | RegExp) => button(scope, name).click();

test('a manager rotates two crews on a narrow screen, changes a day, and extends the rotation', async ({
  company,
  page,
  openOffice,
}) => {
  const manager = await company.hire({ role: 'approver' });
  for (const fullName of ['Agus', 'Budi'])
    await company.add({ fullName, managerId: manager.id });
  await page.setViewportSize({ width: 360, height: 740 });
  await openOffice(manager, 'roster?from=2027-03-08');
  await page.getByRole('checkbox', { name: /^Agus/ }).check();
  await page.getByLabel('Search by name or number').fill('budi');
  await expect(button(page, 'Assign shift')).toBeDisabled();
  await page.getByLabel('Search by name or number').fill('');
  await expect(page.getByRole('checkbox', { name: /^Agus/ })).not.toBeChecked();

  await press(page, 'Select all');
  await press(page, 'Rotation');
  await expectAccessible(page);
  await press(page, 'Apply rotation');
  await press(page, /^Budi, 9 Mar 2027: Night/);
  await press(dialog(page), 'Day off');
  await expect(button(page, 'Budi, 9 Mar 2027: Day off')).toBeVisible();
  await expect(
    page.getByRole('table', { name: 'People per shift' }),
  ).toContainText('Night1–111');
  await expect(button(page, /^Budi, 14 Mar/)).toBeInViewport({ ratio: 0.95 });
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Rotations' }).click();
  await press(page, /^Rotation Jakarta/);
  await page.getByLabel('Filled until').fill('2027-04-25');
  await press(page, 'Save');
  await expect(page.getByText('Roster saved: 14 days set.')).toBeVisible();
});

test('HR imports a sheet with its own codes after a preview, and prints the week on one page', async ({
  company,
  page,
  openOffice,
}) => {
  for (let n = 0; n < 60; n++) await company.add();
  await openOffice(company.hr, 'roster');
  await press(page, 'Sheet and print');
  await page.getByRole('menuitem', { name: 'Import a sheet' }).click();
  await page
    .locator('input[type=file]')
    .setInputFiles(csvFile(['Nama;4;5', 'Person 1;MLM;L', 'Nobody;MLM;L']));
  await choose(page, 'MLM', /^Night/);
  await expect(dialog(page)).toContainText(
    '4 Mar 2027 – 5 Mar 2027: 1 person found, 2 days to change.',
  );
  await expect(dialog(page)).toContainText(
    'Row 3: "Nobody" is not among your people',
  );
  await press(page, 'Save the roster');
  await expect(button(page, /^Person 1, 4 Mar 2027: Night/)).toBeVisible();

  await page.evaluate(() => void (window.print = () => undefined));
  await press(page, 'Sheet and print');
  await page.getByRole('menuitem', { name: 'Print the week' }).click();
  await expect(page.locator('.print-only')).toBeAttached();
  // Printing lays the page out again, at the paper's width.
  await page.setViewportSize({ width: 720, height: 1000 });
  await expect(button(page, 'Sheet and print')).toHaveText('');
  await expect(page.locator('.print-only tbody tr')).toHaveCount(61);
  const pdf = await page.pdf({
    format: 'A4',
    margin: { top: '15mm', bottom: '15mm' },
  });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('planned hours survive a rename and a new grace and can be cancelled, and a recount is asked about', async ({
  company,
  page,
  openOffice,
}) => {
  await (await company.hire()).clock('in');
  await openOffice(company.hr, 'shifts');
  await press(page, 'Day');
  await page.getByLabel('End', { exact: true }).fill('15:00');
  await page.getByLabel('New times apply from').fill('2027-04-01');
  await page.getByLabel('Until (optional)').fill('2027-04-29');
  await press(page, 'Save');
  await press(page, 'Day');
  await page.getByLabel('Name').fill('Office');
  await press(page, 'Save');
  const row = page.getByRole('row', { name: /^Office/ });
  await expect(row).toContainText(
    /08:00–17:00.*From 1 Apr 2027: 08:00–15:00.*From 30 Apr 2027: 08:00–17:00/,
  );
  await press(page, 'Office');
  await page.getByLabel('Grace (minutes)').fill('15');
  await page.getByLabel('New times apply from').fill('2027-04-01');
  await press(page, 'Save');
  await expect(row).toContainText(/From 1 Apr 2027: 08:00–15:00; .*15/);
  await press(row, 'Cancel the change of 1 Apr 2027');
  await press(page, 'Cancel the change');
  await expect(row).not.toContainText('From');

  await press(page, 'Office');
  await page.getByLabel('With a break').check();
  await dialog(page).getByText('Fri', { exact: true }).click();
  await page
    .getByRole('group', { name: 'Fri', exact: true })
    .getByLabel('End', { exact: true })
    .fill('15:00');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(
    page.getByText('This recounts 1 day that 1 person already worked'),
  ).toBeVisible();
  await press(page, 'Yes, save');
  await expect(row).toContainText('Fri 08:00–15:00 · Break 12:00–13:00');
});

test("a branch's latitude keeps its sign as it is typed, and a zone that does not fit is asked about", async ({
  company,
  page,
  openOffice,
}) => {
  await openOffice(company.hr, 'branches');
  await press(page, 'Add branch');
  await page.getByLabel('Name').fill('Palu');
  await page.getByLabel('Latitude').pressSequentially('-0.9471');
  await page.getByLabel('Longitude').pressSequentially('119.43');
  await expect(page.getByRole('textbox', { name: 'Time zone' })).toHaveValue(
    /^WITA/,
  );
  await choose(page, 'Time zone', /^WIB/);
  await press(page, 'Save');
  await expect(
    page.getByText('Longitude 119.43 lies in WITA, not WIB'),
  ).toBeVisible();
  await press(page, 'Back');
  await choose(page, 'Time zone', /^WITA/);
  await press(page, 'Save');
  await expect(page.getByRole('row', { name: /Palu/ })).toBeVisible();
  expect((await company.hr.call(companyCalls.branches)).items[1]).toMatchObject(
    { lat: -0.9471, timeZone: 'Asia/Makassar' },
  );
});

test('HR takes up a cuti bersama date', async ({
  company,
  page,
  openOffice,
}) => {
  await openOffice(company.hr, 'holidays');
  await expect(page.getByText('2027 has no holidays')).toBeVisible();
  await press(
    page.getByRole('row', { name: /Cuti bersama Imlek/ }),
    'Close on this day',
  );
  await expect(page.getByRole('table', { name: 'Holidays' })).toContainText(
    'Cuti bersama Imlek',
  );
  expect((await company.hr.call(rosterCalls.holidays)).items).toMatchObject([
    { date: '2027-02-05' },
  ]);
  await expectAccessible(page);
});

test('HR creates a 24-hour shift on the phone and assigns it', async ({
  company,
  phone,
}) => {
  const sari = await company.add({ fullName: 'Sari' });
  await phone.signIn(company.hr);
  await phone.tap(/^Admin/);
  await phone.tap(/^Shifts/);
  await expect(phone.text('2027 has no holidays')).toBeVisible();
  await phone.tap('New shift');
  await phone.page.getByLabel('Name').fill('day');
  await phone.page.getByLabel('Start').fill('17:00');
  await phone.tap('Save');
  await expect(
    phone.text(/^The shift Day already has that name/),
  ).toBeVisible();
  await phone.page.getByLabel('Name').fill('Guard');
  await phone.tap('Save');

  await phone.tap('Assign shift');
  await phone.tap(/^Employees:/);
  await phone.tap(/^Sari/);
  await phone.tap(/^Done/);
  await phone.page
    .getByLabel('Shift', { exact: true })
    .selectOption({ label: 'Guard 17:00–17:00 (24 hours)' });
  await expectAccessible(phone.page);
  await phone.tap('Save');
  await expect(phone.text('Roster saved: 5 days set.')).toBeVisible();
  const { days } = await company.summary(sari);
  expect(days.slice(4, 8).map(day => day.shiftName)).toEqual([
    'Guard',
    null,
    null,
    'Day',
  ]);
});

test("Home leads a manager to the roster, follows a change to the coming week, and the month's schedule opens offline", async ({
  company,
  phone,
}) => {
  const sari = await company.hire({ role: 'approver' });
  await phone.signIn(sari);
  const opened = phone.page.context().waitForEvent('page');
  await phone.tap("Open the team's roster");
  await expect(await opened).toHaveURL(/office\/roster/);
  await company.assign(sari, ['2027-03-06'], company.night.id);
  await expect(
    phone.button(/^Next seven days.*Saturday 22:00–06:00/),
  ).toBeVisible();

  await phone.page.route('**/schedule?*', route => route.abort());
  await phone.page.reload();
  await phone.tap(/^Next seven days/);
  await expect(
    phone.page.getByRole('listitem').filter({ hasText: 'Night' }),
  ).toContainText('22:00–06:00 (next day)');
  await expectAccessible(phone.page);
});
