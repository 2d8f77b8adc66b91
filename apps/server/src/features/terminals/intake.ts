import { DAY, pinKey } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { applyScans, tellHr, terminalChanged } from './apply';
import { sortArrivals, type Arrivals, type ScanOrigin } from './arrivals';
import { moreHeldForLockSince } from './held-queries';
import { logEvents } from './log';
import { PinBook } from './pin-book';
import { countsInOpenMonth, movePunches } from './punch-changes';
import {
  EARLIEST_PLAUSIBLE,
  type Reading,
  type TerminalEvent,
} from './readers/reading';
import { dateOf, keyOf } from './readers/steps';
import { deleteScans, saveScans, type NewScan } from './scan-queries';
import type { Site } from './site';

export interface Intake {
  added: number;
  held: number;
}

export const totalOf = (intakes: readonly Intake[]): Intake => ({
  added: intakes.reduce((sum, each) => sum + each.added, 0),
  held: intakes.reduce((sum, each) => sum + each.held, 0),
});

async function storeConfirmed(
  tx: Db,
  site: Site,
  confirmed: Arrivals['confirmed'],
): Promise<void> {
  const retimed = confirmed.filter(
    ({ before, after }) =>
      before.wallTime !== after.wallTime || before.at !== after.at,
  );
  await deleteScans(
    tx,
    site.terminal,
    retimed.map(each => each.before.id),
  );
  await saveScans(
    tx,
    confirmed.map(each => each.after),
  );
  await movePunches(
    tx,
    site,
    retimed.flatMap(({ before, after }) =>
      countsInOpenMonth(site, before) ? { before, after } : [],
    ),
  );
}

/** Once a day for each terminal, since a backlog comes in many batches. */
export async function tellOfLateScans(
  tx: Db,
  { terminal, now }: Site,
  arrived: NewScan[],
): Promise<void> {
  const late = arrived.filter(scan => scan.hold === 'month_locked');
  const [date] = late.map(dateOf);
  if (
    !date ||
    (await moreHeldForLockSince(tx, terminal, now - DAY, late.length))
  )
    return;
  await tellHr(tx, terminal, 'terminal_late_scans', { date });
}

/** Stores one step's worth of what a terminal sent or a file held. The same reading can come again. */
export async function takeIn(
  tx: Db,
  origin: ScanOrigin,
  reading: Reading,
): Promise<Intake> {
  const { address, file } = origin;
  const { fresh, vouched, confirmed } = await sortArrivals(
    tx,
    origin,
    reading.scans,
  );
  await storeConfirmed(tx, origin, confirmed);

  const unapplied = [...fresh, ...vouched];
  const users = address ? [] : reading.users;
  const pins = new Set([...unapplied, ...users].map(({ pin }) => pinKey(pin)));
  const book = await PinBook.load(tx, origin, pins);
  const namesBefore = new Map(
    [...pins].map(pin => [pin, book.find(pin)?.name]),
  );
  for (const { pin, name, privilege } of users) {
    book.note(pinKey(pin), {
      name: name || undefined,
      privilege,
      ...(!file && { importNumber: null, earlierName: null }),
    });
    book.rematch(pinKey(pin));
  }
  const judged = await applyScans(tx, origin, book, unapplied);
  const events: TerminalEvent[] = [...reading.rejected];
  if (file) {
    for (const [pin, earlierName] of namesBefore) {
      const row = book.find(pin);
      if (row && row.name !== earlierName && row.importNumber !== file.number)
        book.note(pin, {
          importNumber: file.number,
          earlierName: earlierName ?? null,
        });
    }
  } else if (!address) {
    // A file may pad a PIN, so only the terminal's own spelling is fit for commands.
    for (const { pin } of [...users, ...reading.scans]) {
      if (book.find(pinKey(pin))) book.note(pinKey(pin), { spelling: pin });
    }
    events.push(...reading.events);
    for (const scan of fresh) {
      if (scan.ahead || scan.wallTime < EARLIEST_PLAUSIBLE)
        events.push({ code: 'wrong_clock', text: dateOf(scan) });
    }
  }
  await book.save(tx);
  await logEvents(tx, origin, events);

  const known = new Set(vouched.map(keyOf));
  const held = judged.filter(scan => scan.hold && !known.has(keyOf(scan)));
  await tellOfLateScans(tx, origin, held);
  await terminalChanged(tx, origin.terminal);
  return { added: fresh.length, held: held.length };
}
