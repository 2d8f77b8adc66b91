export const clockingActions = {
  face: {
    enrol: [
      'Consented to a face template and enrolled',
      'Menyetujui templat wajah dan mendaftarkannya',
    ],
    enrol_other: [
      'Enrolled the face of {{name}} at a kiosk, with their consent',
      'Mendaftarkan wajah {{name}} di kios, dengan persetujuannya',
    ],
    confirm: [
      'Confirmed the enrolled face of {{name}}',
      'Mengonfirmasi wajah terdaftar {{name}}',
    ],
    withdraw: [
      'Withdrew consent to the face template',
      'Menarik persetujuan templat wajah',
    ],
    reset: ['Reset the face of {{name}}', 'Mengatur ulang wajah {{name}}'],
    photo_only: [
      'Allowed {{name}} selfies with no face match',
      'Mengizinkan {{name}} selfie tanpa pencocokan wajah',
    ],
  },
  punch: {
    accept: ['Accepted a punch of {{name}}', 'Menerima absen {{name}}'],
    void: ['Voided a punch of {{name}}', 'Membatalkan absen {{name}}'],
    undo: [
      'Took back the decision on a punch of {{name}}',
      'Mengurungkan keputusan atas absen {{name}}',
    ],
    accept_remaining: [
      'Accepted the remaining flagged punches by closing the month: {{count}}',
      'Menerima {{count}} absen yang belum ditinjau saat menutup periode',
    ],
    review_again: [
      'Put punches back under review by reopening the month: {{count}}',
      'Mengembalikan {{count}} absen untuk ditinjau saat membuka kembali periode',
    ],
  },
  pair: {
    allow: ['Allowed the pair {{name}}', 'Mengizinkan pasangan {{name}}'],
    disallow: [
      'Stopped allowing the pair {{name}}',
      'Mencabut izin pasangan {{name}}',
    ],
  },
} as const;
