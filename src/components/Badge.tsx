import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, tones, type Tone } from '../theme';
import { getBackgroundStyle } from '../theme/colorStyles';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export default function Badge({
  label,
  tone = 'neutral',
  icon,
  style,
}: BadgeProps) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.badge, getBackgroundStyle(tint), style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
