import type { Role } from '@attendance/contract';
import type { Bit, TableSpecs } from './columns';

export interface PeopleTables {
  employees: {
    id: string;
    companyId: string;
    email: string;
    fullName: string;
    /** The name in lower case, which lists are ordered by. */
    nameKey: string;
    role: Role;
    /** Whether they have access today: they are not deactivated, and have not left. */
    status: 'active' | 'inactive';
    employeeNumber: string | null;
    /** The number as a terminal's PIN is compared with it. */
    numberKey: string | null;
    /** Today's, as are the manager and the allowance. `terms` has all three by date. */
    branchId: string | null;
    /** JSON: the history of branch, manager, default shift, work week, allowance and being active. */
    terms: string;
    /** When today's values next need a look: a planned change begins, or the last working date ends. */
    changesAt: number | null;
    /** The first date at the last branch in `terms`, for someone who has moved. */
    movedOn: string | null;
    /** JSON. */
    extraBranchIds: string;
    managerId: string | null;
    jobTitle: string | null;
    department: string | null;
    joinDate: string;
    leaveDate: string | null;
    /** JSON: the periods of employment before the one that `joinDate` began. */
    earlierPeriods: string;
    fieldWorker: Bit;
    annualLeaveDays: number;
    /** The leave left that an import last gave, so that the same list does not give it again. */
    importedLeaveLeft: number | null;
    phoneNumber: string | null;
    birthDate: string | null;
    nationalId: string | null;
    address: string | null;
    activeDeviceId: string | null;
  };
  /** Whom an entry of the audit log concerns, beside its subject. */
  auditPeople: { companyId: string; employeeId: string; entryId: number };
}

export const peopleTables: TableSpecs = {
  employees: {
    columns: {
      id: 'text',
      companyId: 'text',
      email: 'text',
      fullName: 'text',
      nameKey: 'text',
      role: 'text',
      status: 'text',
      employeeNumber: 'text?',
      numberKey: 'text?',
      branchId: 'text?',
      terms: 'text',
      extraBranchIds: 'text',
      managerId: 'text?',
      jobTitle: 'text?',
      department: 'text?',
      joinDate: 'text',
      leaveDate: 'text?',
      annualLeaveDays: 'int',
      phoneNumber: 'text?',
      birthDate: 'text?',
      nationalId: 'text?',
      address: 'text?',
      activeDeviceId: 'text?',
      changesAt: 'instant?',
      movedOn: 'text?',
      earlierPeriods: 'text',
      fieldWorker: 'int',
      importedLeaveLeft: 'real?',
    },
    primaryKey: ['id'],
    unique: [['email'], ['companyId', 'employeeNumber']],
    indexes: [
      ['companyId', 'nameKey', 'id'],
      ['companyId', 'numberKey'],
      ['companyId', 'role', 'status'],
      ['branchId', 'nameKey', 'id'],
    ],
    sparseIndexes: [['managerId'], ['changesAt'], ['movedOn']],
  },
  auditPeople: {
    columns: { companyId: 'text', employeeId: 'text', entryId: 'int' },
    primaryKey: ['employeeId', 'entryId'],
  },
};
