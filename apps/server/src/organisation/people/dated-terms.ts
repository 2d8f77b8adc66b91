import {
  dateAt,
  instantAt,
  type Dated,
  type Instant,
  type JobTerms,
  type LocalDate,
} from '@attendance/rules';
import type { Company } from '../company/company';
import type { Person } from './person';

export interface PresentTerms {
  terms: Dated<JobTerms>;
  /** The date where the person works. */
  today: LocalDate;
  /** When the next terms begin, or never. */
  until: Instant;
}

/** A person's terms at an instant. New ones begin at midnight in the branch that the person is then at. */
export function presentTerms(
  company: Company,
  { terms: [first, ...later] }: Pick<Person, 'terms'>,
  now: Instant,
): PresentTerms {
  let terms = first;
  let until = Infinity;
  for (const next of later) {
    const begins = instantAt(
      next.from,
      '00:00',
      company.zoneOf(terms.branchId),
    );
    if (now < begins) {
      until = begins;
      break;
    }
    terms = next;
  }
  // For an hour or two after a move west, the new branch's clock still shows the day before.
  const date = dateAt(now, company.zoneOf(terms.branchId));
  return { terms, until, today: date > terms.from ? date : terms.from };
}
