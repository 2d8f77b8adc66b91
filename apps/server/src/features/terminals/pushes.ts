import type { ScanImport } from '@attendance/contract';
import { pinKey } from '@attendance/rules';
import type { Database } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import { admit, heartbeat, type Contact } from './contact';
import { takeIn, totalOf, type Intake } from './intake';
import { PINS_PER_STEP } from './pin-book';
import {
  REJECTED_NAMED,
  checkPushSize,
  emptyReading,
  type Reading,
} from './readers/reading';
import { inSteps } from './readers/steps';
import { loadSite } from './site';

const LINES_READ_AT_ONCE = 2048;

/** Stores what a terminal sent. Acknowledge it only after this has resolved: until then the terminal keeps it. */
export async function receive(
  db: Database,
  contact: Contact,
  reading: Reading,
): Promise<Intake> {
  const { terminal, now } = contact;
  const { rejected, events } = reading;
  const named = new Map(reading.users.map(user => [pinKey(user.pin), user]));
  const users = chunksOf([...named.values()], PINS_PER_STEP);
  const scans = inSteps(reading.scans);
  const steps = Math.max(
    users.length,
    scans.length,
    Math.sign(rejected.length + events.length),
  );
  if (steps === 0) await heartbeat(db, contact);
  const intakes: Intake[] = [];
  for (let step = 0; step < steps; step++) {
    if (step > 0) await giveWay();
    const part = {
      ...(step === 0 ? reading : emptyReading()),
      users: users[step] ?? [],
      scans: scans[step] ?? [],
    };
    intakes.push(
      await db.write({ companyId: terminal.companyId }, async tx => {
        const site = await loadSite(tx, terminal, now);
        const address = await admit(tx, site.terminal, contact);
        return takeIn(tx, { ...site, address }, part);
      }),
    );
  }
  return totalOf(intakes);
}

type PushCounts = Pick<
  ScanImport,
  keyof Intake | 'scans' | 'duplicates' | 'rejected' | 'rejectedRows'
>;

/** For a message of many lines, which is read a part at a time. */
export async function receiveLines<Line>(
  db: Database,
  contact: Contact,
  lines: Line[],
  read: (lines: Line[], zone: Contact['zone']) => Reading,
): Promise<PushCounts> {
  checkPushSize(lines.length);
  const intakes: Intake[] = [];
  const rejected: Reading['rejected'] = [];
  let scans = 0;
  for (
    let done = 0;
    done < Math.max(1, lines.length);
    done += LINES_READ_AT_ONCE
  ) {
    if (done > 0) await giveWay();
    const reading = read(
      lines.slice(done, done + LINES_READ_AT_ONCE),
      contact.zone,
    );
    intakes.push(await receive(db, contact, reading));
    rejected.push(
      ...reading.rejected.map(line => ({ ...line, row: done + line.row })),
    );
    scans += reading.scans.length;
  }
  const intake = totalOf(intakes);
  return {
    scans,
    ...intake,
    duplicates: scans - intake.added,
    rejected: rejected.length,
    rejectedRows: rejected.slice(0, REJECTED_NAMED),
  };
}
