import type { Punch } from '@attendance/contract';
import { ZONES, sameZone, toIso, type Zone } from '@attendance/rules';
import type { Company } from '../../../organisation/company/company';
import type { PunchRow } from './queries';

/** A list of codes or ids is stored as one text. */
export const joinCodes = (codes: readonly string[]): string | null =>
  codes.join(' ') || null;
export const splitCodes = (codes: string | null | undefined): string[] =>
  codes?.split(' ') ?? [];

/** On field duty the phone's zone has passed the check, and may be a trip's. */
export function zoneOfPunch(company: Company, row: PunchRow): Zone {
  const away =
    row.fieldDuty && ZONES.find(zone => sameZone(row.deviceTz, zone));
  return away || company.zoneOf(row.branchId);
}

export function toPunch(company: Company, row: PunchRow): Punch {
  return {
    id: row.id,
    employeeId: row.employeeId,
    branchId: row.branchId,
    type: row.type,
    at: toIso(row.at),
    workDate: row.workDate,
    timeZone: zoneOfPunch(company, row),
    deviceTime: toIso(row.deviceTime),
    serverTime: toIso(row.serverTime),
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    distanceM: row.distanceM,
    deviceTz: row.deviceTz,
    method: row.method,
    selfieRef: row.selfieRef,
    fieldDuty: row.fieldDuty === 1,
    note: row.note,
    mockDetected: row.mockDetected === 1,
    status: row.status,
    flags: splitCodes(row.flags),
    source: row.source,
    deviceId: row.deviceId,
    reviewedAt: row.reviewedAt === null ? null : toIso(row.reviewedAt),
    reviewReason: row.reviewReason,
  };
}
