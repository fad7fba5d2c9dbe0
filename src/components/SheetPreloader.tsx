import { useEffect } from 'react';
import {
  findPreloadedSheetId,
  hasOpenSheet,
  setSheet,
  useSheetStore,
} from '../store/sheetStore';
import { ANIMATION_DURATION_MS } from '../theme';
import AnimatedSheet from './AnimatedSheet';

let preloadCount = 0;

function preloadSheet(isTall: boolean): void {
  const id = `preloaded-${++preloadCount}`;
  const element = <AnimatedSheet id={id} isTall={isTall} />;
  setSheet(id, { element, isTall, status: 'preloaded' });
}

/** Keeps an empty sheet mounted. The next SheetModal with the same `isTall` takes it over, and renders only its content. */
export default function SheetPreloader({ isTall = false }) {
  const shouldPreload = useSheetStore(
    sheets => !hasOpenSheet(sheets) && !findPreloadedSheetId(sheets, isTall),
  );

  useEffect(() => {
    if (shouldPreload) {
      // The delay lets the previous sheet slide out.
      const timer = setTimeout(
        () => preloadSheet(isTall),
        ANIMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [shouldPreload, isTall]);

  return null;
}
