import { useEffect, useState } from 'react';

/** Longer than the gap within a double click or a double tap. */
const DOUBLE_CLICK_MS = 450;

/** True for a moment after `key` first shows. Disable decisions meanwhile, so that a second click cannot land on the next item. */
export function useJustAppeared(key: string | undefined): boolean {
  const [seen, setSeen] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(key), DOUBLE_CLICK_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return seen !== key;
}
