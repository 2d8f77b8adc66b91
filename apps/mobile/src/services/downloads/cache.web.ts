import { call, type Input, type InputArgs } from '@attendance/client';
import type { DownloadEndpoint, LocalFile } from './types';

const uris: string[] = [];

export async function downloadFile<E extends DownloadEndpoint>(
  endpoint: E,
  input: Input<E>,
  name: string,
): Promise<LocalFile> {
  const args = [input] as InputArgs<E, never>;
  const blob = (await call(endpoint, ...args)) as Blob;
  const uri = URL.createObjectURL(blob);
  uris.push(uri);
  return { uri, name, type: blob.type };
}

export async function clearDownloads(): Promise<void> {
  for (const uri of uris.splice(0)) URL.revokeObjectURL(uri);
}
