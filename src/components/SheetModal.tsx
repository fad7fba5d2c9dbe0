import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackPress } from '../hooks/useAndroidBackPress';
import { registerOpenSheet } from '../store/sheetStore';
import { ANIMATION_DURATION_MS, spacing } from '../theme';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetModalProps {
  /** Must unmount this component. */
  onClose(): void;
  children: ReactNode;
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

/**
 * Slides in on mount and out on unmount. `children` render in a portal, one commit
 * late, so keep the state of a text input inside them.
 */
export default function SheetModal({ onClose, children }: SheetModalProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const safeArea = useSafeAreaInsets();
  useAndroidBackPress(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    const unregisterSheet = registerOpenSheet();
    Keyboard.dismiss();
    modal?.present();
    return () => {
      unregisterSheet();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  // The portal is above every screen, so the sheet would cover one that a link or a notification opens.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  function handleDismiss() {
    // The library also reports the end of the slide that follows an unmount.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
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
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}
