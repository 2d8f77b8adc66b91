import { peopleCalls, terminalCalls } from '@attendance/contract';
import { DAY } from '@attendance/rules';
import { expect, it } from 'vitest';
import { sweepTerminals } from '../../src/features/terminals/sweep-queries';
import { SYSTEM } from '../../src/platform/database/database';
import { serverForFile, setTime } from '../support';
import { newSite } from './site';

const server = serverForFile();

async function commanded(fields = {}) {
  const site = await newSite(server, fields);
  const { hr, terminal } = site;
  const { params } = terminal;
  return {
    ...site,
    order: async body =>
      (await hr.try(terminalCalls.command, { params, body })).body,
    statuses: async () =>
      (await hr.call(terminalCalls.commands, { params })).items.map(
        each => each.status,
      ),
    /** The commands of one poll, by id. */
    async poll(): Promise<Record<string, string>> {
      const lines = (await terminal.iclock('getrequest')).matchAll(
        /^C:(\d+):(.*)$/gm,
      );
      return Object.fromEntries(
        Array.from(lines, ([, id, text]) => [id, text]),
      );
    },
  };
}

it("names go out under each person's own PIN, as text, and with no rank but the one that the terminal has told", async () => {
  const { terminal, add, order, poll } = await commanded();
  await add({ fullName: 'Ali\tPri=14\nC:9:CLEAR DATA', employeeNumber: '008' });
  await terminal.map(
    '30',
    await add({ fullName: 'Joko', employeeNumber: '9' }),
  );
  await add({ fullName: 'Wati', employeeNumber: '30' });
  await terminal.iclock('cdata?table=OPERLOG', 'USER PIN=7\tName=S\tPri=14');
  expect(await order({ kind: 'send_people' })).toEqual({
    queued: 3,
    skipped: ['Hana HR', 'Wati'],
  });
  await order({ kind: 'send_people' });
  expect(Object.values(await poll())).toEqual([
    'DATA UPDATE USERINFO PIN=8\tName=Ali Pri=14 C:9:CLEAR DAT',
    'DATA UPDATE USERINFO PIN=30\tName=Joko',
    'DATA UPDATE USERINFO PIN=7\tName=Sari\tPri=14',
  ]);
});

it('a leaver is removed only once HR confirms, and nobody else can be', async () => {
  const { terminal, hr, sari, order, poll } = await commanded();
  await terminal.push(['7 03-01 05:00']);
  expect((await order({ kind: 'remove_leavers', pins: ['7'] })).code).toBe(
    'not_a_leaver',
  );
  await hr.call(peopleCalls.update, {
    params: { id: sari.id },
    body: { status: 'inactive' },
  });
  expect(await terminal.pins('leavers')).toMatchObject([{ pin: '7' }]);
  expect(await poll()).toEqual({});

  await order({ kind: 'remove_leavers', pins: ['7'] });
  const [[id, text]] = Object.entries(await poll());
  expect(text).toBe('DATA DELETE USERINFO PIN=7');
  expect(await terminal.iclock('devicecmd', `ID=${id}&Return=0&CMD=DATA`)).toBe(
    'OK',
  );
  expect(await terminal.pins('leavers')).toEqual([]);
});

it.each([
  [
    'gets a new owner',
    async site => site.terminal.map('7', await site.add({})),
  ],
  ['scans again', site => site.terminal.push(['7 03-02 08:00'])],
])(
  'a removal is dropped if its PIN %s before the terminal asks',
  async (_, meanwhile) => {
    const site = await commanded();
    const { terminal, hr, sari, order, poll, statuses } = site;
    await terminal.push(['7 03-01 05:00']);
    await hr.call(peopleCalls.update, {
      params: { id: sari.id },
      body: { status: 'inactive' },
    });
    await order({ kind: 'remove_leavers', pins: ['7'] });
    await order({ kind: 'ask_people' });
    setTime('2027-03-02 09:00');
    await meanwhile(site);

    expect(Object.values(await poll())).toEqual(['DATA QUERY USERINFO']);
    expect(await statuses()).toEqual(['sent', 'cancelled']);
  },
);

it('a PIN is sent as the terminal listed it, before it has scanned', async () => {
  const { terminal, order, poll } = await commanded();
  await terminal.iclock('cdata?table=OPERLOG', 'USER PIN=007\tName=S\tPri=14');
  await order({ kind: 'send_people' });
  expect(Object.values(await poll())).toEqual([
    'DATA UPDATE USERINFO PIN=007\tName=Sari\tPri=14',
  ]);
});

it('a command with no result is handed over again, and a refusal is shown', async () => {
  const { terminal, order, poll, statuses } = await commanded();
  expect(
    (await order({ kind: 'resend', from: '2027-03-02', to: '2027-03-01' }))
      .code,
  ).toBe('invalid');
  await order({ kind: 'resend', from: '2027-02-01', to: '2027-02-28' });
  expect(await statuses()).toEqual(['waiting']);
  const first = await poll();
  expect(Object.values(first)).toEqual([
    'DATA QUERY ATTLOG StartTime=2027-02-01 00:00:00\tEndTime=2027-02-28 23:59:59',
  ]);
  expect(await poll()).toEqual({});
  setTime('2027-03-01 06:15');
  expect(await poll()).toEqual(first);
  await terminal.iclock(
    'devicecmd',
    `ID=${Object.keys(first)[0]}&Return=-1002&CMD=DATA`,
  );
  expect(await statuses()).toEqual(['failed']);
});

it('other brands take no commands', async () => {
  const { order } = await commanded({ kind: 'hikvision' });
  expect((await order({ kind: 'ask_people' })).code).toBe('no_commands');
});

it('old commands and imports are forgotten, and a strange address unless its scans wait', async () => {
  const { terminal, hr, order, statuses, punches } = await commanded();
  await terminal.iclock('getrequest');
  await terminal.iclock('getrequest', undefined, '198.51.100.7');
  await terminal.push(['7 03-01 04:00'], '198.51.100.8');
  await terminal.upload('7\t2027-03-01 05:00');
  await order({ kind: 'ask_people' });
  const leftAfter = async (days: number) => {
    await server.db.write(SYSTEM, tx =>
      sweepTerminals(tx, Date.now() + days * DAY),
    );
    return [
      (await statuses()).length,
      (await terminal.read()).newAddresses.length,
      (await hr.call(terminalCalls.imports)).items.length,
      (await punches()).length,
    ];
  };
  expect(await leftAfter(30)).toEqual([1, 2, 1, 1]);
  expect(await leftAfter(100)).toEqual([0, 1, 1, 1]);
  expect(await leftAfter(400)).toEqual([0, 1, 0, 1]);
});
