import {
  Timeline,
  dayOn,
  instantAt,
  startHistory,
  withoutActivity,
  type Facts,
  type PunchFact,
  type Schedule,
} from '../src';

export const SHIFTS = {
  day: { start: '08:00', end: '17:00', graceMin: 10 },
  night: { start: '22:00', end: '06:00', graceMin: 10 },
  morning: { start: '06:00', end: '14:00', graceMin: 10 },
  afternoon: { start: '14:00', end: '22:00', graceMin: 10 },
  short: { start: '08:00', end: '13:00', graceMin: 10 },
  midnight: { start: '00:00', end: '08:00', graceMin: 0 },
  office: {
    start: '08:00',
    end: '17:00',
    graceMin: 10,
    break: { start: '12:00', end: '13:00', clocked: false },
    weekdays: { 5: { start: '07:30', end: '11:30' } },
  },
  split: {
    start: '10:00',
    end: '22:00',
    graceMin: 10,
    break: { start: '14:00', end: '17:00', clocked: true },
  },
  watch: { start: '08:00', end: '08:00', graceMin: 10 },
};

/** One person in Jakarta, Monday to Friday on the day shift. 1 March 2027 is a Monday. */
export function scheduleOf({
  shift = 'day' as string | null,
  assignments = {} as Record<string, string | null>,
  holidays = [] as string[],
  workWeek = [1, 2, 3, 4, 5],
  zone = 'Asia/Jakarta' as const as Parameters<typeof instantAt>[2],
  startsOn = '2027-01-01',
  joinDate = '2026-01-01',
  leaveDate = null as string | null,
} = {}): Schedule {
  return {
    calendar: {
      startsOn,
      workWeeks: startHistory({ days: workWeek }),
      shifts: new Map(Object.entries(SHIFTS)),
      shiftTimes: id => startHistory(SHIFTS[id]),
      zoneOf: () => zone,
      holidayOn: date => (holidays.includes(date) ? 'Holiday' : undefined),
      worksOnHolidays: () => false,
      lockOn: () => undefined,
    },
    employment: {
      joinDate,
      leaveDate,
      terms: startHistory({
        branchId: 'branch',
        defaultShiftId: shift,
        workWeek: null,
        active: true,
      }),
    },
    assignments: new Map(Object.entries(assignments)),
  };
}

/** `03-01 08:00` in 2027, on Jakarta's clock. */
export const at = (time: string) =>
  instantAt(`2027-${time.slice(0, 5)}`, time.slice(6), 'Asia/Jakarta');

const punch =
  (type: PunchFact['type']) =>
  (time: string, more: Partial<PunchFact> = {}): PunchFact => ({
    id: `${type ?? 'scan'} ${time}`,
    at: at(time),
    type,
    flagged: false,
    ...more,
  });
export const [clockIn, clockOut, scan] = [
  punch('in'),
  punch('out'),
  punch(null),
];

export function timelineOf(facts: Partial<Facts>, now = '12-31 00:00') {
  return new Timeline({ ...withoutActivity(scheduleOf()), ...facts }, at(now));
}

export const dayOf = (date: string, facts: Partial<Facts>, now?: string) =>
  dayOn(timelineOf(facts, now), `2027-${date}`);

/** `scans('03-01 08:00 17:00', '03-02 07:55')`. */
export const scans = (...days: string[]) =>
  days.flatMap(day => {
    const [date, ...times] = day.split(' ');
    return times.map(time => scan(`${date} ${time}`));
  });

/** Overtime or a permit, on the date when it starts. */
export const hours = (start: string, end: string) => ({
  date: `2027-${start.slice(0, 5)}`,
  start: at(start),
  end: at(end),
});

export const correction = (
  inAt: string | null,
  outAt: string | null = null,
) => ({
  date: `2027-${(inAt ?? outAt).slice(0, 5)}`,
  inAt: inAt && at(inAt),
  outAt: outAt && at(outAt),
  askedAt: at('03-20 09:00'),
});
