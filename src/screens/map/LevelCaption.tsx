import { StyleSheet, View } from 'react-native';
import { describeLevel } from '../../../core/plans/levelNames';
import type { MapScene } from '../../../core/plans/mapScene';
import AppText from '../../components/AppText';
import { colors, radii, shadows, spacing } from '../../theme';

export default function LevelCaption({
  scene: { plan, level },
}: {
  scene: MapScene;
}) {
  return (
    <View style={styles.caption}>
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
    top: spacing.md,
    left: spacing.md,
    maxWidth: '72%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.card,
  },
});
