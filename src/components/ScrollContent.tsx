import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useFloatingBarInset } from '../context/FloatingBarInsetContext';
import { spacing } from '../theme';

/** A screen's padded, scrolling body, clear of the floating bars. */
export default function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const paddingBottom = spacing.gutter + useFloatingBarInset();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
