// A factory's March 2027: what 900 people really did, and the untidy traces that they left. It uses none of the product's rules.

/** Minutes after midnight. */
const SHIFTS = {
  Pagi: { start: 480, end: 1020, pause: [720, 780] },
  Sore: { start: 840, end: 1320, pause: [0, 0] },
};
const GRACE = 10;
export const HOLIDAY = 8;
const POWER_CUT = 17;
/** Depok's terminal has had no connection since this date. */
export const OFFLINE_FROM = 26;
/** This person was enrolled on Bogor's terminal a second time, under a PIN that matches nobody. */
export const REENROLLED = { number: 700, pin: '9001' };
export const PHONE_USERS = [2, 3];

const two = (value: number) => String(value).padStart(2, '0');
export const march = (day: number) => `2027-03-${two(day)}`;
const clock = (day: number, minutes: number) =>
  `${march(day)} ${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`;
export const nameOf = (number: number) =>
  `Pekerja ${String(number).padStart(3, '0')}`;

const upTo = (last: number) =>
  Array.from({ length: last }, (_, index) => index + 1);
const WORKDAYS = upTo(31).filter(day => (day - 1) % 7 < 5 && day !== HOLIDAY);

function seeded(seed: number) {
  return (below: number) => {
    seed = (seed * 48271) % 2147483647;
    return seed % below;
  };
}

/** Status, late, early, worked and overtime minutes, and leave days. */
function trueFigures({ shift, came, left, overtime = 0, leave }) {
  if (came === undefined)
    return [
      leave ? 'leave' : shift ? 'absent' : 'free',
      0,
      0,
      0,
      0,
      leave ? 1 : 0,
    ];
  const {
    start,
    end,
    pause: [from, to],
  } = SHIFTS[shift] ?? { start: came, end: left, pause: [0, 0] };
  const worked =
    left - came - Math.max(0, Math.min(left, to) - Math.max(came, from));
  if (leave) return ['leave', 0, 0, worked, 0, 1];
  return [
    'present',
    Math.max(0, came - start - GRACE),
    Math.max(0, end - left),
    worked,
    overtime,
    0,
  ];
}

export function untidyMonth() {
  const random = seeded(2027);
  const people = upTo(900).map(number => ({
    number,
    branch: number <= 600 ? 'Jakarta' : number <= 880 ? 'Bogor' : 'Depok',
    shift: number % 4 === 0 && number <= 600 ? 'Sore' : 'Pagi',
  }));

  function work(shift: string) {
    const { start, end } = SHIFTS[shift];
    return { shift, came: start - 20 + random(45), left: end - 5 + random(25) };
  }
  const days = people.flatMap(person =>
    upTo(31).map(day => ({
      ...person,
      day,
      shift: null,
      ...(WORKDAYS.includes(day) &&
        (random(100) < 2 ? { shift: person.shift } : work(person.shift))),
    })),
  );

  const troubled = new Set<number>([1, REENROLLED.number, ...PHONE_USERS]);
  /** Changes one worked morning shift each of some people who have had no trouble yet. */
  function happens(times: number, branch: string, change: (day) => object) {
    const worked = days.filter(
      day => day.branch === branch && day.shift === 'Pagi' && day.came,
    );
    while (times > 0) {
      const day = worked[random(worked.length)];
      if (troubled.has(day.number)) continue;
      troubled.add(day.number);
      Object.assign(day, change(day));
      times--;
    }
  }
  const dayOf = (number: number, day: number) =>
    days[(number - 1) * 31 + day - 1];

  happens(60, 'Jakarta', ({ came }) => ({ left: 1020, scans: [came] }));
  happens(40, 'Jakarta', ({ left }) => ({ came: 480, scans: [left] }));
  happens(20, 'Jakarta', ({ left }) => ({
    came: 480,
    scans: [720, 780, left],
  }));
  happens(40, 'Jakarta', () => work('Sore'));
  happens(15, 'Jakarta', () => ({ left: 570, leave: 'sick' }));
  happens(20, 'Jakarta', () => ({
    left: 1110,
    overtime: 90,
    approved: [1020, 1200],
  }));
  happens(18, 'Jakarta', () => ({
    came: undefined,
    leave: 'annual',
    pendingAt: 'hr',
  }));
  happens(10, 'Bogor', () => ({ left: 660 }));
  for (const { number } of people.filter(({ branch }) => branch === 'Depok'))
    Object.assign(dayOf(number, POWER_CUT), {
      came: 475,
      left: 900,
      scans: [475],
    });
  for (const number of upTo(25))
    Object.assign(dayOf(100 + number, HOLIDAY), {
      came: 540,
      left: 690,
      overtime: 150,
    });
  for (const number of PHONE_USERS) {
    for (const day of [2, 3, 4])
      Object.assign(dayOf(number, day), work('Pagi'), {
        scans: [],
        inTheField: true,
      });
    Object.assign(dayOf(number, 22), {
      came: undefined,
      leave: 'annual',
      pendingAt: 'manager',
    });
  }

  function scansOf({ scans, came, left, shift }): number[] {
    if (scans || came === undefined) return scans ?? [];
    const again = random(10) === 0 ? [came + 2] : [];
    const lunch =
      shift === 'Pagi' && left > 900 && random(5) === 0 ? [720, 780] : [];
    return [came, ...again, ...lunch, left];
  }

  return {
    people,
    scans: days.flatMap(day =>
      scansOf(day).map(minutes => ({
        branch: day.branch,
        pin:
          day.number === REENROLLED.number && day.day > 28
            ? REENROLLED.pin
            : String(day.number),
        time: `${clock(day.day, minutes)}:00`,
      })),
    ),
    fieldPunches: [
      ...days
        .filter(day => day.inTheField)
        .flatMap(({ number, day, came, left }) => [
          { number, type: 'in', time: clock(day, came) },
          // Half a minute on, so that the moments which a call takes never cost a minute.
          { number, type: 'out', time: `${clock(day, left)}:30` },
        ]),
      // Pressed by accident at home, on a Saturday.
      { number: PHONE_USERS[0], type: 'in', time: clock(13, 600) },
    ].sort((a, b) => a.time.localeCompare(b.time)),
    overtime: days
      .filter(day => day.approved)
      .map(({ number, day, approved }) => ({
        number,
        hours: approved.map(minutes => clock(day, minutes)),
      })),
    pendingLeave: days.filter(day => day.pendingAt),
    /** By `number date`. */
    truth: new Map(
      days.map(day => [`${day.number} ${march(day.day)}`, trueFigures(day)]),
    ),
  };
}
