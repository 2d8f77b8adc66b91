import { cellAt } from '../../platform/spreadsheets/header';
import type { UploadedRow } from '../../platform/spreadsheets/sheet';
import { BRANCH_WORD, tidy } from './cells';
import { faults } from './faults';
import type { Remarks } from './remarks';
import type { EmployeeTable } from './table';

const FOOTER =
  /^(#|(grand |sub ?)?total\b|jumlah\b|catatan\b|keterangan\b|notes?\b)/i;
/** "Mengetahui," or a place and date, above the names of those who sign the list. */
const SIGN_OFF =
  /^(mengetahui|menyetujui|hormat kami|(dibuat|diperiksa|disetujui|diketahui)( oleh)?|(prepared|checked|approved) by)[ ,:]*$/i;
const PLACE_AND_DATE = /^[\p{L} ]+, ?\d{1,2}[ /-].*\d{4}$/u;

/** The heading that a row stands under, such as "Outlet Kemang". */
export interface Section {
  row: number;
  heading: string;
  branchId: string | undefined;
}

/**
 * Sorts a sheet's rows, which it must be given in order. It gives a person's row its section, and
 * gives nothing for the headings, totals and signatures that a clerk puts between and under them.
 */
export function layoutReader(
  table: EmployeeTable,
  branchNamed: (text: string) => string | undefined,
  remarks: Remarks,
): (row: UploadedRow) => { section: Section | undefined } | undefined {
  const { columns, counter } = table;
  const textsOf = ({ cells }: UploadedRow): string[] =>
    cells.map(tidy).filter(Boolean);
  const sectionAt = (row: UploadedRow): Section => {
    const heading = textsOf(row)
      .join(' ')
      .replace(/^([A-Z]|[IVX]+|\d+)[.)] /, '');
    return {
      row: row.number,
      heading: heading.slice(0, 60),
      branchId: branchNamed(heading),
    };
  };
  let section = table.titles
    .map(sectionAt)
    .findLast(({ branchId }) => branchId);
  let signing = false;

  return row => {
    const textIn = (index: number | undefined): string =>
      tidy(cellAt(row, index));
    const texts = textsOf(row);
    const [opening = ''] = texts;
    const listed =
      /^\d+\.?$/.test(textIn(counter)) || textIn(columns.email).includes('@');
    if (listed || texts.length === 0) {
      signing &&= !listed;
      // Sheets come with their rows numbered beyond the last person.
      return Object.values(columns).some(textIn) ? { section } : undefined;
    }

    const alone = texts.length === 1;
    const heading = alone ? sectionAt(row) : undefined;
    if (heading && (heading.branchId || BRANCH_WORD.test(heading.heading))) {
      section = heading;
      signing = false;
      return undefined;
    }
    signing ||=
      SIGN_OFF.test(opening) || (alone && PLACE_AND_DATE.test(opening));
    const nameless =
      !textIn(columns.fullName) &&
      (alone || !Object.values(columns).some(textIn));
    if (!signing && !nameless && !FOOTER.test(opening)) return { section };
    remarks.warn(row.number, 'fullName', faults.not_a_person, {
      value: opening.slice(0, 60),
    });
    // It may be the heading of a branch that is not known, whose people must not join the one above.
    if (section && heading && !signing && !FOOTER.test(opening))
      section = heading;
    return undefined;
  };
}
