import type { Me } from '@exam-results/core/contract';
import { createContext, useContext } from 'react';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user. Every signed-in screen has one, offline too. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (me === null) throw new Error('useMe needs a signed-in screen');
  return me;
}
