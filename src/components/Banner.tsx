import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';
import Icon from './Icon';

/** The orange block at the top of the Eat tab. */
export default function Banner({ children, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} style={styles.banner}>
      <Icon name="airplane" size={190} style={styles.watermark} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.brandFill,
  },
  // Darker than the background, so that white text over it keeps its contrast.
  watermark: {
    position: 'absolute',
    top: -20,
    right: -10,
    opacity: 0.09,
    transform: [{ rotate: '-30deg' }],
    pointerEvents: 'none',
  },
});
