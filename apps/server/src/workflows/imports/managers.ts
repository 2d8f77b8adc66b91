import { approves, pinKey } from '@attendance/rules';
import { groupBy } from '../../platform/database/prepared';
import { headerKey } from '../../platform/spreadsheets/header';
import { faults } from './faults';
import { inTurns } from './in-turns';
import type { Member, Plan } from './plan';
import type { Remarks } from './remarks';

/**
 * A manager may stand anywhere in the file, or only in the company. In a file that
 * says nothing of roles, someone in it who is named as a manager becomes an approver.
 */
export async function linkManagers(
  { entries, members }: Plan,
  remarks: Remarks,
): Promise<void> {
  const reports = entries.filter(entry => entry.manager);
  if (reports.length === 0) return;
  const entryOf = new Map(entries.map(entry => [entry.id, entry]));
  const hasRoles = remarks.columns.some(({ field }) => field === 'role');
  const keyed = await inTurns(members.values(), member => ({
    member,
    number: member.employeeNumber && pinKey(member.employeeNumber),
    name: headerKey(member.fullName ?? ''),
  }));
  const byEmail = groupBy(keyed, ({ member }) => member.email);
  const byNumber = groupBy(keyed, ({ number }) => number);
  const byName = groupBy(keyed, ({ name }) => name);

  function candidates(named: string, report: Member): Member[] {
    const found =
      byEmail.get(named.toLowerCase()) ??
      byNumber.get(pinKey(named)) ??
      byName.get(headerKey(named)) ??
      [];
    const likelier: ((member: Member) => boolean)[] = [
      ({ id, status }) => status === 'active' && id !== report.id,
      member => !hasRoles || approves(member),
      ({ branchId }) => branchId === report.branchId,
    ];
    return likelier.reduce(
      (left, test) => (left.some(test) ? left.filter(test) : left),
      found.map(({ member }) => member),
    );
  }

  await inTurns(reports, ({ id, row, changes, manager: named = '' }) => {
    const member = members.get(id);
    if (!member) return;
    const [manager, namesake] = candidates(named, member);
    if (!manager || namesake) {
      const fault = namesake ? faults.several_managers : faults.unknown_manager;
      return remarks.error(row, 'managerId', fault, {
        value: named.slice(0, 60),
      });
    }
    if (manager.id === member.managerId) return;
    member.managerId = changes.managerId = manager.id;
    const own = entryOf.get(manager.id);
    if (own && !hasRoles && !approves(manager)) {
      manager.role = own.changes.role = 'approver';
      remarks.warn(own.row, 'managerId', faults.made_approver, {
        name: manager.fullName ?? '',
      });
    }
  });
}
