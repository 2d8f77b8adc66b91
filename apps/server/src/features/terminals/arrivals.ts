import { pinKey } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { bit } from '../../platform/schema/columns';
import type { Scan } from './readers/reading';
import { instantOf, keyOf } from './readers/steps';
import { storedAlike, type DatedScan, type NewScan } from './scan-queries';
import { placed, type Site } from './site';

/** Where some scans come from. */
export interface ScanOrigin extends Site {
  /** Set when it is not trusted. */
  address: string | null;
  /** Set when it is a file. */
  file?: { number: number; toTheMinute: boolean };
}

export interface Arrivals {
  fresh: NewScan[];
  /** So far only an untrusted address had sent these. */
  vouched: NewScan[];
  /** Stored scans that have gained a source, and perhaps their seconds. */
  confirmed: { before: DatedScan; after: NewScan }[];
}

export function toNewScan(origin: ScanOrigin, scan: Scan): NewScan {
  const { company, terminal, address, file, now } = origin;
  return placed<NewScan>(origin, {
    companyId: terminal.companyId,
    terminalId: terminal.id,
    branchId: terminal.branchId,
    pin: pinKey(scan.pin),
    wallTime: scan.wallTime,
    at: scan.zoned ? instantOf(scan, company.zoneOf(terminal.branchId)) : now,
    zoned: bit(scan.zoned ?? false),
    status: scan.status,
    verify: scan.verify,
    address,
    ahead: 1,
    receivedAt: now,
    hold: null,
    employeeId: null,
    punchId: null,
    imports: file ? ` ${file.number} ` : null,
    toTheMinute: bit(file?.toTheMinute ?? false),
    selfie: null,
  });
}

const minuteOf = ({ pin, wallTime }: NewScan): string =>
  `${wallTime.slice(0, 16)} ${pin}`;

function withSource(
  site: Site,
  stored: DatedScan,
  { imports, toTheMinute, wallTime, at, zoned }: NewScan,
): NewScan {
  const both =
    stored.imports &&
    imports &&
    (stored.imports.includes(imports)
      ? stored.imports
      : stored.imports + imports.slice(1));
  if (stored.toTheMinute && !toTheMinute)
    return placed(site, {
      ...stored,
      imports: both,
      toTheMinute,
      wallTime,
      at,
      zoned,
    });
  return both === stored.imports ? stored : { ...stored, imports: both };
}

/** Tells new scans from known ones. A report's 07:38 and the terminal's 07:38:21 are one scan, whichever comes first. */
export async function sortArrivals(
  db: Db,
  origin: ScanOrigin,
  sent: Scan[],
): Promise<Arrivals> {
  const scans = sent.map(scan => toNewScan(origin, scan));
  const rows = await storedAlike(db, origin.terminal, scans);
  if (rows.length === 0) return { fresh: scans, vouched: [], confirmed: [] };
  const exact = new Map(rows.map(row => [keyOf(row), row]));
  const byMinute = groupBy(rows, minuteOf);
  const arrivals: Arrivals = { fresh: [], vouched: [], confirmed: [] };
  const taken = new Set<DatedScan>();
  for (const scan of scans) {
    const before =
      exact.get(keyOf(scan)) ??
      byMinute
        .get(minuteOf(scan))
        ?.find(
          row =>
            !scan.address &&
            !taken.has(row) &&
            row.toTheMinute !== scan.toTheMinute,
        );
    if (!before) arrivals.fresh.push(scan);
    if (!before || scan.address) continue;
    taken.add(before);
    const after = withSource(origin, before, scan);
    if (before.address)
      arrivals.vouched.push({ ...before, address: null, ahead: scan.ahead });
    else if (after !== before) arrivals.confirmed.push({ before, after });
  }
  return arrivals;
}
