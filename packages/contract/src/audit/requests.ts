export const requestActions = {
  request: {
    approve: [
      'Approved a request of {{name}} at level {{level}}',
      'Menyetujui pengajuan {{name}} di tingkat {{level}}',
    ],
    reject: [
      'Rejected a request of {{name}} at level {{level}}',
      'Menolak pengajuan {{name}} di tingkat {{level}}',
    ],
    enter: [
      'Entered a request for {{name}}',
      'Membuat pengajuan untuk {{name}}',
    ],
    cancel: [
      'Cancelled a request of {{name}}',
      'Membatalkan pengajuan {{name}}',
    ],
    shorten: [
      'Shortened a request of {{name}}',
      'Memperpendek pengajuan {{name}}',
    ],
    restore: [
      'Restored a request of {{name}}',
      'Memulihkan pengajuan {{name}}',
    ],
    reassign: [
      'Passed a request of {{name}} to {{approver}}',
      'Mengalihkan pengajuan {{name}} kepada {{approver}}',
    ],
    revoke: [
      'Revoked an approved request of {{name}}',
      'Mencabut pengajuan {{name}} yang sudah disetujui',
    ],
  },
  balance: {
    adjust: [
      'Adjusted the {{year}} leave days of {{name}} by {{days}}',
      'Menyesuaikan sisa cuti {{year}} milik {{name}} sebanyak {{days}} hari',
    ],
  },
  deputy: {
    create: [
      'Named {{deputy}} as deputy for {{name}}',
      'Menunjuk {{deputy}} sebagai pengganti {{name}}',
    ],
    delete: [
      'Removed {{deputy}} as deputy for {{name}}',
      'Mencabut {{deputy}} sebagai pengganti {{name}}',
    ],
  },
  leave_kind: {
    create: [
      'Added the leave kind {{name}}',
      'Menambahkan jenis izin {{name}}',
    ],
    change: ['Changed the leave kind {{name}}', 'Mengubah jenis izin {{name}}'],
  },
} as const;
