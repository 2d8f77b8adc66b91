import {
  requestRefusals,
  type AdjustmentFields,
  type BalanceStatement,
} from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit } from '../company/audit';
import type { Db } from '../database/database';
import { notify, publish, watchersOf } from '../events/publish';
import { Refusal } from '../http/refusal';
import { loadPerson } from '../people/person';
import { assertMayHandle } from './access';
import { balanceOf } from './balance';
import type { Acting } from './claims';
import { insertAdjustments } from './leave-queries';

export async function adjustBalance(
  tx: Db,
  hr: Acting,
  fields: AdjustmentFields,
  now: Instant,
): Promise<BalanceStatement> {
  const { companyId } = hr;
  const { employeeId, year, days, reason } = fields;
  const owner = await loadPerson(tx, companyId, employeeId);
  const own = await assertMayHandle(tx, hr, employeeId);
  await insertAdjustments(tx, [
    {
      id: randomUUID(),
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
  await audit(tx, hr, 'balance.adjust', employeeId, {
    name: owner.person.fullName,
    year,
    days,
    reason,
    ...(own && { own }),
  });
  await notify(tx, companyId, [employeeId], {
    code: 'balance_adjusted',
    values: { year, remaining },
    link: { to: 'balance' },
  });
  await publish(tx, companyId, 'request', watchersOf(owner.person));
  return balance;
}
