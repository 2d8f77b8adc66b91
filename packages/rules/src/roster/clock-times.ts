import type { DueHours } from '../days/due';
import { without, type Span } from '../time/spans';

/** From each in that is due to its out. A permit moves an in or an out, but asks for no punches of its own. */
export function clockTimes(due: DueHours): Span[] {
  return without([due], due.break?.clocked ? [due.break] : []).flatMap(
    stretch => {
      const left = without([stretch], due.excused);
      const [start, end] = [left[0]?.start, left.at(-1)?.end];
      return start && end ? { start, end } : [];
    },
  );
}
