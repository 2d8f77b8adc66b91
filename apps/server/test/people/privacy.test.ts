import {
  companyCalls,
  documentCalls,
  educationCalls,
  faceCalls,
  fileCalls,
  noticeCalls,
  peopleCalls,
  privacyCalls,
  requestCalls,
  supportCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { saveFace } from '../../src/features/clocking/faces/queries';
import { saveFile, sweepFiles } from '../../src/organisation/files/service';
import { newCompany, serverForFile, setTime } from '../support';
import { PDF, SCHOOLING, pdf } from './samples';

const server = serverForFile();

const PERSONAL = {
  phoneNumber: '+6281234567890',
  birthDate: '1990-08-05',
  nationalId: '3201014508900001',
  address: 'Jl. Melati 7',
};

/** Someone with one of everything, who worked on 1 March. */
async function fullRecord({ hire, companyId }) {
  setTime('2027-03-01 08:25');
  const person = await hire(PERSONAL);
  await person.clock('in');
  setTime('2027-03-01 17:05');
  await person.clock('out');
  await person.call(educationCalls.create, { body: SCHOOLING });
  await person.call(supportCalls.send, { body: { text: 'Halo' } });
  const uploads = [
    documentCalls.upload,
    fileCalls.upload,
    fileCalls.upload,
  ].map(upload => person.call(upload, { files: { file: pdf() } }));
  const fileRefs = (await Promise.all(uploads)).map(file => file.fileRef);
  const request = await person.call(requestCalls.create, {
    body: {
      id: randomUUID(),
      type: 'sick',
      start: '2027-03-03',
      end: '2027-03-04',
      reason: 'Demam tinggi sejak pagi',
      attachmentRef: fileRefs[1],
    },
  });
  const photo = await saveFile(server.app.services, person.employee, 'face', {
    name: 'face',
    bytes: PDF,
  });
  await server.db.write({ companyId }, tx =>
    saveFace(tx, {
      companyId,
      employeeId: person.id,
      state: 'enrolled',
      template: 'the-template',
      photoRef: photo.id,
      deviceId: person.deviceId,
      consentAt: Date.now(),
      withdrawnAt: null,
    }),
  );
  return { person, request, fileRefs: [...fileRefs, photo.id] };
}

test("the download holds one's own data, and no secret or anybody else's", async () => {
  const company = await newCompany(server);
  const [{ person }, other] = [
    await fullRecord(company),
    await fullRecord(company),
  ];
  const { body, headers } = await person.try(privacyCalls.download);

  expect(headers.get('content-disposition')).toContain('my-data.json');
  expect(body).toMatchObject({
    employee: PERSONAL,
    education: [SCHOOLING],
    documents: [{ name: 'ijazah.pdf' }],
    punches: [
      { lat: expect.any(Number), at: expect.stringMatching(/^2027-03-01T/) },
      {},
    ],
    requests: [{ reason: 'Demam tinggi sejak pagi' }],
    faces: [{ state: 'enrolled' }],
    supportMessages: [{ text: 'Halo' }],
    history: [{ action: 'employee.create' }],
  });
  expect(JSON.stringify(body)).not.toMatch(
    new RegExp(`${other.person.id}|the-template|argon2|tokenHash`),
  );
});

test('a person has one open deletion request, of which HR is told, and may withdraw it', async () => {
  const { hr, hire } = await newCompany(server);
  const sari = await hire({ fullName: 'Sari' });
  const [first, again] = [
    await sari.try(privacyCalls.requestDeletion),
    await sari.try(privacyCalls.requestDeletion),
  ];
  expect([first.status, again.status, again.body]).toEqual([
    201,
    200,
    first.body,
  ]);
  expect((await hr.call(noticeCalls.list)).items).toMatchObject([
    { code: 'deletion_requested', values: { name: 'Sari' } },
  ]);
  expect(
    (await hr.call(privacyCalls.deletions, { query: { status: 'open' } }))
      .items,
  ).toEqual([first.body]);

  const params = { id: first.body.id };
  await sari.call(privacyCalls.withdrawDeletion, { params });
  expect(await sari.call(privacyCalls.read)).toEqual({
    selfieRetentionDays: 90,
    deletion: null,
  });
  expect((await hr.try(privacyCalls.completeDeletion, { params })).status).toBe(
    404,
  );
});

test('completing it erases personal data and files, and keeps what payroll needs', async () => {
  const company = await newCompany(server);
  const { hr } = company;
  const [{ person, request, fileRefs }, other] = [
    await fullRecord(company),
    await fullRecord(company),
  ];
  const { id } = await person.call(privacyCalls.requestDeletion);
  expect(
    await hr.call(privacyCalls.completeDeletion, { params: { id } }),
  ).toMatchObject({ status: 'done' });

  expect(await person.call(peopleCalls.profile)).toMatchObject({
    phoneNumber: null,
    birthDate: null,
    nationalId: null,
    address: null,
  });
  expect(await person.call(privacyCalls.download)).toMatchObject({
    education: [],
    documents: [],
    supportMessages: [],
  });
  expect(await person.call(faceCalls.read)).toMatchObject({
    state: 'withdrawn',
    photoRef: null,
  });
  expect(
    await person.call(requestCalls.read, { params: { id: request.id } }),
  ).toMatchObject({ status: 'pending', attachmentRef: null });
  await sweepFiles(server.app.services);
  for (const fileRef of fileRefs)
    await expect(server.files.get(fileRef)).rejects.toThrow();
  for (const fileRef of other.fileRefs)
    expect(await server.files.get(fileRef)).toEqual(PDF);

  expect(await company.summary(person)).toMatchObject({
    presentDays: 1,
    lateMinutes: 15,
  });
  expect(await other.person.call(peopleCalls.profile)).toMatchObject(PERSONAL);
  expect((await hr.call(supportCalls.inbox)).items).toMatchObject([
    { employeeId: other.person.id },
  ]);
  expect((await person.call(noticeCalls.list)).items[0].code).toBe(
    'deletion_done',
  );
  expect((await hr.call(companyCalls.audit)).items[0]).toMatchObject({
    action: 'deletion.complete',
    subjectId: person.id,
  });
});

test('a request that is done never erases what was added since', async () => {
  const { hr, hire } = await newCompany(server);
  const sari = await hire();
  const params = { id: (await sari.call(privacyCalls.requestDeletion)).id };
  await hr.call(privacyCalls.completeDeletion, { params });
  await sari.call(peopleCalls.updateProfile, { body: PERSONAL });
  expect((await hr.try(privacyCalls.completeDeletion, { params })).status).toBe(
    409,
  );
  expect(await sari.call(peopleCalls.profile)).toMatchObject(PERSONAL);
  expect((await sari.try(privacyCalls.requestDeletion)).status).toBe(201);
});
