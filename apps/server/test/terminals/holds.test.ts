import {
  companyCalls,
  monthCalls,
  noticeCalls,
  peopleCalls,
  terminalCalls,
} from '@attendance/contract';
import { describe, expect, it } from 'vitest';
import { JAKARTA, serverForFile, setTime } from '../support';
import { addTerminal, newSite } from './site';

const server = serverForFile();
const MARCH = { params: { month: '2027-03' } };

async function siteOn(time = '2027-03-05 20:00', fields = {}) {
  const site = await newSite(server, fields);
  setTime(time);
  return site;
}

it("only HR may use the terminal calls, and only on its own company's terminals", async () => {
  const { terminal, sari } = await siteOn();
  const other = await siteOn();
  const { params } = terminal;
  for (const endpoint of Object.values(terminalCalls)) {
    expect((await sari.try(endpoint, { params })).status).toBe(403);
  }
  const mapping = (terminalId: string, employeeId: string) => ({
    body: { items: [{ terminalId, pin: '1', employeeId }] },
  });
  await terminal.push(['99 03-01 08:00']);
  for (const [endpoint, input] of [
    [terminalCalls.read, { params }],
    [terminalCalls.log, { params }],
    [terminalCalls.update, { params, body: { name: 'Mine' } }],
    [terminalCalls.import, { params, files: { file: Buffer.from('x') } }],
    [terminalCalls.mapPins, mapping(terminal.id, other.sari.id)],
    [terminalCalls.mapPins, mapping(other.terminal.id, sari.id)],
  ]) {
    expect((await other.hr.try(endpoint, input)).status).toBe(404);
  }
  for (const endpoint of [terminalCalls.heldScans, terminalCalls.pins]) {
    expect(
      (await other.hr.call(endpoint, { query: { terminalId: terminal.id } }))
        .items,
    ).toEqual([]);
  }
  const body = {
    name: 'Twin',
    kind: 'zkteco',
    serial: terminal.serial.toUpperCase(),
    branchId: other.branch.id,
  };
  expect((await other.hr.try(terminalCalls.create, { body })).status).toBe(409);
  expect(
    (
      await other.hr.try(terminalCalls.create, {
        body: { ...body, serial: 'X', branchId: terminal.branchId },
      })
    ).status,
  ).toBe(400);
});

describe('PINs', () => {
  it('an employee number matches in any spelling, counts at once and is listed until confirmed', async () => {
    const { terminal, sari, add, punches } = await siteOn();
    const long = await add({ employeeNumber: '198001012005011003' });
    const lettered = await add({ employeeNumber: 't2p-01' });
    await terminal.push([
      '000000007 03-01 08:00',
      '7 03-01 08:00',
      '198001012005011003 03-01 08:00',
      '198001012005011004 03-01 08:00',
      'T2P-01 03-01 08:00',
    ]);
    for (const person of [sari, long, lettered])
      expect(await punches(person)).toEqual(['03-01 in 08:00']);
    expect(await terminal.read()).toMatchObject({
      unconfirmedPins: 3,
      pinsToReview: 4,
    });
    await terminal.map('007', sari);
    expect(await terminal.read()).toMatchObject({ unconfirmedPins: 2 });
    expect(await punches()).toHaveLength(1);
  });

  it('mappings that collide are refused', async () => {
    const { terminal, sari, add, hr } = await siteOn();
    const twin = await add();
    const items = [
      ['7', sari.id],
      ['007', twin.id],
    ].map(([pin, employeeId]) => ({
      terminalId: terminal.id,
      pin,
      employeeId,
    }));
    expect(
      (await hr.try(terminalCalls.mapPins, { body: { items } })).body.detail,
    ).toBe('pin_collision');
  });

  it('one PIN is two people at two sites, and a number matches only at its own branches', async () => {
    const site = await siteOn();
    const branch = await site.hr.call(companyCalls.createBranch, {
      body: { ...JAKARTA, name: 'Makassar', timeZone: 'Asia/Makassar' },
    });
    const far = await addTerminal(server, { ...site, branch });
    const andi = await site.add({ branchId: branch.id });
    await site.terminal.push(['7 03-01 07:40']);
    await far.push(['7 03-01 08:00']);
    expect(await far.holds()).toEqual(['unknown_pin']);
    await far.map('7', andi);
    expect([await site.punches(), await site.punches(andi)]).toEqual([
      ['03-01 in 07:40'],
      ['03-01 in 07:00'],
    ]);
  });

  it('the PINs already on a terminal are adopted in bulk, by the names that it has', async () => {
    const { terminal, add, hr, punches } = await siteOn();
    const people = [
      await add({ fullName: 'Joko Susilo' }),
      await add({ fullName: 'Wati' }),
    ];
    await terminal.iclock(
      'cdata?table=OPERLOG',
      'USER PIN=21\tName=JOKO SUSILO\nUSER PIN=22\tName=Wati',
    );
    await terminal.push(['21 03-01 08:00', '22 03-01 08:00', '22 03-01 17:00']);
    const pins = await terminal.pins();
    expect(pins.map(pin => [pin.suggestion.id, pin.heldScans])).toEqual([
      [people[0].id, 1],
      [people[1].id, 2],
    ]);
    const items = pins.map(({ terminalId, pin, suggestion }) => ({
      terminalId,
      pin,
      employeeId: suggestion.id,
    }));
    expect(await hr.call(terminalCalls.mapPins, { body: { items } })).toEqual({
      applied: 3,
      held: 0,
    });
    expect(await punches(people[1])).toEqual([
      '03-01 in 08:00',
      '03-01 out 17:00',
    ]);
    expect(await terminal.pins()).toEqual([]);
  });

  it('an unknown PIN applies by itself when someone is hired with it, or given it', async () => {
    const { terminal, add, hr, punches } = await siteOn();
    const renumbered = await add();
    await terminal.push(['21 03-01 08:00', '22 03-02 08:00']);
    expect(await punches(await add({ employeeNumber: '0021' }))).toEqual([
      '03-01 in 08:00',
    ]);
    await hr.call(peopleCalls.update, {
      params: { id: renumbered.id },
      body: { employeeNumber: '22' },
    });
    expect(await punches(renumbered)).toEqual(['03-02 in 08:00']);
    expect(await terminal.holds()).toEqual([]);
  });

  it('a wrong match is mended by moving its scans, and both days are recounted', async () => {
    const { terminal, sari, add, summary } = await siteOn();
    const joko = await add();
    await terminal.push(['7 03-01 08:00', '7 03-01 17:00']);
    await terminal.map('7', joko);
    expect(await summary(sari)).toMatchObject({ presentDays: 0, punches: [] });
    expect(await summary(joko)).toMatchObject({ presentDays: 1 });
  });

  it("a leaver's later scans are held, and a new owner takes the PIN from a date", async () => {
    const { terminal, sari, add, hr, punches } = await siteOn();
    await hr.call(peopleCalls.update, {
      params: { id: sari.id },
      body: { leaveDate: '2027-03-02' },
    });
    await terminal.push(['7 03-01 08:00', '7 03-04 08:00']);
    expect(await terminal.holds()).toEqual(['left']);
    const joko = await add();
    await terminal.map('7', joko, '2027-03-03');
    await terminal.push(['7 03-02 08:00']);
    await terminal.map('7', joko);
    expect([await punches(), await punches(joko)]).toEqual([
      ['03-01 in 08:00', '03-02 in 08:00'],
      ['03-04 in 08:00'],
    ]);
  });

  it('an ignored PIN waits for nothing, and can be claimed later', async () => {
    const { terminal, sari, punches } = await siteOn();
    await terminal.push(['999 03-01 08:00']);
    await terminal.map('999', null);
    await terminal.push(['999 03-01 17:00']);
    expect(await terminal.holds()).toEqual([]);
    await terminal.map('999', sari);
    expect(await punches()).toHaveLength(2);
  });
});

describe('dates', () => {
  it("a terminal's history is held before its own start date and the company's, until they move", async () => {
    const { terminal, hr, punches, sari } = await siteOn(undefined, {
      startsOn: '2027-03-03',
    });
    await terminal.push([
      '7 02-01 08:00',
      '7 02-25 08:00',
      '7 03-01 08:00',
      '7 03-03 08:00',
    ]);
    expect(await punches()).toEqual(['03-03 in 08:00']);
    await hr.call(terminalCalls.update, {
      params: terminal.params,
      body: { startsOn: null },
    });
    expect(await punches()).toHaveLength(2);
    await hr.call(companyCalls.update, { body: { startsOn: '2027-02-25' } });
    expect(await punches(sari, '2027-02')).toEqual(['02-25 in 08:00']);
    expect(await terminal.holds()).toEqual(['before_start']);
  });

  it('a scan over 5 minutes ahead stays held after its time has come, until HR releases it', async () => {
    const { terminal, hr, add, punches } = await siteOn('2027-03-01 08:00');
    await terminal.push(['7 03-01 08:04', '7 03-01 17:00']);
    setTime('2027-03-01 18:00');
    await terminal.push(['7 03-01 17:00']);
    await add({ employeeNumber: '8' });
    expect(await punches()).toEqual(['03-01 in 08:04']);
    const body = { action: 'release', reason: 'future' } as const;
    expect(
      await hr.call(terminalCalls.decideHeld, {
        params: terminal.params,
        body,
      }),
    ).toEqual({ applied: 1, held: 0 });
    expect(await punches()).toHaveLength(2);
  });

  it('a dismissed scan stays aside when its cause is mended, and can be brought back', async () => {
    const { terminal, hr, sari, punches } = await siteOn();
    const decide = (action, reason) =>
      hr.try(terminalCalls.decideHeld, {
        params: terminal.params,
        body: { action, reason },
      });
    await terminal.push(['21 03-01 08:00']);
    expect((await decide('release', 'unknown_pin')).status).toBe(400);
    await decide('dismiss', 'unknown_pin');
    await terminal.map('21', sari);
    expect(await punches()).toEqual([]);
    await decide('restore', 'dismissed');
    expect(await punches()).toEqual(['03-01 in 08:00']);
  });

  it('a closed month holds scans by their work date, keeps its punches, and takes them when reopened', async () => {
    const { terminal, hr, sari, add, assign, night, summary, punches } =
      await siteOn();
    const joko = await add({ employeeNumber: '8' });
    await assign(sari, ['2027-03-31'], night.id);
    await terminal.push(['8 03-01 08:00']);
    setTime('2027-04-02 09:00');
    await hr.call(monthCalls.close, { ...MARCH, body: { override: true } });
    expect(
      await terminal.push([
        '7 04-01 06:02',
        '8 04-01 05:55',
        '7 03-31 22:25',
        '7 03-15 08:00',
      ]),
    ).toBe('OK: 4');
    expect(await terminal.holds()).toEqual(Array(3).fill('month_locked'));
    expect(await punches(joko, '2027-04')).toEqual(['04-01 in 05:55']);
    await terminal.map('8', null);
    expect(await punches(joko)).toEqual(['03-01 in 08:00']);
    expect(await punches()).toEqual([]);

    await hr.call(monthCalls.reopen, {
      ...MARCH,
      body: { reason: 'Late scans from the terminal' },
    });
    expect(await summary(sari)).toMatchObject({
      presentDays: 1,
      lateMinutes: 15,
    });
    expect(await terminal.holds()).toEqual([]);
  });

  it('closing a month lists held scans, unconfirmed PINs and terminals not heard from since it ended', async () => {
    const { terminal, hr, sari } = await siteOn();
    await terminal.push([
      '7 03-01 08:00',
      '7 03-01 17:00',
      '21 03-01 08:00',
      '21 03-01 17:00',
    ]);
    setTime('2027-04-02 09:00');
    const refused = await hr.try(monthCalls.close, { ...MARCH, body: {} });
    expect(
      refused.body.unsettled.map(({ kind, count }) => [kind, count]),
    ).toEqual([
      ['held_scans', 2],
      ['unconfirmed_pins', 1],
      ['silent_terminals', 1],
    ]);
    await terminal.iclock('getrequest');
    await terminal.map('7', sari);
    await terminal.map('21', null);
    expect(
      (await hr.try(monthCalls.close, { ...MARCH, body: {} })).status,
    ).toBeLessThan(300);
  });
});

describe('addresses', () => {
  const ELSEWHERE = '198.51.100.7';

  async function siteWithANewAddress() {
    const site = await siteOn();
    const { terminal, hr } = site;
    await terminal.iclock('getrequest');
    expect(await terminal.push(['7 03-01 08:00'], ELSEWHERE)).toBe('OK: 1');
    const decide = (action, address = ELSEWHERE) =>
      hr.call(terminalCalls.decideAddress, {
        params: terminal.params,
        body: { address, action },
      });
    return { ...site, decide };
  }

  it('a second address gets no commands and changes no name, and HR is told once', async () => {
    const { terminal, hr, punches } = await siteWithANewAddress();
    await hr.call(terminalCalls.command, {
      params: terminal.params,
      body: { kind: 'send_people' },
    });
    expect(await terminal.iclock('getrequest', undefined, ELSEWHERE)).toBe(
      'OK',
    );
    await terminal.iclock(
      'cdata?table=OPERLOG',
      'USER PIN=7\tName=Forged\tPri=14',
      ELSEWHERE,
    );
    expect(await terminal.pins('all')).toMatchObject([
      { pin: '7', name: null },
    ]);
    expect([await punches(), await terminal.holds()]).toEqual([
      [],
      ['address'],
    ]);
    expect((await hr.call(noticeCalls.list)).items).toMatchObject([
      { code: 'terminal_new_address' },
    ]);
  });

  it('trusting it applies its scans, and trusting its range covers its neighbours', async () => {
    const { terminal, punches, decide } = await siteWithANewAddress();
    await terminal.push(['7 03-02 08:00'], '198.51.100.8');
    await terminal.push(['7 03-03 08:00'], '::ffff:198.51.100.9');
    expect(await decide('trust')).toEqual({ applied: 1, held: 0 });
    expect(await decide('trust_range', '198.51.100.8')).toEqual({
      applied: 2,
      held: 0,
    });
    await terminal.push(['7 03-04 08:00'], '198.51.100.200');
    await terminal.push(['7 03-05 08:00'], '198.51.101.1');
    expect(await punches()).toHaveLength(4);
    expect((await terminal.read()).newAddresses).toEqual([
      { address: '198.51.101.1', range: '198.51.101.0/24' },
    ]);
  });

  it('forgetting it sets its scans aside, and restoring them does not make it trusted', async () => {
    const { terminal, hr, decide } = await siteWithANewAddress();
    await decide('forget');
    expect([
      await terminal.holds(),
      (await terminal.read()).newAddresses,
    ]).toEqual([[], []]);
    await hr.call(terminalCalls.decideHeld, {
      params: terminal.params,
      body: { action: 'restore', reason: 'dismissed' },
    });
    expect(await terminal.holds()).toEqual(['address']);
    expect((await terminal.read()).newAddresses).toHaveLength(1);
  });

  it('a scan that it sent first still counts when the real terminal sends it', async () => {
    const { terminal, punches, decide } = await siteWithANewAddress();
    await decide('forget');
    await terminal.push(['7 03-01 08:00']);
    expect(await punches()).toEqual(['03-01 in 08:00']);
  });
});

it("a terminal's last scan moves on once the scan's address is trusted, and never back", async () => {
  const { terminal, hr } = await newSite(server);
  const lastScan = async () => (await terminal.read()).lastScanAt;
  setTime('2027-03-03 20:00');
  await terminal.push(['7 03-02 08:00']);
  await terminal.push(['7 03-03 08:00'], '198.51.100.7');
  expect(await lastScan()).toBe('2027-03-02T01:00:00.000Z');

  await hr.call(terminalCalls.decideAddress, {
    params: terminal.params,
    body: { address: '198.51.100.7', action: 'trust' },
  });
  await terminal.push(['7 03-01 08:00']);
  expect(await lastScan()).toBe('2027-03-03T01:00:00.000Z');
});
