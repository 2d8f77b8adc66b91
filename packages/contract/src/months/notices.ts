import type { Wording } from '../core/wording';

export const monthNotices = {
  month_reopened: [
    '{{name}} reopened the month from {{from}} to {{to}}: {{reason}}',
    '{{name}} membuka kembali periode {{from}} sampai {{to}}: {{reason}}',
  ],
} satisfies Record<string, Wording>;
