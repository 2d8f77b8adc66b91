const COME_BACK = [
  'Come back here and try again.',
  'Kembali ke sini lalu coba lagi.',
] as const;
const OPEN_DATE_SETTINGS = [
  "Open Date and time in your phone's settings.",
  'Buka Tanggal dan waktu di pengaturan ponsel.',
] as const;
const NOTE_THE_TIME = [
  'Note the time at which you came or left.',
  'Catat jam Anda datang atau pulang.',
] as const;
const WRONG_ZONE = [
  'The time zone does not match',
  'Zona waktu tidak sesuai',
] as const;

export const clock = {
  title: ['Clock', 'Absen'],
  loadingStatus: ['Loading your clock status', 'Memuat status absen'],
  disc: { in: ['In', 'Masuk'], out: ['Out', 'Pulang'] },
  instead: {
    in: ['Clock In instead', 'Ganti ke absen masuk'],
    out: ['Clock Out instead', 'Ganti ke absen pulang'],
  },
  refresh: ['My current location', 'Lokasi saya saat ini'],
  radius: ['Radius {{radius}}', 'Radius {{radius}}'],
  distance: ['Distance', 'Jarak'],
  accuracy: ['GPS accuracy', 'Akurasi GPS'],
  timeZone: ['Time zone', 'Zona waktu'],
  verifyWith: ['Verify with', 'Verifikasi dengan'],
  verdict: {
    locating: ['Locating', 'Mencari lokasi'],
    unknown: ['No location', 'Tanpa lokasi'],
    inside: ['Inside the radius', 'Di dalam radius'],
    stale: ['Out of date', 'Kedaluwarsa'],
    low_accuracy: ['Weak signal', 'Sinyal lemah'],
    outside_radius: ['Outside the radius', 'Di luar radius'],
    mocked: ['Mock location', 'Lokasi palsu'],
  },
  fieldDuty: {
    label: ['Field duty', 'Tugas lapangan'],
    hint: {
      reviewed: ['Working away from the branch', 'Bekerja di luar cabang'],
      trip: ['Approved for your trip', 'Perjalanan Anda sudah disetujui'],
      field_worker: [
        'Approved for you on any day',
        'Disetujui untuk Anda setiap hari',
      ],
    },
    mark: ['Mark Field duty', 'Tandai Tugas lapangan'],
    note: ['Note for HR', 'Keterangan untuk HRD'],
    example: ['Where you are, and why', 'Di mana Anda, dan untuk apa'],
    noteMissing: ['Field duty needs a note', 'Tugas lapangan perlu keterangan'],
  },
  missedIn: {
    action: ['Going home? Clock Out', 'Mau pulang? Absen pulang'],
    title: ['You have not clocked in', 'Anda belum absen masuk'],
    explanation: [
      'Your out is saved now. The time at which you came goes to your approver as a correction.',
      'Absen pulang disimpan sekarang. Jam datang Anda diajukan ke atasan sebagai koreksi.',
    ],
    time: ['When did you come?', 'Jam berapa Anda datang?'],
    usualReason: ['Forgot to clock in', 'Lupa absen masuk'],
    saved: [
      '{{saved}}. Your in awaits approval.',
      '{{saved}}. Jam masuk menunggu persetujuan.',
    ],
  },
  untrusted: {
    title: [
      'This phone or fingerprint is new',
      'Ponsel atau sidik jari ini baru',
    ],
    onlyHr: [
      'Your punches are saved, and reviewed until HR has accepted one.',
      'Absen Anda tetap tersimpan, dan ditinjau sampai HRD menerima salah satunya.',
    ],
    selfieOrHr: [
      'Your punches are reviewed until you clock with one selfie, or HR accepts one.',
      'Absen Anda ditinjau sampai Anda absen sekali dengan selfie, atau HRD menerima salah satunya.',
    ],
  },
  prompt: {
    in: ['Confirm to clock in', 'Konfirmasi absen masuk'],
    out: ['Confirm to clock out', 'Konfirmasi absen pulang'],
  },
  triesLeft_one: [
    'Not verified. 1 try left, then a selfie.',
    'Belum terverifikasi. Sisa 1 percobaan, lalu selfie.',
  ],
  triesLeft_other: [
    'Not verified. {{count}} tries left, then a selfie.',
    'Belum terverifikasi. Sisa {{count}} percobaan, lalu selfie.',
  ],
  steered: {
    fallback: {
      title: ['Use a selfie this time', 'Gunakan selfie kali ini'],
      advice: [
        'Your phone could not verify your fingerprint or face.',
        'Ponsel tidak dapat memverifikasi sidik jari atau wajah Anda.',
      ],
    },
    vouch: {
      title: [
        'One selfie confirms that it is you',
        'Satu selfie untuk memastikan ini Anda',
      ],
      advice: [
        'This phone or a fingerprint on it is new. Without the selfie, HR reviews your punch.',
        'Ponsel ini atau sidik jari di dalamnya baru. Tanpa selfie, absen Anda ditinjau HRD.',
      ],
    },
  },
  problem: {
    denied: {
      title: ['Clocking needs your location', 'Absen memerlukan lokasi Anda'],
      advice: [
        'Allow location for this app while you use it.',
        'Izinkan lokasi untuk aplikasi ini saat digunakan.',
      ],
    },
    approximate: {
      title: ['Precise location is off', 'Lokasi akurat tidak aktif'],
      advice: [
        'An approximate one cannot show that you are at the branch. Turn on Precise location for this app.',
        'Lokasi perkiraan tidak cukup untuk memastikan Anda di cabang. Aktifkan Lokasi akurat untuk aplikasi ini.',
      ],
    },
    switched_off: {
      title: ['Location is switched off', 'Lokasi ponsel mati'],
      advice: [
        'Turn it on, then tap My current location.',
        'Nyalakan, lalu ketuk Lokasi saya saat ini.',
      ],
    },
    timeout: {
      title: ['Your location was not found', 'Lokasi Anda tidak ditemukan'],
      advice: [
        'Move near a window or outside, then tap My current location.',
        'Dekati jendela atau keluar ruangan, lalu ketuk Lokasi saya saat ini.',
      ],
    },
    stale: {
      title: [
        'Your location is over a minute old',
        'Lokasi Anda sudah lebih dari satu menit',
      ],
      advice: [
        'Tap My current location to refresh it.',
        'Ketuk Lokasi saya saat ini untuk memperbaruinya.',
      ],
    },
  },
  offline: {
    title: ['Clocking needs a connection', 'Absen memerlukan koneksi'],
    advice: [
      'Turn on mobile data or Wi-Fi. A punch is never sent later.',
      'Nyalakan data seluler atau Wi-Fi. Absen tidak dikirim belakangan.',
    ],
  },
  asking: [
    'No answer yet. Asking the server whether your punch was saved.',
    'Belum ada jawaban. Memeriksa apakah absen Anda sudah tersimpan.',
  ],
  unanswered: {
    unsaved: [
      'The server did not save your punch in time. Try again.',
      'Server belum menyimpan absen Anda. Coba lagi.',
    ],
    unknown: [
      'The server is not answering, so your punch may not be saved. Try again: it will never count twice.',
      'Server tidak menjawab, jadi absen Anda mungkin belum tersimpan. Coba lagi: absen tidak akan tercatat dua kali.',
    ],
  },
  unexpected: [
    'Something went wrong on this phone. Try again.',
    'Terjadi kesalahan di ponsel ini. Coba lagi.',
  ],
  saved: {
    in: ['Clocked in at {{time}}', 'Absen masuk pukul {{time}}'],
    out: ['Clocked out at {{time}}', 'Absen pulang pukul {{time}}'],
  },
  savedForReview: {
    in: [
      'Clocked in at {{time}}, to be reviewed',
      'Absen masuk pukul {{time}}, akan ditinjau',
    ],
    out: [
      'Clocked out at {{time}}, to be reviewed',
      'Absen pulang pukul {{time}}, akan ditinjau',
    ],
  },
  requestCorrection: ['Request a correction', 'Ajukan koreksi absen'],
  requestTrip: ['Ask for a trip', 'Ajukan dinas luar'],
  blocked: {
    title: ['Punch not saved', 'Absen tidak tersimpan'],
    askHr: ['Message HR', 'Kirim pesan ke HRD'],
    mock: {
      explanation: [
        'Your phone reports a simulated location, or one too far from where it just was.',
        'Ponsel Anda melaporkan lokasi tiruan, atau lokasi yang terlalu jauh dari posisi sebelumnya.',
      ],
      first: [
        'Close any app that changes your location.',
        'Tutup aplikasi apa pun yang mengubah lokasi.',
      ],
      second: [
        'In Developer options, set the mock location app to none.',
        'Di Opsi pengembang, kosongkan aplikasi lokasi palsu.',
      ],
      third: [
        'Wait a minute under open sky, then try again.',
        'Tunggu semenit di tempat terbuka, lalu coba lagi.',
      ],
    },
    timezone: {
      headline: WRONG_ZONE,
      first: OPEN_DATE_SETTINGS,
      second: [
        "Choose the branch's zone, then try again.",
        'Pilih zona cabang, lalu coba lagi.',
      ],
      third: [
        'Working in another zone? An approved trip lets you clock there.',
        'Bekerja di zona lain? Dengan dinas luar yang disetujui, Anda bisa absen di sana.',
      ],
    },
    trip_zone: {
      headline: WRONG_ZONE,
      first: OPEN_DATE_SETTINGS,
      second: ["Choose the trip's zone.", 'Pilih zona dinas luar Anda.'],
      third: COME_BACK,
    },
    clock_skew: {
      headline: ["Your phone's clock is wrong", 'Jam ponsel Anda tidak tepat'],
      first: OPEN_DATE_SETTINGS,
      second: ['Set the time automatically.', 'Atur waktu secara otomatis.'],
      third: COME_BACK,
    },
    month_locked: {
      headline: ['Clocking has stopped', 'Absen dihentikan'],
      first: NOTE_THE_TIME,
      second: [
        'Ask HR to reopen the month.',
        'Minta HRD membuka kembali periode ini.',
      ],
      third: [
        'Then try again, or send that time as a correction.',
        'Lalu coba lagi, atau ajukan jam itu sebagai koreksi.',
      ],
    },
    no_branch: {
      headline: ['No branch to clock at', 'Belum ada cabang untuk absen'],
      first: NOTE_THE_TIME,
      second: [
        'Ask HR to put you in an active branch.',
        'Minta HRD menempatkan Anda di cabang yang aktif.',
      ],
      third: COME_BACK,
    },
  },
} as const;
