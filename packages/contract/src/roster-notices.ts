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
} satisfies Record<string, Wording>;
