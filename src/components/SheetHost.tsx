import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetStore } from '../store/sheetStore';

/**
 * Renders sheets above `children`, which an open sheet hides from screen readers.
 * Unlike BottomSheetModalProvider, it loads no animation or gesture library at launch.
 */
export default function SheetHost({ children }: { children: ReactNode }) {
  const sheets = Object.entries(useSheetStore());
  const isCovered = sheets.some(([, sheet]) => sheet.isOpen);
  return (
    <>
      <View
        aria-hidden={isCovered}
        inert={isCovered}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {sheets.map(([id, sheet]) => (
        <View
          key={id}
          aria-hidden={!sheet.isOpen}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {sheet.element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
