export const audit = {
  title: ['Audit log', 'Log audit'],
  intro: [
    'Every decision, review, close, export and change. Nobody can edit or delete an entry.',
    'Setiap keputusan, peninjauan, tutup periode, ekspor, dan perubahan. Catatan tidak dapat diubah atau dihapus.',
  ],
  about: ['About one employee', 'Tentang satu karyawan'],
  empty: ['Nothing is recorded yet', 'Belum ada catatan'],
  when: ['When', 'Waktu'],
  who: ['Who', 'Oleh'],
  what: ['What', 'Tindakan'],
  system: ['System', 'Sistem'],
  field: {
    faceMatchDistance: ['Face match limit', 'Batas kecocokan wajah'],
  },
} as const;
