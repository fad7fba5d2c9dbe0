import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useRevealFocusedInput } from '../hooks/useRevealFocusedInput';
import { colors, spacing } from '../theme';
import OfflineBanner from './OfflineBanner';
import ScrollContent from './ScrollContent';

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
  const keyboardScrollProps = useRevealFocusedInput();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      {Boolean(header) && <OfflineBanner />}
      {scroll ? (
        <ScrollContent
          {...keyboardScrollProps}
          refreshControl={refreshControl}
          contentContainerStyle={[
            Boolean(footer) && styles.aboveFooter,
            contentStyle,
          ]}
        >
          {children}
        </ScrollContent>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aboveFooter: { paddingBottom: spacing.gutter },
});
