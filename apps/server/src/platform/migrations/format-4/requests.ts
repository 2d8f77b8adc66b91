import { addColumns, run, type Step } from '../changes';
import type { Db } from '../../database/database';

export const requests: Step[] = [
  (tx: Db): Promise<void> =>
    addColumns(tx, 'requests', {
      timeZone: 'text?',
      mustClock: ['int', 0],
      colleagueId: 'text?',
      exchanges: 'text?',
      withdrawsId: 'text?',
      withdrawsType: 'text?',
      askedFrom: 'text?',
      askedTo: 'text?',
      cancelledBy: 'text?',
      enteredBy: 'text?',
      entryId: 'text?',
      entrySize: 'int?',
    }),
  (tx: Db): Promise<void> =>
    addColumns(tx, 'approvals', { decidedTerms: 'text?' }),
  (tx: Db): Promise<void> =>
    run(
      tx,
      'create index "requests_entryId" on "requests" ("entryId") where "entryId" is not null',
    ),
];
