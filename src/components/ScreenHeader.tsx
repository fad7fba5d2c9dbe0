import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import BackButton from './BackButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Pass false on a tab; the title is then larger. */
  showBack?: boolean;
  /** Defaults to leaving the screen. */
  onBack?(): void;
  trailing?: ReactNode;
  /** Shown below the title, such as a search field. */
  children?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  showBack = true,
  onBack,
  trailing,
  children,
}: ScreenHeaderProps) {
  const safeArea = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: safeArea.top }]}>
      <View style={styles.row}>
        {showBack && <BackButton onPress={onBack} />}
        <View style={[styles.titles, !showBack && styles.leadingTitles]}>
          <AppText role="heading" variant={showBack ? 'heading' : 'display'}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    padding: spacing.sm,
  },
  titles: { flex: 1 },
  leadingTitles: { paddingLeft: spacing.sm },
});
