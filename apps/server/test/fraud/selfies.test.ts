import {
  companyCalls,
  faceCalls,
  fileCalls,
  punchCalls,
} from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  eraseFaceData,
  purgeSelfies,
} from '../../src/features/clocking/faces/erasure';
import { enrolAtKiosk } from '../../src/features/clocking/faces/enrolment';
import { loadPerson } from '../../src/organisation/people/person';
import { pruneSignals } from '../../src/features/clocking/fraud/pruning';
import { newCompany, serverForFile, setTime } from '../support';
import {
  COLLEAGUE,
  LOOKALIKE,
  casesOf,
  enrol,
  onAnotherPhone,
  outcome,
  patient,
  portrait,
  reasonsSeenBy,
  review,
  selfieOf,
  trySelfie,
} from './support';

const server = serverForFile();
beforeAll(() => patient(server));

async function atWork() {
  const company = await newCompany(server, { now: '2027-03-01 08:00' });
  return { ...company, sari: await company.hire() };
}

const blank = (width = 480, height = 640) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });
const download = (actor, fileRef) =>
  actor.try(fileCalls.download, { params: { fileRef } });
const tryEnrol = (actor, photo, body = { consent: true }) =>
  actor.try(faceCalls.enrol, { body, files: { photo } });

describe('enrolment', () => {
  it('needs consent and one to three photos of one face', async () => {
    const { sari } = await atWork();
    const photo = await portrait();
    const pair = await blank(960, 640)
      .composite([
        { input: photo, left: 0, top: 0 },
        { input: await portrait(COLLEAGUE), left: 480, top: 0 },
      ])
      .jpeg()
      .toBuffer();
    expect(outcome(await trySelfie(sari, 'in'))).toBe('422 face_not_enrolled');
    expect(outcome(await tryEnrol(sari, photo, {}))).toBe('400 invalid');
    expect(outcome(await tryEnrol(sari, photo, { consent: false }))).toBe(
      '400 invalid',
    );
    expect(outcome(await tryEnrol(sari, []))).toBe('400 invalid');
    expect(outcome(await tryEnrol(sari, Array(4).fill(photo)))).toBe(
      '400 invalid',
    );
    expect(outcome(await tryEnrol(sari, await blank().jpeg().toBuffer()))).toBe(
      '422 face_check no_face',
    );
    expect(outcome(await tryEnrol(sari, pair))).toBe(
      '422 face_check many_faces',
    );
    expect(await tryEnrol(sari, [photo, await portrait()])).toMatchObject({
      status: 201,
      body: {
        state: 'enrolled',
        consentAt: expect.stringContaining('2027-03-01'),
      },
    });
    expect(outcome(await trySelfie(sari, 'in', { front: photo }))).toBe(
      '422 face_check reused',
    );
    expect(outcome(await trySelfie(sari, 'in'))).toBe('valid');
  });

  it('is erased with consent, and needs HR to begin again', async () => {
    const { sari, hr } = await atWork();
    const { photoRef } = await enrol(sari);
    const again = async () => (await tryEnrol(sari, await portrait())).status;
    expect(await again()).toBe(409);
    expect(await sari.call(faceCalls.withdraw)).toMatchObject({
      state: 'withdrawn',
      photoRef: null,
    });
    expect((await download(hr, photoRef)).status).toBe(404);
    expect(outcome(await trySelfie(sari, 'in'))).toBe(
      '422 face_not_enrolled consent_withdrawn',
    );
    expect(await again()).toBe(409);
    await hr.call(faceCalls.reset, { params: { id: sari.id } });
    expect(await again()).toBe(201);
  });

  it('needs HR also after photo-only selfies, so that a password cannot add a face', async () => {
    const { sari, hr } = await atWork();
    const params = { id: sari.id };
    await hr.call(faceCalls.reset, { params, body: { photoOnly: true } });
    const again = async () => (await tryEnrol(sari, await portrait())).status;
    expect(await again()).toBe(409);
    expect((await sari.call(faceCalls.withdraw)).state).toBe('photo_only');
    expect(await again()).toBe(409);
    await hr.call(faceCalls.reset, { params });
    expect(await again()).toBe(201);
  });

  it('by a manager vouches for no phone until HR confirms it, which clears the punches that waited', async () => {
    const { hr, hire, companyId } = await atWork();
    const manager = await hire({ role: 'approver', fullName: 'Made' });
    const sari = await hire({ managerId: manager.id });
    const { person } = await loadPerson(server.db.read, companyId, sari.id);
    const photo = { name: '', bytes: await portrait() };
    const { services, faces } = server.app;
    await enrolAtKiosk(
      services,
      faces,
      { by: manager.employee, person },
      [photo],
      Date.now(),
    );
    expect(outcome(await trySelfie(sari, 'in'))).toBe(
      'flagged enrolment_unconfirmed',
    );
    const next = await onAnotherPhone(sari);
    await trySelfie(next, 'out');
    expect((await hr.call(faceCalls.toConfirm)).items).toMatchObject([
      { employeeId: sari.id, enrolledByName: 'Made' },
    ]);
    await hr.call(faceCalls.confirm, { params: { id: sari.id } });
    expect(await casesOf(hr)).toMatchObject([
      { status: 'flagged', flags: ['new_device'] },
      { status: 'valid', flags: [] },
    ]);
    expect(outcome(await trySelfie(next, 'in'))).toBe('valid');
  });

  it('ends with a deletion request only for someone who had consented', async () => {
    const { sari, hr, hire, companyId } = await atWork();
    const [never, photoOnly] = [await hire(), await hire()];
    await enrol(sari);
    await hr.call(faceCalls.reset, {
      params: { id: photoOnly.id },
      body: { photoOnly: true },
    });
    const states = [];
    for (const person of [sari, never, photoOnly]) {
      await server.db.write({ companyId }, tx =>
        eraseFaceData(tx, { id: person.id, companyId }),
      );
      states.push((await person.call(faceCalls.read)).state);
    }
    expect(states).toEqual(['withdrawn', 'none', 'photo_only']);
  });

  it('can be waived by HR, and those selfies make no template and vouch for no phone', async () => {
    const { sari, hr } = await atWork();
    await hr.call(faceCalls.reset, {
      params: { id: sari.id },
      body: { photoOnly: true },
    });
    expect(
      outcome(await trySelfie(sari, 'in', { turned: await portrait() })),
    ).toBe('422 face_check no_turn');
    expect(outcome(await trySelfie(sari, 'in'))).toBe('valid');
    expect(outcome(await trySelfie(await onAnotherPhone(sari), 'out'))).toBe(
      'flagged new_device',
    );
    const face = await server.db.read
      .selectFrom('faces')
      .selectAll()
      .where('employeeId', '=', sari.id)
      .executeTakeFirst();
    expect(face.template).toBeNull();
  });
});

describe('a selfie punch', () => {
  it('is saved at the third failure only within ten minutes, and the count then starts again', async () => {
    const { sari } = await atWork();
    await enrol(sari);
    let size = 100;
    const fail = async type => {
      const frame = () => blank(size++, 100).jpeg().toBuffer();
      return outcome(
        await trySelfie(sari, type, { front: frame, turned: frame }),
      );
    };
    const refused = '422 face_check no_face';
    expect([await fail('in'), await fail('in')]).toEqual([refused, refused]);
    setTime('2027-03-01 08:11');
    expect([await fail('in'), await fail('in'), await fail('in')]).toEqual([
      refused,
      refused,
      'flagged face_check',
    ]);
    expect(await fail('out')).toBe(refused);
  });

  it('is never saved from the two photos of a refused try, under any id or by anyone', async () => {
    const { sari, hr, hire } = await atWork();
    const budi = await hire();
    await enrol(sari);
    await enrol(budi, COLLEAGUE);
    const { files } = await selfieOf(sari, 'in', { person: COLLEAGUE });
    const reused = '422 face_check reused';
    expect(outcome(await trySelfie(sari, 'in', files))).toBe(
      '422 face_check no_match',
    );
    for (const again of [files, files])
      expect(outcome(await trySelfie(sari, 'in', again))).toBe(reused);
    expect(outcome(await trySelfie(budi, 'in', files))).toBe(reused);
    expect(await casesOf(hr)).toEqual([]);
  });

  it('repeats its refusal to a phone that missed it, which spends no try', async () => {
    const { sari, hr } = await atWork();
    await enrol(sari);
    const selfie = await selfieOf(sari, 'in', { person: COLLEAGUE });
    const { id } = selfie.body;
    const refused = '422 face_check no_match';
    const send = async () => outcome(await sari.try(punchCalls.create, selfie));
    const retake = async () =>
      outcome(await trySelfie(sari, 'in', { id, person: COLLEAGUE }));
    expect(await Promise.all([send(), send()])).toEqual([refused, refused]);
    expect([await send(), await retake(), await send()]).toEqual(
      Array(3).fill(refused),
    );
    expect(await reasonsSeenBy(hr)).toEqual(['no_match', 'no_match']);
    expect(await retake()).toBe('flagged face_check');
  });

  it('may keep one photo of a refused try, and that counts as a try', async () => {
    const { sari, hr } = await atWork();
    await enrol(sari);
    const [id, front] = [randomUUID(), await portrait()];
    const attempt = async frames =>
      outcome(await trySelfie(sari, 'in', { id, ...frames }));
    expect([
      await attempt({ front, turned: front }),
      await attempt({ person: COLLEAGUE, turned: front }),
      await attempt({ front }),
    ]).toEqual(['422 face_check no_turn', '422 face_check no_match', 'valid']);
    expect(await reasonsSeenBy(hr)).toEqual(['no_turn', 'no_match']);
    expect(outcome(await trySelfie(sari, 'out', { front }))).toBe(
      '422 face_check reused',
    );
  });

  it('keeps the rules first, and is stored once when sent twice', async () => {
    const { sari, hr } = await atWork();
    await enrol(sari);
    expect(
      outcome(await trySelfie(sari, 'in', { metres: 500, person: COLLEAGUE })),
    ).toBe('422 outside_radius');
    expect(outcome(await trySelfie(sari, 'in', { challenge: '1.a' }))).toBe(
      '422 bad_proof',
    );
    const selfie = await selfieOf(sari, 'in');
    const { body } = await sari.try(punchCalls.create, {
      ...selfie,
      files: { front: selfie.files.front },
    });
    expect(body).toMatchObject({ code: 'invalid', field: 'turned' });
    const answers = await Promise.all(
      [1, 2].map(() => sari.try(punchCalls.create, selfie)),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 201]);
    expect(await casesOf(hr)).toHaveLength(1);
  });

  it('vouches for a new finger and for a new phone', async () => {
    const { sari } = await atWork();
    await sari.registerKey();
    await enrol(sari);
    await sari.registerKey();
    expect(outcome(await sari.tryClock('in'))).toBe('flagged new_device');
    expect(outcome(await trySelfie(sari, 'out'))).toBe('valid');
    expect(outcome(await sari.tryClock('in'))).toBe('valid');
    const next = await onAnotherPhone(sari);
    expect((await next.call(punchCalls.today)).proof).toEqual({
      publicKey: null,
      trusted: false,
      selfieVouches: true,
      face: 'enrolled',
    });
    expect(outcome(await trySelfie(next, 'out'))).toBe('valid');
    expect(outcome(await next.tryClock('in'))).toBe('valid');
  });

  it('does not vouch with a face that was enrolled on the new phone itself', async () => {
    const { sari } = await atWork();
    await sari.registerKey();
    const next = await onAnotherPhone(sari);
    await enrol(next);
    expect(await next.registerKey()).toMatchObject({
      trusted: false,
      selfieVouches: false,
    });
    expect(outcome(await trySelfie(next, 'in'))).toBe('flagged new_device');
  });

  it('by a lookalike is refused once they are enrolled at the same branch', async () => {
    const { sari, hire } = await atWork();
    await enrol(sari);
    const phone = await onAnotherPhone(sari);
    const byLookalike = async type =>
      outcome(await trySelfie(phone, type, { person: LOOKALIKE }));
    expect(await byLookalike('in')).toBe('valid');
    await enrol(await hire(), LOOKALIKE);
    expect(await byLookalike('out')).toBe('422 face_check no_match');
    expect(outcome(await trySelfie(phone, 'out'))).toBe('valid');
  });

  it('by a lookalike from another branch is refused where they may clock too', async () => {
    const { sari, hr, hire, branch } = await atWork();
    const { id: branchId } = await hr.call(companyCalls.createBranch, {
      body: { ...branch, id: randomUUID(), name: 'Bekasi', lng: 107 },
    });
    await enrol(sari);
    await enrol(
      await hire({ branchId, extraBranchIds: [branch.id] }),
      LOOKALIKE,
    );
    expect(outcome(await trySelfie(sari, 'in', { person: LOOKALIKE }))).toBe(
      '422 face_check no_match',
    );
  });

  it('that fails in the dark or behind a mask is told so, and the third is still saved', async () => {
    const { sari, hr } = await atWork();
    await enrol(sari);
    const mask = Buffer.from(
      '<svg width="480" height="640"><rect x="140" y="335" width="200" height="130" rx="50" fill="#9cc7e4"/></svg>',
    );
    const masked = image => image.composite([{ input: mask }]);
    const fail = async edit => {
      const front = await edit(sharp(await portrait(COLLEAGUE)))
        .jpeg()
        .toBuffer();
      return outcome(await trySelfie(sari, 'in', { front }));
    };
    expect([
      await fail(image => image.linear(0.25, 0)),
      await fail(masked),
      await fail(masked),
    ]).toEqual([
      '422 face_check too_dark',
      '422 face_check masked',
      'flagged face_check',
    ]);
    expect(await casesOf(hr)).toMatchObject([{ faceFault: 'masked' }]);
  });

  it('teaches the template only from a trusted phone, and a void takes the lesson back', async () => {
    const { sari, hr } = await atWork();
    await enrol(sari);
    const next = await onAnotherPhone(sari);
    const learned = async () =>
      (
        await server.db.read
          .selectFrom('faces')
          .select('learned')
          .where('employeeId', '=', sari.id)
          .executeTakeFirst()
      ).learned;
    await trySelfie(next, 'in');
    expect(await learned()).toBeNull();
    const { body: punch } = await trySelfie(next, 'out');
    expect(await learned()).not.toBeNull();
    await review(hr, punch, 'void', 'Someone else');
    expect(await learned()).toBeNull();
  });

  it('refuses hostile images and goes on working', async () => {
    const { sari } = await atWork();
    await enrol(sari);
    const hostile = [
      Buffer.from('not a photo'),
      Buffer.alloc(0),
      (await portrait()).subarray(0, 600),
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      await blank(6000, 6000).png().toBuffer(),
    ];
    for (const front of hostile) {
      expect(outcome(await trySelfie(sari, 'in', { front }))).toBe(
        '422 face_check unreadable',
      );
    }
    const [dot, thread] = [
      await blank(1, 1).png().toBuffer(),
      await blank(1, 9000).toColourspace('cmyk').jpeg().toBuffer(),
    ];
    expect(
      outcome(await trySelfie(sari, 'in', { front: dot, turned: thread })),
    ).toBe('422 face_check no_face');
    const grey = await sharp(await portrait())
      .toColourspace('b-w')
      .jpeg()
      .toBuffer();
    expect((await tryEnrol(await (await atWork()).hire(), grey)).status).toBe(
      201,
    );
    expect(outcome(await trySelfie(sari, 'in'))).toBe('valid');
  });
});

describe('a stored selfie', () => {
  it('is upright, has no EXIF, and is served to its owner and HR alone', async () => {
    const { hr, hire, sari: colleague } = await atWork();
    const manager = await hire({ role: 'approver' });
    const sari = await hire({ managerId: manager.id });
    const { photoRef } = await enrol(sari);
    const sideways = await sharp(await portrait())
      .rotate(-90)
      .toBuffer();
    const front = await sharp(sideways)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Model: 'Phone' } })
      .jpeg()
      .toBuffer();
    const { body: punch } = await trySelfie(sari, 'in', { front });
    expect(punch.status).toBe('valid');
    const { exif, width, height } = await sharp(
      (await download(sari, punch.selfieRef)).body,
    ).metadata();
    expect([exif, width, height]).toEqual([undefined, 480, 640]);
    const { hr: stranger } = await newCompany(server);
    for (const fileRef of [punch.selfieRef, photoRef]) {
      const answers = await Promise.all(
        [hr, manager, colleague, stranger].map(actor =>
          download(actor, fileRef),
        ),
      );
      expect(answers.map(answer => answer.status)).toEqual([
        200, 403, 403, 404,
      ]);
    }
  });

  it('of a refused try is forgotten with its attempt', async () => {
    const { sari } = await atWork();
    await enrol(sari);
    await trySelfie(sari, 'in', { person: COLLEAGUE });
    const { body: punch } = await trySelfie(sari, 'in');
    setTime('2027-09-01 08:00');
    await pruneSignals(server.db, Date.now());
    const remembered = await server.db.read
      .selectFrom('usedPhotos')
      .select('punchId')
      .where('employeeId', '=', sari.id)
      .execute();
    expect(new Set(remembered.map(({ punchId }) => punchId))).toEqual(
      new Set([null, punch.id]),
    );
  });

  it('is purged with its dates, or erased with its owner, while the punch stays', async () => {
    const { sari, hr, companyId } = await atWork();
    const { photoRef } = await enrol(sari);
    await trySelfie(sari, 'in', { person: COLLEAGUE });
    await trySelfie(sari, 'in');
    setTime('2027-03-02 08:00');
    await trySelfie(sari, 'in');
    const kept = async () => {
      const files = await server.db.read
        .selectFrom('files')
        .select('id')
        .where('ownerId', '=', sari.id)
        .where('discardAt', 'is', null)
        .execute();
      return files.map(file => file.id).sort();
    };
    expect(await kept()).toHaveLength(6);

    await purgeSelfies(server.app.services, companyId, {
      from: '2027-02-01',
      to: '2027-03-01',
    });
    const [second, first] = await casesOf(hr);
    expect(first).toMatchObject({
      status: 'valid',
      selfieRef: null,
      turnedRef: null,
    });
    expect(await kept()).toEqual(
      [photoRef, second.selfieRef, second.turnedRef].sort(),
    );

    await server.db.write({ companyId }, tx =>
      eraseFaceData(tx, { id: sari.id, companyId }),
    );
    expect(await kept()).toEqual([]);
    const prints = await server.db.read
      .selectFrom('usedPhotos')
      .select('detail')
      .where('employeeId', '=', sari.id)
      .execute();
    expect(prints.filter(print => print.detail)).toEqual([]);
    expect(await casesOf(hr)).toMatchObject([
      { selfieRef: null, enrolledRef: null },
      { selfieRef: null },
    ]);
  });
});
