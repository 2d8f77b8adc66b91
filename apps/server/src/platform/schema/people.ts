import type { Role } from '@attendance/contract';
import type { TableSpecs } from './columns';

export interface PeopleTables {
  employees: {
    id: string;
    companyId: string;
    email: string;
    fullName: string;
    /** The name in lower case, which lists are ordered by. */
    nameKey: string;
    role: Role;
    status: 'active' | 'inactive';
    employeeNumber: string | null;
    /** The number as a terminal's PIN is compared with it. */
    numberKey: string | null;
    /** Today's branch, for filters. `terms` has it by date. */
    branchId: string | null;
    /** JSON: the history of branch, default shift, work week and being active. */
    terms: string;
    /** JSON. */
    extraBranchIds: string;
    managerId: string | null;
    jobTitle: string | null;
    department: string | null;
    joinDate: string;
    leaveDate: string | null;
    annualLeaveDays: number;
    phoneNumber: string | null;
    birthDate: string | null;
    nationalId: string | null;
    address: string | null;
    activeDeviceId: string | null;
  };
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
    },
    primaryKey: ['id'],
    unique: [['email'], ['companyId', 'employeeNumber']],
    indexes: [
      ['companyId', 'nameKey', 'id'],
      ['companyId', 'numberKey'],
      ['companyId', 'role', 'status'],
      ['branchId', 'nameKey', 'id'],
    ],
    sparseIndexes: [['managerId']],
  },
};
