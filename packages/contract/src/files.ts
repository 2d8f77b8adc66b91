import { z } from 'zod';
import { endpoints } from './core/endpoint';
import { Id, MAX_FILE_BYTES } from './core/fields';
import { refusals } from './core/refusals';

export const StoredFile = z.object({
  fileRef: Id,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
export type StoredFile = z.output<typeof StoredFile>;

export const fileRefusals = refusals({
  file_type: {
    status: 400,
    code: 'invalid',
    wording: [
      'That file is not a photo (JPEG, PNG or WebP) or a PDF',
      'Berkas itu bukan foto (JPEG, PNG, atau WebP) atau PDF',
    ],
  },
});

export const fileCalls = endpoints({
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Store a photo or PDF of up to 5 MB, to attach to a request',
    access: 'employee',
    upload: { files: { file: 1 }, maxBytes: MAX_FILE_BYTES },
    response: StoredFile,
    creates: true,
  },
  download: {
    method: 'GET',
    path: '/files/:fileRef',
    summary: "A file's bytes, for those who may see it",
    access: 'employee',
    params: z.object({ fileRef: Id }),
    download: true,
  },
});
