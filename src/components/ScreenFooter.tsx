import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

/** Holds a screen's main action, clear of the home indicator. */
export default function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const safeArea = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[
        styles.footer,
        { paddingBottom: safeArea.bottom + spacing.md },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
