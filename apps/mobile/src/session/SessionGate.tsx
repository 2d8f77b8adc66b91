import { useEffect, useState, type ReactNode } from 'react';
import { hideSplash } from '../services/splash';
import { restoreSession } from './session';

/** Holds the splash screen until it is known who is signed in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void restoreSession().then(() => {
      setRestored(true);
      return hideSplash();
    });
  }, []);
  return restored ? children : null;
}
