import { useState } from 'react';

/** An id for what a form creates, so that sending it twice stores it once. `randomUUID` is missing on plain HTTP. */
export function useClientId(): string {
  const [id] = useState(() =>
    Array.from(crypto.getRandomValues(new Uint8Array(16)), byte =>
      byte.toString(16).padStart(2, '0'),
    ).join(''),
  );
  return id;
}
