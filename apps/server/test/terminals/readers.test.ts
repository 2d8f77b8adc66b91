import { isPin } from '@attendance/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readFingerspot } from '../../src/features/terminals/readers/fingerspot';
import {
  itemsOf,
  readGeneric,
} from '../../src/features/terminals/readers/generic';
import { readHikvision } from '../../src/features/terminals/readers/hikvision';
import {
  linesOf,
  readAttlog,
  readCommandResults,
  readOperlog,
} from '../../src/features/terminals/readers/zkteco';
import {
  fingerspotRequest,
  fingerspotScan,
  hikvisionEvent,
  zktecoScans,
} from '../../src/features/terminals/simulator';
import { EXPECTED, NEEDS_SAMPLES, sample, samplesMissing } from './samples';

const WIB = 'Asia/Jakarta';
const SCAN = { pin: '1042', wallTime: '2027-03-01 07:58:11' };
const ISO = '2027-03-01T07:58:11+07:00';
const HIK_XML = `<?xml version="1.0"?><EventNotificationAlert xmlns="urn:isapi"><dateTime>${ISO}</dateTime><AccessControllerEvent><majorEventType>5</majorEventType><subEventType>38</subEventType><employeeNoString>1042</employeeNoString></AccessControllerEvent></EventNotificationAlert>`;
const OPERLOG =
  'USER PIN=7\tName=Sari\tPri=14\tPasswd=4321\tCard=998877\nFP PIN=7\tFID=0\tTMP=c2VjcmV0\nOPLOG 21\t0\t2027-03-01 06:00:00\t0\n';

const attlog = (body: Buffer) => readAttlog(linesOf(body), WIB);
const operlog = (body: Buffer) => readOperlog(linesOf(body), WIB);
const fingerspot = (body: Buffer) => readFingerspot('realtime_glog', body, WIB);
const hikvision = (body: Buffer) => readHikvision(body, WIB);
const generic = (body: Buffer) => readGeneric(itemsOf(body) ?? [], WIB);
const json = (value: unknown) => Buffer.from(JSON.stringify(value));

const MESSAGES = [
  ['ZKTeco', attlog, zktecoScans('S', [SCAN]).payload],
  ['Fingerspot', fingerspot, fingerspotScan('S', SCAN).payload],
  [
    'Fingerspot as bare JSON',
    fingerspot,
    json({ userId: 1042, time: '20270301075811' }),
  ],
  ['Hikvision', hikvision, hikvisionEvent('/', '1042', ISO).payload],
  ['Hikvision as XML', hikvision, Buffer.from(HIK_XML)],
  ['a generic batch', generic, json({ scans: [{ pin: '1042', time: ISO }] })],
  ['one generic scan', generic, json({ pin: 1042, time: SCAN.wallTime })],
] as const;

it.each(MESSAGES)('%s yields the same scan', (_, reader, body) => {
  expect(reader(body)).toMatchObject({
    scans: [SCAN],
    rejected: [],
    events: [],
  });
});

it.each([...MESSAGES, ['OPERLOG', operlog, Buffer.from(OPERLOG)] as const])(
  'no damage to a message of %s breaks its reader or yields a malformed scan',
  (_, reader, good) => {
    const edit = fc.tuple(
      fc.nat(good.length),
      fc.nat(10),
      fc.uint8Array({ maxLength: 8 }),
    );
    const damaged = fc
      .array(edit, { maxLength: 4 })
      .map(edits =>
        edits.reduce(
          (body, [at, cut, put]) =>
            Buffer.concat([body.subarray(0, at), put, body.subarray(at + cut)]),
          good,
        ),
      );
    const anything = fc.oneof(
      damaged,
      fc.uint8Array().map(Buffer.from),
      fc.jsonValue().map(json),
    );
    fc.assert(
      fc.property(anything, body => {
        const reading = reader(body);
        for (const scan of reading?.scans ?? []) {
          expect(isPin(scan.pin)).toBe(true);
          expect(Date.parse(`${scan.wallTime}Z`)).not.toBeNaN();
        }
        // PostgreSQL stores neither NUL nor half a character.
        expect(JSON.stringify(reading ?? {})).not.toMatch(
          /(?<!\\)\\u(0000|d[89a-f])/,
        );
      }),
      { seed: 5, numRuns: 1000 },
    );
  },
);

it.each(['\t', ' ', '1', '[', '<a>', '--x\n', '{"a":'])(
  'a megabyte of %j yields no scan from any reader',
  unit => {
    const body = Buffer.alloc(1 << 20, unit);
    for (const reader of [operlog, fingerspot, hikvision, generic]) {
      expect(reader(body)?.scans ?? []).toEqual([]);
    }
    expect(attlog(body.subarray(0, 1 << 16)).scans).toEqual([]);
  },
);

describe('ZKTeco', () => {
  it('keeps names and events, and nothing secret', () => {
    const body = Buffer.from(OPERLOG);
    expect(operlog(body)).toEqual({
      scans: [],
      rejected: [],
      users: [{ pin: '7', name: 'Sari', privilege: 14 }],
      events: [{ code: 'clock_set', text: '2027-03-01 06:00:00' }],
    });
    const misfiled = attlog(Buffer.from(`${OPERLOG}USER PIN=7 Passwd=4321`));
    expect(JSON.stringify(misfiled)).not.toMatch(/4321|998877|c2VjcmV0/);
  });

  it('reads results joined by ampersands or line breaks', () => {
    const body =
      'ID=1&Return=0&CMD=DATA\nID=2\r\nReturn=-1002\r\nCMD=INFO\r\nFWVersion=1';
    expect(readCommandResults(Buffer.from(body))).toEqual([
      { id: 1, result: 0 },
      { id: 2, result: -1002 },
    ]);
  });
});

it("Fingerspot's enrolment gives a name, and its binary blocks are passed over", () => {
  const { payload } = fingerspotRequest('S', '', {
    user_id: '7',
    user_name: 'Sari',
  });
  const body = Buffer.concat([payload, Buffer.alloc(900, 0xfe)]);
  expect(readFingerspot('realtime_enroll_data', body, WIB).users).toEqual([
    { pin: '7', name: 'Sari' },
  ]);
});

describe('Hikvision', () => {
  it.each([21, 22, 39, 76])('takes sub-event %i for no scan', code => {
    expect(
      hikvision(hikvisionEvent('/', '1042', ISO, code).payload),
    ).toMatchObject({ scans: [], rejected: [] });
  });

  it.each([2, 156, 159, 179, 181, 190])(
    'takes sub-event %i for a scan',
    code => {
      expect(
        hikvision(hikvisionEvent('/', '1042', ISO, code).payload).scans,
      ).toMatchObject([SCAN]);
    },
  );

  it('finds the event behind a picture', () => {
    const picture = Buffer.from(
      '--MIME_boundary\r\nContent-Type: image/jpeg\r\n\r\n\xff\xd8\xff\r\n',
      'latin1',
    );
    const body = Buffer.concat([
      picture,
      hikvisionEvent('/', '1042', ISO).payload,
    ]);
    expect(hikvision(body).scans).toMatchObject([SCAN]);
  });

  it('keeps the instant of a scan from another zone, and reports the zone', () => {
    const { payload } = hikvisionEvent(
      '/',
      '1042',
      '2027-03-01T08:58:11+08:00',
    );
    expect(hikvision(payload)).toMatchObject({
      scans: [SCAN],
      events: [{ code: 'wrong_zone', text: '2027-03-01 +08:00' }],
    });
  });
});

it('the generic call sets aside a PIN that JSON has rounded, and a date in doubt', () => {
  const body = `[{"pin":198001012005011003,"time":"${ISO}"},{"pin":"1","time":"01/02/2027 07:00"}]`;
  expect(generic(Buffer.from(body)).rejected.map(line => line.code)).toEqual([
    'bad_pin',
    'bad_time',
  ]);
});

describe.skipIf(samplesMissing)(`captured messages (${NEEDS_SAMPLES})`, () => {
  it.each(Object.entries(EXPECTED).filter(([name]) => name.startsWith('push')))(
    '%s gives its scans',
    (name, [rows, , , earliest, latest]) => {
      const times = attlog(sample(name)).scans.map(scan => scan.wallTime);
      expect([times.length, times[0], times.at(-1)]).toEqual([
        rows,
        earliest,
        latest,
      ]);
    },
  );

  it('the operation log has 30 lines and no scan', () => {
    const body = sample('push-operlog.txt');
    expect(linesOf(body)).toHaveLength(30);
    expect(operlog(body).events[0]).toEqual({
      code: 'data_cleared',
      text: '2024-03-12 11:03:28',
    });
  });

  it('of three Hikvision events, only the finger is a scan', () => {
    const read = (name: string) => readHikvision(sample(name), 'Asia/Makassar');
    expect(read('hik-fingerprint-checkin.json').scans).toEqual([
      {
        pin: '001',
        wallTime: '2025-10-22 13:43:48',
        zoned: true,
        status: 'checkIn',
        verify: '38',
      },
    ]);
    for (const name of [
      'hik-door-locked.json',
      'hik-multipart-exception.txt',
    ]) {
      expect(read(name)).toMatchObject({ scans: [], rejected: [] });
    }
  });
});
