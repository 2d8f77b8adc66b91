import type { LocalDate } from '@attendance/rules';
import { auditAll } from '../organisation/audit/audit';
import type { Company } from '../organisation/company/company';
import { publish, watchersOf } from '../organisation/events/publish';
import { loadPeople } from '../organisation/people/person';
import { assertMay, type User } from '../organisation/permissions/permissions';
import type { Db } from '../platform/database/database';
import { orNotFound } from '../platform/refusal';
import { bit } from '../platform/schema/columns';
import { setConfirmed } from './queries';

export interface PersonDay {
  employeeId: string;
  date: LocalDate;
}

/**
 * Marks days as right, or takes the mark back, and gives how many that changed.
 * Only a day with a punch or an approved request can be marked, and the mark lapses when the day changes.
 */
export async function confirmDays(
  tx: Db,
  company: Company,
  user: User,
  days: readonly PersonDay[],
  confirmed = true,
): Promise<number> {
  const ids = new Set(days.map(day => day.employeeId));
  const people = await loadPeople(tx, company.id, [...ids]);
  orNotFound(people[ids.size - 1]);
  company.assertOpen(...days.map(day => day.date));
  for (const person of people) await assertMay(tx, user, 'day.confirm', person);

  const changed: PersonDay[] = [];
  for (const { employeeId, date } of days) {
    changed.push(
      ...(await setConfirmed(tx, {
        companyId: company.id,
        employeeId,
        date,
        confirmed: bit(confirmed),
      })),
    );
  }
  const action = confirmed ? 'day.confirm' : 'day.unconfirm';
  await auditAll(
    tx,
    user,
    changed.map(({ employeeId, date }) => ({
      action,
      subjectId: employeeId,
      employeeIds: [employeeId],
      detail: { date },
    })),
  );
  if (changed.length > 0)
    await publish(tx, company.id, 'month', people.flatMap(watchersOf), {});
  return changed.length;
}
