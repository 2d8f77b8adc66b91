import type { TerminalLogCode } from '@attendance/contract';
import { DAY } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { tellHr } from './apply';
import {
  LOG_ENTRIES_KEPT,
  insertLogEntries,
  loggedSince,
  trimLog,
} from './log-queries';
import { updateTerminal } from './queries';
import type { TerminalEvent } from './readers/reading';
import type { Site } from './site';

const CLOCK_TROUBLE: TerminalLogCode[] = [
  'clock_set',
  'wrong_clock',
  'wrong_zone',
];

/** Adds to a terminal's log, and tells HR of what may have cost someone a scan. */
export async function logEvents(
  tx: Db,
  { terminal, now }: Site,
  events: TerminalEvent[],
): Promise<void> {
  const { companyId, id: terminalId } = terminal;
  const isUnknown = ({ code }: Pick<TerminalEvent, 'code'>): boolean =>
    code === 'unknown_event';
  const toldToday =
    events.some(isUnknown) &&
    (await loggedSince(tx, terminal, 'unknown_event', now - DAY));
  const added = await insertLogEntries(
    tx,
    events.slice(-LOG_ENTRIES_KEPT).map(({ code, text }) => ({
      companyId,
      terminalId,
      code,
      text,
      receivedAt: now,
    })),
  );
  if (added.length === 0) return;
  await trimLog(tx, terminal);
  if (added.some(isUnknown) && !toldToday)
    await tellHr(tx, terminal, 'terminal_unknown_event');
  if (
    terminal.clockWarningAt === null &&
    added.some(({ code }) => CLOCK_TROUBLE.includes(code))
  ) {
    await updateTerminal(tx, terminal, { clockWarningAt: now });
    await tellHr(tx, terminal, 'terminal_clock');
  }
}
