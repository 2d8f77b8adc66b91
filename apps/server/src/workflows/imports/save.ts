import { importRefusals, type Activation } from '@attendance/contract';
import { spanOf, yearOf, type Instant } from '@attendance/rules';
import { balanceOf } from '../../days/leave/balance';
import { adjustBalance } from '../../features/requests/adjustments';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import { audit } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import { loadPerson } from '../../organisation/people/person';
import { takenEmails, updateEmployee } from '../../organisation/people/queries';
import type { User } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import { applyChanges, type EmployeeUpdate } from '../people/changes';
import { addEmployees, auditHires, type NewEmployee } from '../people/service';
import type { Plan } from './plan';
import { countEmployees } from './queries';

const HIRES_PER_STEP = 128;
const CHANGES_PER_STEP = 16;

interface LeaveLeft {
  id: string;
  days: number;
}

interface Step {
  user: User;
  file: string;
  /** In the first step: how many people the company had when the file was checked. */
  staff?: number;
  hires?: NewEmployee[];
  updates?: EmployeeUpdate[];
  balances?: LeaveLeft[];
  /** In the last step. */
  totals?: { created: number; updated: number };
}

/** The balance stays derived: what the list says is reached with an adjustment. */
async function setLeaveLeft(
  tx: Db,
  { user, file }: Step,
  { id, days: left }: LeaveLeft,
  now: Instant,
): Promise<void> {
  const owner = await loadPerson(tx, user.companyId, id);
  const year = yearOf(
    spanOf([owner.company.today(now), owner.person.joinDate]).to,
  );
  const days = left - (await balanceOf(tx, owner, year)).remaining;
  if (days !== 0)
    await adjustBalance(
      tx,
      user,
      { employeeId: id, year, days, reason: file },
      now,
    );
  await updateEmployee(tx, owner.person, { importedLeaveLeft: left });
}

export const employeeImportTask = defineTask(
  'employee-import',
  async (tx, step: Step, companyId) => {
    const {
      user,
      file,
      staff,
      hires = [],
      updates = [],
      balances = [],
      totals,
    } = step;
    const now = Date.now();
    // A second click on Save checks the same file against a staff that does not have its people yet.
    const overtaken =
      staff !== undefined && staff !== (await countEmployees(tx, companyId));
    if (
      overtaken ||
      (
        await takenEmails(
          tx,
          hires.map(({ email }) => email),
        )
      ).size > 0
    )
      throw new Refusal(importRefusals.staff_changed);

    const company = await loadCompany(tx, companyId);
    const codes =
      hires.length > 0 ? await addEmployees(tx, company, hires) : [];
    await auditHires(tx, user, hires);
    if (updates.length > 0) await applyChanges(tx, user, company, updates, now);
    for (const balance of balances) await setLeaveLeft(tx, step, balance, now);
    if (totals) {
      await reconsiderHeldScans(tx, company, now);
      await audit(tx, user, 'employee.import', null, { file, ...totals });
    }
    return hires.map(({ id }, index) => [id, codes[index]] as const);
  },
);

/** Whoever steps down or leaves does so last, once their successors are in place, so that no step is refused. */
function updatesIn({ entries }: Plan): EmployeeUpdate[] {
  const first: EmployeeUpdate[] = [];
  const last: EmployeeUpdate[] = [];
  for (const { id, before, changes } of entries) {
    if (!before) continue;
    const { role, leaveDate, ...rest } = changes;
    const stepsDown =
      before.role !== 'employee' && role !== 'hr' && (role ?? leaveDate);
    const change = stepsDown ? rest : changes;
    if (Object.keys(change).length > 0) first.push({ id, change });
    if (stepsDown) last.push({ id, change: { role, leaveDate } });
  }
  return [...first, ...last];
}

/** Saves a plan that has no errors, and gives the new people's activation codes by their ids. */
export async function savePlan(
  db: Database,
  { id: userId, companyId, role }: User,
  plan: Plan,
  file: string,
): Promise<Map<string, Activation | undefined>> {
  const hires = plan.entries
    .filter(({ before }) => !before)
    .map(
      ({ id, changes }) =>
        ({ id, role: 'employee', ...changes }) as NewEmployee,
    );
  const updates = updatesIn(plan);
  const balances = plan.entries.flatMap(({ id, leaveLeft: days }) =>
    days === undefined ? [] : { id, days },
  );
  const totals = {
    created: hires.length,
    updated: new Set(updates.map(({ id }) => id)).size,
  };
  const parts = [
    ...chunksOf(hires, HIRES_PER_STEP).map(chunk => ({ hires: chunk })),
    ...chunksOf(updates, CHANGES_PER_STEP).map(chunk => ({ updates: chunk })),
    ...chunksOf(balances, CHANGES_PER_STEP).map(chunk => ({ balances: chunk })),
    { totals },
  ];
  const steps = parts.map((part, index): Step => ({
    ...part,
    user: { id: userId, companyId, role },
    file,
    staff: index === 0 ? plan.staff.length : undefined,
  }));
  return new Map(
    (await runTask(db, employeeImportTask, companyId, steps)).flat(),
  );
}
