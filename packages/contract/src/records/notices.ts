import type { Wording } from '../core/wording';

export const recordNotices = {
  deletion_requested: [
    '{{name}} asked for their personal data to be deleted',
    '{{name}} meminta data pribadinya dihapus',
  ],
  deletion_done: [
    'Your selfies, face template, documents and personal details were erased. Attendance records stay, because payroll needs them.',
    'Selfie, templat wajah, dokumen, dan data pribadi Anda sudah dihapus. Catatan kehadiran tetap disimpan untuk penggajian.',
  ],
} satisfies Record<string, Wording>;
