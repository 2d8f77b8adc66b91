import {
  dateAt,
  formatDate,
  formatInstant,
  isLeave,
  zoneLabel,
  type DateRange,
  type Language,
  type RequestType,
  type Zone,
} from '@attendance/rules';
import { say, type Wording } from '../core/wording';
import type { RequestFields, RequestPeriod } from './fields';
import type { LeaveRequest } from './request';

export const REQUEST_TITLES: Record<RequestType, Wording> = {
  annual: ['Annual leave', 'Cuti tahunan'],
  sick: ['Sick leave', 'Sakit'],
  overtime: ['Overtime', 'Lembur'],
  correction: ['Attendance correction', 'Koreksi absen'],
  other: ['Other leave', 'Cuti atau izin lain'],
};

export const HALF_DAY_TITLES = {
  first: ['First half', 'Paruh awal'],
  second: ['Second half', 'Paruh akhir'],
} satisfies Record<string, Wording>;

export function periodOf(request: LeaveRequest): RequestPeriod {
  const { type, start, end, halfDay, kindId, inAt, outAt } = request;
  if (isLeave(type)) return { type, start, end, halfDay, kindId };
  return type === 'overtime'
    ? { type, start, end }
    : { type, workDate: request.workDate ?? start, inAt, outAt };
}

/** The fields that a stored request was made from. */
export function fieldsOf(request: LeaveRequest): RequestFields {
  const { reason, attachmentRef } = request;
  return { ...periodOf(request), reason, attachmentRef };
}

/** The date on which a period starts, on the branch's calendar. */
export function firstDateOf(period: RequestPeriod, zone: Zone): string {
  if (period.type === 'correction') return period.workDate;
  return period.type === 'overtime'
    ? dateAt(Date.parse(period.start), zone)
    : period.start;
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

/** A request's dates and times in a line. */
export function describePeriod(
  period: RequestPeriod,
  zone: Zone,
  language: Language,
): string {
  const from = firstDateOf(period, zone);
  const date = describeDates({ from, to: from }, language);
  const time = (at: string): string => formatInstant(at, zone, 'HH:mm');
  switch (period.type) {
    case 'overtime':
      return `${date}, ${time(period.start)}–${time(period.end)} ${zoneLabel(zone)}`;
    case 'correction': {
      const { inAt, outAt } = period;
      const times = [
        inAt && `${say(['in', 'masuk'], language)} ${time(inAt)}`,
        outAt && `${say(['out', 'pulang'], language)} ${time(outAt)}`,
      ];
      return `${date}, ${times.filter(Boolean).join(', ')} ${zoneLabel(zone)}`;
    }
    default:
      return period.halfDay
        ? `${date}, ${say(HALF_DAY_TITLES[period.halfDay], language).toLowerCase()}`
        : describeDates({ from, to: period.end }, language);
  }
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

/** Leave's working days or overtime's hours. A correction has neither. */
export function describeAmount(
  { type, days, hours }: Pick<LeaveRequest, 'type' | 'days' | 'hours'>,
  language: Language,
): string {
  if (isLeave(type)) return describeDays(days, language);
  return type === 'overtime' ? describeHours(hours, language) : '';
}
