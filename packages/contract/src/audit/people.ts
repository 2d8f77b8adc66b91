export const peopleActions = {
  company: {
    create: ['Created the company {{name}}', 'Membuat perusahaan {{name}}'],
    change: [
      "Changed the company's settings",
      'Mengubah pengaturan perusahaan',
    ],
  },
  branch: {
    create: ['Added the branch {{name}}', 'Menambahkan cabang {{name}}'],
    change: ['Changed the branch {{name}}', 'Mengubah cabang {{name}}'],
  },
  employee: {
    create: ['Added {{name}}', 'Menambahkan {{name}}'],
    change: ['Changed the record of {{name}}', 'Mengubah data {{name}}'],
    cancel_plan: [
      'Cancelled a planned change of {{name}}',
      'Membatalkan rencana perubahan {{name}}',
    ],
    leave: ['Recorded that {{name}} leaves', 'Mencatat {{name}} keluar'],
    rehire: ['Rehired {{name}}', 'Mempekerjakan kembali {{name}}'],
    undo_rehire: [
      'Took back the rehire of {{name}}',
      'Membatalkan penerimaan kembali {{name}}',
    ],
    reset_access: [
      'Reset the access of {{name}}',
      'Mengatur ulang akses {{name}}',
    ],
    import: [
      'Imported {{file}}: {{created}} added, {{updated}} changed',
      'Mengimpor {{file}}: {{created}} ditambahkan, {{updated}} diubah',
    ],
    slips: [
      'Made new activation slips: {{people}}',
      'Membuat {{people}} slip aktivasi baru',
    ],
  },
  document: {
    add: ['Added a document for {{name}}', 'Menambahkan dokumen {{name}}'],
    delete: ['Deleted a document of {{name}}', 'Menghapus dokumen {{name}}'],
  },
  deletion: {
    complete: [
      'Erased the personal data of {{name}}',
      'Menghapus data pribadi {{name}}',
    ],
  },
} as const;
