import { faceCalls } from '@attendance/contract';
import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { newCompany, serverForFile } from '../support';
import { outcome, patient, trySelfie } from './support';

const FOLDER = new URL(
  '../../../../../shared/data/faces/london/',
  import.meta.url,
);
const server = serverForFile();

const shot = (person: string, name: string) =>
  readFileSync(new URL(`${person}_${name}.jpg`, FOLDER));
const frames = (person: string) => ({
  front: shot(person, '08'),
  turned: turn => shot(person, turn === 'left' ? '02' : '04'),
});

it('tells real people, real turns and copies apart', async ({ skip }) => {
  skip(
    !existsSync(FOLDER),
    'The Face Research Lab London photos are not part of the project, and are absent',
  );
  patient(server);
  for (const [person, other] of [
    ['001', '002'],
    ['024', '030'],
  ]) {
    const sari = await (await newCompany(server)).hire();
    await sari.call(faceCalls.enrol, {
      body: { consent: true },
      files: { photo: shot(person, '03') },
    });
    const own = frames(person);
    expect(outcome(await trySelfie(sari, 'in', frames(other)))).toBe(
      '422 face_check no_match',
    );
    expect(
      outcome(await trySelfie(sari, 'in', { ...own, turned: own.front })),
    ).toBe('422 face_check no_turn');
    expect(outcome(await trySelfie(sari, 'in', own))).toBe('valid');
    const smaller = photo => sharp(photo).resize(500).jpeg().toBuffer();
    const copy = {
      front: await smaller(own.front),
      turned: turn => smaller(own.turned(turn)),
    };
    expect(outcome(await trySelfie(sari, 'out', copy))).toBe(
      '422 face_check reused',
    );
  }
});
