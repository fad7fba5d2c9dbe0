import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import { deletePersistedQueries } from '../../queries/persistedCache';
import { colors, spacing } from '../../theme';

export default function RecoveryScreen({ onRestart }: { onRestart(): void }) {
  const safeArea = useSafeAreaInsets();

  async function clearCacheAndRestart() {
    await deletePersistedQueries();
    onRestart();
  }

  return (
    <ScrollView
      role="alert"
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: safeArea.top,
          paddingBottom: safeArea.bottom + spacing.lg,
        },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={32} />
        <AppText role="heading" aria-level={1} variant="heading">
          Preboard
        </AppText>
      </View>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Sorry about that. Your cart and your orders are safe."
        action={{ label: 'Restart Preboard', onPress: onRestart }}
      />
      <AppText variant="caption" align="center">
        Keeps happening? Download your menus and orders again.
      </AppText>
      <Button
        label="Clear offline data and restart"
        variant="text"
        size="small"
        onPress={clearCacheAndRestart}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
