import type { UnsettledGroup, UnsettledItem } from '@attendance/contract';
import {
  OPEN_HOLDS,
  addDays,
  dateAt,
  instantAt,
  mayOweScans,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { unconfirmedPinsIn } from './pin-queries';
import { allTerminals } from './queries';
import { heldGroups } from './held-queries';

const group = (
  kind: UnsettledGroup['kind'],
  items: UnsettledItem[],
  count = items.length,
): UnsettledGroup => ({
  kind,
  count,
  items,
});

/** What on the terminals could still change the days of a range. Each item's id is a terminal's. */
export async function unsettledIn(
  db: Db,
  company: Company,
  range: DateRange,
  now: Instant,
): Promise<UnsettledGroup[]> {
  const terminals = await allTerminals(db, company.id);
  // Scans from before the start date are history that nobody means to count.
  // One held for a lock belongs to that closed month, whatever its calendar date.
  const holds = OPEN_HOLDS.filter(
    hold =>
      hold !== 'before_start' &&
      (hold !== 'month_locked' || company.lockOn(range.from)),
  );
  const held = await heldGroups(db, company.id, holds, range);
  const heldBy = groupBy(held, each => each.terminalId);
  const holding = terminals.flatMap(({ id, name, branchId }) => {
    const own = heldBy.get(id) ?? [];
    const [date] = own.map(each => each.first.slice(0, 10)).sort();
    const scans = own.reduce((sum, each) => sum + each.scans, 0);
    return date ? { id, name, branchId, employeeId: null, date, scans } : [];
  });
  const unconfirmed = (await unconfirmedPinsIn(db, company.id, range)).map(
    pin => ({
      id: pin.terminalId,
      employeeId: pin.employeeId,
      name: pin.fullName ?? pin.pin,
      pin: pin.pin,
      branchId:
        terminals.find(({ id }) => id === pin.terminalId)?.branchId ?? null,
      date: null,
    }),
  );
  const silent = terminals.flatMap(terminal => {
    const zone = company.zoneOf(terminal.branchId);
    if (
      !mayOweScans(
        terminal,
        instantAt(addDays(range.to, 1), '00:00', zone),
        now,
      )
    )
      return [];
    const heard = Math.max(
      terminal.lastContactAt ?? 0,
      terminal.lastImportAt ?? 0,
    );
    return [
      {
        id: terminal.id,
        name: terminal.name,
        branchId: terminal.branchId,
        employeeId: null,
        date: heard ? dateAt(heard, zone) : null,
      },
    ];
  });
  return [
    group(
      'held_scans',
      holding,
      held.reduce((sum, each) => sum + each.scans, 0),
    ),
    group('unconfirmed_pins', unconfirmed),
    group('silent_terminals', silent),
  ];
}
