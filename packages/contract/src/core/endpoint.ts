import type { z } from 'zod';
import type { Topic } from './topics';

/**
 * Who may make a call. `employee` is anyone signed in, `phone` only a phone's
 * session, `approver` also HR, and `payroll` HR or a read-only API key.
 */
export type Access =
  'public' | 'employee' | 'phone' | 'approver' | 'hr' | 'payroll';

export interface Upload {
  /** How many files each field takes at most. */
  files: Record<string, number>;
  maxBytes: number;
  /** The text field that holds the body as JSON. Without it, the text fields are the body. */
  jsonField?: string;
}

/** One HTTP call. The server's route, the OpenAPI document and the typed client all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  upload?: Upload;
  /** A call with neither a response nor a download answers 204. */
  response?: z.ZodType;
  download?: true;
  creates?: true;
  /** The live events after which a read is out of date. */
  topics?: readonly Topic[];
}

export function endpoints<const Group extends Record<string, Endpoint>>(
  group: Group,
): Group {
  return group;
}

type Part = 'params' | 'query' | 'body';

/** A part of a call as the server sees it, after parsing. */
export type Parsed<E, Key extends Part> =
  E extends Record<Key, infer Schema> ? z.output<Schema> : undefined;

export type ResponseOf<E> = E extends { response: infer Schema }
  ? z.output<Schema>
  : void;

type Sent<E, Key extends Part> =
  E extends Record<Key, infer Schema>
    ? object extends z.input<Schema>
      ? { [K in Key]?: z.input<Schema> }
      : { [K in Key]: z.input<Schema> }
    : unknown;

/** What a caller passes. `File` is the platform's own kind of upload. */
export type InputOf<E, File = never> = Sent<E, 'params'> &
  Sent<E, 'query'> &
  Sent<E, 'body'> &
  (E extends { upload: { files: infer Fields } }
    ? { files?: { [Field in keyof Fields]?: File | File[] } }
    : unknown);

export function pathFor(endpoint: Endpoint, params: object = {}): string {
  const values = params as Record<string, string>;
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
}
