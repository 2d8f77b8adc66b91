import { refusals } from '../core/refusals';

const invalid = { status: 400, code: 'invalid' };
const tooLarge = { status: 413, code: 'too_large' };

/** Why an uploaded table could not be read at all. */
export const sheetRefusals = refusals({
  empty_file: {
    ...invalid,
    wording: ['The file is empty', 'Berkas ini kosong'],
  },
  locked_workbook: {
    ...invalid,
    wording: [
      'This workbook has a password. Open it and save it with no password.',
      'Buku kerja ini berkata sandi. Buka, lalu simpan tanpa kata sandi.',
    ],
  },
  web_page: {
    ...invalid,
    wording: [
      'This is a web page or XML, whatever its name says. Open it in Excel and save it as .xlsx or CSV.',
      'Isi berkas ini halaman web atau XML, apa pun namanya. Buka di Excel, lalu simpan sebagai .xlsx atau CSV.',
    ],
  },
  not_a_table: {
    ...invalid,
    wording: [
      'This is neither an Excel workbook nor readable text. Save it as .xlsx or CSV UTF-8.',
      'Ini bukan buku kerja Excel maupun teks yang terbaca. Simpan sebagai .xlsx atau CSV UTF-8.',
    ],
  },
  damaged_workbook: {
    ...invalid,
    wording: [
      'This workbook is damaged, or is not an Excel file. Open it and save it again as .xlsx.',
      'Buku kerja ini rusak atau bukan berkas Excel. Buka, lalu simpan ulang sebagai .xlsx.',
    ],
  },
  heavy_workbook: {
    ...invalid,
    wording: [
      'This file is too large to read, or is damaged. Open it and save it as CSV, or split it.',
      'Berkas ini terlalu besar untuk dibaca, atau rusak. Buka, lalu simpan sebagai CSV, atau pecah.',
    ],
  },
  open_quote: {
    ...invalid,
    wording: [
      'A quotation mark in row {{row}} is out of place or never closed. Remove or close it.',
      'Tanda kutip di baris {{row}} salah tempat atau tidak ditutup. Hapus atau tutup tanda itu.',
    ],
  },
  too_many_rows: {
    ...tooLarge,
    wording: [
      'The file has more than {{limit}} rows. Split it into smaller files.',
      'Berkas ini lebih dari {{limit}} baris. Pecah menjadi beberapa berkas.',
    ],
  },
  too_many_columns: {
    ...tooLarge,
    wording: [
      'The file has more than {{limit}} columns. Remove those that are not needed.',
      'Berkas ini lebih dari {{limit}} kolom. Hapus kolom yang tidak diperlukan.',
    ],
  },
  workbook_too_large: {
    ...tooLarge,
    wording: [
      'The workbook unpacks to more than {{limit}} MB. Split it, or save it as CSV.',
      'Isi buku kerja ini lebih dari {{limit}} MB. Pecah, atau simpan sebagai CSV.',
    ],
  },
});
