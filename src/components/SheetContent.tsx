import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TARGET_SIZE, radii, shadows, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ScreenFooter from './ScreenFooter';

const TITLE_BAR_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.md;

export interface SheetContentProps {
  title: string;
  onClose(): void;
  /** Full-width content above the title, such as a picture. */
  cover?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  /** Put a text field last: the sheet scrolls to its end when the keyboard opens. */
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
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const coverHeight = useRef(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isTitlePinned, setIsTitlePinned] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const handleScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      const pinOffset = Math.max(
        coverHeight.current - MIN_TARGET_SIZE,
        spacing.sm,
      );
      setIsTitlePinned(event.nativeEvent.contentOffset.y > pinOffset);
    },
    [],
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.dialog}
    >
      {isTitlePinned && (
        <View aria-hidden style={styles.titleBar}>
          <AppText variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
      )}
      <IconButton
        icon="close"
        label="Close"
        variant={cover && !isTitlePinned ? 'raised' : 'filled'}
        onPress={onClose}
        style={styles.closeButton}
      />
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      >
        {cover}
        <View
          onLayout={event => {
            coverHeight.current = event.nativeEvent.layout.y;
          }}
          style={[
            styles.content,
            {
              paddingBottom:
                spacing.lg + (footer ? footerHeight : safeArea.bottom),
            },
          ]}
        >
          <AppText
            role="heading"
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
  titleBar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    justifyContent: 'center',
    minHeight: TITLE_BAR_HEIGHT,
    paddingLeft: spacing.gutter,
    paddingRight: TITLE_BAR_HEIGHT,
    backgroundColor: colors.surface,
    ...shadows.card,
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
