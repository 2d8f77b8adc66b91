import type { Agenda } from '../days/agenda';
import { HOUR, type LocalDate } from '../time/calendar';
import { hullOf, without, type Span } from '../time/spans';

/**
 * From each in that is due on a date to its out. A permit moves an in or an out, and so does
 * overtime within an hour of it, but neither asks for punches of its own.
 */
export function clockTimes(agenda: Agenda, date: LocalDate): Span[] {
  const due = agenda.dueOn(date);
  if (!due) return [];
  return without([due], due.break?.clocked ? [due.break] : []).flatMap(
    stretch => {
      const left = hullOf(null, without([stretch], due.excused));
      if (!left) return [];
      const overtime = agenda
        .askedOvertimeOn(date)
        .filter(
          ({ start, end }) =>
            start <= left.end + HOUR && end >= left.start - HOUR,
        );
      return hullOf(left, overtime) ?? [];
    },
  );
}
