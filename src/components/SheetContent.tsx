import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ScreenFooter from './ScreenFooter';

export interface SheetContentProps {
  title: string;
  onClose(): void;
  /** Full-width content above the title, such as a picture. */
  cover?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout inside a SheetModal. */
export default function SheetContent({
  title,
  onClose,
  cover,
  footer,
  children,
}: SheetContentProps) {
  const safeArea = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? footerHeight : safeArea.bottom);

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <IconButton
        icon="close"
        label="Close"
        variant={cover ? 'raised' : 'filled'}
        onPress={onClose}
        style={styles.closeButton}
      />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        {cover}
        <View style={styles.content}>
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            style={!cover && styles.titleBesideCloseButton}
          >
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
      {Boolean(footer) && (
        // The sheet measures only the scroll content, so the footer overlaps that content's bottom padding.
        <ScreenFooter
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ marginTop: -footerHeight }}
        >
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  closeButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    zIndex: 1,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  titleBesideCloseButton: {
    marginRight: MIN_TARGET_SIZE,
    marginBottom: spacing.sm,
  },
});
