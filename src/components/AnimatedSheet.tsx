import BottomSheet, {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing, useSharedValue } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  isSheetPreloaded,
  removeSheet,
  requestSheetClose,
  useSheetStore,
} from '../store/sheetStore';
import { ANIMATION_DURATION_MS, spacing } from '../theme';

const ANIMATION_CONFIG = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
const TALL_SNAP_POINTS = ['95%'];

interface AnimatedSheetProps {
  /** The sheet's id in the sheet store. */
  id: string;
  isTall: boolean;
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

/** Follows the sheet store from inside BottomSheet, which would be slow to render again. */
function SheetBody({ id }: Pick<AnimatedSheetProps, 'id'>) {
  const { expand, forceClose } = useBottomSheet();
  const status = useSheetStore(sheets => sheets[id]?.status);

  useEffect(() => {
    if (status === 'open') {
      expand();
    } else if (status === 'closing') {
      forceClose();
      // BottomSheet does not call `onClose` if it is closed before its first layout.
      const timer = setTimeout(() => removeSheet(id), ANIMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [id, status, expand, forceClose]);

  return useSheetStore(sheets => sheets[id]?.content);
}

function AnimatedSheet({ id, isTall }: AnimatedSheetProps) {
  // A sheet that is not tall stays closed until it has content to measure, and then opens by itself.
  const [initialIndex] = useState(() =>
    isTall && isSheetPreloaded(id) ? -1 : 0,
  );
  const topInset = useSafeAreaInsets().top + spacing.xxl;
  // Until BottomSheet knows its container's height, it ignores `expand`.
  const containerLayout = useSharedValue({
    height: useSafeAreaFrame().height - topInset,
    offset: { top: 0, right: 0, bottom: 0, left: 0 },
  });
  // A new `onClose` would change `expand`, and SheetBody would call it again.
  const handleClose = useCallback(() => requestSheetClose(id), [id]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        index={initialIndex}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose
        topInset={topInset}
        containerLayoutState={containerLayout}
        animationConfigs={ANIMATION_CONFIG}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={null}
        // By default the library merges the content into one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={handleClose}
      >
        <SheetBody id={id} />
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

export default memo(AnimatedSheet);

const styles = StyleSheet.create({
  root: { flex: 1 },
});
