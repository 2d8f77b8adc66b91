/** A sentence for each `noun.verb` of the audit log. */
export const action = {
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
  face: {
    enrol: [
      'Consented to a face template and enrolled',
      'Menyetujui templat wajah dan mendaftarkannya',
    ],
    withdraw: [
      'Withdrew consent to the face template',
      'Menarik persetujuan templat wajah',
    ],
    reset: ['Reset the face of {{name}}', 'Mengatur ulang wajah {{name}}'],
    photo_only: [
      'Allowed {{name}} selfies with no face match',
      'Mengizinkan {{name}} selfie tanpa pencocokan wajah',
    ],
  },
  punch: {
    accept: [
      'Accepted a flagged punch of {{name}}',
      'Menerima absen {{name}} yang perlu ditinjau',
    ],
    void: ['Voided a punch of {{name}}', 'Membatalkan absen {{name}}'],
    accept_remaining: [
      'Accepted the remaining flagged punches by closing the month: {{count}}',
      'Menerima {{count}} absen yang belum ditinjau saat menutup periode',
    ],
  },
  pair: {
    allow: ['Allowed the pair {{name}}', 'Mengizinkan pasangan {{name}}'],
    disallow: [
      'Stopped allowing the pair {{name}}',
      'Mencabut izin pasangan {{name}}',
    ],
  },
  request: {
    approve: [
      'Approved a request of {{name}} at level {{level}}',
      'Menyetujui pengajuan {{name}} di tingkat {{level}}',
    ],
    reject: [
      'Rejected a request of {{name}} at level {{level}}',
      'Menolak pengajuan {{name}} di tingkat {{level}}',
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
  shift: {
    create: ['Created the shift {{name}}', 'Membuat shift {{name}}'],
    change: ['Changed the shift {{name}}', 'Mengubah shift {{name}}'],
  },
  roster: {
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
  terminal: {
    create: ['Registered the terminal {{name}}', 'Mendaftarkan mesin {{name}}'],
    change: ['Changed the terminal {{name}}', 'Mengubah mesin {{name}}'],
    command: [
      'Sent a command to the terminal {{name}}',
      'Mengirim perintah ke mesin {{name}}',
    ],
    clock_checked: [
      'Confirmed the clock of the terminal {{name}}',
      'Memastikan jam mesin {{name}}',
    ],
    renew_secret: [
      'Renewed the secret address of the terminal {{name}}',
      'Memperbarui alamat rahasia mesin {{name}}',
    ],
    trust: [
      'Trusted {{address}} for the terminal {{name}}',
      'Memercayai {{address}} untuk mesin {{name}}',
    ],
    distrust: [
      'Stopped trusting {{address}} for the terminal {{name}}',
      'Mencabut kepercayaan {{address}} untuk mesin {{name}}',
    ],
    import: [
      'Imported a file for the terminal {{name}}. New scans: {{added}}',
      'Mengimpor berkas mesin {{name}}: {{added}} scan baru',
    ],
    map_pin: [
      'Set who has PIN {{pin}} on the terminal {{name}}',
      'Menetapkan pemilik PIN {{pin}} di mesin {{name}}',
    ],
  },
  scans: {
    release: [
      'Released held scans of the terminal {{name}}: {{count}}',
      'Melepas {{count}} scan tertahan dari mesin {{name}}',
    ],
    dismiss: [
      'Dismissed held scans of the terminal {{name}}: {{count}}',
      'Mengabaikan {{count}} scan tertahan dari mesin {{name}}',
    ],
    restore: [
      'Restored dismissed scans of the terminal {{name}}: {{count}}',
      'Memulihkan {{count}} scan yang diabaikan dari mesin {{name}}',
    ],
  },
  month: {
    purge_selfies: [
      'Erased the selfies of {{month}}',
      'Menghapus selfie periode {{month}}',
    ],
    close: ['Closed {{month}}', 'Menutup periode {{month}}'],
    reopen: ['Reopened {{month}}', 'Membuka kembali periode {{month}}'],
    export: [
      'Exported {{month}} as {{format}}',
      'Mengekspor periode {{month}} sebagai {{format}}',
    ],
  },
  api_key: {
    create: ['Issued the API key {{name}}', 'Menerbitkan kunci API {{name}}'],
    revoke: ['Revoked the API key {{name}}', 'Mencabut kunci API {{name}}'],
  },
} as const;
