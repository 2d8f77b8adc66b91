import type { Credentials } from '../../session/useSignIn';

/** Nothing on a phone. The preview offers its demo accounts here, and self-service the app. */
export function SignInExtras(_props: {
  onChoose(credentials: Credentials): void;
}): null {
  return null;
}
