import { useState } from 'react';
import uuid from 'react-native-uuid';

/** The id that makes a create safe to repeat. A browser offers `crypto.randomUUID` only over HTTPS. */
export function newId(): string {
  return uuid.v4();
}

/** One such id for as long as a form is open. */
export function useNewId(): string {
  return useState(newId)[0];
}
