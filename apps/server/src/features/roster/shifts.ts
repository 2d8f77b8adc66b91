import {
  SHIFT_COLORS,
  type ListedShift,
  type ShiftChange,
  type ShiftColor,
  type ShiftFields,
} from '@attendance/contract';
import {
  changedFrom,
  startHistory,
  valueOn,
  type Instant,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { recountFrom } from '../../days/recount';
import { audit, type Author } from '../../organisation/audit/audit';
import {
  loadCompany,
  reviseCompany,
  type Company,
  type StoredShift,
} from '../../organisation/company/company';
import { EVERYONE, publish } from '../../organisation/events/publish';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { bit } from '../../platform/schema/columns';
import type { Row } from '../../platform/schema/tables';
import { insertShifts, updateShift } from './queries';

export function listedShift(
  company: Company,
  id: string,
  now: Instant,
): ListedShift {
  const today = company.today(now);
  const { times, ...shift } = orNotFound(company.shifts.get(id));
  const { from, ...current } = valueOn(times, today);
  const planned = times.filter(entry => entry.from > today);
  return { ...shift, ...current, companyId: company.id, planned };
}

const toRow = (companyId: string, shift: StoredShift): Row<'shifts'> => ({
  ...shift,
  companyId,
  active: bit(shift.active),
  times: JSON.stringify(shift.times),
});

function leastUsedColor({ shifts }: Company): ShiftColor {
  const uses = (color: ShiftColor): number =>
    [...shifts.values()].filter(shift => shift.active && shift.color === color)
      .length;
  return SHIFT_COLORS.reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
}

export async function addShift(
  tx: Db,
  actor: Author,
  fields: ShiftFields,
  now: Instant,
): Promise<ListedShift> {
  const before = await loadCompany(tx, actor.companyId);
  const {
    id = randomUUID(),
    name,
    code = null,
    color = leastUsedColor(before),
    ...times
  } = fields;
  await insertShifts(tx, [
    toRow(before.id, {
      id,
      name,
      code,
      color,
      active: true,
      times: startHistory(times),
    }),
  ]);
  await audit(tx, actor, 'shift.create', id, fields);
  await publish(tx, before.id, 'roster', [EVERYONE]);
  return listedShift(await reviseCompany(tx, before.id), id, now);
}

export async function changeShift(
  tx: Db,
  actor: Author,
  id: string,
  change: ShiftChange,
  now: Instant,
): Promise<ListedShift> {
  const before = await loadCompany(tx, actor.companyId);
  const old = orNotFound(before.shifts.get(id));
  const {
    name = old.name,
    code = old.code,
    color = old.color,
    active = old.active,
    from: given,
    until,
    weekdays,
    ...hours
  } = change;
  const changed = {
    ...hours,
    ...(weekdays !== undefined && { weekdays: weekdays ?? {} }),
  };
  const from = Object.keys(changed).length > 0 && before.changeDate(given, now);
  const times = from ? changedFrom(old.times, from, changed) : old.times;
  await updateShift(
    tx,
    toRow(before.id, { id, name, code, color, active, times }),
  );
  const company = await reviseCompany(tx, before.id);
  if (from) await recountFrom(tx, company, from, now);
  await audit(tx, actor, 'shift.change', id, { ...change, name });
  await publish(tx, before.id, 'roster', [EVERYONE]);
  return listedShift(company, id, now);
}
