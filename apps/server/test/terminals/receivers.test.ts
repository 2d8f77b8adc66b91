import {
  companyCalls,
  noticeCalls,
  punchCalls,
  terminalCalls,
} from '@attendance/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildTerminalApp } from '../../src/entry/app';
import { zktecoSeconds } from '../../src/entry/routes/iclock';
import { MAX_PUSH_BYTES } from '../../src/entry/routes/receivers';
import {
  fingerspotRequest,
  fingerspotScan,
  hikvisionEvent,
  zktecoRequest,
  zktecoScans,
} from '../../src/features/terminals/simulator';
import { JAKARTA, serverForFile, setTime } from '../support';
import { EXPECTED, NEEDS_SAMPLES, sample, samplesMissing } from './samples';
import { addTerminal, newSite, scanOf } from './site';

const server = serverForFile({ logger: false });
const IN = '7 03-01 07:50';

async function siteInTheEvening(fields = {}) {
  const site = await newSite(server, fields);
  setTime('2027-03-01 20:00');
  return site;
}

describe('ZKTeco', () => {
  it('a scan becomes a punch with no location, and reaches Home live', async () => {
    const { terminal, sari } = await newSite(server);
    setTime('2027-03-01 07:51');
    const stream = await sari.listen();
    expect(await terminal.push([IN])).toBe('OK: 1');
    expect(await stream.next('punch')).toMatchObject({ employeeId: sari.id });
    stream.close();
    expect(await sari.call(punchCalls.today)).toMatchObject({
      next: 'out',
      lastPunch: {
        type: 'in',
        at: '2027-03-01T00:50:00.000Z',
        source: 'terminal',
        method: 'terminal',
        status: 'valid',
        lat: null,
      },
    });
  });

  it('a terminal in pairs with an app out', async () => {
    const { terminal, sari, summary } = await newSite(server);
    setTime('2027-03-01 17:05');
    await terminal.push([IN]);
    await sari.clock('out');
    expect(await summary(sari)).toMatchObject({
      presentDays: 1,
      incompleteDays: 0,
    });
  });

  it.each([
    ['the .aspx spelling', 'cdata.aspx?table=ATTLOG', 'text/plain'],
    ['a form', 'cdata?table=ATTLOG', 'application/x-www-form-urlencoded'],
    ['JSON in name only', 'cdata?table=attlog', 'application/json'],
    ['multipart in name only', 'cdata?table=ATTLOG', 'multipart/form-data'],
    ['a malformed type', 'cdata?table=ATTLOG', 'push; ;'],
    ['no type and no table', 'cdata?Stamp=1', undefined],
  ])('takes %s', async (_, path, type) => {
    const { terminal, punches } = await siteInTheEvening();
    const request = zktecoRequest(
      terminal.serial,
      path,
      '7\t2027-03-01 07:50:00\r\n',
    );
    const reply = await terminal.send({
      ...request,
      headers: type ? { 'content-type': type } : {},
    });
    expect([reply.body, reply.headers['content-type']]).toEqual([
      'OK: 1',
      'text/plain',
    ]);
    expect(await punches()).toEqual(['03-01 in 07:50']);
  });

  it('one bad line never fails its batch, and is shown to HR once', async () => {
    const { terminal, punches } = await siteInTheEvening();
    const batch =
      '7\t2027-03-01 07:50:00\n7\t2027-13-45 99:00:00\n\u0000<b>\n7\t2027-03-01 17:01:00\n';
    for (let send = 0; send < 2; send++)
      expect(await terminal.iclock('cdata?table=ATTLOG', batch)).toBe('OK: 4');
    expect(await punches()).toHaveLength(2);
    expect(await terminal.log()).toMatchObject([
      { code: 'bad_pin', text: '<b>' },
      { code: 'bad_time', text: '7 2027-13-45 99:00:00' },
    ]);
  });

  it('acknowledges the other tables and heartbeats, and keeps nothing secret from them', async () => {
    const { terminal } = await siteInTheEvening();
    const users =
      'USER PIN=8\tName=Joko\tPri=0\tPasswd=s3cr3t\tCard=s3cr3t\nFP PIN=8\tTMP=s3cr3t\n';
    expect([
      await terminal.iclock('cdata?table=OPERLOG', users),
      await terminal.iclock('cdata?table=OPERLOG', ''),
      await terminal.iclock('cdata?table=BIODATA', 'BIODATA Pin=8\tTmp=s3cr3t'),
      await terminal.iclock(
        'cdata?table=ATTPHOTO',
        'PIN=1.jpg\nCMD=uploadphoto\0s3cr3t',
      ),
      await terminal.iclock('cdata?table=options', '~DeviceName=X100'),
      await terminal.iclock('fdata.aspx', 's3cr3t'),
      await terminal.iclock('getrequest.aspx?INFO=1,2'),
      await terminal.iclock('ping'),
    ]).toEqual(['OK: 2', 'OK: 0', 'OK: 1', 'OK', 'OK', 'OK', 'OK', 'OK']);
    expect(await terminal.pins()).toMatchObject([{ pin: '8', name: 'Joko' }]);
    for (const name of ['scans', 'terminalPins', 'terminalLog', 'events']) {
      expect(
        JSON.stringify(
          await server.db.read.selectFrom(name).selectAll().execute(),
        ),
      ).not.toContain('s3cr3t');
    }
  });

  it('tells the time in both of the ways that firmware asks for it', async () => {
    const { terminal } = await siteInTheEvening();
    expect(zktecoSeconds(Date.parse('2018-02-22T14:54:54Z'))).toBe(583080894);
    expect(await terminal.iclock('rtdata?type=time')).toMatch(
      /^DateTime=8732\d{5},ServerTZ=\+0700$/,
    );
    expect(await terminal.iclock('cdata?type=time')).toMatch(
      /^Time=2027-03-01T20:00:\d\d\+07:00$/,
    );
  });

  it.skipIf(samplesMissing)(
    `answers each captured batch with its count (${NEEDS_SAMPLES})`,
    async () => {
      const { terminal } = await siteInTheEvening();
      for (const name of Object.keys(EXPECTED).filter(each =>
        each.startsWith('push'),
      )) {
        expect(
          await terminal.iclock('cdata?table=ATTLOG', sample(name).toString()),
        ).toBe(`OK: ${EXPECTED[name][0]}`);
      }
      expect(
        await terminal.iclock(
          'cdata?table=OPERLOG',
          sample('push-operlog.txt').toString(),
        ),
      ).toBe('OK: 30');
    },
  );
});

it('Fingerspot is acknowledged by headers and an empty body, on any path', async () => {
  const { terminal, punches } = await siteInTheEvening({ kind: 'fingerspot' });
  for (const request of [
    fingerspotScan(terminal.serial, scanOf(IN)),
    {
      ...fingerspotScan(terminal.serial, scanOf('7 03-01 17:00')),
      url: '/hdata.aspx',
    },
    ...['receive_cmd', 'send_cmd_result', 'realtime_enroll_data'].map(code =>
      fingerspotRequest(terminal.serial, code, {}),
    ),
  ]) {
    expect(await terminal.send(request)).toMatchObject({
      statusCode: 200,
      body: '',
      headers: {
        response_code:
          request.headers.request_code === 'receive_cmd'
            ? 'ERROR_NO_CMD'
            : 'OK',
        trans_id: '1',
      },
    });
  }
  expect(await punches()).toEqual(['03-01 in 07:50', '03-01 out 17:00']);
  expect(
    (await terminal.send({ method: 'POST', url: '/nowhere' })).json(),
  ).toMatchObject({ code: 'not_found' });
});

it('a generic terminal is known by its secret alone, until HR replaces it', async () => {
  const { terminal, hr, punches } = await siteInTheEvening({ kind: 'generic' });
  const post = (url: string, body: unknown) =>
    terminal.send({
      method: 'POST',
      url,
      payload: Buffer.from(JSON.stringify(body)),
    });
  const scans = [
    { pin: '7', time: '2027-03-01T00:50:00Z' },
    { pin: '8', time: '2027-03-01 08:00' },
    { pin: '7' },
  ];
  expect((await post(terminal.pushPath, { scans })).json()).toMatchObject({
    scans: 2,
    added: 2,
    held: 1,
    rejectedRows: [{ row: 3 }],
  });
  expect(await punches()).toEqual(['03-01 in 07:50']);
  expect((await post(terminal.pushPath, 'scans')).statusCode).toBe(400);
  expect(await terminal.push([IN])).toBe('Unknown terminal');

  const { pushPath } = await hr.call(terminalCalls.renewSecret, {
    params: terminal.params,
  });
  expect((await post(terminal.pushPath, { scans })).statusCode).toBe(403);
  expect((await post(pushPath, { scans })).json()).toMatchObject({
    added: 0,
    duplicates: 2,
  });
});

it('an unregistered serial learns nothing, adds no punch and is listed until it is registered', async () => {
  const site = await siteInTheEvening();
  const { terminal, hr } = site;
  const scan = zktecoScans('NEW0001234', [scanOf(IN)]);
  const calls = [
    zktecoRequest('NEW0001234', 'cdata?options=all'),
    zktecoRequest('NEW0001234', 'getrequest'),
    scan,
    fingerspotScan('FAR0005678', scanOf(IN)),
  ];
  for (const [index, request] of calls.entries()) {
    const reply = await terminal.send(
      request,
      index < 3 ? '127.0.0.1' : '192.0.2.99',
    );
    expect([
      reply.statusCode,
      reply.body,
      reply.headers.response_code === 'OK',
    ]).toEqual([403, 'Unknown terminal', false]);
  }
  expect(await site.punches()).toEqual([]);
  const callers = async () =>
    (await hr.call(terminalCalls.unregistered)).items.map(
      caller => caller.serial,
    );
  await newSite(server);
  setTime('2027-03-01 20:01');
  // With another company on the server, only a caller on HR's own network shows its whole serial.
  expect(await callers()).toEqual(
    expect.arrayContaining(['NEW0001234', '…5678']),
  );

  await addTerminal(server, site, { serial: 'new0001234' });
  expect(await callers()).not.toContain('NEW0001234');
  expect((await terminal.send(scan)).body).toBe('OK: 1');
});

it('a terminal that is switched off is treated as unregistered', async () => {
  const { terminal, hr } = await siteInTheEvening();
  await hr.call(terminalCalls.update, {
    params: terminal.params,
    body: { active: false },
  });
  expect(await terminal.push([IN])).toBe('Unknown terminal');
});

it('a storage failure is never acknowledged, and the resend counts', async () => {
  const site = await siteInTheEvening();
  const revo = await addTerminal(server, site, { kind: 'fingerspot' });
  const write = server.db.write.bind(server.db);
  const failing = vi
    .spyOn(server.db, 'write')
    .mockImplementation((scope, work) =>
      write(scope, async tx => {
        await work(tx);
        throw new Error('The disk is full');
      }),
    );
  const replies = [
    await site.terminal.send(zktecoScans(site.terminal.serial, [scanOf(IN)])),
    await revo.send(fingerspotScan(revo.serial, scanOf(IN))),
  ];
  failing.mockRestore();
  expect(
    replies.map(reply => [
      reply.statusCode,
      reply.body.startsWith('OK'),
      reply.headers.response_code,
    ]),
  ).toEqual([
    [500, false, undefined],
    [500, false, 'ERROR'],
  ]);
  expect(await site.punches()).toEqual([]);
  await site.terminal.push([IN]);
  expect(await site.punches()).toEqual(['03-01 in 07:50']);
});

it('a body past the limit is refused on its declared length', async () => {
  const { terminal } = await siteInTheEvening();
  const request = zktecoScans(terminal.serial, [scanOf(IN)]);
  const reply = await terminal.send({
    ...request,
    headers: { 'content-length': String(MAX_PUSH_BYTES + 1) },
  });
  expect([reply.statusCode, reply.json().message]).toEqual([
    413,
    'Too large. The limit is 4 MB.',
  ]);
});

it('a push with more lines than the limit is refused, and not acknowledged', async () => {
  const { terminal } = await siteInTheEvening();
  const reply = await terminal.iclock(
    'cdata?table=ATTLOG',
    '1\n'.repeat(100_001),
  );
  expect(JSON.parse(reply)).toMatchObject({
    code: 'too_large',
    message: 'Too large. The limit is 100000 scans.',
  });
});

describe('problems from the field', () => {
  it("a clock never jumps on connecting: the handshake has the branch's zone, under a true date", async () => {
    const site = await siteInTheEvening();
    for (const [timeZone, hours] of [
      ['Asia/Jakarta', 7],
      ['Asia/Makassar', 8],
      ['Asia/Jayapura', 9],
    ]) {
      const branch = await site.hr.call(companyCalls.createBranch, {
        body: { ...JAKARTA, name: timeZone, timeZone },
      });
      const { serial } = await addTerminal(server, { ...site, branch });
      const reply = await fetch(
        server.url + zktecoRequest(serial, 'cdata?options=all').url,
      );
      const lines = (await reply.text()).split('\n');
      expect(lines[0]).toBe(`GET OPTION FROM: ${serial}`);
      expect(lines).toContain(`TimeZone=${hours}`);
      const trueNow = performance.timeOrigin + performance.now();
      expect(
        Math.abs(Date.parse(reply.headers.get('date')) - trueNow),
      ).toBeLessThan(60_000);
    }
  });

  it('scans from a scrambled clock are held, HR is warned once, and later scans still count', async () => {
    const { terminal, hr, punches } = await siteInTheEvening();
    expect(
      await terminal.push(['7 2035-06-01 07:00', '7 2000-01-01 00:03']),
    ).toBe('OK: 2');
    await terminal.push(['7 2035-06-02 07:00', IN]);
    expect(await terminal.holds()).toEqual([
      'future',
      'future',
      'before_start',
    ]);
    expect(await punches()).toEqual(['03-01 in 07:50']);
    expect(await terminal.read()).toMatchObject({
      lastScanAt: '2027-03-01T00:50:00.000Z',
      clockWarningAt: expect.any(String),
    });
    expect((await hr.call(noticeCalls.list)).items).toMatchObject([
      { code: 'terminal_clock' },
    ]);
  });

  it('setting the clock at the keypad warns until HR has checked, and a resend does not warn again', async () => {
    const { terminal, hr } = await siteInTheEvening();
    const setClock = () =>
      terminal.iclock(
        'cdata?table=OPERLOG',
        'OPLOG 21\t0\t2027-03-01 07:00:00\t0',
      );
    await setClock();
    expect((await terminal.read()).clockWarningAt).not.toBeNull();
    await hr.call(terminalCalls.clearClockWarning, { params: terminal.params });
    await setClock();
    expect((await terminal.read()).clockWarningAt).toBeNull();
  });

  it.each([
    [255, 255],
    [0, 0],
    [1, 0],
  ])(
    'the state keys %i then %i still give an in and an out',
    async (first, second) => {
      const { terminal, punches } = await siteInTheEvening();
      await terminal.iclock(
        'cdata?table=ATTLOG',
        `7\t2027-03-01 07:50:00\t${first}\t1\n7\t2027-03-01 17:00:00\t${second}\t1`,
      );
      expect(await punches()).toEqual(['03-01 in 07:50', '03-01 out 17:00']);
    },
  );

  it('a double tap is no clock-out, and a repeated batch is a success', async () => {
    const { terminal, punches } = await siteInTheEvening();
    for (let send = 0; send < 3; send++)
      expect(
        await terminal.push([IN, '7 03-01 07:50:04', '7 03-01 17:00']),
      ).toBe('OK: 3');
    expect(await punches()).toEqual(['03-01 in 07:50', '03-01 out 17:00']);
  });

  it("Hikvision's stored events count at their own time, and its door events and failures not at all", async () => {
    const { terminal, punches } = await siteInTheEvening({ kind: 'hikvision' });
    for (const [time, code] of [
      ['17:00', 75],
      ['12:00', 22],
      ['13:00', 76],
      ['07:50', 38],
    ] as const) {
      const reply = await terminal.send(
        hikvisionEvent(
          terminal.pushPath,
          '007',
          `2027-03-01T${time}:00+07:00`,
          code,
        ),
      );
      expect(reply.statusCode).toBe(200);
    }
    expect(await punches()).toEqual(['03-01 in 07:50', '03-01 out 17:00']);
  });

  it('an unknown Hikvision event that names an employee is shown to HR, and not counted', async () => {
    const { terminal, hr, punches } = await siteInTheEvening({
      kind: 'hikvision',
    });
    for (const time of ['07:50', '17:00'])
      await terminal.send(
        hikvisionEvent(
          terminal.pushPath,
          '7',
          `2027-03-01T${time}:00+07:00`,
          250,
        ),
      );
    expect(await punches()).toEqual([]);
    expect(await terminal.log()).toMatchObject([
      { code: 'unknown_event', text: 'PIN 7, 2027-03-01T17:00:00+07:00, #250' },
      { code: 'unknown_event' },
    ]);
    expect((await hr.call(noticeCalls.list)).items).toMatchObject([
      { code: 'terminal_unknown_event' },
    ]);
  });

  it('a terminal that is online but delivers nothing shows contact, scans and rejects apart', async () => {
    const { terminal } = await siteInTheEvening();
    await terminal.iclock('cdata?table=ATTLOG', 'gibberish');
    expect(await terminal.read()).toMatchObject({
      status: 'online',
      lastContactAt: expect.any(String),
      lastScanAt: null,
      rejectedLines: 1,
    });
  });

  it('silence shows within hours, is told once after a day, and ends with a call', async () => {
    const { terminal, hr } = await siteInTheEvening();
    await terminal.iclock('getrequest');
    setTime('2027-03-01 21:05');
    expect((await terminal.read()).status).toBe('silent');
    await server.app.jobs.start();
    await server.app.jobs.stop();
    for (const time of [
      '2027-03-02 08:00',
      '2027-03-02 21:00',
      '2027-03-03 21:00',
    ]) {
      setTime(time);
      await server.app.jobs.runDue();
    }
    expect((await hr.call(noticeCalls.list)).items).toMatchObject([
      { code: 'terminal_silent', at: expect.stringMatching(/^2027-03-02T14/) },
    ]);
    await terminal.iclock('getrequest');
    expect((await terminal.read()).status).toBe('online');
  });

  it('an old unit has a plain port that serves terminals and nothing else', async () => {
    const { terminal, hr } = await siteInTheEvening();
    const plain = await buildTerminalApp({
      db: server.db,
      files: server.files,
    });
    onTestFinished(() => plain.close());
    expect(
      (await plain.inject(zktecoScans(terminal.serial, [scanOf(IN)]))).body,
    ).toBe('OK: 1');
    const headers = { authorization: `Bearer ${hr.token}` };
    for (const [method, url] of [
      ['GET', '/admin/terminals'],
      ['POST', '/auth/sign-in'],
    ] as const) {
      expect((await plain.inject({ method, url, headers })).statusCode).toBe(
        404,
      );
    }
  });

  it('the settings name the address at which HR reached the server', async () => {
    const { terminal, hr } = await siteInTheEvening();
    const headers = {
      authorization: `Bearer ${hr.token}`,
      host: 'absen.example:8080',
    };
    const reply = await server.app.inject({
      url: `/admin/terminals/${terminal.id}`,
      headers,
    });
    expect(reply.json().server).toEqual({
      host: 'absen.example',
      port: 8080,
      https: false,
    });
  });
});
