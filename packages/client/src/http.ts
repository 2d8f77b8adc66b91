import {
  pathFor,
  type Endpoint,
  type InputOf,
  type RefusalBody,
  type ResponseOf,
} from '@attendance/contract';
import axios, { isAxiosError } from 'axios';
import { currentLanguage, i18n } from './i18n';

export const TIMEOUT_MS = 15_000;
/** Whole files take longer than a call on a weak signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;

/** A browser's Blob, or a file on a phone as React Native's FormData takes it. */
export type UploadFile = Blob | { uri: string; name: string; type: string };
export type Input<E> = InputOf<E, UploadFile>;
export type Output<E> = E extends { download: true } ? Blob : ResponseOf<E>;
/** The input may be left out when the call needs none. */
export type InputArgs<E, Options> =
  object extends Input<E>
    ? [input?: Input<E>, options?: Options]
    : [input: Input<E>, options?: Options];

export interface Connection {
  baseUrl(): string;
  /** The back office has none: its session is a cookie. */
  token(): string | null;
  /** The session is over: `other_device` or `signed_out`. */
  onSessionEnd(code: string): void;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  onProgress?(fraction: number): void;
}

/** A refusal, or no answer at all: then `status` is 0 and `code` is `offline` or `timeout`. */
export class CallError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly refusal: RefusalBody,
  ) {
    super(refusal.message);
    this.code = refusal.code;
  }

  /** Whether the same call may succeed later, unchanged. */
  get passing(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

let connection: Connection = {
  baseUrl: () => '',
  token: () => null,
  onSessionEnd: () => undefined,
};

export function connect(next: Connection): void {
  connection = next;
}

/** The address and headers of a call, for what axios does not fetch: streams, images and downloads. */
export function addressOf(
  endpoint: Endpoint,
  input: { params?: object; query?: object } = {},
): { url: string; headers: Record<string, string> } {
  const token = connection.token();
  return {
    url: axios.getUri({
      url: connection.baseUrl() + pathFor(endpoint, input.params),
      params: input.query,
    }),
    headers: {
      'Accept-Language': currentLanguage(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  };
}

interface AnyInput {
  params?: object;
  query?: object;
  body?: object;
  files?: Record<string, UploadFile | UploadFile[] | undefined>;
}

/** Makes a call from the contract. It rejects with a `CallError`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: InputArgs<E, CallOptions>
): Promise<Output<E>> {
  const { body, files, ...target } = (input ?? {}) as AnyInput;
  const { url, headers } = addressOf(endpoint, target);
  const token = connection.token();
  const transfers = Boolean(files ?? endpoint.download);
  try {
    const response = await axios.request<Output<E>>({
      method: endpoint.method,
      url,
      headers: files
        ? { ...headers, 'Content-Type': 'multipart/form-data' }
        : headers,
      data: files
        ? toForm(endpoint, body ?? {}, files)
        : endpoint.method === 'GET'
          ? undefined
          : (body ?? {}),
      responseType: endpoint.download ? 'blob' : 'json',
      timeout:
        options.timeoutMs ?? (transfers ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS),
      signal: options.signal,
      onUploadProgress:
        options.onProgress &&
        (({ progress }) => options.onProgress?.(progress ?? 0)),
    });
    return response.data;
  } catch (cause) {
    const error = await toCallError(cause);
    const ended = error.status === 401 && endpoint.access !== 'public';
    // A late answer to an earlier session must not end the present one.
    if (ended && token === connection.token()) {
      connection.onSessionEnd(error.code);
    }
    throw error;
  }
}

function toForm(
  { upload }: Endpoint,
  body: object,
  files: NonNullable<AnyInput['files']>,
): FormData {
  const form = new FormData();
  const fields = upload?.jsonField
    ? { [upload.jsonField]: JSON.stringify(body) }
    : body;
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) form.append(name, String(value));
  }
  for (const [name, given] of Object.entries(files)) {
    for (const file of [given ?? []].flat()) form.append(name, file as Blob);
  }
  return form;
}

async function toCallError(cause: unknown): Promise<CallError> {
  if (!isAxiosError<Partial<RefusalBody> | Blob>(cause)) throw cause;
  const { response } = cause;
  if (!response) {
    const code = cause.code === 'ECONNABORTED' ? 'timeout' : 'offline';
    return new CallError(0, { code, message: i18n.t(`common.${code}`) });
  }
  const sent: Partial<RefusalBody> | undefined =
    response.data instanceof Blob
      ? await new Response(response.data).json().catch(() => undefined)
      : response.data;
  // A proxy or a Wi-Fi login page answers in its own words.
  return new CallError(
    response.status,
    sent?.code && sent.message
      ? (sent as RefusalBody)
      : { code: 'unavailable', message: i18n.t('common.unavailable') },
  );
}
