import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackPress } from '../hooks/useAndroidBackPress';
import {
  markSheetClosed,
  removeSheet,
  setSheet,
  useSheetStore,
} from '../store/sheetStore';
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

function AnimatedSheet({
  id,
  onClose,
  children,
}: SheetModalProps & { id: string }) {
  const sheetRef = useRef<BottomSheet>(null);
  const safeArea = useSafeAreaInsets();
  const isOpen = useSheetStore(sheets => sheets[id]?.isOpen);

  useEffect(() => {
    if (isOpen) {
      return;
    }
    sheetRef.current?.forceClose();
    // BottomSheet does not call `onClose` if it is closed before its first layout.
    const timer = setTimeout(() => removeSheet(id), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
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
        onClose={isOpen ? onClose : undefined}
      >
        {children}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/**
 * Slides in on mount and out on unmount. `children` render in SheetHost, one
 * commit late, so keep the state of a text input inside them.
 */
export default function SheetModal(props: SheetModalProps) {
  const { onClose } = props;
  const id = useId();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    setSheet(id, {
      element: <AnimatedSheet {...props} id={id} />,
      isOpen: true,
      onClose: props.onClose,
    });
  }, [id, props]);

  useEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      markSheetClosed(id);
    };
  }, [id]);

  useAndroidBackPress(onClose);
  // The host is above every screen, including one that a link or a notification opens.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
