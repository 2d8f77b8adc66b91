import { fileCalls, noticeCalls, operationCalls } from '@attendance/contract';
import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/entry/app';
import { openStorage } from '../../src/platform/storage';
import { backUpIfDue } from '../../src/workflows/backup/nightly';
import { backUp, restoreFrom } from '../../src/workflows/backup/service';
import { pdf } from '../people/samples';
import { iso, newCompany, setTime } from '../support';
import { temporaryFolder } from '../support/command';
import { newPostgresDatabase } from '../support/databases';

async function serving() {
  const of = {
    data: await temporaryFolder(),
    databaseUrl: (await newPostgresDatabase())?.url,
  };
  const folder = join(of.data, 'backups');
  const storage = await openStorage(of);
  const app = await buildApp(storage, {
    nightlyBackups: { of, folder, keep: 2 },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
    await storage.db.close();
  });
  const { hr } = await newCompany({ ...storage, url });
  const { fileRef } = await hr.call(fileCalls.upload, {
    files: { file: pdf() },
  });
  async function stateAt(time) {
    setTime(time);
    await backUpIfDue(app.services, Date.now());
    return hr.call(operationCalls.backups);
  }
  expect(await stateAt('2027-03-01 06:00')).toEqual({
    kept: 2,
    lastAt: null,
    nextAt: iso('2027-03-02 02:00'),
    failure: null,
  });
  return { hr, of, folder, fileRef, stateAt };
}

test('each night gets one backup, the oldest go, and unchanged files take no more room', async () => {
  const { folder, fileRef, stateAt } = await serving();
  for (const time of [
    '02 02:05',
    '02 09:00',
    '03 08:00',
    '04 02:05',
    '05 01:00',
  ])
    await stateAt(`2027-03-${time}`);
  expect(readdirSync(folder)).toEqual([
    'nightly-2027-03-03',
    'nightly-2027-03-04',
  ]);
  const last = join(folder, 'nightly-2027-03-04');
  expect(
    statSync(join(last, 'files', fileRef.slice(0, 2), fileRef)).nlink,
  ).toBe(2);
  expect(await restoreFrom(last, { data: await temporaryFolder() })).toEqual({
    files: 1,
    missing: [],
  });
});

test('HR is told once of a failing backup, and sees the cause until it is mended', async () => {
  const { hr, folder, stateAt } = await serving();
  writeFileSync(folder, 'A file stands where the folder should');
  await stateAt('2027-03-02 02:05');
  expect(await stateAt('2027-03-02 03:10')).toMatchObject({
    lastAt: null,
    failure: expect.stringContaining('EEXIST'),
  });
  expect(
    (await hr.call(noticeCalls.list)).items.map(({ code }) => code),
  ).toEqual(['backup_failed']);
  rmSync(folder);
  expect(await stateAt('2027-03-02 04:15')).toMatchObject({
    lastAt: expect.any(String),
    failure: null,
  });
});

test("a backup clears away what a killed one left, and spares a running one's", async () => {
  const { of } = await serving();
  const parent = await temporaryFolder();
  const [killed, running] = [spawnSync('true').pid, process.ppid].map(
    pid => `.attendance-partial-${pid}-x`,
  );
  for (const name of [killed, running]) mkdirSync(join(parent, name));
  await backUp(of, join(parent, 'backup'));
  expect(readdirSync(parent)).toEqual([running, 'backup']);
});
