import {
  requestRefusals,
  type AdjustmentFields,
  type BalanceStatement,
} from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit } from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import { notify, publish, watchersOf } from '../../organisation/events/publish';
import { Refusal } from '../../platform/refusal';
import { loadPerson } from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import { insertAdjustments } from '../../days/leave/balance-queries';
import { balanceOf } from '../../days/leave/balance';

export async function adjustBalance(
  tx: Db,
  hr: User,
  fields: AdjustmentFields,
  now: Instant,
): Promise<BalanceStatement> {
  const { companyId } = hr;
  const { id = randomUUID(), employeeId, year, days, reason } = fields;
  const owner = await loadPerson(tx, companyId, employeeId);
  const own = hr.id === employeeId;
  await insertAdjustments(tx, [
    {
      id,
      companyId,
      employeeId,
      year,
      days,
      reason,
      byId: hr.id,
      at: now,
    },
  ]);
  const balance = await balanceOf(tx, owner, year);
  const { remaining } = balance;
  if (days < 0 && remaining < 0)
    throw new Refusal(
      requestRefusals.adjustment_overdraws,
      { year, after: remaining },
      { field: 'days' },
    );
  await audit(
    tx,
    hr,
    'balance.adjust',
    employeeId,
    {
      name: owner.person.fullName,
      year,
      days,
      reason,
      ...(own && { own }),
    },
    {
      before: { leaveLeft: remaining - days },
      after: { leaveLeft: remaining },
    },
  );
  await notify(tx, companyId, [employeeId], {
    code: 'balance_adjusted',
    values: { year, remaining },
    link: { to: 'balance' },
  });
  await publish(tx, companyId, 'request', watchersOf(owner.person));
  return balance;
}
