import type { TerminalLogCode } from '@attendance/contract';
import type { Zone } from '@attendance/rules';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { addScan, addUser, emptyReading, type Reading } from './reading';
import { readWallTime } from './wall-time';

const OPERATIONS = new Map<string, TerminalLogCode>([
  ['0', 'power_on'],
  ['1', 'power_off'],
  ['4', 'menu_entered'],
  ['5', 'setting_changed'],
  ['6', 'finger_enrolled'],
  ['9', 'user_deleted'],
  ['13', 'data_cleared'],
  ['21', 'clock_set'],
  ['22', 'factory_reset'],
  ['30', 'user_added'],
  ['82', 'server_changed'],
  ['83', 'server_changed'],
]);

/** The lines that `OK: n` counts. A byte that is not UTF-8 spoils only its own character. */
export function linesOf(body: Buffer): string[] {
  return legacyHookDecode(body, 'utf-8')
    .split(/[\r\n]+/)
    .filter(line => /[^\s\0]/.test(line));
}

/** `table=ATTLOG`: PIN, time, status and verify method, then columns that vary by firmware. */
export function readAttlog(lines: string[], zone: Zone): Reading {
  const reading = emptyReading();
  lines.forEach((line, index) => {
    const [pin = '', time = '', status, verify] = line.split('\t', 4);
    const wallTime = readWallTime(time, zone);
    addScan(reading, { row: index + 1, pin, time, wallTime, status, verify });
  });
  return reading;
}

function field(line: string, key: string): string {
  return (
    new RegExp(`(?:^USER |\\t)${key}=([^\\t]*)`, 'i').exec(line)?.[1] ?? ''
  );
}

/** `table=OPERLOG`: keeps users' names and what was done at the keypad. Every other kind of line is dropped unread. */
export function readOperlog(lines: string[], zone: Zone): Reading {
  const reading = emptyReading();
  for (const line of lines) {
    if (line.startsWith('USER ')) {
      const privilege = field(line, 'Pri');
      addUser(reading, {
        pin: field(line, 'PIN'),
        name: field(line, 'Name'),
        privilege: /^\d\d?$/.test(privilege) ? Number(privilege) : undefined,
      });
    } else if (line.startsWith('OPLOG ')) {
      const [operation = '', , time = ''] = line.slice(6).split('\t', 3);
      const code = OPERATIONS.get(operation.trim());
      const text = readWallTime(time, zone);
      if (code && text) reading.events.push({ code, text });
    }
  }
  return reading;
}

export interface CommandResult {
  id: number;
  result: number;
}

/** Some firmware puts line breaks in place of `&`. */
export function readCommandResults(body: Buffer): CommandResult[] {
  const results = body
    .toString()
    .matchAll(/\bID=(\d{1,9})[&\r\n]{1,2}Return=(-?\d{1,9})/g);
  return Array.from(results, ([, id, result]) => ({
    id: Number(id),
    result: Number(result),
  }));
}
