import {
  MAX_EDUCATION_ENTRIES,
  MAX_FILE_BYTES,
  documentCalls,
  educationCalls,
  fileCalls,
} from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { sweepFiles } from '../../src/organisation/files/service';
import { newCompany, serverForFile, setTime } from '../support';
import { PDF, SCHOOLING, pdf } from './samples';

const server = serverForFile();

describe('education', () => {
  test('is added, changed and deleted by its owner, and read by HR', async () => {
    const { hr, hire } = await newCompany(server);
    const sari = await hire();
    const school = await sari.call(educationCalls.create, {
      body: { level: 'sltp', institution: 'SMP 1', startYear: 2009 },
    });
    expect(school).toMatchObject({ level: 'SMP', major: null, endYear: null });
    const { id } = await sari.call(educationCalls.create, { body: SCHOOLING });
    await sari.call(educationCalls.update, {
      params: { id },
      body: { ...SCHOOLING, level: 'D-IV' },
    });

    expect(
      (await hr.call(educationCalls.list, { query: { employeeId: sari.id } }))
        .items,
    ).toMatchObject([{ id, level: 'D4' }, school]);
    await sari.call(educationCalls.remove, { params: { id } });
    expect((await sari.call(educationCalls.list)).items).toEqual([school]);
  });

  test('refuses an unknown level and reversed years', async () => {
    const { hr } = await newCompany(server);
    for (const wrong of [{ level: 'S9' }, { endYear: 2014 }]) {
      expect(
        (
          await hr.try(educationCalls.create, {
            body: { ...SCHOOLING, ...wrong },
          })
        ).body,
      ).toMatchObject({ code: 'invalid', field: Object.keys(wrong)[0] });
    }
  });

  test('stops at its limit, where an entry can still be changed', async () => {
    const { hr } = await newCompany(server);
    const answers = await Promise.all(
      Array.from({ length: MAX_EDUCATION_ENTRIES + 1 }, () =>
        hr.try(educationCalls.create, { body: SCHOOLING }),
      ),
    );
    expect(
      answers.filter(answer => answer.body.code === 'education_limit'),
    ).toHaveLength(1);
    const [{ id }] = (await hr.call(educationCalls.list)).items;
    expect(
      (await hr.try(educationCalls.update, { params: { id }, body: SCHOOLING }))
        .status,
    ).toBe(200);
  });
});

describe('a document', () => {
  test('is kept for good, for its owner and HR but not the manager', async () => {
    const { hr, hire } = await newCompany(server);
    const budi = await hire({ role: 'approver' });
    const sari = await hire({ managerId: budi.id });
    const document = await sari.call(documentCalls.upload, {
      files: { file: pdf() },
    });
    expect(document).toMatchObject({
      name: 'ijazah.pdf',
      mime: 'application/pdf',
      sizeBytes: PDF.length,
      employeeId: sari.id,
    });

    setTime('2027-05-01 06:00');
    await sweepFiles(server.app.services);
    const params = { fileRef: document.fileRef };
    expect(await sari.call(fileCalls.download, { params })).toEqual(PDF);
    expect(await hr.call(fileCalls.download, { params })).toEqual(PDF);
    expect((await budi.try(fileCalls.download, { params })).status).toBe(403);
    expect(
      (await budi.try(documentCalls.list, { query: { employeeId: sari.id } }))
        .status,
    ).toBe(403);
  });

  test("is added to an employee's record by HR, and by nobody else", async () => {
    const { hr, hire } = await newCompany(server);
    const [sari, colleague] = [await hire(), await hire()];
    const input = {
      body: { employeeId: sari.id, name: 'Kontrak kerja' },
      files: { file: pdf() },
    };
    expect((await colleague.try(documentCalls.upload, input)).status).toBe(403);
    const document = await hr.call(documentCalls.upload, input);
    expect((await sari.call(documentCalls.list)).items).toEqual([
      { ...document, name: 'Kontrak kerja' },
    ]);
    expect(
      await sari.call(fileCalls.download, {
        params: { fileRef: document.fileRef },
      }),
    ).toEqual(PDF);
  });

  test('is a photo or PDF by its content, of up to 5 MB', async () => {
    const { hr } = await newCompany(server);
    const upload = async file =>
      (await hr.try(documentCalls.upload, { files: file ? { file } : {} }))
        .status;
    const ofSize = size => pdf('scan.pdf', Buffer.concat([PDF], size));
    expect(
      await upload(pdf('page.pdf', Buffer.from('<html>not a PDF</html>'))),
    ).toBe(400);
    expect(await upload(undefined)).toBe(400);
    expect(await upload(ofSize(MAX_FILE_BYTES + 1))).toBe(413);
    expect(await upload(ofSize(MAX_FILE_BYTES))).toBe(201);
    expect((await hr.call(documentCalls.list)).items).toHaveLength(1);
  });

  test('takes its bytes with it when deleted', async () => {
    const sari = await (await newCompany(server)).hire();
    const { id, fileRef } = await sari.call(documentCalls.upload, {
      files: { file: pdf() },
    });
    await sari.call(documentCalls.remove, { params: { id } });
    expect((await sari.call(documentCalls.list)).items).toEqual([]);
    expect(
      (await sari.try(fileCalls.download, { params: { fileRef } })).status,
    ).toBe(404);
    await sweepFiles(server.app.services);
    await expect(server.files.get(fileRef)).rejects.toThrow();
  });
});
