import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import Screen from '../../components/Screen';
import SkeletonList from '../../components/SkeletonList';
import { colors, spacing } from '../../theme';
import { useCoverHeight } from './useCoverHeight';

/** The menu's layout while it loads. */
export default function MenuSkeleton() {
  const safeArea = useSafeAreaInsets();
  const coverStyle = {
    height: safeArea.top + useCoverHeight(),
    paddingTop: safeArea.top + spacing.sm,
  };
  return (
    <Screen
      background="surface"
      header={
        <View style={[styles.cover, coverStyle]}>
          <BackButton variant="raised" />
        </View>
      }
    >
      <AppText role="heading" variant="display" style={styles.title}>
        Menu
      </AppText>
      <SkeletonList imageSize={80} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { paddingHorizontal: spacing.md, backgroundColor: colors.brandTint },
  title: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
