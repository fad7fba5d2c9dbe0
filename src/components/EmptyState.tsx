import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import AppText from './AppText';
import Button from './Button';
import type { IconName } from './Icon';
import IconTile from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Omits the icon and the padding, where the title would otherwise be off screen. */
  isCompact?: boolean;
  action?: { label: string; loading?: boolean; onPress(): void };
}

export default function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact = false,
  action,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && <IconTile round icon={icon} tone={tone} size={80} />}
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 32,
  },
  compact: { paddingVertical: 0 },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
