import { signedText, type NewPunch } from '@attendance/contract';
import { createPublicKey, hash, verify, type KeyObject } from 'node:crypto';
import { invalid } from '../../../platform/refusal';

export interface PhoneKey {
  /** Base64 DER SPKI, as the phone sent it. */
  publicKey: string;
  /** The same key as base64 PKCS#1, which OpenSSL reads many times faster. */
  bareKey: string;
  /** The same for every spelling of one key. */
  keyHash: string;
}

function readKey(base64: string, type: 'spki' | 'pkcs1'): KeyObject {
  return createPublicKey({
    key: Buffer.from(base64, 'base64'),
    format: 'der',
    type,
  });
}

/** The key, or a 400. */
export function parseKey(publicKey: string): PhoneKey {
  try {
    const key = readKey(publicKey, 'spki');
    if (
      key.asymmetricKeyType === 'rsa' &&
      key.asymmetricKeyDetails?.modulusLength === 2048
    ) {
      const bareKey = key
        .export({ format: 'der', type: 'pkcs1' })
        .toString('base64');
      return { publicKey, bareKey, keyHash: hash('sha256', bareKey, 'base64') };
    }
  } catch {
    // Refused below, like a key of the wrong kind.
  }
  throw invalid('publicKey', [
    'Send an RSA-2048 key as base64 DER SPKI',
    'Kirim kunci RSA-2048 sebagai base64 DER SPKI',
  ]);
}

export function signatureHolds(punch: NewPunch, bareKey: string): boolean {
  const signature = Buffer.from(punch.signature ?? '', 'base64');
  return verify(
    'sha256',
    Buffer.from(signedText(punch)),
    readKey(bareKey, 'pkcs1'),
    signature,
  );
}
