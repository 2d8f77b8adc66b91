import { pinKey, spanOf } from '@attendance/rules';
import { hash } from 'node:crypto';
import { groupBy } from '../../../platform/database/prepared';
import { serveReads } from '../../../platform/spreadsheets/apart';
import { readScanFile } from './file';
import { REJECTED_NAMED, type Scan } from './reading';
import { dateOf, inSteps } from './steps';
import type { FileContext, ScanFile } from './upload';

function digestOf(byPin: Map<string, Scan[]>): string {
  const lines = [...byPin].map(([pin, own]) =>
    [pin, ...own.map(scan => scan.wallTime).sort()].join(),
  );
  return hash('sha256', lines.sort().join('\n'));
}

serveReads(
  ([bytes, context, pinOrder]: [Buffer, FileContext, string[]]): ScanFile => {
    const { scans, users, rejected, events, ...notes } = readScanFile(
      bytes,
      context,
    );
    const names = new Map(users.map(user => [pinKey(user.pin), user.name]));
    const byPin = groupBy(scans, scan => pinKey(scan.pin));
    const pins = [...new Set([...pinOrder, ...byPin.keys()])];
    const steps = inSteps(pins.flatMap(pin => byPin.get(pin) ?? []));
    const summary = {
      ...notes,
      ...(scans.length > 0
        ? spanOf(scans.map(dateOf))
        : { from: null, to: null }),
      scans: scans.length,
      rejected: rejected.length,
      rejectedRows: rejected.slice(0, REJECTED_NAMED),
      pins: [...byPin].map(([pin, own]) => ({
        pin,
        name: names.get(pin) ?? null,
        scans: own.length,
        lastOn: spanOf(own.map(dateOf)).to,
      })),
      toTheMinute: scans.every(scan => scan.wallTime.endsWith(':00')),
      digest: digestOf(byPin),
    };
    return [summary, ...steps];
  },
);
