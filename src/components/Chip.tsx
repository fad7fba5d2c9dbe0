import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** A selected radio is filled; a selected checkbox is tinted and shows a checkmark. */
  role?: 'checkbox' | 'radio' | 'button';
}

export default function Chip({
  label,
  selected = false,
  icon,
  role = 'checkbox',
  style,
  ...touchableProps
}: ChipProps) {
  const isFilled = selected && role === 'radio';
  const selectedColor = isFilled ? 'onFill' : 'brandText';
  const color = selected ? selectedColor : 'body';
  const iconName = selected && role === 'checkbox' ? 'checkmark' : icon;
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          selected && styles.tinted,
          isFilled && styles.filled,
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  filled: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  label: { flexShrink: 1 },
});
