import { MINUTE, type Instant } from '../time/calendar';
import {
  lengthOf,
  midpoint,
  wholeMinutes,
  without,
  type Span,
} from '../time/spans';
import type { LeaveFact, Mark } from './facts';
import type { PlannedShift } from './shifts';

/** The part of a shift that half a day of leave leaves, with the hours that permits excuse. */
export interface DueHours extends Omit<PlannedShift, 'id'> {
  excused: readonly Span[];
}

export function isWholeDay(leave: readonly LeaveFact[]): boolean {
  return leave.length > 1 || leave[0]?.half === null;
}

export function dueHours(
  shift: PlannedShift,
  leave: readonly LeaveFact[],
  permits: readonly Span[],
): DueHours | null {
  if (isWholeDay(leave)) return null;
  const { break: pause } = shift;
  const half = leave[0]?.half;
  // Whoever is excused until the break need not come before its end.
  const reachesBreak =
    pause &&
    permits.some(({ start, end }) => start <= pause.end && end >= pause.start);
  return {
    start: half === 'first' ? (pause?.end ?? midpoint(shift)) : shift.start,
    end: half === 'second' ? (pause?.start ?? midpoint(shift)) : shift.end,
    graceMin: shift.graceMin,
    break: half ? null : pause,
    excused: reachesBreak ? [...permits, pause] : permits,
  };
}

/** Some hours without their break. */
export function workingSpans(
  hours: Pick<PlannedShift, 'start' | 'end' | 'break'>,
): readonly Span[] {
  const { start, end, break: pause } = hours;
  return without([{ start, end }], pause ? [pause] : []);
}

/** When the person should be at work. */
export function dueSpans(due: DueHours | null): readonly Span[] {
  return due ? without(workingSpans(due), due.excused) : [];
}

const unexcused = (due: DueHours, start: Instant, end: Instant): number =>
  lengthOf(without([{ start, end }], due.excused));

const minutesLate = (due: DueHours, start: Instant, at: Instant): number =>
  wholeMinutes(unexcused(due, start, at) - due.graceMin * MINUTE);

/** The in that ends the last absence to overlap a clocked break. */
function returnFromBreak(
  { break: pause }: DueHours,
  marks: readonly Mark[],
): Mark | undefined {
  if (!pause?.clocked) return undefined;
  return marks.findLast((mark, index) => {
    const before = marks[index - 1];
    return (
      mark.type === 'in' &&
      mark.at > pause.start &&
      before?.type === 'out' &&
      before.at < pause.end
    );
  });
}

/** From the first in, and from the return from a clocked break, each with the shift's grace. */
export function lateMinutesOf(due: DueHours, marks: readonly Mark[]): number {
  const [first] = marks;
  const back = returnFromBreak(due, marks);
  return (
    (first?.type === 'in' ? minutesLate(due, due.start, first.at) : 0) +
    (back && due.break ? minutesLate(due, due.break.end, back.at) : 0)
  );
}

export function earlyMinutesOf(due: DueHours, lastOut: Instant): number {
  return wholeMinutes(unexcused(due, lastOut, due.end));
}
