import { useState } from 'react';
import { v4 } from '@lukeed/uuid';

/** The id that makes a create safe to repeat. A browser offers `crypto.randomUUID` only over HTTPS. */
export function newId(): string {
  return v4();
}

/** One such id for as long as a form is open. */
export function useNewId(): string {
  return useState(newId)[0];
}
