import { employedOn, type Employment } from '../days/employment';
import type { LocalDate } from '../time/calendar';
import { valueOn } from '../time/history';

/** Letters and digits, with the punctuation that employee numbers have. Nothing that could end a command's field. */
export function isPin(text: string): boolean {
  return /^[A-Za-z0-9][\w./-]{0,39}$/.test(text);
}

/** The one spelling under which a PIN or an employee number is compared. */
export function pinKey(text: string): string {
  if (/^[1-9]\d*$/.test(text)) return text;
  const key = text.trim().toUpperCase();
  return /^\d+$/.test(key) ? key.replace(/^0+(?=\d)/, '') : key;
}

interface Posted extends Employment {
  extraBranchIds: readonly string[];
  /** The dates on which they are lent, where those matter. */
  lendings?: readonly { date: LocalDate; branchId: string }[];
}

/** A newcomer joins later. Between two periods of employment, someone is a leaver. */
export function employmentOn(
  person: Employment,
  date: LocalDate,
): 'employee' | 'newcomer' | 'leaver' {
  if (date < (person.earlierPeriods?.[0]?.from ?? person.joinDate))
    return 'newcomer';
  return employedOn(person, date) && valueOn(person.terms, date).active
    ? 'employee'
    : 'leaver';
}

export function hasLeft(person: Employment, date: LocalDate): boolean {
  return employmentOn(person, date) === 'leaver';
}

/** Today's branch counts for earlier dates too, so that mending a wrong branch mends its held scans. A planned one waits. */
export function worksAt(
  { terms, extraBranchIds, lendings = [] }: Posted,
  branchId: string,
  date: LocalDate,
  today: LocalDate = date,
): boolean {
  return (
    [date, today].some(day => valueOn(terms, day).branchId === branchId) ||
    extraBranchIds.includes(branchId) ||
    lendings.some(lent => lent.date === date && lent.branchId === branchId)
  );
}

/** Of those whose employee number equals a PIN, the one whom it can mean. Two are as good as none. */
export function matchByNumber<Person extends Posted>(
  holders: readonly Person[],
  branchId: string,
  date: LocalDate,
  today: LocalDate,
): Person | undefined {
  const here = holders.filter(person => worksAt(person, branchId, date, today));
  const employed = here.filter(person => !hasLeft(person, date));
  const candidates = employed.length > 0 ? employed : here;
  return candidates.length === 1 ? candidates[0] : undefined;
}
