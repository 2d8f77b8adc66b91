import { addColumns, run, type Step } from '../changes';
import type { Db } from '../../database/database';

/** The first accepted `new_device` punch from a phone that also meets a condition. */
const acceptFrom = (condition: string): string => `(
  select "id" from "accepts"
  where "accepts"."employeeId" = "phones"."employeeId"
    and "accepts"."deviceId" = "phones"."deviceId" and ${condition}
  order by "reviewedAt" limit 1)`;

export const clocking: Step[] = [
  async (tx: Db): Promise<void> => {
    await addColumns(tx, 'faces', {
      learned: 'text?',
      enrolledBy: 'text?',
      awaitsHr: ['int', 0],
    });
    await addColumns(tx, 'evidence', { reviewerId: 'text?' });
    await addColumns(tx, 'phones', {
      trustedBy: 'text?',
      keyTrustedBy: 'text?',
      keyAttested: ['int', 0],
      keyFaults: 'text?',
    });
    await run(
      tx,
      `create index "evidence_employeeId_at_signal" on "evidence" ("employeeId", "at", "signal")`,
      `drop index "punches_companyId_status_at"`,
      `create index "punches_companyId_status_workDate" on "punches" ("companyId", "status", "workDate")`,
      `create index "punches_reviewed" on "punches" ("companyId", "reviewedAt", "id") where "reviewedAt" is not null`,
      `create index "punches_unreviewed" on "punches" ("companyId", "workDate", "status", "id") where "flags" is not null and "reviewedAt" is null`,
    );
  },
  // So that an earlier accept, too, can be undone with its trust. Someone's only phone was trusted without one.
  (tx: Db): Promise<void> =>
    run(
      tx,
      `create table "accepts" as
       select "id", "punches"."employeeId", "deviceId", "reviewedAt", "keyHash"
       from "punches" join "evidence" on "punchId" = "id"
       where "reviewedAt" is not null and "status" = 'valid' and "flags" like '%new_device%'`,
      `create index "accepts_phone" on "accepts" ("employeeId", "deviceId")`,
      `update "phones" set
       "keyTrustedBy" = ${acceptFrom('"accepts"."keyHash" = "phones"."keyHash"')},
       "trustedBy" = ${acceptFrom('(select count(*) from "phones" "own" where "own"."employeeId" = "phones"."employeeId") > 1')}`,
      `drop table "accepts"`,
    ),
];
