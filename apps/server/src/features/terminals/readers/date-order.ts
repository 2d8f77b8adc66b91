import { scanFileRefusals, type DateOrder } from '@attendance/contract';
import { Refusal } from '../../../platform/refusal';
import type { WrittenScan } from './written';
import { EARLIEST_PLAUSIBLE, plainText } from './reading';
import { orderShownBy } from './wall-time';

/** One date past the 12th settles the order for the whole file. */
export function dateOrderOf(
  written: WrittenScan[],
  asked: DateOrder = 'day_first',
): { order: DateOrder; assumed: boolean } {
  const examples = new Map<string | undefined, WrittenScan>();
  for (const scan of written) {
    const shown = orderShownBy(scan.time);
    if (!examples.has(shown)) examples.set(shown, scan);
  }
  const [day, month] = [examples.get('day_first'), examples.get('month_first')];
  if (day && month) {
    throw new Refusal(scanFileRefusals.mixed_dates, {
      dayRow: day.row,
      dayText: plainText(day.time, 30),
      monthRow: month.row,
      monthText: plainText(month.time, 30),
    });
  }
  if (day) return { order: 'day_first', assumed: false };
  if (month) return { order: 'month_first', assumed: false };
  return { order: asked, assumed: examples.has('either') };
}

const monthOf = ({ time }: WrittenScan): string => time.slice(5, 7);
const dayOf = ({ time }: WrittenScan): string => time.slice(8, 10);

/**
 * Excel in another country's settings swaps day and month up to the 12th, and leaves later dates as text.
 * With no later dates, it shows as scans on the same day of several months.
 */
export function refuseSwappedDates(sheet: WrittenScan[]): void {
  const converted = sheet.filter(
    scan => scan.converted && scan.time > EARLIEST_PLAUSIBLE,
  );
  const doubtful = converted.find(scan => dayOf(scan) !== monthOf(scan));
  if (!doubtful || converted.some(scan => dayOf(scan) > '12')) return;
  const inText = new Set(sheet.map(scan => orderShownBy(scan.time)));
  const halfConverted =
    !inText.has('either') &&
    (inText.has('day_first') || inText.has('month_first'));
  const monthly =
    new Set(converted.map(monthOf)).size > new Set(converted.map(dayOf)).size;
  if (!halfConverted && !monthly) return;
  throw new Refusal(scanFileRefusals.swapped_dates, {
    row: doubtful.row,
    text: doubtful.time.slice(0, 10),
  });
}
