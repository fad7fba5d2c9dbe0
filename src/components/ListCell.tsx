import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** Drops a layout event that arrives after its row was removed or recycled, since FlashList throws on a stale index. */
export default function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps) {
  const mountedIndex = useRef<number | null>(index);

  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent) {
    if (mountedIndex.current === index) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
