/** The back office's pages on employees, branches and settings. Texts that the phone shares are in `people`. */
export const records = {
  employees: {
    allRoles: ['All roles', 'Semua peran'],
    anyStatus: ['Any status', 'Semua status'],
    emailHint: [
      'A login name; it need not receive mail.',
      'Dipakai untuk masuk; tidak harus aktif.',
    ],
    companyWeek: ["Same as the company's", 'Mengikuti perusahaan'],
    from: [
      'The new branch, shift or work week applies from',
      'Cabang, shift, atau hari kerja baru berlaku mulai',
    ],
    fromHint: [
      'Earlier days stay as they were.',
      'Hari-hari sebelumnya tidak berubah.',
    ],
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
    steps: [
      'In the attendance app, enter this code and choose a password. It works once, until {{until}}. Keep it to yourself.',
      'Masukkan kode ini di aplikasi absensi, lalu buat kata sandi. Berlaku satu kali, sampai {{until}}. Jangan berikan kepada orang lain.',
    ],
  },
  import: {
    open: ['Import', 'Impor'],
    title: ['Import employees', 'Impor karyawan'],
    intro: [
      'The file needs a name, email, branch and join date for each person. A known email updates that person, and an empty cell changes nothing.',
      'Berkas harus memuat nama, email, cabang, dan tanggal masuk tiap karyawan. Email yang sudah terdaftar memperbarui datanya, dan sel kosong tidak mengubah apa pun.',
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
