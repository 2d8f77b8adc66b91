import uuid from 'react-native-uuid';

/** The id that makes a create safe to repeat. A browser offers `crypto.randomUUID` only over HTTPS. */
export function newId(): string {
  return uuid.v4();
}
