export const monthActions = {
  month: {
    purge_selfies: [
      'Erased the selfies of {{month}}',
      'Menghapus selfie periode {{month}}',
    ],
    close: ['Closed {{month}}', 'Menutup periode {{month}}'],
    reopen: ['Reopened {{month}}', 'Membuka kembali periode {{month}}'],
    export: [
      'Exported {{month}} as {{format}}',
      'Mengekspor periode {{month}} sebagai {{format}}',
    ],
    roster_day: [
      'Mended the roster of {{date}}',
      'Membetulkan jadwal tanggal {{date}}',
    ],
    report: [
      'Exported the report from {{from}} to {{to}}',
      'Mengekspor laporan {{from}} sampai {{to}}',
    ],
  },
  api_key: {
    create: ['Issued the API key {{name}}', 'Menerbitkan kunci API {{name}}'],
    take_over: [
      'Took over the API key {{name}}',
      'Mengambil alih kunci API {{name}}',
    ],
    revoke: ['Revoked the API key {{name}}', 'Mencabut kunci API {{name}}'],
  },
} as const;
