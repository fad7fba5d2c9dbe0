import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANIMATION_DURATION_MS } from '../theme';

/**
 * Covers a sheet while it slides in. A double tap would hit the backdrop, and a
 * drag would leave BottomSheet's index at -1, so the keyboard would hide the sheet.
 */
export default function SheetTouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
