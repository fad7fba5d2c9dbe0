import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import AppText from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

/** A white section that pads its children and spaces them vertically. */
export default function Card({
  title,
  style,
  children,
  ...viewProps
}: CardProps) {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="subheading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
