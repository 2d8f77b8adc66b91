import type { Db } from '../database/database';
import { run } from './changes';

/** For a month's totals, which otherwise visit a page of `days` for each day of each person. */
export function indexDaysByPerson(tx: Db): Promise<void> {
  const plain = `("status" = 'present' and "leave" is null and "overtimeMinutes" = 0)`;
  const scheduled = 'case when "shiftId" is null then 0 else 1 end';
  const dayBit = '1 << (cast(substr("date", 9) as integer) - 1)';
  return run(
    tx,
    `create index "days_plain" on "days" ("employeeId", "date", "lateMinutes", "earlyLeaveMinutes", "workedMinutes", (${scheduled}), (${dayBit})) where ${plain}`,
    `create index "days_other" on "days" ("employeeId", "date") where not ${plain}`,
  );
}

export async function toFormat2(tx: Db): Promise<void> {
  await indexDaysByPerson(tx);
  await run(
    tx,
    'create index "approvals_approverId_seat" on "approvals" ("approverId", "seat")',
  );
}
