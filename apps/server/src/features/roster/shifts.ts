import {
  BREAK_OUTSIDE,
  DAY_OFF,
  SHIFT_COLORS,
  type AuditAction,
  type ListedShift,
  type ShiftChange,
  type ShiftColor,
  type ShiftFields,
} from '@attendance/contract';
import {
  SHIFT_PARTS,
  breakFits,
  plannedAfter,
  replanned,
  startHistory,
  valueOn,
  withoutPlan,
  type Instant,
  type LocalDate,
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
import type { Database, Db } from '../../platform/database/database';
import { conflict, invalid, orNotFound } from '../../platform/refusal';
import { bit } from '../../platform/schema/columns';
import type { Row } from '../../platform/schema/tables';
import { assertIdFree, changeCalendar, type Created } from './calendar';
import { insertShifts, updateShift } from './queries';
import { onwardFrom, peopleStillUsing, someNames } from './staff';

/** Names and codes are told apart by neither letter case nor spacing. */
export const labelKey = (label: string): string =>
  label.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

export const keysOf = ({ name, code }: StoredShift): string[] => [
  ...new Set([name, code ?? name].map(labelKey)),
];

export function listedShift(
  company: Company,
  id: string,
  now: Instant,
): ListedShift {
  const today = company.today(now);
  const { times, ...shift } = orNotFound(company.shifts.get(id));
  const { from, ...current } = valueOn(times, today);
  const planned = plannedAfter(times, today);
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

/** A roster sheet may name a shift by its name or its code, so each must mean one shift. */
function checkShift(company: Company, shift: StoredShift): void {
  const old = company.shifts.get(shift.id);
  for (const field of ['name', 'code'] as const) {
    const label = shift[field];
    if (label === null || label === old?.[field]) continue;
    const twin = [...company.shifts.values()].find(
      other => other !== old && keysOf(other).includes(labelKey(label)),
    );
    if (twin)
      throw conflict(
        [
          `The shift ${twin.name} already has that name or code`,
          `Nama atau kode itu sudah dipakai shift ${twin.name}`,
        ],
        field,
      );
    if (labelKey(label) === DAY_OFF)
      throw invalid(field, [
        'In a roster sheet, OFF is a day off',
        'Dalam berkas jadwal, OFF berarti libur',
      ]);
  }
  if (shift.times.some(times => times.break && !breakFits(times, times.break)))
    throw invalid('break.end', BREAK_OUTSIDE);
}

function asOn({ id, times, ...label }: StoredShift, date: LocalDate): object {
  const { from, ...current } = valueOn(times, date);
  return { ...label, ...current };
}

async function storeShift(
  tx: Db,
  author: Author,
  company: Company,
  shift: StoredShift,
  action: AuditAction,
  dates: { from?: LocalDate; to?: LocalDate } = {},
): Promise<void> {
  checkShift(company, shift);
  const old = company.shifts.get(shift.id);
  const row = toRow(company.id, shift);
  await (old ? updateShift(tx, row) : insertShifts(tx, [row]));
  const date = dates.from ?? company.startsOn;
  await audit(
    tx,
    author,
    action,
    shift.id,
    { name: shift.name, ...dates },
    {
      before: old && asOn(old, date),
      after: { ...asOn(shift, date), ...dates },
    },
  );
}

export async function addShift(
  tx: Db,
  author: Author,
  fields: ShiftFields,
  now: Instant,
): Promise<Created<ListedShift>> {
  let company = await loadCompany(tx, author.companyId);
  const {
    id = randomUUID(),
    name,
    code = null,
    color = leastUsedColor(company),
    ...times
  } = fields;
  const created = !company.shifts.has(id);
  if (created) {
    await assertIdFree(tx, 'shifts', id);
    await storeShift(
      tx,
      author,
      company,
      { id, name, code, color, active: true, times: startHistory(times) },
      'shift.create',
    );
    await publish(tx, company.id, 'roster', [EVERYONE]);
    company = await reviseCompany(tx, company.id);
    // Days already worked may fit it better than their own shift.
    await recountFrom(tx, company, company.startsOn, now);
  }
  return { entity: listedShift(company, id, now), created };
}

async function assertUnused(
  db: Db,
  companyId: string,
  id: string,
  now: Instant,
): Promise<void> {
  const names = someNames(await peopleStillUsing(db, companyId, id, now));
  if (!names) return;
  throw conflict(
    [
      `It is still the default shift, or on the coming roster, of ${names}. Give them another first.`,
      `Shift ini masih menjadi shift tetap atau ada di jadwal mendatang ${names}. Beri mereka shift lain dahulu.`,
    ],
    'active',
  );
}

export async function changeShift(
  db: Database,
  author: Author,
  id: string,
  change: ShiftChange,
  now: Instant,
): Promise<ListedShift> {
  if (change.active === false)
    await assertUnused(db.read, author.companyId, id, now);
  const company = await changeCalendar(
    db,
    author.companyId,
    now,
    async (tx, before) => {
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
      const labelled = { ...old, name, code, color, active };
      const changed = {
        ...hours,
        ...(weekdays !== undefined && { weekdays: weekdays ?? {} }),
      };
      if (Object.keys(changed).length === 0) {
        await storeShift(tx, author, before, labelled, 'shift.change');
        return [];
      }
      const from = before.changeDate(given, now);
      if (until && until < from)
        throw invalid('until', [
          'End on or after the first date',
          'Akhiri pada atau setelah tanggal mulai',
        ]);
      const times = replanned(
        old.times,
        changed,
        { from, until, today: before.today(now) },
        SHIFT_PARTS,
      );
      await storeShift(
        tx,
        author,
        before,
        { ...labelled, times },
        'shift.change',
        { from, to: until },
      );
      return [until ? { from, to: until } : onwardFrom(from)];
    },
  );
  return listedShift(company, id, now);
}

export async function cancelPlannedTimes(
  db: Database,
  author: Author,
  { id, from }: { id: string; from: LocalDate },
  now: Instant,
): Promise<ListedShift> {
  const company = await changeCalendar(
    db,
    author.companyId,
    now,
    async (tx, before) => {
      const old = orNotFound(before.shifts.get(id));
      orNotFound(
        plannedAfter(old.times, before.today(now)).find(
          plan => plan.from === from,
        ),
      );
      before.assertOpen(onwardFrom(from));
      const times = withoutPlan(old.times, from, SHIFT_PARTS);
      await storeShift(
        tx,
        author,
        before,
        { ...old, times },
        'shift.cancel_planned',
        { from },
      );
      return [onwardFrom(from)];
    },
  );
  return listedShift(company, id, now);
}
