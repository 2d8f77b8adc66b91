import type { LocalDate } from '../time/calendar';

export type NationalIdProblem = 'shortened_by_excel' | 'malformed';

const NIK = /^\d{16}$/;
/** Foreign staff may have only a passport: letters and digits, or nine digits. */
const PASSPORT = /^(?:(?=.*[A-Z])(?=.*\d)[A-Z\d]{6,12}|\d{9})$/;
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/;

/** Drops the spaces, dots and dashes that people type, and Excel's leading apostrophe. */
export function tidyNationalId(text: string): string {
  const written = text.trim().toUpperCase();
  // Tidied, it could pass for a passport number.
  if (SCIENTIFIC.test(written)) return written;
  return written.replace(/^['’]|[\s.-]/g, '');
}

/** A NIK has no check digit, so only its shape can be wrong. */
export function nationalIdProblem(text: string): NationalIdProblem | undefined {
  const id = tidyNationalId(text);
  if (SCIENTIFIC.test(id)) return 'shortened_by_excel';
  return NIK.test(id) || PASSPORT.test(id) ? undefined : 'malformed';
}

/**
 * Whether a NIK holds another birth date. Women have 40 added to the day. A NIK
 * is never reissued for a corrected date, so this is a warning and no refusal.
 */
export function nikContradictsBirthDate(
  text: string,
  birthDate: LocalDate,
): boolean {
  const id = tidyNationalId(text);
  if (!NIK.test(id)) return false;
  const day = String(Number(id.slice(6, 8)) % 40).padStart(2, '0');
  return `${id.slice(10, 12)}-${id.slice(8, 10)}-${day}` !== birthDate.slice(2);
}
