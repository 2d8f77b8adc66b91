import type { Wording } from '../core/wording';

export const supportNotices = {
  help_asked: ['{{name}} asked for help', '{{name}} meminta bantuan'],
  help_answered: ['HR answered your message', 'HRD membalas pesan Anda'],
} satisfies Record<string, Wording>;
