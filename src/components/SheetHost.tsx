import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetFocus } from '../hooks/useSheetFocus';
import {
  hasOpenSheet,
  requestSheetClose,
  useSheetStore,
} from '../store/sheetStore';
import SheetTouchBlocker from './SheetTouchBlocker';

/**
 * Renders sheets above `children`, which an open sheet hides from screen readers.
 * Unlike BottomSheetModalProvider, it loads no animation or gesture library at launch.
 */
export default function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useSheetStore();
  const isCovered = hasOpenSheet(sheets);
  // Changing `inert` recalculates every descendant's style, so it waits until the tap has painted.
  const isInert = useDeferredValue(isCovered);
  const { sheetRef, recordOpener } = useSheetFocus(isInert);
  return (
    <>
      <View
        aria-hidden={isCovered}
        inert={isInert}
        onFocus={recordOpener}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {Object.entries(sheets).map(([id, { element, status }]) => (
        <View
          key={id}
          ref={status === 'open' ? sheetRef : undefined}
          tabIndex={-1}
          onKeyDownCapture={event => {
            if (event.nativeEvent.key === 'Escape') {
              requestSheetClose(id);
            }
          }}
          aria-hidden={status !== 'open'}
          inert={status === 'preloaded'}
          collapsable={false}
          style={[
            StyleSheet.absoluteFill,
            styles.sheet,
            status === 'preloaded' && styles.preloaded,
          ]}
        >
          {element}
          {status === 'open' && <SheetTouchBlocker />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sheet: { outlineStyle: 'solid', outlineWidth: 0 },
  preloaded: { opacity: 0, pointerEvents: 'none' },
});
