import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  Id,
  InstantText,
  MAX_FILE_BYTES,
  TimeZone,
  text,
} from '../core/fields';
import { refusals } from '../core/refusals';
import { faceCalls } from '../fraud/faces';
import { Email } from '../people';
import { Punch, Turn } from '../punches';

export const PAIRING_CODE_DIGITS = 10;

export const KioskState = z.object({
  name: z.string(),
  companyName: z.string(),
  branchName: z.string(),
  timeZone: TimeZone,
  serverTime: InstantText,
  selfieRetentionDays: z.number(),
  /** From an address that HR has not trusted, its punches are held. */
  trusted: z.boolean(),
});
export type KioskState = z.output<typeof KioskState>;

const Worker = z.object({ number: text(60) });

export const KioskPunch = Worker.extend({ id: Id, challenge: text(100) });
export type KioskPunch = z.output<typeof KioskPunch>;

export const KioskReceipt = z.object({
  at: InstantText,
  /** A held one is stored, and has no type until it counts. */
  status: z.enum([...Punch.shape.status.options, 'held']),
  type: Punch.shape.type.nullable(),
  /** Only for a face that was recognised. */
  fullName: z.string().nullable(),
});
export type KioskReceipt = z.output<typeof KioskReceipt>;

export const KioskWitness = Worker.extend({
  email: Email,
  password: z.string().min(1).max(200),
});
export type KioskWitness = z.output<typeof KioskWitness>;

export const KioskEnrolment = Worker.extend({
  ...faceCalls.enrol.body.shape,
  witnessId: Id,
  ticket: text(100),
});
export type KioskEnrolment = z.output<typeof KioskEnrolment>;

/** Nobody signs in at a kiosk. After pairing, its own token is the bearer, and opens these calls alone. */
const post = { method: 'POST', access: 'public' } as const;

export const kioskCalls = endpoints({
  pair: {
    ...post,
    path: '/kiosk/pair',
    summary: "Exchange a pairing code for a kiosk's token",
    body: z.object({ code: text(30) }),
    response: z.object({ token: z.string() }),
  },
  state: {
    method: 'GET',
    access: 'public',
    path: '/kiosk/state',
    summary: "With a kiosk's token: its branch and the time",
    response: KioskState,
  },
  challenge: {
    ...post,
    path: '/kiosk/challenges',
    summary: "With a kiosk's token: the way that a worker must turn",
    body: Worker,
    response: z.object({ challenge: z.string(), turn: Turn }),
  },
  punch: {
    ...post,
    path: '/kiosk/punches',
    summary: "With a kiosk's token: clock by number and selfie",
    body: KioskPunch,
    upload: {
      files: { front: 1, turned: 1 },
      maxBytes: MAX_FILE_BYTES,
      jsonField: 'punch',
    },
    response: KioskReceipt,
    creates: true,
  },
  witness: {
    ...post,
    path: '/kiosk/witnesses',
    summary:
      "With a kiosk's token: HR or a worker's manager opens their enrolment, for 5 minutes",
    body: KioskWitness,
    response: z.object({
      fullName: z.string(),
      witnessId: Id,
      ticket: z.string(),
    }),
  },
  enrol: {
    ...post,
    path: '/kiosk/faces',
    summary: "With a kiosk's token: enrol the face of a worker who consents",
    body: KioskEnrolment,
    upload: faceCalls.enrol.upload,
    response: z.object({ awaitsHr: z.boolean() }),
    creates: true,
  },
});

export const kioskRefusals = refusals({
  not_paired: {
    status: 401,
    code: 'signed_out',
    wording: [
      'This kiosk is not paired. Ask HR for a pairing code.',
      'Kios ini belum dipasangkan. Minta kode pemasangan ke HRD.',
    ],
  },
  bad_pairing_code: {
    wording: [
      'That code is wrong, used or too old. Ask HR for a new one.',
      'Kode itu salah, sudah dipakai, atau kedaluwarsa. Minta kode baru ke HRD.',
    ],
  },
  unknown_number: {
    wording: [
      'Nobody with that number works here today. Check it, or ask HR.',
      'Tidak ada karyawan dengan nomor itu di sini hari ini. Periksa lagi, atau hubungi HRD.',
    ],
  },
  took_too_long: {
    code: 'bad_proof',
    wording: [
      'That took too long. Start again.',
      'Waktunya habis. Mulai lagi dari awal.',
    ],
  },
  wrong_witness: {
    status: 403,
    code: 'forbidden',
    wording: [
      "Only HR or this worker's manager can enrol them. Check the email and password.",
      'Hanya HRD atau atasan karyawan ini yang dapat mendaftarkannya. Periksa email dan kata sandi.',
    ],
  },
  untrusted_address: {
    wording: [
      "HR must first trust this kiosk's new address.",
      'HRD perlu memercayai alamat baru kios ini lebih dulu.',
    ],
  },
});
