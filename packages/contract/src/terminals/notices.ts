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
  terminal_late_scans: [
    '{{terminal}} has brought scans for a closed month ({{date}}). They count if you reopen it.',
    '{{terminal}} membawa scan untuk periode yang sudah ditutup ({{date}}). Scan dihitung jika periode itu dibuka kembali.',
  ],
  terminal_unknown_event: [
    '{{terminal}} reported an unknown kind of event for an employee. It is in the log, and was not counted as a scan.',
    '{{terminal}} melaporkan jenis kejadian yang tidak dikenal untuk seorang karyawan. Kejadian itu ada di catatan mesin dan tidak dihitung sebagai scan.',
  ],
  terminal_silent: [
    '{{terminal}} has not called since {{date}}. Check its power and network.',
    '{{terminal}} tidak terhubung sejak {{date}}. Periksa listrik dan jaringannya.',
  ],
} satisfies Record<string, Wording>;
