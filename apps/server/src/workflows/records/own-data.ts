import { toIso, type Instant } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { tableSpecs } from '../../platform/schema/tables';
import { contentOf } from '../../organisation/audit/log';
import { auditEntriesAbout } from '../../organisation/audit/queries';
import type { PersonRef } from '../../organisation/people/queries';
import { readEmployee } from '../../organisation/people/views';
import { approvalsFor, rowsOf, type OwnedTable } from './queries';

/** Named one by one, so that a table of secrets can never slip in. */
const DISCLOSED_TABLES: OwnedTable[] = [
  'education',
  'documents',
  'shiftAssignments',
  'lendings',
  'punches',
  'attempts',
  'days',
  'requests',
  'leaveAdjustments',
  'faces',
  'phones',
  'notices',
  'supportMessages',
  'deletionRequests',
];

/** The templates would open a face check, and the hints would teach how to avoid them. */
const WITHHELD_COLUMNS = new Set([
  'companyId',
  'template',
  'learned',
  'hints',
  'acceptedHints',
]);

/** A row with its instants as ISO 8601 text. */
function readable(table: string, row: object): object {
  const columns = tableSpecs[table]?.columns ?? {};
  return Object.fromEntries(
    Object.entries(row)
      .filter(([name]) => !WITHHELD_COLUMNS.has(name))
      .map(([name, value]: [string, unknown]) => [
        name,
        typeof value === 'number' && columns[name]?.startsWith('instant')
          ? toIso(value)
          : value,
      ]),
  );
}

/** What is stored about one person, and what HR has done to their record. */
export async function ownData(
  db: Db,
  owner: PersonRef,
  now: Instant,
): Promise<object> {
  const data: Record<string, unknown> = {
    exportedAt: toIso(now),
    employee: await readEmployee(db, owner.companyId, owner.id),
  };
  for (const table of DISCLOSED_TABLES) {
    data[table] = (await rowsOf(db, table, owner)).map(row =>
      readable(table, row),
    );
  }
  data.approvals = (await approvalsFor(db, owner)).map(row =>
    readable('approvals', row),
  );
  data.history = (await auditEntriesAbout(db, owner)).map(entry => ({
    at: toIso(entry.at),
    action: entry.action,
    // An entry that only concerns them may hold a colleague's values too.
    changes: entry.subjectId === owner.id ? contentOf(entry).changes : [],
  }));
  return data;
}
