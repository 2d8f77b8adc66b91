export const selfie = {
  title: ['Selfie', 'Selfie'],
  step: ['Photo {{step}} of {{steps}}', 'Foto {{step}} dari {{steps}}'],
  take: ['Take photo', 'Ambil foto'],
  retake: ['Retake', 'Foto ulang'],
  otherMethod: ['Use another method', 'Gunakan cara lain'],
  captureFailed: [
    'The photo was not taken. Try again.',
    'Foto gagal diambil. Coba lagi.',
  ],
  thirdTry: [
    'If the third try fails too, your punch is saved for HR to review.',
    'Jika percobaan ketiga masih gagal, absen Anda tetap disimpan untuk ditinjau HRD.',
  ],
  pose: {
    front: {
      title: ['Look straight at the camera', 'Tatap lurus ke kamera'],
      hint: [
        'Fill the oval, in good light, with no mask.',
        'Penuhi bingkai oval, di tempat terang, tanpa masker.',
      ],
      shot: ['Facing forward', 'Menghadap depan'],
    },
    left: {
      title: ['Turn your head to your left', 'Menoleh ke kiri Anda'],
      hint: [
        'Turn halfway, and hold the phone still.',
        'Cukup setengah menoleh, dan jangan gerakkan ponsel.',
      ],
      shot: ['Turned left', 'Menoleh ke kiri'],
    },
    right: {
      title: ['Turn your head to your right', 'Menoleh ke kanan Anda'],
      hint: [
        'Turn halfway, and hold the phone still.',
        'Cukup setengah menoleh, dan jangan gerakkan ponsel.',
      ],
      shot: ['Turned right', 'Menoleh ke kanan'],
    },
    smile: {
      title: ['Now smile a little', 'Sekarang tersenyum sedikit'],
      hint: ['Keep looking at the camera.', 'Tetap tatap kamera.'],
      shot: ['Smiling', 'Tersenyum'],
    },
    farther: {
      title: ['Hold the phone farther away', 'Jauhkan ponsel sedikit'],
      hint: [
        "At arm's length and at eye level.",
        'Sepanjang lengan, sejajar dengan mata.',
      ],
      shot: ['From farther away', 'Dari lebih jauh'],
    },
  },
  review: {
    title: ['Is your face clear?', 'Wajah Anda terlihat jelas?'],
    hint: [
      'Only you and HR can see these photos.',
      'Hanya Anda dan HRD yang dapat melihat foto ini.',
    ],
  },
  camera: {
    allow: ['Allow the camera', 'Izinkan kamera'],
    denied: {
      title: ['A selfie needs the camera', 'Selfie memerlukan kamera'],
      message: [
        "Allow it in your phone's settings. Fingerprint, face unlock and terminals work without it.",
        'Izinkan di pengaturan ponsel. Sidik jari, pindai wajah, dan mesin absensi tetap bisa dipakai tanpa kamera.',
      ],
    },
    missing: {
      title: ['No front camera was found', 'Kamera depan tidak ditemukan'],
      message: [
        'Use your fingerprint or a terminal, or send a correction request.',
        'Gunakan sidik jari atau mesin absensi, atau ajukan koreksi absen.',
      ],
    },
    failed: {
      title: ['The camera did not start', 'Kamera tidak dapat dibuka'],
      message: [
        'Close any other app that uses it, then try again.',
        'Tutup aplikasi lain yang memakai kamera, lalu coba lagi.',
      ],
    },
  },
  enrolment: {
    title: ['Face enrolment', 'Pendaftaran wajah'],
    save: ['Enrol my face', 'Daftarkan wajah saya'],
    saved: ['Your face is enrolled', 'Wajah Anda sudah terdaftar'],
    photo: ['Your enrolled photo', 'Foto wajah Anda yang terdaftar'],
    since: [
      'You agreed on {{date}}. Each selfie is compared with this face.',
      'Anda menyetujuinya pada {{date}}. Setiap selfie dicocokkan dengan wajah ini.',
    ],
    again: [
      'Has your look changed? Ask HR to reset your face, then enrol again.',
      'Penampilan Anda berubah? Minta HRD mengatur ulang wajah Anda, lalu daftar lagi.',
    ],
    withdrawn: {
      title: ['You withdrew your consent', 'Anda telah menarik persetujuan'],
      message: [
        'Your face template is erased. Clock with your fingerprint, face unlock or a terminal. To use selfies again, ask HR.',
        'Templat wajah Anda sudah dihapus. Absenlah dengan sidik jari, pindai wajah, atau mesin absensi. Untuk memakai selfie lagi, hubungi HRD.',
      ],
    },
    photo_only: {
      title: ['Selfies with no face template', 'Selfie tanpa templat wajah'],
      message: [
        'HR allows you selfies that are kept as photos only. No template of your face is made.',
        'HRD mengizinkan selfie Anda disimpan sebagai foto saja. Templat wajah Anda tidak dibuat.',
      ],
    },
  },
  consent: {
    title: [
      'May we recognise your face?',
      'Bolehkah kami mengenali wajah Anda?',
    ],
    intro: [
      '{{company}} needs your consent once, before you clock with a selfie.',
      '{{company}} perlu persetujuan Anda satu kali, sebelum Anda absen dengan selfie.',
    ],
    what: {
      title: ['What is kept', 'Yang disimpan'],
      text: [
        'Your photos, and a template: numbers that describe your face, which later selfies refine. This is biometric data.',
        'Foto Anda dan templat wajah, yaitu angka-angka yang menggambarkan wajah Anda dan disempurnakan oleh selfie berikutnya. Ini termasuk data biometrik.',
      ],
    },
    why: {
      title: ['What it is for', 'Kegunaannya'],
      text: [
        'Only to check that it is you who clocks, and that no face is enrolled for two people.',
        'Hanya untuk memastikan Anda sendiri yang absen, dan satu wajah tidak terdaftar untuk dua orang.',
      ],
    },
    who: {
      title: ['Who sees it', 'Siapa yang melihat'],
      text: [
        "You and HR. Faces are checked on the company's own server.",
        'Anda dan HRD. Wajah diperiksa di server perusahaan sendiri.',
      ],
    },
    howLong: {
      title: ['For how long', 'Berapa lama'],
      text: [
        'The template stays until you withdraw. Selfies are erased {{days}} days after their month is closed.',
        'Templat disimpan sampai Anda menarik persetujuan. Selfie dihapus {{days}} hari setelah periodenya ditutup.',
      ],
    },
    choice: {
      title: ['You may say no', 'Anda boleh menolak'],
      text: [
        'Then clock with your fingerprint or a terminal, or ask HR for selfies with no template. You can withdraw in Profile at any time.',
        'Anda tetap bisa absen dengan sidik jari atau mesin absensi, atau meminta selfie tanpa templat kepada HRD. Persetujuan bisa ditarik kapan saja di Profil.',
      ],
    },
    agree: ['I agree', 'Saya setuju'],
    decline: ['Not now', 'Nanti saja'],
  },
  erasure: {
    own: [
      'This also withdraws your face consent. You then cannot clock with a selfie until HR lets you enrol again.',
      'Persetujuan data wajah Anda ikut ditarik. Setelah itu Anda tidak bisa absen dengan selfie sampai HRD mengizinkan Anda mendaftar lagi.',
    ],
    other: [
      'This also erases their enrolled face. They then cannot clock with a selfie until you reset it and they enrol again.',
      'Wajah terdaftarnya ikut dihapus. Setelah itu ia tidak bisa absen dengan selfie sampai Anda mengatur ulang dan ia mendaftar lagi.',
    ],
  },
  withdraw: {
    action: ['Withdraw consent', 'Tarik persetujuan'],
    title: ['Withdraw your consent?', 'Tarik persetujuan Anda?'],
    message: [
      'Your face template and enrolled photos are erased now. You cannot clock with a selfie until HR allows it again. Your attendance stays.',
      'Templat dan foto wajah terdaftar Anda langsung dihapus. Anda tidak bisa absen dengan selfie sampai HRD mengizinkannya lagi. Catatan kehadiran Anda tetap ada.',
    ],
    confirm: ['Withdraw and erase', 'Tarik dan hapus'],
  },
} as const;
