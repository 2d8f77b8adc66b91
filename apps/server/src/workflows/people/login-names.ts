import type { Company } from '../../organisation/company/company';
import { takenEmails } from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';

const LEGAL_FORMS = /^(pt|cv|ud|tbk)$/;
const LONGEST_WORD = 16;

function wordsOf(name: string): string[] {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[a-z\d]+/g);
  return (words ?? []).map(word => word.slice(0, LONGEST_WORD));
}

/**
 * Makes login names that are short to type, such as `sari.dewi@tokomaju`, with a number for a namesake.
 * `reserved` holds the emails that are about to be stored, and gains each name that is made.
 */
export function loginNamer(
  db: Db,
  company: Company,
  reserved = new Set<string>(),
): (fullName: string) => Promise<string> {
  const domain =
    wordsOf(company.settings.name)
      .filter(word => !LEGAL_FORMS.test(word))
      .slice(0, 2)
      .join('') || 'hadir';
  const tried = new Map<string, number>();
  return async fullName => {
    const stem = wordsOf(fullName).slice(0, 2).join('.') || 'karyawan';
    for (;;) {
      const count = (tried.get(stem) ?? 0) + 1;
      tried.set(stem, count);
      const name = `${stem}${count > 1 ? count : ''}@${domain}`;
      if (reserved.has(name) || (await takenEmails(db, [name])).size > 0)
        continue;
      reserved.add(name);
      return name;
    }
  };
}
