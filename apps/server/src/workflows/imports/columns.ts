import { ImportField, type Wording } from '@attendance/contract';

interface ColumnGuide {
  title: Wording;
  /** Other headings that people give it, the likelier first. */
  also: string;
  help: Wording;
}

const DAY_FIRST: Wording = [
  'Day first: 17/08/2026 or 17 August 2026',
  'Tanggal lebih dulu: 17/08/2026 atau 17 Agustus 2026',
];
const FREE_TEXT: Wording = ['Any text', 'Teks bebas'];

export const COLUMNS = {
  fullName: {
    title: ['Full name', 'Nama Lengkap'],
    also: 'Nama Karyawan, Nama Pegawai, Employee name, Nama, Name',
    help: ['Required', 'Wajib'],
  },
  email: {
    title: ['Email', 'Email'],
    also: 'Email Kantor, Email Kerja, Work email, Alamat Email, Email address, Email Karyawan, Surel',
    help: [
      'The login name. Without one, a name is made. A known email updates that person.',
      'Dipakai untuk masuk. Jika kosong, nama login dibuatkan. Email yang sudah terdaftar memperbarui datanya.',
    ],
  },
  branchId: {
    title: ['Branch', 'Cabang'],
    also: 'Nama Cabang, Branch name, Kantor Cabang, Outlet, Toko, Lokasi Kerja, Penempatan',
    help: [
      'The name of a branch that you have added. Where it is empty, the import asks for one.',
      'Nama cabang yang sudah Anda tambahkan. Jika kosong, akan ditanyakan saat impor.',
    ],
  },
  joinDate: {
    title: ['Join date', 'Tanggal Masuk'],
    also: 'Tgl Masuk, Tanggal Masuk Kerja, Tanggal Bergabung, Tgl Bergabung, Mulai Kerja, TMT, Joining date, Date of joining, Hire date, Start date',
    help: DAY_FIRST,
  },
  employeeNumber: {
    title: ['Employee number', 'No. Karyawan'],
    also: 'Nomor Karyawan, Nomor Induk Karyawan, No Induk Karyawan, No Induk, NIK Karyawan, ID Karyawan, Kode Karyawan, No Pegawai, Nomor Pegawai, NIP, Employee no, Employee ID',
    help: [
      'Unique. Terminals match their PINs to it.',
      'Harus unik. PIN mesin absensi dicocokkan dengan nomor ini.',
    ],
  },
  role: {
    title: ['Role', 'Peran'],
    also: 'Hak Akses',
    help: [
      'Employee (the default), Approver or HR',
      'Karyawan (bawaan), Penyetuju, atau HRD',
    ],
  },
  managerId: {
    title: ['Manager', 'Atasan'],
    also: 'Email Atasan, Manager email, No Atasan, Nomor Atasan, No Karyawan Atasan, NIK Atasan, Manager number, Manager ID, Atasan Langsung, Nama Atasan, Manager name, Direct manager, Manajer, Reports to',
    help: [
      'The name, email or employee number of an approver or HR user, in this file or already added',
      'Nama, email, atau no. karyawan milik penyetuju atau HRD, di berkas ini atau yang sudah terdaftar',
    ],
  },
  jobTitle: {
    title: ['Job title', 'Jabatan'],
    also: 'Posisi, Position, Job position, Designation',
    help: FREE_TEXT,
  },
  department: {
    title: ['Department', 'Departemen'],
    also: 'Dept, Divisi, Division, Bagian',
    help: FREE_TEXT,
  },
  defaultShiftId: {
    title: ['Default shift', 'Shift Tetap'],
    also: 'Shift, Shift Kerja, Shift Default, Nama Shift',
    help: [
      'The name of a shift that you have created',
      'Nama shift yang sudah Anda buat',
    ],
  },
  annualLeaveDays: {
    title: ['Annual leave days', 'Jatah Cuti Tahunan'],
    also: 'Jatah Cuti, Cuti Tahunan, Hak Cuti, Kuota Cuti, Annual leave, Leave days',
    help: [
      'Whole days a year. The default is 12.',
      'Jumlah hari per tahun. Bawaannya 12.',
    ],
  },
  leaveLeft: {
    title: ['Leave left', 'Sisa Cuti'],
    also: 'Sisa Cuti Tahunan, Sisa Cuti (hari), Saldo Cuti, Sisa Hak Cuti, Leave balance, Remaining leave',
    help: [
      'Whole or half days of annual leave left this year',
      'Sisa cuti tahunan tahun ini, dalam hari penuh atau setengah',
    ],
  },
  phoneNumber: {
    title: ['Phone number', 'No. HP'],
    also: 'Nomor HP, HP, No Handphone, Nomor Telepon, No Telepon, No Telp, Telepon, Telp, No HP/WA, HP/WA, No WA/HP, No Telp/HP, Telp/HP, No HP/Telp, No Telp/WA, No WA, Nomor WA, WA, No WhatsApp, WhatsApp, Phone, Mobile, Mobile phone',
    help: [
      '0812-3456-7890 or +62 812 3456 7890',
      '0812-3456-7890 atau +62 812 3456 7890',
    ],
  },
  nationalId: {
    title: ['National ID', 'NIK KTP'],
    also: 'National ID (NIK), No KTP, Nomor KTP, KTP, Nomor Induk Kependudukan',
    help: [
      '16 digits, in a cell formatted as text, or a passport number',
      '16 angka dalam sel berformat teks, atau nomor paspor',
    ],
  },
  birthDate: {
    title: ['Birth date', 'Tanggal Lahir'],
    also: 'Tgl Lahir, Date of birth, DOB, Tempat Tanggal Lahir, Tempat Tgl Lahir, TTL',
    help: DAY_FIRST,
  },
  address: {
    title: ['Address', 'Alamat'],
    also: 'Alamat Domisili, Alamat Rumah, Alamat KTP, Home address',
    help: FREE_TEXT,
  },
  leaveDate: {
    title: ['Last working date', 'Tanggal Keluar'],
    also: 'Tgl Keluar, Tanggal Berhenti, Tanggal Resign, Leave date, Resign date',
    help: DAY_FIRST,
  },
} as const satisfies Record<Field, ColumnGuide>;

export type Field = ImportField;
export const FIELDS = ImportField.options;
export const DATE_FIELDS: readonly Field[] = [
  'joinDate',
  'birthDate',
  'leaveDate',
];
