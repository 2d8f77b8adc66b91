import {
  datedAhead,
  instantAt,
  startHistory,
  valueOn,
  type History,
  type Instant,
} from '@attendance/rules';
import { loadCompany, type Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { bit } from '../../platform/schema/columns';
import { findTerminal, type TerminalRef, type TerminalRow } from './queries';
import { dateOf } from './readers/steps';
import type { NewScan } from './scan-queries';

/** A terminal and its company, as one transaction sees them. */
export interface Site {
  company: Company;
  terminal: TerminalRow;
  now: Instant;
}

export async function loadSite(
  db: Db,
  ref: TerminalRef,
  now: Instant,
): Promise<Site> {
  const terminal = orNotFound(await findTerminal(db, ref));
  return { company: await loadCompany(db, ref.companyId), terminal, now };
}

export function branchesOf({
  branches,
  branchId,
}: TerminalRow): History<{ branchId: string }> {
  return branches
    ? (JSON.parse(branches) as History<{ branchId: string }>)
    : startHistory({ branchId });
}

/** A scan at the branch where its terminal stood that day, on that branch's clock. A kiosk's keeps the server's time. */
export function placed<Scan extends NewScan>(
  { company, terminal }: Site,
  scan: Scan,
): Scan {
  const date = dateOf(scan);
  const { branchId } = valueOn(branchesOf(terminal), date);
  const at = scan.selfie
    ? scan.at
    : instantAt(date, scan.wallTime.slice(11), company.zoneOf(branchId));
  const ahead = bit(scan.ahead === 1 && datedAhead(at, scan.receivedAt));
  return { ...scan, branchId, at, ahead };
}
