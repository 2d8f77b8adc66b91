import {
  datedAhead,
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
import { dateOf, instantOf } from './readers/steps';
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

/** A scan at the branch where its terminal stood that day, and on that branch's clock unless its instant is known. */
export function placed<Scan extends NewScan>(
  { company, terminal }: Site,
  scan: Scan,
): Scan {
  const date = dateOf(scan);
  const { branchId } = terminal.branches
    ? valueOn(branchesOf(terminal), date)
    : terminal;
  const at = scan.zoned ? scan.at : instantOf(scan, company.zoneOf(branchId));
  const ahead = bit(scan.ahead === 1 && datedAhead(at, scan.receivedAt));
  return { ...scan, branchId, at, ahead };
}
