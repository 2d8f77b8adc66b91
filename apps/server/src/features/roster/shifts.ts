import type { Shift, ShiftChange } from '@attendance/contract';
import {
  changedFrom,
  startHistory,
  type History,
  type Instant,
  type ShiftTimes,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import {
  loadCompany,
  reviseCompany,
  type Company,
} from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { recountFrom } from '../../days/recount';
import { EVERYONE, publish } from '../../organisation/events/publish';
import { orNotFound, invalid } from '../../platform/refusal';
import { saveShifts } from './queries';

async function storeShift(
  tx: Db,
  { companyId }: Author,
  shift: { id: string; name: string; times: History<ShiftTimes> },
): Promise<Company> {
  if (shift.times.some(({ start, end }) => start === end)) {
    throw invalid('end', [
      'Must differ from the start',
      'Harus berbeda dari jam mulai',
    ]);
  }
  await saveShifts(tx, [
    { ...shift, companyId, times: JSON.stringify(shift.times) },
  ]);
  await publish(tx, companyId, 'roster', [EVERYONE]);
  return reviseCompany(tx, companyId);
}

export async function addShift(
  tx: Db,
  actor: Author,
  fields: ShiftTimes & { name: string },
): Promise<Shift> {
  const { name, ...times } = fields;
  const id = randomUUID();
  const company = await storeShift(tx, actor, {
    id,
    name,
    times: startHistory(times),
  });
  await audit(tx, actor, 'shift.create', id, fields);
  return company.shift(id);
}

export async function changeShift(
  tx: Db,
  actor: Author,
  id: string,
  change: ShiftChange,
  now: Instant,
): Promise<Shift> {
  const before = await loadCompany(tx, actor.companyId);
  const shift = orNotFound(before.shifts.get(id));
  const { name = shift.name, from: given, ...changed } = change;
  const from = Object.keys(changed).length > 0 && before.changeDate(given, now);
  const times = from ? changedFrom(shift.times, from, changed) : shift.times;
  const company = await storeShift(tx, actor, { id, name, times });
  if (from) await recountFrom(tx, company, from, now);
  await audit(tx, actor, 'shift.change', id, { ...change, name });
  return company.shift(id);
}
