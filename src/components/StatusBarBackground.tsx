import { useIsFocused } from '@react-navigation/native';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';

/** Fills the top safe area of a screen that has no ScreenHeader. */
export default function StatusBarBackground({
  color,
}: {
  color: 'brandFill' | 'surface';
}) {
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ height: safeArea.top, backgroundColor: colors[color] }}>
      {isFocused && color === 'brandFill' && (
        <StatusBar barStyle="light-content" />
      )}
    </View>
  );
}
