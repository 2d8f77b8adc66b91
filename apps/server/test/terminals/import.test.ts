import {
  MAX_SCAN_FILE_BYTES,
  companyCalls,
  terminalCalls,
} from '@attendance/contract';
import { datesIn } from '@attendance/rules';
import { expect, it } from 'vitest';
import { serverForFile, setTime } from '../support';
import { EXPECTED, NEEDS_SAMPLES, sample, samplesMissing } from './samples';
import { addTerminal, newSite } from './site';

const server = serverForFile();
const FILE = [
  'No.ID;Nama;Tgl/Waktu',
  '007;Sari;01/03/2027 07.50.00',
  '007;Sari;01/03/2027 17.00.00',
  '007;Sari;01/03/2027 17.00.00',
  '21;Joko;15/03/2027 08.00.00',
  '21;Joko;besok',
].join('\n');

it('a preview tells what the import will do, and saves nothing', async () => {
  const { terminal, sari, punches } = await newSite(server);
  setTime('2027-03-20 09:00');
  const preview = await terminal.upload(FILE, { preview: true });
  expect(preview).toMatchObject({
    scans: 4,
    added: 3,
    duplicates: 1,
    held: 1,
    from: '2027-03-01',
    to: '2027-03-15',
    rejectedRows: [{ row: 6, code: 'bad_time' }],
    pins: [
      { pin: '21', name: 'Joko', employeeId: null, scans: 1 },
      { pin: '7', employeeId: sari.id, scans: 3 },
    ],
  });
  expect([
    await punches(),
    await terminal.pins('all'),
    await terminal.log(),
  ]).toEqual([[], [], []]);
  expect(await terminal.upload(FILE)).toEqual({
    ...preview,
    importId: expect.any(String),
  });
  expect(await punches()).toEqual(['03-01 in 07:50', '03-01 out 17:00']);
  expect((await terminal.read()).status).toBe('files');
});

it('a file adds only what pushes and earlier imports have not', async () => {
  const { terminal, punches } = await newSite(server);
  setTime('2027-03-20 09:00');
  await terminal.push(['7 03-01 07:50']);
  expect(await terminal.upload(FILE)).toMatchObject({
    added: 2,
    duplicates: 2,
  });
  expect(await terminal.upload(FILE)).toMatchObject({
    added: 0,
    duplicates: 4,
    held: 0,
  });
  await terminal.push(['7 03-01 17:00']);
  expect(await punches()).toHaveLength(2);
});

it("a file that cannot be read is refused in HR's language, and one past the limit by its size", async () => {
  const { terminal, hr } = await newSite(server);
  hr.language = 'id';
  const attempt = (file: Buffer) =>
    hr.try(terminalCalls.import, { params: terminal.params, files: { file } });
  expect(await attempt(Buffer.from('Daftar belanja\nkopi'))).toMatchObject({
    status: 400,
    body: {
      code: 'invalid',
      message: expect.stringMatching(/^Tidak ada data scan.*Baris 1/),
    },
  });
  expect(
    (await attempt(Buffer.alloc(MAX_SCAN_FILE_BYTES + 1, 'a'))).status,
  ).toBe(413);
});

it('a file too long for one transaction gives every day', async () => {
  const { terminal, add, summary } = await newSite(server);
  const people = await Promise.all(
    Array.from({ length: 20 }, (_, n) =>
      add({ employeeNumber: String(100 + n) }),
    ),
  );
  setTime('2027-04-02 09:00');
  const lines = datesIn({ from: '2027-03-01', to: '2027-03-31' }).flatMap(
    date =>
      people.flatMap(person =>
        ['17:05', '07:55'].map(
          time => `${person.employeeNumber}\t${date} ${time}`,
        ),
      ),
  );
  expect(await terminal.upload(lines.join('\n'))).toMatchObject({
    added: 1240,
    held: 0,
  });
  for (const person of people)
    expect(await summary(person)).toMatchObject({
      presentDays: 31,
      incompleteDays: 0,
    });
});

it.skipIf(samplesMissing)(
  `every captured file imports with its counts, then adds nothing (${NEEDS_SAMPLES})`,
  async () => {
    const site = await newSite(server);
    await site.hr.call(companyCalls.update, {
      body: { startsOn: '2015-01-01' },
    });
    await site.add({ employeeNumber: '13', joinDate: '2015-01-01' });
    for (const [name, [scans, added]] of Object.entries(EXPECTED)) {
      const terminal = await addTerminal(server, site);
      expect(await terminal.upload(sample(name))).toMatchObject({
        scans,
        added,
        duplicates: +scans - +added,
        rejected: 0,
      });
      expect(await terminal.upload(sample(name))).toMatchObject({
        scans,
        added: 0,
      });
    }
  },
);
