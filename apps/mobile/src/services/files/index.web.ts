import { newId, type UploadFile } from '@attendance/client';
import { MAX_FILE_BYTES } from '@attendance/contract';
import { createStore, del, get, set } from 'idb-keyval';
import {
  PDF_TYPE,
  PHOTO_TYPES,
  type PickResult,
  type PickedFile,
} from './types';

export * from './types';

/** It outlives a reload, as a phone's document folder outlives a restart. It holds bytes, since Safari's private windows store no Blob. */
const folder = createStore('attachments', 'files');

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
  const path = newId();
  try {
    await set(path, await chosen.arrayBuffer(), folder);
  } catch {
    return { status: 'failed' };
  }
  return { status: 'picked', file: { path, name, type, sizeBytes: size } };
}

async function read({ path, name, type }: PickedFile): Promise<File> {
  const copy = await get<ArrayBuffer>(path, folder);
  if (!copy) throw new Error(`The copy of ${name} is gone`);
  return new File([copy], name, { type });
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

export function discardFile(file: PickedFile): Promise<void> {
  return del(file.path, folder);
}
