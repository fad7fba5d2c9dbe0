import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  type ColorName,
} from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'brandText',
  outline: 'heading',
  text: 'brandText',
  danger: 'errorText',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Shown at the trailing edge, such as a price. */
  detail?: string;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export default function Button({
  label,
  detail,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const color = disabled ? 'secondary' : CONTENT_COLORS[variant];
  const textVariant = size === 'small' ? 'label' : 'subheading';
  return (
    <Touchable
      {...touchableProps}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />
      )}
      <AppText
        variant={textVariant}
        color={color}
        style={detail === undefined ? styles.label : styles.leadingLabel}
      >
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="total" color={color}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.section,
  },
  regular: { minHeight: 52 },
  small: { minHeight: MIN_TARGET_SIZE },
  primary: { backgroundColor: colors.brandFill },
  secondary: { backgroundColor: colors.brandTint },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.errorTint },
  disabled: { backgroundColor: colors.divider },
  label: { flexShrink: 1, textAlign: 'center' },
  leadingLabel: { flexGrow: 1, flexShrink: 1 },
});
