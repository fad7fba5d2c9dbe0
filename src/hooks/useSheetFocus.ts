import { useEffect, useRef } from 'react';
import { Platform, type FocusEvent, type View } from 'react-native';

interface Focusable {
  focus(options?: { preventScroll: boolean }): void;
}

/** In a browser, moves the keyboard focus to an open sheet, and back when it closes. */
export function useSheetFocus(isSheetOpen: boolean) {
  const sheetRef = useRef<View>(null);
  const openerRef = useRef<Focusable>(null);

  useEffect(() => {
    if (Platform.OS === 'web') {
      const target: Focusable | null = isSheetOpen
        ? sheetRef.current
        : openerRef.current;
      target?.focus({ preventScroll: true });
    }
  }, [isSheetOpen]);

  function recordOpener(event: FocusEvent) {
    openerRef.current = event.target;
  }

  return { sheetRef, recordOpener };
}
