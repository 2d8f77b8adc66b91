export type Fields = Record<string, unknown>;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

export function asFields(value: unknown): Fields | undefined {
  const isObject = typeof value === 'object' && value !== null;
  return isObject && !Array.isArray(value) ? (value as Fields) : undefined;
}

/** A number too long for JSON to keep exact reads as nothing, and never as someone else's PIN. */
export function asText(value: unknown): string {
  if (typeof value === 'string') return value;
  return Number.isSafeInteger(value) ? String(value) : '';
}
