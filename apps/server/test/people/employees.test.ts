import { companyCalls, peopleCalls } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { normalisePhone } from '../../src/organisation/people/phone-numbers';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();
const change = (hr, { id }, body) =>
  hr.try(peopleCalls.update, { params: { id }, body });

describe('a phone number', () => {
  test.each([
    '0812-3456-7890',
    '+62 812 3456 7890',
    '6281234567890',
    '81234567890',
    '+62 0812 3456 7890',
    "'081234567890",
  ])('is read from %s', written => {
    expect(normalisePhone(written)).toBe('+6281234567890');
  });

  test('may be a landline or foreign', () => {
    expect(normalisePhone('(021) 5551234')).toBe('+62215551234');
    expect(normalisePhone('+65 6123 4567')).toBe('+6561234567');
  });

  test.each(['0812345', '6,28123E+12', 'none', '081234567890 / 081298765432'])(
    'is not guessed from %s',
    written => {
      expect(normalisePhone(written)).toBeUndefined();
    },
  );
});

describe('the profile', () => {
  test('takes personal fields as people write them, and leaves out what is not sent', async () => {
    const sari = await (
      await newCompany(server)
    ).hire({ address: 'Jl. Lama 1', birthDate: '1990-08-05' });
    const body = {
      phoneNumber: '0812-3456-7890',
      nationalId: '3201 0145 0890 0001',
      address: '  ',
    };
    expect(await sari.call(peopleCalls.updateProfile, { body })).toMatchObject({
      phoneNumber: '+6281234567890',
      nationalId: '3201014508900001',
      address: null,
      birthDate: '1990-08-05',
    });
  });

  test.each([
    [{ phoneNumber: '0812345' }, 'nomor telepon lengkap'],
    [{ nationalId: '32010145089000' }, '16 angka'],
    [{ nationalId: '3,20101E+15' }, 'Excel'],
    [{ birthDate: '1990-02-30' }, 'birthDate'],
  ])('refuses %j by name, and saves nothing', async (wrong, cause) => {
    const sari = await (await newCompany(server)).hire();
    sari.language = 'id';
    const answer = await sari.try(peopleCalls.updateProfile, {
      body: { ...wrong, address: 'Jl. Baru 2' },
    });
    expect(answer).toMatchObject({
      status: 400,
      body: {
        field: Object.keys(wrong)[0],
        message: expect.stringContaining(cause),
      },
    });
    expect((await sari.call(peopleCalls.profile)).address).toBeNull();
  });

  test('never changes a job field', async () => {
    const { hr, hire } = await newCompany(server);
    const sari = await hire();
    const body = {
      role: 'hr',
      annualLeaveDays: 99,
      managerId: hr.id,
      jobTitle: 'Boss',
      email: 'boss@test.example',
      id: hr.id,
      joinDate: '2000-01-01',
    };
    expect((await sari.try(peopleCalls.updateProfile, { body })).body).toEqual(
      sari.employee,
    );
  });
});

describe('an employee', () => {
  test('needs an email that nobody has, and a number that no colleague has', async () => {
    const [ours, theirs] = [await newCompany(server), await newCompany(server)];
    const sari = await ours.add({ employeeNumber: '007' });
    await expect(
      theirs.add({ email: sari.email.toUpperCase() }),
    ).rejects.toThrow(/409.*email/);
    await expect(ours.add({ employeeNumber: '007' })).rejects.toThrow(
      /409.*employeeNumber/,
    );
    expect(await theirs.add({ employeeNumber: '007' })).toMatchObject({
      employeeNumber: '007',
      annualLeaveDays: 12,
    });
    expect(
      (
        await change(ours.hr, sari, {
          email: sari.email,
          employeeNumber: '007',
        })
      ).status,
    ).toBe(200);
  });

  test('cannot leave before joining', async () => {
    const { hr, add } = await newCompany(server);
    const sari = await add({ leaveDate: '2027-06-30' });
    expect(
      (await change(hr, sari, { joinDate: '2027-07-01' })).body.field,
    ).toBe('leaveDate');
  });

  test('keeps past days when their branch and shift change', async () => {
    const company = await newCompany(server);
    const sari = await company.add();
    const makassar = await company.hr.call(companyCalls.createBranch, {
      body: { ...JAKARTA, name: 'Makassar', timeZone: 'Asia/Makassar' },
    });
    setTime('2027-03-03 06:00');
    await change(company.hr, sari, {
      branchId: makassar.id,
      defaultShiftId: company.night.id,
    });
    expect((await company.summary(sari)).days.slice(1, 3)).toMatchObject([
      { date: '2027-03-02', shiftName: 'Day', timeZone: 'Asia/Jakarta' },
      { date: '2027-03-03', shiftName: 'Night', timeZone: 'Asia/Makassar' },
    ]);
  });

  test('gathers no absences while deactivated', async () => {
    const company = await newCompany(server);
    const sari = await company.add();
    await change(company.hr, sari, { status: 'inactive' });
    setTime('2027-03-05 06:00');
    await change(company.hr, sari, { status: 'active' });
    setTime('2027-03-06 06:00');
    const { days } = await company.summary(sari);
    expect(
      days.filter(day => day.status === 'absent').map(day => day.date),
    ).toEqual(['2027-03-01', '2027-03-05']);
  });
});

describe('a manager', () => {
  test('must be an approver or HR, and stay one while anyone reports to them', async () => {
    const { hr, add } = await newCompany(server);
    const budi = await add({ role: 'approver' });
    const sari = await add({ managerId: budi.id });
    await expect(add({ managerId: sari.id })).rejects.toThrow(
      /422.*manager_role/,
    );
    expect((await change(hr, budi, { role: 'employee' })).body).toMatchObject({
      code: 'manager_role',
      detail: 'has_reports',
    });

    await change(hr, sari, { status: 'inactive' });
    expect((await change(hr, budi, { role: 'employee' })).status).toBe(200);
    expect((await change(hr, sari, { status: 'active' })).body.code).toBe(
      'manager_role',
    );
    expect(
      (await change(hr, sari, { status: 'active', managerId: null })).status,
    ).toBe(200);
  });

  test('cannot stand under themselves, however long the loop', async () => {
    const { hr, add } = await newCompany(server);
    const top = await add({ role: 'approver' });
    const middle = await add({ role: 'approver', managerId: top.id });
    const bottom = await add({ role: 'approver', managerId: middle.id });
    for (const { id } of [top, middle, bottom]) {
      expect((await change(hr, top, { managerId: id })).body.code).toBe(
        'manager_loop',
      );
    }
  });

  test('cannot form a loop through two changes at once', async () => {
    const { hr, add } = await newCompany(server);
    const [a, b] = [
      await add({ role: 'approver' }),
      await add({ role: 'approver' }),
    ];
    const answers = await Promise.all([
      change(hr, a, { managerId: b.id }),
      change(hr, b, { managerId: a.id }),
    ]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 422]);
  });
});

describe('the last active HR user', () => {
  test('cannot be demoted or deactivated', async () => {
    const { hr, add } = await newCompany(server);
    await add({ role: 'hr', status: 'inactive' });
    for (const body of [{ role: 'approver' }, { status: 'inactive' }]) {
      expect((await change(hr, hr, body)).body.code).toBe('last_hr');
    }
    expect(await hr.call(peopleCalls.profile)).toMatchObject({
      role: 'hr',
      status: 'active',
    });
  });

  test('remains when two step down at once', async () => {
    const { hr, hire } = await newCompany(server);
    const answers = await Promise.all(
      [hr, await hire({ role: 'hr' })].map(each =>
        change(each, each, { role: 'employee' }),
      ),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 422]);
  });
});

test('the list is searched, filtered and paged by name', async () => {
  const { hr, add } = await newCompany(server);
  await add({ fullName: 'ÉLIA', employeeNumber: 'K-07' });
  await add({ fullName: 'budi 100%', role: 'approver' });
  await add({ fullName: 'Ani', status: 'inactive' });
  const names = async query =>
    (await hr.call(peopleCalls.list, { query })).items.map(
      person => person.fullName,
    );

  expect(await names({ search: 'élia' })).toEqual(['ÉLIA']);
  expect(await names({ search: 'k-07' })).toEqual(['ÉLIA']);
  expect(await names({ search: '%' })).toEqual(['budi 100%']);
  expect(await names({ status: 'inactive' })).toEqual(['Ani']);
  expect(await names({ managers: true })).toEqual(['budi 100%', 'Hana HR']);
  const { items, next } = await hr.call(peopleCalls.list, {
    query: { limit: 2 },
  });
  expect(items.map(person => person.fullName)).toEqual(['Ani', 'budi 100%']);
  expect((await names({ cursor: next })).sort()).toEqual(['Hana HR', 'ÉLIA']);
});
