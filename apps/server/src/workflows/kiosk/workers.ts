import { kioskRefusals } from '@attendance/contract';
import { addDays, dateAt, employmentOn, pinKey } from '@attendance/rules';
import { PinBook } from '../../features/terminals/pin-book';
import type { Site } from '../../features/terminals/site';
import type { Person } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';

/** Whom a number means at a kiosk's branch. Yesterday's staff count too, for the end of a last night shift. */
export async function workerAt(
  db: Db,
  site: Site,
  number: string,
): Promise<Person> {
  const { company, terminal, now } = site;
  const pin = pinKey(number);
  const today = dateAt(now, company.zoneOf(terminal.branchId));
  const person = (await PinBook.load(db, site, [pin])).ownerAround(pin, today);
  const here =
    typeof person === 'object' &&
    person.status === 'active' &&
    [today, addDays(today, -1)].some(
      date => employmentOn(person, date) === 'employee',
    );
  if (!here) throw new Refusal(kioskRefusals.unknown_number);
  return person;
}

/** What signs a challenge, so that it holds only at this kiosk and for these people. */
export function signerFor(
  { terminal }: Site,
  ...ids: string[]
): { secret: string } {
  return { secret: [terminal.secret, ...ids].join(' ') };
}
