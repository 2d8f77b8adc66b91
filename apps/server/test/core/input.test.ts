import {
  MAX_FILE_BYTES,
  companyCalls,
  fileCalls,
  peopleCalls,
} from '@attendance/contract';
import { beforeAll, expect, test } from 'vitest';
import { UPLOADS_PER_MINUTE } from '../../src/entry/http/uploads';
import { JAKARTA, newCompany, serverForFile, setTime } from '../support';

const server = serverForFile();
let company;
beforeAll(async () => void (company = await newCompany(server)));

const pdfOf = size => Buffer.from('%PDF-1.4\n'.padEnd(size));

test.each([
  ['broken JSON', '{"name":', 400, 'invalid'],
  ['a list in place of an object', '[]', 400, 'invalid'],
  [
    'a NUL in text',
    JSON.stringify({ ...JAKARTA, name: 'a\0b' }),
    400,
    'invalid',
  ],
  [
    'a body nested 100,000 deep',
    '['.repeat(100_000) + ']'.repeat(100_000),
    400,
    'invalid',
  ],
  [
    'a body over 1 MB',
    JSON.stringify({ name: 'x'.repeat(1_100_000) }),
    413,
    'too_large',
  ],
])('%s is refused clearly', async (_, body, status, code) => {
  const init = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  };
  const response = await company.hr.fetch('/admin/branches', init);
  expect([response.status, (await response.json()).code]).toEqual([
    status,
    code,
  ]);
});

test('a refusal names the field, in the language that was asked for', async () => {
  company.hr.language = 'id-ID,id;q=0.9';
  const { body } = await company.hr.try(companyCalls.createBranch, {
    body: { ...JAKARTA, radiusM: 10 },
  });
  expect(body).toEqual({
    code: 'invalid',
    field: 'radiusM',
    message: 'radiusM: Minimal 50',
  });
});

test('a list pages through everyone once, and refuses a cursor that is not its own', async () => {
  for (let n = 0; n < 6; n++) await company.add({ fullName: 'Same Name' });
  const seen = [];
  let cursor;
  do {
    const page = await company.hr.call(peopleCalls.list, {
      query: { search: 'same n', limit: 2, cursor },
    });
    seen.push(...page.items.map(item => item.id));
    cursor = page.next;
  } while (cursor);
  expect([seen.length, new Set(seen).size]).toEqual([6, 6]);
  expect(
    (await company.hr.try(peopleCalls.list, { query: { cursor: 'junk' } }))
      .status,
  ).toBe(400);
  expect(
    (
      await company.hr.try(companyCalls.audit, {
        query: { cursor: btoa('["text"]') },
      })
    ).status,
  ).toBeLessThan(500);
});

test('a file of exactly 5 MB is stored, and one byte more is refused', async () => {
  const upload = size =>
    company.hr.try(fileCalls.upload, { files: { file: pdfOf(size) } });
  expect((await upload(MAX_FILE_BYTES)).status).toBe(201);
  expect((await upload(MAX_FILE_BYTES + 1)).body.code).toBe('too_large');
  expect((await upload(MAX_FILE_BYTES * 4)).body.code).toBe('too_large');
});

test('a JSON body over 1 MB is refused', async () => {
  const { hr } = await newCompany(server);
  const body = { address: 'x'.repeat(1024 * 1024) };
  expect(await hr.try(peopleCalls.updateProfile, { body })).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
});

test('uploads past the rate are refused until the minute is over', async () => {
  const sari = await company.hire();
  const upload = async () =>
    (
      await sari.try(fileCalls.upload, {
        files: { file: Buffer.from('no type') },
      })
    ).status;
  for (let n = 0; n < UPLOADS_PER_MINUTE; n++) await upload();
  expect(await upload()).toBe(429);
  setTime('2027-03-01 07:00');
  expect(await upload()).toBe(400);
});

test('a file that no record claims is swept after thirty days', async () => {
  const { fileRef } = await company.hr.call(fileCalls.upload, {
    files: { file: pdfOf(20) },
  });
  await server.app.jobs.start();
  setTime('2027-04-01 07:00');
  await server.app.jobs.runDue();
  await expect(server.files.get(fileRef)).rejects.toThrow();
});

test.each([
  ['Surat%20dokter.pdf', 'Surat dokter.pdf'],
  ['100%25%20sehat%20%E2%9C%93.pdf', '100% sehat ✓.pdf'],
  ['100%.pdf', '100%.pdf'],
  ['diskon 50%25.pdf', 'diskon 50%25.pdf'],
  ['100%done.pdf', '100%done.pdf'],
  ['..%2Fnote.pdf', '..%2Fnote.pdf'],
  ['a%00%0D%0Ab.pdf', 'ab.pdf'],
])('a file that is sent as %s is named %s', async (sent, name) => {
  const file = new File([pdfOf(20)], sent);
  expect(
    await company.hr.call(fileCalls.upload, { files: { file } }),
  ).toMatchObject({ name });
});
