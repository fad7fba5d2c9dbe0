import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFloatingBarInset } from '../context/FloatingBarInsetContext';
import { colors, spacing } from '../theme';
import OfflineBanner from './OfflineBanner';

interface ScreenProps {
  /** Usually a ScreenHeader. The offline banner appears below it. */
  header?: ReactNode;
  /** Usually a ScreenFooter. It stays above the keyboard. */
  footer?: ReactNode;
  /** Wraps `children` in a padded ScrollView. Omit it when they contain a list. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  background?: 'page' | 'surface';
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export default function Screen({
  header,
  footer,
  scroll = false,
  refreshControl,
  background = 'page',
  contentStyle,
  children,
}: ScreenProps) {
  const bottomInset = useFloatingBarInset();
  const paddingBottom = spacing.gutter + (footer ? 0 : bottomInset);
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      {Boolean(header) && <OfflineBanner />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
