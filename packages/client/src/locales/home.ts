export const home = {
  greeting: {
    morning: ['Good morning, {{name}}', 'Selamat pagi, {{name}}'],
    lateMorning: ['Good morning, {{name}}', 'Selamat siang, {{name}}'],
    afternoon: ['Good afternoon, {{name}}', 'Selamat siang, {{name}}'],
    lateAfternoon: ['Good afternoon, {{name}}', 'Selamat sore, {{name}}'],
    evening: ['Good evening, {{name}}', 'Selamat malam, {{name}}'],
  },
  status: {
    in: ['Clocked in', 'Sudah masuk'],
    out: ['Clocked out', 'Sudah pulang'],
    notYet: ['Not clocked in', 'Belum absen'],
  },
  shift: {
    today: ["Today's shift", 'Shift hari ini'],
    of: ['Shift of {{date}}', 'Shift {{date}}'],
    none: ['No shift', 'Tidak ada shift'],
    noBranch: ['No branch yet', 'Belum ada cabang'],
    firstIn: ['In {{time}}', 'Masuk {{time}}'],
    lastOut: ['Out {{time}}', 'Pulang {{time}}'],
    missedIn: [
      'No clock-in is recorded. If you are going home, you can still clock out and send a correction with it.',
      'Belum ada absen masuk. Jika hendak pulang, Anda tetap dapat absen pulang sekaligus mengajukan koreksi.',
    ],
    late: ['{{duration}} late', 'Terlambat {{duration}}'],
  },
  lastPunch: ['Last punch', 'Absen terakhir'],
  review: {
    facePending: [
      'Your punch and its time are saved. The selfie is still being checked.',
      'Absen dan jamnya sudah tersimpan. Selfie masih diperiksa.',
    ],
    newDevice: [
      'Your punch and its time are saved. HR will confirm this new phone or fingerprint.',
      'Absen dan jamnya sudah tersimpan. HRD akan mengonfirmasi ponsel atau sidik jari baru ini.',
    ],
    fieldDuty: [
      'Your punch and its time are saved. Your manager or HR will read your field duty note.',
      'Absen dan jamnya sudah tersimpan. Atasan atau HRD akan membaca keterangan tugas lapangan Anda.',
    ],
    other: [
      'Your punch and its time are saved. HR will take a look, and you need do nothing.',
      'Absen dan jamnya sudah tersimpan. HRD akan meninjaunya; Anda tidak perlu melakukan apa pun.',
    ],
    accepted: [
      'HR reviewed this punch and accepted it.',
      'HRD sudah meninjau dan menerima absen ini.',
    ],
  },
  ask: {
    annual: ['Take leave', 'Ajukan cuti'],
    sick: ['Report sick', 'Izin sakit'],
    overtime: ['Log overtime', 'Ajukan lembur'],
  },
} as const;
