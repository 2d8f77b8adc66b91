import {
  approvalCalls,
  balanceCalls,
  exportCalls,
  fileCalls,
  monthCalls,
  peopleCalls,
  summaryCalls,
  terminalCalls,
} from '@attendance/contract';
import Sqlite from 'better-sqlite3';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/entry/app';
import { SYSTEM } from '../../src/platform/database/database';
import { FORMAT } from '../../src/platform/migrations/migrate';
import { openStorage } from '../../src/platform/storage';
import { restoreFrom } from '../../src/workflows/backup/service';
import { PDF } from '../people/samples';
import { Actor, setTime } from '../support';
import { temporaryFolder } from '../support/command';
import { newPostgresDatabase } from '../support/databases';
import { RELEASED_FORMATS, backupOf } from './releases';

const emptyTarget = async () => ({
  data: await temporaryFolder(),
  databaseUrl: (await newPostgresDatabase())?.url,
});
const rowsOf = csv =>
  Papa.parse(String(csv), { header: true, skipEmptyLines: true }).data;

async function upgraded(format: number, target) {
  setTime('2026-12-04 17:05');
  const { folder, seen } = await backupOf(format);
  await restoreFrom(folder, target);
  const storage = await openStorage(target);
  const app = await buildApp(storage, { logger: { level: 'error' } });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
    await storage.db.close();
  });
  const [hr, sari, payroll] = [
    seen.actors.hr,
    seen.actors.sari,
    { token: seen.apiKey },
  ].map(fields => Object.assign(new Actor(url), fields));
  const exported = (query, month = '2026-11') =>
    payroll.call(exportCalls.download, { params: { month }, query });
  return { seen, hr, sari, exported };
}

test.each(RELEASED_FORMATS)(
  'a backup in format %i keeps its closed export, and its open work goes on',
  async format => {
    const { seen, hr, sari, exported } = await upgraded(
      format,
      await emptyTarget(),
    );
    expect(await exported({ format: 'json' })).toMatchObject(seen.json);
    expect(rowsOf(await exported({ format: 'csv' }))).toMatchObject(
      rowsOf(seen.csv),
    );
    const { entitled, used, pending, remaining } = seen.balance;
    expect(
      await sari.call(balanceCalls.read, { query: { year: 2026 } }),
    ).toMatchObject({ entitled, used, pending, remaining });

    expect(await sari.clock('out')).toMatchObject({
      workDate: '2026-12-04',
      status: 'valid',
    });
    expect(await hr.call(fileCalls.download, { params: seen })).toEqual(PDF);
    const decided = await hr.call(approvalCalls.decide, {
      params: { id: seen.pendingId },
      body: { decision: 'approved' },
    });
    expect([decided.status, decided.chain.length]).toEqual(['approved', 2]);
    expect(
      await hr.call(terminalCalls.import, {
        params: { id: seen.terminalId },
        files: { file: new File([seen.scans], 'attlog.dat') },
      }),
    ).toMatchObject({ added: 0 });

    const december = async ({ id }) =>
      (
        await hr.call(summaryCalls.read, {
          query: { month: '2026-12', employeeId: id },
        })
      ).days;
    expect((await december(sari)).slice(0, 4)).toMatchObject([
      { status: 'present', workedMinutes: 548 },
      { status: 'leave' },
      { status: 'leave' },
      { status: 'present' },
    ]);
    const ownerOfHeldScans = await hr.call(peopleCalls.create, {
      body: {
        email: 'rina@test.example',
        fullName: 'Rina',
        role: 'employee',
        branchId: sari.employee.branchId,
        joinDate: '2026-12-01',
        employeeNumber: '99',
      },
    });
    expect((await december(ownerOfHeldScans))[1].workedMinutes).toBe(540);

    setTime('2027-01-04 09:00');
    await (
      await hr.signIn()
    ).call(monthCalls.close, {
      params: { month: '2026-12' },
      body: { override: true },
    });
    expect(
      (await exported({ format: 'json' }, '2026-12')).items,
    ).toContainEqual(
      expect.objectContaining({
        fullName: 'Sari',
        presentDays: 2,
        leaveDays: 2,
      }),
    );
  },
);

test("a backup in format 1 is restored into a target that is already in today's", async () => {
  const target = await emptyTarget();
  await (await openStorage(target)).db.close();
  const { seen, exported } = await upgraded(1, target);
  expect(await exported({ format: 'json' })).toMatchObject(seen.json);
});

test('an upgrade keeps a copy of the old format', async () => {
  const target = await emptyTarget();
  await upgraded(3, target);
  const copies = readdirSync(target.data).filter(name =>
    name.startsWith('format-'),
  );
  expect(copies).toEqual(['format-3.sqlite']);
  const kept = new Sqlite(join(target.data, copies[0]));
  onTestFinished(() => void kept.close());
  expect(
    kept.prepare('select name, version from companies, format').all(),
  ).toEqual([{ name: 'Toko Lama', version: 3 }]);
});

test("a later release's database is refused", async () => {
  const target = await emptyTarget();
  const { db } = await openStorage(target);
  await db.write(SYSTEM, tx =>
    tx
      .updateTable('format')
      .set({ version: FORMAT + 1 })
      .execute(),
  );
  await db.close();
  await expect(openStorage(target)).rejects.toThrow(
    'Install the newer release',
  );
});
