import { signedText, type NewPunch } from '@attendance/contract';
import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { invalid } from '../http/refusal';

function parseKey(publicKey: string): KeyObject {
  return createPublicKey({
    key: Buffer.from(publicKey, 'base64'),
    format: 'der',
    type: 'spki',
  });
}

export function assertRsa2048(publicKey: string): void {
  try {
    const key = parseKey(publicKey);
    if (
      key.asymmetricKeyType === 'rsa' &&
      key.asymmetricKeyDetails?.modulusLength === 2048
    )
      return;
  } catch {
    // Refused below, like a key of the wrong kind.
  }
  throw invalid('publicKey', [
    'Send an RSA-2048 key as base64 DER SPKI',
    'Kirim kunci RSA-2048 sebagai base64 DER SPKI',
  ]);
}

export function signatureHolds(punch: NewPunch, publicKey: string): boolean {
  const signature = Buffer.from(punch.signature ?? '', 'base64');
  return verify(
    'sha256',
    Buffer.from(signedText(punch)),
    parseKey(publicKey),
    signature,
  );
}
