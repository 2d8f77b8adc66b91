import { auditSentences } from '@attendance/contract';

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
  action: auditSentences,
  detail: {
    override: [
      'With unsettled things overridden',
      'Dengan mengabaikan hal yang belum selesai',
    ],
    stopClocking: [
      'Clocking was stopped for the rest of it',
      'Absen dihentikan untuk sisa periode',
    ],
    own: ['Their own', 'Milik sendiri'],
    ownPunch: [
      'Their own punch, as the only HR user',
      'Absen sendiri, sebagai satu-satunya HRD',
    ],
    employeeName: ['Employee: {{value}}', 'Karyawan: {{value}}'],
    branch: ['Branch: {{value}}', 'Cabang: {{value}}'],
    draft: ['A draft of an open month', 'Draf dari periode yang masih terbuka'],
    apiKey: ['API key: {{value}}', 'Kunci API: {{value}}'],
    reason: ['Reason: {{value}}', 'Alasan: {{value}}'],
  },
  field: {
    active: ['Status', 'Status'],
    status: ['Status', 'Status'],
    approvalLevels: ['Approval levels', 'Tingkat persetujuan'],
    start: ['Start', 'Jam mulai'],
    end: ['End', 'Jam selesai'],
    graceMin: ['Grace', 'Toleransi'],
    paid: ['Paid', 'Dibayar'],
    serial: ['Serial number', 'Nomor seri'],
    faceMatchDistance: ['Face match limit', 'Batas kecocokan wajah'],
  },
} as const;
