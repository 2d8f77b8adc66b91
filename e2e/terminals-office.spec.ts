import { terminalCalls } from '@attendance/contract';
import { hikvisionEvent } from '../apps/server/src/features/terminals/simulator';
import { addTerminal } from '../apps/server/test/terminals/site';
import { expect, expectAccessible, test } from './support';

const MARKUP = '<img src=x onerror=alert(1)>';

test('HR adds a Hikvision terminal, and the URL that it shows takes a scan', async ({
  server,
  company,
  page,
  openOffice,
}) => {
  await openOffice(company.hr, 'terminals');
  await expect(page.getByText('No terminals yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add terminal' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Name', { exact: true }).fill(MARKUP);
  for (const [label, option] of [
    ['Branch', 'Jakarta'],
    ['Brand', 'Hikvision'],
  ]) {
    await dialog.getByLabel(label, { exact: true }).first().click();
    await page.getByRole('option', { name: option }).click();
  }
  await dialog.getByLabel('Serial number').fill('DS K1T');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByText(/with no spaces/)).toBeVisible();
  await dialog.getByLabel('Serial number').fill('DS-K1T');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: MARKUP })).toBeVisible();

  const path = await page.getByText(/^\/push\//).textContent();
  await server.app.inject(
    hikvisionEvent(path, '21', '2027-03-01T07:50:00+07:00'),
  );
  await expect(page.getByText('Unknown PIN: 1 scan')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Held scans' }).click();
  await page
    .getByRole('row', { name: /07:50:00/ })
    .getByRole('button', { name: 'Set aside' })
    .click();
  await expect(page.getByText('No held scans')).toBeVisible();
});

test('HR previews a file, corrects its date order, imports it, maps its PINs and undoes it', async ({
  server,
  company,
  page,
  openOffice,
  travelTo,
}) => {
  const sari = await company.add({ fullName: 'Sari', employeeNumber: '7' });
  const joko = await company.add({ fullName: 'Joko' });
  const terminal = await addTerminal(server, company);
  await travelTo('2027-03-05 09:00');
  await openOffice(company.hr, 'terminals?tab=import');
  await page.getByLabel('The terminal that the file is from').first().click();
  await page.getByRole('option', { name: /Front door/ }).click();
  const choose = (name: string, text: string) =>
    page.locator('input[type=file]').setInputFiles({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    });

  await choose('report.xls', '<html><table>');
  await expect(page.getByText(/This is a web page/)).toBeVisible();
  await choose(
    'AGL_001.TXT',
    `EnNo\tName\tDateTime\n7\tSari\t03-02-2027 07:50:00AM\n21\t${MARKUP}\t03-02-2027 07:55:00AM\n22\t\tnever`,
  );
  await expect(page.getByText('3 Feb 2027')).toBeVisible();
  await page.getByText('Month first (12/31)').click();
  await expect(page.getByText('2 Mar 2027')).toBeVisible();
  await expect(page.getByText(/Row 4 · Rejected/)).toBeVisible();
  await expectAccessible(page);
  expect((await company.summary(sari)).punches).toEqual([]);
  await page.getByRole('button', { name: 'Import 2 scans' }).click();
  await expect(
    page.getByText('Imported. New: 2. Already here: 0. Held: 1.'),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'PINs' }).click();
  await expect(page.getByText(MARKUP)).toBeVisible();
  await page.getByLabel('Owner of PIN 21').first().fill('Jok');
  await page.getByRole('option', { name: /Joko/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Confirm 2 PINs' }).click();
  await expect(page.getByText('No PINs here')).toBeVisible();
  expect((await company.summary(joko)).punches).toMatchObject([
    { workDate: '2027-03-02' },
  ]);
  expect(await terminal.holds()).toEqual([]);

  await page.getByRole('tab', { name: 'Import a file' }).click();
  const undo = { name: 'Undo import' };
  await page
    .getByRole('row', { name: /AGL_001/ })
    .getByRole('button', undo)
    .click();
  await page.getByRole('dialog').getByRole('button', undo).click();
  await expect(
    page.getByText('Import undone. Scans removed: 2.'),
  ).toBeVisible();
  expect((await company.summary(joko)).punches).toEqual([]);
});

test('HR hands a PIN over from a date, and leaves a doubtful suggestion for later', async ({
  server,
  company,
  page,
  openOffice,
  travelTo,
}) => {
  const sari = await company.add({ fullName: 'Sari', employeeNumber: '7' });
  const joko = await company.add({ fullName: 'Joko' });
  await company.add({ fullName: 'Wati' });
  const terminal = await addTerminal(server, company);
  await travelTo('2027-03-05 09:00');
  await terminal.iclock('cdata?table=OPERLOG', 'USER PIN=21\tName=Wati');
  await terminal.push(['7 03-01 07:50', '7 03-04 07:50', '21 03-04 07:55']);
  await openOffice(company.hr, 'terminals?tab=pins');

  await page.getByLabel('Owner of PIN 7').first().fill('Jok');
  await page.getByRole('option', { name: /Joko/ }).click();
  await page
    .getByRole('row', { name: /Same name/ })
    .getByLabel('Decide later')
    .click();
  await page.getByRole('tab', { name: 'Held scans' }).click();
  await expect(page.getByRole('row', { name: /07:55/ })).toBeVisible();
  await page.getByRole('tab', { name: 'PINs' }).click();
  await expect(page.getByText('For later')).toBeVisible();

  const from = page.getByLabel('New owner from');
  const confirm = page.getByRole('button', { name: 'Confirm 1 PIN' });
  await from.pressSequentially('0303');
  await confirm.click();
  await expect(page.getByText('This is not a whole date')).toBeVisible();
  await expectAccessible(page);
  await from.fill('2027-03-03');
  await confirm.click();
  await expect(confirm).toBeHidden();
  const datesOf = async person =>
    (await company.summary(person)).punches.map(punch => punch.workDate);
  expect(await datesOf(sari)).toEqual(['2027-03-01']);
  expect(await datesOf(joko)).toEqual(['2027-03-04']);
  expect(await terminal.holds()).toEqual(['unknown_pin']);
});

test('a form does not save a half-typed date as a blank one', async ({
  server,
  company,
  page,
  openOffice,
}) => {
  const terminal = await addTerminal(server, company, {
    startsOn: '2027-03-01',
  });
  await openOffice(company.hr, `terminals/${terminal.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Count scans from').press('Backspace');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This is not a whole date')).toBeVisible();
  expect((await terminal.read()).startsOn).toBe('2027-03-01');
});

test('HR trusts a new address, and removes a leaver from the terminal after confirming', async ({
  server,
  company,
  page,
  openOffice,
  travelTo,
}) => {
  await company.add({
    fullName: 'Sari',
    employeeNumber: '7',
    leaveDate: '2027-03-01',
  });
  const terminal = await addTerminal(server, company);
  await travelTo('2027-03-02 09:00');
  await terminal.iclock('getrequest');
  await terminal.push(['7 03-01 07:50'], '198.51.100.7');
  await openOffice(company.hr, 'terminals');
  await expect(page.getByText('New address 198.51.100.7')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Front door/ }).click();
  await page.getByRole('button', { name: 'Trust this address' }).click();
  await expect(
    page.getByText('Scans applied: 1. Still held: 0.'),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Commands' }).click();
  await page.getByRole('button', { name: 'Remove leavers' }).click();
  await expect(page.getByRole('dialog')).toContainText('Sari (7)');
  expect(
    (await company.hr.call(terminalCalls.commands, { params: terminal.params }))
      .items,
  ).toEqual([]);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(
    page.getByRole('row', { name: /Sari \(7\).*Waiting/ }),
  ).toBeVisible();
  expect(await terminal.iclock('getrequest')).toMatch(
    /DATA DELETE USERINFO PIN=7\n$/,
  );
});
