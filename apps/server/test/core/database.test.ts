import { CompiledQuery, sql } from 'kysely';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { SYSTEM, kyselyOver } from '../../src/platform/database/database';
import { daysIn, punchesIn } from '../../src/days/queries';
import { punchPage } from '../../src/features/clocking/fraud/review-queries';
import { enqueue } from '../../src/platform/jobs/jobs';
import {
  unusualDaysIn,
  ordinaryDaySums,
} from '../../src/workflows/months/tally-queries';
import {
  lastPunchOf,
  punchesOf,
} from '../../src/features/clocking/punches/queries';
import { rowsOf } from '../../src/workflows/records/queries';
import { daysWithLeave } from '../../src/days/leave/queries';
import { DATABASE_FILE, openStorage } from '../../src/platform/storage';
import { temporaryFolder } from '../support/command';
import { newPostgresDatabase } from '../support/databases';
import { firstDaysOf } from '../../src/days/due-queries';

const add = (tx, id) => enqueue(tx, { id, kind: 'test', payload: {} });
const ids = async db =>
  (await db.selectFrom('jobs').select('id').orderBy('id').execute()).map(
    row => row.id,
  );

async function open() {
  const { db } = await openStorage({
    data: await temporaryFolder(),
    databaseUrl: (await newPostgresDatabase())?.url,
  });
  onTestFinished(() => db.close());
  return db;
}

test('a SQLite file syncs fully, also after it is reopened', async () => {
  const data = await temporaryFolder();
  await (await openStorage({ data })).db.close();
  const { db } = await openStorage({ data });
  const { rows } = await db.write(SYSTEM, tx =>
    sql`select * from pragma_synchronous, pragma_journal_mode`.execute(tx),
  );
  expect(rows).toEqual([{ synchronous: 2, journal_mode: 'wal' }]);
  await db.close();
});

test('a long log is copied into the database file while the writer is free', async () => {
  const data = await temporaryFolder();
  const { db } = await openStorage({ data });
  onTestFinished(() => db.close());
  const megabytes = async () =>
    (await stat(join(data, DATABASE_FILE))).size / 1e6;
  const payload = 'x'.repeat(52e6);
  await db.write(SYSTEM, tx => enqueue(tx, { id: 'a', kind: 'test', payload }));
  await expect.poll(megabytes, { timeout: 30_000 }).toBeGreaterThan(52);
});

test('a transaction that fails takes none of its neighbours with it', async () => {
  const db = await open();
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c', 'd'].map(id =>
      db.write(SYSTEM, async tx => {
        await add(tx, id);
        if (id === 'a' || id === 'c') throw new Error('refused');
      }),
    ),
  );
  expect(outcomes.map(outcome => outcome.status)).toEqual([
    'rejected',
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await ids(db.read)).toEqual(['b', 'd']);
});

test('a reader never sees what is not yet committed', async () => {
  const db = await open();
  const seen = await db.write(SYSTEM, async tx => {
    await add(tx, 'a');
    return ids(db.read);
  });
  expect([seen, await ids(db.read)]).toEqual([[], ['a']]);
});

const range = { from: '2027-03-01', to: '2027-03-31' };
const one = { companyId: 'c', id: 'a' };
const many = Array.from({ length: 256 }, (_, n) => `person ${n}`);
const slice = { companyId: 'c', ids: many, ...range };
const PUNCHES = 'punches_workDate_employeeId_at (workDate=? AND employeeId=?';
const [ORDINARY, UNUSUAL] = [
  'days_ordinary (employeeId=?',
  'days_unusual (employeeId=?',
];

test.each([
  ['ordinary days', db => ordinaryDaySums(db, slice), [ORDINARY]],
  ['unusual days', db => unusualDaysIn(db, slice), [UNUSUAL]],
  ['days', db => daysIn(db, slice), [ORDINARY, UNUSUAL]],
  [
    'days to recount',
    db => firstDaysOf(db, slice, 1000, many),
    [ORDINARY, UNUSUAL],
  ],
  [
    'leave',
    db => daysWithLeave(db, { companyId: 'c', employeeId: 'a', ...range }),
    [UNUSUAL],
  ],
  ['download of days', db => rowsOf(db, 'days', one), [ORDINARY, UNUSUAL]],
  ['download of punches', db => rowsOf(db, 'punches', one), [PUNCHES]],
  ['ledgers', db => punchesIn(db, slice), [PUNCHES]],
  ['punches', db => punchesOf(db, one, range), [PUNCHES]],
  ['last punch', db => lastPunchOf(db, one), [PUNCHES, ORDINARY, UNUSUAL]],
  [
    'punch list',
    db => punchPage(db, 'c', { employeeId: 'a', limit: 50 }),
    [PUNCHES],
  ],
  [
    'dated punch list',
    db => punchPage(db, 'c', { employeeId: 'a', limit: 50, ...range }),
    [PUNCHES],
  ],
])(
  "SQLite reads people's %s without visiting anyone else's",
  async (_, read, seeks) => {
    const { db } = await openStorage({});
    onTestFinished(() => db.close());
    let plan = '';
    await read(
      kyselyOver('sqlite', async ({ sql: text, parameters }) => {
        const query = CompiledQuery.raw(`explain query plan ${text}`, [
          ...parameters,
        ]);
        plan = JSON.stringify((await db.read.executeQuery(query)).rows);
        return { rows: [] };
      }),
    );
    for (const seek of seeks) expect(plan).toContain(`INDEX ${seek}`);
    expect(plan).not.toContain('SCAN punches');
  },
);
