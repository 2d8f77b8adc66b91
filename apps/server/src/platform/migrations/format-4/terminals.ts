import { sql } from 'kysely';
import { dialectOf } from '../../database/database';
import { createTables } from '../../schema/columns';
import { addColumns, rewriteRows, run, type Step } from '../changes';

const undoableImports: Step = async tx => {
  await addColumns(tx, 'scans', {
    imports: 'text?',
    toTheMinute: ['int', 0],
    selfie: 'text?',
  });
  await addColumns(tx, 'terminalPins', {
    importNumber: 'int?',
    earlierName: 'text?',
  });
  await createTables(tx, dialectOf(tx), {
    terminalImports: {
      columns: {
        id: 'serial',
        importId: 'text',
        companyId: 'text',
        terminalId: 'text',
        digest: 'text',
        fileName: 'text',
        scans: 'int',
        added: 'int',
        fromDate: 'text?',
        toDate: 'text?',
        at: 'instant',
      },
      unique: [['terminalId', 'digest']],
      indexes: [['companyId', 'id']],
    },
  });
};

/** A terminal whose branch was changed kept its earlier scans at the old one, which makes that change a move. */
const movedTerminals: Step = async tx => {
  await addColumns(tx, 'terminals', {
    branches: 'text?',
    pairableUntil: 'instant?',
  });
  await rewriteRows<{ id: string; branchId: string }>(
    tx,
    'terminals',
    ['id'],
    async ({ id, branchId }) => {
      const { rows } = await sql<{ branchId: string; last: string }>`
      select "branchId", max(substr("wallTime", 1, 10)) as "last" from "scans"
      where "terminalId" = ${id} and "branchId" <> ${branchId} and "ahead" = 0
      group by "branchId" order by 2`.execute(tx);
      if (rows.length === 0) return;
      const dayAfter = (date: string): string =>
        new Date(Date.parse(date) + 86_400_000).toJSON().slice(0, 10);
      const stays = [...rows, { branchId }].map((stay, index) => {
        const before = rows[index - 1];
        return {
          branchId: stay.branchId,
          from: before ? dayAfter(before.last) : '0000-01-01',
        };
      });
      return { branches: JSON.stringify(stays) };
    },
  );
};

/** Hikvision's events carry an offset, and their sub-type tells them from a file's rows. */
const zonedScans: Step = async tx => {
  await addColumns(tx, 'scans', { zoned: ['int', 0] });
  await run(
    tx,
    `update "scans" set "zoned" = 1 where substr("verify", 1, 1) between '1' and '9'
     and "terminalId" in (select "id" from "terminals" where "kind" = 'hikvision')`,
  );
};

const unsentRanks: Step = tx =>
  run(
    tx,
    `update "terminalCommands" set "text" = replace("text", '\tPri=0', '') where "dueAt" is not null`,
  );

export const terminals: Step[] = [
  undoableImports,
  movedTerminals,
  zonedScans,
  unsentRanks,
];
