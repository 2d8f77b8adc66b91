export const rosterActions = {
  shift: {
    create: ['Created the shift {{name}}', 'Membuat shift {{name}}'],
    change: ['Changed the shift {{name}}', 'Mengubah shift {{name}}'],
    cancel_planned: [
      'Cancelled the times planned for the shift {{name}}',
      'Membatalkan rencana jam shift {{name}}',
    ],
  },
  rotation: {
    save: ['Saved the rotation {{name}}', 'Menyimpan rotasi {{name}}'],
    delete: ['Deleted the rotation {{name}}', 'Menghapus rotasi {{name}}'],
  },
  roster: {
    lend: [
      'Changed where people are lent. People affected: {{people}}',
      'Mengubah perbantuan {{people}} karyawan',
    ],
    import: [
      'Imported a roster. People affected: {{people}}',
      'Mengimpor jadwal {{people}} karyawan',
    ],
    clear: [
      'Put the roster back to the usual schedule. People affected: {{people}}',
      'Mengembalikan {{people}} karyawan ke jadwal biasa',
    ],
    copy_week: [
      'Copied a week of the roster. People affected: {{people}}',
      'Menyalin jadwal sepekan untuk {{people}} karyawan',
    ],
    rotate: [
      'Applied a rotation. People affected: {{people}}',
      'Menerapkan rotasi untuk {{people}} karyawan',
    ],
    assign: [
      'Changed the roster. People affected: {{people}}',
      'Mengubah jadwal {{people}} karyawan',
    ],
  },
  holiday: {
    change: ['Changed the holiday {{name}}', 'Mengubah hari libur {{name}}'],
    create: ['Added the holiday {{name}}', 'Menambahkan hari libur {{name}}'],
    delete: ['Removed the holiday {{name}}', 'Menghapus hari libur {{name}}'],
  },
} as const;
