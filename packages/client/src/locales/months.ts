export const months = {
  summary: ['Monthly summary', 'Rekap bulanan'],
  attendance: ['Attendance', 'Kehadiran'],
  totals: {
    presentDays: ['Days present', 'Hari hadir'],
    lateDays: ['Late arrivals', 'Datang terlambat'],
    lateMinutes: ['Late minutes', 'Menit terlambat'],
    absentDays: ['Absences', 'Hari alpa'],
    leaveDays: ['Leave days', 'Hari cuti'],
    overtimeHours: ['Overtime hours', 'Jam lembur'],
    incompleteDays: ['Incomplete days', 'Hari tidak lengkap'],
    reviewDays: ['Days under review', 'Hari ditinjau'],
  },
  shortTotals: {
    presentDays: ['H', 'H'],
    lateMinutes: ['Late\nmin', 'Telat\nmnt'],
    absentDays: ['A', 'A'],
    leaveDays: ['C+S\n+I', 'C+S\n+I'],
    overtimeHours: ['OT\nh', 'Lbr\njam'],
  },
  frozen: [
    'This month is closed, and its figures are final.',
    'Periode ini sudah ditutup dan angkanya final.',
  ],
  chart: ['Hours worked each day', 'Jam kerja per hari'],
  legend: {
    good: ['On time', 'Tepat waktu'],
    warn: ['Late or under review', 'Terlambat atau ditinjau'],
    bad: ['Absent or incomplete', 'Alpa atau tidak lengkap'],
    neutral: ['On leave', 'Cuti'],
  },
  pastDays: ['Days and punches', 'Hari dan absen'],
  comingDays: ['Coming up', 'Jadwal berikutnya'],
  day: {
    lateBy: ['{{minutes}} min late', 'Terlambat {{minutes}} menit'],
    leftEarly: ['Left {{minutes}} min early', 'Pulang cepat {{minutes}} menit'],
    overtime: ['{{hours}} h overtime', 'Lembur {{hours}} jam'],
    halfDay: ['Half day of leave', 'Cuti setengah hari'],
    halfAbsent: ['Absent for half the day', 'Alpa setengah hari'],
    excused: ['{{minutes}} min excused', 'Izin {{minutes}} menit'],
    doubtful: ['Doubtful', 'Meragukan'],
    confirmed: ['Marked as right', 'Ditandai benar'],
    corrected: ['Corrected', 'Dikoreksi'],
    worked: ['Worked', 'Lama kerja'],
    review: ['Review', 'Tinjau'],
    punches: ['Punches', 'Absen'],
    fitsShift: [
      'The punches fit {{name}} far better.',
      'Absennya jauh lebih cocok dengan shift {{name}}.',
    ],
    approvedOvertime: [
      'Approved overtime: {{hours}}.',
      'Lembur yang disetujui: {{hours}}.',
    ],
    noShift: ['No shift', 'Tanpa shift'],
    noIn: ['The in is missing.', 'Absen masuk tidak ada.'],
    noOut: ['The out is missing.', 'Absen pulang tidak ada.'],
    punch: ['Punch', 'Absen'],
    time: ['Time', 'Waktu'],
    method: ['Method', 'Metode'],
    remarks: ['Remarks', 'Keterangan'],
    in: ['In', 'Masuk'],
    out: ['Out', 'Pulang'],
    noPunches: ['No punches on this day', 'Tidak ada absen pada hari ini'],
    correct: ['Request a correction', 'Ajukan koreksi'],
  },
  team: {
    title: ['Team today', 'Tim hari ini'],
    empty: ['Nobody here', 'Tidak ada karyawan'],
    emptyHint: [
      'People who report to you appear here. Try another filter.',
      'Bawahan Anda tampil di sini. Coba filter lain.',
    ],
  },
  title: ['Months', 'Rekap bulanan'],
  recap: ['Recap', 'Rekap'],
  byBranch: ['By branch', 'Per cabang'],
  branchChart: [
    'Lateness and absence by branch',
    'Keterlambatan dan alpa per cabang',
  ],
  chartHint: [
    'The {{number}} with the most',
    '{{number}} dengan jumlah terbanyak',
  ],
  noDays: [
    'Nothing to count in this month',
    'Belum ada yang dihitung di periode ini',
  ],
  letters: {
    H: ['Present', 'Hadir'],
    DL: ['Business trip', 'Dinas luar'],
    S: ['Sick', 'Sakit'],
    I: ['Other leave', 'Izin'],
    C: ['Annual leave', 'Cuti tahunan'],
    A: ['Absent', 'Alpa'],
    L: ['Day off', 'Libur'],
    TL: ['Incomplete', 'Tidak lengkap'],
    PT: ['Under review', 'Perlu ditinjau'],
  },
  marks: [
    'Underlined: late · ½ half a day of leave · * hours excused · ? doubtful',
    'Garis bawah: terlambat · ½ cuti setengah hari · * izin beberapa jam · ? meragukan',
  ],
  only: {
    label: ['Show', 'Tampilkan'],
    problems: ['Only with problems', 'Hanya yang bermasalah'],
    absences: ['Only with absences', 'Hanya yang pernah alpa'],
  },
  nobodyWith: {
    problems: [
      'Nobody here has anything to settle',
      'Tidak ada yang perlu diselesaikan di sini',
    ],
    absences: ['Nobody here was absent', 'Tidak ada yang alpa di sini'],
  },
  report: {
    tab: ['Report', 'Laporan'],
    from: ['First date', 'Tanggal pertama'],
    to: ['Last date', 'Tanggal terakhir'],
    by: ['Rank by', 'Urutkan menurut'],
    figures: {
      lateMinutes: ['Lateness', 'Keterlambatan'],
      absentDays: ['Absence', 'Alpa'],
      overtimeHours: ['Overtime', 'Lembur'],
    },
    byBranch: ['{{figure}} by branch', '{{figure}} per cabang'],
    byPerson: ['{{figure}} by person', '{{figure}} per karyawan'],
    people: ['By person', 'Per karyawan'],
    rows: ['Rows', 'Baris'],
    download: ['Download for Excel', 'Unduh untuk Excel'],
    empty: [
      'Nobody was employed on these dates',
      'Tidak ada karyawan pada rentang tanggal ini',
    ],
  },
  close: {
    title: ['Month close', 'Tutup periode'],
    hint: [
      'Lock a month and export it to payroll',
      'Kunci periode dan ekspor ke penggajian',
    ],
    tab: ['Close and export', 'Tutup dan ekspor'],
    open: ['Open', 'Terbuka'],
    closed: ['Closed', 'Ditutup'],
    closedBy: [
      'Closed by {{name}} on {{at}}.',
      'Ditutup oleh {{name}} pada {{at}}.',
    ],
    overridden: [
      'Some things were still unsettled.',
      'Saat itu masih ada yang belum selesai.',
    ],
    exportedAt: ['Last exported on {{at}}.', 'Terakhir diekspor pada {{at}}.'],
    checklist: ['Before you close', 'Sebelum menutup'],
    settled: ['Everything is settled.', 'Semua sudah selesai.'],
    running: ['This month is still running.', 'Periode ini masih berjalan.'],
    notBegun: [
      'This month has not begun, so it cannot be closed.',
      'Periode ini belum dimulai, jadi belum dapat ditutup.',
    ],
    branchSettled: [
      'Everything at this branch is settled.',
      'Semua di cabang ini sudah selesai.',
    ],
    kindSettled: ['None are left', 'Tidak ada yang tersisa'],
    ifClosed: ['If you close now:', 'Jika ditutup sekarang:'],
    select: ['Select', 'Pilih'],
    selectAll: ['Select all {{number}}', 'Pilih semua ({{number}})'],
    find: ['Search by name, date or shift', 'Cari nama, tanggal, atau shift'],
    notHeard: [
      'Nothing has come from it since',
      'Tidak ada data masuk sejak itu',
    ],
    look: ['Open', 'Buka'],
    scansHeld: ['Scans held: {{number}}', '{{number}} scan tertahan'],
    more: ['and {{number}} more', 'dan {{number}} lainnya'],
    settle: ['Settle these', 'Selesaikan'],
    action: ['Close month', 'Tutup periode'],
    question: ['Close {{month}}?', 'Tutup {{month}}?'],
    consequence: [
      'Its totals are frozen. Punches, requests and rosters dated in it can no longer change, unless you reopen it.',
      'Angkanya dibekukan. Absen, pengajuan, dan jadwal di dalamnya tidak dapat diubah lagi, kecuali periode dibuka kembali.',
    ],
    override: [
      'Close with unsettled things ({{number}}), and accept the flagged punches',
      'Tutup meski {{number}} hal belum selesai, dan terima absen yang perlu ditinjau',
    ],
    stopClocking: [
      'Stop all clocking up to {{date}}',
      'Hentikan semua absen sampai {{date}}',
    ],
    done: ['Month closed', 'Periode ditutup'],
    reopen: ['Reopen month', 'Buka kembali'],
    reopenWarning: [
      'Its figures can change again, and may then differ from what payroll received.',
      'Angkanya dapat berubah lagi sehingga bisa berbeda dari yang diterima penggajian.',
    ],
    reopened: ['Month reopened', 'Periode dibuka kembali'],
  },
  unsettled: {
    pending_requests: ['Pending requests', 'Pengajuan yang menunggu'],
    flagged_punches: ['Flagged punches', 'Absen yang perlu ditinjau'],
    incomplete_days: ['Incomplete days', 'Hari tidak lengkap'],
    doubtful_days: ['Doubtful days', 'Hari yang meragukan'],
    uncovered_overtime: [
      'Overtime that no punches cover',
      'Lembur tanpa absen yang sesuai',
    ],
    holiday_work: [
      'Holiday work with no overtime request',
      'Kerja di hari libur tanpa pengajuan lembur',
    ],
    held_scans: ['Held scans', 'Scan tertahan'],
    unconfirmed_pins: [
      'Unconfirmed PIN matches',
      'PIN yang belum dikonfirmasi',
    ],
    silent_terminals: ['Silent terminals', 'Mesin absensi yang terputus'],
  },
  ifClosed: {
    pending_requests: [
      'They will not count, and cannot be decided after the close.',
      'Tidak dihitung, dan tidak dapat diputuskan setelah periode ditutup.',
    ],
    flagged_punches: [
      'They are accepted unseen, and go back under review if you reopen the month.',
      'Diterima tanpa ditinjau, dan kembali ditinjau jika periode dibuka lagi.',
    ],
    incomplete_days: [
      'They count as neither present nor absent.',
      'Tidak dihitung hadir maupun alpa.',
    ],
    doubtful_days: [
      'They are exported as counted, which may not be what happened.',
      'Diekspor sesuai hitungan, yang mungkin tidak sesuai kenyataan.',
    ],
    uncovered_overtime: [
      'The approved hours are exported in full, unless you revoke them.',
      'Jam yang disetujui diekspor penuh, kecuali Anda mencabutnya.',
    ],
    holiday_work: [
      'It is owed as overtime, but only approved hours are exported.',
      'Wajib dibayar sebagai lembur, tetapi hanya jam yang disetujui yang diekspor.',
    ],
    held_scans: [
      'They do not count, so someone may show as absent.',
      'Tidak dihitung, sehingga seseorang bisa tercatat alpa.',
    ],
    unconfirmed_pins: [
      'Their scans count for the person with the same number.',
      'Scan-nya dihitung untuk karyawan bernomor sama.',
    ],
    silent_terminals: [
      'Scans that they send later do not count until the month is reopened.',
      'Scan yang terkirim belakangan tidak dihitung sampai periode dibuka kembali.',
    ],
  },
  remedy: {
    shiftWorked: {
      title: ['Roster the shift worked', 'Jadwalkan shift yang dijalani'],
      effect: [
        'Each day gets the shift that its punches fit, and is counted again.',
        'Tiap hari diberi shift yang cocok dengan absennya, lalu dihitung ulang.',
      ],
      reason: [
        'Worked another shift than was rostered',
        'Bekerja pada shift yang berbeda dari jadwal',
      ],
    },
    shiftTime: {
      title: ["Use the shift's time", 'Pakai jam shift'],
      effect: [
        "A correction fills what is missing with the shift's own time. The punches are kept.",
        'Koreksi mengisi absen yang terlewat dengan jam shift. Absen aslinya tetap tersimpan.',
      ],
      reason: [
        'Worked the shift, and missed a punch',
        'Bekerja sesuai shift, tetapi lupa absen',
      ],
    },
    typedTime: {
      title: ['Type a time', 'Ketik jam'],
      effect: [
        'A correction sets the times that you give. Leave one blank to keep its punch.',
        'Koreksi memakai jam yang Anda isi. Kosongkan salah satunya agar absennya tetap berlaku.',
      ],
      reason: ['Time corrected by HR', 'Jam dikoreksi oleh HR'],
    },
    leave: {
      title: ['Enter leave', 'Catat cuti atau sakit'],
      effect: [
        'It is approved at once, under the usual checks of balance and overlap.',
        'Langsung disetujui, dengan pemeriksaan saldo dan tumpang tindih seperti biasa.',
      ],
      reason: [
        'Reported to HR outside the app',
        'Dilaporkan ke HR di luar aplikasi',
      ],
    },
    overtime: {
      title: ['Enter the overtime worked', 'Catat lembur sesuai absen'],
      effect: [
        'The hours that the punches show are approved as overtime at once.',
        'Jam yang tercatat pada absen langsung disetujui sebagai lembur.',
      ],
      reason: [
        'Overtime as the punches show it',
        'Lembur sesuai catatan absen',
      ],
    },
    cutOvertime: {
      title: ['Cut to the hours worked', 'Sesuaikan dengan absen'],
      effect: [
        'The approved overtime is revoked, and the part that the punches show takes its place.',
        'Lembur yang disetujui dicabut, lalu diganti dengan bagian yang tercatat pada absen.',
      ],
      reason: [
        'Overtime as the punches show it',
        'Lembur sesuai catatan absen',
      ],
    },
    shift: {
      title: ['Change the roster', 'Ubah jadwal'],
      effect: [
        'The day gets this shift, or becomes a day off, and is counted again.',
        'Hari ini diberi shift tersebut atau dijadikan libur, lalu dihitung ulang.',
      ],
      reason: ['The roster was out of date', 'Jadwal belum diperbarui'],
    },
    confirm: {
      title: ['Mark as right', 'Tandai benar'],
      effect: [
        'No figure changes. Each day leaves the checklist until something in it changes.',
        'Tidak ada angka yang berubah. Hari itu keluar dari daftar sampai ada perubahan padanya.',
      ],
      reason: [
        'Checked, and right as counted',
        'Sudah diperiksa dan hitungannya benar',
      ],
    },
    accept: {
      title: ['Accept', 'Terima'],
      effect: [
        'The punches count, and a new phone that made one is trusted from then on. Their photos and places are under Flagged punches.',
        'Absen dihitung, dan ponsel baru yang dipakai akan dipercaya sejak itu. Foto dan lokasinya ada di halaman tinjauan absen.',
      ],
      reason: ["Checked at the month's close", 'Diperiksa saat tutup periode'],
    },
    void: {
      title: ['Void', 'Batalkan'],
      effect: [
        'The punches stop counting, and each person is told your reason.',
        'Absen tidak lagi dihitung, dan alasan Anda disampaikan kepada karyawannya.',
      ],
      reason: [
        'The punch could not be verified',
        'Absen tidak dapat diverifikasi',
      ],
    },
    approve: {
      title: ['Approve', 'Setujui'],
      effect: [
        'Where a request still waits for a manager, you take over their level. The audit log shows that.',
        'Jika pengajuan masih menunggu atasan, Anda mengambil alih tahapnya. Hal ini tercatat di log audit.',
      ],
      reason: ["Decided at the month's close", 'Diputuskan saat tutup periode'],
    },
    reject: {
      title: ['Reject', 'Tolak'],
      effect: [
        'Each person is told your reason. Where a request still waits for a manager, you take over their level.',
        'Alasan Anda disampaikan kepada karyawannya. Jika pengajuan masih menunggu atasan, Anda mengambil alih tahapnya.',
      ],
      reason: [
        "Not approved by the month's close",
        'Belum disetujui sampai tutup periode',
      ],
    },
    timeIn: ['Time in', 'Jam masuk'],
    timeOut: ['Time out', 'Jam pulang'],
    kind: ['Kind', 'Jenis'],
    part: ['Part of the day', 'Bagian hari'],
    wholeDay: ['The whole day', 'Sehari penuh'],
    noOvertime: ['No overtime', 'Tanpa lembur'],
    preview: ['To be saved', 'Yang akan disimpan'],
    apply: ['Apply to {{number}}', 'Terapkan pada {{number}}'],
    done: [
      '{{remedy}}: done for {{number}}.',
      '{{remedy}}: {{number}} selesai.',
    ],
    waiting: [
      'Your own, which wait for approval: {{number}}.',
      '{{number}} milik Anda sendiri menunggu persetujuan.',
    ],
    refused: ['Left as they were: {{number}}.', '{{number}} tidak diubah.'],
    notAll: ['Not everything was saved', 'Tidak semuanya tersimpan'],
    lessOvertime: [
      'Some overtime no longer counts',
      'Sebagian lembur tidak lagi dihitung',
    ],
    unconfirm: ['Take the mark back', 'Batalkan tanda benar'],
    otherRequest: ['Another request…', 'Pengajuan lain…'],
    confirmPins: ['Confirm the matches', 'Konfirmasi kecocokan'],
    openTerminal: ['Go to the terminal', 'Buka halaman mesin'],
  },
  export: {
    title: ['Export', 'Ekspor'],
    draft: [
      'The month is open, so an export is a draft that may still change.',
      'Periode masih terbuka, jadi hasil ekspor berupa draf yang bisa berubah.',
    ],
    format: ['Format', 'Format'],
    download: ['Download', 'Unduh'],
    share: ['Export and share', 'Ekspor dan bagikan'],
    zone: ['Time zone of the importing system', 'Zona waktu sistem tujuan'],
    files: {
      xlsx: [
        'Excel: summary, days and overtime',
        'Excel: rekap, harian, dan lembur',
      ],
      summary: ['CSV: summary', 'CSV: rekap'],
      days: ['CSV: days', 'CSV: harian'],
      overtime: ['CSV: overtime', 'CSV: lembur'],
      json: ['JSON', 'JSON'],
      odoo: ['Punches for Odoo', 'Absen untuk Odoo'],
      frappe: ['Punches for Frappe HR', 'Absen untuk Frappe HR'],
    },
  },
  keys: {
    title: ['API keys', 'Kunci API'],
    hint: [
      'A key lets payroll software download exports, which hold national ids. It can change nothing, and stops when its holder is no longer an HR user.',
      'Kunci ini membolehkan aplikasi penggajian mengunduh ekspor, yang memuat NIK KTP. Kunci tidak dapat mengubah apa pun, dan berhenti saat pemegangnya bukan HR lagi.',
    ],
    issue: ['Issue a key', 'Buat kunci'],
    nameHint: [
      'The software that will use it',
      'Aplikasi yang akan memakainya',
    ],
    empty: ['No keys yet', 'Belum ada kunci'],
    emptyHint: [
      'Issue one for each payroll system, so that you can revoke them apart.',
      'Buat satu kunci untuk tiap sistem penggajian agar dapat dicabut terpisah.',
    ],
    holder: ['Held by', 'Pemegang'],
    stopped: ['Stopped: no HR access', 'Berhenti: tanpa akses HR'],
    takeOver: ['Take over', 'Ambil alih'],
    takeOverWarning: [
      'The key then works for as long as you are an HR user. If {{name}} may still have a copy, revoke it and issue another.',
      'Kunci akan berlaku selama Anda menjadi HR. Jika {{name}} mungkin masih menyimpan salinannya, cabut kunci ini dan buat yang baru.',
    ],
    answerLost: [
      'Your first try issued this key, and it cannot be shown twice. Revoke it, and issue another.',
      'Kunci ini sudah dibuat pada percobaan pertama dan tidak dapat ditampilkan dua kali. Cabut kunci ini, lalu buat yang baru.',
    ],
    created: ['Issued', 'Dibuat'],
    lastUsed: ['Last export', 'Ekspor terakhir'],
    never: ['Never', 'Belum pernah'],
    key: ['Key', 'Kunci'],
    shownOnce: [
      'Copy this key now. It is not shown again.',
      'Salin kunci ini sekarang. Kunci tidak ditampilkan lagi.',
    ],
    example: ['Send it as a bearer token:', 'Kirim sebagai bearer token:'],
    copy: ['Copy', 'Salin'],
    copied: ['Copied', 'Tersalin'],
    revoke: ['Revoke', 'Cabut'],
    revokeWarning: [
      '{{name}} loses access at once.',
      '{{name}} langsung kehilangan akses.',
    ],
  },
} as const;
