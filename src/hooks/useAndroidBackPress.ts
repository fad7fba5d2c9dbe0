import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onBackPress` instead of leaving the screen. */
export function useAndroidBackPress(onBackPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBackPress]);
}
