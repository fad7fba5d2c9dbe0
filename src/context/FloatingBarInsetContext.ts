import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the floating bars. Null outside the tabs. */
export const FloatingBarInsetContext = createContext<number | null>(null);

/** Bottom padding for scrolling content: the floating bars on a tab, the safe area elsewhere. */
export function useFloatingBarInset(): number {
  const safeArea = useSafeAreaInsets();
  return useContext(FloatingBarInsetContext) ?? safeArea.bottom;
}
