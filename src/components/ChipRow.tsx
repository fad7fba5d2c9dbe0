import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';

/** About as many as fit a phone's width. */
export const VISIBLE_CHIP_COUNT = 3;

interface ChipRowProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A full-width row of chips that scrolls horizontally. */
export default function ChipRow({ style, ...scrollViewProps }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
      style={[styles.row, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
