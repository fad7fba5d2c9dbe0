import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  tones,
  type Tone,
} from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Screen readers announce errors and warnings. */
export default function Notice({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: NoticeProps) {
  const { text, tint } = tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[tint] }, style]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        )}
        <AppText color={text}>{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={text} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.section,
  },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
