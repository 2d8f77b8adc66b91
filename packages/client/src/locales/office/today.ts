export const today = {
  title: ['Today', 'Hari ini'],
  state: {
    people: ['People', 'Karyawan'],
    in: ['In', 'Sudah masuk'],
    out: ['Clocked out', 'Sudah pulang'],
    late: ['Late', 'Terlambat'],
    expected: ['Not yet in', 'Belum masuk'],
    overdue: ['Overdue', 'Lewat waktu'],
    review: ['Under review', 'Perlu ditinjau'],
    leave: ['On leave', 'Cuti atau izin'],
    trip: ['On a trip', 'Dinas luar'],
    absent: ['Absent', 'Alpa'],
    incomplete: ['Incomplete', 'Tidak lengkap'],
    off: ['Day off', 'Libur'],
  },
  waiting: ['{{number}} waiting', '{{number}} menunggu'],
  everyone: ['Everyone', 'Semua karyawan'],
  branches: ['Branches today', 'Cabang hari ini'],
  findBranch: ['Search branches', 'Cari cabang'],
  turnout: ['Turnout', 'Kehadiran'],
  arrived: ['{{arrived}} of {{due}}', '{{arrived}} dari {{due}}'],
  nobodyDue: ['Nobody is due', 'Tidak ada jadwal'],
  shift: ['Shift', 'Shift'],
  firstIn: ['In', 'Masuk'],
  lastOut: ['Out', 'Pulang'],
  lateBy: ['{{minutes}} min late', 'Telat {{minutes}} menit'],
  overdueHint: [
    'Their shift has begun, the grace has run out, and they are not in.',
    'Shift sudah dimulai dan toleransi sudah habis, tetapi belum absen masuk.',
  ],
  overdueMost: [
    'The {{number}} branches with the most. The table has the rest.',
    '{{number}} cabang dengan jumlah terbanyak. Sisanya ada di tabel.',
  ],
  lentFrom: ['Lent by {{name}}', 'Diperbantukan dari {{name}}'],
  nobody: ['Nobody here right now', 'Saat ini tidak ada siapa pun'],
  noBranches: ['Nothing to show yet', 'Belum ada yang ditampilkan'],
  noBranchesHint: [
    'Branches appear here once people work at them.',
    'Cabang muncul di sini setelah ada karyawannya.',
  ],
} as const;

export const setup = {
  title: ['Set up your company', 'Siapkan perusahaan Anda'],
  progress: [
    '{{done}} of {{steps}} steps done',
    '{{done}} dari {{steps}} langkah selesai',
  ],
  hide: ['Hide', 'Sembunyikan'],
  done: ['Done', 'Selesai'],
  branches: {
    title: ['Add your branches', 'Tambahkan cabang'],
    text: [
      'Where people clock in, and in which time zone.',
      'Tempat karyawan absen dan zona waktunya.',
    ],
  },
  shifts: {
    title: ['Create shifts', 'Buat shift'],
    text: [
      'Working hours and the grace for lateness.',
      'Jam kerja dan toleransi keterlambatan.',
    ],
  },
  employees: {
    title: ['Add employees', 'Tambahkan karyawan'],
    text: [
      'Import the spreadsheet that you already have.',
      'Impor dari lembar kerja yang sudah Anda miliki.',
    ],
  },
  schedule: {
    title: ['Give people shifts', 'Atur jadwal kerja'],
    text: [
      'With no shift, nobody is ever late or absent.',
      'Tanpa shift, terlambat dan alpa tidak dihitung.',
    ],
  },
  activation: {
    title: ['Hand out activation slips', 'Bagikan slip aktivasi'],
    text: [
      'Each person sets a password with their code.',
      'Tiap karyawan membuat kata sandi dengan kodenya.',
    ],
  },
  clocking: {
    title: ['Make the first punch', 'Lakukan absen pertama'],
    text: [
      'On a tablet as a kiosk, on a terminal, or in the app.',
      'Lewat tablet sebagai kios, mesin absensi, atau aplikasi.',
    ],
  },
} as const;
