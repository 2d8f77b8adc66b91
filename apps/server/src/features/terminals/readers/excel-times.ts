import { DateOrder } from '@attendance/contract';
import { DAY, addDays } from '@attendance/rules';
import {
  EMPTY_CELL,
  dayZeroOf,
  toCell,
  type UploadedCell,
} from '../../../platform/spreadsheets/sheet';
import { readDate } from './wall-time';

export type Tidier = (cell: UploadedCell) => UploadedCell;

/** A date that has lost its format in Excel shows as a count of days. */
export function asMoment(cell: UploadedCell): UploadedCell {
  const days = /^(0[.,]\d{3,}|[3-6]\d{4}([.,]\d+)?)$/.test(cell.text)
    ? Number(cell.text.replace(',', '.'))
    : undefined;
  if (days === undefined) return cell;
  return toCell(new Date(Date.parse(dayZeroOf(cell)) + days * DAY));
}

/** A bare date shows with this time once it has been through a spreadsheet. */
export function withoutMidnight(date: string): string {
  return date.replace(/[ T]0?0[:.]00([:.]00)?$/, '');
}

/** A time may carry its own date. In a workbook only the next one is believed, since programs pad a time with any. */
export function joined(dateCell: UploadedCell, timeCell: UploadedCell): string {
  const [date, time] = [asMoment(dateCell), asMoment(timeCell)];
  const day = withoutMidnight(date.text);
  if (time.kind !== 'date')
    return /^\d+([-/.])\w+\1\d+[ T]\d/.test(time.text)
      ? time.text
      : `${day} ${time.text}`;
  const eve = addDays(time.text.slice(0, 10), -1);
  return DateOrder.options.some(order => readDate(day, order) === eve)
    ? time.text
    : `${day} ${time.text.slice(11)}`;
}

const isPositive = ({ kind, text }: UploadedCell): boolean =>
  kind === 'number' && Number(text) > 0;

/**
 * Excel drops the last zeros of a time that it holds as a number: 07.30 is 7.3, and noon 0.5.
 * They are put back only where all the numbers among `times` are of one of those kinds.
 */
function zeroRestorer(times: UploadedCell[]): Tidier {
  const numbers = times.filter(isPositive).map(({ text }) => text);
  const minutes = /\.[0-5]\d$/;
  const fractions =
    numbers.every(text => +text < 1) &&
    numbers.some(text => /\.\d\d/.test(text) && !minutes.test(text));
  // Quarters alone could as well be decimal hours.
  const clocks =
    numbers.every(text => /^\d\d?(\.[0-5]\d?)?$/.test(text)) &&
    numbers.some(
      text => +text > 1 && minutes.test(text) && !text.endsWith('.25'),
    );
  if (!fractions && !clocks) return cell => cell;
  return cell =>
    isPositive(cell)
      ? { ...cell, text: Number(cell.text).toFixed(fractions ? 10 : 2) }
      : cell;
}

/** Midnight with no date, as text or as a workbook's own value. */
export const isZeroTime = ({ text }: UploadedCell): boolean =>
  /^(1(899|90\d)-\S+ )?0?0[:.]00([:.]00)?$/.test(text);

/** Makes the cells of some days fit to be read. A day of nothing but 00:00 shows that the sheet writes that for no scan. */
export function tidierFor(days: UploadedCell[][]): Tidier {
  const restore = zeroRestorer(days.flat());
  return days.some(times => times.length > 1 && times.every(isZeroTime))
    ? cell => (isZeroTime(cell) ? EMPTY_CELL : restore(cell))
    : restore;
}
