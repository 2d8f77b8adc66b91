import { sql } from 'kysely';
import { dialectOf } from '../../database/database';
import { chunksOf, groupBy } from '../../database/prepared';
import { createTables } from '../../schema/columns';
import { addColumns, rewriteRows, run, type Step } from '../changes';

const once = (condition: string): string =>
  `case when ${condition} then 1 else 0 end`;

/** Each figure gets its column, filled with what the day added to its month until now. */
const storeEveryFigure: Step = async tx => {
  await run(tx, 'drop index "days_plain"', 'drop index "days_other"');
  await addColumns(tx, 'days', {
    employed: ['int', 1],
    tripZone: 'text?',
    scheduledDays: ['real', 0],
    presentDays: ['real', 0],
    lateDays: ['real', 0],
    absentDays: ['real', 0],
    incompleteDays: ['real', 0],
    reviewDays: ['real', 0],
    leaveDays: ['real', 0],
    tripDays: ['real', 0],
    permitMinutes: ['int', 0],
    uncoveredOvertime: 'text?',
    doubts: 'text?',
    confirmed: ['int', 0],
    ordinary: ['int', 0],
  });
  await run(
    tx,
    `update "days" set
      "scheduledDays" = ${once('"shiftId" is not null')},
      "presentDays" = ${once(`"status" = 'present'`)},
      "lateDays" = ${once('"lateMinutes" > 0')},
      "absentDays" = ${once(`"status" = 'absent'`)},
      "incompleteDays" = ${once(`"status" = 'incomplete'`)},
      "reviewDays" = ${once(`"status" = 'review'`)},
      "leaveDays" = case
        when "leave" is null then 0
        when "leave" like '%"days":0.5%' and "leave" not like '%},{%' then 0.5
        else 1 end,
      "ordinary" = ${once(`"status" = 'present' and "leave" is null and "overtimeMinutes" = 0`)}`,
    `create index "days_ordinary" on "days" ("employeeId", "date", "scheduledDays", "presentDays", "lateDays", "lateMinutes", "earlyLeaveMinutes", "workedMinutes", (1 << (cast(substr("date", 9) as integer) - 1))) where "ordinary" = 1`,
    'create index "days_unusual" on "days" ("employeeId", "date") where "ordinary" = 0',
  );
};

interface FrozenFigures {
  workedMinutes: number;
  overtime: { minutes: number }[];
}

const widenFrozenFigures: Step = tx =>
  rewriteRows<Record<'companyId' | 'month' | 'employeeId' | 'figures', string>>(
    tx,
    'monthFigures',
    ['companyId', 'month', 'employeeId'],
    row => {
      const frozen = JSON.parse(row.figures) as FrozenFigures;
      return {
        figures: JSON.stringify({
          ...frozen,
          workedHours:
            Math.round((frozen.workedMinutes / 60) * 10_000) / 10_000,
          overtimeMinutes: frozen.overtime.reduce(
            (sum, day) => sum + day.minutes,
            0,
          ),
          tripDays: 0,
          permitMinutes: 0,
        }),
      };
    },
  );

/** The rules of counting have changed. A recount passes over closed months. */
const recountOpenMonths: Step = async tx => {
  await createTables(tx, dialectOf(tx), {
    dueRecounts: {
      columns: {
        id: 'text',
        companyId: 'text',
        employeeIds: 'text',
        fromDate: 'text',
        toDate: 'text',
      },
      primaryKey: ['id'],
    },
  });
  const { rows } = await sql<Record<'id' | 'companyId', string>>`
    select "id", "companyId" from "employees" order by "id"`.execute(tx);
  for (const [companyId, staff] of groupBy(rows, row => row.companyId)) {
    for (const ids of chunksOf(
      staff.map(row => row.id),
      64,
    )) {
      await sql`insert into "dueRecounts" values
        (${ids[0]}, ${companyId}, ${JSON.stringify(ids)}, '2000-01-01', '2200-01-01')`.execute(
        tx,
      );
    }
  }
};

export const days: Step[] = [
  storeEveryFigure,
  widenFrozenFigures,
  recountOpenMonths,
];
