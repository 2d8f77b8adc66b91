import { kiosk } from './terminals-kiosk';

export const terminals = {
  kiosk,
  title: ['Terminals', 'Mesin absensi'],
  hint: [
    'Fingerprint and face machines, kiosks, PINs and held scans',
    'Mesin sidik jari dan wajah, kios, PIN, dan scan tertahan',
  ],
  terminal: ['Terminal', 'Mesin'],
  add: ['Add terminal', 'Tambah mesin'],
  edit: ['Edit terminal', 'Ubah mesin'],
  empty: ['No terminals yet', 'Belum ada mesin absensi'],
  emptyHint: [
    'Add one to see the settings to type into it. A terminal with no network can be read from its USB file in the back office.',
    'Tambahkan mesin untuk melihat pengaturan yang perlu diketik. Mesin tanpa jaringan dapat dibaca dari berkas USB-nya di back office.',
  ],
  kindLabel: ['Brand', 'Merek'],
  kind: {
    zkteco: ['ZKTeco or Solution', 'ZKTeco atau Solution'],
    fingerspot: ['Fingerspot Revo', 'Fingerspot Revo'],
    hikvision: ['Hikvision', 'Hikvision'],
    kiosk: ['Kiosk', 'Kios'],
    generic: ['Other (JSON or file)', 'Lainnya (JSON atau berkas)'],
  },
  serial: ['Serial number', 'Nomor seri'],
  serialHint: [
    'On its label or under Device Info. A ZKTeco or Fingerspot that already calls this server is listed with it.',
    'Ada di label atau di Info Mesin. ZKTeco atau Fingerspot yang sudah menghubungi server ini muncul di daftar beserta nomornya.',
  ],
  startsOn: ['Count scans from', 'Hitung scan mulai'],
  startsOnHint: [
    "Optional. A terminal sends its whole history, and earlier scans are held. Without a date, the company's start date applies.",
    'Opsional. Mesin mengirim seluruh riwayatnya, dan scan yang lebih lama ditahan. Jika kosong, tanggal mulai perusahaan yang berlaku.',
  ],
  movedOn: ['Moved there on', 'Dipindahkan ke sana pada'],
  movedOnHint: [
    "Leave it empty if it stood there all along. Its scans in open months are then read again, on that branch's clock and for its people.",
    'Kosongkan jika mesin memang di sana sejak awal. Scan di periode yang masih terbuka lalu dibaca ulang, menurut jam dan karyawan cabang itu.',
  ],
  active: ['In use', 'Sedang dipakai'],
  activeHint: [
    'When off, it is treated as unregistered and keeps its scans to itself.',
    'Jika dimatikan, mesin dianggap belum terdaftar dan datanya tetap tersimpan di mesin.',
  ],
  status: {
    online: ['Online', 'Terhubung'],
    silent: ['Silent', 'Terputus'],
    waiting: ['Not heard from', 'Belum terhubung'],
    files: ['By file', 'Lewat berkas'],
    off: ['Not in use', 'Tidak dipakai'],
  },
  lastContact: ['Last contact', 'Kontak terakhir'],
  lastScan: ['Last scan', 'Scan terakhir'],
  lastImport: ['Last import', 'Impor terakhir'],
  rejectedLines: ['Rejected lines', 'Baris ditolak'],
  never: ['Never', 'Belum pernah'],
  attention: ['Needs attention', 'Perlu perhatian'],
  actions: ['Actions', 'Tindakan'],
  tally: [
    'Scans applied: {{applied}}. Still held: {{held}}.',
    'Scan diterapkan: {{applied}}. Masih tertahan: {{held}}.',
  ],
  unregistered: {
    title: [
      '{{serial}} is calling, but is not registered',
      '{{serial}} menghubungi server, tetapi belum terdaftar',
    ],
    message: [
      '{{kind}}, last on {{when}}. It gets no answer until you register it.',
      '{{kind}}, terakhir {{when}}. Mesin tidak dilayani sampai Anda mendaftarkannya.',
    ],
    from: ['Address: {{address}}.', 'Alamat: {{address}}.'],
    register: ['Register', 'Daftarkan'],
    all: [
      'Show all {{number}} unregistered',
      'Lihat {{number}} mesin belum terdaftar',
    ],
    fewer: ['Show only the newest', 'Lihat yang terbaru saja'],
  },
  issue: {
    silent: ['No contact since {{when}}', 'Tidak ada kontak sejak {{when}}'],
    silentHint: [
      'Check its power and network. Scans made meanwhile arrive when it reconnects.',
      'Periksa listrik dan jaringannya. Scan selama terputus akan masuk setelah mesin terhubung lagi.',
    ],
    clock: [
      'Its clock was changed or is wrong',
      'Jam mesin diubah atau tidak tepat',
    ],
    clockHint: [
      'Noticed on {{when}}. Compare its clock with yours, and look over the scans since then.',
      'Terdeteksi {{when}}. Cocokkan jam mesin, lalu periksa scan sejak saat itu.',
    ],
    clockChecked: ['I have checked it', 'Sudah saya periksa'],
    address: ['New address {{address}}', 'Alamat baru {{address}}'],
    addressHint: [
      "Its scans are held. A branch's address often changes, but anyone who knows the serial number could also be calling.",
      'Scan dari alamat ini ditahan. Alamat cabang sering berubah, tetapi siapa pun yang tahu nomor serinya juga bisa mengirim data.',
    ],
    trust: ['Trust this address', 'Percayai alamat ini'],
    trustRange: [
      'Trust its range ({{range}})',
      'Percayai rentangnya ({{range}})',
    ],
    forget: ['Not ours', 'Bukan milik kami'],
    held: ['{{reason}}: {{count}} scans', '{{reason}}: {{count}} scan'],
    held_one: ['{{reason}}: 1 scan', '{{reason}}: 1 scan'],
    unconfirmed: [
      '{{count}} PINs to confirm',
      '{{count}} PIN perlu dikonfirmasi',
    ],
    unconfirmed_one: ['1 PIN to confirm', '1 PIN perlu dikonfirmasi'],
    unconfirmedHint: [
      'They match employee numbers, so their scans already count.',
      'PIN cocok dengan nomor karyawan, jadi scan-nya sudah dihitung.',
    ],
    openPins: ['Review PINs', 'Tinjau PIN'],
    release: ['Count them', 'Tetap hitung'],
    dismiss: ['Set aside', 'Sisihkan'],
    restore: ['Bring back', 'Kembalikan'],
  },
  hold: {
    address: ['New address', 'Alamat baru'],
    future: ['Dated ahead', 'Waktunya di masa depan'],
    before_start: ['Before the start date', 'Sebelum tanggal mulai'],
    unknown_pin: ['Unknown PIN', 'PIN tidak dikenal'],
    not_joined: ['Before the join date', 'Sebelum tanggal masuk'],
    left: ['Employee has left', 'Karyawan sudah keluar'],
    month_locked: ['Closed month', 'Periode sudah ditutup'],
    ignored: ['Ignored PIN', 'PIN diabaikan'],
    dismissed: ['Set aside', 'Disisihkan'],
  },
  holdHint: {
    future: [
      "The terminal's clock was ahead. Count them only if their times are right.",
      'Jam mesin terlalu maju. Hitung hanya jika waktunya memang benar.',
    ],
    before_start: [
      "They apply by themselves if the company's or the terminal's start date moves back.",
      'Scan diterapkan otomatis jika tanggal mulai perusahaan atau mesin dimundurkan.',
    ],
    unknown_pin: [
      'They apply once you say whose PIN it is.',
      'Scan diterapkan setelah Anda menentukan pemilik PIN.',
    ],
    not_joined: [
      "The PIN's owner had not joined yet. Correct their join date, or set the scans aside if they were someone else's.",
      'Pemilik PIN saat itu belum bekerja di sini. Perbaiki tanggal masuknya, atau sisihkan jika scan itu milik orang lain.',
    ],
    left: [
      'The PIN belongs to someone who had left by then. Give it to its new owner, if it has one.',
      'PIN ini milik karyawan yang saat itu sudah keluar. Berikan ke pemilik barunya, jika ada.',
    ],
    month_locked: [
      'They apply by themselves if the month is reopened.',
      'Scan diterapkan otomatis jika periode dibuka kembali.',
    ],
  },
  held: {
    title: ['Held scans', 'Scan tertahan'],
    empty: ['No held scans', 'Tidak ada scan tertahan'],
    emptyHint: [
      'A scan that cannot count yet waits here, and is never lost.',
      'Scan yang belum bisa dihitung menunggu di sini dan tidak akan hilang.',
    ],
    time: ['Time on the terminal', 'Waktu di mesin'],
    waiting: ['All that wait', 'Semua yang menunggu'],
    openTerminal: ['Open the terminal', 'Buka mesin'],
  },
  pins: {
    title: ['PINs', 'PIN'],
    pin: ['PIN', 'PIN'],
    named: ['PIN {{pin}}', 'PIN {{pin}}'],
    ownerOf: ['Owner of PIN {{pin}}', 'Pemilik PIN {{pin}}'],
    show: {
      open: ['To review', 'Perlu ditinjau'],
      leavers: ['Leavers', 'Sudah keluar'],
      all: ['All', 'Semua'],
    },
    state: {
      unknown: ['Unknown', 'Tidak dikenal'],
      matched: ['Same number', 'Nomor cocok'],
      mapped: ['Confirmed', 'Terkonfirmasi'],
      ignored: ['Ignored', 'Diabaikan'],
      suggested: ['Same name', 'Nama cocok'],
      changed: ['Not saved', 'Belum disimpan'],
      later: ['For later', 'Ditunda'],
    },
    nobody: ['Nobody: ignore its scans', 'Tidak ada: abaikan scan-nya'],
    later: ['Decide later', 'Putuskan nanti'],
    stillCounts: ['Still counts for {{name}}', 'Masih dihitung untuk {{name}}'],
    ignore: ['Ignore', 'Abaikan'],
    choose: ['Choose an employee', 'Pilih karyawan'],
    from: {
      owner: ['New owner from', 'Pemilik baru mulai'],
      nobody: ['Ignore from', 'Abaikan mulai'],
    },
    fromHint: {
      owner: [
        'Leave it empty if the PIN was always theirs. Its scans in open months then move too.',
        'Kosongkan jika PIN ini memang miliknya sejak awal. Scan di periode yang masih terbuka ikut dipindahkan.',
      ],
      nobody: [
        'If you leave it empty, its scans in open months stop counting for {{name}}.',
        'Jika dikosongkan, scan di periode yang masih terbuka tidak lagi dihitung untuk {{name}}.',
      ],
    },
    confirm: ['Confirm {{count}} PINs', 'Konfirmasi {{count}} PIN'],
    confirm_one: ['Confirm 1 PIN', 'Konfirmasi 1 PIN'],
    empty: ['No PINs here', 'Tidak ada PIN di sini'],
    emptyHint: [
      "A PIN appears with its first scan. One that equals an employee's number at that branch counts at once.",
      'PIN muncul saat scan pertamanya masuk. PIN yang sama dengan nomor karyawan di cabang itu langsung dihitung.',
    ],
  },
  setup: {
    title: ['Settings to type in', 'Pengaturan untuk mesin'],
    share: ['Send to the installer', 'Kirim ke teknisi'],
    zkteco: [
      'On the terminal, open Menu > Comm. > Cloud Server Setting (or ADMS).',
      'Di mesin, buka Menu > Komunikasi > Pengaturan Server Cloud (atau ADMS).',
    ],
    fingerspot: [
      "In the terminal's network menu, open the server settings.",
      'Di menu jaringan mesin, buka pengaturan server.',
    ],
    hikvision: [
      "On the terminal's web page, open Network > HTTP Listening.",
      'Di halaman web mesin, buka Network > HTTP Listening.',
    ],
    generic: [
      'Have its software post each scan as JSON, or import its files.',
      'Atur perangkat lunaknya agar mengirim scan sebagai JSON, atau impor berkasnya.',
    ],
    kiosk: [
      'Open this address in the browser of a tablet or phone at the door. Workers clock there with their number and a selfie.',
      'Buka alamat ini di browser tablet atau ponsel di pintu. Karyawan absen di sana dengan nomor dan selfie.',
    ],
    mode: ['Server mode', 'Mode server'],
    host: ['Server address', 'Alamat server'],
    port: ['Server port', 'Port server'],
    https: ['HTTPS', 'HTTPS'],
    on: ['On', 'Aktif'],
    off: ['Off', 'Nonaktif'],
    path: ['URL', 'URL'],
    zone: ['Time zone', 'Zona waktu'],
    body: ['JSON body', 'Isi JSON'],
    loopback: [
      "A terminal cannot reach {{host}}. Type this server's network address instead, and start the server with --host 0.0.0.0.",
      'Mesin tidak dapat menjangkau {{host}}. Ketik alamat jaringan server ini, dan jalankan server dengan --host 0.0.0.0.',
    ],
    oldTls: [
      'If an older unit refuses HTTPS, start the server with --terminal-port.',
      'Jika mesin lama menolak HTTPS, jalankan server dengan --terminal-port.',
    ],
    secret: [
      "The URL is this terminal's password. Share it only with the installer.",
      'URL ini adalah kata sandi mesin. Bagikan hanya kepada teknisi.',
    ],
    renew: ['Replace the secret URL', 'Ganti URL rahasia'],
    renewHint: [
      'The terminal is refused until the new URL is typed into it.',
      'Mesin akan ditolak sampai URL baru diketik di mesin.',
    ],
    trusted: ['Trusted addresses', 'Alamat tepercaya'],
    trustedHint: [
      'The first address that it calls from is trusted.',
      'Alamat pertama yang dipakai mesin otomatis dipercaya.',
    ],
    distrust: ['Stop trusting {{address}}', 'Cabut kepercayaan {{address}}'],
    distrustHint: [
      'Later scans from there are held.',
      'Scan berikutnya dari alamat itu akan ditahan.',
    ],
  },
  commands: {
    title: ['Commands', 'Perintah'],
    command: ['Command', 'Perintah'],
    about: ['About', 'Perihal'],
    kind: {
      send_people: ['Send names and PINs', 'Kirim nama dan PIN'],
      ask_people: ['Fetch its names', 'Ambil nama dari mesin'],
      remove_leavers: ['Remove leavers', 'Hapus karyawan keluar'],
      resend: ['Ask again for dates', 'Minta ulang data scan'],
    },
    explain: {
      send_people: [
        "Everyone at the branch is added or renamed, under their PIN or else their employee number. Enrolled fingers and faces stay. Afterwards, check that the terminal's menu still asks for its administrator.",
        'Semua karyawan cabang ditambahkan atau diperbarui namanya, dengan PIN atau nomor karyawannya. Sidik jari dan wajah yang terdaftar tetap ada. Setelah itu, pastikan menu mesin masih meminta administrator.',
      ],
      ask_people: [
        'The names on the terminal help you to tell whose PINs are. Fingerprints and faces are never kept.',
        'Nama di mesin membantu Anda mengenali pemilik PIN. Sidik jari dan wajah tidak pernah disimpan.',
      ],
      remove_leavers: [
        'These people and their enrolled fingers and faces are deleted from the terminal: {{names}}.',
        'Karyawan berikut beserta sidik jari dan wajahnya dihapus dari mesin: {{names}}.',
      ],
      resend: [
        'The terminal sends these dates again. Only what is new is added.',
        'Mesin mengirim ulang rentang tanggal ini. Hanya data baru yang ditambahkan.',
      ],
    },
    status: {
      waiting: ['Waiting', 'Menunggu'],
      sent: ['Sent', 'Terkirim'],
      done: ['Done', 'Selesai'],
      failed: ['Failed', 'Gagal'],
      cancelled: [
        'Not sent: the PIN was used or changed since',
        'Tidak dikirim: PIN dipakai lagi atau diubah',
      ],
    },
    from: ['From', 'Dari'],
    to: ['To', 'Sampai'],
    send: ['Send', 'Kirim'],
    queued: [
      'Commands queued: {{queued}}.',
      'Perintah dalam antrean: {{queued}}.',
    ],
    skipped: [
      'No free PIN or employee number for {{names}}.',
      'Tidak ada PIN atau nomor karyawan yang bisa dipakai untuk {{names}}.',
    ],
    empty: ['No commands yet', 'Belum ada perintah'],
    emptyHint: [
      'The terminal picks a command up the next time that it calls.',
      'Mesin mengambil perintah saat terhubung berikutnya.',
    ],
  },
  log: {
    title: ['Log', 'Catatan mesin'],
    what: ['What happened', 'Kejadian'],
    text: ['Detail', 'Rincian'],
    received: ['Received', 'Diterima'],
    empty: ['Nothing logged', 'Belum ada catatan'],
    emptyHint: [
      "Lines that could not be read, and what was done at the terminal's keypad, appear here.",
      'Baris yang tidak terbaca dan tindakan di tombol mesin muncul di sini.',
    ],
    code: {
      bad_pin: ['Rejected: no readable PIN', 'Ditolak: PIN tidak terbaca'],
      bad_time: [
        'Rejected: no readable date and time',
        'Ditolak: tanggal dan jam tidak terbaca',
      ],
      bad_message: [
        'Rejected: unreadable message',
        'Ditolak: pesan tidak terbaca',
      ],
      unused_time: [
        'Not used: a time outside the scan columns',
        'Tidak dipakai: jam di luar kolom scan',
      ],
      unknown_event: [
        'Not counted: unknown kind of event',
        'Tidak dihitung: jenis kejadian tidak dikenal',
      ],
      clock_set: ['Clock set', 'Jam diubah'],
      wrong_clock: [
        'Scan with an impossible date',
        'Scan dengan tanggal yang mustahil',
      ],
      wrong_zone: [
        "Time zone differs from the branch's",
        'Zona waktu berbeda dari cabang',
      ],
      power_on: ['Switched on', 'Dinyalakan'],
      power_off: ['Switched off', 'Dimatikan'],
      menu_entered: ['Menu opened', 'Menu dibuka'],
      setting_changed: ['Setting changed', 'Pengaturan diubah'],
      finger_enrolled: ['Finger enrolled', 'Sidik jari didaftarkan'],
      user_added: ['User added', 'Pengguna ditambahkan'],
      user_deleted: ['User deleted', 'Pengguna dihapus'],
      data_cleared: ['Data cleared', 'Data dikosongkan'],
      factory_reset: ['Factory reset', 'Dikembalikan ke setelan pabrik'],
      server_changed: ['Server address changed', 'Alamat server diubah'],
    },
  },
  import: {
    title: ['Import a file', 'Impor berkas'],
    pick: ['The terminal that the file is from', 'Mesin asal berkas'],
    pickFirst: [
      'Choose the terminal, then its file',
      'Pilih mesinnya, lalu berkasnya',
    ],
    hint: [
      'attlog.dat, a GLog file, a standard or daily report, or a Fingerspot or Solution export as text, CSV or Excel. Up to 20 MB. You see a preview first.',
      'attlog.dat, berkas GLog, laporan standar atau harian, atau ekspor Fingerspot atau Solution berupa teks, CSV, atau Excel. Maksimal 20 MB. Pratinjau ditampilkan lebih dulu.',
    ],
    preview: ['Nothing is saved yet.', 'Belum ada yang disimpan.'],
    dates: ['Dates', 'Rentang tanggal'],
    scans: ['Scans', 'Scan'],
    added: ['New', 'Baru'],
    duplicates: ['Already here', 'Sudah ada'],
    held: ['New, but held', 'Baru, tetapi ditahan'],
    unknown: ['Unknown PINs', 'PIN tidak dikenal'],
    people: ['People in the file', 'Karyawan dalam berkas'],
    beforeStart: [
      'Scans before {{date}} will be held.',
      'Scan sebelum {{date}} akan ditahan.',
    ],
    ambiguous: [
      'Its dates could be read with the day or the month first. Check the range above.',
      'Tanggalnya bisa dibaca dengan tanggal atau bulan lebih dulu. Periksa rentang di atas.',
    ],
    order: {
      day_first: ['Day first (31/12)', 'Tanggal dulu (31/12)'],
      month_first: ['Month first (12/31)', 'Bulan dulu (12/31)'],
    },
    other: [
      'Scans of terminal {{serial}} are left out: {{scans}}. Import the file there too.',
      'Scan dari mesin {{serial}} tidak disertakan: {{scans}}. Impor berkas ini di mesin itu juga.',
    ],
    rejected: [
      'Rows or times that will not be imported: {{rejected}}',
      'Baris atau jam yang tidak akan diimpor: {{rejected}}',
    ],
    otherTimes: [
      'These times are shift hours or summaries, and are left out: {{places}}.',
      'Jam berikut adalah jam kerja atau ringkasan, jadi tidak diimpor: {{places}}.',
    ],
    past: ['Earlier imports', 'Impor sebelumnya'],
    file: ['File', 'Berkas'],
    undo: ['Undo import', 'Batalkan impor'],
    undoTitle: ['Undo the import of {{file}}?', 'Batalkan impor {{file}}?'],
    undoHint: [
      'Its scans are removed from {{terminal}}, and their days are counted again. Scans that the terminal sent itself, or that another file holds, stay.',
      'Scan dari berkas ini dihapus dari {{terminal}}, dan harinya dihitung ulang. Scan yang dikirim mesin sendiri, atau yang ada di berkas lain, tetap ada.',
    ],
    undone: [
      'Import undone. Scans removed: {{removed}}.',
      'Impor dibatalkan. Scan dihapus: {{removed}}.',
    ],
    row: ['Row {{row}}', 'Baris {{row}}'],
    save: ['Import {{count}} scans', 'Impor {{count}} scan'],
    save_one: ['Import 1 scan', 'Impor 1 scan'],
    save_zero: [
      'Record that nothing is new',
      'Catat bahwa tidak ada data baru',
    ],
    done: [
      'Imported. New: {{added}}. Already here: {{duplicates}}. Held: {{held}}.',
      'Impor selesai. Baru: {{added}}. Sudah ada: {{duplicates}}. Ditahan: {{held}}.',
    ],
  },
} as const;
