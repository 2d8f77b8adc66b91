import type {
  Terminal,
  TerminalDetail,
  UnregisteredTerminal,
} from '@attendance/contract';
import {
  DAY,
  HOLDS,
  terminalStatus,
  toIso,
  type Instant,
} from '@attendance/rules';
import type { FastifyRequest } from 'fastify';
import { loadCompany } from '../../organisation/company/company';
import { allCompanyIds } from '../../organisation/company/queries';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { awaitingTrust, normalAddress, rangeOf } from './addresses';
import { hasSecret } from './contact';
import { rejectionCounts } from './log-queries';
import { pairingCodeOf } from './pairing';
import { reviewCounts } from './pin-queries';
import { addressesOf, unregisteredCallers, type TerminalRow } from './queries';
import { heldGroups } from './held-queries';

const NEW_ADDRESSES_SHOWN = 5;
const CALLERS_LISTED_FOR = 7 * DAY;

const isoOrNull = (at: Instant | null): string | null =>
  at === null ? null : toIso(at);

function byTerminal<Row extends { terminalId: string }>(
  rows: Row[],
): (id: string) => Row[] {
  const groups = groupBy(rows, row => row.terminalId);
  return id => groups.get(id) ?? [];
}

export async function toTerminals(
  db: Db,
  companyId: string,
  rows: TerminalRow[],
  now: Instant,
): Promise<Terminal[]> {
  if (rows.length === 0) return [];
  const company = await loadCompany(db, companyId);
  const ids = rows.map(row => row.id);
  const held = byTerminal(await heldGroups(db, companyId));
  const toReview = byTerminal(await reviewCounts(db, companyId));
  const rejected = byTerminal(await rejectionCounts(db, companyId, ids));
  const addresses = byTerminal(await addressesOf(db, { companyId, ids }));
  return rows.map(row => {
    const { id, name, branchId, serial, kind, startsOn } = row;
    const branch = orNotFound(company.branches.get(branchId));
    return {
      id,
      name,
      branchId,
      serial,
      kind,
      startsOn,
      branchName: branch.name,
      timeZone: branch.timeZone,
      active: row.active === 1,
      ...(hasSecret(kind) && { pushPath: `/push/${row.secret}` }),
      status: terminalStatus(row, now),
      lastContactAt: isoOrNull(row.lastContactAt),
      lastScanAt: isoOrNull(row.lastScanAt),
      lastImportAt: isoOrNull(row.lastImportAt),
      clockWarningAt: isoOrNull(row.clockWarningAt),
      held: held(id)
        .sort((a, b) => HOLDS.indexOf(a.hold) - HOLDS.indexOf(b.hold))
        .map(({ hold, scans, first, last }) => ({
          reason: hold,
          scans,
          from: first.slice(0, 10),
          to: last.slice(0, 10),
        })),
      unconfirmedPins:
        toReview(id).find(({ state }) => state === 'matched')?.pins ?? 0,
      pinsToReview: toReview(id).reduce((sum, { pins }) => sum + pins, 0),
      rejectedLines: rejected(id)[0]?.lines ?? 0,
      newAddresses: awaitingTrust(addresses(id))
        .slice(0, NEW_ADDRESSES_SHOWN)
        .map(address => ({ address, range: rangeOf(address) })),
    };
  });
}

/** A secret goes over HTTPS where there is any. Other terminals get the plain port, which old firmware needs. */
function serverFor(
  { kind }: TerminalRow,
  request: FastifyRequest,
): TerminalDetail['server'] {
  const { terminalPort } = request.server.services;
  const [host, https] = [request.hostname, request.protocol === 'https'];
  if (terminalPort && kind !== 'kiosk' && !(https && hasSecret(kind)))
    return { host, port: terminalPort, https: false };
  return { host, port: request.port || (https ? 443 : 80), https };
}

export async function toDetail(
  db: Db,
  row: TerminalRow,
  request: FastifyRequest,
  now: Instant,
): Promise<TerminalDetail> {
  const { companyId, id } = row;
  const [terminal] = await toTerminals(db, companyId, [row], now);
  const addresses = await addressesOf(db, { companyId, ids: [id] });
  return {
    ...orNotFound(terminal),
    ...(row.kind === 'kiosk' && {
      pairing: {
        paired: row.callKey !== null && row.pairableUntil === null,
        code: pairingCodeOf(row, now),
      },
    }),
    trustedAddresses: addresses
      .filter(each => each.trusted)
      .map(each => each.address),
    server: serverFor(row, request),
  };
}

/** A serial is all that a terminal proves itself with, so one company's HR must not read another's here. */
export async function listCallers(
  db: Db,
  viewerIp: string,
  now: Instant,
): Promise<UnregisteredTerminal[]> {
  const shared = (await allCompanyIds(db)).length > 1;
  const callers = await unregisteredCallers(db, now - CALLERS_LISTED_FOR);
  return callers.map(({ kind, serial, address, lastContactAt }) => {
    const masked = shared && address !== normalAddress(viewerIp);
    return {
      kind,
      masked,
      serial: masked
        ? `…${serial.slice(Math.max(4, serial.length - 4))}`
        : serial,
      address: masked ? null : address,
      lastContactAt: toIso(lastContactAt),
    };
  });
}
