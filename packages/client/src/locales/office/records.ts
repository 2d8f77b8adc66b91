/** The back office's pages on employees, branches and settings. Texts that the phone shares are in `people`. */
export const records = {
  employees: {
    allRoles: ['All roles', 'Semua peran'],
    anyStatus: ['Any status', 'Semua status'],
    companyWeek: ["Same as the company's", 'Mengikuti perusahaan'],
    from: [
      'The new branch, manager, shift or work week applies from',
      'Cabang, atasan, shift, atau hari kerja baru berlaku mulai',
    ],
    fromHint: [
      'Earlier days stay as they were. A later date plans the change.',
      'Hari-hari sebelumnya tidak berubah. Tanggal mendatang menjadikannya rencana.',
    ],
    allowanceFrom: [
      'The new allowance applies from the year of',
      'Jatah baru berlaku mulai tahun dari',
    ],
    allowanceHint: [
      'The new allowance is for all of {{year}}, and the years after it.',
      'Jatah baru berlaku untuk seluruh tahun {{year}} dan seterusnya.',
    ],
    earlierPeriods: ['Employed before', 'Masa kerja sebelumnya'],
    record: ['Record', 'Data'],
    history: ['History', 'Riwayat'],
    phone: ['Phone app', 'Aplikasi ponsel'],
    signedIn: ['Signed in', 'Sudah masuk'],
    signedOut: ['Not signed in', 'Belum masuk'],
    photoOnly: [
      'Allow selfies with no face match',
      'Izinkan selfie tanpa pencocokan wajah',
    ],
    photoOnlyHint: [
      'For someone who declines a face template.',
      'Untuk karyawan yang tidak bersedia wajahnya didaftarkan.',
    ],
    major: ['Major', 'Jurusan'],
    educationHint: [
      'Employees add it from Profile on their phone.',
      'Karyawan mengisinya dari Profil di ponsel.',
    ],
    size: ['Size', 'Ukuran'],
    documentHint: [
      'Drop a photo or PDF of up to 5 MB here. The employee can see it too.',
      'Letakkan foto atau PDF maksimal 5 MB di sini. Karyawan juga dapat melihatnya.',
    ],
    documentErased: [
      'The file is erased, for the employee too.',
      'Berkas akan dihapus, juga bagi karyawan.',
    ],
  },
  planned: {
    title: ['Planned changes', 'Rencana perubahan'],
    from: ['From', 'Mulai'],
    edit: ['Change the plan for {{date}}', 'Ubah rencana {{date}}'],
    cancel: ['Cancel the plan for {{date}}', 'Batalkan rencana {{date}}'],
    cancelAction: ['Cancel the plan', 'Batalkan rencana'],
    cancelText: [
      'This will not happen: {{change}}',
      'Perubahan ini tidak jadi berlaku: {{change}}',
    ],
    saved: ['Planned for {{date}}', 'Direncanakan untuk {{date}}'],
  },
  leaving: {
    title: ['Record leaving', 'Catat keluar'],
    lastDateHint: [
      'Access ends with this date, or with its night shift',
      'Akses berakhir setelah tanggal ini, atau setelah shift malamnya',
    ],
    successor_one: [
      'Who takes over their {{count}} report',
      'Atasan baru untuk {{count}} bawahannya',
    ],
    successor_other: [
      'Who takes over their {{count}} reports',
      'Atasan baru untuk {{count}} bawahannya',
    ],
    nobody: [
      'Nobody: their requests go to HR',
      'Tidak ada: pengajuan langsung ke HRD',
    ],
    requests: [
      'Pending and future requests',
      'Pengajuan yang menunggu dan mendatang',
    ],
    requestsHint: [
      'Whatever lies after the last date is cancelled.',
      'Semua yang jatuh setelah tanggal keluar dibatalkan.',
    ],
    cancelPending: [
      'Also cancel pending requests for earlier dates',
      'Batalkan juga pengajuan menunggu untuk tanggal sebelumnya',
    ],
    leaveLeft: [
      'Days of annual leave left, for the final pay',
      'Sisa hari cuti tahunan, untuk gaji terakhir',
    ],
    pins: ['Terminal PINs', 'PIN mesin absensi'],
    removePins: [
      'Remove them from the terminals after the last date',
      'Hapus dari mesin setelah tanggal keluar',
    ],
    byHand: ['delete it at the terminal', 'hapus langsung di mesin'],
    keys: ['API keys', 'Kunci API'],
    revokeKeys: ['Revoke them now', 'Cabut sekarang'],
    revokeKeysHint: [
      'If not, they become yours, and payroll software goes on working with them.',
      'Jika tidak, kunci menjadi milik Anda dan tetap dapat dipakai aplikasi penggajian.',
    ],
    done: [
      'The last working date of {{name}} is {{date}}',
      'Tanggal keluar {{name}}: {{date}}',
    ],
  },
  rehire: {
    title: ['Rehire', 'Pekerjakan kembali'],
    intro: [
      '{{name}} keeps their history. The time away counts for nothing, and they get a new activation code.',
      'Riwayat {{name}} tetap tersimpan. Masa berhentinya tidak dihitung, dan ia mendapat kode aktivasi baru.',
    ],
    from: ['First day back', 'Hari pertama kembali'],
    fromHint: [
      'Their access begins on this date',
      'Aksesnya dimulai pada tanggal ini',
    ],
  },
  slips: {
    title: ['Activation slips', 'Slip aktivasi'],
    intro: [
      'One slip for each person who has not set a password yet, sorted by branch.',
      'Satu slip untuk tiap karyawan yang belum membuat kata sandi, diurutkan per cabang.',
    ],
    replaces: [
      'Each slip has a new code. Slips that these people got earlier stop working.',
      'Tiap slip berisi kode baru. Slip yang pernah mereka terima tidak berlaku lagi.',
    ],
    issue: ['Make slips', 'Buat slip'],
    none: [
      'Everyone here has set a password',
      'Semua karyawan di sini sudah membuat kata sandi',
    ],
    once: [
      'Codes are not shown again. Print them or save them as a PDF now.',
      'Kode tidak ditampilkan lagi. Cetak atau simpan sebagai PDF sekarang.',
    ],
    more: [
      'And {{more}} more on the printout',
      'Dan {{more}} lainnya pada hasil cetak',
    ],
    print: ['Print', 'Cetak'],
    server: ['Server', 'Server'],
    from: ['Works from', 'Berlaku mulai'],
    qr: [
      'QR code for the server and the login',
      'Kode QR untuk server dan nama login',
    ],
    steps: [
      'Scan the QR code or open the attendance app, enter this code and choose a password. It works once, until {{until}}. Keep it to yourself.',
      'Pindai kode QR atau buka aplikasi absensi, masukkan kode ini, lalu buat kata sandi. Berlaku satu kali, sampai {{until}}. Jangan berikan kepada orang lain.',
    ],
  },
  import: {
    open: ['Import', 'Impor'],
    title: ['Import employees', 'Impor karyawan'],
    intro: [
      'Use the staff list that you already keep: it needs only names. People who are already here are updated, and an empty cell changes nothing.',
      'Gunakan daftar karyawan yang sudah ada: cukup berisi nama. Karyawan yang sudah terdaftar diperbarui, dan sel kosong tidak mengubah apa pun.',
    ],
    template: ['Download the template', 'Unduh templat'],
    templateName: ['employees.xlsx', 'karyawan.xlsx'],
    drop: [
      'Drop an Excel or CSV file here. You see a preview before anything is saved.',
      'Letakkan berkas Excel atau CSV di sini. Pratinjau ditampilkan sebelum disimpan.',
    ],
    problems: ['Problem', 'Masalah'],
    warnings: ['Worth a check', 'Perlu dicek'],
    preview: ['Preview', 'Pratinjau'],
    previewCounts: [
      '{{created}} to add and {{updated}} to update. Nothing is saved yet.',
      '{{created}} akan ditambahkan dan {{updated}} diperbarui. Belum ada yang disimpan.',
    ],
    ignored: [
      'These columns are not imported: {{columns}}',
      'Kolom berikut tidak diimpor: {{columns}}',
    ],
    questions: [
      'A few things are not in the file',
      'Beberapa hal tidak ada di berkas',
    ],
    branchId: [
      'Branch for new people who have none',
      'Cabang untuk karyawan baru yang belum diisi',
    ],
    joinDate: [
      'Join date for new people who have none',
      'Tanggal masuk untuk karyawan baru yang belum diisi',
    ],
    unknownBranches: [
      'The file names branches that you have not added yet.',
      'Berkas menyebut cabang yang belum Anda tambahkan.',
    ],
    addBranch: ['Add {{name}}', 'Tambah {{name}}'],
    columns: ['What the columns are', 'Arti tiap kolom'],
    showColumns: ['Say what the columns are', 'Tentukan arti kolom'],
    notImported: ['Not imported', 'Tidak diimpor'],
    row: ['Row', 'Baris'],
    column: ['Column', 'Kolom'],
    effect: ['Result', 'Hasil'],
    created: ['New', 'Baru'],
    updated: ['Updated', 'Diperbarui'],
    unchanged: ['No change', 'Tidak berubah'],
    otherFile: ['Choose another file', 'Pilih berkas lain'],
    save: ['Save all', 'Simpan semua'],
    done: [
      '{{created}} added, {{updated}} updated',
      '{{created}} ditambahkan, {{updated}} diperbarui',
    ],
    doneHint: [
      'Each new person needs their slip to get into the app.',
      'Tiap karyawan baru memerlukan slipnya untuk masuk ke aplikasi.',
    ],
    toEmployees: ['See employees', 'Lihat karyawan'],
  },
  branches: {
    intro: [
      "A punch is valid within a branch's radius, and is dated on its clock.",
      'Absen sah di dalam radius cabang dan dicatat menurut zona waktunya.',
    ],
    position: ['Position', 'Koordinat'],
    radius: ['Radius', 'Radius'],
    pasteHint: [
      'Copy the position from any map app and paste it into either field.',
      'Salin koordinat dari aplikasi peta, lalu tempel di salah satu kolom.',
    ],
  },
  settings: {
    menu: ['Settings', 'Pengaturan'],
    weekFrom: [
      'The new work week applies from',
      'Hari kerja baru berlaku mulai',
    ],
    startsOnHint: [
      'Nobody is absent before this date.',
      'Sebelum tanggal ini tidak ada yang dihitung alpa.',
    ],
    selfies: ['Selfies', 'Selfie'],
    faceMatchHint: [
      'From 0.3 to 0.6. Lower is stricter, and turns away more honest selfies.',
      'Antara 0,3 dan 0,6. Makin kecil makin ketat, dan makin banyak selfie asli yang ditolak.',
    ],
  },
} as const;
