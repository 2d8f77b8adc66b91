import type { Wording } from './core/wording';

export const rosterNotices = {
  schedule_day_changed: [
    'Your schedule for {{from}} has changed',
    'Jadwal Anda untuk {{from}} berubah',
  ],
  schedule_changed: [
    'Your schedule has changed between {{from}} and {{to}}',
    'Jadwal Anda berubah antara {{from}} dan {{to}}',
  ],
  schedule_changed_from: [
    'Your schedule changes from {{from}}',
    'Jadwal Anda berubah mulai {{from}}',
  ],
  overtime_shortened: [
    'From {{from}}, a shift now overlaps approved overtime of {{names}}. Those hours count as the shift alone.',
    'Mulai {{from}}, ada shift yang bertumpang tindih dengan lembur yang disetujui untuk {{names}}. Jam itu hanya dihitung sebagai shift.',
  ],
} satisfies Record<string, Wording>;
