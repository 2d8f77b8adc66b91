import {
  MAX_PAGE,
  terminalCalls,
  type HeldScan,
  type ScanTally,
  type Terminal,
  type TerminalFields,
  type UnregisteredTerminal,
} from '@attendance/contract';
import {
  OPEN_HOLDS,
  formatDate,
  formatInstant,
  type DateRange,
  type Zone,
} from '@attendance/rules';
import { useState } from 'react';
import { usePages, useRead, type PagesResult } from '../hooks';
import { currentLanguage, i18n } from '../i18n';

export const TERMINAL_TONES = {
  online: 'good',
  files: 'good',
  waiting: 'warn',
  off: 'warn',
  silent: 'bad',
} as const;

/** A terminal falls silent with no event to tell of it. */
export const RECHECK_TERMINALS = { refetchInterval: 60_000 };

export function useTerminals(): PagesResult<typeof terminalCalls.list> {
  const query = { limit: MAX_PAGE };
  return usePages(terminalCalls.list, { query }, RECHECK_TERMINALS);
}

const CALLERS_AT_FIRST = 3;

/** The newest unregistered terminals, and with more of them a switch that lists all. */
export function useUnregisteredTerminals(): {
  count: number;
  callers: UnregisteredTerminal[];
  toggle?: { label: string; flip(): void };
} {
  const [whole, setWhole] = useState(false);
  const { data } = useRead(terminalCalls.unregistered, {}, RECHECK_TERMINALS);
  const all = data?.items ?? [];
  const count = all.length;
  if (count <= CALLERS_AT_FIRST) return { count, callers: all };
  const label = whole
    ? i18n.t('terminals.unregistered.fewer')
    : i18n.t('terminals.unregistered.all', { number: count });
  return {
    count,
    callers: whole ? all : all.slice(0, CALLERS_AT_FIRST),
    toggle: { label, flip: () => setWhole(!whole) },
  };
}

export function heldScanCount({ held }: Terminal): number {
  return held
    .filter(group => OPEN_HOLDS.includes(group.reason))
    .reduce((sum, group) => sum + group.scans, 0);
}

export function terminalTime(instant: string | null, zone: Zone): string {
  if (instant === null) return i18n.t('terminals.never');
  return formatInstant(instant, zone, 'D MMM YYYY, HH:mm z', currentLanguage());
}

export function heldScanTime({ wallTime }: HeldScan): string {
  return formatDate(wallTime, 'ddd, D MMM YYYY, HH:mm:ss', currentLanguage());
}

export function scanDates({ from, to }: DateRange): string {
  return [...new Set([from, to])]
    .map(date => formatDate(date, 'D MMM YYYY', currentLanguage()))
    .join(' – ');
}

/** Contact, scans and rejected lines stand apart, since a terminal can be online and still deliver nothing. */
export function terminalFacts(terminal: Terminal): [string, string][] {
  const { t } = i18n;
  const when = (instant: string | null): string =>
    terminalTime(instant, terminal.timeZone);
  const byFile = terminal.status === 'files';
  const facts: [string, string][] = [
    byFile
      ? [t('terminals.lastImport'), when(terminal.lastImportAt)]
      : [t('terminals.lastContact'), when(terminal.lastContactAt)],
    [t('terminals.lastScan'), when(terminal.lastScanAt)],
    [t('terminals.rejectedLines'), String(terminal.rejectedLines)],
    [t('terminals.serial'), terminal.serial],
  ];
  return terminal.kind === 'kiosk' ? facts.slice(0, 2) : facts;
}

export function scanTallyText(tally: ScanTally): string {
  const changed = tally.applied + tally.held > 0;
  return changed ? i18n.t('terminals.tally', tally) : i18n.t('common.saved');
}

export function describeCaller(
  caller: UnregisteredTerminal,
  zone: Zone,
): { title: string; message: string; draft: Partial<TerminalFields> } {
  const { t } = i18n;
  const { kind, serial, address } = caller;
  const message = t('terminals.unregistered.message', {
    kind: t(`terminals.kind.${kind}`),
    when: terminalTime(caller.lastContactAt, zone),
  });
  return {
    title: t('terminals.unregistered.title', { serial }),
    message: address
      ? `${message} ${t('terminals.unregistered.from', { address })}`
      : message,
    draft: { kind, serial: caller.masked ? '' : serial },
  };
}
