import { DAY } from '@attendance/rules';
import type { Cell } from '../../spreadsheets/sheet';

const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

/** A date that has lost its format in Excel shows as a count of days. */
export function asMoment(cell: Cell): Cell {
  const days = /^(0[.,]\d{3,}|[3-6]\d{4}([.,]\d+)?)$/.test(cell.text)
    ? Number(cell.text.replace(',', '.'))
    : undefined;
  if (days === undefined) return cell;
  const at = new Date(EXCEL_EPOCH + Math.round((days * DAY) / 1000) * 1000);
  return { kind: 'date', text: at.toJSON().slice(0, 19).replace('T', ' ') };
}

export function joined(dateCell: Cell, timeCell: Cell): string {
  const [date, time] = [asMoment(dateCell), asMoment(timeCell)];
  const day = date.text.replace(/[ T]0?0[:.]00([:.]00)?$/, '');
  return `${day} ${time.kind === 'date' ? time.text.slice(11) : time.text}`;
}

/**
 * Excel drops the last zeros of a time that it holds as a number: 07.30 is 7.3, and noon 0.5.
 * The other times of the sheet show which kind it has.
 */
export function zeroRestorer(times: Cell[]): (cell: Cell) => Cell {
  const shows = (form: RegExp): boolean =>
    times.some(({ text }) => form.test(text));
  const fractionDigits = shows(/^0[.,](\d{3,}|[6-9]\d)$/) ? 3 : 0;
  const clockDigits = shows(/^[1-9]\d?\.[0-5]\d$/) ? 2 : 0;
  return cell => {
    const [, whole, part = ''] =
      /^(\d\d?)(?:[.,](\d\d?))?$/.exec(cell.text) ?? [];
    const digits = whole === '0' ? fractionDigits : clockDigits;
    // A bare 0 more likely stands for no scan than for midnight.
    return whole && digits && cell.text !== '0'
      ? { ...cell, text: `${whole}.${part.padEnd(digits, '0')}` }
      : cell;
  };
}
