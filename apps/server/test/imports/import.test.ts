import {
  accountCalls,
  companyCalls,
  importCalls,
  peopleCalls,
  setupCalls,
  monthCalls,
} from '@attendance/contract';
import * as XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { Remarks } from '../../src/workflows/imports/remarks';
import { readRows } from '../../src/workflows/imports/rows';
import { findEmployeeTable } from '../../src/workflows/imports/table';
import { readSheets } from '../../src/platform/spreadsheets/read';
import { writeXlsx } from '../../src/platform/spreadsheets/write';
import {
  Actor,
  PASSWORD,
  newCompany,
  serverForFile,
  setTime,
} from '../support';

const server = serverForFile();
const HEAD = 'Nama Lengkap,Email,Cabang,Tanggal Masuk';

/** A company whose files may write `@x` for a mail domain of its own. */
async function importer() {
  const company = await newCompany(server);
  const domain = `@${randomUUID()}.example`;
  const send = (content: string | Buffer, preview = false) =>
    company.hr.try(importCalls.employees, {
      query: { preview },
      files: {
        file:
          typeof content === 'string'
            ? Buffer.from(content.replace(/@x\b/gi, domain))
            : content,
      },
    });
  return {
    ...company,
    domain,
    send,
    /** Each error as "row column". */
    async faultsIn(content: string | Buffer) {
      const { status, body } = await send(content);
      expect(status).toBe(422);
      return body.errors.map(({ row, column }) => `${row} ${column}`);
    },
    async people() {
      const { items } = await company.hr.call(peopleCalls.list);
      return items.filter(person => person.id !== company.hr.id);
    },
  };
}

const workbook = (...sheets: (string | number | null)[][][]) =>
  writeXlsx(
    sheets.map(([titles, ...rows], index) => ({
      name: `ExportSheet${index + 1}`,
      columns: titles.map((title, at) => ({
        title: String(title),
        kind:
          typeof rows[0]?.[at] === 'number'
            ? 'number'
            : /^Tanggal/.test(String(title))
              ? 'date'
              : 'text',
      })),
      rows,
    })),
  );

describe('importing employees', () => {
  it('is for HR alone', async () => {
    const approver = await (await importer()).hire({ role: 'approver' });
    const files = { file: Buffer.from(HEAD) };
    expect((await approver.try(importCalls.employees, { files })).status).toBe(
      403,
    );
    expect((await approver.try(importCalls.template)).status).toBe(403);
    expect(
      (await approver.try(setupCalls.issueSlips, { body: {} })).status,
    ).toBe(403);
  });

  it('creates people with the defaults, and gives codes that work', async () => {
    const { send, people } = await importer();
    const { status, body } = await send(
      `${HEAD}\nSiti,siti@x,Jakarta,01/02/2027`,
    );
    expect([status, body.created, body.updated]).toEqual([200, 1, 0]);
    expect(await people()).toMatchObject([
      {
        fullName: 'Siti',
        role: 'employee',
        annualLeaveDays: 12,
        joinDate: '2027-02-01',
      },
    ]);
    expect(body.warnings[0].message).toContain('"01/02/2027" is 1 Feb 2027');
    const [{ email, activationCode, employeeId }] = body.rows;
    expect(
      (await new Actor(server.url).activate(email, activationCode)).id,
    ).toBe(employeeId);
  });

  it('saves nothing in a preview', async () => {
    const { send, people } = await importer();
    const { body } = await send(
      `${HEAD}\nSiti,siti@x,Jakarta,2027-02-01`,
      true,
    );
    expect(body).toMatchObject({
      preview: true,
      created: 1,
      rows: [{ row: 2, action: 'create', employeeId: null }],
    });
    expect(body.rows[0].activationCode).toBeUndefined();
    expect(await people()).toEqual([]);
  });

  it('reads a sheet as an office really keeps it', async () => {
    const { send, people, day } = await importer();
    const { body } = await send(
      [
        '\uFEFFDATA KARYAWAN PT UJI;;;',
        '',
        'No;TGL. MASUK;e-mail;NAMA;cabang;No. HP;NIK KTP;TTL;Shift;Jatah Cuti;Peran;Agama',
        `1;17 Agustus 2026; BUDI@X ;Budi,\u00A0 S.H.; JAKARTA ;0812-3456-7890;'3201010508900001;Bandung, 5 Agt 1990;day;14 hari;hrd;Islam`,
        ';;;;;;;;;;;',
        '2;3-Nop-25;wati@x;Wati;jakarta;-;;;;;;',
        '3;;;;;;;;;;;',
        'Total;;;2 orang;;;;;;;;',
      ].join('\r\n'),
    );
    expect(body).toMatchObject({
      created: 2,
      ignoredColumns: ['Agama'],
      rows: [{ row: 4 }, { row: 6 }],
      warnings: [{ row: 8 }],
    });
    expect(await people()).toMatchObject([
      {
        fullName: 'Budi, S.H.',
        joinDate: '2026-08-17',
        phoneNumber: '+6281234567890',
        nationalId: '3201010508900001',
        birthDate: '1990-08-05',
        defaultShiftId: day.id,
        annualLeaveDays: 14,
        role: 'hr',
      },
      {
        fullName: 'Wati',
        joinDate: '2025-11-03',
        phoneNumber: null,
        defaultShiftId: null,
      },
    ]);
  });

  it('links managers by email or number, wherever they stand', async () => {
    const { send, people, hr } = await importer();
    await send(`${HEAD},Role,Employee number,Manager
A,a@x,Jakarta,2027-01-04,,,C@X
B,b@x,Jakarta,2027-01-04,,,7
C,c@x,Jakarta,2027-01-04,Approver,007,${hr.employee.email}`);
    expect((await people()).map(person => person.managerName)).toEqual([
      'C',
      'C',
      'Hana HR',
    ]);
  });

  it('updates a known email, keeps what is left blank, and never doubles', async () => {
    const { send, people, hr } = await importer();
    const head = `${HEAD},Jabatan,Peran,No. Karyawan`;
    const first = await send(
      `${head}\nSiti,siti@x,Jakarta,2027-01-04,Kasir,Penyetuju,007`,
    );
    const siti = await new Actor(server.url).activate(
      first.body.rows[0].email,
      first.body.rows[0].activationCode,
    );
    const { body } = await send(
      `${head}\nSiti Aminah,SITI@x,Jakarta,2027-01-04,,,7`,
    );
    expect(body).toMatchObject({
      created: 0,
      updated: 1,
      rows: [{ changes: ['fullName'] }],
    });
    expect(await people()).toMatchObject([
      {
        fullName: 'Siti Aminah',
        jobTitle: 'Kasir',
        role: 'approver',
        employeeNumber: '007',
        activated: true,
      },
    ]);
    expect((await siti.call(peopleCalls.profile)).fullName).toBe('Siti Aminah');
    const { items } = await hr.call(companyCalls.audit);
    expect(items.slice(0, 2).map(entry => entry.action)).toEqual([
      'employee.import',
      'employee.change',
    ]);
  });

  it('names the row and column of every fault, and saves nothing', async () => {
    const { faultsIn, people, add } = await importer();
    await add({ employeeNumber: '9' });
    const stranger = (await newCompany(server)).hr.employee.email;
    expect(
      await faultsIn(`Daftar karyawan

${HEAD},Peran,Atasan,No. Karyawan,No. HP,Shift,Jatah Cuti
Fine,fine@x,Jakarta,2027-01-04,,,1,,,
A,a@x,Jakarta,31/02/2027,,,,,,
,not-an-email,Bogor,03/25/2027,,,,,,
C,FINE@x,Jakarta,2027-01-04,Boss,nobody@x,,,,
D,d@x,Jakarta,2027-01-04,,fine@x,01,0812345,Siang,"12,5"
E,${stranger},Jakarta,2027-01-04,,,9,,,400`),
    ).toEqual([
      '5 Tanggal Masuk',
      ...['Nama Lengkap', 'Cabang', 'Tanggal Masuk', 'Email'].map(
        column => `6 ${column}`,
      ),
      ...['Peran', 'Email', 'Atasan'].map(column => `7 ${column}`),
      ...['Shift', 'Jatah Cuti', 'No. HP', 'Atasan', 'No. Karyawan'].map(
        column => `8 ${column}`,
      ),
      ...['Jatah Cuti', 'No. Karyawan', 'Email'].map(column => `9 ${column}`),
    ]);
    expect(await people()).toHaveLength(1);
  });

  it('refuses manager loops, and the demotion of the last HR user', async () => {
    const { faultsIn, hr } = await importer();
    expect(
      await faultsIn(`${HEAD},Peran,Atasan
A,a@x,Jakarta,2027-01-04,approver,b@x
B,b@x,Jakarta,2027-01-04,approver,a@x
C,c@x,Jakarta,2027-01-04,,a@x
Hana,${hr.employee.email},Jakarta,${hr.employee.joinDate},Karyawan,`),
    ).toEqual(['2 Atasan', '3 Atasan', '5 Peran']);
  });

  it('refuses to move a join date within a closed month', async () => {
    const { send, faultsIn, hr } = await importer();
    await send(`${HEAD}\nSiti,siti@x,Jakarta,2027-03-02`);
    setTime('2027-04-05 09:00');
    await hr.call(monthCalls.close, {
      params: { month: '2027-03' },
      body: { override: true },
    });
    expect(await faultsIn(`${HEAD}\nSiti,siti@x,Jakarta,2027-03-09`)).toEqual([
      '2 Tanggal Masuk',
    ]);
  });

  it('reads a count of days from 1904 in a workbook that counts so', async () => {
    const { send, people, domain } = await importer();
    const book = XLSX.utils.book_new(
      XLSX.utils.aoa_to_sheet([
        HEAD.split(','),
        ['Siti', `siti${domain}`, 'Jakarta', 44985],
      ]),
    );
    book.Workbook = { WBProps: { date1904: true } };
    await send(XLSX.write(book, { type: 'buffer' }));
    expect(await people()).toMatchObject([{ joinDate: '2027-03-01' }]);
  });

  it('says so when Excel has ruined a NIK, in a CSV or in a workbook', async () => {
    const { send, hr, domain } = await importer();
    const csv = await send(
      `${HEAD};NIK\nA;a@x;Jakarta;2027-01-04;3,20101E+15`.replace(
        HEAD,
        HEAD.replaceAll(',', ';'),
      ),
    );
    expect(csv.body.errors).toEqual([
      {
        row: 2,
        column: 'NIK',
        message: expect.stringMatching(/^Excel .* NIK/),
      },
    ]);
    hr.language = 'id';
    const xlsx = await send(
      await workbook([
        [...HEAD.split(','), 'NIK KTP'],
        ['A', `a${domain}`, 'Jakarta', '2027-01-04', 3201014508900000],
      ]),
    );
    expect(xlsx.body.errors).toEqual([
      {
        row: 2,
        column: 'NIK KTP',
        message: expect.stringMatching(/^Excel mengubah NIK/),
      },
    ]);
  });

  it('warns when Excel seems to have swapped days and months', async () => {
    const { send, domain } = await importer();
    const sheet = (title: string, name: string, date: string) => [
      [...HEAD.split(',').slice(0, 3), title],
      [name, name + domain, 'Jakarta', date],
    ];
    const [dated] = await readSheets(
      await workbook(sheet('Tanggal Masuk', 'a', '2027-01-02')),
      10,
    );
    const [typed] = await readSheets(
      await workbook(sheet('Join date', 'b', '13/02/2027')),
      10,
    );
    const remarks = new Remarks('en');
    const table = findEmployeeTable(
      [[...dated, { ...typed[1], number: 3 }]],
      remarks,
    );
    await readRows(
      table,
      { branches: [{ id: 'b', name: 'Jakarta' }], shifts: [], thisYear: 2027 },
      remarks,
    );
    expect(remarks.warnings).toEqual([
      {
        row: 2,
        column: 'Tanggal Masuk',
        message: expect.stringMatching(/swapped.*2 Jan 2027/),
      },
    ]);
    expect(
      (await send(await workbook(sheet('Tanggal Masuk', 'a', '2027-01-02'))))
        .body.warnings,
    ).toEqual([]);
  });

  it('refuses a file that is no table, in plain words', async () => {
    const { send } = await importer();
    expect(await send('')).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: 'The file is empty' },
    });
  });

  it('reads a NIK column of short values as employee numbers, and says so', async () => {
    const { send, people } = await importer();
    const { body } = await send(`${HEAD},NIK\nA,a@x,Jakarta,2027-01-04,K-0042`);
    expect(body.warnings).toMatchObject([{ row: 1, column: 'NIK' }]);
    expect(await people()).toMatchObject([
      { employeeNumber: 'K-0042', nationalId: null },
    ]);
  });

  it('names what makes a whole file unusable', async () => {
    const { faultsIn, domain } = await importer();
    const sheet = (name: string) => [
      HEAD.split(','),
      [name, name + domain, 'Jakarta', '2027-01-04'],
    ];
    expect(await faultsIn('Nama,Email\nA,a@x')).toEqual([
      '1 Branch',
      '1 Join date',
    ]);
    expect(await faultsIn('hello,world\n1,2')).toEqual(['1 Full name']);
    expect(await faultsIn(HEAD)).toEqual(['1 Nama Lengkap']);
    expect(
      await faultsIn(`${HEAD},email\nA,a@x,Jakarta,2027-01-04,b@x`),
    ).toEqual(['1 Email']);
    expect(
      await faultsIn(
        `${HEAD},Alamat\nA,a@x,Jakarta,2027-01-04,Jl. Mawar 1, Bogor`,
      ),
    ).toEqual(['2 Alamat']);
    expect(await faultsIn(await workbook(sheet('a'), sheet('b')))).toEqual([
      '1 Nama Lengkap',
    ]);
  });

  it.each(['en', 'id'])(
    'takes its own template back, filled in (%s)',
    async language => {
      const { send, hr, domain, people } = await importer();
      hr.language = language;
      const sheets = (
        await readSheets(await hr.call(importCalls.template), 100)
      ).map(rows => rows.map(row => row.cells.map(cell => cell.text)));
      sheets[0].push(['Siti', `siti${domain}`, sheets[2][1][0], '2027-01-04']);
      expect((await send(await workbook(...sheets))).body).toMatchObject({
        created: 1,
        ignoredColumns: [],
        warnings: [],
      });
      expect(await people()).toMatchObject([
        { branchName: 'Jakarta', joinDate: '2027-01-04' },
      ]);
    },
  );

  it('gives the same people whatever the separator, column order and letter case', async () => {
    const { send } = await importer();
    const name = fc.constantFrom(
      'Budi, S.H.',
      '=1+1',
      '<img src=x onerror=alert(1)>',
      'Ma’ruf "Ucup"',
      'Ni Luh; Putu',
      'Total Wijaya',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(name, { minLength: 1, maxLength: 4 }),
        fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom(
          HEAD,
          HEAD.toUpperCase(),
          'full_name,e-mail,branch,Join Date',
        ),
        async (names, order, delimiter, head) => {
          const table = [
            head.split(','),
            ...names.map((each, index) => [
              each,
              `p${index}@x`,
              'Jakarta',
              '13/01/2027',
            ]),
          ];
          const { body } = await send(
            Papa.unparse(
              table.map(row => order.map(at => row[at])),
              { delimiter },
            ),
            true,
          );
          expect(body.rows.map(row => [row.fullName, row.joinDate])).toEqual(
            names.map(each => [each, '2027-01-13']),
          );
        },
      ),
      { seed: 8, numRuns: 60 },
    );
  });
});

describe('activation slips', () => {
  it('give new codes only to active people who have no password', async () => {
    const { hr, add, hire, branch } = await importer();
    const waiting = await add();
    const working = await hire();
    await add({ status: 'inactive' });
    const { items } = await hr.call(setupCalls.issueSlips, {
      body: { branchId: branch.id },
    });
    expect(items).toMatchObject([
      { employeeId: waiting.id, branchName: 'Jakarta' },
    ]);

    const activate = (code: string) =>
      new Actor(server.url).try(accountCalls.activate, {
        body: {
          email: waiting.email,
          code,
          password: PASSWORD,
          deviceId: 'phone',
        },
      });
    expect((await activate(waiting.activationCode)).status).toBe(401);
    expect((await activate(items[0].activationCode)).status).toBe(200);
    expect((await working.signIn()).token).toBeTruthy();
  });

  it("refuse another company's branch", async () => {
    const [{ hr }, { branch }] = [await importer(), await importer()];
    expect(
      (await hr.try(setupCalls.issueSlips, { body: { branchId: branch.id } }))
        .status,
    ).toBe(404);
  });
});
