import {
  approvalCalls,
  requestCalls,
  terminalCalls,
  companyCalls,
} from '@attendance/contract';
import { execFileSync } from 'node:child_process';
import readWorkbook from 'read-excel-file/node';
import { buildApp } from '../apps/server/src/entry/app';
import { openStorage } from '../apps/server/src/platform/storage';
import {
  XLSX_MIME,
  writeXlsx,
} from '../apps/server/src/platform/spreadsheets/write';
import { patient } from '../apps/server/test/fraud/support';
import { slipLink } from '../packages/client/src/slip-link';
import { Actor, iso, setTime } from '../apps/server/test/support/world';
import { PASSWORD, expect, test as base } from './support';
import { choose, csvFile, dialog, menuLink } from './support/office';
import { pairKiosk } from './support/kiosk';
import { fill, startRequest } from './support/phone-requests';

const HR_EMAIL = 'hana@toko.example';
/** The weekdays of March 2027, less Nyepi, the two days of Idulfitri and Good Friday. */
const WORKDAYS = [
  1, 2, 3, 4, 5, 9, 12, 15, 16, 17, 18, 19, 22, 23, 24, 25, 29, 30, 31,
];
const NUMBERS = Array.from({ length: 50 }, (_, index) => index + 1);
/** Number 2 clocks by phone, and everyone else at their branch's terminal. Number 3 makes the first punch, at a kiosk. */
const SARI = 2;
const AT_THE_KIOSK = 3;

const two = (value: number) => String(value).padStart(2, '0');
const march = (day: number) => `2027-03-${two(day)}`;
const branchOf = (number: number) => (number <= 25 ? 'Jakarta' : 'Makassar');
const daysWorked = (number: number) =>
  WORKDAYS.filter(day => (number + day) % 17 !== 0);
/** Minutes after 07:50. The grace ends at 20. */
const arrival = (number: number, day: number) => (number * day) % 37;

function scansOn(number: number, day: number) {
  if (!daysWorked(number).includes(day)) return [];
  const minutes = 7 * 60 + 50 + arrival(number, day);
  const came = `${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`;
  return number === AT_THE_KIOSK && day === 1 ? ['17:05'] : [came, '17:05'];
}

const scanningAt = (branch: string) =>
  NUMBERS.filter(number => number !== SARI && branchOf(number) === branch);

const JAKARTA_PUSH = scanningAt('Jakarta')
  .flatMap(number =>
    WORKDAYS.flatMap(day =>
      scansOn(number, day).map(
        time => `${number}\t${march(day)} ${time}:30\t0\t1`,
      ),
    ),
  )
  .join('\n');

/** In the layout of the standard report that a terminal writes to a USB stick. */
async function makassarReport() {
  const days = NUMBERS.slice(0, 31);
  const buffer = await writeXlsx([
    {
      name: 'Lap. Log Absen',
      columns: days.map(day => ({
        title: day === 1 ? 'Lap. Detail Absensi' : '',
        kind: 'text',
      })),
      rows: [
        ['Waktu Absen', null, `${march(1)} ~ ${march(31)}`],
        days,
        ...scanningAt('Makassar').flatMap(number => [
          [
            'ID:',
            null,
            String(number),
            'Nama:',
            null,
            `Karyawan ${two(number)}`,
          ],
          days.map(day => scansOn(number, day).join('') || null),
        ]),
      ],
    },
  ]);
  return { name: '1_StandardReport.xlsx', mimeType: XLSX_MIME, buffer };
}

/** Present days, late minutes, absences, leave days and overtime hours, worked out without the product's rules. */
function expectedFigures(number: number) {
  if (number === SARI) return [17, 25, 0, 2, 2];
  const days = daysWorked(number);
  const late = days.reduce(
    (sum, day) => sum + Math.max(0, arrival(number, day) - 20),
    0,
  );
  return [days.length, late, WORKDAYS.length - days.length, 0, 0];
}

/** No emails, a manager by name, and dates as each was typed, if at all. */
const CLERKS_LIST = csvFile([
  '\uFEFFDATA KARYAWAN TOKO UJI;;;;;;',
  '',
  'No;NAMA;Tgl. Masuk;cabang;No. Karyawan;Atasan;Sisa Cuti',
  ...NUMBERS.toReversed().flatMap(number => {
    const joined = ['5 Agustus 2024', '13/01/2025', '2-Nop-23', ''][number % 4];
    const manager = number === 1 ? '' : 'Karyawan 01';
    const row = `${number}; Karyawan ${two(number)} ;${joined};${branchOf(number).toUpperCase()};${number};${manager};7`;
    return number % 20 === 0 ? [row, ';;;;;;'] : [row];
  }),
]);

/** A server on the folder that `init` makes. It runs in this process, so that the test can move its clock. */
const test = base.extend({
  async server({ now }, use, { outputDir: data }) {
    setTime(now);
    const init = [
      'init',
      '--data',
      data,
      '--company',
      'Toko Uji',
      '--name',
      'Hana',
      '--email',
      HR_EMAIL,
      '--json',
    ];
    const printed = execFileSync(
      process.execPath,
      [
        '--import',
        'tsx',
        '--import',
        './apps/server/test/support/clock.js',
        'apps/server/src/entry/cli/main.ts',
        ...init,
      ],
      {
        env: { ...process.env, DATABASE_URL: '', TEST_NOW: now },
        encoding: 'utf8',
      },
    );
    const storage = await openStorage({ data });
    const app = await buildApp(storage, {
      pages: `${process.cwd()}/dist`,
      logger: { level: 'error' },
    });
    await use({
      app,
      url: await app.listen({ host: '127.0.0.1', port: 0 }),
      ...JSON.parse(printed),
    });
    app.server.closeAllConnections();
    await app.close();
    await storage.db.close();
    setTime();
  },
});

test.use({ now: '2027-03-01 05:00' });

test('a new customer lives a whole month, from init to the payroll file', async ({
  page,
  server,
  newPhone,
  travelTo,
}) => {
  test.slow();
  patient(server);
  const form = dialog(page);
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const confirm = async (name = 'Save') => {
    await press(name);
    await expect(form).toHaveCount(0);
  };

  await test.step('activate, and follow the checklist', async () => {
    await page.goto('/');
    await press('I have an activation code');
    await page.getByLabel('Email').fill(HR_EMAIL);
    await page.getByLabel('Activation code').fill(server.activationCode);
    await page.getByLabel('New password').fill(PASSWORD);
    await press('Activate');
    await page.getByRole('link', { name: 'Add your branches' }).click();
    for (const [name, lat, lng, zone] of [
      ['Jakarta', '-6.2', '106.8', 'WIB'],
      ['Makassar', '-5.14', '119.41', 'WITA'],
    ]) {
      await press('Add branch');
      await form.getByLabel('Name').fill(name);
      await form.getByLabel('Latitude').pressSequentially(lat);
      await form.getByLabel('Longitude').pressSequentially(lng);
      await choose(page, 'Time zone', zone);
      await confirm();
    }
    await menuLink(page, 'Shifts').click();
    await press('New shift');
    await form.getByLabel('Name').fill('Kantor');
    await form.getByLabel('Start', { exact: true }).fill('08:00');
    await form.getByLabel('End', { exact: true }).fill('17:00');
    await form.getByLabel('Grace').fill('10');
    await confirm();
  });

  const [managersSlip, sarisSlip] =
    await test.step('import 50 people, and take their slips', async () => {
      await menuLink(page, 'Today').click();
      await page.getByRole('link', { name: 'Add employees' }).click();
      await page.locator('input[type=file]').setInputFiles(CLERKS_LIST);
      await page.getByLabel('Join date for new people').fill('2026-01-05');
      await expect(page.getByText('50 to add and 0 to update')).toBeVisible();
      await press('Save all');
      await press('Activation slips');
      await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
      const printout = await page.locator('.print-only').textContent();
      await confirm('Done');
      return ['01', '02'].map(number => {
        const [, login, code] = new RegExp(
          `Karyawan ${number}.*?Email(.*?)Activation code([\\d ]{9})`,
        ).exec(printout);
        return { login, code };
      });
    });

  await test.step('roster everyone for March', async () => {
    await menuLink(page, 'Roster').click();
    await press('Select all');
    await press('Assign shift');
    await choose(page, 'Shift', /Kantor/);
    await form.getByLabel('Last date').fill(march(31));
    await confirm();
    await menuLink(page, 'Today').click();
    await expect(
      page.getByRole('button', { name: 'Makassar, Not yet in: 25' }),
    ).toBeVisible();
  });

  await test.step('pair a kiosk, and make the first punch', async () => {
    await travelTo(`${march(1)} 07:50`);
    await menuLink(page, 'Terminals').click();
    await press('Add kiosk');
    await form.getByLabel('Name').fill('Pintu depan');
    await choose(page, 'Branch', 'Jakarta');
    await confirm();
    const code = await page.getByText(/^\d{5} \d{5}$/).textContent();
    const tablet = (await newPhone()).page;
    const { tap, photo, clock } = await pairKiosk(tablet, code);
    await tap('Enrol a face');
    await tablet.getByLabel("The worker's number").fill(String(AT_THE_KIOSK));
    await tablet.getByLabel(/email/i).fill(HR_EMAIL);
    await tablet.getByLabel('Password').fill(PASSWORD);
    await tap('Continue');
    await tap('I agree');
    await photo();
    await photo();
    await expect(tablet.getByText('Your face is enrolled')).toBeVisible({
      timeout: 60_000,
    });
    await clock(String(AT_THE_KIOSK));
    await menuLink(page, 'Today').click();
    await expect(
      page.getByRole('button', { name: 'Jakarta, In: 1' }),
    ).toBeVisible();
    await tablet.close();
  });

  const sari =
    await test.step('ask for leave in a browser, and then get the app', async () => {
      const browser = await newPhone();
      await browser.page.goto(slipLink(server.url, sarisSlip.login));
      await browser.tap('Enter my code');
      await fill(browser, {
        'Activation code': sarisSlip.code,
        'New password': PASSWORD,
      });
      await browser.tap('Activate');
      await browser.tap('Requests');
      await startRequest(browser, 'Annual leave', {
        'Start date': march(15),
        'End date': march(16),
      });
      await browser.tap('Submit');
      await expect(browser.button(/Annual leave.*Pending/)).toBeVisible();
      await browser.page.close();
      return new Actor(server.url).signIn(sarisSlip.login);
    });

  await test.step('approve the leave, and some overtime', async () => {
    await sari.call(requestCalls.create, {
      body: {
        type: 'overtime',
        start: iso(`${march(17)} 17:00`),
        end: iso(`${march(17)} 19:00`),
        reason: 'Agreed with the manager',
      },
    });
    const manager = await new Actor(server.url).activate(
      managersSlip.login,
      managersSlip.code,
    );
    for (const { id } of (await manager.call(approvalCalls.inbox)).items)
      await manager.call(approvalCalls.decide, {
        params: { id },
        body: { decision: 'approved' },
      });
    await menuLink(page, 'Approvals').click();
    await expect(page.locator('tbody tr')).toHaveCount(2);
    await press('Select all');
    await press('Approve 2 selected');
    await expect(page.locator('tbody tr')).toHaveCount(0);
    await menuLink(page, 'Today').click();
    await expect(
      page.getByRole('table', { name: 'Branches today' }),
    ).toBeVisible();
    await expect(page.getByText('Set up your company')).toBeHidden();
    await page.goto('about:blank');
  });

  await test.step('clock by phone and by terminal', async () => {
    const hr = await new Actor(server.url).signIn(HR_EMAIL);
    for (const { id: branchId, name } of (await hr.call(companyCalls.branches))
      .items) {
      await hr.call(terminalCalls.create, {
        body: { name, branchId, serial: name.toUpperCase(), kind: 'zkteco' },
      });
    }
    for (const day of WORKDAYS.filter(each => each !== 15 && each !== 16)) {
      setTime(`${march(day)} ${day === 2 ? '08:35' : '07:55'}`);
      await sari.clock(
        'in',
        day === 18
          ? { metres: 900, fieldDuty: true, note: 'At a supplier' }
          : {},
      );
      setTime(`${march(day)} ${day === 17 ? '19:05' : '17:05'}`);
      await sari.clock('out');
    }
    // The browser stays in March, since Playwright's clock stalls its timers after a jump of a month.
    setTime('2027-04-02 09:00');
    const pushed = await fetch(
      `${server.url}/iclock/cdata?SN=JAKARTA&table=ATTLOG`,
      { method: 'POST', body: JAKARTA_PUSH },
    );
    expect(await pushed.text()).toMatch(/^OK/);
  });

  await test.step("settle the flag, import a terminal's report, and close", async () => {
    await page.goto('/office/flagged');
    await page.getByLabel('Email').fill(HR_EMAIL);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await press('Sign in');
    await expect(page.getByText('At a supplier').last()).toBeVisible();
    await press('Accept');
    await expect(page.getByText('Nothing to review')).toBeVisible();

    await menuLink(page, 'Months').click();
    await page.getByRole('tab', { name: 'Close and export' }).click();
    await press(/^Open: Makassar/);
    await form
      .locator('input[type=file]')
      .setInputFiles(await makassarReport());
    await press(/^Import \d+ scans/);
    await page.getByLabel('Select all 49').check();
    await press('Confirm the matches (49)');
    await expect(page.getByText('Everything is settled.')).toBeVisible();
    await press('Close month');
    await confirm('Close month');
    await expect(
      page.getByRole('button', { name: 'Reopen month' }),
    ).toBeVisible();
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press('Download'),
  ]);
  expect(download.suggestedFilename()).toBe('attendance-2027-03.xlsx');
  const [
    {
      data: [headings, ...rows],
    },
  ] = await readWorkbook(await download.path());
  const cells = (row: unknown[], ...names: string[]) =>
    names.map(name => row[headings.indexOf(name)]);
  const figures = rows
    .map(row =>
      cells(
        row,
        'Name',
        'Days present',
        'Late minutes',
        'Absences',
        'Leave days',
        'Overtime hours',
      ),
    )
    .sort(([a], [b]) => String(a).localeCompare(String(b)));
  expect(figures).toEqual([
    ['Hana', 0, 0, WORKDAYS.length, 0, 0],
    ...NUMBERS.map(number => [
      `Karyawan ${two(number)}`,
      ...expectedFigures(number),
    ]),
  ]);

  await menuLink(page, 'Audit log').click();
  await expect(page.locator('tbody tr').first()).toContainText(
    'Exported March 2027',
  );
  await expect(page.locator('tbody')).not.toContainText(
    /\{\{|\b[a-z_]+\.(?!csv)[a-z_]+\b/,
  );
});
