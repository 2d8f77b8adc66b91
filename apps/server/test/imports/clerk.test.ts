import {
  balanceCalls,
  companyCalls,
  importCalls,
  peopleCalls,
} from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { Actor, JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();
const joinDate = '2026-01-05';
const LIST = `DAFTAR KRU
No;Nama;Bagian;NO. HP/WA;Atasan;Sisa Cuti
Outlet Depok
1;Rina Wati;Kepala;0812-1111-2201;;6
2;Joko;Kasir;0812-1111-2202;Rina Wati;2,5
CABANG BOGOR
1;Dewi;Dapur;;rina wati;0

;;;;Depok, 1 Maret 2027
;Dibuat oleh,;;;Mengetahui,
;Tuti;;;( Pemilik )`;

async function clerk() {
  const company = await newCompany(server);
  const { hr, branch } = company;
  for (const name of ['Depok', 'Outlet Bogor'])
    await hr.call(companyCalls.createBranch, { body: { ...JAKARTA, name } });
  const send = async (text, query = { branchId: branch.id, joinDate }) =>
    (
      await hr.try(importCalls.employees, {
        query,
        files: { file: Buffer.from(text) },
      })
    ).body;
  const staff = async () =>
    (await hr.call(peopleCalls.list, { query: { limit: 500 } })).items.filter(
      ({ id }) => id !== hr.id,
    );
  const leaveLeft = async ({ id }) =>
    (await hr.call(balanceCalls.read, { query: { employeeId: id } })).remaining;
  return { ...company, send, staff, leaveLeft };
}

describe("a clerk's list", () => {
  test('takes branches from its headings, managers by name and the leave left', async () => {
    const { send, staff, leaveLeft } = await clerk();
    const { rows, warnings } = await send(LIST, { joinDate });
    expect(warnings.map(({ row }) => row)).toEqual([4, 9, 10, 11]);
    const people = await staff();
    expect(people).toMatchObject([
      {
        fullName: 'Dewi',
        branchName: 'Outlet Bogor',
        managerName: 'Rina Wati',
        joinDate,
      },
      {
        fullName: 'Joko',
        branchName: 'Depok',
        managerName: 'Rina Wati',
        phoneNumber: '+6281211112202',
      },
      { fullName: 'Rina Wati', branchName: 'Depok', role: 'approver' },
    ]);
    expect(await Promise.all(people.map(leaveLeft))).toEqual([0, 2.5, 6]);
    expect(
      (
        await new Actor(server.url).activate(
          rows[0].email,
          rows[0].activationCode,
        )
      ).id,
    ).toBe(people[2].id);
  });

  test('doubles nobody the second time, and gives back no leave that has gone since', async () => {
    const { hr, send, staff, leaveLeft } = await clerk();
    await send(LIST);
    const [, joko, rina] = await staff();
    await hr.call(balanceCalls.adjust, {
      body: { employeeId: rina.id, year: 2027, days: -2, reason: 'Taken' },
    });
    const again = await send(
      LIST.replace('Kasir', 'Gudang').replace('2,5', '3'),
      { joinDate: '2027-01-01' },
    );
    expect(again).toMatchObject({
      created: 0,
      rows: [
        { changes: [] },
        { changes: ['department', 'leaveLeft'] },
        { changes: [] },
      ],
    });
    expect(await staff()).toHaveLength(3);
    expect([await leaveLeft(rina), await leaveLeft(joko)]).toEqual([4, 3]);
  });

  test('is saved once when it is sent twice at the same moment', async () => {
    const { send, staff } = await clerk();
    await Promise.all([send(LIST), send(LIST)]);
    expect(await staff()).toHaveLength(3);
  });

  test('is asked once for a missing branch and join date', async () => {
    const { send } = await clerk();
    expect(await send('Nama\nAni\nBudi', { preview: true })).toMatchObject({
      needs: ['branchId', 'joinDate'],
      errors: [{ row: 1 }, { row: 1 }],
    });
  });

  test('does not put the people of an unknown outlet in the one above', async () => {
    const { send } = await clerk();
    for (const heading of ['Outlet Bekasi', 'BEKASI']) {
      expect(
        await send(LIST.replace('CABANG BOGOR', heading), { joinDate }),
      ).toMatchObject({
        needs: ['branchId'],
        unknownBranches: [heading],
        errors: [{ row: 6, message: expect.stringContaining(heading) }],
      });
    }
  });

  test('has its unknown columns read as HR says', async () => {
    const { send, staff, branch } = await clerk();
    const text = 'Kru,Tugas,Alamat\nAni,Kasir,ani@toko';
    expect((await send(text)).columns).toMatchObject([
      { heading: 'Kru', field: null },
      { field: null },
      { field: 'address' },
    ]);
    await send(text, {
      branchId: branch.id,
      joinDate,
      columns: '0:fullName,1:jobTitle,2:',
    });
    expect(await staff()).toMatchObject([
      { fullName: 'Ani', jobTitle: 'Kasir', address: null },
    ]);
  });

  test('is saved whole when it takes several steps, with the manager in the last', async () => {
    const { send, staff } = await clerk();
    const rows = Array.from({ length: 300 }, (_, index) => `Kru ${index},Zul`);
    const { rows: saved } = await send(
      ['Nama,Atasan', ...rows, 'Zul,'].join('\n'),
    );
    expect(saved.filter(row => row.activationCode)).toHaveLength(301);
    expect(
      (await staff()).filter(person => person.managerName === 'Zul'),
    ).toHaveLength(300);
  });

  test('is saved whole or not at all while someone is added by hand with a number from its end', async () => {
    const { send, staff, add } = await clerk();
    const rows = Array.from({ length: 400 }, (_, n) => `Kru ${n},${n + 1}`);
    let ended = false;
    const saving = send(['Nama,NIP', ...rows].join('\n')).finally(
      () => (ended = true),
    );
    while (!ended && (await staff()).length === 0);
    await expect(add({ employeeNumber: '400' })).rejects.toThrow(/409/);
    expect((await saving).created).toBe(400);
  });

  test('sets the leave of a sole HR user, also when it gives them a colleague', async () => {
    const { hr, send, leaveLeft } = await clerk();
    await send('Nama,Peran,Sisa Cuti\nHana HR,,5\nIka,HRD,');
    expect(await leaveLeft(hr)).toBe(5);
  });

  test('is checked against planned managers before anything is saved', async () => {
    const { hr, send, add } = await clerk();
    const ani = await add({ fullName: 'Ani', role: 'approver' });
    const budi = await add({ fullName: 'Budi', role: 'approver' });
    await hr.call(peopleCalls.update, {
      params: { id: ani.id },
      body: { managerId: budi.id, from: '2027-04-01' },
    });
    expect((await send('Nama,Atasan\nBudi,Ani')).errors).toMatchObject([
      { column: 'Atasan' },
    ]);
    expect((await send('Nama,Peran\nBudi,Karyawan')).errors).toMatchObject([
      { column: 'Peran' },
    ]);
  });

  test('says in its preview what a changed date would drop', async () => {
    const { send, add } = await clerk();
    await add({ fullName: 'Ani' });
    setTime('2027-03-04 06:00');
    const { warnings } = await send('Nama,Tgl Masuk\nAni,2027-03-03', {
      preview: true,
    });
    expect(warnings).toMatchObject([
      { row: 2, message: expect.stringContaining('Absences: 2.') },
    ]);
  });

  test('cannot set the leave of the HR user who imports it, beside a colleague', async () => {
    const { send, add } = await clerk();
    await add({ role: 'hr' });
    expect((await send('Nama,Sisa Cuti\nHana HR,30')).errors).toMatchObject([
      { row: 2, message: expect.stringContaining('another HR') },
    ]);
  });
});

describe('people with no email', () => {
  test('are matched by number when their name is mended, but not when the number is mistyped', async () => {
    const { send } = await clerk();
    await send('Nama,NIP\nSiti Amina,7\nBudi,8');
    expect((await send('Nama,NIP\nSiti Aminah,007')).rows).toMatchObject([
      { changes: ['fullName'] },
    ]);
    expect((await send('Nama,NIP\nTono,8')).errors).toMatchObject([
      { column: 'NIP' },
    ]);
  });

  test('gain an email or a number from a later list', async () => {
    const { send, companyId } = await clerk();
    await send('Nama\nSiti');
    expect(
      (await send(`Nama,Email,NIP\nSITI,siti@${companyId}.example,7`)).rows,
    ).toMatchObject([{ action: 'update' }]);
  });

  test('are told from their namesakes by what else the row says', async () => {
    const { send, staff } = await clerk();
    await send('Nama,Cabang\nSiti,Depok');
    expect(
      (await send('Nama,Cabang,Jabatan\nSiti,Bogor,Koki\nSiti,Depok,Kasir'))
        .rows,
    ).toMatchObject([{ action: 'create' }, { action: 'update' }]);
    expect((await send('Nama,Cabang\nSiti,Depok\nSiti,Bogor')).created).toBe(0);
    expect(await staff()).toHaveLength(2);
  });

  test.each([
    ['Nama,Cabang\nSiti,Jakarta', /may or may not be/],
    ['Nama\nSiti', /may or may not be/],
    ['Nama,Cabang\nAni,Depok\nAni,Depok', /nothing to tell the two apart/],
  ])('are never guessed at: %j', async (text, message) => {
    const { send } = await clerk();
    await send('Nama,Cabang\nSiti,Depok\nSiti,Bogor');
    expect((await send(text)).errors).toMatchObject([
      { message: expect.stringMatching(message) },
    ]);
  });
});
