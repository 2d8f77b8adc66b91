/** Android does not say which sensor it has, so there it is `either`. */
export type BiometricKind = 'fingerprint' | 'face' | 'either';

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** Wrong touches stay inside the system's prompt, which ends in one of these. */
export type SignResult =
  | { status: 'signed'; signature: string }
  | { status: 'cancelled' }
  /** Locked out, or the sensor failed. */
  | { status: 'failed' }
  /** The key is gone, as after a new finger is added on Android. A new key will work. */
  | { status: 'invalidated' };
