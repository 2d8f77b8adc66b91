import type { Wording } from '@attendance/contract';

/** What an import can say about a cell. `{{value}}` is the cell's text. */
export const faults = {
  missing_column: [
    'The file has no "{{column}}" column. Add it, or start from the template.',
    'Berkas tidak memiliki kolom "{{column}}". Tambahkan, atau gunakan templat.',
  ],
  repeated_column: [
    'Two columns have this heading. Rename or remove one.',
    'Ada dua kolom dengan judul ini. Ganti judulnya atau hapus salah satu.',
  ],
  several_sheets: [
    'More than one sheet lists employees. Put them on one sheet, or import the sheets as separate files.',
    'Ada lebih dari satu lembar berisi karyawan. Gabungkan dalam satu lembar, atau impor sebagai berkas terpisah.',
  ],
  no_rows: [
    'There are no employees under the headings.',
    'Tidak ada karyawan di bawah judul kolom.',
  ],
  extra_cells: [
    'This row has more cells than there are headings. Put quotation marks around any text that holds the separator.',
    'Sel di baris ini lebih banyak daripada judul kolom. Beri tanda kutip pada teks yang mengandung pemisah.',
  ],
  not_given: [
    'New people need this. Fill it in, or give one for all who have none.',
    'Wajib untuk karyawan baru. Isi di berkas, atau tentukan satu untuk semua yang kosong.',
  ],
  required: ['This is required.', 'Wajib diisi.'],
  formula_error: [
    'The cell holds the error {{value}}. Mend its formula, or type the value.',
    'Sel berisi galat {{value}}. Perbaiki rumusnya, atau ketik nilainya.',
  ],
  lost_letters: [
    'Some letters in "{{value}}" were lost when the file was saved. Save it as .xlsx or CSV UTF-8.',
    'Sebagian huruf pada "{{value}}" hilang saat berkas disimpan. Simpan sebagai .xlsx atau CSV UTF-8.',
  ],
  lost_digits: [
    'Excel has turned {{what}} into the number {{value}} and lost its last digits. Format the column as text and type it again.',
    'Excel mengubah {{what}} menjadi angka {{value}} sehingga digit terakhirnya hilang. Ubah format kolom menjadi teks, lalu ketik ulang.',
  ],
  made_a_date: [
    'Excel has turned this into a date. Format the column as text and type it again.',
    'Excel mengubah isi sel ini menjadi tanggal. Ubah format kolom menjadi teks, lalu ketik ulang.',
  ],
  bad_date: [
    '"{{value}}" is not a real date. Write the day, then the month, then the year, as in 17/08/2026 or 17 August 2026.',
    '"{{value}}" bukan tanggal yang sah. Tulis tanggal, lalu bulan, lalu tahun, misalnya 17/08/2026 atau 17 Agustus 2026.',
  ],
  bad_days: [
    '"{{value}}" is not a whole number of days.',
    '"{{value}}" bukan jumlah hari yang bulat.',
  ],
  bad_phone: [
    '"{{value}}" is not one whole phone number, such as 0812-3456-7890.',
    '"{{value}}" bukan satu nomor telepon lengkap, misalnya 0812-3456-7890.',
  ],
  bad_role: [
    '"{{value}}" is not a role. Use Employee, Approver or HR.',
    '"{{value}}" bukan peran. Gunakan Karyawan, Penyetuju, atau HRD.',
  ],
  unknown_branch: [
    'No branch is named "{{value}}". Add it, or mend the name.',
    'Tidak ada cabang bernama "{{value}}". Tambahkan cabangnya, atau perbaiki namanya.',
  ],
  branch_stands_in: [
    'No branch is named "{{value}}", so the new people under it get the branch that you chose for all.',
    'Tidak ada cabang bernama "{{value}}", jadi karyawan baru di bawahnya masuk ke cabang yang Anda pilih.',
  ],
  unknown_shift: [
    'No shift is named "{{value}}". Create it under Shifts, or mend the name.',
    'Tidak ada shift bernama "{{value}}". Buat di menu Shift, atau perbaiki namanya.',
  ],
  shared_name: [
    'More than one is named "{{value}}". Rename one of them first.',
    'Ada lebih dari satu yang bernama "{{value}}". Ganti dahulu nama salah satunya.',
  ],
  unknown_manager: [
    'Nobody has the name, email or employee number "{{value}}".',
    'Tidak ada karyawan dengan nama, email, atau no. karyawan "{{value}}".',
  ],
  several_managers: [
    'More than one person is named "{{value}}". Give the employee number or email instead.',
    'Ada lebih dari satu orang bernama "{{value}}". Tulis no. karyawan atau emailnya.',
  ],
  made_approver: [
    '{{name}} is named as a manager, and so gets the role Approver.',
    '{{name}} disebut sebagai atasan, sehingga diberi peran Penyetuju.',
  ],
  repeated_person: [
    'Row {{row}} has this name and nothing to tell the two apart. Remove one, or give each an employee number.',
    'Nama ini juga ada di baris {{row}} tanpa pembeda. Hapus salah satu, atau beri masing-masing no. karyawan.',
  ],
  namesake: [
    'This may or may not be the {{name}} who signs in as {{email}}. If so, put that in an Email column. If not, give this row an employee number.',
    'Tidak jelas apakah ini {{name}} yang masuk sebagai {{email}}. Jika ya, tulis itu di kolom Email. Jika bukan, beri baris ini no. karyawan.',
  ],
  bad_leave_left: [
    '"{{value}}" is not a number of whole or half days, such as 7 or 4.5.',
    '"{{value}}" bukan jumlah hari penuh atau setengah, misalnya 7 atau 4,5.',
  ],
  leave_left_kept: [
    'Leave left that is the same as in an earlier import was not set again, so leave taken since still counts.',
    'Sisa cuti yang sama dengan impor sebelumnya tidak diisi ulang, sehingga cuti yang diambil sejak itu tetap terhitung.',
  ],
  not_in_use: [
    '"{{value}}" is no longer in use. Choose another, or make it active again.',
    '"{{value}}" sudah tidak dipakai. Pilih yang lain, atau aktifkan kembali.',
  ],
  other_sheet: [
    'Another sheet also has a column of names. It was not read.',
    'Lembar lain juga memiliki kolom nama. Lembar itu tidak dibaca.',
  ],
  repeated_email: [
    'Row {{row}} has this email too.',
    'Email ini juga ada di baris {{row}}.',
  ],
  repeated_number: [
    'Row {{row}} has this employee number too.',
    'No. karyawan ini juga ada di baris {{row}}.',
  ],
  manager_role: [
    'A manager must be an approver or HR. Give {{name}} the role Approver, in a Role column or on their page.',
    'Atasan harus berperan sebagai penyetuju atau HRD. Beri {{name}} peran Penyetuju, di kolom Peran atau di halamannya.',
  ],
  leaves_before_joining: [
    'The last working date, {{leaveDate}}, is before the join date, {{joinDate}}.',
    'Tanggal keluar, {{leaveDate}}, lebih awal daripada tanggal masuk, {{joinDate}}.',
  ],
  drops_days: [
    'With this date, these no longer count. Worked days: {{workedDays}}. Absences: {{absentDays}}. Leave days: {{leaveDays}}. Overtime hours: {{overtimeHours}}.',
    'Dengan tanggal ini, berikut tidak lagi dihitung: {{workedDays}} hari kerja, {{absentDays}} hari alpa, {{leaveDays}} hari cuti, dan {{overtimeHours}} jam lembur.',
  ],
  adds_absences: [
    'This date adds absences: {{addedAbsences}}.',
    'Tanggal ini menambah {{addedAbsences}} hari alpa.',
  ],
  recounts_days: [
    'This recounts days already worked: {{recountedDays}}.',
    'Perubahan ini menghitung ulang {{recountedDays}} hari yang sudah dikerjakan.',
  ],
  day_first: [
    'Dates in this column were read day first, so "{{value}}" is {{date}}.',
    'Tanggal di kolom ini dibaca dengan urutan hari lalu bulan, jadi "{{value}}" berarti {{date}}.',
  ],
  swapped_by_excel: [
    'Excel may have swapped day and month in this column: only days up to 12 became dates. This cell reads as {{date}}.',
    'Excel mungkin menukar hari dan bulan di kolom ini: hanya tanggal 1 sampai 12 yang berformat tanggal. Sel ini terbaca {{date}}.',
  ],
  nik_as_number: [
    'These are too short for a NIK KTP, so they were read as employee numbers.',
    'Isinya terlalu pendek untuk NIK KTP, jadi dibaca sebagai no. karyawan.',
  ],
  nik_birth_date: [
    'This NIK holds another birth date. Check both against the KTP.',
    'Tanggal lahir dalam NIK ini berbeda. Cocokkan keduanya dengan KTP.',
  ],
  not_a_person: [
    'This row was skipped, since it names nobody: "{{value}}".',
    'Baris ini dilewati karena tidak memuat karyawan: "{{value}}".',
  ],
} as const satisfies Record<string, Wording>;
