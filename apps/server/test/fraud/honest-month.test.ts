import { punchCalls } from '@attendance/contract';
import {
  MINUTE,
  datesIn,
  distanceM,
  isoWeekday,
  pointNorthOf,
  toIso,
} from '@attendance/rules';
import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';
import {
  casesOf,
  enrol,
  onAnotherPhone,
  outcome,
  patient,
  review,
  trySelfie,
} from './support';

const server = serverForFile();

let draws = 0;
/** From -1 to 1, the same in every run. */
const jitter = () =>
  parseInt(hash('md5', String(draws++)).slice(0, 8), 16) / 2 ** 31 - 1;

function drifted(metres: number) {
  const { lat } = pointNorthOf(JAKARTA, metres * jitter());
  return { lat, lng: JAKARTA.lng + (metres * jitter()) / 111_000 };
}

/** A fix that has wandered by up to 170 m in the second since the one before. */
const outdoors = () => ({
  ...drifted(60),
  accuracyM: 20 + 15 * jitter(),
  previousFix: {
    ...drifted(60),
    accuracyM: 8,
    fixTime: toIso(Date.now() - 1000),
  },
});
/** The first fix after waking comes from a cell tower. */
const coldStart = () => ({
  ...outdoors(),
  previousFix: {
    ...pointNorthOf(JAKARTA, 2500),
    accuracyM: 2000,
    fixTime: toIso(Date.now() - 2000),
  },
});
/** Wi-Fi gives everyone the very same coordinates, every day. */
const indoors = () => ({ ...pointNorthOf(JAKARTA, 23), accuracyM: 80 });
const slowClock = () => {
  const time = toIso(Date.now() - 4 * MINUTE);
  return {
    ...drifted(60),
    deviceTime: time,
    fixTime: time,
    hints: ['auto_time_off'],
  };
};

const PHONES = [
  outdoors,
  outdoors,
  coldStart,
  indoors,
  indoors,
  slowClock,
  () => ({ ...outdoors(), deviceTz: 'Asia/Pontianak' }),
  () => ({ ...outdoors(), hints: ['developer_options'] }),
  () => ({ ...outdoors(), hints: ['rooted'] }),
  () => ({ ...indoors(), hints: ['developer_options'] }),
];

it('blocks no honest worker in a month, and flags under 1% of their punches', async () => {
  patient(server);
  const { hr, hire, summary } = await newCompany(server);
  const staff = [];
  for (const phone of PHONES) staff.push({ phone, actor: await hire() });
  const [vouching, unenrolled] = staff;
  await enrol(vouching.actor);

  const workdays = datesIn({ from: '2027-03-01', to: '2027-03-31' }).filter(
    date => isoWeekday(date) <= 5,
  );
  const outcomes: string[] = [];
  for (const date of workdays) {
    for (const [type, time] of [
      ['in', '07:55'],
      ['out', '17:05'],
    ]) {
      setTime(`${date} ${time}`);
      const replaces = date === '2027-03-15' && type === 'in';
      for (const one of replaces ? [vouching, unenrolled] : [])
        one.actor = await onAnotherPhone(one.actor);
      for (const { actor, phone } of staff) {
        const fix = phone();
        expect(distanceM(fix, JAKARTA)).toBeLessThan(JAKARTA.radiusM);
        const selfie = replaces && actor === vouching.actor;
        outcomes.push(
          outcome(
            await (selfie
              ? trySelfie(actor, type, fix)
              : actor.tryClock(type, fix)),
          ),
        );
      }
      // HR looks at the list twice a day.
      for (const punch of await casesOf(hr, { status: 'flagged' }))
        await review(hr, punch);
    }
  }

  expect(outcomes).toHaveLength(460);
  expect(outcomes.filter(one => one !== 'valid')).toEqual([
    'flagged hints',
    'flagged hints',
    'flagged new_device',
  ]);
  for (const { actor } of staff) {
    expect(await summary(actor)).toMatchObject({
      presentDays: workdays.length,
      lateMinutes: 0,
    });
    expect((await actor.call(punchCalls.today)).proof.trusted).toBe(true);
  }
});
