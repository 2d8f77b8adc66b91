import type { Wording } from '../core/wording';

export const requestNotices = {
  request_waiting: [
    '{{name}} needs your decision: {{title}}, {{period}}',
    '{{name}} menunggu keputusan Anda: {{title}}, {{period}}',
  ],
  request_advanced: [
    '{{by}} approved your request, and it moves to level {{level}}: {{title}}, {{period}}',
    '{{by}} menyetujui pengajuan Anda, lanjut ke tingkat {{level}}: {{title}}, {{period}}',
  ],
  request_approved: [
    'Your request is approved: {{title}}, {{period}}',
    'Pengajuan Anda disetujui: {{title}}, {{period}}',
  ],
  request_rejected: [
    '{{by}} rejected your request: {{title}}, {{period}}',
    '{{by}} menolak pengajuan Anda: {{title}}, {{period}}',
  ],
  request_revoked: [
    '{{by}} revoked your approved request: {{title}}, {{period}}',
    '{{by}} mencabut persetujuan pengajuan Anda: {{title}}, {{period}}',
  ],
  request_entered: [
    '{{by}} entered a request for you, which awaits approval: {{title}}, {{period}}',
    '{{by}} membuat pengajuan untuk Anda, kini menunggu persetujuan: {{title}}, {{period}}',
  ],
  request_entered_approved: [
    '{{by}} entered and approved a request for you: {{title}}, {{period}}',
    '{{by}} membuat dan menyetujui pengajuan untuk Anda: {{title}}, {{period}}',
  ],
  request_cancelled: [
    '{{by}} cancelled your request: {{title}}, {{period}}',
    '{{by}} membatalkan pengajuan Anda: {{title}}, {{period}}',
  ],
  request_lapsed: [
    'Sick leave takes the place of your request: {{title}}, {{period}}',
    'Pengajuan Anda gugur karena sakit: {{title}}, {{period}}',
  ],
  entry_waiting: [
    '{{by}} needs your decision for {{number}} people: {{title}}, {{period}}',
    '{{by}} menunggu keputusan Anda untuk {{number}} karyawan: {{title}}, {{period}}',
  ],
  swap_approved: [
    'Your shift swap with {{name}} is approved, and your roster has changed: {{period}}',
    'Tukar shift Anda dengan {{name}} disetujui, dan jadwal Anda berubah: {{period}}',
  ],
  swap_ended: [
    'Your shift swap with {{name}} is off, so your own shifts stand: {{period}}',
    'Tukar shift Anda dengan {{name}} batal, jadi shift Anda semula yang berlaku: {{period}}',
  ],
  leave_cost_changed: [
    'Your leave of {{period}} now costs {{after}}, in place of {{before}}',
    'Cuti Anda pada {{period}} kini dihitung {{after}}, bukan lagi {{before}}',
  ],
  request_stuck: [
    'Nobody can decide the request of {{name}}: {{title}}, {{period}}',
    'Tidak ada yang dapat memutuskan pengajuan {{name}}: {{title}}, {{period}}',
  ],
  leave_given_back: [
    '{{name}} worked on {{date}}, during approved leave, so that day was given back',
    '{{name}} bekerja pada {{date}} saat cuti, jadi hari cuti itu dikembalikan',
  ],
  balance_overdrawn: [
    'A recount took the {{year}} annual leave of {{name}} down to {{remaining}}',
    'Setelah dihitung ulang, sisa cuti {{name}} tahun {{year}} menjadi {{remaining}}',
  ],
  balance_adjusted: [
    'HR adjusted your {{year}} annual leave. Your balance is now {{remaining}}.',
    'HRD menyesuaikan cuti tahunan {{year}} Anda. Sisa cuti Anda kini {{remaining}} hari.',
  ],
  deputy_named: [
    'You stand in for {{name}} from {{from}} to {{to}}',
    'Anda menggantikan {{name}} dari {{from}} sampai {{to}}',
  ],
} satisfies Record<string, Wording>;
