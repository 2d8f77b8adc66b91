import type { FaceFault } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  Flag,
  Id,
  InstantText,
  MAX_FILE_BYTES,
  Paging,
  pageOf,
  saying,
} from '../core/fields';
import { refusals, type RefusalKind } from '../core/refusals';
import { FaceState } from '../punches';

export const MAX_ENROLMENT_PHOTOS = 3;

export const Enrolment = z.object({
  employeeId: Id,
  state: FaceState,
  /** When the person agreed to a template of their face. */
  consentAt: InstantText.nullable(),
  withdrawnAt: InstantText.nullable(),
  photoRef: Id.nullable(),
  /** A manager enrolled it, so its selfies are flagged until HR confirms it. */
  awaitsHr: z.boolean(),
});
export type Enrolment = z.output<typeof Enrolment>;

/** A face that a manager enrolled at a kiosk. */
export const FaceToConfirm = z.object({
  employeeId: Id,
  employeeName: z.string(),
  enrolledByName: z.string(),
  consentAt: InstantText,
  photoRef: Id,
});
export type FaceToConfirm = z.output<typeof FaceToConfirm>;

const code = 'face_check';

/** Each is `face_check`, with the fault as its `detail` and advice for the retake as its message. */
export const faceCheckRefusals: Record<FaceFault, RefusalKind> = refusals({
  unreadable: {
    code,
    wording: [
      'The photo could not be read. Take it again.',
      'Foto tidak dapat dibaca. Ambil foto lagi.',
    ],
  },
  no_face: {
    code,
    wording: [
      'No face was found. Face the light, take off any mask and fill the oval.',
      'Wajah tidak ditemukan. Menghadaplah ke cahaya, lepas masker, dan penuhi bingkai oval.',
    ],
  },
  many_faces: {
    code,
    wording: [
      'There is more than one face. Take the photo with nobody beside or behind you.',
      'Ada lebih dari satu wajah. Ambil foto tanpa orang lain di samping atau di belakang Anda.',
    ],
  },
  not_frontal: {
    code,
    wording: [
      'Your head was turned too early. Look straight at the camera for this photo.',
      'Kepala Anda menoleh terlalu cepat. Tatap lurus ke kamera untuk foto ini.',
    ],
  },
  no_match: {
    code,
    wording: [
      'The face does not match the enrolled one. Hold the phone at eye level, in even light, with nothing covering your face.',
      'Wajah tidak cocok dengan yang terdaftar. Pegang ponsel sejajar mata, di cahaya yang rata, tanpa penutup wajah.',
    ],
  },
  masked: {
    code,
    wording: [
      'Your mouth and nose seem covered. Take off your mask for the photo.',
      'Mulut dan hidung Anda tampak tertutup. Lepas masker saat difoto.',
    ],
  },
  too_dark: {
    code,
    wording: [
      'It is too dark to see your face. Turn on a light, or face a window or lamp.',
      'Wajah Anda terlalu gelap. Nyalakan lampu, atau menghadaplah ke arah cahaya.',
    ],
  },
  no_turn: {
    code,
    wording: [
      'No head turn was seen. Keep the phone still and turn your head further.',
      'Gerakan menoleh tidak terlihat. Tahan ponsel dan menolehlah lebih jauh.',
    ],
  },
  wrong_turn: {
    code,
    wording: [
      'You turned the other way. Follow the arrow.',
      'Anda menoleh ke arah sebaliknya. Ikuti tanda panah.',
    ],
  },
  other_face: {
    code,
    wording: [
      'The photos do not look like the same person. Take them again in the same light, and turn only halfway.',
      'Foto-foto itu tampak bukan orang yang sama. Ambil lagi di cahaya yang sama, dan menolehlah setengah saja.',
    ],
  },
  reused: {
    code,
    wording: [
      'That photo has been used before. Take a new one.',
      'Foto itu sudah pernah dipakai. Ambil foto baru.',
    ],
  },
});

export const faceRefusals = refusals({
  face_not_enrolled: {
    wording: [
      'Enrol your face before you clock with a selfie.',
      'Daftarkan wajah Anda sebelum absen dengan selfie.',
    ],
  },
  consent_withdrawn: {
    code: 'face_not_enrolled',
    wording: [
      'You withdrew your face consent. Use your fingerprint or a terminal, or ask HR to allow selfies again.',
      'Anda telah menarik persetujuan data wajah. Gunakan sidik jari atau mesin absensi, atau minta HRD mengizinkan selfie lagi.',
    ],
  },
  enrolment_needs_hr: {
    status: 409,
    code: 'conflict',
    wording: [
      'Your face was enrolled before. Ask HR to reset it, then enrol again.',
      'Wajah Anda sudah pernah didaftarkan. Minta HRD mengatur ulang, lalu daftar lagi.',
    ],
  },
  face_busy: {
    status: 429,
    code: 'too_many_attempts',
    wording: [
      'Many faces are being checked just now. Try again in a minute.',
      'Sedang banyak wajah yang diperiksa. Coba lagi dalam satu menit.',
    ],
  },
});

export const faceCalls = endpoints({
  read: {
    method: 'GET',
    path: '/face',
    summary: "The caller's enrolment and consent",
    access: 'employee',
    response: Enrolment,
    topics: ['people'],
  },
  enrol: {
    method: 'POST',
    path: '/face',
    summary: 'Consent, and enrol a face from one to three frontal photos',
    access: 'phone',
    body: z.object({
      consent: Flag.refine(
        given => given,
        saying([
          'Enrolment needs your consent',
          'Pendaftaran wajah memerlukan persetujuan Anda',
        ]),
      ),
    }),
    upload: {
      files: { photo: MAX_ENROLMENT_PHOTOS },
      maxBytes: MAX_FILE_BYTES,
    },
    response: Enrolment,
    creates: true,
  },
  withdraw: {
    method: 'DELETE',
    path: '/face',
    summary: 'Withdraw consent, which erases the template and its photos',
    access: 'employee',
    response: Enrolment,
  },
  readFor: {
    method: 'GET',
    path: '/admin/employees/:id/face',
    summary: "An employee's enrolment and consent",
    access: 'hr',
    params: ById,
    response: Enrolment,
    topics: ['people'],
  },
  toConfirm: {
    method: 'GET',
    path: '/admin/fraud/faces',
    summary:
      "The faces that managers enrolled, and that await HR's confirmation",
    access: 'hr',
    query: Paging,
    response: pageOf(FaceToConfirm),
    topics: ['people'],
  },
  confirm: {
    method: 'POST',
    path: '/admin/employees/:id/face/confirm',
    summary:
      "Confirm a manager's enrolment, which clears the punches that were flagged for it alone",
    access: 'hr',
    params: ById,
    response: Enrolment,
  },
  reset: {
    method: 'POST',
    path: '/admin/employees/:id/face/reset',
    summary:
      'Erase the template, so that the person may enrol again or, with `photoOnly`, take selfies without one',
    access: 'hr',
    params: ById,
    body: z.object({ photoOnly: z.boolean().optional() }),
    response: Enrolment,
  },
});
