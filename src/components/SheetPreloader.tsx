import { useEffect, useId } from 'react';
import { isSheetPreloaded, removeSheet, setSheet } from '../store/sheetStore';
import { ANIMATION_DURATION_MS } from '../theme';
import AnimatedSheet from './AnimatedSheet';

/** Mounts an empty sheet in advance. The next tall SheetModal takes it over, and renders only its content. */
export default function SheetPreloader() {
  const id = useId();

  useEffect(() => {
    const element = <AnimatedSheet id={id} isTall />;
    // The delay lets the previous sheet slide out.
    const timer = setTimeout(
      () => setSheet(id, { element, status: 'preloaded' }),
      ANIMATION_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      if (isSheetPreloaded(id)) {
        removeSheet(id);
      }
    };
  }, [id]);

  return null;
}
