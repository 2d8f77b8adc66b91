import { signedText, type NewKey, type NewPunch } from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { createPublicKey, hash, verify, type KeyObject } from 'node:crypto';
import { bit, type Bit } from '../../../platform/schema/columns';
import { joinCodes } from './views';
import { invalid } from '../../../platform/refusal';

export interface PhoneKey {
  /** Base64 DER SPKI, as the phone sent it. */
  publicKey: string;
  /** The same key as base64 PKCS#1, which OpenSSL reads many times faster. */
  bareKey: string;
  /** The same for every spelling of one key. */
  keyHash: string;
  keyAttested: Bit;
  keyFaults: string | null;
}

function readKey(base64: string, type: 'spki' | 'pkcs1'): KeyObject {
  return createPublicKey({
    key: Buffer.from(base64, 'base64'),
    format: 'der',
    type,
  });
}

function readRsaKey(publicKey: string): KeyObject {
  try {
    const key = readKey(publicKey, 'spki');
    if (
      key.asymmetricKeyType === 'rsa' &&
      key.asymmetricKeyDetails?.modulusLength === 2048
    )
      return key;
  } catch {
    // Refused below, like a key of the wrong kind.
  }
  throw invalid('publicKey', [
    'Send an RSA-2048 key as base64 DER SPKI',
    'Kirim kunci RSA-2048 sebagai base64 DER SPKI',
  ]);
}

/** The key and what its attestation says of it, or a 400. No attestation is ever refused. */
export async function examineKey(
  { publicKey, attestation }: NewKey,
  now: Instant,
): Promise<PhoneKey> {
  const key = readRsaKey(publicKey);
  const bareKey = key
    .export({ format: 'der', type: 'pkcs1' })
    .toString('base64');
  // Loaded on first use, which keeps the server's start quick.
  const faults = attestation?.length
    ? (await import('../fraud/attestation')).attestedFaults(attestation, {
        key,
        now,
      })
    : undefined;
  return {
    publicKey,
    bareKey,
    keyHash: hash('sha256', bareKey, 'base64'),
    keyAttested: bit(faults !== undefined),
    keyFaults: joinCodes(faults ?? []),
  };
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
