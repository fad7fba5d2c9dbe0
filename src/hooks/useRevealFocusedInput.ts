import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

// Leaves room for the field's error message.
const BOTTOM_MARGIN = 44;

/** Returns props for a ScrollView. Once the keyboard has shrunk that view, it scrolls to its focused input. */
export function useRevealFocusedInput() {
  const ref = useRef<ScrollView>(null);
  const viewport = useRef({ height: 0, offset: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const container = ref.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!container || !input) {
        return;
      }
      // The callback runs only for an input inside `container`. `y` ignores the scroll offset.
      input.measureLayout(container, (_x, y, _width, height) => {
        const minimumOffset =
          y + height + BOTTOM_MARGIN - viewport.current.height;
        if (minimumOffset > viewport.current.offset) {
          ref.current?.scrollTo({ y: minimumOffset });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  const handlers: ScrollViewProps = {
    onLayout(event) {
      viewport.current.height = event.nativeEvent.layout.height;
    },
    onScroll(event) {
      viewport.current.offset = event.nativeEvent.contentOffset.y;
    },
  };
  return { ref, scrollEventThrottle: 16, ...handlers };
}
