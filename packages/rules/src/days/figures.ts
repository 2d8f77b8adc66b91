interface Figure {
  /** In English, then in Indonesian. */
  title: readonly [en: string, id: string];
  /** Days come in halves, and minutes are whole. */
  unit: 'days' | 'minutes';
  /** The name under which payroll gets these minutes, as hours. The title is that of the hours. */
  asHours?: string;
  /** Most present days have it, so the database sums it from an index. */
  everyday?: true;
}

const FIGURES = {
  scheduledDays: {
    title: ['Scheduled days', 'Hari terjadwal'],
    unit: 'days',
    everyday: true,
  },
  presentDays: {
    title: ['Days present', 'Hari hadir'],
    unit: 'days',
    everyday: true,
  },
  lateDays: {
    title: ['Late arrivals', 'Kali terlambat'],
    unit: 'days',
    everyday: true,
  },
  lateMinutes: {
    title: ['Late minutes', 'Menit terlambat'],
    unit: 'minutes',
    everyday: true,
  },
  earlyLeaveMinutes: {
    title: ['Minutes left early', 'Menit pulang cepat'],
    unit: 'minutes',
    everyday: true,
  },
  absentDays: { title: ['Absences', 'Hari alpa'], unit: 'days' },
  incompleteDays: {
    title: ['Incomplete days', 'Hari tidak lengkap'],
    unit: 'days',
  },
  reviewDays: { title: ['Days under review', 'Hari ditinjau'], unit: 'days' },
  workedMinutes: {
    title: ['Hours worked', 'Jam kerja'],
    unit: 'minutes',
    asHours: 'workedHours',
    everyday: true,
  },
  overtimeMinutes: {
    title: ['Overtime hours', 'Jam lembur'],
    unit: 'minutes',
    asHours: 'overtimeHours',
  },
  leaveDays: { title: ['Leave days', 'Hari cuti'], unit: 'days' },
  tripDays: { title: ['Days on a trip', 'Hari dinas luar'], unit: 'days' },
  permitMinutes: { title: ['Minutes excused', 'Menit izin'], unit: 'minutes' },
} as const satisfies Record<string, Figure>;

export type DayFigure = keyof typeof FIGURES;
export type DayFigures = Record<DayFigure, number>;
export type HoursName = Extract<
  (typeof FIGURES)[DayFigure],
  { asHours: string }
>['asHours'];

/** Every number that a day adds to its month. Storage, totals, the API and the exports follow from this list. */
export const DAY_FIGURES = Object.entries(FIGURES).map(([name, figure]) => ({
  name,
  ...figure,
})) as readonly (Figure & { name: DayFigure; asHours?: HoursName })[];

export const FIGURE_NAMES = DAY_FIGURES.map(figure => figure.name);
export const EVERYDAY_FIGURES = DAY_FIGURES.filter(
  figure => figure.everyday,
).map(figure => figure.name);
