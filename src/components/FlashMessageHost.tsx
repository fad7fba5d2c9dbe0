import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announceMessage } from '../hooks/useAnnouncement';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { useIsDetailScreenOpen } from '../navigation/useIsDetailScreenOpen';
import {
  colors,
  MIN_TARGET_SIZE,
  radii,
  shadows,
  spacing,
  typography,
} from '../theme';

const FLASH_OPTIONS = {
  success: { backgroundColor: colors.successText, duration: 2500 },
  info: { backgroundColor: colors.heading, duration: 4000 },
  error: { backgroundColor: colors.errorText, duration: 6000 },
};

export function showFlash(
  message: string,
  tone: keyof typeof FLASH_OPTIONS = 'success',
  options: { description?: string; onPress?(): void } = {},
): void {
  showMessage({ message, ...FLASH_OPTIONS[tone], ...options });
  announceMessage([message, options.description].filter(Boolean).join('. '));
}

/** Rendered once, by App. Show a message with showFlash. */
export default function FlashMessageHost() {
  const safeArea = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const backButtonWidth = useIsDetailScreenOpen() ? MIN_TARGET_SIZE : 0;
  // FlashMessage does not clear its auto-hide timer on unmount.
  useLayoutEffect(() => hideMessage, []);
  return (
    <View
      role="status"
      style={[styles.host, { top: safeArea.top, left: backButtonWidth }]}
    >
      <FlashMessage
        floating
        position="top"
        statusBarHeight={spacing.xs}
        animated={!isMotionReduced}
        style={styles.message}
        titleStyle={styles.title}
        textStyle={styles.description}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  message: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: spacing.xs,
    marginRight: spacing.sm,
    marginLeft: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.section,
    ...shadows.floating,
  },
  title: { ...typography.label, color: colors.onFill },
  description: { ...typography.body, color: colors.onFill },
});
