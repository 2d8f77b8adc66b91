export const shell = {
  tabs: {
    Home: ['Home', 'Beranda'],
    Requests: ['Requests', 'Pengajuan'],
    Summary: ['Summary', 'Rekap'],
    Profile: ['Profile', 'Profil'],
  },
  done: ['Done', 'Selesai'],
  choose: ['Choose', 'Pilih'],
  chosen: ['Chosen', 'Dipilih'],
  chosenCount: ['{{number}} chosen', '{{number}} dipilih'],
  clear: ['Clear', 'Kosongkan'],
  required: ['This is required', 'Wajib diisi'],
  reveal: ['Show what I typed', 'Tampilkan ketikan'],
  conceal: ['Hide what I typed', 'Sembunyikan ketikan'],
  noMatch: ['Nothing matches', 'Tidak ada yang cocok'],
  loadFailed: ['This could not be loaded', 'Gagal memuat'],
  stale: ['This may be out of date', 'Data ini mungkin belum terbaru'],
  openSettings: ['Open settings', 'Buka pengaturan'],
  previousMonth: ['Previous month', 'Bulan sebelumnya'],
  nextMonth: ['Next month', 'Bulan berikutnya'],
  beforeSaving: {
    title: ['Before you save', 'Sebelum menyimpan'],
    proceed: ['Save anyway', 'Tetap simpan'],
  },
  discard: {
    title: ['Discard your changes?', 'Buang perubahan?'],
    message: [
      'What you entered has not been saved.',
      'Isian Anda belum disimpan.',
    ],
    confirm: ['Discard', 'Buang'],
    cancel: ['Keep editing', 'Lanjut mengisi'],
  },
  duration: {
    minutes: ['{{minutes}} min', '{{minutes}} mnt'],
    hours: ['{{hours}} h', '{{hours}} jam'],
    both: ['{{hours}} h {{minutes}} min', '{{hours}} jam {{minutes}} mnt'],
  },
  map: {
    alone: [
      'Map of the branch and its {{radius}} radius',
      'Peta cabang dengan radius {{radius}}',
    ],
    withPin: [
      'Map: the pin is {{distance}} from the branch, whose radius is {{radius}}',
      'Peta: pin berjarak {{distance}} dari cabang, dengan radius {{radius}}',
    ],
  },
  admin: {
    title: ['Admin', 'Admin'],
    review: ['To review', 'Perlu ditinjau'],
    organisation: ['Company', 'Perusahaan'],
    payroll: ['Payroll', 'Penggajian'],
  },
} as const;
