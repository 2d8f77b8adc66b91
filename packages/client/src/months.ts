import {
  monthCalls,
  type Checklist,
  type CloseChoices,
  type DayView,
  type ExportQuery,
  type MonthState,
  type Punch,
  type UnsettledItem,
} from '@attendance/contract';
import {
  formatDate,
  formatInstant,
  type DateRange,
  type Zone,
} from '@attendance/rules';
import { useWrite } from './hooks';
import { currentLanguage, i18n } from './i18n';

/** Closing or reopening reads the whole company, which can take longer than an ordinary call. */
export const CLOSE_TIMEOUT_MS = 120_000;

export const EXPORT_FILES = {
  xlsx: { format: 'xlsx' },
  summary: { format: 'csv', sheet: 'summary' },
  days: { format: 'csv', sheet: 'days' },
  overtime: { format: 'csv', sheet: 'overtime' },
  json: { format: 'json' },
  odoo: { format: 'odoo' },
  frappe: { format: 'frappe' },
} satisfies Record<string, Partial<ExportQuery>>;
export type ExportFile = keyof typeof EXPORT_FILES;

export function exportChoices(): { value: ExportFile; label: string }[] {
  return (Object.keys(EXPORT_FILES) as ExportFile[]).map(value => ({
    value,
    label: i18n.t(`months.export.files.${value}`),
  }));
}

export function figureText(value: number): string {
  return value.toLocaleString(currentLanguage(), { maximumFractionDigits: 2 });
}

export function periodText({ from, to }: DateRange): string {
  return [from, to]
    .map(date => formatDate(date, 'D MMM YYYY', currentLanguage()))
    .join(' – ');
}

/** What sets a day apart, in a few words each. */
export function dayRemarks(day: DayView): string[] {
  const { t } = i18n;
  return [
    day.lateMinutes > 0 && t('months.day.lateBy', { minutes: day.lateMinutes }),
    day.earlyLeaveMinutes > 0 &&
      t('months.day.leftEarly', { minutes: day.earlyLeaveMinutes }),
    day.overtimeHours > 0 &&
      t('months.day.overtime', { hours: figureText(day.overtimeHours) }),
    day.leaveDays === 0.5 && t('months.day.halfDay'),
    day.corrected && t('months.day.corrected'),
  ].filter(remark => remark !== false);
}

/** The time, with its date too when a night shift has run past midnight. */
export function punchTimeText({ at, timeZone, workDate }: Punch): string {
  const sameDate = formatInstant(at, timeZone, 'YYYY-MM-DD') === workDate;
  const pattern = sameDate ? 'HH:mm z' : 'D MMM, HH:mm z';
  return formatInstant(at, timeZone, pattern, currentLanguage());
}

export function unsettledText({ name, date }: UnsettledItem): string {
  return date
    ? `${name}, ${formatDate(date, 'D MMM', currentLanguage())}`
    : name;
}

/** Who closed a month, and when it was exported. */
export function closingText(state: MonthState, zone: Zone): string {
  const { closedAt, closedByName: name, override, exportedAt } = state;
  const when = (at: string): string =>
    formatInstant(at, zone, 'D MMM YYYY, HH:mm z', currentLanguage());
  return [
    closedAt && i18n.t('months.close.closedBy', { name, at: when(closedAt) }),
    override && i18n.t('months.close.overridden'),
    exportedAt && i18n.t('months.close.exportedAt', { at: when(exportedAt) }),
  ]
    .filter(Boolean)
    .join(' ');
}

export interface Confirmation {
  name: keyof CloseChoices;
  label: string;
}

/** What HR must tick before this month can close. */
export function confirmationsFor(
  { to }: MonthState,
  { running, unsettled }: Checklist,
): Confirmation[] {
  const number = unsettled.reduce((sum, group) => sum + group.count, 0);
  const date = formatDate(to, 'D MMM YYYY', currentLanguage());
  const needed: (Confirmation | false)[] = [
    number > 0 && {
      name: 'override',
      label: i18n.t('months.close.override', { number }),
    },
    running && {
      name: 'stopClocking',
      label: i18n.t('months.close.stopClocking', { date }),
    },
  ];
  return needed.filter(confirmation => confirmation !== false);
}

export function useCloseMonth(
  onSuccess: () => void,
): ReturnType<typeof useWrite<typeof monthCalls.close>> {
  return useWrite(monthCalls.close, { onSuccess, timeoutMs: CLOSE_TIMEOUT_MS });
}
