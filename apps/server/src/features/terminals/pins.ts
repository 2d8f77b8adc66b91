import {
  terminalRefusals,
  type Page,
  type PinFilter,
  type PinMapping,
  type Settled,
  type TerminalPin,
} from '@attendance/contract';
import { HOLDS, pinKey, spanOf, type Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany, type Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { mapPage } from '../../platform/database/paging';
import { groupBy } from '../../platform/database/prepared';
import { recount } from '../../days/recount';
import { publish, watchersOf } from '../../organisation/events/publish';
import { Refusal, orNotFound } from '../../platform/refusal';
import { loadPeople } from '../../organisation/people/person';
import { reapplyScans, tally, terminalChanged } from './apply';
import { dateOf } from './judge';
import { PinBook } from './pin-book';
import { activeNamesakes, pageOfPins } from './pin-queries';
import { findTerminal } from './queries';
import {
  appliedScansOfPins,
  deleteScanPunches,
  heldPins,
  heldScansOf,
  type NewScan,
} from './scan-queries';

/** Takes back the punches of scans that have turned out to be someone else's. A closed month keeps its own, and nobody takes one from before they joined. */
async function withdrawMisattributed(
  tx: Db,
  company: Company,
  book: PinBook,
  pins: string[],
  now: Instant,
): Promise<NewScan[]> {
  const wrong = (await appliedScansOfPins(tx, book.terminal, pins)).filter(
    scan => {
      const owner = book.ownerOn(scan.pin, dateOf(scan), scan.branchId);
      const moved =
        typeof owner === 'object'
          ? owner.id !== scan.employeeId && owner.joinDate <= scan.workDate
          : owner === 'nobody';
      return moved && !company.lockOn(scan.workDate);
    },
  );
  if (wrong.length === 0) return [];
  await deleteScanPunches(
    tx,
    company.id,
    wrong.map(scan => scan.punchId),
  );
  const people = await loadPeople(
    tx,
    company.id,
    wrong.map(scan => scan.employeeId),
  );
  await recount(
    tx,
    company,
    people,
    spanOf(wrong.map(scan => scan.workDate)),
    now,
  );
  await publish(tx, company.id, 'punch', people.flatMap(watchersOf));
  return wrong.map(({ workDate, ...scan }) => scan);
}

export async function mapPins(
  tx: Db,
  actor: Author,
  mappings: PinMapping[],
  now: Instant,
): Promise<Settled> {
  const company = await loadCompany(tx, actor.companyId);
  const people = await loadPeople(
    tx,
    company.id,
    mappings.flatMap(({ employeeId }) => employeeId ?? []),
  );
  let settled = tally([]);
  for (const [id, own] of groupBy(mappings, mapping => mapping.terminalId)) {
    const terminal = orNotFound(
      await findTerminal(tx, { companyId: company.id, id }),
    );
    const pins = own.map(({ pin }) => pinKey(pin));
    const twice = pins.find((pin, index) => pins.indexOf(pin) !== index);
    if (twice !== undefined)
      throw new Refusal(terminalRefusals.pin_collision, { pin: twice });

    const book = await PinBook.load(tx, terminal, pins);
    for (const { pin, employeeId, from } of own) {
      const person =
        employeeId === null
          ? null
          : orNotFound(people.find(each => each.id === employeeId));
      book.assign(pinKey(pin), person, from);
      await audit(tx, actor, 'terminal.map_pin', id, {
        name: terminal.name,
        pin,
        employeeId,
        employeeName: person?.fullName,
        from,
      });
    }
    await book.save(tx);
    const holds = HOLDS.filter(
      hold => !['address', 'before_start', 'dismissed'].includes(hold),
    );
    const held = await heldScansOf(tx, terminal, { holds, pins });
    const withdrawn = await withdrawMisattributed(tx, company, book, pins, now);
    settled = tally(
      await reapplyScans(tx, company, terminal, [...held, ...withdrawn], now),
      settled,
    );
    await terminalChanged(tx, terminal);
  }
  return settled;
}

export async function listPins(
  db: Db,
  company: Company,
  filter: PinFilter,
  now: Instant,
): Promise<Page<TerminalPin>> {
  const page = await pageOfPins(db, company.id, filter, company.today(now));
  if (page.items.length === 0) return { items: [], next: null };
  const nameKey = (name: string | null): string => name?.toLowerCase() ?? '';
  const namesakes = groupBy(
    await activeNamesakes(
      db,
      company.id,
      page.items.map(row => nameKey(row.name)),
    ),
    person => person.nameKey,
  );
  const held = groupBy(
    await heldPins(
      db,
      company.id,
      page.items.map(row => row.pin),
    ),
    row => row.pin,
  );
  return mapPage(
    page,
    ({
      terminalId,
      terminalName,
      pin,
      name,
      state,
      employeeId,
      fullName,
      lastScanOn,
      kind,
      removed,
    }) => {
      const [namesake, another] =
        (state === 'unknown' && namesakes.get(nameKey(name))) || [];
      return {
        terminalId,
        terminalName,
        pin,
        name,
        state,
        lastScanOn,
        removable: kind === 'zkteco' && !removed,
        employee: employeeId && fullName ? { id: employeeId, fullName } : null,
        suggestion:
          namesake && !another
            ? { id: namesake.id, fullName: namesake.fullName }
            : null,
        heldScans:
          held.get(pin)?.find(row => row.terminalId === terminalId)?.scans ?? 0,
      };
    },
  );
}
