import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { describeLevel } from '../../core/plans/levelNames';
import type { MapScene } from '../../core/plans/mapScene';
import AppText from '../components/AppText';
import { colors, radii, shadows, spacing } from '../theme';

interface LevelCaptionProps {
  scene: MapScene;
  /** Positions the caption over the map. */
  style: StyleProp<ViewStyle>;
}

export default function LevelCaption({
  scene: { plan, level },
  style,
}: LevelCaptionProps) {
  return (
    <View style={[styles.caption, style]}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.5}>
        {describeLevel(plan, level)}
        {plan.isSchematic && <AppText variant="caption"> · Schematic</AppText>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    maxWidth: '74%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.card,
  },
});
