import type { Descriptor } from '@attendance/rules';

export function packTemplate(template: Descriptor): string {
  return Buffer.from(Float32Array.from(template).buffer).toString('base64');
}

export function unpackTemplate(packed: string): Descriptor {
  const bytes = Uint8Array.from(Buffer.from(packed, 'base64'));
  return Array.from(new Float32Array(bytes.buffer));
}
