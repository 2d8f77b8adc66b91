import type { Wording } from './core/wording';

export const peopleNotices = {
  days_dropped: [
    'The new employment dates of {{name}} leave out: worked days {{workedDays}}, leave days {{leaveDays}}, overtime hours {{overtimeHours}}',
    'Tanggal kerja baru {{name}} mengeluarkan {{workedDays}} hari kerja, {{leaveDays}} hari cuti, dan {{overtimeHours}} jam lembur dari hitungan',
  ],
} satisfies Record<string, Wording>;
