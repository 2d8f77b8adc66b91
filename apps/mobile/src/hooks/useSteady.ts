import { createContext, useContext, useEffect, useState } from 'react';

/** Longer than a double tap, and shorter than it takes to read a name. */
const STEADY_AFTER_MS = 400;

/** The row's position in its list. A row that moves up arrives under the finger just as a new one does. */
export const PlaceInList = createContext(0);

/** Whether the subject has stood in its place long enough for a tap to be meant for it. */
export function useSteady(subject: string | undefined): boolean {
  const place = useContext(PlaceInList);
  const shown = subject === undefined ? undefined : `${place} ${subject}`;
  const [steady, setSteady] = useState<string>();
  useEffect(() => {
    if (shown === undefined) return undefined;
    const timer = setTimeout(() => setSteady(shown), STEADY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown === undefined || shown === steady;
}
