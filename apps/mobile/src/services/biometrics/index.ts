import ReactNativeBiometrics from 'react-native-biometrics';
import { persistStorage } from '../storage';
import type { BiometricKind, BiometricPrompt, SignResult } from './types';

export type * from './types';

/** A PIN is something that a colleague can be told. */
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: false });

/** The library gives the public key only once, as it makes it. */
const PUBLIC_KEY = 'biometric-public-key';

const KINDS = {
  TouchID: 'fingerprint',
  FaceID: 'face',
  Biometrics: 'either',
} as const;

/**
 * The library's own codes for a key that cannot be loaded, on Android and on
 * iOS. Android's other codes are the system's translated texts.
 */
const KEY_UNUSABLE = /^(Error signing payload|storage_error)/;

export async function biometricKind(): Promise<BiometricKind | null> {
  const sensor = await biometrics.isSensorAvailable().catch(() => null);
  return sensor?.available && sensor.biometryType
    ? KINDS[sensor.biometryType]
    : null;
}

export async function currentKey(): Promise<string | null> {
  const { keysExist } = await biometrics.biometricKeysExist();
  return keysExist ? persistStorage.getItem(PUBLIC_KEY) : null;
}

export async function createKey(): Promise<string> {
  await persistStorage.removeItem(PUBLIC_KEY);
  const { publicKey } = await biometrics.createKeys();
  await persistStorage.setItem(PUBLIC_KEY, publicKey);
  return publicKey;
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
    const { code = '' } = error as { code?: string };
    return { status: KEY_UNUSABLE.test(code) ? 'invalidated' : 'failed' };
  }
}
