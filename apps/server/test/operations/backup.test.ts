import { companyCalls, exportCalls, fileCalls } from '@attendance/contract';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { setTime } from '../support';
import {
  command,
  installation,
  spawnServer,
  temporaryFolder,
} from '../support/command';
import { newPostgresDatabase } from '../support/databases';
import { startSeaweed, weed } from './seaweed';
import { pdf, startMixedLoad } from './workload';

beforeEach(() => setTime('2027-03-01 06:00'));

/** A company with a worked day and a file, and a way to read both back from any server. */
async function companyInUse(options) {
  const installed = await installation(options);
  const { hr } = installed.company;
  const sari = await installed.company.hire({ fullName: 'Sari' });
  await sari.clock('in');
  await sari.clock('out');
  const params = await sari.call(fileCalls.upload, { files: { file: pdf() } });
  async function holdings({ url }) {
    hr.url = url;
    const { items } = await hr.call(exportCalls.download, {
      params: { month: '2027-03' },
      query: { format: 'json' },
    });
    return {
      exported: items.find(item => item.employeeId === sari.id),
      summary: await installed.company.summary(sari),
      file: await hr.call(fileCalls.download, { params }),
    };
  }
  return { ...installed, holdings, fileRef: params.fileRef };
}

test('a backup taken under load restores the same export, punches and files', async () => {
  const { company, data, env, server, holdings } = await companyInUse();
  const before = await holdings(server);
  const load = await startMixedLoad(company);
  await load.progress();
  const to = join(await temporaryFolder(), 'backup');
  await command(['backup', '--data', data, '--to', to], env);
  await load.finish();

  const target = await temporaryFolder();
  const fresh = { DATABASE_URL: (await newPostgresDatabase())?.url ?? '' };
  await command(['restore', '--from', to, '--data', target], fresh);
  expect(await holdings(await spawnServer(target, { env: fresh }))).toEqual(
    before,
  );
  expect(before.exported.presentDays).toBe(1);
  // The audit log's and the events' ids must carry on past the restored ones.
  await company.hr.call(companyCalls.update, { body: { name: 'Restored' } });
});

test('neither backup nor restore overwrites anything, and a lost file is named', async () => {
  const { data, env, fileRef } = await companyInUse();
  const to = join(await temporaryFolder(), 'backup');
  await command(['backup', '--data', data, '--to', to], env);
  await expect(
    command(['backup', '--data', data, '--to', to], env),
  ).rejects.toThrow('is not empty');
  await expect(
    command(['restore', '--from', to, '--data', data], env),
  ).rejects.toThrow('already holds a company');
  await expect(
    command(['restore', '--from', `${to}-typo`, '--data', data], env),
  ).rejects.toThrow('not a backup');

  rmSync(join(data, 'files'), { recursive: true });
  await expect(
    command(['backup', '--data', data, '--to', `${to}2`], env),
  ).rejects.toThrow(fileRef);
  expect(readdirSync(`${to}2`)).toContain('attendance.sqlite');
});

if (process.env.TEST_POSTGRES_URL) {
  test('one command moves a stopped server from SQLite to PostgreSQL', async () => {
    const { data, server, holdings } = await companyInUse({
      env: { DATABASE_URL: '' },
    });
    const before = await holdings(server);
    const env = { DATABASE_URL: (await newPostgresDatabase()).url };
    await expect(
      command(['move-to-postgres', '--data', data], env),
    ).rejects.toThrow('Stop it first');

    await server.kill('SIGKILL');
    await command(['move-to-postgres', '--data', data], env);
    expect(await holdings(await spawnServer(data, { env }))).toEqual(before);
    await expect(spawnServer(data)).rejects.toThrow('holds no database');
  });

  test(
    'the move also uploads the files, so that a server elsewhere has them',
    { timeout: 240_000 },
    async ({ skip }) => {
      skip(!weed, 'SeaweedFS is not installed');
      const { data, server, holdings } = await companyInUse({
        env: { DATABASE_URL: '' },
      });
      const before = await holdings(server);
      await server.kill('SIGTERM');
      const env = {
        DATABASE_URL: (await newPostgresDatabase()).url,
        ...(await startSeaweed()),
      };
      await command(['move-to-postgres', '--data', data], env);
      const elsewhere = await spawnServer(await temporaryFolder(), { env });
      expect(await holdings(elsewhere)).toEqual(before);
    },
  );
}
