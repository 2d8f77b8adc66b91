import { addColumns, run, type Step } from '../changes';

export const requests: Step[] = [
  tx =>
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
  tx => addColumns(tx, 'approvals', { decidedTerms: 'text?' }),
  tx =>
    run(
      tx,
      'create index "requests_entryId" on "requests" ("entryId") where "entryId" is not null',
    ),
];
