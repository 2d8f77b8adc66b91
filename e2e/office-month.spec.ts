import {
  approvalCalls,
  requestCalls,
  terminalCalls,
  companyCalls,
} from '@attendance/contract';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import readWorkbook from 'read-excel-file/node';
import { buildApp } from '../apps/server/src/entry/app';
import { openStorage } from '../apps/server/src/platform/storage';
import { Actor, iso, setTime } from '../apps/server/test/support/world';
import { PASSWORD, expect, test as base } from './support';
import { choose, csvFile, dialog, menuLink } from './support/office';

const HR_EMAIL = 'hana@toko.example';
/** The weekdays of March 2027, less Nyepi, the two days of Idulfitri and Good Friday. */
const WORKDAYS = [
  1, 2, 3, 4, 5, 9, 12, 15, 16, 17, 18, 19, 22, 23, 24, 25, 29, 30, 31,
];
const NUMBERS = Array.from({ length: 50 }, (_, index) => index + 1);
/** Number 2 clocks by phone, and everyone else at their branch's terminal. */
const SARI = 2;

const two = (value: number) => String(value).padStart(2, '0');
const march = (day: number) => `2027-03-${two(day)}`;
const branchOf = (number: number) => (number <= 25 ? 'Jakarta' : 'Makassar');
const daysWorked = (number: number) =>
  WORKDAYS.filter(day => (number + day) % 17 !== 0);
/** Minutes after 07:50. The grace ends at 20. */
const arrival = (number: number, day: number) => (number * day) % 37;

function scansAt(branch: string) {
  return NUMBERS.filter(
    number => number !== SARI && branchOf(number) === branch,
  )
    .flatMap(number =>
      daysWorked(number).flatMap(day => {
        const minutes = 7 * 60 + 50 + arrival(number, day);
        const times = [
          `${two(Math.floor(minutes / 60))}:${two(minutes % 60)}:30`,
          '17:05:00',
        ];
        return times.map(time => `${number}\t${march(day)} ${time}\t0\t1`);
      }),
    )
    .join('\n');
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

const MESSY_SHEET = csvFile([
  '\uFEFFDATA KARYAWAN TOKO UJI;;;;;;;',
  '',
  'No;NAMA;Tgl. Masuk;e-mail;cabang;No. Karyawan;Peran;Atasan',
  ...NUMBERS.toReversed().flatMap(number => {
    const joined = ['5 Agustus 2024', '13/01/2025', '2-Nop-23'][number % 3];
    const role = number === 1 ? 'Penyetuju;' : ';K1@toko.example';
    const row = `${number}; Karyawan ${two(number)} ;${joined};K${number}@Toko.example;${branchOf(number).toUpperCase()};${number};${role}`;
    return number % 20 === 0 ? [row, ';;;;;;;'] : [row];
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
}) => {
  test.slow();
  const form = dialog(page);
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const confirm = async (name = 'Save') => {
    await press(name);
    await expect(form).toBeHidden();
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

  const [manager, sari] =
    await test.step('import 50 people, and take their slips', async () => {
      await menuLink(page, 'Today').click();
      await page.getByRole('link', { name: 'Add employees' }).click();
      await page.locator('input[type=file]').setInputFiles(MESSY_SHEET);
      await expect(page.getByText('50 to add and 0 to update')).toBeVisible();
      await press('Save all');
      await press('Activation slips');
      await page.evaluate(() => dispatchEvent(new Event('beforeprint')));
      const printout = await page.locator('.print-only').textContent();
      await confirm('Done');
      return Promise.all(
        ['k1@toko.example', 'k2@toko.example'].map(email =>
          new Actor(server.url).activate(
            email,
            new RegExp(`${email}Activation code([\\d ]{9})`).exec(printout)[1],
          ),
        ),
      );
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
    await expect(page.getByText('Set up your company')).toBeHidden();
  });

  await test.step('approve leave and overtime', async () => {
    for (const period of [
      { type: 'annual', start: march(15), end: march(16) },
      {
        type: 'overtime',
        start: iso(`${march(17)} 17:00`),
        end: iso(`${march(17)} 19:00`),
      },
    ]) {
      const { id } = await sari.call(requestCalls.create, {
        body: {
          id: randomUUID(),
          reason: 'Agreed with the manager',
          ...period,
        },
      });
      await manager.call(approvalCalls.decide, {
        params: { id },
        body: { decision: 'approved' },
      });
    }
    await menuLink(page, 'Approvals').click();
    await expect(page.locator('tbody tr')).toHaveCount(2);
    await press('Select all');
    await press('Approve 2 selected');
    await expect(page.locator('tbody tr')).toHaveCount(0);
    await page.goto('about:blank');
  });

  await test.step('clock by phone and by terminal', async () => {
    const hr = await new Actor(server.url).signIn(HR_EMAIL);
    const terminals = [];
    for (const { id: branchId, name } of (await hr.call(companyCalls.branches))
      .items) {
      terminals.push(
        await hr.call(terminalCalls.create, {
          body: { name, branchId, serial: name.toUpperCase(), kind: 'zkteco' },
        }),
      );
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
      { method: 'POST', body: scansAt('Jakarta') },
    );
    expect(await pushed.text()).toMatch(/^OK/);
    await hr.call(terminalCalls.import, {
      params: { id: terminals[1].id },
      files: { file: new File([scansAt('Makassar')], '1_attlog.dat') },
    });
  });

  await test.step('settle the flag, and close', async () => {
    await page.goto('/office/flagged');
    await page.getByLabel('Email').fill(HR_EMAIL);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await press('Sign in');
    await expect(page.getByText('At a supplier').last()).toBeVisible();
    await page.keyboard.press('a');
    await expect(page.getByText('Nothing to review')).toBeVisible();

    await menuLink(page, 'Months').click();
    await page.getByRole('tab', { name: 'Close and export' }).click();
    await press('Close month');
    // Nobody has confirmed that the terminals' PINs are the employee numbers.
    await form.getByLabel('Close with unsettled things').check();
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
