import type { DayView, Punch, RecapDay } from '@attendance/contract';
import { formatDate, formatInstant, type DateRange } from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';
import { hoursAndBreak } from '../roster/words';

export function figureText(value: number): string {
  return value.toLocaleString(currentLanguage(), { maximumFractionDigits: 2 });
}

export function periodText({ from, to }: DateRange): string {
  return [from, to]
    .map(date => formatDate(date, 'D MMM YYYY', currentLanguage()))
    .join(' – ');
}

/** The first in and the last out, or the one of them that there is. */
export function hoursText({
  firstIn,
  lastOut,
  timeZone,
}: Pick<DayView, 'firstIn' | 'lastOut' | 'timeZone'>): string | null {
  const time = (at: string): string => formatInstant(at, timeZone, 'HH:mm z');
  if (firstIn && lastOut)
    return `${formatInstant(firstIn, timeZone, 'HH:mm')} – ${time(lastOut)}`;
  if (firstIn) return `${i18n.t('months.day.in')} ${time(firstIn)}`;
  return lastOut && `${i18n.t('months.day.out')} ${time(lastOut)}`;
}

/** A day's shift, with that date's own hours and break. */
export function shiftText({ shiftName, shiftHours }: DayView): string | null {
  return shiftHours && `${shiftName} ${hoursAndBreak(shiftHours)}`;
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
    day.absentDays === 0.5 && t('months.day.halfAbsent'),
    day.tripDays > 0 && t('months.letters.DL'),
    day.permitMinutes > 0 &&
      t('months.day.excused', { minutes: day.permitMinutes }),
    day.confirmed && t('months.day.confirmed'),
    day.corrected && t('months.day.corrected'),
  ].filter(remark => remark !== false);
}

/** What a recap's cell says with its letter and marks. */
export function recapDayText(day: RecapDay): string {
  const { t } = i18n;
  return [
    day.letter
      ? t(`months.letters.${day.letter}`)
      : t(`common.dayStatus.${day.status}`),
    day.lateMinutes > 0 && t('months.day.lateBy', { minutes: day.lateMinutes }),
    day.halfDayLeave && t('months.day.halfDay'),
    day.permitMinutes > 0 &&
      t('months.day.excused', { minutes: day.permitMinutes }),
    day.doubts.length > 0 && t('months.day.doubtful'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The time, with its date too when a night shift has run past midnight. */
export function punchTimeText({ at, timeZone, workDate }: Punch): string {
  const sameDate = formatInstant(at, timeZone, 'YYYY-MM-DD') === workDate;
  const pattern = sameDate ? 'HH:mm z' : 'D MMM, HH:mm z';
  return formatInstant(at, timeZone, pattern, currentLanguage());
}
