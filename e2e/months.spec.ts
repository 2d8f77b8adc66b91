import { companyCalls } from '@attendance/contract';
import { datesIn, isoWeekday } from '@attendance/rules';
import { readFile } from 'node:fs/promises';
import { work } from '../apps/server/test/months/payroll';
import { ask, leave } from '../apps/server/test/requests/team';
import { setTime } from '../apps/server/test/support/world';
import { expect, expectAccessible, test } from './support';

const figure = (phone, caption: string, value: number) =>
  phone.page.getByRole('group', { name: `${caption}: ${value}`, exact: true });

test.describe('on the phone', () => {
  test('20 valid days with two late arrivals show 20 present days and 45 late minutes', async ({
    company,
    newPhone,
  }) => {
    const sari = await company.hire();
    const dates = datesIn({ from: '2027-03-01', to: '2027-03-26' }).filter(
      date => isoWeekday(date) < 6,
    );
    for (const [index, date] of dates.entries()) {
      const day = date.slice(5);
      await work(
        sari,
        `${day} ${['08:25', '08:40'][index] ?? '07:55'}`,
        `${day} 17:00`,
      );
    }
    setTime('2027-03-26 18:00');
    const phone = await newPhone();
    await phone.signIn(sari);
    await phone.tap('Summary');
    await expect(figure(phone, 'Days present', 20)).toBeVisible();
    await expect(figure(phone, 'Late minutes', 45)).toBeVisible();

    await phone.tap(/30 min late/);
    await expect(phone.text('Clock In · 08:40 WIB')).toBeVisible();
    await expectAccessible(phone.page);
  });

  test("only the last picked month's figures show when replies come out of order", async ({
    company,
    newPhone,
  }) => {
    const sari = await company.hire();
    await work(
      sari,
      '03-01 08:25',
      '03-01 17:00',
      '04-01 08:50',
      '04-01 17:00',
    );
    setTime('2027-05-03 07:00');
    const phone = await newPhone();
    await phone.signIn(sari, { theme: 'light' });
    await phone.tap('Summary');
    const held = [];
    await phone.page.route(/summary\?month=2027-0[34]/, async route => {
      held.push({ route, response: await route.fetch() });
    });
    for (const [index, step] of [
      'Previous',
      'Previous',
      'Next',
      'Previous',
    ].entries()) {
      await phone.tap(`${step} month`);
      await expect.poll(() => held.length).toBe(index + 1);
    }
    await expect(phone.text('Late minutes')).toBeHidden();

    const [april, march, aprilAgain, marchAgain] = held;
    for (const { route, response } of [marchAgain, march, aprilAgain, april])
      await route.fulfill({ response });
    await expect(phone.text('March 2027')).toBeVisible();
    await expect(figure(phone, 'Late minutes', 15)).toBeVisible();
    await expect(figure(phone, 'Late minutes', 40)).toBeHidden();
    await expectAccessible(phone.page);
  });

  test('once HR closes a month, an edit of a request dated in it is refused', async ({
    company,
    newPhone,
  }) => {
    const sari = await company.hire({ fullName: 'Sari' });
    await ask(sari, leave('2027-03-09'));
    setTime('2027-04-02 09:00');
    const phone = await newPhone();
    await phone.signIn(sari);
    await phone.tap('Requests');
    await phone.tap(/Annual leave/);
    await phone.tap('Edit');
    await phone.page.getByLabel('Reason').fill('A different family matter');

    const hr = await newPhone();
    await hr.signIn(company.hr);
    await hr.tap(/^Admin/);
    await hr.tap(/^Month close/);
    await hr.tap(/^Pending requests/);
    await expect(hr.text('Sari, 9 Mar')).toBeVisible();
    await expectAccessible(hr.page);
    await hr.tap('Close month');
    await hr.page.getByRole('switch', { name: /unsettled/ }).check();
    await hr.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Close month' })
      .click();
    await expect(hr.text(/Closed by Hana HR/)).toBeVisible();
    const download = hr.page.waitForEvent('download');
    await hr.tap('Export and share');
    expect((await download).suggestedFilename()).toBe(
      'attendance-2027-03.xlsx',
    );

    await phone.tap(/^(Save|Submit|Send)/);
    await expect(
      phone.page.getByRole('alert').filter({ hasText: 'This month is closed' }),
    ).toBeVisible();
  });

  test("a manager sees a report's punch arrive, and opens their month", async ({
    company,
    phone,
  }) => {
    const made = await company.hire({ role: 'approver' });
    const sari = await company.hire({ fullName: 'Sari', managerId: made.id });
    await phone.signIn(made);
    await phone.tap('Team today');
    await expect(phone.button(/Sari.*Day/)).toBeVisible();
    await sari.clock('in');
    await expect(phone.button(/Sari.*07:5\d/)).toBeVisible();
    await expectAccessible(phone.page);
    await phone.tap(/Sari.*07:5\d/);
    await expect(figure(phone, 'Days present', 0)).toBeVisible();
  });
});

test.describe('in the back office', () => {
  const press = (scope, name: string | RegExp) =>
    scope.getByRole('button', { name, exact: true }).click();

  test.describe('in April', () => {
    test.use({ now: '2027-04-02 09:00' });

    test('HR reads the recap, closes, exports and reopens', async ({
      company,
      page,
      openOffice,
    }) => {
      await company.hr.call(companyCalls.update, {
        body: { startsOn: '2027-03-01' },
      });
      const name = '<img src=x onerror=alert(1)>';
      await work(
        await company.hire({ fullName: name }),
        '03-01 08:25',
        '03-01 17:00',
        '03-02 08:00',
      );
      setTime('2027-04-02 09:00');
      await openOffice(company.hr, 'months?month=2027-03');
      await press(page, `${name}, 1 Mar 2027: Present, 15 min late`);
      await expect(
        page.getByRole('row', { name: /Clock In 08:25 WIB/ }),
      ).toBeVisible();
      await page.keyboard.press('Escape');
      await expectAccessible(page);
      await page.getByRole('tab', { name: 'By branch' }).click();
      await expect(
        page.getByRole('row', { name: /^Jakarta 1 1 15 21/ }),
      ).toBeVisible();
      await expectAccessible(page);

      await page.getByRole('tab', { name: 'Report' }).click();
      await page.getByLabel('Last date').fill('2027-03-05');
      await expect(
        page.getByRole('row', { name: /Jakarta 1 1 15 3 0 0$/ }),
      ).toBeVisible();
      await expectAccessible(page);

      await page.getByRole('tab', { name: 'Close and export' }).click();
      await expect(page.getByText('The out is missing.')).toBeVisible();
      await expectAccessible(page);
      await press(page, 'Close month');
      const dialog = page.getByRole('dialog');
      await press(dialog, 'Close month');
      await expect(dialog).toContainText('still unsettled in this month: 1');
      await dialog.getByRole('checkbox').check();
      await press(dialog, 'Close month');
      await expect(page.getByText(/Closed by Hana HR/)).toBeVisible();

      await page.getByRole('textbox', { name: 'Format' }).click();
      await page.getByRole('option', { name: 'JSON' }).click();
      const download = page.waitForEvent('download');
      await press(page, 'Download');
      const { items } = JSON.parse(
        await readFile(await (await download).path(), 'utf8'),
      );
      expect(items[0]).toMatchObject({
        fullName: name,
        presentDays: 1,
        lateMinutes: 15,
        locked: true,
      });

      await press(page, 'Reopen month');
      await dialog.getByLabel('Reason').fill('A late sick note');
      await press(dialog, 'Reopen month');
      await expect(
        page.getByRole('heading', { name: 'Before you close' }),
      ).toBeVisible();
    });
  });

  test('HR mends an absence from the recap, and takes that back', async ({
    company,
    page,
    openOffice,
    travelTo,
  }) => {
    await company.add({ fullName: 'Sari' });
    await travelTo('2027-03-02 07:00');
    await openOffice(company.hr, 'months?only=absences');
    await press(page, 'Sari, 1 Mar 2027: Absent');
    await press(page, 'Type a time');
    await page.getByLabel('Time in').fill('08:30');
    await page.getByLabel('Time out').fill('00:30');
    await expect(page.getByText('out 00:30 (2 Mar)')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Apply to 1' }).dblclick();
    await expect(page.getByText('20 min late · Corrected')).toBeVisible();

    await press(page, 'Attendance correction: Approved');
    await press(page, 'Revoke approval');
    const last = page.getByRole('dialog').last();
    await last.getByLabel('Reason').fill('The wrong person');
    await press(last, /^Revoke/);
    await expect(page.getByLabel('Sari, 1 Mar 2027: Absent')).toBeAttached();
  });

  test('Today names who is overdue, on a phone too', async ({
    company,
    page,
    openOffice,
    travelTo,
  }) => {
    const made = await company.hire({ role: 'approver', defaultShiftId: null });
    await company.add({ fullName: 'Sari', managerId: made.id });
    await travelTo('2027-03-01 08:40');
    await page.setViewportSize({ width: 360, height: 740 });
    await openOffice(made);
    await expect(page.getByRole('group', { name: 'Jakarta' })).toHaveText(
      /Sari · Day4\d min/,
    );
    const tooWide = (element: Element) =>
      element.scrollWidth > element.clientWidth;
    for (const frame of [
      page.locator('html'),
      page.getByRole('group', { name: 'Branches today' }),
    ])
      expect(await frame.evaluate(tooWide)).toBe(false);
    await expectAccessible(page);
  });

  test('HR issues an API key and revokes it', async ({
    company,
    page,
    openOffice,
    server,
  }) => {
    await openOffice(company.hr, 'api-keys');
    await press(page, 'Issue a key');
    await page.getByLabel('Name').fill('Payroll');
    await press(page.getByRole('dialog'), 'Issue a key');
    const token = await page
      .getByRole('textbox', { name: 'Key', exact: true })
      .inputValue();
    const status = async () =>
      (
        await fetch(`${server.url}/admin/months/2027-03/export?format=json`, {
          headers: { authorization: `Bearer ${token}` },
        })
      ).status;
    expect(await status()).toBe(200);
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await press(page, 'Revoke');
    await press(page.getByRole('dialog'), 'Revoke');
    await expect(page.getByText('No keys yet')).toBeVisible();
    expect(await status()).toBe(401);
  });
});
