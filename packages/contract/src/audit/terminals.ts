export const terminalActions = {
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
    pair: [
      'Paired the kiosk {{name}} from {{address}}',
      'Memasangkan kios {{name}} dari {{address}}',
    ],
    revoke: [
      'Revoked the kiosk {{name}}, and made a new pairing code',
      'Mencabut kios {{name}} dan membuat kode pemasangan baru',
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
    undo_import: [
      'Undid an import for the terminal {{name}}. Scans removed: {{count}}',
      'Membatalkan impor mesin {{name}}: {{count}} scan dihapus',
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
} as const;
