import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../connection/connectionState';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const MESSAGE = "You're offline";

export default function OfflineBanner() {
  const isOffline = useIsOffline();
  // Covered screens stay mounted, and must not repeat the announcement.
  const isVisible = useIsFocused() && isOffline;
  useAnnouncement(isVisible ? MESSAGE : null);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="onFill" />
      <AppText variant="captionStrong" color="onFill" style={styles.text}>
        {MESSAGE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.body,
  },
  text: { flexShrink: 1 },
});
