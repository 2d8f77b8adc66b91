import {
  NO_LEAVE_POLICY,
  type Branch,
  type Company as Settings,
  type Parsed,
  type companyCalls,
} from '@attendance/contract';
import {
  changedFrom,
  spanOf,
  addDays,
  startHistory,
  type Instant,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { bit } from '../../platform/schema/columns';
import type { Db } from '../../platform/database/database';
import { recountFrom } from '../../days/recount';
import { EVERYONE, publish } from '../../organisation/events/publish';
import { conflict, orNotFound } from '../../platform/refusal';
import { placeUnplacedEmployees } from '../../organisation/people/queries';
import { onOrganisationChanged } from '../../features/requests/hooks';
import { onHoldsMayLift } from '../../features/terminals/hooks';
import { audit, type Author } from '../../organisation/audit/audit';
import {
  loadCompany,
  reviseCompany,
  type Company,
} from '../../organisation/company/company';
import {
  insertBranches,
  updateBranch,
} from '../../organisation/company/queries';

type BodyOf<Name extends keyof typeof companyCalls> = Parsed<
  (typeof companyCalls)[Name],
  'body'
>;

export async function changeSettings(
  tx: Db,
  actor: Author,
  change: BodyOf<'update'>,
  now: Instant,
): Promise<Settings> {
  const before = await loadCompany(tx, actor.companyId);
  const { workWeek, leavePolicy, from: given, ...settings } = change;
  const changes = (key: keyof Settings & keyof typeof change): boolean =>
    change[key] !== undefined &&
    String(change[key]) !== String(before.settings[key]);

  if (changes('cutoffDay') && before.locks.length > 0) {
    throw conflict(
      [
        'The cut-off day cannot change once a month is closed',
        'Tanggal tutup buku tidak dapat diubah setelah ada periode yang ditutup',
      ],
      'cutoffDay',
    );
  }
  if (changes('startsOn')) {
    const { from, to } = spanOf([before.startsOn, change.startsOn ?? '']);
    before.assertOpen({ from, to: addDays(to, -1) });
  }
  const newWeek =
    workWeek && (changes('workWeek') || given)
      ? before.changeDate(given, now)
      : undefined;
  const company = await reviseCompany(tx, before.id, {
    ...settings,
    leavePolicy: JSON.stringify(
      leavePolicy === null
        ? NO_LEAVE_POLICY
        : { ...before.settings.leavePolicy, ...leavePolicy },
    ),
    ...(newWeek && {
      workWeeks: JSON.stringify(
        changedFrom(before.workWeeks, newWeek, { days: workWeek }),
      ),
    }),
  });

  if (newWeek) await recountFrom(tx, company, newWeek, now);
  if (changes('startsOn')) {
    await recountFrom(
      tx,
      company,
      spanOf([before.startsOn, company.startsOn]).from,
      now,
    );
    await onHoldsMayLift(tx, company, now);
  }
  if (changes('approvalLevels')) await onOrganisationChanged(tx, company, now);
  await audit(tx, actor, 'company.change', company.id, change);
  await publish(tx, company.id, 'company', [EVERYONE]);
  return company.settings;
}

const toRow = ({ worksOnHolidays: works, ...branch }: Branch) => ({
  ...branch,
  active: bit(branch.active),
  holidayWork: JSON.stringify(startHistory({ works })),
});

function assertNameFree(company: Company, { id, name }: Branch): void {
  const taken = [...company.branches.values()].some(
    other => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (taken) {
    throw conflict(
      ['A branch with that name exists', 'Cabang dengan nama itu sudah ada'],
      'name',
    );
  }
}

export async function addBranch(
  tx: Db,
  actor: Author,
  fields: BodyOf<'createBranch'>,
): Promise<Branch> {
  const { companyId } = actor;
  const branch = {
    active: true,
    worksOnHolidays: false,
    ...fields,
    id: randomUUID(),
    companyId,
  };
  assertNameFree(await loadCompany(tx, companyId), branch);
  await insertBranches(tx, [toRow(branch)]);
  // The first HR user is created before any branch, and joins the first.
  const terms = startHistory({
    branchId: branch.id,
    defaultShiftId: null,
    workWeek: null,
    active: true,
  });
  await placeUnplacedEmployees(tx, companyId, branch.id, JSON.stringify(terms));
  await reviseCompany(tx, companyId);
  await audit(tx, actor, 'branch.create', branch.id, fields);
  await publish(tx, companyId, 'company', [EVERYONE]);
  return branch;
}

export async function changeBranch(
  tx: Db,
  actor: Author,
  id: string,
  change: BodyOf<'updateBranch'>,
  now: Instant,
): Promise<Branch> {
  const before = await loadCompany(tx, actor.companyId);
  const old = orNotFound(before.branches.get(id));
  const branch = { ...old, ...change };
  assertNameFree(before, branch);
  await updateBranch(tx, toRow(branch));
  const company = await reviseCompany(tx, before.id);
  // A branch does not move between zones, so a new zone mends a mistake, in every open month.
  if (branch.timeZone !== old.timeZone)
    await recountFrom(tx, company, company.startsOn, now);
  await audit(tx, actor, 'branch.change', id, change);
  await publish(tx, company.id, 'company', [EVERYONE]);
  return branch;
}
