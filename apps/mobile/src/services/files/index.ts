import { newId, type UploadFile } from '@attendance/client';
import { MAX_FILE_BYTES } from '@attendance/contract';
import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { PDF_TYPE, type PickResult, type PickedFile } from './types';

export * from './types';

const FOLDER = 'attachments';
/** Enough to read a doctor's note, and far under the size limit. */
const LONGEST_SIDE = 2400;

const absolute = (path: string): string => `${DocumentDirectoryPath}/${path}`;
const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** Moves a picker's temporary file to where the system will not clear it. */
async function keep(
  source: string,
  name: string,
  type: string,
): Promise<PickResult> {
  const { size } = await stat(source);
  if (size > MAX_FILE_BYTES) {
    await unlink(source);
    return { status: 'too_large' };
  }
  const path = `${FOLDER}/${newId()}.${type.split('/')[1]}`;
  await mkdir(absolute(FOLDER), { NSURLIsExcludedFromBackupKey: true });
  await moveFile(source, absolute(path));
  return { status: 'picked', file: { path, name, type, sizeBytes: size } };
}

export async function pickPhoto(): Promise<PickResult> {
  try {
    const { didCancel, assets } = await launchImageLibrary({
      mediaType: 'photo',
      // Without these two, iOS hands over HEIC bytes under a .jpg name.
      quality: 0.8,
      assetRepresentationMode: 'compatible',
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
    });
    if (didCancel) return { status: 'cancelled' };
    const photo = assets?.[0];
    if (!photo?.uri) return { status: 'failed' };
    // The picker's label is unreliable after it converts, and the server reads the bytes.
    const type = photo.type === 'image/png' ? photo.type : 'image/jpeg';
    return await keep(pathOf(photo.uri), photo.fileName ?? 'photo.jpg', type);
  } catch {
    return { status: 'failed' };
  }
}

export async function pickPdf(): Promise<PickResult> {
  try {
    const [picked] = await pick({ type: [types.pdf] });
    // Some Android file managers ignore the filter.
    if (!picked.hasRequestedType) return { status: 'wrong_type' };
    if ((picked.size ?? 0) > MAX_FILE_BYTES) return { status: 'too_large' };
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'picked.pdf' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') return { status: 'failed' };
    const name = picked.name ?? 'document.pdf';
    return await keep(pathOf(copy.localUri), name, PDF_TYPE);
  } catch (error) {
    const cancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return { status: cancelled ? 'cancelled' : 'failed' };
  }
}

/** It rejects if the copy is gone, which an upload would report as being offline. */
export async function uriOf(file: PickedFile): Promise<string> {
  await stat(absolute(file.path));
  return `file://${absolute(file.path)}`;
}

export async function toUpload(file: PickedFile): Promise<UploadFile> {
  return { uri: await uriOf(file), name: file.name, type: file.type };
}

export function discardFile(file: PickedFile): Promise<void> {
  return unlink(absolute(file.path)).catch(() => undefined);
}
