import { rosterCalls } from '@attendance/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { newCompany, serverForFile } from '../support';
import { gridOf } from './helpers';

const server = serverForFile();

async function withStaff() {
  const company = await newCompany(server);
  await company.hr.call(rosterCalls.updateShift, {
    params: company.night,
    body: { code: 'M' },
  });
  const manager = await company.hire({
    role: 'approver',
    fullName: 'Mira Manager',
  });
  const sari = await company.add({
    fullName: 'Person Ayu',
    employeeNumber: '007',
    managerId: manager.id,
  });
  await company.add({ fullName: 'Person Budi', employeeNumber: '12' });
  const send = async (
    content: string | Buffer,
    { who = company.hr, preview = undefined, ...body } = {},
  ) =>
    (
      await who.try(rosterCalls.import, {
        query: { preview },
        body,
        files: { file: Buffer.from(content) },
      })
    ).body;
  return { ...company, manager, sari, send };
}

describe('a roster sheet, as people keep it', () => {
  let company;
  beforeAll(async () => void (company = await withStaff()));
  const changesIn = async (sheet: string, reading = {}) => {
    const answer = await company.send(sheet, { preview: true, ...reading });
    if (answer.code) return answer.code;
    expect([answer.errors, answer.unknownCodes]).toEqual([[], []]);
    return answer.changes.map(({ days }) =>
      days
        .map(({ date, shiftId }) => `${date.slice(5)} ${shiftId ? 'M' : 'off'}`)
        .join(),
    );
  };

  test.each([
    ['ISO dates', 'Nama,2027-03-31,2027-04-01\nPerson Ayu,M,OFF'],
    [
      'semicolons, small letters and spaces',
      'NAMA KARYAWAN;31/03/2027;01/04/2027\r\n\r\n person  ayu ; m ;libur\r\n;;',
    ],
    ['the month first', 'Name,3/31/2027,4/1/2027\nPerson Ayu,Night,L'],
    ['weekdays and no year', 'No,NIK,Nama,"Rabu, 31 Mar",Kam 1/4\n1,7,Ayu,M,L'],
    ['dates that lost their format', 'Nama,46477,46478\nPerson Ayu,M,L'],
    [
      'day numbers under a title, with totals',
      'JADWAL 31 Maret - 1 April 2027\n\nNo,Nama,Tanggal,,Jumlah\n,,31,1,M\n,,Rab,Kam,\n1,Person Ayu,M,L,1\n,Jumlah,1,0,\nKeterangan: M = Malam',
    ],
    [
      'dates above the headings',
      ',31/3/27,1/4/27\nNama,Rabu,Kamis\nPerson Ayu,M,L',
    ],
    [
      'a table for each week',
      'Maret 2027\nNama,30,31\nPerson Ayu,Day,M\n\nNama,1,2\nPerson Ayu,L,',
    ],
  ])('is read with %s', async (_, sheet) => {
    expect(await changesIn(sheet)).toEqual(['03-31 M,04-01 off']);
  });

  test('takes neighbouring columns for neighbouring days, where day and month could be either way', async () => {
    expect(
      await changesIn('Nama,04/05/2027,04/06/2027\nPerson Ayu,M,M'),
    ).toEqual(['04-05 M,04-06 M']);
    expect(
      await changesIn('Nama,04/05/2027,05/05/2027\nPerson Ayu,M,M'),
    ).toEqual(['05-04 M,05-05 M']);
  });

  test('is refused where its dates cannot be told', async () => {
    const overTheTurn = 'Jadwal April 2027\nNama,31,1\nPerson Ayu,M,L';
    expect(await changesIn(overTheTurn)).toBe('month_needed');
    expect(await changesIn(overTheTurn, { month: '2027-03' })).toEqual([
      '03-31 M,04-01 off',
    ]);
    expect(await changesIn('April 2027\nNama,30,31\nPerson Ayu,M,')).toEqual([
      '04-30 M',
    ]);
    expect(await changesIn('April 2027\nNama,30,31\nPerson Ayu,M,M')).toBe(
      'unreadable_date',
    );
    expect(await changesIn('Nama,1/4/2027,1/4/2027\nPerson Ayu,M,L')).toBe(
      'unreadable_date',
    );
    expect(await changesIn('Nama,Cabang\nPerson Ayu,Jakarta')).toBe(
      'not_a_roster',
    );
  });
});

test('unknown codes and people save nothing, until they are explained or left out', async () => {
  const company = await withStaff();
  const sheet =
    'Nomor Karyawan,Nama,2027-03-08,2027-03-09\n7,,3,C\n,Nobody,M,M\n12,Person Ayu,M,M';
  expect(await company.send(sheet)).toMatchObject({
    code: 'roster_errors',
    errors: [{ row: 3 }, { row: 4 }],
  });
  expect(await company.send(sheet, { skipErrors: true })).toMatchObject({
    code: 'unknown_codes',
    unknownCodes: ['3', 'C'],
  });
  expect(await gridOf(company, '2027-03-08', '2027-03-09')).toEqual([
    'DD',
    'DD',
  ]);
  const codes = [
    { code: '3', means: company.night.id },
    { code: 'c', means: 'keep' },
  ];
  expect(await company.send(sheet, { skipErrors: true, codes })).toMatchObject({
    assigned: 1,
    errorCount: 2,
  });
  expect(await gridOf(company, '2027-03-08', '2027-03-09')).toEqual([
    'ND',
    'DD',
  ]);
});

test("a manager's sheet reaches only their own people and coming dates", async () => {
  const { manager: who, send } = await withStaff();
  expect(
    (await send('Nama,2027-03-08\nPerson Budi,M', { who })).message,
  ).toContain('not among your people');
  expect((await send('Nama,2027-02-26\nPerson Ayu,M', { who })).detail).toBe(
    'date_begun',
  );
  expect(
    (await send('Nama,2027-02-26,2027-03-08\nPerson Ayu,Day,M', { who }))
      .assigned,
  ).toBe(1);
});

test.each(['en', 'id'])(
  'an export in %s is read back as the roster that it was',
  async language => {
    const company = await withStaff();
    const { hr, sari, night, send } = company;
    hr.language = language;
    await company.assign(sari, ['2027-08-06', '2027-08-07'], night.id);
    const file = await hr.call(rosterCalls.export, {
      query: { from: '2027-07-20', to: '2027-09-10' },
    });
    expect(await send(file)).toMatchObject({
      assigned: 0,
      people: 4,
      from: '2027-07-20',
      to: '2027-09-10',
    });
    await company.assign(sari, ['2027-08-05', '2027-08-06'], null);
    expect((await send(file)).assigned).toBe(2);
    expect(await gridOf(company, '2027-08-05', '2027-08-08')).toEqual([
      'DNN-',
      'DD--',
    ]);
  },
);
