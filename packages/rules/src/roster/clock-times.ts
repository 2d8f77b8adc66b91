import type { HalfDay } from '../days/facts';
import type { PlannedShift } from '../days/shifts';
import { midpoint, without, type Span } from '../time/spans';

/** From each in that is due to its out. A permit moves an in or an out, but asks for no punches of its own. */
export function clockTimes(
  shift: PlannedShift,
  halfOff: HalfDay | null,
  permits: readonly Span[],
): Span[] {
  const middle = shift.break ?? {
    start: midpoint(shift),
    end: midpoint(shift),
  };
  const first = { start: shift.start, end: middle.start };
  const second = { start: middle.end, end: shift.end };
  const whole = shift.break?.clocked ? [first, second] : [shift];
  return (halfOff ? [halfOff === 'first' ? second : first] : whole).flatMap(
    stretch => {
      const left = without([stretch], permits);
      const [start, end] = [left[0]?.start, left.at(-1)?.end];
      return start && end ? { start, end } : [];
    },
  );
}
