import { fileCalls, peopleCalls, punchCalls } from '@attendance/contract';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { onTestFinished, beforeEach, expect, test } from 'vitest';
import { startPostgres } from '../../../../scripts/postgres.js';
import { findProgram } from '../../../../scripts/programs.js';
import { setTime } from '../support';
import { installation } from '../support/command';
import { pdf, startMixedLoad } from './workload';

const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

beforeEach(() => setTime('2027-03-01 06:00'));

test(
  'twenty kills under mixed load lose nothing acknowledged and double nothing',
  { timeout: 300_000 },
  async () => {
    const { company, restart, server: first } = await installation();
    const load = await startMixedLoad(company);
    let server = first;
    for (let kill = 0; kill < 20; kill++) {
      await load.progress(3 + (kill % 7));
      await server.kill('SIGKILL');
      server = await restart();
    }
    await load.finish();
  },
);

test('a stop signal lets the calls under way finish, with a stream open', async () => {
  const { company, restart, server } = await installation();
  const load = await startMixedLoad(company);
  await company.hr.listen();
  await load.progress();
  expect(await server.kill('SIGTERM')).toBe(0);
  await restart();
  await load.finish();
});

test('a call that is half sent at the stop signal is still stored and answered', async () => {
  const { company, restart, server } = await installation();
  const sari = await company.hire();
  const punch = await sari.punchBody('in');
  const sending = request(`${server.url}/punches`, {
    method: 'POST',
    // Like a phone, it keeps its connection open afterwards.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${sari.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');

  const stopped = server.kill('SIGTERM');
  const takesCalls = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(takesCalls, { timeout: 15_000 }).toBe(false);
  const [response] = await once(sending.end(JSON.stringify(punch)), 'response');
  expect([response.resume().statusCode, await stopped]).toEqual([201, 0]);
  await restart();
  expect((await sari.call(punchCalls.today)).lastPunch.id).toBe(punch.id);
});

if (onPostgres) {
  test('the server outlives a PostgreSQL crash, and its streams carry on', async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.remove());
    const { company } = await installation({
      env: { DATABASE_URL: postgres.url },
    });
    const sari = await company.hire();
    const stream = await sari.listen();
    const load = await startMixedLoad(company);
    await load.progress();

    postgres.crash();
    expect((await sari.try(punchCalls.today)).body.code).toBe('unavailable');
    postgres.start();

    await load.progress(20);
    await load.finish();
    const punch = await sari.clock('in');
    expect(await stream.next('punch')).toMatchObject({ id: punch.id });
  });
} else {
  test('a full disk refuses what it cannot store, keeps serving reads, and recovers', async ({
    skip,
  }) => {
    skip(
      !findProgram(['prlimit']),
      'prlimit, which stands in for the full disk, is not installed',
    );
    const { company, server, restart } = await installation();
    const sari = await company.hire();
    const first = await sari.clock('in');
    const limitFiles = size =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);

    limitFiles(1);
    const body = await sari.punchBody('out');
    expect(await sari.try(punchCalls.create, { body })).toMatchObject({
      status: 500,
      body: { code: 'unavailable' },
    });
    expect(
      (await sari.try(fileCalls.upload, { files: { file: pdf() } })).status,
    ).toBe(500);
    const nationalId = '3201014403950001';
    expect(
      (await sari.try(peopleCalls.updateProfile, { body: { nationalId } }))
        .status,
    ).toBe(500);
    expect((await sari.call(punchCalls.today)).next).toBe('out');
    const health = async () => (await fetch(`${server.url}/health`)).status;
    expect(await health()).toBe(500);

    limitFiles('unlimited');
    await expect.poll(health, { timeout: 15_000 }).toBe(200);
    expect((await sari.try(punchCalls.create, { body })).status).toBe(201);
    await server.kill();
    await restart();
    expect(
      (await company.summary(sari)).punches.map(punch => punch.id),
    ).toEqual([first.id, body.id]);
    expect(server.output()).toContain('A call failed');
    for (const secret of [sari.token, body.lat, body.lng, nationalId])
      expect(server.output()).not.toContain(String(secret));
  });
}
