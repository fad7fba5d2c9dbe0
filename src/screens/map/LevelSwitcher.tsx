import { ScrollView, StyleSheet, View } from 'react-native';
import { describeLevel } from '../../../core/plans/levelNames';
import type { MapScene } from '../../../core/plans/mapScene';
import { planColors } from '../../../core/plans/planColors';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, MIN_TARGET_SIZE, radii, shadows, spacing } from '../../theme';

interface LevelSwitcherProps {
  scene: MapScene;
  onChange(level: number): void;
}

/** Ordered like an elevator's buttons. A dot marks the other levels that have pins. */
export default function LevelSwitcher({ scene, onChange }: LevelSwitcherProps) {
  const { plan, pins } = scene;
  if (plan.levels.length < 2) {
    return null;
  }
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Floor"
      alwaysBounceVertical={false}
      style={styles.switcher}
    >
      {[...plan.levels].reverse().map(({ level }) => {
        const isSelected = level === scene.level;
        const hasPins = pins.some(pin => pin.level === level);
        return (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              describeLevel(plan, level) + (hasPins ? ', has restaurants' : '')
            }
            onPress={() => onChange(level)}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onFill' : 'heading'}
              maxFontSizeMultiplier={1.5}
            >
              {`L${level}`}
            </AppText>
            {hasPins && !isSelected && <View style={styles.dot} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexGrow: 0,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  selectedButton: { backgroundColor: planColors.sign },
  dot: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: 7,
    height: 7,
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
});
