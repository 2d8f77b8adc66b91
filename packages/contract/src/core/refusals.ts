import { z } from 'zod';
import type { Wording } from './wording';

/** One reason to refuse a call. Several reasons may share a `code` and differ in `detail`. */
export interface RefusalKind {
  status: number;
  code: string;
  detail?: string;
  wording: Wording;
}

type Draft = Partial<RefusalKind> & Pick<RefusalKind, 'wording'>;

/** The code defaults to the key, and the status to 422. A key that is not the code becomes the `detail`. */
export function refusals<Key extends string>(
  drafts: Record<Key, Draft>,
): Record<Key, RefusalKind> {
  const kinds = Object.entries<Draft>(drafts).map(([key, draft]) => [
    key,
    { status: 422, code: key, ...(draft.code && { detail: key }), ...draft },
  ]);
  return Object.fromEntries(kinds) as Record<Key, RefusalKind>;
}

export const RefusalBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  detail: z.string().optional(),
  /** The field at fault, as a dotted path. */
  field: z.string().optional(),
});
export type RefusalBody = z.output<typeof RefusalBody>;

export const commonRefusals = refusals({
  invalid: { status: 400, wording: ['{{reason}}', '{{reason}}'] },
  forbidden: {
    status: 403,
    wording: [
      'You do not have access to this',
      'Anda tidak memiliki akses untuk ini',
    ],
  },
  not_found: { status: 404, wording: ['Not found', 'Tidak ditemukan'] },
  conflict: { status: 409, wording: ['{{reason}}', '{{reason}}'] },
  too_large: {
    status: 413,
    wording: [
      'Too large. The limit is {{limit}}.',
      'Terlalu besar. Batasnya {{limit}}.',
    ],
  },
  too_many_attempts: {
    status: 429,
    wording: [
      'Too many attempts. Try again in {{minutes}} min.',
      'Terlalu banyak percobaan. Coba lagi dalam {{minutes}} menit.',
    ],
  },
  own_record: {
    status: 403,
    code: 'forbidden',
    wording: [
      'This concerns you, so another HR user must do it',
      'Ini menyangkut diri Anda, jadi harus dilakukan pengguna HRD lain',
    ],
  },
  month_locked: {
    wording: [
      'This month is closed. Ask HR to reopen it.',
      'Periode ini sudah ditutup. Minta HRD untuk membukanya kembali.',
    ],
  },
  unavailable: {
    status: 500,
    wording: [
      'The server could not finish this. Try again.',
      'Server tidak dapat menyelesaikannya. Coba lagi.',
    ],
  },
});
