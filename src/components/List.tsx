import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform } from 'react-native';
import { useFloatingBarInset } from '../context/FloatingBarInsetContext';
import { spacing } from '../theme';
import ListCell from './ListCell';

// When enabled, filtering or sorting scrolls the list to follow its first visible row.
const SCROLL_ANCHORING = { disabled: true };

// react-native-web would also blur the input on a programmatic scroll.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

// The default on phones. In a browser it is twice as much, which slows every first render.
const DRAW_DISTANCE = 250;

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList whose last row clears the floating bars and the safe area. */
export default function List<Item>(props: ListProps<Item>) {
  const paddingBottom = useFloatingBarInset() + spacing.sm;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
