import { ACTIVATION_CODE_DIGITS } from '@attendance/contract';
import { hash, randomBytes, randomInt } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens, keys and codes are stored as this, so that a copy of the database opens no session. */
export function digest(secret: string): string {
  return hash('sha256', secret);
}

export function newActivationCode(): string {
  return String(randomInt(10 ** ACTIVATION_CODE_DIGITS)).padStart(
    ACTIVATION_CODE_DIGITS,
    '0',
  );
}
