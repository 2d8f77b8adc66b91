import type { Wording } from '../core/wording';

export const fraudNotices = {
  punch_accepted: [
    'Your punch of {{date}} at {{time}} was accepted.',
    'Absen Anda tanggal {{date}} pukul {{time}} diterima.',
  ],
  punch_voided: [
    'Your punch of {{date}} at {{time}} was voided: {{reason}}. If you did work, ask for a correction.',
    'Absen Anda tanggal {{date}} pukul {{time}} dibatalkan: {{reason}}. Jika Anda memang bekerja, ajukan koreksi absen.',
  ],
  punch_review_undone: [
    'The decision on your punch of {{date}} at {{time}} was taken back.',
    'Keputusan atas absen Anda tanggal {{date}} pukul {{time}} diurungkan.',
  ],
  selfie_failed: [
    'Your selfie of {{date}} at {{time}} did not pass the face check. The punch is saved, and HR will review it.',
    'Selfie Anda tanggal {{date}} pukul {{time}} tidak lolos pemeriksaan wajah. Absen tetap tersimpan dan akan ditinjau HRD.',
  ],
  face_reset: [
    'HR reset your face enrolment. You may enrol again.',
    'HRD mengatur ulang data wajah Anda. Anda dapat mendaftar lagi.',
  ],
  face_photo_only: [
    'You may now clock with selfies from which no face template is made.',
    'Kini Anda dapat absen dengan selfie tanpa pembuatan templat wajah.',
  ],
  face_enrolled: [
    '{{by}} enrolled your face at a kiosk. If you did not agree to that, withdraw your consent in Profile.',
    '{{by}} mendaftarkan wajah Anda di kios. Jika Anda tidak menyetujuinya, tarik persetujuan di Profil.',
  ],
  face_to_confirm: [
    '{{by}} enrolled the face of {{name}}. Confirm that it is theirs.',
    '{{by}} mendaftarkan wajah {{name}}. Pastikan itu memang wajahnya.',
  ],
  same_face: [
    '{{first}} and {{second}} enrolled what looks like the same face.',
    '{{first}} dan {{second}} mendaftarkan wajah yang tampak sama.',
  ],
} satisfies Record<string, Wording>;
