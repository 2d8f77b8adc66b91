export const days = {
  toCheck: ['Days to check', 'Hari yang perlu dicek'],
  toCheckHint: [
    'If a day is wrong, correct it before the month closes. If it is right, you need do nothing.',
    'Jika ada yang salah, koreksi sebelum periode ditutup. Jika sudah benar, biarkan saja.',
  ],
  noIn: ['The in is missing.', 'Absen masuk tidak ada.'],
  noOut: ['The out is missing.', 'Absen pulang tidak ada.'],
  correct: ['Correct this day', 'Koreksi tanggal ini'],
  correctionPending: [
    'Your correction is waiting for approval.',
    'Koreksi Anda sedang menunggu persetujuan.',
  ],
  totals: {
    tripDays: ['Days on a trip', 'Hari dinas luar'],
    permitMinutes: ['Minutes excused', 'Menit izin'],
  },
} as const;
