import type { Wording } from '../core/wording';

export const terminalNotices = {
  terminal_new_address: [
    '{{terminal}} called from a new address, {{address}}. Its scans are held until you trust it.',
    '{{terminal}} terhubung dari alamat baru, {{address}}. Datanya ditahan sampai Anda memercayai alamat itu.',
  ],
  terminal_clock: [
    'The clock of {{terminal}} was changed or is wrong. Check its recent scans.',
    'Jam {{terminal}} diubah atau tidak tepat. Periksa data scan terbarunya.',
  ],
  terminal_silent: [
    '{{terminal}} has not called since {{date}}. Check its power and network.',
    '{{terminal}} tidak terhubung sejak {{date}}. Periksa listrik dan jaringannya.',
  ],
} satisfies Record<string, Wording>;
