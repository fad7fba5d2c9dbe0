import { StyleSheet } from 'react-native';
import {
  colors,
  MIN_TARGET_SIZE,
  radii,
  shadows,
  type ColorName,
} from '../theme';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  /** "raised" is a white circle, for use over a picture or a map. */
  variant?: 'plain' | 'filled' | 'raised';
}

export default function IconButton({
  icon,
  label,
  color = 'heading',
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.divider },
  raised: { backgroundColor: colors.surface, ...shadows.card },
  disabled: { opacity: 0.35 },
});
