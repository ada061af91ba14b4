import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True inside a screen whose tab bar or bottom bar already covers the home indicator. */
export const HasBottomBarContext = createContext(false);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasBottomBarContext) ? 0 : bottom;
}
