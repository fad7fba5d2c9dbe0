import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { MenuCategory, MenuRow } from './menuRows';

// Scroll offsets are rounded to physical pixels.
const OFFSET_TOLERANCE = 2;

/** Links the list's scroll position to the category bar. `pinnedHeight` is the height of the bars over the list. */
export function useMenuScroll(
  categories: MenuCategory[],
  pinnedHeight: number,
) {
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const isJumping = useRef(false);
  const previousOffset = useRef(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  /** -1 while the list's header is visible. */
  const [categoryIndex, setCategoryIndex] = useState(-1);

  function findCategoryIndex(
    list: FlashListRef<MenuRow>,
    offset: number,
  ): number {
    const visibleTop =
      offset + pinnedHeight + OFFSET_TOLERANCE - list.getFirstItemOffset();
    const passedCategories = categories.filter(
      ({ rowIndex }) => (list.getLayout(rowIndex)?.y ?? Infinity) <= visibleTop,
    );
    return passedCategories.length - 1;
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = event.nativeEvent.contentOffset.y;
    const isScrollingUp = offset < previousOffset.current;
    previousOffset.current = offset;
    scrollOffset.setValue(offset);
    if (!listRef.current || isJumping.current) {
      return;
    }
    const index = findCategoryIndex(listRef.current, offset);
    // The last categories cannot reach the top, so a selected one stays selected until the user scrolls up.
    setCategoryIndex(current =>
      isScrollingUp ? index : Math.max(current, index),
    );
  }

  async function scrollToCategory(category: MenuCategory) {
    isJumping.current = true;
    setCategoryIndex(categories.indexOf(category));
    await listRef.current?.scrollToIndex({
      index: category.rowIndex,
      viewOffset: -pinnedHeight,
      animated: false,
    });
    isJumping.current = false;
  }

  return {
    listRef,
    scrollOffset,
    categoryIndex,
    handleScroll,
    scrollToCategory,
  };
}
