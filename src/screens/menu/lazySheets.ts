import { useEffect } from 'react';
import { createOfflineError } from '../../api/ApiError';
import {
  createLazyComponent,
  type LazyFallbackProps,
} from '../../components/createLazyComponent';
import { showErrorFlash } from '../../components/showErrorFlash';

function SheetFallback({
  hasFailed,
  onClose,
}: LazyFallbackProps & { onClose(): void }) {
  useEffect(() => {
    if (hasFailed) {
      showErrorFlash(createOfflineError());
      onClose();
    }
  }, [hasFailed, onClose]);
  return null;
}

// Sheets need the animation and gesture libraries, which would delay the menu's first render.
export const ItemSheet = createLazyComponent(
  () => import('./ItemSheet'),
  SheetFallback,
);
export const HoursSheet = createLazyComponent(
  () => import('./HoursSheet'),
  SheetFallback,
);
export const SheetPreloader = createLazyComponent(
  () => import('../../components/SheetPreloader'),
  () => null,
);

export function preloadSheets(): void {
  void ItemSheet.preload();
  void HoursSheet.preload();
}
