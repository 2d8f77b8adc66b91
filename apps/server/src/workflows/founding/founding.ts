import { NO_LEAVE_POLICY, type Activation } from '@attendance/contract';
import { dateAt, startHistory } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { SYSTEM, type Database } from '../../platform/database/database';
import { orNotFound } from '../../platform/refusal';
import { assertEmailFree } from '../people/checks';
import { addEmployees } from '../people/service';
import { nationalHolidayRows } from '../../features/roster/national-holidays';
import { insertHolidays } from '../../features/roster/queries';
import { audit } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import { insertCompanies } from '../../organisation/company/queries';

export interface Founding {
  company: string;
  name: string;
  email: string;
}

/** Creates a company, its national holidays and its first HR user. */
export function foundCompany(
  db: Database,
  { company: name, name: fullName, email }: Founding,
): Promise<Activation & { companyId: string; employeeId: string }> {
  const companyId = randomUUID();
  const employeeId = randomUUID();
  const today = dateAt(Date.now(), 'Asia/Jakarta');
  return db.write(SYSTEM, async tx => {
    await assertEmailFree(tx, email);
    await insertCompanies(tx, [
      {
        id: companyId,
        name,
        approvalLevels: 2,
        workWeeks: JSON.stringify(startHistory({ days: [1, 2, 3, 4, 5] })),
        startsOn: today,
        cutoffDay: null,
        selfieRetentionDays: 90,
        faceMatchDistance: 0.42,
        leavePolicy: JSON.stringify(NO_LEAVE_POLICY),
        revision: randomUUID(),
      },
    ]);
    await insertHolidays(tx, nationalHolidayRows(companyId));
    const [activation] = await addEmployees(
      tx,
      await loadCompany(tx, companyId),
      [
        {
          id: employeeId,
          email,
          fullName,
          role: 'hr',
          branchId: null,
          joinDate: today,
        },
      ],
    );
    await audit(tx, { companyId, id: null }, 'company.create', companyId, {
      name,
    });
    return { ...orNotFound(activation), companyId, employeeId };
  });
}
