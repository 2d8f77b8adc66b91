import {
  MAX_PAGE,
  UnsettledKind,
  companyCalls,
  importCalls,
  monthCalls,
  rosterCalls,
  terminalCalls,
} from '@attendance/contract';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { chunksOf } from '../apps/server/src/platform/database/prepared';
import {
  FIELD_DUTY,
  enter,
  exported,
} from '../apps/server/test/months/payroll';
import { ask, leave, overtime } from '../apps/server/test/requests/team';
import { JAKARTA, setTime } from '../apps/server/test/support/world';
import { expect, expectAccessible, test } from './support';
import { choose, csvFile, dialog } from './support/office';
import {
  HOLIDAY,
  OFFLINE_FROM,
  PHONE_USERS,
  REENROLLED,
  march,
  nameOf,
  untidyMonth,
} from './support/untidy-month';

const UNCONFIRMED_PINS = 10;

/** Lives the month through the API, and gives the file that is still on Depok's terminal. */
async function live(company, month: ReturnType<typeof untidyMonth>) {
  const { hr } = company;
  for (const body of [
    {
      name: 'Pagi',
      start: '08:00',
      end: '17:00',
      break: { start: '12:00', end: '13:00' },
    },
    { name: 'Sore', start: '14:00', end: '22:00' },
  ])
    await hr.call(rosterCalls.createShift, { body: { ...body, graceMin: 10 } });
  await hr.call(rosterCalls.createHoliday, {
    body: { date: march(HOLIDAY), name: 'Nyepi' },
  });
  const terminals = {};
  for (const name of ['Jakarta', 'Bogor', 'Depok']) {
    const { id: branchId } =
      name === 'Jakarta'
        ? company.branch
        : await hr.call(companyCalls.createBranch, {
            body: { ...JAKARTA, name },
          });
    terminals[name] = await hr.call(terminalCalls.create, {
      body: { name: `Pintu ${name}`, branchId, serial: name, kind: 'generic' },
    });
  }

  const phones = new Map();
  for (const number of [1, ...PHONE_USERS])
    phones.set(
      number,
      await company.hire({
        email: `p${number}@pabrik.example`,
        role: number === 1 ? 'approver' : 'employee',
      }),
    );
  const { buffer, name } = csvFile([
    'Nama,Email,No. Karyawan,Cabang,Tanggal Masuk,Shift,Atasan',
    ...month.people.map(({ number, branch, shift }) =>
      [
        nameOf(number),
        `p${number}@pabrik.example`,
        number,
        branch,
        '2026-01-05',
        shift,
        number > 1 ? 'p1@pabrik.example' : '',
      ].join(),
    ),
  ]);
  await hr.call(importCalls.employees, {
    files: { file: new File([buffer], name) },
  });
  const { items: staff } = await exported(hr, { format: 'json' });
  const person = (number: number) => ({
    id: staff.find(each => each.employeeNumber === String(number)).employeeId,
  });

  for (const { number, hours } of month.overtime)
    await enter(hr, person(number), overtime(...hours));
  for (const { number, day, pendingAt } of month.pendingLeave) {
    await (pendingAt === 'hr'
      ? enter(phones.get(1), person(number), leave(march(day)))
      : ask(phones.get(number), leave(march(day))));
  }
  for (const { number, type, time } of month.fieldPunches) {
    setTime(time);
    await phones.get(number).clock(type, FIELD_DUTY);
  }

  const stuck = ({ branch, time }) =>
    branch === 'Depok' && time > march(OFFLINE_FROM);
  for (const [branch, when] of [
    ['Depok', `${march(OFFLINE_FROM)} 00:00`],
    ['Jakarta', '2027-04-02 08:00'],
    ['Bogor', '2027-04-02 08:00'],
  ]) {
    setTime(when);
    const answer = await fetch(hr.url + terminals[branch].pushPath, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(
        month.scans.filter(scan => scan.branch === branch && !stuck(scan)),
      ),
    });
    expect(answer.status).toBe(200);
  }
  const pins = month.people
    .slice(UNCONFIRMED_PINS)
    .map(({ number, branch }) => ({
      terminalId: terminals[branch].id,
      pin: String(number),
      employeeId: person(number).id,
    }));
  for (const items of chunksOf(pins, MAX_PAGE))
    await hr.call(terminalCalls.mapPins, { body: { items } });
  return csvFile(
    month.scans.filter(stuck).map(({ pin, time }) => `${pin}\t${time}\t0\t1`),
    '1_attlog.dat',
  );
}

test('HR takes an untidy month of 900 people to a true close, with no override, in at most 60 clicks', async ({
  company,
  page,
  openOffice,
  travelTo,
}) => {
  test.setTimeout(300_000);
  const month = untidyMonth();
  const depokFile = await live(company, month);
  await travelTo('2027-04-02 09:00');
  const { unsettled } = await company.hr.call(monthCalls.checklist, {
    params: { month: '2027-03' },
  });
  expect(unsettled.map(group => group.kind)).toEqual(UnsettledKind.options);
  expect(unsettled.reduce((sum, group) => sum + group.count, 0)).toBe(301);

  let clicks = 0;
  await page.exposeFunction('countClick', () => clicks++);
  await page.addInitScript(() =>
    addEventListener('pointerdown', () => window.countClick(), true),
  );
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const selectAll = (count: number) =>
    page.getByLabel(`Select all ${count}`, { exact: true }).check();
  async function apply(remedy: string, count: number, typed = {}) {
    await press(`${remedy} (${count})`);
    for (const [label, text] of Object.entries(typed))
      await dialog(page).getByLabel(label).fill(text);
    await press(`Apply to ${count}`);
    await expect(dialog(page)).toBeHidden();
  }

  await openOffice(company.hr, 'months');
  await press('Previous month');
  await page.getByRole('tab', { name: 'Close and export' }).click();

  await test.step('the terminals', async () => {
    await press(/^Open: Pintu Depok/);
    const chooser = page.waitForEvent('filechooser');
    await press('Choose a file');
    await (await chooser).setFiles(depokFile);
    await press(/^Import \d+ scans/);

    await press(/^Open: Pintu Bogor/);
    const owner = page.getByRole('textbox', {
      name: `Owner of PIN ${REENROLLED.pin}`,
    });
    await owner.click();
    await owner.fill(nameOf(REENROLLED.number));
    await page.getByRole('option', { name: nameOf(REENROLLED.number) }).click();
    await press('Confirm 1 PIN');

    await selectAll(UNCONFIRMED_PINS);
    await press(`Confirm the matches (${UNCONFIRMED_PINS})`);
  });

  await test.step('the decisions', async () => {
    await selectAll(20);
    await apply('Approve', 20);
    await page.getByRole('checkbox', { name: /13 Mar 2027/ }).check();
    await apply('Void', 1);
    await selectAll(12);
    await apply('Accept', 12);
  });

  await test.step('the days', async () => {
    await selectAll(85);
    await expectAccessible(page);
    await apply('Roster the shift worked', 40);
    await apply("Use the shift's time", 20);
    await choose(page, 'Branch', /^Bogor/);
    await selectAll(10);
    await apply('Mark as right', 10);
    await choose(page, 'Branch', /^Depok/);
    await selectAll(20);
    await apply('Type a time', 20, { 'Time out': '15:00' });
    await choose(page, 'Branch', /^Jakarta/);
    for (const [remedy, count] of [
      ['Enter leave', 15],
      ["Use the shift's time", 100],
      ['Cut to the hours worked', 20],
      ['Enter the overtime worked', 25],
    ] as const) {
      await selectAll(count);
      await apply(remedy, count);
    }
  });

  await expect(page.getByText('Everything is settled.')).toBeVisible();
  await press('Close month');
  await dialog(page).getByRole('button', { name: 'Close month' }).click();
  await expect(page.getByText(/Closed by Hana HR/)).not.toContainText(
    'unsettled',
  );
  await choose(page, 'Format', 'CSV: days');
  const download = page.waitForEvent('download');
  await press('Download');
  expect(clicks).toBeLessThanOrEqual(60);

  const { data: rows } = Papa.parse(
    await readFile(await (await download).path(), 'utf8'),
    {
      header: true,
      skipEmptyLines: true,
    },
  );
  const minutes = (hours: string) => Math.round(Number(hours) * 60);
  const exportedDays = new Map(
    rows.map(row => [
      `${row.employeeNumber} ${row.date}`,
      [
        row.letter === 'L' ? 'free' : row.status,
        row.lateMinutes,
        row.earlyLeaveMinutes,
        minutes(row.workedHours),
        minutes(row.overtimeHours),
        row.leaveDays,
      ].join(),
    ]),
  );
  const wrong = [...month.truth]
    .filter(([day, figures]) => exportedDays.get(day) !== figures.join())
    .map(([day, figures]) => `${day}: ${exportedDays.get(day)} for ${figures}`);
  expect([month.truth.size, wrong]).toEqual([900 * 31, []]);
});
