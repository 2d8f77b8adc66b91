import type { NewKey } from '@attendance/contract';
import ReactNativeBiometrics from 'react-native-biometrics';
import { persistStorage } from '../storage';
import type { BiometricKind, BiometricPrompt, SignResult } from './types';

export type * from './types';

/** A PIN is something that a colleague can be told. */
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: false });

/** The library gives these only once, as it makes the key. */
const PUBLIC_KEY = 'biometric-public-key';
const ATTESTATION = 'biometric-attestation';

const KINDS = {
  TouchID: 'fingerprint',
  FaceID: 'face',
  Biometrics: 'either',
} as const;

/**
 * The library gives every error of the key store one prefix, so only these words show that the key
 * is gone. Replacing it after a passing error would put an honest person's punches under review.
 */
const KEY_GONE = [
  'Key not found: error item not found',
  'Key permanently invalidated',
  'User changed or deleted their auth credentials',
  'Failed to obtain',
  'Supplied key (null)',
];

function outcomeOf({ message }: Error): SignResult {
  if (message === 'Key not found: -128') return { status: 'cancelled' };
  const keyGone = KEY_GONE.some(words => message.includes(words));
  return { status: keyGone ? 'invalidated' : 'failed' };
}

export async function biometricKind(): Promise<BiometricKind | null> {
  const sensor = await biometrics.isSensorAvailable().catch(() => null);
  return sensor?.available && sensor.biometryType
    ? KINDS[sensor.biometryType]
    : null;
}

export async function currentKey(): Promise<NewKey | null> {
  const { keysExist } = await biometrics.biometricKeysExist();
  // An iPhone that has locked Face ID out may deny a key that it still holds.
  const gone = !keysExist && (await biometricKind()) !== null;
  const publicKey = !gone && (await persistStorage.getItem(PUBLIC_KEY));
  if (!publicKey) return null;
  const attestation = JSON.parse(
    (await persistStorage.getItem(ATTESTATION)) ?? '[]',
  );
  return { publicKey, attestation };
}

/** `attestation` comes from our patch to the library, on an Android phone that can attest. */
export async function createKey(): Promise<NewKey> {
  await persistStorage.removeItem(PUBLIC_KEY);
  const { publicKey, attestation = [] }: NewKey = await biometrics.createKeys();
  await persistStorage.setItem(ATTESTATION, JSON.stringify(attestation));
  await persistStorage.setItem(PUBLIC_KEY, publicKey);
  return { publicKey, attestation };
}

export async function sign(
  payload: string,
  prompt: BiometricPrompt,
): Promise<SignResult> {
  try {
    const { success, signature } = await biometrics.createSignature({
      payload,
      promptMessage: prompt.title,
      cancelButtonText: prompt.cancel,
    });
    return success && signature
      ? { status: 'signed', signature }
      : { status: 'cancelled' };
  } catch (error) {
    return outcomeOf(error as Error);
  }
}
