import type { Wording } from '@attendance/contract';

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
      'Required. The login name. A known email updates that person.',
      'Wajib. Dipakai untuk masuk. Email yang sudah terdaftar memperbarui datanya.',
    ],
  },
  branchId: {
    title: ['Branch', 'Cabang'],
    also: 'Nama Cabang, Branch name, Kantor Cabang, Outlet, Toko, Lokasi Kerja, Penempatan',
    help: [
      'Required. The name of a branch that you have added.',
      'Wajib. Nama cabang yang sudah Anda tambahkan.',
    ],
  },
  joinDate: {
    title: ['Join date', 'Tanggal Masuk'],
    also: 'Tgl Masuk, Tanggal Masuk Kerja, Tanggal Bergabung, Tgl Bergabung, Mulai Kerja, TMT, Joining date, Date of joining, Hire date, Start date',
    help: [`Required. ${DAY_FIRST[0]}`, `Wajib. ${DAY_FIRST[1]}`],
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
    also: 'Email Atasan, Manager email, No Atasan, Nomor Atasan, No Karyawan Atasan, NIK Atasan, Manager number, Manager ID, Atasan Langsung, Direct manager, Manajer, Reports to',
    help: [
      'The email or employee number of an approver or HR user, in this file or already added',
      'Email atau no. karyawan milik penyetuju atau HRD, di berkas ini atau yang sudah terdaftar',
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
  phoneNumber: {
    title: ['Phone number', 'No. HP'],
    also: 'Nomor HP, HP, No Handphone, Nomor Telepon, No Telepon, No Telp, Telepon, Telp, No WA, WhatsApp, Phone, Mobile, Mobile phone',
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
} as const satisfies Record<string, ColumnGuide>;

/** Each column is named for the employee field that it fills. */
export type Field = keyof typeof COLUMNS;
export const FIELDS = Object.keys(COLUMNS) as Field[];
export const REQUIRED_FIELDS: readonly Field[] = [
  'fullName',
  'email',
  'branchId',
  'joinDate',
];
export const DATE_FIELDS: readonly Field[] = [
  'joinDate',
  'birthDate',
  'leaveDate',
];
