export const phone = {
  ask: ['Make a request', 'Buat pengajuan'],
  chooseAll: ['Choose all {{number}}', 'Pilih semua ({{number}})'],
  copied: ['Copied. Paste it into a message.', 'Tersalin. Tempelkan di pesan.'],
  saveToRead: ['Save {{name}} to read it', 'Simpan {{name}} untuk membacanya'],
  dayBefore: ['The day before', 'Sehari sebelumnya'],
  draft: {
    possible: [
      'You can still make a request. It is sent when the connection returns.',
      'Anda tetap bisa membuat pengajuan. Pengajuan dikirim saat koneksi kembali.',
    ],
    deleteHint: [
      'If it has already reached the server, it will be cancelled there.',
      'Jika ternyata sudah sampai di server, pengajuannya akan dibatalkan.',
    ],
    cancelled: [
      'The draft that you deleted had already arrived. It is now cancelled.',
      'Draf yang Anda hapus ternyata sudah terkirim. Pengajuannya kini dibatalkan.',
    ],
    decided: [
      'The draft that you deleted had already arrived, and could not be cancelled. See Requests.',
      'Draf yang Anda hapus ternyata sudah terkirim, dan tidak bisa dibatalkan. Lihat Pengajuan.',
    ],
  },
  withdraw: {
    fromHint: [
      'This date and the later ones are given up.',
      'Tanggal ini dan sesudahnya dibatalkan.',
    ],
  },
  swap: {
    you: ['You', 'Anda'],
    asks: [
      '{{name}} asks to swap shifts with you',
      '{{name}} mengajak Anda tukar shift',
    ],
    answer: ['See and answer', 'Lihat dan jawab'],
    approve: ['Agree', 'Setuju'],
    reject: ['Decline', 'Tolak'],
    approveQuestion: [
      'Swap shifts with {{name}}?',
      'Tukar shift dengan {{name}}?',
    ],
    rejectQuestion: [
      'Decline the swap with {{name}}?',
      'Tolak tukar shift dengan {{name}}?',
    ],
    approvedToast: [
      'You agreed. Your shifts change once it is approved.',
      'Anda setuju. Shift Anda berubah setelah disetujui.',
    ],
    rejectedToast: ['You declined the swap', 'Anda menolak tukar shift'],
  },
  team: {
    asManager: [
      'Entering a request counts as your approval.',
      'Pengajuan yang Anda buat dihitung sebagai persetujuan Anda.',
    ],
    asHr: [
      'What HR enters for others is approved at once.',
      'Pengajuan yang dibuat HRD untuk karyawan langsung disetujui.',
    ],
    shift: [
      'Shift of the first person chosen: {{times}}',
      'Shift karyawan pertama yang dipilih: {{times}}',
    ],
    approveQuestion: [
      'Approve all {{number}} requests?',
      'Setujui {{number}} pengajuan ini?',
    ],
    rejectQuestion: [
      'Reject all {{number}} requests?',
      'Tolak {{number}} pengajuan ini?',
    ],
  },
  slip: {
    subtitle: ['From your activation slip', 'Dari slip aktivasi Anda'],
    login: ['Your login', 'Login Anda'],
    activate: ['Enter my code', 'Isi kode aktivasi'],
    havePassword: ['I already have a password', 'Saya sudah punya kata sandi'],
    otherServer: [
      'This is not the usual server',
      'Ini bukan server yang biasa',
    ],
    otherServerHint: [
      'The app uses {{usual}}. Go on only if the link came from your HR.',
      'Aplikasi ini memakai {{usual}}. Lanjutkan hanya jika tautannya dari HRD Anda.',
    ],
    signOutFirst: [
      'To use the slip of {{login}}, sign out first.',
      'Untuk memakai slip {{login}}, keluar dahulu dari akun ini.',
    ],
  },
  app: {
    needed: [
      'A browser cannot clock. For that, use the app, a kiosk or a terminal.',
      'Browser tidak bisa dipakai untuk absen. Gunakan aplikasi, kios, atau mesin absensi.',
    ],
    needsHttps: [
      'A browser cannot clock. Use a kiosk or a terminal. The app works once this server has an https:// address.',
      'Browser tidak bisa dipakai untuk absen. Gunakan kios atau mesin absensi. Aplikasi bisa dipakai setelah server ini beralamat https://.',
    ],
    download: ['Get the Android app', 'Unduh aplikasi Android'],
    open: ['Open the app', 'Buka aplikasi'],
  },
  enrolElsewhere: {
    title: ['No face is enrolled', 'Wajah belum didaftarkan'],
    message: [
      'Enrol in the app, or at a kiosk with HR or your manager.',
      'Daftarkan lewat aplikasi, atau di kios bersama HRD atau atasan Anda.',
    ],
  },
} as const;
