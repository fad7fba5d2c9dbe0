import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '../store/sheetStore';
import {
  ANIMATION_DURATION_MS,
  colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ScreenFooter from './ScreenFooter';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called when the user closes the sheet. It must set `visible` to false. */
  onClose(): void;
  /** Full-width content above the title, such as a picture. */
  cover?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** A modal bottom sheet, as tall as its content. Use SheetTextField for input inside it. */
export default function Sheet({
  visible,
  title,
  onClose,
  cover,
  footer,
  children,
}: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const safeArea = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? footerHeight : safeArea.bottom);

  useEffect(() => {
    if (!visible) {
      return;
    }
    const modal = modalRef.current;
    modal?.present();
    const unregisterSheet = registerOpenSheet();
    return () => {
      unregisterSheet();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [visible]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [visible, onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      topInset={safeArea.top + spacing.xxl}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      // By default the library merges the content into one accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={visible ? onClose : undefined}
    >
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
    </BottomSheetModal>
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
