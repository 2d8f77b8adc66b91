import { dialectOf } from '../../database/database';
import { createTables } from '../../schema/columns';
import { addColumns, rewriteRows, run, type Step } from '../changes';

interface OldEmployee {
  id: string;
  terms: string;
  managerId: string | null;
  annualLeaveDays: number;
  leaveDate: string | null;
}

const dateEmployees: Step = async tx => {
  await addColumns(tx, 'employees', {
    changesAt: 'instant?',
    movedOn: 'text?',
    earlierPeriods: ['text', '[]'],
    fieldWorker: ['int', 0],
    importedLeaveLeft: 'real?',
  });
  await rewriteRows<OldEmployee>(tx, 'employees', ['id'], row => {
    const { managerId, annualLeaveDays } = row;
    const terms = JSON.parse(row.terms) as { from: string; branchId: string }[];
    const moves = terms
      .slice(1)
      .filter((entry, index) => entry.branchId !== terms[index]?.branchId);
    return {
      terms: JSON.stringify(
        terms.map(entry => ({ ...entry, managerId, annualLeaveDays })),
      ),
      movedOn: moves.at(-1)?.from ?? null,
      // Due at once, so that the server works out today's branch and access before its first call.
      changesAt: row.leaveDate || terms.length > 1 ? 0 : null,
    };
  });
  await run(
    tx,
    'create index "employees_changesAt" on "employees" ("changesAt") where "changesAt" is not null',
    'create index "employees_movedOn" on "employees" ("movedOn") where "movedOn" is not null',
  );
};

const linkAuditEntries: Step = async tx => {
  await createTables(tx, dialectOf(tx), {
    auditPeople: {
      columns: { companyId: 'text', employeeId: 'text', entryId: 'int' },
      primaryKey: ['employeeId', 'entryId'],
    },
  });
  const pinOwner =
    dialectOf(tx) === 'postgres'
      ? `"detail"::json ->> 'employeeId'`
      : `"detail" ->> 'employeeId'`;
  await run(
    tx,
    ...['punches', 'requests'].map(
      table =>
        `insert into "auditPeople" select a."companyId", s."employeeId", a."id" from "auditLog" a join "${table}" s on s."id" = a."subjectId" and s."companyId" = a."companyId" where true on conflict do nothing`,
    ),
    `insert into "auditPeople" select "companyId", ${pinOwner}, "id" from "auditLog" where "action" = 'terminal.map_pin' and "detail" like '%"employeeId":"%'`,
    `update "auditLog" set "detail" = '{"changes":[]' || case when "detail" = '{}' then '}' else ',' || substr("detail", 2) end`,
  );
};

/** These entries kept only their new values. The log shows which fields those were. */
const nameChangedFields: Step = tx =>
  rewriteRows<{ id: number; action: string; detail: string }>(
    tx,
    'auditLog',
    ['id'],
    row => {
      if (!/^(company|branch|employee|shift)\.change$/.test(row.action)) return;
      const detail = JSON.parse(row.detail) as object;
      const fields = Object.keys(detail).filter(key => key !== 'name');
      return { detail: JSON.stringify({ fields, ...detail }) };
    },
  );

const indexNotices: Step = tx =>
  run(tx, 'create index "notices_at" on "notices" ("at")');

export const people: Step[] = [
  dateEmployees,
  nameChangedFields,
  linkAuditEntries,
  indexNotices,
];
