import {
  companyCalls,
  monthCalls,
  noticeCalls,
  terminalCalls,
} from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { JAKARTA, serverForFile, setTime } from '../support';
import { newSite, scanOf } from './site';

const server = serverForFile();
const MARCH = { params: { month: '2027-03' } };
const MAKASSAR = {
  ...JAKARTA,
  name: 'Makassar',
  lat: -5.14,
  lng: 119.43,
  timeZone: 'Asia/Makassar',
} as const;

const fileOf = (...scans: string[]) =>
  scans
    .map(scanOf)
    .map(({ pin, wallTime }) => `${pin}\t${wallTime}`)
    .join('\n');

async function mendable(terminalFields = {}) {
  const site = await newSite(server, terminalFields);
  const { hr, terminal } = site;
  setTime('2027-04-02 09:00');
  return {
    ...site,
    undo: ({ importId }) =>
      hr.try(terminalCalls.undoImport, { params: { importId } }),
    change: body =>
      hr.call(terminalCalls.update, { params: terminal.params, body }),
    close: () =>
      hr.call(monthCalls.close, { ...MARCH, body: { override: true } }),
    reopen: () =>
      hr.call(monthCalls.reopen, {
        ...MARCH,
        body: { reason: 'A slip on the terminal' },
      }),
  };
}

describe('undoing an import', () => {
  it('leaves the terminal and the days as they were', async () => {
    const { terminal, sari, summary, undo } = await mendable();
    await terminal.iclock('cdata?table=OPERLOG', 'USER PIN=7\tName=SARI');
    await terminal.push(['7 03-01 08:00']);
    const state = () =>
      Promise.all([
        terminal.read(),
        terminal.pins('all'),
        terminal.log(),
        summary(sari),
      ]);
    const before = await state();
    const wrong = await terminal.upload(
      'PIN;Nama;Tgl/Waktu\n7;Andi;15/03/2027 08:00\n7;Andi;15/03/2027 17:00\n21;Joko;15/03/2027 08:00\n21;Joko;besok',
    );
    expect((await summary(sari)).presentDays).toBe(1);
    expect((await undo(wrong)).body).toEqual({ removed: 3 });
    expect(await state()).toEqual(before);
    expect((await undo(wrong)).status).toBe(404);
  });

  it('keeps scans that were pushed before or after it, or that another file holds', async () => {
    const { terminal, punches, undo } = await mendable();
    const scans = [1, 2, 3, 4].map(day => `7 03-0${day} 08:00:05`);
    await terminal.push([scans[0]]);
    const wrong = await terminal.upload(fileOf(...scans));
    await terminal.push([scans[1]]);
    const other = await terminal.upload(fileOf(scans[2]));
    await undo(wrong);
    expect(await punches()).toHaveLength(3);
    await undo(other);
    expect(await punches()).toEqual(['03-01 in 08:00', '03-02 in 08:00']);
  });

  it('takes back a file that was sent twice as one, and lets it be imported again', async () => {
    const { terminal, hr, punches, undo } = await mendable();
    const file = fileOf('7 03-01 08:00');
    const [, second] = await Promise.all([
      terminal.upload(file),
      terminal.upload(file),
    ]);
    expect((await hr.call(terminalCalls.imports)).items).toMatchObject([
      { added: 1 },
    ]);
    await undo(second);
    expect(await punches()).toEqual([]);
    expect((await terminal.upload(file)).added).toBe(1);
  });

  it('is refused whole while one of its scans counts in a closed month', async () => {
    const { terminal, sari, punches, undo, close, reopen } = await mendable();
    const wrong = await terminal.upload(
      fileOf('7 03-30 08:00', '7 04-01 08:00'),
    );
    await close();
    expect((await undo(wrong)).body.code).toBe('month_locked');
    expect(await punches(sari, '2027-04')).toHaveLength(1);
    await reopen();
    expect((await undo(wrong)).body).toEqual({ removed: 2 });
  });
});

it("a report's minute and the terminal's second are one scan, in either order", async () => {
  const { terminal, sari, summary, undo } = await mendable();
  const times = async () =>
    (await summary(sari)).punches.map(({ at }) => at.slice(11, 19));
  await terminal.push(['7 03-01 07:38:21']);
  const report = await terminal.upload(
    fileOf('7 03-01 07:38', '7 03-01 17:33'),
  );
  expect(report).toMatchObject({ added: 1, duplicates: 1 });
  await terminal.push(['7 03-01 17:33:40']);
  await terminal.push(['7 03-01 17:33:40']);
  expect(await times()).toEqual(['00:38:21', '10:33:40']);
  await undo(report);
  expect(await times()).toEqual(['00:38:21', '10:33:40']);
});

it('a PIN that was mended while the month was closed takes its scans along on reopening', async () => {
  const { terminal, sari, add, summary, close, reopen } = await mendable();
  const joko = await add();
  const present = async () => [
    (await summary(sari)).presentDays,
    (await summary(joko)).presentDays,
  ];
  await terminal.push(['7 03-01 08:00', '7 03-01 17:00']);
  await close();
  await terminal.map('7', joko);
  expect(await present()).toEqual([1, 0]);
  await reopen();
  expect(await present()).toEqual([0, 1]);
});

it("a handover's date that was mended while the month was closed holds on reopening", async () => {
  const { terminal, sari, add, punches, close, reopen } = await mendable();
  const joko = await add();
  await terminal.push(['7 03-10 08:00', '7 03-25 08:00']);
  await terminal.map('7', joko, '2027-03-02');
  await close();
  await terminal.map('7', sari);
  await terminal.map('7', joko, '2027-03-20');
  await reopen();
  expect([await punches(), await punches(joko)]).toEqual([
    ['03-10 in 08:00'],
    ['03-25 in 08:00'],
  ]);
});

describe('a terminal at the wrong branch', () => {
  async function misplaced() {
    const site = await mendable();
    const { id: branchId } = await site.hr.call(companyCalls.createBranch, {
      body: MAKASSAR,
    });
    const andi = await site.add({ branchId });
    await site.terminal.map('9', andi);
    await site.terminal.push(['9 03-01 08:00', '9 03-01 17:00']);
    const late = async () => (await site.summary(andi)).lateMinutes;
    expect(await late()).toBe(50);
    return { ...site, branchId, andi, late };
  }

  it("has its scans read again on the right branch's clock, and for its people", async () => {
    const { terminal, add, branchId, change, late, punches } =
      await misplaced();
    const maria = await add({ branchId, employeeNumber: '8' });
    await terminal.push(['7 03-02 08:00', '8 03-02 08:00', '9 04-02 10:00']);
    expect(await terminal.holds()).toEqual(['future', 'unknown_pin']);
    await change({ branchId });
    expect(await late()).toBe(0);
    expect([await punches(), await punches(maria)]).toEqual([
      [],
      ['03-02 in 07:00'],
    ]);
    expect(await terminal.holds()).toEqual(['unknown_pin']);
  });

  it('keeps the instant of a scan that came with an offset', async () => {
    const { terminal, hr, add, change, punches } = await mendable({
      kind: 'generic',
    });
    const { id: branchId } = await hr.call(companyCalls.createBranch, {
      body: MAKASSAR,
    });
    const andi = await add({ branchId });
    await terminal.map('9', andi);
    await terminal.send({
      method: 'POST',
      url: terminal.pushPath,
      payload: JSON.stringify([
        { pin: '9', time: '2027-03-01T08:00:00+08:00' },
        { pin: '9', time: '2027-03-02 08:00:00' },
      ]),
    });
    expect(await punches(andi)).toEqual(['03-01 in 07:00', '03-02 in 08:00']);
    await change({ branchId });
    expect(await punches(andi)).toEqual(['03-01 in 07:00', '03-02 in 07:00']);
  });

  it('keeps a closed month as it is, until that is reopened', async () => {
    const { branchId, change, late, close, reopen } = await misplaced();
    await close();
    await change({ branchId });
    expect(await late()).toBe(50);
    await reopen();
    expect(await late()).toBe(0);
  });

  it('differs from one that was moved, whose earlier scans stay, also when they come late', async () => {
    const { terminal, andi, branchId, change, punches } = await misplaced();
    await terminal.push(['9 03-10 08:00']);
    await change({ branchId, from: '2027-03-10' });
    await terminal.push(['9 03-09 08:00']);
    expect(await punches(andi)).toEqual([
      '03-01 in 08:00',
      '03-01 out 17:00',
      '03-09 in 08:00',
      '03-10 in 07:00',
    ]);
  });
});

it('work too long for one transaction ends whole: confirming PINs, a new zone, a new owner and an undo', async () => {
  const { terminal, hr, branch, add, summary, undo } = await mendable();
  const people = await Promise.all(Array.from({ length: 12 }, () => add()));
  const dates = datesIn({ from: '2027-03-01', to: '2027-03-31' });
  const imported = await terminal.upload(
    fileOf(
      ...dates.flatMap(date =>
        people.flatMap((_, n) => [
          `${100 + n} ${date} 08:${10 + n}`,
          `${100 + n} ${date} 17:00`,
        ]),
      ),
    ),
  );
  const give = (owners: typeof people) =>
    hr.call(terminalCalls.mapPins, {
      body: {
        items: owners.map(({ id }, n) => ({
          terminalId: terminal.id,
          pin: `${100 + n}`,
          employeeId: id,
        })),
      },
    });
  const late = () =>
    Promise.all(
      people.map(async person => (await summary(person)).lateMinutes / 23),
    );
  const byPlace = [...people.keys()];

  expect(await give(people)).toEqual({ applied: 744, held: 0 });
  expect(await late()).toEqual(byPlace);
  await hr.call(companyCalls.updateBranch, {
    params: { id: branch.id },
    body: MAKASSAR,
  });
  expect(await late()).toEqual(byPlace);
  expect(await give(people.toReversed())).toEqual({ applied: 744, held: 0 });
  expect(await late()).toEqual(byPlace.toReversed());
  await undo(imported);
  for (const person of people)
    expect(await summary(person)).toMatchObject({
      presentDays: 0,
      punches: [],
    });
});

it('HR is told of scans for a closed month, once a day', async () => {
  const { terminal, hr, close } = await mendable();
  const told = async () =>
    (await hr.call(noticeCalls.list)).items.filter(
      ({ code }) => code === 'terminal_late_scans',
    );
  await close();
  await terminal.push(['7 04-02 08:00']);
  expect(await told()).toEqual([]);
  await terminal.push(['7 03-01 08:00', '7 03-01 17:00']);
  await terminal.push(['7 03-02 08:00']);
  expect(await told()).toMatchObject([
    { values: { terminal: 'Front door', date: '2027-03-01' } },
  ]);
  setTime('2027-04-04 09:00');
  await terminal.push(['7 03-03 08:00']);
  expect(await told()).toHaveLength(2);
});

it('registering a terminal again with its id adds nothing, and a change is logged with its old value', async () => {
  const { hr, branch, change } = await mendable();
  const body = {
    id: randomUUID(),
    name: 'Gate',
    kind: 'generic',
    serial: 'G1',
    branchId: branch.id,
  } as const;
  const register = async by =>
    (await by.try(terminalCalls.create, { body })).status;
  expect([await register(hr), await register(hr)]).toEqual([201, 200]);
  await change({ name: 'Back door', active: true });
  expect((await hr.call(companyCalls.audit)).items[0].changes).toMatchObject([
    { field: 'name', from: 'Front door', to: 'Back door' },
  ]);
});
