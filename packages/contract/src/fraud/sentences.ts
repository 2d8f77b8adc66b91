import type {
  AttemptReason,
  Hint,
  Language,
  PunchFlag,
} from '@attendance/rules';
import { say, type Wording } from '../core/wording';
import type { PunchCase } from './review';

/** Every flag, hint and reason for a block, in words that suit both HR and the employee. */
const SENTENCES: Record<PunchFlag | Hint | AttemptReason, Wording> = {
  outside_radius: [
    'Made on field duty, outside the branch radius.',
    'Dilakukan saat tugas lapangan, di luar radius cabang.',
  ],
  low_accuracy: [
    'The location was accurate to worse than 100 m.',
    'Akurasi lokasi lebih buruk dari 100 m.',
  ],
  new_device: [
    'Made with a new phone or a newly added fingerprint.',
    'Dilakukan dengan ponsel baru atau sidik jari yang baru ditambahkan.',
  ],
  shared_device: [
    'The same phone also clocks for someone else.',
    'Ponsel yang sama juga dipakai absen oleh orang lain.',
  ],
  face_check: [
    'The selfie did not pass the face check.',
    'Selfie tidak lolos pemeriksaan wajah.',
  ],
  face_pending: [
    'The selfie is still being checked. This usually settles by itself.',
    'Selfie masih diperiksa. Biasanya selesai dengan sendirinya.',
  ],
  no_template: [
    'Made at a kiosk, with no enrolled face to compare with.',
    'Dilakukan di kios, tanpa wajah terdaftar sebagai pembanding.',
  ],
  enrolment_unconfirmed: [
    'The face was enrolled at a kiosk, and HR has not confirmed it yet.',
    'Wajah didaftarkan di kios dan belum dikonfirmasi HRD.',
  ],
  enrolled_on_new_device: [
    'The face was enrolled on a phone that is not confirmed. Accept a punch from that phone, or reset the face.',
    'Wajah didaftarkan di ponsel yang belum dikonfirmasi. Terima satu absen dari ponsel itu, atau atur ulang wajahnya.',
  ],
  hints: [
    'The phone and its location both look unusual.',
    'Ponsel dan lokasinya sama-sama tampak tidak wajar.',
  ],
  key_unverified: [
    "The phone's key came with certificates that Google has not signed.",
    'Kunci ponsel disertai sertifikat yang tidak ditandatangani Google.',
  ],
  key_not_in_hardware: [
    "The phone's key is not in secure hardware, as on an emulator or a very old phone.",
    'Kunci ponsel tidak tersimpan di cip keamanan, seperti pada emulator atau ponsel yang sangat lama.',
  ],
  key_without_biometrics: [
    "The phone's key works without a fingerprint or face.",
    'Kunci ponsel dapat dipakai tanpa sidik jari atau wajah.',
  ],
  wrong_package: [
    "The phone's key was made by another app than the company's.",
    'Kunci ponsel dibuat oleh aplikasi lain, bukan aplikasi perusahaan.',
  ],
  bootloader_unlocked: [
    "The phone's bootloader is unlocked, or its system has been replaced.",
    'Bootloader ponsel tidak terkunci, atau sistemnya sudah diganti.',
  ],
  first_fix_often_wrong: [
    'On several days the phone first showed a place far away, and then this one.',
    'Sudah beberapa hari ponsel mula-mula menunjukkan tempat yang jauh, lalu tempat ini.',
  ],
  first_fix_wrong: [
    'The phone first showed a place far away, and then this one.',
    'Ponsel mula-mula menunjukkan tempat yang jauh, lalu tempat ini.',
  ],
  rooted: ['The phone appears to be rooted.', 'Ponsel tampaknya di-root.'],
  developer_options: [
    'Developer options are on.',
    'Opsi pengembang sedang aktif.',
  ],
  emulator: [
    'The app appears to run in an emulator.',
    'Aplikasi tampaknya berjalan di emulator.',
  ],
  auto_time_off: [
    'Automatic date and time is off.',
    'Tanggal dan waktu otomatis dimatikan.',
  ],
  on_branch_pin: [
    'The position is exactly on the branch pin.',
    'Posisi tepat berada di titik cabang.',
  ],
  same_spot_daily: [
    'The coordinates are the very same as on earlier days.',
    'Koordinat sama persis dengan hari-hari sebelumnya.',
  ],
  same_spot_as_colleague: [
    "The coordinates are the very same as a colleague's.",
    'Koordinat sama persis dengan milik rekan kerja.',
  ],
  mock_provider: [
    'The phone reported a fake location.',
    'Ponsel melaporkan lokasi palsu.',
  ],
  impossible_travel: [
    'The position jumped at more than 150 km/h.',
    'Posisi berpindah lebih cepat dari 150 km/jam.',
  ],
  bad_proof: [
    'The fingerprint or face signature was not valid.',
    'Tanda tangan digital sidik jari atau wajah tidak sah.',
  ],
  unreadable: ['The photo could not be read.', 'Foto tidak dapat dibaca.'],
  no_face: ['No face was found in a photo.', 'Tidak ada wajah pada foto.'],
  many_faces: [
    'A photo holds more than one face.',
    'Ada lebih dari satu wajah pada foto.',
  ],
  not_frontal: [
    'The first photo does not face the camera.',
    'Foto pertama tidak menghadap kamera.',
  ],
  no_match: [
    'The face does not match the enrolled one.',
    'Wajah tidak cocok dengan yang terdaftar.',
  ],
  masked: [
    'The mouth and nose seem covered, as by a mask.',
    'Mulut dan hidung tampak tertutup, seperti oleh masker.',
  ],
  too_dark: [
    'The photo is too dark to recognise the face.',
    'Foto terlalu gelap untuk mengenali wajah.',
  ],
  no_turn: [
    'The head did not turn, as with a printed photo.',
    'Kepala tidak menoleh, seperti pada foto cetak.',
  ],
  wrong_turn: [
    'The head turned the wrong way.',
    'Kepala menoleh ke arah yang salah.',
  ],
  other_face: [
    'The two photos look like different people.',
    'Kedua foto tampak seperti orang yang berbeda.',
  ],
  reused: [
    'The photo is a copy of an earlier one.',
    'Foto merupakan salinan dari foto sebelumnya.',
  ],
};

/** A code from a newer server than this app is shown as it is. */
export function signalSentence(code: string, language: Language): string {
  const wording: Wording | undefined = SENTENCES[code as PunchFlag];
  return wording ? say(wording, language) : code;
}

/** Why a punch was flagged, with what the face check found in place of the bare flag. */
export function reasonsFor(
  { flags, faceFault }: Pick<PunchCase, 'flags' | 'faceFault'>,
  language: Language,
): string[] {
  return flags.map(flag =>
    signalSentence(
      flag === 'face_check' ? (faceFault ?? flag) : flag,
      language,
    ),
  );
}
