import type { RejectionCode, TerminalLogCode } from '@attendance/contract';
import { isPin } from '@attendance/rules';
import { tooLarge } from '../../../platform/refusal';
import { offsetIn } from './wall-time';

const MAX_PUSHED_SCANS = 100_000;
export const REJECTED_NAMED = 50;
/** A terminal that has lost its clock starts again from the year 2000. */
export const EARLIEST_PLAUSIBLE = '2010';

/** What every protocol and file layout yields. */
export interface Scan {
  /** As the terminal spells it. */
  pin: string;
  /** `YYYY-MM-DD HH:mm:ss` on the branch's clock. */
  wallTime: string;
  /** It was written with an offset, and has been brought onto that clock. */
  zoned?: true;
  /** The in/out key and the verify method: kept as they came, and never used. */
  status: string;
  verify: string;
}

export interface RejectedLine {
  row: number;
  code: RejectionCode;
  text: string;
}

export interface TerminalUser {
  pin: string;
  name: string;
  privilege?: number;
}

export interface TerminalEvent {
  code: TerminalLogCode;
  text: string;
}

/** All that is kept of one message or file. Templates, photos, cards and passwords have no place in it. */
export interface Reading {
  scans: Scan[];
  rejected: RejectedLine[];
  users: TerminalUser[];
  events: TerminalEvent[];
}

export function emptyReading(): Reading {
  return { scans: [], rejected: [], users: [], events: [] };
}

/** A small body can still hold millions of tiny lines. */
export function checkPushSize(scans: number): void {
  if (scans > MAX_PUSHED_SCANS) {
    throw tooLarge([`${MAX_PUSHED_SCANS} scans`, `${MAX_PUSHED_SCANS} scan`]);
  }
}

/** Text from a terminal, made fit to store, to show and to send back in a command. */
export function plainText(text: string, maxLength: number): string {
  if (text.length <= maxLength && /^\w*$/.test(text)) return text;
  const start = [...text.trim().slice(0, 2 * maxLength)].slice(0, maxLength);
  return start
    .join('')
    .replace(/[\p{C}\s]+/gu, ' ')
    .trim();
}

export interface ScanFields {
  row: number;
  pin: string;
  /** The time as it was written, and as it was understood. */
  time: string;
  wallTime: string | undefined;
  status?: string;
  verify?: string;
  name?: string;
}

const SECRET_FIELD = /\b(passwd|password|tmp|card|content)=.*/is;

/** Adds a scan to the reading, or sets its line aside. */
export function addScan(reading: Reading, fields: ScanFields): void {
  const { row, wallTime, status = '', verify = '', name = '' } = fields;
  const pin = fields.pin.trim();
  if (!isPin(pin) || wallTime === undefined) {
    const text = `${plainText(pin, 45)} ${plainText(fields.time, 35)}`;
    reading.rejected.push({
      row,
      code: isPin(pin) ? 'bad_time' : 'bad_pin',
      text: text.replace(SECRET_FIELD, '').trim(),
    });
    return;
  }
  reading.scans.push({
    pin,
    wallTime,
    zoned: offsetIn(fields.time) !== undefined || undefined,
    status: plainText(status, 20),
    verify: plainText(verify, 20),
  });
  if (name) addUser(reading, { pin, name });
}

export function addUser(reading: Reading, user: TerminalUser): void {
  const [pin, name] = [user.pin.trim(), plainText(user.name, 100)];
  if (isPin(pin) && (name !== '' || user.privilege !== undefined)) {
    reading.users.push({ ...user, pin, name });
  }
}

/** A message that cannot be read may hold anything, so only its size is kept. */
export function unreadable(body: Buffer): Reading {
  const text = `${body.length} B`;
  return {
    ...emptyReading(),
    rejected: [{ row: 1, code: 'bad_message', text }],
  };
}
