import { pinKey, spanOf } from '@attendance/rules';
import { hash } from 'node:crypto';
import { groupBy } from '../../../platform/database/prepared';
import { serveReads } from '../../../platform/spreadsheets/apart';
import { readScanFile } from './file';
import { REJECTED_NAMED } from './reading';
import { dateOf, inSteps, keyOf } from './steps';
import type { FileContext, ScanFile } from './upload';

serveReads(([bytes, context]: [Buffer, FileContext]): ScanFile => {
  const { scans, users, rejected, events, ...notes } = readScanFile(
    bytes,
    context,
  );
  const names = new Map(users.map(user => [pinKey(user.pin), user.name]));
  const steps = inSteps(scans);
  const summary = {
    ...notes,
    ...(scans.length > 0
      ? spanOf(scans.map(dateOf))
      : { from: null, to: null }),
    scans: scans.length,
    rejected: rejected.length,
    rejectedRows: rejected.slice(0, REJECTED_NAMED),
    pins: [...groupBy(scans, scan => pinKey(scan.pin))].map(([pin, own]) => ({
      pin,
      name: names.get(pin) ?? null,
      scans: own.length,
      lastOn: spanOf(own.map(dateOf)).to,
    })),
    toTheMinute: scans.every(scan => scan.wallTime.endsWith(':00')),
    digest: hash('sha256', steps.flat().map(keyOf).join()),
  };
  return [summary, ...steps];
});
