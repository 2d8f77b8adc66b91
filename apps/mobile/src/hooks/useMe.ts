import { createContext, useContext } from 'react';
import type { Me } from '../redux/session-slice';

export const MeContext = createContext<Me | null>(null);

/** The signed-in person, also when offline. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in screen');
  return me;
}
