import { z } from 'zod';
import { endpoints } from '../core/endpoint';
import {
  ById,
  Id,
  InstantText,
  MAX_FILE_BYTES,
  optionalText,
  pageOf,
} from '../core/fields';
import { refusals } from '../core/refusals';
import { OwnedPaging } from '../people';

export const MAX_DOCUMENTS = 100;

export const EmployeeDocument = z.object({
  id: Id,
  employeeId: Id,
  name: z.string(),
  fileRef: Id,
  mime: z.string(),
  sizeBytes: z.number(),
  uploadedAt: InstantText,
});
export type EmployeeDocument = z.output<typeof EmployeeDocument>;

export const DocumentFields = z.object({
  id: Id.optional(),
  /** The file's own name, if left out. */
  name: optionalText(200),
  /** For HR alone: whose record the document joins. */
  employeeId: Id.optional(),
});
export type DocumentFields = z.output<typeof DocumentFields>;

export const documentRefusals = refusals({
  document_limit: {
    wording: [
      'A record holds up to {{limit}} documents. Delete one first.',
      'Dokumen dibatasi {{limit}} berkas. Hapus salah satu dahulu.',
    ],
  },
});

export const documentCalls = endpoints({
  list: {
    method: 'GET',
    path: '/documents',
    summary: "The caller's documents, newest first. HR may name an employee.",
    access: 'employee',
    query: OwnedPaging,
    response: pageOf(EmployeeDocument),
    topics: ['people'],
  },
  upload: {
    method: 'POST',
    path: '/documents',
    summary: 'Add a photo or PDF of up to 5 MB to a record',
    access: 'employee',
    body: DocumentFields,
    upload: { files: { file: 1 }, maxBytes: MAX_FILE_BYTES },
    response: EmployeeDocument,
    creates: true,
  },
  remove: {
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete a document and its file, as its owner or HR',
    access: 'employee',
    params: ById,
  },
});
