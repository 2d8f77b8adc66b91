import {
  dateAt,
  formatDate,
  formatInstant,
  REQUEST_RULES,
  isLeave,
  sends,
  zoneLabel,
  type DateRange,
  type Language,
  type RequestType,
  type Zone,
} from '@attendance/rules';
import { say, type Wording } from '../core/wording';
import type { RequestFields, RequestPeriod } from './fields';
import type { LeaveRequest, RequestTerms } from './request';

export const REQUEST_TITLES: Record<RequestType, Wording> = {
  annual: ['Annual leave', 'Cuti tahunan'],
  sick: ['Sick leave', 'Sakit'],
  overtime: ['Overtime', 'Lembur'],
  correction: ['Attendance correction', 'Koreksi absen'],
  other: ['Other leave', 'Cuti atau izin lain'],
  permit: ['Permit for some hours', 'Izin beberapa jam'],
  trip: ['Business trip', 'Dinas luar'],
  swap: ['Shift swap', 'Tukar shift'],
  withdrawal: ['Withdrawal', 'Penarikan'],
};

export const HALF_DAY_TITLES = {
  first: ['First half', 'Paruh awal'],
  second: ['Second half', 'Paruh akhir'],
} satisfies Record<string, Wording>;

export function periodOf(request: RequestTerms): RequestPeriod {
  const { type, start, end, halfDay, kindId, inAt, outAt } = request;
  const workDate = request.workDate ?? start;
  if (isLeave(type)) return { type, start, end, halfDay, kindId };
  switch (type) {
    case 'overtime':
    case 'permit':
      return { type, start, end };
    case 'correction':
      return { type, workDate, inAt, outAt };
    case 'trip': {
      const { timeZone, mustClock } = request;
      return { type, start, end, timeZone, mustClock };
    }
    case 'swap':
      return {
        type,
        workDate,
        colleagueId: request.colleagueId ?? '',
        colleagueDate: request.colleagueDate,
      };
    case 'withdrawal':
      return { type, requestId: request.withdrawsId ?? '', from: start };
  }
}

/** The fields that a stored request was made from. */
export function fieldsOf(request: LeaveRequest): RequestFields {
  const { reason, attachmentRef } = request;
  return { ...periodOf(request), reason, attachmentRef };
}

/** The date on which a period starts, on the branch's calendar. */
export function firstDateOf(period: RequestPeriod, zone: Zone): string {
  if (sends(period, 'dates')) return period.start;
  if (sends(period, 'hours')) return dateAt(Date.parse(period.start), zone);
  if (sends(period, 'request')) return period.from ?? dateAt(Date.now(), zone);
  return period.workDate;
}

/** `1–2 Mar 2027`, with no month or year said twice. */
export function describeDates(
  { from, to }: DateRange,
  language: Language,
): string {
  const last = formatDate(to, 'D MMM YYYY', language);
  if (from === to) return last;
  if (from.slice(0, 7) === to.slice(0, 7)) {
    return `${formatDate(from, 'D', language)}–${last}`;
  }
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'D MMM' : 'D MMM YYYY', language)} – ${last}`;
}

/** A period's dates and times in a line. A time that lies on another date than its work date says so. */
export function describePeriod(
  period: RequestPeriod,
  zone: Zone,
  language: Language,
  from = firstDateOf(period, zone),
): string {
  const day = (date: string): string =>
    describeDates({ from: date, to: date }, language);
  const dateOf = (at: string): string => dateAt(Date.parse(at), zone);
  const time = (at: string, known = from): string =>
    formatInstant(
      at,
      zone,
      dateOf(at) === known ? 'HH:mm' : 'HH:mm (D MMM)',
      language,
    );
  const timed = (times: string): string =>
    `${day(from)}, ${times} ${zoneLabel(zone)}`;

  if (sends(period, 'hours')) {
    const { start, end } = period;
    const sameDay = dateOf(start) === dateOf(end);
    return timed(`${time(start, sameDay ? dateOf(end) : from)}–${time(end)}`);
  }
  if (sends(period, 'punch times')) {
    const { inAt, outAt } = period;
    const times = [
      inAt && `${say(['in', 'masuk'], language)} ${time(inAt)}`,
      outAt && `${say(['out', 'pulang'], language)} ${time(outAt)}`,
    ];
    return timed(times.filter(Boolean).join(', '));
  }
  if (sends(period, 'colleague'))
    return [...new Set([from, period.colleagueDate ?? from])]
      .sort()
      .map(day)
      .join(say([' and ', ' dan '], language));
  if (sends(period, 'request'))
    return period.from
      ? say(['From {{from}}', 'Mulai {{from}}'], language, { from })
      : say(['All its dates', 'Semua tanggalnya'], language);
  return 'halfDay' in period && period.halfDay
    ? `${day(from)}, ${say(HALF_DAY_TITLES[period.halfDay], language).toLowerCase()}`
    : describeDates({ from, to: period.end }, language);
}

/** A stored request's dates and times, under the work date on which it counts. */
export function describeRequest(
  request: RequestTerms,
  language: Language,
): string {
  const { start: from, end: to, timeZone, workDate } = request;
  return request.withdrawsId
    ? describeDates({ from, to }, language)
    : describePeriod(periodOf(request), timeZone, language, workDate ?? from);
}

export function describeDays(days: number, language: Language): string {
  const unit = Math.abs(days) <= 1 && days !== 0 ? 'day' : 'days';
  return say([`{{days}} ${unit}`, '{{days}} hari'], language, { days });
}

export function describeHours(hours: number, language: Language): string {
  const minutes = Math.round(hours * 60);
  const values = { h: Math.floor(minutes / 60), min: minutes % 60 };
  const parts: (Wording | false)[] = [
    (values.h > 0 || values.min === 0) && ['{{h}} h', '{{h}} jam'],
    values.min > 0 && ['{{min}} min', '{{min}} menit'],
  ];
  return parts
    .flatMap(part => (part ? say(part, language, values) : []))
    .join(' ');
}

/** The working days of a request for dates, or the length of one for hours. */
export function describeAmount(
  { type, days, hours }: Pick<LeaveRequest, 'type' | 'days' | 'hours'>,
  language: Language,
): string {
  const { sends: shape } = REQUEST_RULES[type];
  if (shape === 'hours') return describeHours(hours, language);
  return shape === 'dates' || days > 0 ? describeDays(days, language) : '';
}
