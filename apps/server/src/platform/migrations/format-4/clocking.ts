import { addColumns, run, type Step } from '../changes';

export const clocking: Step[] = [
  tx =>
    addColumns(tx, 'faces', {
      learned: 'text?',
      enrolledBy: 'text?',
      awaitsHr: ['int', 0],
    }),
  tx =>
    run(
      tx,
      `create index "punches_unreviewed" on "punches" ("companyId", "workDate") where "flags" is not null and "reviewedAt" is null`,
    ),
];
