import {
  SKIP_CAUSES,
  type RosterChange,
  type ShiftTimesFields,
  type TimeAway,
  type WorkHours,
} from '@attendance/contract';
import { formatInstant, formatWeekday } from '@attendance/rules';
import { currentLanguage, i18n } from '../i18n';

const OVERTIMES_NAMED = 3;

/** One stretch, or the two of a split shift. */
export function stretchesOf({
  start,
  end,
  break: pause,
}: WorkHours): [start: string, end: string][] {
  return pause?.clocked
    ? [
        [start, pause.start],
        [pause.end, end],
      ]
    : [[start, end]];
}

export function shiftHours(times: WorkHours): string {
  const hours = stretchesOf(times)
    .map(stretch => stretch.join('–'))
    .join(', ');
  if (times.end > times.start) return hours;
  return i18n.t(
    times.end === times.start ? 'roster.allDay' : 'roster.overnight',
    { hours },
  );
}

export function breakText({ break: pause }: WorkHours): string | undefined {
  return pause
    ? i18n.t(pause.clocked ? 'roster.clockedBreakAt' : 'roster.breakAt', {
        hours: `${pause.start}–${pause.end}`,
      })
    : undefined;
}

export function hoursAndBreak(hours: WorkHours): string {
  return [shiftHours(hours), !hours.break?.clocked && breakText(hours)]
    .filter(Boolean)
    .join(' · ');
}

/** A shift's usual hours, then a line for each weekday that has its own. */
export function shiftLines(times: ShiftTimesFields): string[] {
  return [
    hoursAndBreak(times),
    ...Object.entries(times.weekdays).map(
      ([day, hours]) =>
        `${formatWeekday(Number(day), currentLanguage())} ${hoursAndBreak(hours)}`,
    ),
  ];
}

/** What a date is called when it has no shift. */
export function noShiftText({
  working,
  holiday,
}: {
  working: boolean;
  holiday: string | null;
}): string {
  return i18n.t(
    working
      ? 'roster.noShift'
      : holiday
        ? 'common.dayStatus.holiday'
        : 'roster.dayOff',
  );
}

export function timeAwayText({ type, status, halfDay }: TimeAway): string {
  const what = i18n.t(`roster.away.${type}`) + (halfDay ? ' ½' : '');
  return status === 'pending' ? i18n.t('roster.away.pending', { what }) : what;
}

export function recountText({
  people,
  days,
}: RosterChange['recounted']): string | undefined {
  if (days === 0) return undefined;
  return i18n.t('roster.question.recount', {
    days: i18n.t('roster.dayCount', { count: days }),
    people: i18n.t('roster.peopleCount', { count: people }),
  });
}

export function skippedText({ skipped }: RosterChange): string | undefined {
  const lines = SKIP_CAUSES.filter(cause => skipped[cause] > 0).map(cause =>
    i18n.t(`roster.skipped.${cause}`, {
      days: i18n.t('roster.dayCount', { count: skipped[cause] }),
    }),
  );
  return lines.join(' ') || undefined;
}

export function overtimeClashText({
  overtime,
}: Pick<RosterChange, 'overtime'>): string | undefined {
  if (overtime.length === 0) return undefined;
  const named = overtime
    .slice(0, OVERTIMES_NAMED)
    .map(
      ({ fullName, start, end, timeZone }) =>
        `${fullName}, ${formatInstant(start, timeZone, 'D MMM HH:mm', currentLanguage())}–${formatInstant(end, timeZone, 'HH:mm')}`,
    );
  const more = overtime.length - named.length;
  return i18n.t('roster.question.overtime', {
    list: named.join('; ') + (more > 0 ? ` (+${more})` : ''),
  });
}

/** What a change of the roster really did. */
export function outcomeText(outcome: RosterChange): string {
  const done = (['assigned', 'cleared'] as const)
    .filter(kind => outcome[kind] > 0)
    .map(kind =>
      i18n.t(`roster.done.${kind}`, {
        days: i18n.t('roster.dayCount', { count: outcome[kind] }),
      }),
    );
  const saved =
    done.length > 0
      ? `${i18n.t('roster.saved')}: ${done.join(', ')}.`
      : i18n.t('roster.done.nothing');
  return [saved, skippedText(outcome)].filter(Boolean).join(' ');
}
