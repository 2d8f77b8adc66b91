export const fraud = {
  title: ['Flagged punches', 'Absen perlu ditinjau'],
  tile: ['Flagged punches', 'Tinjau absen'],
  menuHint: [
    'Accept or void, and see blocked attempts',
    'Terima atau batalkan, dan lihat percobaan yang diblokir',
  ],
  subtitle: [
    'These punches are saved. A day that depends on one stays under review until you decide.',
    'Absen ini sudah tersimpan. Hari yang bergantung padanya berstatus ditinjau sampai Anda memutuskan.',
  ],
  tabs: {
    flagged: ['To review', 'Antrean'],
    decided: ['Decided', 'Diputuskan'],
    blocked: ['Blocked', 'Diblokir'],
    signals: ['Signals', 'Sinyal'],
    pairs: ['Shared', 'Berbagi'],
  },
  empty: ['Nothing to review', 'Tidak ada yang perlu ditinjau'],
  emptyHint: [
    'Field duty, new phones and failed selfies will appear here.',
    'Tugas lapangan, ponsel baru, dan selfie yang gagal akan muncul di sini.',
  ],
  noneDecided: ['No decisions yet', 'Belum ada keputusan'],
  noneDecidedHint: [
    'Accepted and voided punches are listed here, so that a decision can be changed or undone.',
    'Absen yang diterima atau dibatalkan tercantum di sini, agar keputusannya dapat diubah atau diurungkan.',
  ],
  undo: ['Undo', 'Urungkan'],
  accept: ['Accept', 'Terima'],
  void: ['Void', 'Batalkan absen'],
  acceptMany: ['Accept {{n}}', 'Terima {{n}}'],
  voidMany: ['Void {{n}}', 'Batalkan {{n}}'],
  voidTitle_one: ['Void this punch?', 'Batalkan absen ini?'],
  voidTitle_other: ['Void {{count}} punches?', 'Batalkan {{count}} absen?'],
  voidHint: [
    'A voided punch no longer counts. The employee is told your reason and can ask for a correction.',
    'Absen yang dibatalkan tidak dihitung. Karyawan diberi tahu alasan Anda dan dapat mengajukan koreksi.',
  ],
  done: {
    undo: ['The decision is undone', 'Keputusan diurungkan'],
    accept_one: ['1 punch accepted', '1 absen diterima'],
    accept_other: ['{{count}} punches accepted', '{{count}} absen diterima'],
    void_one: ['1 punch voided', '1 absen dibatalkan'],
    void_other: ['{{count}} punches voided', '{{count}} absen dibatalkan'],
  },
  skipped: [
    '{{n}} skipped: already settled, in a closed month or your own',
    '{{n}} dilewati: sudah ditinjau, periodenya ditutup, atau milik Anda sendiri',
  ],
  ownPunch: [
    'This is your own punch, so another HR user must review it.',
    'Ini absen Anda sendiri, jadi harus ditinjau pengguna HRD lain.',
  ],
  decidedByOther: [
    'Someone else decided this punch, so only HR can change that.',
    'Absen ini diputuskan orang lain, jadi hanya HRD yang dapat mengubahnya.',
  ],
  select: ['Select {{name}}, {{when}}', 'Pilih {{name}}, {{when}}'],
  selectColumn: ['Select', 'Pilih'],
  selectAll: ['Select all shown', 'Pilih semua yang tampil'],
  selectNone: ['Clear selection', 'Hapus pilihan'],
  keys: {
    move: ['next, previous', 'berikutnya, sebelumnya'],
    select: ['select', 'pilih'],
    accept: ['accept', 'terima'],
    void: ['void', 'batalkan'],
  },
  everyone: ['All employees', 'Semua karyawan'],
  when: ['When', 'Waktu'],
  why: ['Why it is flagged', 'Mengapa ditandai'],
  hints: [
    'Weak hints, which honest phones also show',
    'Petunjuk lemah, yang juga muncul pada ponsel jujur',
  ],
  sharedWith: ['Also used by {{names}}', 'Juga dipakai oleh {{names}}'],
  trust: {
    flagged: [
      'Accepting also trusts this phone from now on.',
      'Dengan menerima, ponsel ini dipercaya untuk seterusnya.',
    ],
    valid: [
      'Voiding or undoing also ends the trust that this accept gave to the phone. Its punches since then stay as they are.',
      'Membatalkan atau mengurungkan juga mencabut kepercayaan yang diberikan pada ponsel ini. Absen sesudahnya tidak berubah.',
    ],
  },
  key: {
    attested: [
      "Android vouches that this is the company's app on a real phone.",
      'Android menjamin bahwa ini aplikasi perusahaan di ponsel sungguhan.',
    ],
    unattested: [
      'Nothing shows that this is a real phone. iPhones and some Android phones cannot show it.',
      'Tidak ada bukti bahwa ini ponsel sungguhan. iPhone dan sebagian ponsel Android memang tidak dapat membuktikannya.',
    ],
  },
  faces: {
    title: ['Faces to confirm', 'Wajah perlu dikonfirmasi'],
    hint: [
      'Check that each photo shows the person named. Until then their selfies are flagged.',
      'Pastikan tiap foto memang orang yang disebut. Sampai saat itu, selfie mereka ditandai.',
    ],
    by: [
      'Enrolled at a kiosk by {{name}}',
      'Didaftarkan di kios oleh {{name}}',
    ],
    confirm: ['It is them', 'Benar orangnya'],
    confirmed: [
      'The face of {{name}} is confirmed',
      'Wajah {{name}} sudah dikonfirmasi',
    ],
    reject: ['Erase', 'Hapus'],
    rejectTitle: ['Erase the face of {{name}}?', 'Hapus wajah {{name}}?'],
    rejectHint: [
      'The right face can then be enrolled. Punches made with this one stay flagged for you to review.',
      'Setelah itu wajah yang benar dapat didaftarkan. Absen dengan wajah ini tetap ditandai untuk Anda tinjau.',
    ],
  },
  note: ["Employee's note", 'Keterangan karyawan'],
  photos: {
    selfieRef: ['Selfie', 'Selfie'],
    turnedRef: ['Head turned', 'Saat menoleh'],
    enrolledRef: ['Enrolled face', 'Wajah terdaftar'],
    missing: ['Photo not available', 'Foto tidak tersedia'],
  },
  place: [
    '{{distance}} from {{branch}} (radius {{radius}}), accurate to {{accuracy}}',
    '{{distance}} dari {{branch}} (radius {{radius}}), akurasi {{accuracy}}',
  ],
  away: ['{{distance}} from {{branch}}', '{{distance}} dari {{branch}}'],
  history: ['Recent punches', 'Absen terakhir'],
  attempts: {
    title: ['Blocked attempts', 'Percobaan yang diblokir'],
    empty: ['No blocked attempts', 'Tidak ada percobaan yang diblokir'],
    emptyHint: [
      'Fake locations and failed proofs are listed here. They store no punch.',
      'Lokasi palsu dan verifikasi yang gagal dicatat di sini. Absennya tidak tersimpan.',
    ],
    place: ['Place', 'Tempat'],
  },
  signals: {
    people: [
      'People with the most signals',
      'Karyawan dengan sinyal terbanyak',
    ],
    branches: [
      'Branches with the most signals',
      'Cabang dengan sinyal terbanyak',
    ],
    period: [
      'The last {{days}} days, without field duty. A signal is a reason to ask, and proves nothing.',
      '{{days}} hari terakhir, tanpa tugas lapangan. Sinyal adalah alasan untuk bertanya, bukan bukti.',
    ],
    flagged: ['Flagged', 'Ditandai'],
    blocked: ['Blocked', 'Diblokir'],
    counts: [
      '{{flagged}} flagged, {{blocked}} blocked',
      '{{flagged}} ditandai, {{blocked}} diblokir',
    ],
    empty: ['No signals', 'Tidak ada sinyal'],
    emptyHint: [
      'Nothing was flagged or blocked in this period.',
      'Tidak ada yang ditandai atau diblokir pada periode ini.',
    ],
  },
  pairs: {
    title: ['Shared phones and faces', 'Ponsel dan wajah yang sama'],
    people: ['People', 'Karyawan'],
    empty: [
      'Nobody shares a phone or a face',
      'Tidak ada ponsel atau wajah yang dipakai bersama',
    ],
    emptyHint: [
      'Two people who clock with one phone, or enrol one face, will appear here.',
      'Dua orang yang absen dengan satu ponsel, atau mendaftarkan satu wajah, akan muncul di sini.',
    ],
    open: ['Needs a look', 'Perlu diperiksa'],
    undo: ['Undo', 'Urungkan'],
    device: {
      what: [
        'They clock with the same phone. Their punches are flagged until you allow it.',
        'Mereka absen dengan ponsel yang sama. Absennya ditandai sampai Anda mengizinkan.',
      ],
      allow: ['Allow sharing', 'Izinkan berbagi'],
      allowed: ['Allowed', 'Diizinkan'],
      settled: [
        'They may clock with the same phone.',
        'Mereka boleh absen dengan ponsel yang sama.',
      ],
    },
    face: {
      what: [
        "They enrolled what looks like one face. If it is, reset the wrong one on that employee's record.",
        'Mereka mendaftarkan wajah yang tampak sama. Jika benar, atur ulang wajah yang keliru di data karyawannya.',
      ],
      allow: ['They are two people', 'Mereka dua orang berbeda'],
      allowed: ['Two people', 'Dua orang berbeda'],
      settled: [
        'Their faces are alike, and they are two people.',
        'Wajah mereka mirip, tetapi mereka dua orang berbeda.',
      ],
    },
  },
} as const;
