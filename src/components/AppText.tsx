import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from '../theme';
import { getTextColorStyle } from '../theme/colorStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export default function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        align && styles[align],
        color && getTextColorStyle(color),
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
