import type { Company } from '../../organisation/company/company';
import { emailsAt } from '../../organisation/people/queries';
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

/** Makes login names that are short to type, such as `sari.dewi@tokomaju`, with a number for a namesake. It avoids the `reserved` ones. */
export async function loginNamer(
  db: Db,
  company: Company,
  reserved: string[] = [],
): Promise<(fullName: string) => string> {
  const domain =
    wordsOf(company.settings.name)
      .filter(word => !LEGAL_FORMS.test(word))
      .slice(0, 2)
      .join('') || 'hadir';
  const taken = new Set([...reserved, ...(await emailsAt(db, domain))]);
  const counts = new Map<string, number>();
  return fullName => {
    const stem = wordsOf(fullName).slice(0, 2).join('.') || 'karyawan';
    for (let count = counts.get(stem) ?? 1; ; count++) {
      const name = `${stem}${count > 1 ? count : ''}@${domain}`;
      if (taken.has(name)) continue;
      counts.set(stem, count);
      taken.add(name);
      return name;
    }
  };
}
