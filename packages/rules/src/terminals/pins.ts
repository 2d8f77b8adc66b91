import type { Employment } from '../days/schedule';
import type { LocalDate } from '../time/calendar';
import { latestValue, valueOn } from '../time/history';

/** Letters and digits, with the punctuation that employee numbers have. Nothing that could end a command's field. */
export function isPin(text: string): boolean {
  return /^[A-Za-z0-9][\w./-]{0,39}$/.test(text);
}

/** The one spelling under which a PIN or an employee number is compared. */
export function pinKey(text: string): string {
  const key = text.trim().toUpperCase();
  return /^\d+$/.test(key) ? key.replace(/^0+(?=\d)/, '') : key;
}

interface Posted extends Employment {
  extraBranchIds: readonly string[];
}

export function hasLeft(
  { leaveDate, terms }: Employment,
  date: LocalDate,
): boolean {
  return (
    (leaveDate !== null && date > leaveDate) || !valueOn(terms, date).active
  );
}

/** Today's branch counts for earlier dates too, so that mending a wrong branch mends its held scans. */
export function worksAt(
  { terms, extraBranchIds }: Posted,
  branchId: string,
  date: LocalDate,
): boolean {
  const own = [valueOn(terms, date), latestValue(terms)];
  return (
    own.some(each => each.branchId === branchId) ||
    extraBranchIds.includes(branchId)
  );
}

/** Of those whose employee number equals a PIN, the one whom it can mean. Two are as good as none. */
export function matchByNumber<Person extends Posted>(
  holders: readonly Person[],
  branchId: string,
  date: LocalDate,
): Person | undefined {
  const here = holders.filter(person => worksAt(person, branchId, date));
  const employed = here.filter(person => !hasLeft(person, date));
  const candidates = employed.length > 0 ? employed : here;
  return candidates.length === 1 ? candidates[0] : undefined;
}
