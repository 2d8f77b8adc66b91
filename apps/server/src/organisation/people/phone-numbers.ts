import type { PersonalFields } from '@attendance/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { invalid } from '../../platform/refusal';

/** A number as `+6281234567890`, however it was written. One without a country code is Indonesian. */
export function normalisePhone(text: string): string | undefined {
  const number = parsePhoneNumberFromString(text.replace(/^'/, ''), {
    defaultCountry: 'ID',
    extract: false,
  });
  return number?.isValid() ? number.number : undefined;
}

/** The same fields with the phone number normalised, or a 400. */
export function withNormalPhone<Fields extends PersonalFields>(
  fields: Fields,
): Fields {
  if (!fields.phoneNumber) return fields;
  const phoneNumber = normalisePhone(fields.phoneNumber);
  if (!phoneNumber) {
    throw invalid('phoneNumber', [
      'Write a whole phone number, such as 0812-3456-7890',
      'Tulis nomor telepon lengkap, misalnya 0812-3456-7890',
    ]);
  }
  return { ...fields, phoneNumber };
}
