import { invalid } from './refusal';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

/** The one file of a field that must be there. */
export function requiredFile(
  files: UploadedFile[],
  field = 'file',
): UploadedFile {
  const [file] = files;
  if (!file) throw invalid(field, ['Attach a file', 'Lampirkan berkas']);
  return file;
}
