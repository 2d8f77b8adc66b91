import { explainIssue, type Upload } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { unescape } from 'node:querystring';
import type { z } from 'zod';
import { sizeInWords } from './errors';
import { Refusal, invalid, tooLarge } from '../../platform/refusal';
import type { UploadedFile } from '../../platform/uploads';

const MAX_NESTING = 16;
const MAX_TEXT_FIELD_BYTES = 64 * 1024;

/** PostgreSQL cannot store NUL, and nobody types it. */
function checkStorable(value: unknown, field: string, depth: number): void {
  if (typeof value === 'string' && value.includes('\0')) {
    throw invalid(field, [
      'Text cannot hold a NUL character',
      'Teks tidak boleh memuat karakter NUL',
    ]);
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_NESTING) {
    throw invalid(field, [
      `Nested deeper than ${MAX_NESTING} levels`,
      `Bersarang lebih dari ${MAX_NESTING} tingkat`,
    ]);
  }
  for (const [key, inner] of Object.entries(value)) {
    checkStorable(inner, field || key, depth + 1);
  }
}

/** The parsed value, or a 400 that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  const issue = parsed.error?.issues[0];
  if (issue) {
    throw invalid(issue.path.join('.'), [
      explainIssue(issue, 'en'),
      explainIssue(issue, 'id'),
    ]);
  }
  checkStorable(parsed.data, '', 0);
  return parsed.data as z.output<Schema>;
}

/**
 * React Native percent-encodes a file's name, and a browser does not. A name is
 * decoded only if it is exactly what React Native would send, so "100%.pdf" stays.
 */
function decodedName(sent: string): string {
  const decoded = unescape(sent).replaceAll('/', '_');
  return encodeURIComponent(decoded) === sent ? decoded : sent;
}

/** Reads a multipart request whole, within the call's limits. */
export async function readUpload(
  request: FastifyRequest,
  { files: allowed, maxBytes, jsonField }: Upload,
): Promise<{ body: unknown; files: Record<string, UploadedFile[]> }> {
  const fields = new Map<string, unknown>();
  const files = Object.fromEntries(
    Object.keys(allowed).map(name => [name, [] as UploadedFile[]]),
  );
  if (!request.isMultipart()) return { body: request.body, files };

  const limits = {
    fileSize: maxBytes + 1,
    fieldSize: MAX_TEXT_FIELD_BYTES,
    parts: 30,
  };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        if (part.valueTruncated)
          throw tooLarge(sizeInWords(MAX_TEXT_FIELD_BYTES));
        fields.set(part.fieldname, part.value);
        continue;
      }
      const most = Object.hasOwn(allowed, part.fieldname)
        ? allowed[part.fieldname]
        : 0;
      const list = most ? files[part.fieldname] : undefined;
      if (!list || list.length === most) {
        throw invalid(part.fieldname, [
          `Takes at most ${most} files`,
          `Maksimal ${most} berkas`,
        ]);
      }
      const chunks: Buffer[] = [];
      let size = 0;
      for await (const chunk of part.file as AsyncIterable<Buffer>) {
        if ((size += chunk.length) > maxBytes)
          throw tooLarge(sizeInWords(maxBytes));
        chunks.push(chunk);
      }
      const name = decodedName(part.filename ?? '')
        .replace(/\p{Cc}/gu, '')
        .slice(-200);
      list.push({ name, bytes: Buffer.concat(chunks) });
    }
    const json = jsonField && fields.get(jsonField);
    if (!jsonField) return { body: Object.fromEntries(fields), files };
    return { body: typeof json === 'string' ? JSON.parse(json) : json, files };
  } catch (error) {
    // The rest is thrown away, so that the client can finish sending and read the refusal.
    request.raw.unpipe().resume();
    if (error instanceof Refusal) throw error;
    const { message } = error as Error;
    throw invalid('', [
      `The upload could not be read: ${message}`,
      `Unggahan tidak dapat dibaca: ${message}`,
    ]);
  }
}
