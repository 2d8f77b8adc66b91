export const EDUCATION_LEVELS = [
  'SD',
  'SMP',
  'SMA',
  'SMK',
  'D1',
  'D2',
  'D3',
  'D4',
  'S1',
  'Profesi',
  'S2',
  'S3',
  'Lainnya',
] as const;
export type EducationLevel = (typeof EDUCATION_LEVELS)[number];

const OTHER_NAMES: Record<EducationLevel, string[]> = {
  SD: ['MI', 'Paket A', 'Sekolah Dasar', 'Primary school'],
  SMP: ['SLTP', 'MTs', 'Paket B', 'Junior high school'],
  SMA: ['SLTA', 'SMU', 'MA', 'Paket C', 'High school', 'Senior high school'],
  SMK: ['STM', 'SMEA', 'MAK', 'Vocational school'],
  D1: ['D-I', 'Diploma 1', 'Diploma I'],
  D2: ['D-II', 'Diploma 2', 'Diploma II'],
  D3: ['D-III', 'Diploma 3', 'Diploma III', 'Ahli Madya', 'A.Md.'],
  D4: ['D-IV', 'Diploma 4', 'Diploma IV', 'Sarjana Terapan'],
  S1: ['Strata 1', 'Sarjana', 'Bachelor'],
  Profesi: ['Professional'],
  S2: ['Strata 2', 'Magister', 'Master'],
  S3: ['Strata 3', 'Doktor', 'Doctorate', 'PhD'],
  Lainnya: ['Lain-lain', 'Other'],
};

const keyOf = (name: string): string =>
  name.toLowerCase().replace(/sederajat|[^a-z0-9]/g, '');

const LEVEL_BY_KEY = new Map(
  EDUCATION_LEVELS.flatMap(level =>
    [level, ...OTHER_NAMES[level]].map(name => [keyOf(name), level] as const),
  ),
);

/** Reads a level as people write it: "D-III", "slta", "S-1", "SMA/sederajat". */
export function readEducationLevel(text: string): EducationLevel | undefined {
  return LEVEL_BY_KEY.get(keyOf(text));
}
