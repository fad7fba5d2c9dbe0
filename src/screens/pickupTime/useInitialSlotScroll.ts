import { useRef } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';

// Clears the sticky day row, and keeps the row above the slot in view.
const TOP_MARGIN = 160;

/** Scrolls once, to the slot that was selected when the picker opened. */
export function useInitialSlotScroll(initialSlot: number | null) {
  const scrollRef = useRef<ScrollView>(null);
  const pendingSlot = useRef(initialSlot);

  function handleSectionLayout(
    sectionSlots: number[],
    { y, height }: LayoutRectangle,
  ) {
    const index = sectionSlots.findIndex(slot => slot === pendingSlot.current);
    if (index === -1) {
      return;
    }
    pendingSlot.current = null;
    const slotY = y + (height * index) / sectionSlots.length;
    scrollRef.current?.scrollTo({
      y: Math.max(0, slotY - TOP_MARGIN),
      animated: false,
    });
  }

  return { scrollRef, handleSectionLayout };
}
