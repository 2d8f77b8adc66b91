import {
  importRefusals,
  type Activation,
  type AuditAction,
} from '@attendance/contract';
import { spanOf, yearOf, type Instant } from '@attendance/rules';
import { balanceOf } from '../../days/leave/balance';
import { adjustBalance } from '../../features/requests/adjustments';
import { reconsiderHeldScans } from '../../features/terminals/reconsider';
import { audit } from '../../organisation/audit/audit';
import { isLoggedAfter } from '../../organisation/audit/queries';
import { loadCompany } from '../../organisation/company/company';
import { loadPerson } from '../../organisation/people/person';
import { takenEmails, updateEmployee } from '../../organisation/people/queries';
import type { User } from '../../organisation/permissions/permissions';
import type { Database, Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import { applyChanges, type EmployeeUpdate } from '../people/changes';
import { addEmployees, auditHires, type NewEmployee } from '../people/service';
import { touchesDays, type Plan } from './plan';

/** A step has room for this many new people. A change or a balance takes the room of several. */
const STEP_ROOM = 128;
const CHANGE_COST = 8;
const RECOUNT_COST = 32;

/** What can make a file that has been checked wrong. */
const OVERTAKING: AuditAction[] = [
  'employee.create',
  'employee.change',
  'employee.cancel_plan',
  'employee.leave',
  'employee.rehire',
  'employee.undo_rehire',
  'branch.change',
  'shift.change',
  'month.close',
];

interface LeaveLeft {
  id: string;
  days: number;
}

interface Step {
  user: User;
  file: string;
  /** In the first step: the audit log's last entry when the file was checked. */
  checkedAfter?: number;
  hires: NewEmployee[];
  updates: EmployeeUpdate[];
  balances: LeaveLeft[];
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

/** Once the first step has run, other changes to the staff wait for the last. */
export const employeeImportTask = defineTask(
  'employee-import',
  async (tx, step: Step, companyId) => {
    const { user, file, checkedAfter, hires, updates, balances, totals } = step;
    const now = Date.now();
    const overtaken =
      checkedAfter !== undefined &&
      (await isLoggedAfter(tx, companyId, checkedAfter, OVERTAKING));
    // Another company on this server does not wait, and shares its login names.
    const taken = await takenEmails(
      tx,
      hires.map(({ email }) => email),
    );
    if (overtaken || taken.size > 0)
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

/** Saves a plan that has no errors, and gives the new people's activation codes by their ids. */
export async function savePlan(
  db: Database,
  { id: userId, companyId, role }: User,
  { entries }: Plan,
  { file, checkedAfter }: Pick<Step, 'file' | 'checkedAfter'>,
): Promise<Map<string, Activation | undefined>> {
  const user = { id: userId, companyId, role };
  const newStep = (): Step => ({
    user,
    file,
    hires: [],
    updates: [],
    balances: [],
  });
  let step: Step = { ...newStep(), checkedAfter };
  let room = STEP_ROOM;
  const steps = [step];
  function stepFor(cost: number): Step {
    if (room < cost) {
      steps.push((step = newStep()));
      room = STEP_ROOM;
    }
    room -= cost;
    return step;
  }

  const hires = entries.filter(({ before }) => !before);
  const updates = entries.filter(
    ({ before, changes }) => before && Object.keys(changes).length > 0,
  );
  for (const { id, changes } of hires)
    stepFor(1).hires.push({ id, role: 'employee', ...changes } as NewEmployee);
  for (const { id, changes: change } of updates)
    stepFor(touchesDays(change) ? RECOUNT_COST : CHANGE_COST).updates.push({
      id,
      change,
    });
  for (const { id, leaveLeft: days } of entries)
    if (days !== undefined) stepFor(CHANGE_COST).balances.push({ id, days });
  step.totals = { created: hires.length, updated: updates.length };
  return new Map(
    (await runTask(db, employeeImportTask, companyId, steps)).flat(),
  );
}
