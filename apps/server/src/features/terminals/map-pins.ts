import {
  terminalRefusals,
  type PinMapping,
  type ScanTally,
} from '@attendance/contract';
import { HOLDS, pinKey, type Instant } from '@attendance/rules';
import { auditAll, type Author } from '../../organisation/audit/audit';
import { loadPeople } from '../../organisation/people/person';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { Refusal, orNotFound } from '../../platform/refusal';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import { reapplyScans, sumOf, tally, terminalChanged } from './apply';
import { PINS_PER_STEP, PinBook } from './pin-book';
import { rereadSome } from './reread';
import {
  appliedScansOfPins,
  newestScanId,
  scansOfPinsAfter,
} from './scan-queries';
import { loadSite, type Site } from './site';
import {
  heldSlices,
  idsInSteps,
  openDates,
  scansIn,
  type HeldSlice,
} from './slices';

const DEPEND_ON_THE_OWNER = HOLDS.filter(
  hold => !['address', 'before_start', 'dismissed'].includes(hold),
);

interface Choice {
  actor: Author;
  mappings: PinMapping[];
  /** The steps were planned from the scans up to this one. */
  plannedThrough: number;
}

interface MappingStep {
  terminalId: string;
  now: Instant;
  choice?: Choice;
  held?: HeldSlice;
  /** Scans that count for someone else. */
  ids?: number[];
}

/** Stores HR's choices, and gives the ids of their PINs' scans that came too late for the plan. */
async function assign(
  tx: Db,
  site: Site,
  { actor, mappings, plannedThrough }: Choice,
): Promise<number[]> {
  const { terminal } = site;
  const pins = mappings.map(({ pin }) => pinKey(pin));
  const book = await PinBook.load(tx, site, pins);
  const people = await loadPeople(
    tx,
    actor.companyId,
    mappings.flatMap(({ employeeId }) => employeeId ?? []),
  );
  const entries = mappings.map(({ pin, employeeId, from }) => {
    const person = people.find(each => each.id === employeeId) ?? null;
    const earlier = book.find(pinKey(pin))?.employeeId;
    book.assign(pinKey(pin), person, from);
    return {
      action: 'terminal.map_pin' as const,
      subjectId: terminal.id,
      detail: {
        name: terminal.name,
        pin,
        employeeId,
        employeeName: person?.fullName,
        from,
      },
      employeeIds: [earlier, employeeId],
      before: { employeeId: earlier },
      after: { employeeId },
    };
  });
  await book.save(tx);
  await auditAll(tx, actor, entries);
  return scansOfPinsAfter(tx, terminal, pins, plannedThrough);
}

const mapPinsTask = defineTask(
  'map-pins',
  async (
    tx,
    { terminalId: id, now, choice, held, ids = [] }: MappingStep,
    companyId,
  ) => {
    const site = await loadSite(tx, { companyId, id }, now);
    await terminalChanged(tx, site.terminal);
    return tally(
      held
        ? await reapplyScans(tx, site, await scansIn(tx, site.terminal, held))
        : await rereadSome(
            tx,
            site,
            choice ? await assign(tx, site, choice) : ids,
          ),
    );
  },
);

async function stepsFor(
  db: Db,
  actor: Author,
  { company, terminal, now }: Site,
  own: PinMapping[],
): Promise<MappingStep[]> {
  const pins = own.map(({ pin }) => pinKey(pin));
  const twice = pins.find((pin, index) => pins.indexOf(pin) !== index);
  if (twice !== undefined)
    throw new Refusal(terminalRefusals.pin_collision, { pin: twice });
  const owners = new Map(own.map(each => [pinKey(each.pin), each.employeeId]));
  const plannedThrough = await newestScanId(db);
  const slices = await heldSlices(db, terminal, {
    holds: DEPEND_ON_THE_OWNER,
    pins,
  });
  const others = await idsInSteps(
    db,
    terminal,
    openDates(company),
    async window =>
      (await appliedScansOfPins(db, terminal, window, pins)).filter(
        scan => scan.employeeId !== owners.get(scan.pin),
      ),
  );
  return [
    ...chunksOf(own, PINS_PER_STEP).map(mappings => ({
      choice: { actor, mappings, plannedThrough },
    })),
    ...others.map(ids => ({ ids })),
    ...slices.map(held => ({ held })),
  ].map(step => ({ ...step, terminalId: terminal.id, now }));
}

export async function mapPins(
  db: Database,
  { companyId, id: actorId }: Author,
  mappings: PinMapping[],
  now: Instant,
): Promise<ScanTally> {
  const ids = mappings.flatMap(({ employeeId }) => employeeId ?? []);
  const people = groupBy(
    await loadPeople(db.read, companyId, ids),
    person => person.id,
  );
  for (const id of ids) orNotFound(people.get(id));
  const steps: MappingStep[] = [];
  for (const [id, own] of groupBy(mappings, mapping => mapping.terminalId)) {
    const site = await loadSite(db.read, { companyId, id }, now);
    steps.push(
      ...(await stepsFor(db.read, { companyId, id: actorId }, site, own)),
    );
  }
  return sumOf(await runTask(db, mapPinsTask, companyId, steps));
}
