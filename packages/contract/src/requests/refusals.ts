import { refusals } from '../core/refusals';

export const requestRefusals = refusals({
  balance: {
    wording: [
      'Not enough annual leave in {{year}}: this needs {{days}}, and {{available}} can still be requested.',
      'Sisa cuti tahun {{year}} tidak cukup: perlu {{days}} hari, sedangkan yang masih bisa diajukan {{available}} hari.',
    ],
  },
  adjustment_overdraws: {
    code: 'balance',
    wording: [
      'That would leave a balance of {{after}} in {{year}}',
      'Penyesuaian ini membuat sisa cuti tahun {{year}} menjadi {{after}}',
    ],
  },
  overlap: {
    wording: [
      'Another pending or approved request already covers {{date}}',
      'Sudah ada pengajuan lain yang menunggu atau disetujui untuk {{date}}',
    ],
  },
  overlaps_shift: {
    code: 'overlap',
    wording: [
      'Overtime cannot overlap a shift. Start it when the shift ends.',
      'Lembur tidak boleh bertumpuk dengan shift. Mulailah setelah shift berakhir.',
    ],
  },
  no_working_days: {
    wording: [
      'These dates hold no working day, so no leave is needed',
      'Tidak ada hari kerja pada tanggal ini, jadi tidak perlu cuti',
    ],
  },
  not_employed: {
    code: 'no_working_days',
    wording: [
      'That date is outside the period of employment',
      'Tanggal itu di luar masa kerja',
    ],
  },
  kind_limit: {
    wording: [
      'The limit for this kind of leave is {{limit}} in working days, and these dates hold {{days}}',
      'Jenis cuti ini paling lama {{limit}} hari kerja, sedangkan tanggal ini berisi {{days}} hari kerja',
    ],
  },
  kind_limit_in_a_row: {
    code: 'kind_limit',
    wording: [
      'The limit for this kind of leave is {{limit}} in working days. With the request next to it, this makes {{days}} in a row.',
      'Jenis cuti ini paling lama {{limit}} hari kerja. Bersama pengajuan yang bersambung dengannya, jumlahnya menjadi {{days}} hari kerja berturut-turut.',
    ],
  },
  outside_shift: {
    code: 'no_working_days',
    wording: [
      'These hours lie outside the shift, so no permit is needed',
      'Jam ini di luar shift, jadi tidak perlu izin',
    ],
  },
  whole_shift: {
    wording: [
      'A permit excuses part of a shift. For the whole of it, ask for leave.',
      'Izin ini hanya untuk sebagian shift. Untuk satu shift penuh, ajukan cuti.',
    ],
  },
  unknown_kind: {
    status: 400,
    code: 'invalid',
    wording: [
      'The company does not offer that kind of leave',
      'Jenis cuti itu tidak tersedia di perusahaan ini',
    ],
  },
  too_many_kinds: {
    wording: [
      'A company can have {{limit}} kinds of leave at most',
      'Perusahaan paling banyak memiliki {{limit}} jenis cuti',
    ],
  },
  correction_future: {
    status: 400,
    code: 'invalid',
    wording: [
      'A corrected time cannot be in the future',
      'Jam koreksi tidak boleh melewati waktu sekarang',
    ],
  },
  correction_date: {
    status: 400,
    code: 'invalid',
    wording: [
      'The corrected times do not belong to that work date',
      'Jam koreksi tidak sesuai dengan tanggal kerjanya',
    ],
  },
  correction_order: {
    status: 400,
    code: 'invalid',
    wording: [
      "That would put the day's clock-out before its clock-in. Check the time, or correct both.",
      'Jam pulang hari itu menjadi lebih awal dari jam masuknya. Periksa jamnya, atau koreksi keduanya.',
    ],
  },
  correction_too_long: {
    status: 400,
    code: 'invalid',
    wording: [
      'That would make the day {{hours}} hours long. Check the date of each time.',
      'Hari kerja itu menjadi {{hours}} jam. Periksa tanggal setiap jamnya.',
    ],
  },
  sick_days_in_a_row: {
    code: 'attachment_required',
    wording: [
      "With the sick leave next to it, this makes {{days}} working days in a row, which needs a doctor's note. Attach a photo or PDF.",
      'Bersama sakit yang bersambung dengannya, jumlahnya menjadi {{days}} hari kerja berturut-turut, sehingga perlu surat keterangan dokter. Lampirkan foto atau PDF.',
    ],
  },
  attachment_required: {
    wording: [
      "Sick leave longer than 1 day needs a doctor's note. Attach a photo or PDF.",
      'Sakit lebih dari 1 hari perlu surat keterangan dokter. Lampirkan foto atau PDF.',
    ],
  },
  kind_needs_attachment: {
    code: 'attachment_required',
    wording: [
      'This kind of leave needs a supporting document. Attach a photo or PDF.',
      'Jenis cuti ini perlu dokumen pendukung. Lampirkan foto atau PDF.',
    ],
  },
  foreign_attachment: {
    status: 403,
    code: 'forbidden',
    wording: [
      'That attachment is not one that you uploaded. Attach the file again.',
      'Lampiran itu bukan unggahan Anda. Lampirkan ulang berkasnya.',
    ],
  },
  id_taken: {
    status: 409,
    code: 'conflict',
    wording: [
      "That id belongs to someone else's request",
      'Id itu sudah dipakai pengajuan orang lain',
    ],
  },
  not_your_request: {
    status: 403,
    code: 'forbidden',
    wording: [
      'This call takes only your own request. Managers and HR enter one for someone else with POST /team/requests.',
      'Panggilan ini hanya untuk pengajuan Anda sendiri. Atasan dan HRD mengajukan untuk orang lain lewat POST /team/requests.',
    ],
  },
  not_withdrawable: {
    code: 'not_approved',
    wording: [
      'Only approved leave, trips, overtime, permits and corrections can be withdrawn',
      'Yang dapat ditarik hanya cuti, dinas luar, lembur, izin, dan koreksi yang sudah disetujui',
    ],
  },
  withdraws_nothing: {
    code: 'no_working_days',
    wording: [
      'The request ends on {{date}}, so there is nothing to withdraw after it',
      'Pengajuan itu berakhir pada {{date}}, jadi tidak ada yang dapat ditarik setelahnya',
    ],
  },
  cannot_restore: {
    wording: [
      'The request has changed since this withdrawal. Enter its dates as a new request.',
      'Pengajuannya sudah berubah sejak penarikan ini. Masukkan tanggalnya sebagai pengajuan baru.',
    ],
  },
  not_a_colleague: {
    status: 403,
    code: 'forbidden',
    wording: [
      'Choose someone else who works at the same branch or under the same manager',
      'Pilih rekan yang bekerja di cabang yang sama atau di bawah atasan yang sama',
    ],
  },
  swap_for_one: {
    status: 400,
    code: 'invalid',
    wording: [
      'A swap is entered for one person and their colleague',
      'Tukar shift diajukan untuk satu karyawan dan rekannya',
    ],
  },
  swap_changes_nothing: {
    wording: [
      'Both have the same shift then, so there is nothing to swap',
      'Shift keduanya sama, jadi tidak ada yang perlu ditukar',
    ],
  },
  swap_not_employed: {
    code: 'no_working_days',
    wording: [
      '{{name}} is not on the roster on {{date}}',
      '{{name}} tidak ada dalam jadwal pada {{date}}',
    ],
  },
  swap_too_late: {
    wording: [
      'The day of {{name}} on {{date}} has begun, or has a punch or an approved request. Only HR can change it, on the roster.',
      'Hari kerja {{name}} pada {{date}} sudah dimulai, atau sudah ada absen atau pengajuan yang disetujui. Hanya HRD yang dapat mengubahnya lewat jadwal.',
    ],
  },
  shift_changed: {
    wording: [
      'The shift of {{name}} on {{date}} has changed since this swap was asked for. It must be asked for again.',
      'Shift {{name}} pada {{date}} sudah berubah sejak tukar shift ini diajukan. Ajukan kembali.',
    ],
  },
  comment_required: {
    wording: [
      'Add a comment that says why you reject it',
      'Tulis komentar yang menjelaskan alasan penolakan',
    ],
  },
  no_approver: {
    wording: [
      'Nobody can decide this request. It needs a manager or a second HR user.',
      'Tidak ada yang dapat memutuskan pengajuan ini. Perlu atasan atau pengguna HRD kedua.',
    ],
  },
  not_pending: {
    wording: [
      'This request is no longer pending',
      'Pengajuan ini sudah tidak menunggu persetujuan',
    ],
  },
  moved_on: {
    code: 'not_pending',
    wording: [
      'This request has changed since you opened it. Look at it again.',
      'Pengajuan ini berubah sejak Anda membukanya. Periksa kembali.',
    ],
  },
  not_approved: {
    wording: [
      'Only an approved request can be revoked',
      'Hanya pengajuan yang sudah disetujui yang dapat dicabut',
    ],
  },
  not_your_level: {
    status: 403,
    code: 'forbidden',
    wording: [
      'This request is not waiting for your decision',
      'Pengajuan ini tidak sedang menunggu keputusan Anda',
    ],
  },
  cannot_take_level: {
    wording: [
      'Choose an active approver who is not on leave, and neither made nor decided this request. The last level needs an HR user.',
      'Pilih penyetuju aktif yang tidak sedang cuti, bukan pengaju, dan belum memutuskannya. Tingkat terakhir harus pengguna HRD.',
    ],
  },
  cannot_deputise: {
    wording: [
      'A deputy is another approver who is still employed on those dates. HR already decides last, and so neither needs nor is one.',
      'Pengganti harus penyetuju lain yang masih bekerja pada tanggal itu. HRD sudah memutuskan di tingkat terakhir, jadi tidak memerlukan atau menjadi pengganti.',
    ],
  },
  deputy_in_past: {
    status: 400,
    code: 'invalid',
    wording: ['Those dates have passed', 'Tanggal itu sudah lewat'],
  },
});
