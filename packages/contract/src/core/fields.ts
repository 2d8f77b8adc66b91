import { ZONES, type Language } from '@attendance/rules';
import { z } from 'zod';
import { say, type Wording } from './wording';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_PAGE = 500;

/** Options for `.refine()` that give its message in both languages. */
export function saying(
  wording: Wording,
  path?: string[],
): { message: string; params: { wording: Wording }; path?: string[] } {
  return { message: wording[0], params: { wording }, ...(path && { path }) };
}

export const Id = z.string().min(1).max(100);
export const ById = z.object({ id: Id });

const withinOurCenturies = (value: string): boolean =>
  value >= '1900' && value < '2200';
const YEAR_RANGE = saying([
  'Use a year from 1900 to 2199',
  'Gunakan tahun 1900 sampai 2199',
]);

export const DateText = z.iso.date().refine(withinOurCenturies, YEAR_RANGE);
export const InstantText = z.iso
  .datetime({ offset: true })
  .refine(withinOurCenturies, YEAR_RANGE);
export const MonthText = z
  .string()
  .refine(
    value => /^\d{4}-(0[1-9]|1[0-2])$/.test(value) && withinOurCenturies(value),
    saying(['Write the month as YYYY-MM', 'Tulis bulan sebagai YYYY-MM']),
  );
export const TimeText = z
  .string()
  .refine(
    value => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
    saying(['Write the time as HH:mm', 'Tulis jam sebagai HH:mm']),
  );
export const TimeZone = z.enum(ZONES);
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const WorkWeek = z
  .array(z.int().min(1).max(7))
  .min(1)
  .max(7)
  .overwrite(days => [...new Set(days)].sort());

/** A query flag: `?preview=true`. */
export const Flag = z.union([z.boolean(), z.stringbool()]);

/** Trimmed text that must not be blank. */
export const text = (max: number, min = 1): z.ZodString =>
  z.string().trim().min(min).max(max);

/** Text that may be left out. Blank text becomes null. */
export const optionalText = (
  max: number,
): z.ZodOptional<z.ZodNullable<z.ZodString>> =>
  z
    .string()
    .trim()
    .max(max)
    .nullable()
    .overwrite(value => value || null)
    .optional();

export const Paging = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE).default(100),
});
export type Paging = z.output<typeof Paging>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

const REQUIRED: Wording = ['This is required', 'Wajib diisi'];

function wordingFor(issue: z.core.$ZodIssue): Wording {
  const unit = (origin: string): Wording =>
    origin === 'string'
      ? [' characters', ' karakter']
      : origin === 'array'
        ? [' items', ' item']
        : ['', ''];
  switch (issue.code) {
    case 'custom':
      return (
        (issue.params?.wording as Wording) ?? [issue.message, issue.message]
      );
    case 'invalid_type':
      return /received (undefined|null)$/.test(issue.message)
        ? REQUIRED
        : [`Expected ${issue.expected}`, `Harus berupa ${issue.expected}`];
    case 'too_small': {
      if (issue.minimum === 1 && issue.origin !== 'number') return REQUIRED;
      const [en, id] = unit(issue.origin);
      return [
        `At least ${issue.minimum}${en}`,
        `Minimal ${issue.minimum}${id}`,
      ];
    }
    case 'too_big': {
      const [en, id] = unit(issue.origin);
      return [
        `At most ${issue.maximum}${en}`,
        `Maksimal ${issue.maximum}${id}`,
      ];
    }
    case 'invalid_value': {
      const values = issue.values.join(', ');
      return [`Choose one of: ${values}`, `Pilih salah satu: ${values}`];
    }
    case 'invalid_format':
      return [`Not a valid ${issue.format}`, `Bukan ${issue.format} yang sah`];
    default:
      return [issue.message, 'Nilai tidak sah'];
  }
}

/** A field's error as a person should read it, on a form or in a 400. */
export function explainIssue(
  issue: z.core.$ZodIssue,
  language: Language,
): string {
  return say(wordingFor(issue), language);
}
