import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../themes/theme';

export const InTabContext = createContext(false);

export function useInTab(): boolean {
  return useContext(InTabContext);
}

/** The room that content leaves under itself, to clear the home bar or the tab bar and its disc. */
export function useBottomSpace(): number {
  const { bottom } = useSafeAreaInsets();
  return (
    bottom + sizes.gutter + (useInTab() ? sizes.tabBar + sizes.disc / 2 : 0)
  );
}
