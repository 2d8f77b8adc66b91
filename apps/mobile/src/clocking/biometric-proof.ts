import { CallError, call, i18n } from '@attendance/client';
import {
  punchCalls,
  signedText,
  type NewPunch,
  type Today,
} from '@attendance/contract';
import {
  createKey,
  currentKey,
  sign,
  type SignResult,
} from '../services/biometrics';
import { needsVouching } from './useMethod';

type Proof = Today['proof'];

/** `vouch`: the key is new to the server, and a selfie now would spare the punch a review. */
export type ProofResult =
  Exclude<SignResult, { status: 'invalidated' }> | { status: 'vouch' };

/** Makes sure that the server holds this phone's key, and tells whether that left it in need of a selfie. */
export async function registerKey(
  proof: Proof,
  { renew = false } = {},
): Promise<boolean> {
  const key = (renew ? null : await currentKey()) ?? (await createKey());
  if (key.publicKey === proof.publicKey) return false;
  const registered = await call(punchCalls.registerKey, { body: key });
  return !needsVouching(proof) && needsVouching(registered);
}

/** Signs with the phone's key, replacing one that a new finger has killed. It rejects only with a `CallError`. */
export async function proveWithBiometrics(
  punch: NewPunch,
  proof: Proof,
): Promise<ProofResult> {
  const prompt = {
    title: i18n.t(`clock.prompt.${punch.type}`),
    cancel: i18n.t('common.cancel'),
  };
  try {
    for (const renew of [false, true]) {
      if (await registerKey(proof, { renew })) return { status: 'vouch' };
      const result = await sign(signedText(punch), prompt);
      if (result.status !== 'invalidated') return result;
    }
  } catch (error) {
    // Anything else is the phone's key store failing, which the selfie gets around.
    if (error instanceof CallError) throw error;
  }
  return { status: 'failed' };
}
