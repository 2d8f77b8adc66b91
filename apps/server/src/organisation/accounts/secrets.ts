import { ACTIVATION_CODE_DIGITS } from '@attendance/contract';
import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens, keys and codes are stored as this, so that a copy of the database opens no session. */
export function digest(secret: string): string {
  return hash('sha256', secret);
}

const CODES = 10 ** ACTIVATION_CODE_DIGITS;
const asCode = (number: number): string =>
  String(number).padStart(ACTIVATION_CODE_DIGITS, '0');

export function newActivationCode(): string {
  return asCode(randomInt(CODES));
}

/** A code that only the holder of `secret` can know, and that is the same each time it is asked for. */
export function repeatableCode(secret: string, occasion: string): string {
  const bytes = createHmac('sha256', secret)
    .update(`activation ${occasion}`)
    .digest();
  return asCode(bytes.readUIntBE(0, 6) % CODES);
}
