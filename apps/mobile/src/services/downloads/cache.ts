import {
  CallError,
  TIMEOUT_MS,
  TRANSFER_TIMEOUT_MS,
  addressOf,
  call,
  i18n,
  newId,
  type Input,
  type InputArgs,
} from '@attendance/client';
import {
  CachesDirectoryPath,
  downloadFile as download,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { DownloadEndpoint, LocalFile } from './types';

const FOLDER = `${CachesDirectoryPath}/downloads`;

/** A user chose the name, so it must not reach outside its folder or break a file URI. */
const safeName = (name: string): string =>
  name.replace(/[^\w.-]+|^\.+/g, '_').slice(-100) || 'file';

/** Saves a call's answer to the cache, with the session's token. It rejects with a `CallError`. */
export async function downloadFile<E extends DownloadEndpoint>(
  endpoint: E,
  input: Input<E>,
  name: string,
): Promise<LocalFile> {
  const { url, headers } = addressOf(endpoint, input as object);
  const folder = `${FOLDER}/${newId()}`;
  const path = `${folder}/${safeName(name)}`;
  let type = 'application/octet-stream';
  await mkdir(folder);
  const began = Date.now();
  const result = await download({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    connectionTimeout: TIMEOUT_MS,
    // The server is silent while it builds an export.
    readTimeout: TRANSFER_TIMEOUT_MS,
    begin: response => {
      type = new Headers(response.headers).get('content-type') ?? type;
    },
  }).promise.catch(() => undefined);
  if (result?.statusCode === 200) return { uri: `file://${path}`, name, type };

  // The downloader keeps no refusal. An ordinary call brings it, and ends a session that is over.
  if (result) await call(endpoint, ...([input] as InputArgs<E, never>));
  const code = Date.now() - began < TRANSFER_TIMEOUT_MS ? 'offline' : 'timeout';
  throw new CallError(0, { code, message: i18n.t(`common.${code}`) });
}

/** The next person on this phone must not find the last one's documents. */
export function clearDownloads(): Promise<void> {
  return unlink(FOLDER).catch(() => undefined);
}
