import { DAY, HOUR, type Instant } from '../time/calendar';

export const TERMINAL_BRANDS = [
  'zkteco',
  'fingerspot',
  'hikvision',
  'generic',
] as const;
export const TERMINAL_KINDS = [...TERMINAL_BRANDS, 'kiosk'] as const;
export type TerminalKind = (typeof TERMINAL_KINDS)[number];

/** Three kinds poll every few seconds. The others may call only when someone scans. */
const SILENT_AFTER: Record<TerminalKind, number> = {
  zkteco: HOUR,
  fingerspot: HOUR,
  kiosk: HOUR,
  hikvision: DAY,
  generic: 3 * DAY,
};

export interface TerminalContact {
  kind: TerminalKind;
  active: boolean | 0 | 1;
  createdAt: Instant;
  lastContactAt: Instant | null;
  lastImportAt: Instant | null;
}

export type TerminalStatus = 'online' | 'silent' | 'waiting' | 'files' | 'off';

export function terminalStatus(
  terminal: TerminalContact,
  now: Instant,
): TerminalStatus {
  if (!terminal.active) return 'off';
  if (terminal.lastContactAt === null) {
    return terminal.lastImportAt === null ? 'waiting' : 'files';
  }
  const quietFor = now - terminal.lastContactAt;
  return quietFor > SILENT_AFTER[terminal.kind] ? 'silent' : 'online';
}

/** Whether a terminal may still hold scans from before `end` that it has not handed over. A kiosk stores none. */
export function mayOweScans(
  terminal: TerminalContact,
  end: Instant,
  now: Instant,
): boolean {
  const status = terminalStatus(terminal, now);
  if (status === 'off' || status === 'online' || terminal.kind === 'kiosk')
    return false;
  const { createdAt, lastContactAt, lastImportAt } = terminal;
  return Math.max(createdAt, lastContactAt ?? 0, lastImportAt ?? 0) < end;
}
