import {
  accountCalls,
  fileCalls,
  peopleCalls,
  punchCalls,
} from '@attendance/contract';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/entry/app';
import { SYSTEM } from '../../src/platform/database/database';
import { publish } from '../../src/organisation/events/publish';
import { enqueue } from '../../src/platform/jobs/jobs';
import { openStorage } from '../../src/platform/storage';
import { Actor, newCompany, setTime, startServer } from '../support';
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

const through = (server, actor) =>
  Object.assign(new Actor(server.url), actor, { url: server.url });

if (process.env.TEST_POSTGRES_URL) {
  test(
    'two servers share events, sign-outs, throttles and files, and one carries on alone',
    { timeout: 240_000 },
    async ({ skip }) => {
      skip(!weed, 'SeaweedFS is not installed');
      const {
        company,
        server: first,
        env,
        data,
      } = await installation({ env: await startSeaweed() });
      const second = await spawnServer(await temporaryFolder(), { env });
      const sari = await company.hire();

      const stream = await through(second, sari).listen();
      const punch = await sari.clock('in');
      expect(await stream.next('punch')).toMatchObject({ id: punch.id });
      expect((await through(second, sari).call(punchCalls.today)).next).toBe(
        'out',
      );

      const file = pdf();
      const params = await sari.call(fileCalls.upload, { files: { file } });
      expect(
        await through(second, sari).call(fileCalls.download, { params }),
      ).toEqual(file);
      expect(existsSync(join(data, 'files'))).toBe(false);

      await new Actor(first.url).signIn(sari.employee.email);
      expect(await stream.next('session')).toEqual({ code: 'other_device' });
      expect(
        (await through(second, sari).try(peopleCalls.profile)).body.code,
      ).toBe('other_device');

      const body = {
        email: sari.employee.email,
        password: 'a wrong guess',
        deviceId: 'stranger',
      };
      const statuses = [];
      for (let guess = 0; guess < 6; guess++) {
        statuses.push(
          (
            await new Actor((guess % 2 ? first : second).url).try(
              accountCalls.signIn,
              { body },
            )
          ).status,
        );
      }
      expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);

      const load = await startMixedLoad(company);
      await load.progress(10);
      await first.kill('SIGKILL');
      for (const actor of load.actors) actor.url = second.url;
      await load.progress(10);
      await load.finish();

      const backup = join(await temporaryFolder(), 'backup');
      await command(['backup', '--data', data, '--to', backup], env);
      expect(
        existsSync(
          join(backup, 'files', params.fileRef.slice(0, 2), params.fileRef),
        ),
      ).toBe(true);
    },
  );

  test('the locks of a server that freezes in a transaction are given up', async () => {
    const server = await startServer();
    onTestFinished(() => server.close());
    const scope = { companyId: 'company', employeeIds: ['sari'] };
    let thaw;
    let frozen;
    await new Promise(locked => {
      frozen = server.db.write(scope, () => {
        locked();
        return new Promise(resolve => (thaw = resolve));
      });
    });
    expect(await server.db.write(scope, async () => 'stored')).toBe('stored');
    thaw();
    await expect(frozen).rejects.toThrow();
  });

  test('an event that commits after a later one is still delivered', async () => {
    const server = await startServer();
    onTestFinished(() => server.close());
    const { hr, companyId } = await newCompany(server);
    const stream = await hr.listen();
    const write = (name, then = async () => {}) =>
      server.db.write({ companyId, employeeIds: [name] }, async tx => {
        await publish(tx, companyId, 'support', [hr.id], { name });
        await then();
      });

    await write('slow', async () => {
      await write('quick');
      expect(await stream.next('support')).toEqual({ name: 'quick' });
    });
    expect(await stream.next('support')).toEqual({ name: 'slow' });
  });
}

test('each job runs once among several servers, and again only if it failed', async () => {
  const settings = {
    data: await temporaryFolder(),
    databaseUrl: (await newPostgresDatabase())?.url,
  };
  const storage = await openStorage(settings);
  onTestFinished(() => storage.db.close());
  const apps = [
    await buildApp(storage),
    await buildApp(storage),
    await buildApp(storage),
  ];
  const runs = [];
  for (const app of apps) {
    onTestFinished(() => app.close());
    app.jobs.add({
      stored: {
        async count({ n }) {
          if (runs.push(n) === 1) throw new Error('The first run fails');
        },
      },
    });
  }
  await storage.db.write(SYSTEM, async tx => {
    for (let n = 0; n < 40; n++)
      await enqueue(tx, { id: `count-${n}`, kind: 'count', payload: { n } });
  });

  await Promise.all(apps.map(app => app.jobs.runDue()));
  expect([runs.length, new Set(runs).size]).toEqual([40, 40]);
  setTime('2027-03-01 06:05');
  await Promise.all(apps.map(app => app.jobs.runDue()));
  expect(runs.slice(40)).toEqual([runs[0]]);
});
