export const kiosk = {
  add: ['Add kiosk', 'Tambah kios'],
  setup: ['Pairing', 'Pemasangan'],
  code: ['Pairing code', 'Kode pemasangan'],
  codeHint: [
    'The code works once, for an hour. Pair the kiosk at its branch, since the first address that it calls from is trusted.',
    'Kode berlaku sekali, selama satu jam. Pasangkan kios di cabangnya, karena alamat pertama yang dipakainya otomatis dipercaya.',
  ],
  paired: ['Paired', 'Terpasang'],
  unpaired: ['Not paired', 'Belum terpasang'],
  needsHttps: [
    'A browser opens its camera only over HTTPS. Serve this address with a certificate first.',
    'Browser hanya membuka kamera lewat HTTPS. Pasang sertifikat untuk alamat ini lebih dulu.',
  ],
  revoke: ['Revoke this kiosk', 'Cabut kios ini'],
  renew: ['New pairing code', 'Kode pemasangan baru'],
  renewHint: [
    'Any tablet that is paired stops working at once. You get a new code, for that tablet or another.',
    'Tablet yang sudah terpasang langsung berhenti berfungsi. Anda mendapat kode baru, untuk tablet itu atau yang lain.',
  ],
  silentHint: [
    'Nobody can clock there until its page is open and online again.',
    'Tidak ada yang bisa absen di sana sampai halamannya terbuka dan tersambung lagi.',
  ],
  addressHint: [
    "Its punches are held. A branch's address often changes, but someone may also have carried the kiosk elsewhere.",
    'Absen dari alamat ini ditahan. Alamat cabang sering berubah, tetapi bisa juga kios dibawa ke tempat lain.',
  ],
  noNumber: [
    'People at this branch who have no employee number, and so cannot clock here: {{people}}',
    'Karyawan cabang ini yang belum punya nomor karyawan, sehingga belum bisa absen di sini: {{people}}',
  ],
  giveNumbers: ['Give them numbers', 'Beri nomor'],
  giveNumbersHint: [
    'Each gets the next free employee number from {{first}}. You can change it on their page.',
    'Masing-masing mendapat nomor karyawan yang belum terpakai, mulai {{first}}. Nomornya bisa diubah di halaman karyawan.',
  ],
  numbersGiven: [
    'Their numbers are listed under Employees.',
    'Nomor mereka tercantum di halaman Karyawan.',
  ],
  pairTitle: ['Pair this kiosk', 'Pasangkan kios ini'],
  pairHint: [
    'HR gets the code in the back office, under Terminals > Add kiosk.',
    'HRD mendapatkan kodenya di back office, pada Mesin absensi > Tambah kios.',
  ],
  pair: ['Pair', 'Pasangkan'],
  yourNumber: ['Your employee number', 'Nomor karyawan Anda'],
  continue: ['Continue', 'Lanjut'],
  checking: ['Checking…', 'Memeriksa…'],
  clocked: {
    in: ['Clocked in at {{time}}', 'Absen masuk pukul {{time}}'],
    out: ['Clocked out at {{time}}', 'Absen pulang pukul {{time}}'],
    held: ['Saved at {{time}}', 'Tersimpan pukul {{time}}'],
  },
  numbered: ['Number {{number}}', 'Nomor {{number}}'],
  forReview: ['HR will review it.', 'HRD akan meninjaunya.'],
  next: ['Next person', 'Orang berikutnya'],
  offline: ['This kiosk is offline', 'Kios ini tidak tersambung'],
  offlineHint: [
    'Clocking needs a connection. It keeps trying. Meanwhile, tell your manager when you came or left.',
    'Absen memerlukan koneksi. Kios terus mencoba. Sementara itu, laporkan jam datang atau pulang Anda ke atasan.',
  ],
  notSent: [
    'Your punch is not confirmed. Take the photos again.',
    'Absen Anda belum terkonfirmasi. Ambil foto lagi.',
  ],
  untrusted: [
    'This kiosk is on a new network. Punches are saved, and count once HR trusts it.',
    'Kios ini berada di jaringan baru. Absen tetap disimpan, dan dihitung setelah HRD memercayainya.',
  ],
  noCamera: [
    "The camera did not start. Allow it in the browser's settings, and open this page over HTTPS.",
    'Kamera tidak dapat dibuka. Izinkan di pengaturan browser, dan buka halaman ini lewat HTTPS.',
  ],
  enrol: ['Enrol a face', 'Daftarkan wajah'],
  witnessHint: [
    "For HR or the worker's manager, with their own email and password. Do not let the browser save them.",
    'Untuk HRD atau atasan karyawan, dengan email dan kata sandi sendiri. Jangan simpan di browser ini.',
  ],
  theirNumber: ["The worker's number", 'Nomor karyawan yang didaftarkan'],
  mayRefuse: [
    'You can still clock here, and HR then looks at your photos. To withdraw later, tell HR or use Profile in the app.',
    'Anda tetap bisa absen di sini, dan HRD akan memeriksa foto Anda. Untuk menarik persetujuan, hubungi HRD atau buka Profil di aplikasi.',
  ],
  awaitsHr: [
    'HR reviews your punches until they have confirmed it.',
    'Absen Anda ditinjau sampai HRD mengonfirmasinya.',
  ],
} as const;
