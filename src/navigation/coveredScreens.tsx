import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const IS_BROWSER = Platform.OS === 'web';

/**
 * In a browser, an opaque screen gives those below it `display: none`. FlashList
 * then measures every row as empty, renders them all and loses its scroll
 * position. A transparent presentation keeps their layout.
 */
export const STACK_PRESENTATION = IS_BROWSER ? 'transparentModal' : 'card';

interface ScreenLayoutProps {
  children: ReactElement;
}

/** Removes a covered screen from the browser's tab order. */
function BrowserScreenLayout({ children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, !isFocused && styles.covered]}>
      {children}
    </View>
  );
}

export function renderScreenLayout({ children }: ScreenLayoutProps) {
  return IS_BROWSER ? (
    <BrowserScreenLayout>{children}</BrowserScreenLayout>
  ) : (
    children
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, contain: 'strict' },
  // Unlike `visibility`, it is not inherited, so no descendant's style is recalculated.
  covered: { contentVisibility: 'hidden' },
});
