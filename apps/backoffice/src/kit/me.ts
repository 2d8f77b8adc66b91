import type { Employee } from '@attendance/contract';
import { createContext, useContext } from 'react';

export const MeContext = createContext<Employee | null>(null);

/** The person who is signed in. */
export function useMe(): Employee {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in page');
  return me;
}
