import type { Branch, Parsed, companyCalls } from '@attendance/contract';
import { changedFrom, startHistory, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { assertIdFree, changeCalendar } from '../../features/roster/calendar';
import {
  onwardFrom,
  peopleStillUsing,
  someNames,
} from '../../features/roster/staff';
import { rereadScans } from '../../features/terminals/reread';
import { audit, type Author } from '../../organisation/audit/audit';
import {
  loadCompany,
  reviseCompany,
  type Company,
  type HolidayWork,
} from '../../organisation/company/company';
import {
  insertBranches,
  updateBranch,
} from '../../organisation/company/queries';
import { EVERYONE, publish } from '../../organisation/events/publish';
import { placeUnplacedEmployees } from '../../organisation/people/queries';
import type { Database, Db } from '../../platform/database/database';
import { conflict, orNotFound } from '../../platform/refusal';
import { bit } from '../../platform/schema/columns';
import type { Row } from '../../platform/schema/tables';

type BodyOf<Name extends keyof typeof companyCalls> = Parsed<
  (typeof companyCalls)[Name],
  'body'
>;

const toRow = (
  { worksOnHolidays, ...branch }: Branch,
  holidayWork: HolidayWork,
): Row<'branches'> => ({
  ...branch,
  active: bit(branch.active),
  holidayWork: JSON.stringify(holidayWork),
});

function assertNameFree(company: Company, { id, name }: Branch): void {
  const taken = [...company.branches.values()].some(
    other => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (taken)
    throw conflict(
      ['A branch with that name exists', 'Cabang dengan nama itu sudah ada'],
      'name',
    );
}

/** An id that is stored already gives that branch. */
export async function addBranch(
  tx: Db,
  author: Author,
  { id = randomUUID(), ...fields }: BodyOf<'createBranch'>,
): Promise<Branch> {
  const { companyId } = author;
  const company = await loadCompany(tx, companyId);
  const stored = company.branches.get(id);
  if (stored) return stored;
  const branch = {
    active: true,
    worksOnHolidays: false,
    ...fields,
    id,
    companyId,
  };
  assertNameFree(company, branch);
  await assertIdFree(tx, 'branches', id);
  await insertBranches(tx, [
    toRow(branch, startHistory({ works: branch.worksOnHolidays })),
  ]);
  // The first HR user is created before any branch, and joins the first.
  if (branch.active) await placeUnplacedEmployees(tx, companyId, id);
  await reviseCompany(tx, companyId);
  await audit(
    tx,
    author,
    'branch.create',
    id,
    { name: branch.name },
    { after: fields },
  );
  await publish(tx, companyId, 'company', [EVERYONE]);
  return branch;
}

/** Nobody can clock at an inactive branch, so its people would be absent every day. */
async function assertUnstaffed(
  db: Db,
  companyId: string,
  id: string,
  now: Instant,
): Promise<void> {
  if (!(await loadCompany(db, companyId)).branches.get(id)?.active) return;
  const names = someNames(await peopleStillUsing(db, companyId, id, now));
  if (!names) return;
  throw conflict(
    [
      `This branch still has staff, or people are due to work there: ${names}. Move them first.`,
      `Cabang ini masih memiliki karyawan, atau ada yang akan bekerja di sana: ${names}. Pindahkan dahulu.`,
    ],
    'active',
  );
}

export async function changeBranch(
  db: Database,
  author: Author,
  id: string,
  change: BodyOf<'updateBranch'>,
  now: Instant,
): Promise<Branch> {
  if (change.active === false)
    await assertUnstaffed(db.read, author.companyId, id, now);
  const company = await changeCalendar(
    db,
    author.companyId,
    now,
    async (tx, before) => {
      const old = orNotFound(before.branches.get(id));
      const branch = { ...old, ...change };
      assertNameFree(before, branch);
      // From today, since past holidays would otherwise turn into absences.
      const from =
        branch.worksOnHolidays !== old.worksOnHolidays &&
        before.changeDate(undefined, now);
      const history = orNotFound(before.holidayWork.get(id));
      await updateBranch(
        tx,
        toRow(
          branch,
          from
            ? changedFrom(history, from, { works: branch.worksOnHolidays })
            : history,
        ),
      );
      await audit(
        tx,
        author,
        'branch.change',
        id,
        { name: branch.name },
        { before: old, after: change },
      );
      await publish(tx, before.id, 'company', [EVERYONE]);
      if (branch.timeZone === old.timeZone)
        return from ? [onwardFrom(from)] : [];
      // A branch does not move between zones, so a new zone mends a mistake, in every open month.
      await rereadScans(
        tx,
        await reviseCompany(tx, before.id),
        { branchId: id },
        now,
      );
      return [onwardFrom(before.startsOn)];
    },
  );
  return orNotFound(company.branches.get(id));
}
