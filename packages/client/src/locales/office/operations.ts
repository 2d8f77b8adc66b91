export const operations = {
  backups: {
    title: ['Nightly backups', 'Cadangan malam'],
    kept: [
      'The server keeps the last {{kept}}. Have them copied to another machine too.',
      'Server menyimpan {{kept}} cadangan terakhir. Salin juga ke mesin lain.',
    ],
    off: [
      'This server was started without nightly backups.',
      'Server ini dijalankan tanpa cadangan malam.',
    ],
    last: ['Last backup', 'Cadangan terakhir'],
    none: ['None yet', 'Belum ada'],
    next: ['Next backup', 'Cadangan berikutnya'],
    failed: [
      'The last try failed. Show this to whoever runs the server:',
      'Percobaan terakhir gagal. Tunjukkan ini kepada pengelola server:',
    ],
  },
  progress: {
    working: ['Working', 'Memproses'],
    recounting: [
      'Recounting, people left: {{people}}',
      'Menghitung ulang, sisa {{people}} orang',
    ],
    percent: ['Saving, {{percent}}%', 'Menyimpan, {{percent}}%'],
  },
} as const;
