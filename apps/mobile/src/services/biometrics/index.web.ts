import type { NewKey } from '@attendance/contract';
import { simulatedDevice } from '../../../preview/device/state';
import { persistStorage } from '../storage';
import type { BiometricKind, BiometricPrompt, SignResult } from './types';

export type * from './types';

interface StoredKey {
  publicKey: string;
  privateKey: JsonWebKey;
  /** How many fingers the phone knew when the key was made. */
  fingers: number;
}

const KEY = 'biometric-key';

/** The scheme that both phone platforms sign with. */
const RSA = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

function toBase64(bytes: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(bytes)));
}

async function storedKey(): Promise<StoredKey | null> {
  return JSON.parse((await persistStorage.getItem(KEY)) ?? 'null');
}

export async function biometricKind(): Promise<BiometricKind | null> {
  const { biometric } = simulatedDevice.get();
  return biometric === 'none' ? null : biometric;
}

export async function currentKey(): Promise<NewKey | null> {
  const key = await storedKey();
  return key && { publicKey: key.publicKey };
}

export async function createKey(): Promise<NewKey> {
  const pair = await crypto.subtle.generateKey(RSA, true, ['sign', 'verify']);
  const key: StoredKey = {
    publicKey: toBase64(await crypto.subtle.exportKey('spki', pair.publicKey)),
    privateKey: await crypto.subtle.exportKey('jwk', pair.privateKey),
    fingers: simulatedDevice.get().fingers,
  };
  await persistStorage.setItem(KEY, JSON.stringify(key));
  return { publicKey: key.publicKey };
}

export async function sign(
  payload: string,
  _prompt: BiometricPrompt,
): Promise<SignResult> {
  const { fingers, biometricResult } = simulatedDevice.get();
  const stored = await storedKey();
  if (stored?.fingers !== fingers) return { status: 'invalidated' };
  if (biometricResult !== 'success') return { status: biometricResult };
  const key = await crypto.subtle.importKey(
    'jwk',
    stored.privateKey,
    RSA,
    false,
    ['sign'],
  );
  const bytes = new TextEncoder().encode(payload);
  return {
    status: 'signed',
    signature: toBase64(await crypto.subtle.sign(RSA, key, bytes)),
  };
}
