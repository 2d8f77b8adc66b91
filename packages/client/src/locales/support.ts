export const support = {
  title: ['Help chat', 'Chat bantuan'],
  empty: ['How can we help?', 'Ada yang bisa dibantu?'],
  emptyText: [
    "Ask about clocking, leave or your record. Your company's HR answers here.",
    'Tanyakan soal absen, cuti, atau data Anda. HRD perusahaan Anda menjawab di sini.',
  ],
  message: ['Message', 'Pesan'],
  send: ['Send', 'Kirim'],
  sending: ['Sending', 'Mengirim'],
  seen: ['Seen', 'Dibaca'],
  notSent: ['Not sent', 'Tidak terkirim'],
  interrupted: [
    'The app closed while sending it.',
    'Aplikasi tertutup saat mengirimnya.',
  ],
  older: ['Show earlier messages', 'Tampilkan pesan sebelumnya'],
  inbox: {
    hint: ["Answer employees' questions", 'Jawab pertanyaan karyawan'],
    title: ['Help inbox', 'Kotak bantuan'],
    empty: ['No questions yet', 'Belum ada pertanyaan'],
    emptyText: [
      'What employees write in the help chat arrives here.',
      'Pesan karyawan dari chat bantuan masuk ke sini.',
    ],
    allRead: ['Everything has been read', 'Semua sudah dibaca'],
    unread: ['Unread', 'Belum dibaca'],
    newCount: ['{{number}} new', '{{number}} baru'],
    answered: ['HR: {{text}}', 'HRD: {{text}}'],
    pick: [
      'Choose a thread to read and answer it',
      'Pilih percakapan untuk membaca dan membalasnya',
    ],
  },
} as const;
