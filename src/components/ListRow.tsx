import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, spacing, type Tone } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. Pass a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A row with no padding of its own, for use inside Card or Sheet. */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  style,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText
          variant="subheading"
          color={tone === 'error' ? 'errorText' : undefined}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="secondary">{subtitle}</AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      {content}
      {!trailing && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flex: 1 },
});
