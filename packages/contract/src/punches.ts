import {
  distanceM,
  zoneLabel,
  type Fix,
  type PunchAttempt,
  type Zone,
} from '@attendance/rules';
import { z } from 'zod';
import { Branch } from './company';
import { endpoints } from './core/endpoint';
import {
  ById,
  DateText,
  Id,
  InstantText,
  Latitude,
  Longitude,
  MAX_FILE_BYTES,
  TimeZone,
  optionalText,
} from './core/fields';
import { refusals } from './core/refusals';
import type { WordingValues } from './core/wording';
import { DayView } from './days';
import { Shift } from './roster';

export const PunchType = z.enum(['in', 'out']);
export const PunchStatus = z.enum(['valid', 'flagged', 'voided']);
export const AppMethod = z.enum(['fingerprint', 'face', 'selfie']);
export type AppMethod = z.output<typeof AppMethod>;
export const Turn = z.enum(['left', 'right']);
export type Turn = z.output<typeof Turn>;

export { DEVICE_HINTS, type DeviceHint } from '@attendance/rules';

/** `withdrawn` needs HR before enrolling again; `photo_only` takes selfies with no template. */
export const FaceState = z.enum([
  'none',
  'enrolled',
  'withdrawn',
  'photo_only',
]);
export type FaceState = z.output<typeof FaceState>;

const SentFix = z.object({
  lat: Latitude,
  lng: Longitude,
  accuracyM: z.number().min(0).max(10_000_000),
  fixTime: InstantText,
});

export const NewPunch = SentFix.extend({
  id: z.guid(),
  type: PunchType,
  method: AppMethod,
  deviceTime: InstantText,
  deviceTz: z.string().max(100),
  mockDetected: z.boolean(),
  fieldDuty: z.boolean(),
  challenge: z.string().max(200),
  signature: z.string().max(2000).optional(),
  note: optionalText(500),
  previousFix: SentFix.nullable().optional(),
  hints: z.array(z.string().max(50)).max(20).optional(),
  /** Lets an out be stored on a day with no in. It is filed as a correction, under the punch's id. */
  correction: z.object({ inAt: InstantText, reason: z.string() }).optional(),
});
export type NewPunch = z.output<typeof NewPunch>;

export const NewKey = z.object({
  publicKey: z.string().min(1).max(2000),
  /** Android's certificates for the key as base64 DER, its own first. */
  attestation: z.array(z.string().max(12_000)).max(8).optional(),
});
export type NewKey = z.output<typeof NewKey>;

const Proof = z.object({
  /** The key that this phone has registered for this person. */
  publicKey: z.string().nullable(),
  /** False while punches from this phone or key are flagged `new_device`. */
  trusted: z.boolean(),
  /** Whether a matching selfie makes them trusted. If not, HR must accept a punch. */
  selfieVouches: z.boolean(),
  face: FaceState,
});

const SIGNED_FIELDS = [
  'challenge',
  'id',
  'type',
  'lat',
  'lng',
  'accuracyM',
  'fixTime',
  'deviceTime',
  'deviceTz',
  'mockDetected',
  'fieldDuty',
] as const;

/** The text that the phone's biometric key signs. */
export function signedText(
  punch: Pick<NewPunch, (typeof SIGNED_FIELDS)[number]>,
): string {
  return SIGNED_FIELDS.map(field => punch[field]).join('|');
}

export const Punch = z.object({
  id: Id,
  employeeId: Id,
  branchId: Id.nullable(),
  type: PunchType,
  /** The time that counts: the server's for the app, the terminal's for a scan. */
  at: InstantText,
  workDate: DateText,
  /** The zone in which to show `at`. */
  timeZone: TimeZone,
  deviceTime: InstantText,
  serverTime: InstantText,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  deviceTz: z.string(),
  method: z.enum([...AppMethod.options, 'terminal']),
  selfieRef: z.string().nullable(),
  fieldDuty: z.boolean(),
  note: z.string().nullable(),
  mockDetected: z.boolean(),
  status: PunchStatus,
  flags: z.array(z.string()),
  source: z.enum(['app', 'terminal']),
  deviceId: z.string(),
  reviewedAt: InstantText.nullable(),
  reviewReason: z.string().nullable(),
});
export type Punch = z.output<typeof Punch>;

export const Today = z.object({
  serverTime: InstantText,
  next: PunchType,
  /** What the sequence accepts now. It holds `next`. */
  allowed: z.array(PunchType),
  /** The shift is mostly over with no punch, so an out may come with a `correction`. */
  missedIn: z.boolean(),
  workDate: DateText,
  monthLocked: z.boolean(),
  employed: z.boolean(),
  tripZone: TimeZone.nullable(),
  /** Why field duty needs no review on this date, if it needs none. */
  placeApprovedBy: z.enum(['trip', 'field_worker']).nullable(),
  shift: Shift.extend({
    startsAt: InstantText,
    endsAt: InstantText,
  }).nullable(),
  holiday: z.string().nullable(),
  day: DayView,
  /** The last few days that lack an in or an out, newest first. */
  incompleteDays: z.array(DayView),
  branch: Branch.nullable(),
  extraBranches: z.array(Branch),
  lastPunch: Punch.nullable(),
  challenge: z.string(),
  turn: Turn,
  proof: Proof,
});
export type Today = z.output<typeof Today>;

export const punchRefusals = refusals({
  month_locked: {
    wording: [
      'This month is closed, so clocking in it has stopped. Ask HR.',
      'Periode ini sudah ditutup, jadi absen dihentikan. Hubungi HRD.',
    ],
  },
  not_employed: {
    wording: [
      'This date is outside your employment, so a punch would not count. If that is wrong, ask HR to check your first and last working dates.',
      'Tanggal ini di luar masa kerja Anda, jadi absen tidak akan dihitung. Jika keliru, minta HRD memeriksa tanggal masuk dan tanggal kerja terakhir Anda.',
    ],
  },
  mock: {
    wording: [
      'Location could not be verified',
      'Lokasi tidak dapat diverifikasi',
    ],
  },
  timezone: {
    wording: [
      "Your phone's time zone is {{deviceTz}}, but this branch uses {{branchTz}}. Choose the branch's zone in your phone's settings, or ask for a trip if you work in another zone.",
      'Zona waktu ponsel Anda {{deviceTz}}, sedangkan cabang ini memakai {{branchTz}}. Pilih zona cabang di pengaturan ponsel, atau ajukan dinas luar jika Anda bekerja di zona lain.',
    ],
  },
  trip_zone: {
    code: 'timezone',
    wording: [
      "Your phone's time zone is {{deviceTz}}, but your trip uses {{tripTz}}. Choose the trip's zone in your phone's settings.",
      'Zona waktu ponsel Anda {{deviceTz}}, sedangkan dinas luar Anda memakai {{tripTz}}. Pilih zona itu di pengaturan ponsel.',
    ],
  },
  clock_skew: {
    code: 'timezone',
    wording: [
      "Your phone's clock is more than 5 minutes off. Turn on automatic date and time in your phone's settings.",
      'Jam ponsel Anda selisih lebih dari 5 menit. Aktifkan tanggal dan waktu otomatis di pengaturan ponsel.',
    ],
  },
  stale_location: {
    wording: [
      'Your location is over a minute old. Refresh it.',
      'Lokasi Anda sudah lebih dari satu menit. Perbarui lokasi.',
    ],
  },
  sequence: {
    wording: [
      'That is out of turn. Your next step is {{next}}.',
      'Urutannya tidak sesuai. Langkah Anda berikutnya adalah {{next}}.',
    ],
  },
  low_accuracy: {
    wording: [
      'Your location is only accurate to {{accuracyM}} m, and 100 m is needed. Refresh it under open sky, or mark Field duty and add a note.',
      'Akurasi lokasi Anda hanya {{accuracyM}} m, padahal perlu 100 m. Perbarui di tempat terbuka, atau tandai Tugas lapangan dan isi keterangan.',
    ],
  },
  outside_radius: {
    wording: [
      'You are {{distanceM}} m from {{branch}}, outside its {{radiusM}} m radius. Move closer, or mark Field duty and add a note.',
      'Anda {{distanceM}} m dari {{branch}}, di luar radius {{radiusM}} m. Mendekatlah, atau tandai Tugas lapangan dan isi keterangan.',
    ],
  },
  bad_proof: {
    wording: [
      'Your fingerprint or face could not be verified. Try again, or use a selfie.',
      'Sidik jari atau wajah Anda tidak dapat diverifikasi. Coba lagi, atau gunakan selfie.',
    ],
  },
  lapsed: {
    code: 'bad_proof',
    wording: [
      'That took too long, and was not saved. Try again.',
      'Prosesnya terlalu lama, jadi absen belum tersimpan. Coba lagi.',
    ],
  },
  selfie_lapsed: {
    code: 'bad_proof',
    wording: [
      'The photos waited too long, and were not saved. Take them again.',
      'Foto terlalu lama tidak dikirim, jadi absen belum tersimpan. Ambil foto lagi.',
    ],
  },
  no_branch: {
    wording: [
      'You have no active branch. Ask HR to give you one.',
      'Anda belum memiliki cabang aktif. Minta HRD untuk menetapkannya.',
    ],
  },
});

/** The values that a punch refusal's wording needs, on the server and on the phone. */
export function punchRefusalValues(
  attempt: PunchAttempt,
  { branch, tripZone }: { branch: Branch; tripZone: Zone | null },
): WordingValues {
  const named = (zone: Zone): string => `${zone} (${zoneLabel(zone)})`;
  return {
    deviceTz: attempt.deviceTz,
    branchTz: named(branch.timeZone),
    tripTz: named(tripZone ?? branch.timeZone),
    next:
      attempt.type === 'in'
        ? ['Clock Out', 'Absen pulang']
        : ['Clock In', 'Absen masuk'],
    accuracyM: Math.ceil(attempt.fix.accuracyM),
    distanceM: Math.ceil(distanceM(attempt.fix, branch)),
    radiusM: branch.radiusM,
    branch: branch.name,
  };
}

type SentPunch = Omit<NewPunch, 'id' | 'method' | 'challenge'>;

/** A punch as the rules take it. */
export function toAttempt(punch: SentPunch): PunchAttempt {
  const toFix = (fix: z.output<typeof SentFix>): Fix => ({
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    at: Date.parse(fix.fixTime),
  });
  return {
    type: punch.type,
    fix: toFix(punch),
    previousFix: punch.previousFix ? toFix(punch.previousFix) : undefined,
    deviceTime: Date.parse(punch.deviceTime),
    deviceTz: punch.deviceTz,
    mockDetected: punch.mockDetected,
    fieldDuty: punch.fieldDuty,
    note: punch.note,
    correctsIn: punch.correction !== undefined,
  };
}

export const punchCalls = endpoints({
  today: {
    method: 'GET',
    path: '/today',
    summary: 'The shift, the clock status and a challenge for the next punch',
    access: 'employee',
    response: Today,
    topics: ['punch', 'roster', 'request', 'people', 'company', 'month'],
  },
  registerKey: {
    method: 'PUT',
    path: '/device/key',
    summary: "Register this phone's biometric key (base64 DER SPKI, RSA-2048)",
    access: 'phone',
    body: NewKey,
    response: Proof,
  },
  create: {
    method: 'POST',
    path: '/punches',
    summary:
      'Clock in or out. A selfie is multipart, with the JSON in `punch`.',
    access: 'phone',
    body: NewPunch,
    upload: {
      files: { front: 1, turned: 1 },
      maxBytes: MAX_FILE_BYTES,
      jsonField: 'punch',
    },
    response: Punch,
    creates: true,
  },
  read: {
    method: 'GET',
    path: '/punches/:id',
    summary: 'One punch. After a timeout, this tells whether it was stored.',
    access: 'employee',
    params: ById,
    response: Punch,
    topics: ['punch'],
  },
});
