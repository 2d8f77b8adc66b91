export const fraud = {
  title: ['Flagged punches', 'Absen perlu ditinjau'],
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
    blocked: ['Blocked', 'Diblokir'],
    signals: ['Signals', 'Sinyal'],
    pairs: ['Shared', 'Berbagi'],
  },
  empty: ['Nothing to review', 'Tidak ada yang perlu ditinjau'],
  emptyHint: [
    'Field duty, new phones and failed selfies will appear here.',
    'Dinas luar, ponsel baru, dan selfie yang gagal akan muncul di sini.',
  ],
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
  trustsPhone: [
    'Accepting also trusts this phone from now on.',
    'Dengan menerima, ponsel ini dipercaya untuk seterusnya.',
  ],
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
      '{{days}} hari terakhir, tanpa dinas luar. Sinyal adalah alasan untuk bertanya, bukan bukti.',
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
