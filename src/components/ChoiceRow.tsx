import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  /** Shown at the trailing edge, such as a price. */
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export default function ChoiceRow({
  role,
  label,
  description,
  detail,
  checked,
  disabled = false,
  onPress,
}: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][checked ? 'checked' : 'unchecked']}
        size={24}
        color={checked ? 'brand' : 'secondary'}
        style={disabled && styles.disabledIcon}
      />
      <View style={styles.text}>
        <AppText variant="bodyLarge" color={disabled ? 'secondary' : 'heading'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText color="secondary">{description}</AppText>
        )}
      </View>
      {detail !== undefined && <AppText color="secondary">{detail}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  disabledIcon: { opacity: 0.3 },
});
