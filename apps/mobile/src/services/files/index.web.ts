import { newId, type UploadFile } from '@attendance/client';
import { MAX_FILE_BYTES } from '@attendance/contract';
import {
  PDF_TYPE,
  PHOTO_TYPES,
  type PickResult,
  type PickedFile,
} from './types';

export * from './types';

/** The browser's cache storage outlives a reload, as a phone's document folder outlives a restart. */
const folder = (): Promise<Cache> => caches.open('attachments');

function choose(types: string[]): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = types.join(',');
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function pickOne(types: string[]): Promise<PickResult> {
  const chosen = await choose(types);
  if (!chosen) return { status: 'cancelled' };
  const { name, type, size } = chosen;
  if (!types.includes(type)) return { status: 'wrong_type' };
  if (size > MAX_FILE_BYTES) return { status: 'too_large' };
  const path = `attachments/${newId()}`;
  try {
    await (await folder()).put(path, new Response(chosen));
  } catch {
    return { status: 'failed' };
  }
  return { status: 'picked', file: { path, name, type, sizeBytes: size } };
}

async function read({ path, name, type }: PickedFile): Promise<File> {
  const copy = await (await folder()).match(path);
  if (!copy) throw new Error(`The copy of ${name} is gone`);
  return new File([await copy.blob()], name, { type });
}

export function pickPhoto(): Promise<PickResult> {
  return pickOne(PHOTO_TYPES);
}

export function pickPdf(): Promise<PickResult> {
  return pickOne([PDF_TYPE]);
}

export async function uriOf(file: PickedFile): Promise<string> {
  return URL.createObjectURL(await read(file));
}

export function toUpload(file: PickedFile): Promise<UploadFile> {
  return read(file);
}

export async function discardFile(file: PickedFile): Promise<void> {
  await (await folder()).delete(file.path);
}
