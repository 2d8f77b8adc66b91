import type { Role } from '@attendance/contract';

/**
 * Whose records a role reaches: its own, its direct reports', or everyone else's in the company.
 * `ownIfSole` is an HR user's own, which they leave to a colleague where they have one.
 */
export type Reach = 'own' | 'ownIfSole' | 'reports' | 'company';
export type Grant = Partial<Record<Role, readonly Reach[]>>;

const OWN_TEAM_AND_HR: Grant = {
  employee: ['own'],
  approver: ['own', 'reports'],
  hr: ['own', 'company'],
};
const OWN_AND_HR: Grant = { ...OWN_TEAM_AND_HR, approver: ['own'] };
const HR_ONLY: Grant = { hr: ['own', 'company'] };
const ANOTHER_HR: Grant = { hr: ['ownIfSole', 'company'] };

/** Who may do what to whom. A call's `access` in the contract only says who may knock. */
export const GRANTS = {
  'attendance.read': OWN_TEAM_AND_HR,
  /** Documents, education, files and help messages. */
  'record.handle': OWN_AND_HR,
  /** Those who stand in a request's chain read it too. */
  'request.read': OWN_AND_HR,
  'request.enter': { approver: ['reports'], hr: ['own', 'company'] },
  'request.oversee': HR_ONLY,
  'request.revoke': ANOTHER_HR,
  'deputy.name': OWN_AND_HR,
  /** A year's balance, and the allowance behind it. */
  'leave.adjust': ANOTHER_HR,
  'field_worker.mark': ANOTHER_HR,
  'day.confirm': ANOTHER_HR,
  'punch.review': ANOTHER_HR,
  /** A punch that is flagged for its place alone. */
  'punch.review_place': { ...ANOTHER_HR, approver: ['reports'] },
  /** Dates whose shift has not begun, and that have no punch or approved request. */
  'roster.plan': { ...HR_ONLY, approver: ['reports'] },
  'roster.mend': HR_ONLY,
  'face.enrol': { ...HR_ONLY, approver: ['reports'] },
  'face.confirm': ANOTHER_HR,
} satisfies Record<string, Grant>;

export type Permission = keyof typeof GRANTS;
