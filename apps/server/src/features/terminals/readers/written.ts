import type { UploadedCell } from '../../../platform/spreadsheets/sheet';
import { asMoment, isZeroTime, joined, type Tidier } from './excel-times';

/** One scan as a file writes it, before its date is understood. */
export interface WrittenScan {
  row: number;
  pin: UploadedCell;
  /** The cell that holds its time of day. */
  cell: UploadedCell;
  time: string;
  /** Its date is a spreadsheet's own value, not the text that the terminal wrote. */
  converted: boolean;
  status?: string;
  verify?: string;
  name?: string;
  serial?: string;
  /** It comes after the scan before it in one day's list, so it is on the next date if it reads earlier. */
  follows?: boolean;
}

/** What a layout makes of a sheet. */
export interface WrittenSheet {
  scans: WrittenScan[];
  /** Cells that are known to be no scans, such as a shift's hours, each with the heading that says so. */
  others: Map<UploadedCell, string>;
}

export const HAS_CLOCK = /[ T]\d\d?[:.]\d\d|^\d{14}$/;
const CLOCKS = /\d\d?[:.]\d\d(?:[:.]\d\d)?(?: ?[ap]m)?/gi;

/** A report may join a day's times in one cell, with any separator or none. */
function timesIn(cell: UploadedCell): UploadedCell[] {
  const times = cell.text.match(CLOCKS) ?? [];
  return times.length < 2 || /\d/.test(cell.text.replace(CLOCKS, ''))
    ? [cell]
    : times.map(text => ({ text, kind: 'text' }));
}

/** The scans of one person's day. A cell with no digit, such as a dash, is no scan. */
export function scansOfDay(
  {
    row,
    pin,
    name,
    status,
    verify,
    serial,
  }: Omit<WrittenScan, 'cell' | 'time' | 'converted'>,
  date: UploadedCell,
  cells: UploadedCell[],
  tidy: Tidier,
): WrittenScan[] {
  const converted = asMoment(date).kind === 'date';
  return cells
    .filter(cell => /\d/.test(tidy(cell).text))
    .flatMap(cell =>
      timesIn(tidy(cell)).map(time => ({ cell, time: joined(date, time) })),
    )
    .map(({ cell, time }, index) => {
      const follows = index > 0;
      return {
        row,
        pin,
        name,
        status,
        verify,
        serial,
        cell,
        time,
        converted,
        follows,
      };
    });
}

/** The time of day that a cell shows in any form, as `HH:mm`. A bare date has none. */
export function clockIn(cell: UploadedCell): string | undefined {
  const { text } = asMoment(cell);
  const [, hour, minute] =
    /(\d\d?):(\d\d)/.exec(text) ??
    /(?:^|\s)([01]?\d|2[0-3])\.([0-5]\d)(?:\.\d\d)?(?:$|\s)/.exec(text) ??
    [];
  const clock = hour && `${hour.padStart(2, '0')}:${minute}`;
  return clock === '00:00' && !isZeroTime(cell) ? undefined : clock;
}
