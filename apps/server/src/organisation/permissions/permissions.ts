import { commonRefusals, type Role } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { Refusal, forbidden } from '../../platform/refusal';
import { activeHrIds } from '../people/queries';
import { GRANTS, type Permission, type Reach, type Grant } from './grants';

/** An employee, as the one who acts. */
export interface User {
  id: string;
  companyId: string;
  role: Role;
}

/** The employee whose record it is. */
interface Subject {
  id: string;
  managerId?: string | null;
}

function reaches(user: User, permission: Permission, reach: Reach): boolean {
  const grant: Grant = GRANTS[permission];
  return grant[user.role]?.includes(reach) ?? false;
}

export function may(
  user: User,
  permission: Permission,
  subject: Subject,
  { soleHr = false } = {},
): boolean {
  const has = (reach: Reach): boolean => reaches(user, permission, reach);
  return user.id === subject.id
    ? has('own') || (soleHr && has('ownIfSole'))
    : has('company') || (subject.managerId === user.id && has('reports'));
}

export function mayForEveryone(user: User, permission: Permission): boolean {
  return reaches(user, permission, 'company');
}

/** For a list's filter: the user's id, unless they reach the whole company. */
export function limitedTo(
  user: User,
  permission: Permission,
): string | undefined {
  return mayForEveryone(user, permission) ? undefined : user.id;
}

export async function hasSoleHr(db: Db, companyId: string): Promise<boolean> {
  return (await activeHrIds(db, companyId)).length === 1;
}

/** Refuses with 403, or with `own_record` where an HR colleague must do it. */
export async function assertMay(
  db: Db,
  user: User,
  permission: Permission,
  subject: Subject,
): Promise<void> {
  if (may(user, permission, subject)) return;
  if (!may(user, permission, subject, { soleHr: true })) throw forbidden();
  if (!(await hasSoleHr(db, user.companyId)))
    throw new Refusal(commonRefusals.own_record);
}
