// Records what a release stores: `tsx make-backup.ts CHECKOUT FORMAT`, where CHECKOUT is that release, built.
// It speaks plain HTTP, since today's contract does not describe an earlier release.
import { zipSync } from 'fflate';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pdf } from '../people/samples';
import { Actor } from '../support/actor';
import { iso, setTime } from '../support/clock.js';

const [checkout, format] = process.argv.slice(2);
const folder = mkdtempSync(join(tmpdir(), 'attendance-'));
const data = ['--data', join(folder, 'data')];
const release = (...args) => [
  process.execPath,
  [
    '--import',
    new URL('../support/clock.js', import.meta.url).href,
    join(checkout, 'bin/attendance-hris.js'),
    ...args,
    ...data,
  ],
  { env: { TEST_NOW: new Date().toISOString() } },
];

let server;
let url;
async function serveAt(time?: string) {
  if (server?.kill()) await once(server, 'exit');
  if (!time) return;
  setTime(time);
  server = spawn(...release('serve', '--port', '0'));
  url = /http\S+/.exec((await once(server.stdout, 'data')).toString())[0];
}

class Visitor extends Actor {
  fetch(path, init) {
    this.url = url;
    return super.fetch(path, init);
  }
  try(endpoint, input) {
    return super.try({ ...endpoint, response: undefined }, input);
  }
  get = (path, query?) => this.call({ method: 'GET', path }, { query });
  post = (path, body, files?) =>
    this.call({ method: 'POST', path, upload: {} }, { body, files });
}

setTime('2026-11-02 07:00');
const founded = execFileSync(
  ...release(
    'init',
    '--company',
    'Toko Lama',
    '--name',
    'Hana',
    '--email',
    'hana@test.example',
    '--json',
  ),
);
await serveAt('2026-11-02 08:25');
const hr = await new Visitor(url).activate(
  'hana@test.example',
  JSON.parse(founded).activationCode,
);
const branch = await hr.post('/admin/branches', {
  name: 'Jakarta',
  lat: -6.2,
  lng: 106.8,
  radiusM: 100,
  timeZone: 'Asia/Jakarta',
});
const shift = (name, start, end) =>
  hr.post('/admin/shifts', { name, start, end, graceMin: 10 });
const [day, night] = [
  await shift('Day', '08:00', '17:00'),
  await shift('Night', '22:00', '06:00'),
];
async function hire(fullName, fields) {
  const email = `${fullName.toLowerCase()}@test.example`;
  const { activationCode } = await hr.post('/admin/employees', {
    fullName,
    email,
    role: 'employee',
    branchId: branch.id,
    joinDate: '2025-01-06',
    defaultShiftId: day.id,
    ...fields,
  });
  return new Visitor(url).activate(email, activationCode);
}
const budi = await hire('Budi', { role: 'approver' });
const sari = await hire('Sari', { managerId: budi.id, employeeNumber: '7' });
await hire('Joko', {
  managerId: budi.id,
  employeeNumber: '8',
  defaultShiftId: night.id,
  leaveDate: '2026-11-20',
});
const terminal = await hr.post('/admin/terminals', {
  name: 'Door',
  branchId: branch.id,
  serial: 'DOOR1',
  kind: 'zkteco',
});
const apiKey = await hr.post('/admin/api-keys', { name: 'Payroll' });
await sari.clock('in');

await serveAt('2026-11-02 17:05');
await sari.clock('out');

await serveAt('2026-12-04 07:55');
const scans = [
  ...[
    '03 07:55',
    '03 07:58',
    '03 17:00',
    '03 17:03',
    '04 08:00',
    '05 08:00',
    '05 20:05',
    '06 08:00',
  ].map(time => `7\t2026-11-${time}`),
  ...['03 22:20', '04 06:00'].map(time => `8\t2026-11-${time}`),
  ...['01 07:55', '01 07:58', '01 17:00', '01 17:03'].map(
    time => `7\t2026-12-${time}`,
  ),
  '99\t2026-12-02 08:00',
  '99\t2026-12-02 17:00',
]
  .map(scan => `${scan}:00\t1\t0\t1\t0\n`)
  .join('');
await hr.post(`/admin/terminals/${terminal.id}/import`, undefined, {
  file: new File([scans], 'attlog.dat'),
});

const { fileRef } = await sari.post('/files', undefined, {
  file: pdf('surat.pdf'),
});
async function ask(fields, approvers = [budi, hr]) {
  const { id } = await sari.post('/requests', {
    id: randomUUID(),
    reason: 'Keperluan keluarga',
    ...fields,
  });
  for (const approver of approvers)
    await approver.post(`/requests/${id}/decision`, { decision: 'approved' });
  return id;
}
await ask({
  type: 'correction',
  workDate: '2026-11-04',
  outAt: iso('2026-11-04 17:00'),
});
await ask({
  type: 'overtime',
  start: iso('2026-11-05 17:00'),
  end: iso('2026-11-05 20:00'),
});
await ask({ type: 'annual', start: '2026-11-09', end: '2026-11-10' });
await ask({
  type: 'annual',
  start: '2026-11-11',
  end: '2026-11-11',
  halfDay: 'first',
});
await hr.post('/admin/shift-assignments', {
  employeeIds: [sari.id],
  dates: ['2026-11-21'],
  shiftId: day.id,
});
await ask({
  type: 'overtime',
  start: iso('2026-11-22 08:00'),
  end: iso('2026-11-22 17:00'),
});
const pendingId = await ask(
  {
    type: 'sick',
    start: '2026-12-02',
    end: '2026-12-03',
    attachmentRef: fileRef,
  },
  [budi],
);
await hr.post('/admin/months/2026-11/close', { override: true });
await sari.clock('in');

const exported = query => hr.get('/admin/months/2026-11/export', query);
const seen = {
  json: await exported({ format: 'json' }),
  csv: String(await exported({ format: 'csv' })),
  balance: await sari.get('/leave-balance', { year: 2026 }),
  actors: Object.fromEntries(
    Object.entries({ hr, budi, sari }).map(
      ([name, { token, deviceId, employee, key }]) => [
        name,
        {
          token,
          deviceId,
          employee,
          key: key && {
            privateKey: key.privateKey.export({ format: 'pem', type: 'pkcs8' }),
          },
        },
      ],
    ),
  ),
  apiKey: apiKey.token,
  terminalId: terminal.id,
  scans,
  fileRef,
  pendingId,
};
const backup = join(folder, 'backup');
execFileSync(...release('backup', '--to', backup));
await serveAt();

const files = readdirSync(backup, { recursive: true })
  .filter(name => statSync(join(backup, name)).isFile())
  .map(name => [name, readFileSync(join(backup, name))]);
writeFileSync(
  new URL(`backups/format-${format}.zip`, import.meta.url),
  zipSync({
    ...Object.fromEntries(files),
    'seen.json': Buffer.from(JSON.stringify(seen)),
  }),
);
rmSync(folder, { recursive: true });
