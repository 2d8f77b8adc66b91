import type { Punch } from '@attendance/contract';
import { toIso } from '@attendance/rules';
import type { Company } from '../../../organisation/company/company';
import type { PunchRow } from './queries';

/** A list of codes or ids is stored as one text. */
export const joinCodes = (codes: readonly string[]): string | null =>
  codes.join(' ') || null;
export const splitCodes = (codes: string | null | undefined): string[] =>
  codes?.split(' ') ?? [];

export function toPunch(company: Company, row: PunchRow): Punch {
  return {
    id: row.id,
    employeeId: row.employeeId,
    branchId: row.branchId,
    type: row.type,
    at: toIso(row.at),
    workDate: row.workDate,
    timeZone: company.zoneOf(row.branchId),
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
