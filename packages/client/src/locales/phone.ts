export const phone = {
  ask: ['Make a request', 'Buat pengajuan'],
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
