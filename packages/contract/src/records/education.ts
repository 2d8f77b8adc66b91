import { EDUCATION_LEVELS, readEducationLevel } from '@attendance/rules';
import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import { ById, Id, optionalText, pageOf, saying, text } from '../core/fields';
import { refusals } from '../core/refusals';
import { OwnedPaging } from '../people';

export const MAX_EDUCATION_ENTRIES = 30;

const Year = z.int().min(1900).max(2199);
const Level = z.enum(EDUCATION_LEVELS);

export const EducationFields = z
  .object({
    id: Id.optional(),
    level: text(50)
      .overwrite(written => readEducationLevel(written) ?? written)
      .pipe(Level),
    institution: text(200),
    major: optionalText(200),
    startYear: Year,
    /** Null while still studying. */
    endYear: Year.nullable().optional(),
  })
  .refine(
    ({ startYear, endYear }) => endYear == null || endYear >= startYear,
    saying(
      [
        'The end year cannot be before the start year',
        'Tahun selesai tidak boleh sebelum tahun mulai',
      ],
      ['endYear'],
    ),
  );
export type EducationFields = z.output<typeof EducationFields>;

export const Education = z.object({
  id: Id,
  employeeId: Id,
  level: Level,
  institution: z.string(),
  major: z.string().nullable(),
  startYear: z.number(),
  endYear: z.number().nullable(),
});
export type Education = z.output<typeof Education>;

export const educationRefusals = refusals({
  education_limit: {
    wording: [
      'A record holds up to {{limit}} education entries. Delete one first.',
      'Riwayat pendidikan dibatasi {{limit}} entri. Hapus salah satu dahulu.',
    ],
  },
});

export const educationCalls = endpoints({
  list: {
    method: 'GET',
    path: '/education',
    summary: "The caller's education, latest first. HR may name an employee.",
    access: 'employee',
    query: OwnedPaging,
    response: pageOf(Education),
    topics: ['people'],
  },
  create: {
    method: 'POST',
    path: '/education',
    summary: "Add an entry to the caller's education",
    access: 'employee',
    body: EducationFields,
    response: Education,
    creates: true,
  },
  update: {
    method: 'PUT',
    path: '/education/:id',
    summary: "Replace one of the caller's education entries",
    access: 'employee',
    params: ById,
    body: EducationFields,
    response: Education,
  },
  remove: {
    method: 'DELETE',
    path: '/education/:id',
    summary: "Delete one of the caller's education entries",
    access: 'employee',
    params: ById,
  },
});
