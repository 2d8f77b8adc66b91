import { addColumns, run, type Step } from '../changes';

/** The audit log knows who made each key. */
const giveKeysTheirHolders: Step = async tx => {
  await addColumns(tx, 'apiKeys', { holderId: ['text', ''] });
  await run(
    tx,
    `update "apiKeys" set "holderId" = coalesce(
      (select min("actorId") from "auditLog"
       where "subjectId" = "apiKeys"."id" and "action" = 'api_key.create'), '')`,
  );
};

const noteWhichRulesClosedEachMonth: Step = tx =>
  addColumns(tx, 'monthLocks', { format: ['int', 3] });

export const months: Step[] = [
  giveKeysTheirHolders,
  noteWhichRulesClosedEachMonth,
];
