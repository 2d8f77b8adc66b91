/** The back office's sign-in, menus and shared parts. */
export const frame = {
  signIn: {
    title: ['Back office', 'Back office'],
    intro: ['For HR and approvers', 'Untuk HRD dan penyetuju'],
    action: ['Sign in', 'Masuk'],
    hint: [
      'Check your password, or ask HR for a new activation code.',
      'Periksa kata sandi Anda, atau minta kode aktivasi baru kepada HRD.',
    ],
    other: ['I have an activation code', 'Saya punya kode aktivasi'],
    demo: ['Or try a demo account', 'Atau coba akun demo'],
  },
  activation: {
    title: ['Activate your account', 'Aktifkan akun Anda'],
    intro: [
      'Enter your 8-digit code and choose a password.',
      'Masukkan kode 8 angka Anda, lalu buat kata sandi.',
    ],
    action: ['Activate', 'Aktifkan'],
    hint: [
      'A code works once and lasts 14 days. Check it, or ask HR for a new one.',
      'Kode hanya berlaku sekali, selama 14 hari. Periksa kembali, atau minta kode baru kepada HRD.',
    ],
    other: ['I already have a password', 'Saya sudah punya kata sandi'],
  },
  field: {
    email: ['Email', 'Email'],
    password: ['Password', 'Kata sandi'],
    currentPassword: ['Current password', 'Kata sandi saat ini'],
    newPassword: ['New password', 'Kata sandi baru'],
    passwordRule: ['At least 8 characters', 'Minimal 8 karakter'],
    activationCode: ['Activation code', 'Kode aktivasi'],
  },
  shell: {
    menu: ['Menu', 'Menu'],
    account: ['My account', 'Akun saya'],
    changePassword: ['Change password', 'Ganti kata sandi'],
    passwordChanged: [
      'Password changed. Sign in again on your phone.',
      'Kata sandi diganti. Silakan masuk lagi di ponsel Anda.',
    ],
    signOut: ['Sign out', 'Keluar'],
    lightTheme: ['Use the light theme', 'Gunakan tema terang'],
    darkTheme: ['Use the dark theme', 'Gunakan tema gelap'],
    reconnecting: ['Reconnecting', 'Menyambung ulang'],
  },
  menu: {
    daily: ['Every day', 'Harian'],
    people: ['People', 'Kepegawaian'],
    schedule: ['Schedule and payroll', 'Jadwal dan penggajian'],
    company: ['Company', 'Perusahaan'],
  },
  notices: {
    title: ['Notices', 'Pemberitahuan'],
    open: [
      'Notices, {{unread}} unread',
      'Pemberitahuan, {{unread}} belum dibaca',
    ],
    unread: ['Unread', 'Belum dibaca'],
    markAll: ['Mark all as read', 'Tandai semua sudah dibaca'],
    empty: ['No notices yet', 'Belum ada pemberitahuan'],
  },
  deadEnd: {
    forbidden: ['No access', 'Tidak ada akses'],
    forbiddenHint: ['This page is for HR.', 'Halaman ini khusus HRD.'],
    missing: ['Page not found', 'Halaman tidak ditemukan'],
    missingHint: [
      'There is no page at this address.',
      'Tidak ada halaman di alamat ini.',
    ],
    broken: ['This page did not load', 'Halaman ini gagal dimuat'],
    brokenHint: [
      'Check your connection, then try again.',
      'Periksa koneksi Anda, lalu coba lagi.',
    ],
    home: ['Go to Today', 'Buka Hari ini'],
  },
  kit: {
    outdated: [
      'This may be out of date.',
      'Data ini mungkin bukan yang terbaru.',
    ],
    discardQuestion: [
      'Your changes are not saved.',
      'Perubahan Anda belum disimpan.',
    ],
    keepEditing: ['Keep editing', 'Lanjut mengisi'],
    discard: ['Discard', 'Buang'],
    halfTypedDate: [
      'This is not a whole date. Finish it or clear it.',
      'Tanggal ini belum benar. Lengkapi atau kosongkan.',
    ],
    noMatch: ['Nothing matches', 'Tidak ada yang cocok'],
    clear: ['Clear', 'Kosongkan'],
    allBranches: ['All branches', 'Semua cabang'],
    findEmployee: ['Search by name or number', 'Cari nama atau nomor'],
    previousMonth: ['Previous month', 'Bulan sebelumnya'],
    nextMonth: ['Next month', 'Bulan berikutnya'],
    chooseFile: ['Choose a file', 'Pilih berkas'],
    sending: ['Sending the file', 'Mengirim berkas'],
    working: ['Working on the file', 'Memproses berkas'],
  },
} as const;
